import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewNavigation, type WebViewProps } from 'react-native-webview';
import type { PageHostProps } from '../pageHost';

/** Gives the page an origin, which its Blob worker needs. No request is sent to it. */
const BASE_URL = 'https://localhost/';

/** The library opens a URL outside this list in another app, bypassing `isInitialLoad`. */
const ORIGIN_WHITELIST = ['*'];

/** An array, because Android's view manager rejects the string form. */
const DATA_DETECTOR_TYPES: WebViewProps['dataDetectorTypes'] = ['none'];

/** iOS asks before it loads `html`, with the base URL. Android asks only for later navigations. */
function isInitialLoad({ url, navigationType }: WebViewNavigation): boolean {
  return url === BASE_URL && navigationType === 'other';
}

export function WebViewPageHost({
  ref,
  html,
  title,
  isInteractive,
  onMessage,
  onTerminate,
}: PageHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <View
      style={styles.container}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      aria-hidden={!isInteractive}
    >
      <WebView
        ref={webViewRef}
        source={source}
        style={styles.webView}
        accessibilityLabel={title}
        onMessage={event => onMessage(event.nativeEvent.data)}
        onRenderProcessGone={onTerminate}
        onContentProcessDidTerminate={onTerminate}
        // Navigation and storage
        originWhitelist={ORIGIN_WHITELIST}
        onShouldStartLoadWithRequest={isInitialLoad}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        dataDetectorTypes={DATA_DETECTOR_TYPES}
        incognito
        // Keyboard
        keyboardDisplayRequiresUserAction={false}
        hideKeyboardAccessoryView
        // The page scrolls its own elements. On iOS the keyboard would shift a scrollable viewport.
        scrollEnabled={false}
        automaticallyAdjustContentInsets={false}
        nestedScrollEnabled
        overScrollMode="never"
        setBuiltInZoomControls={false}
        // The app passes a font size that is already scaled, which Android would scale again.
        textZoom={100}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The default is white, which flashes in dark mode until the page paints.
  webView: { backgroundColor: 'transparent' },
});
