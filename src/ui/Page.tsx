import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { PageClient, PageConnection } from '../bridge/pageConnection';
import { FAILED_MESSAGE, READY_MESSAGE } from '../bridge/rpc';
import type { PageHostHandle, PageHostProps } from '../platform/pageHost';

const START_TIMEOUT_MS = 20_000;
const MAX_FAILED_STARTS = 3;

interface PageProps extends Pick<PageHostProps, 'html' | 'title' | 'isInteractive'> {
  readonly PageHost: ComponentType<PageHostProps>;
  readonly client: PageClient;
  /** iOS starts a WebView in a tab only when the tab is shown, so until then no timeout runs. */
  readonly isOffScreen?: boolean;
  /** Called when the page has failed to start several times in a row. */
  readonly onStartFailure: (retry: () => void) => void;
}

interface PageInstanceProps extends Omit<PageProps, 'onStartFailure'> {
  readonly onEnd: (hasStarted: boolean) => void;
}

function PageInstance({
  PageHost,
  client,
  isOffScreen,
  onEnd,
  ...hostProps
}: PageInstanceProps): ReactElement {
  const hostRef = useRef<PageHostHandle>(null);
  const connectionRef = useRef<PageConnection | null>(null);
  const handleStartTimeout = useEffectEvent(() => {
    if (!connectionRef.current) onEnd(false);
  });

  useEffect(() => {
    if (isOffScreen) return undefined;
    const timer = setTimeout(() => handleStartTimeout(), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOffScreen]);

  useEffect(() => () => connectionRef.current?.close(), []);

  function endPage(): void {
    onEnd(connectionRef.current !== null);
  }

  function handleMessage(message: string): void {
    if (message === FAILED_MESSAGE) {
      endPage();
    } else if (message === READY_MESSAGE) {
      // A page that the system reloaded says so a second time.
      connectionRef.current?.close();
      connectionRef.current = client.connectPage({
        postMessage: outgoing => hostRef.current?.postMessage(outgoing),
        requestFocus: () => hostRef.current?.requestFocus(),
        restartPage: endPage,
      });
    } else {
      connectionRef.current?.receiveMessage(message);
    }
  }

  return <PageHost {...hostProps} ref={hostRef} onMessage={handleMessage} onTerminate={endPage} />;
}

/** Runs a page and connects `client` to it. A page that ends is replaced, and connected again. */
export function Page({ onStartFailure, ...props }: PageProps): ReactElement {
  const [{ instanceKey, failedStartCount }, setAttempt] = useState({
    instanceKey: 0,
    failedStartCount: 0,
  });

  function handleEnd(hasStarted: boolean): void {
    const restart = (count: number): void =>
      setAttempt({ instanceKey: instanceKey + 1, failedStartCount: count });
    if (hasStarted) restart(0);
    else if (failedStartCount + 1 < MAX_FAILED_STARTS) restart(failedStartCount + 1);
    else onStartFailure(() => restart(0));
  }

  return <PageInstance key={instanceKey} {...props} onEnd={handleEnd} />;
}
