declare global {
  interface Window {
    /** Injected by the page's host before any script runs. */
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postToHost(message: string): void {
  window.ReactNativeWebView.postMessage(message);
}

export function listenToHost(listener: (message: string) => void): void {
  // Android dispatches the event on `document` and iOS on `window`. Capturing receives both.
  window.addEventListener('message', (event: MessageEvent<string>) => listener(event.data), {
    capture: true,
  });
}
