import {
  type ReactElement,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import type { PageHostProps } from '../src/platform/pageHost';

// Goes before the page's content security policy, as a WebView's injected script does.
const HOST_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: message => parent.postMessage(message, '*') };</script>`;

/** Stands in for the WebView. The sandbox gives the page no origin, storage or navigation. */
export function IframePageHost({ ref, html, title, onMessage }: PageHostProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const source = useMemo(() => html.replace('<head>', `<head>${HOST_SCRIPT}`), [html]);
  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
  });

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message => frameRef.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => frameRef.current?.focus(),
    }),
    [],
  );

  useLayoutEffect(() => {
    const listener = (event: MessageEvent<string>): void => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={title}
      sandbox="allow-scripts"
      srcDoc={source}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
