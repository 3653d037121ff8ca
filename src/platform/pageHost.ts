import type { Ref } from 'react';

export interface PageHostHandle {
  postMessage(message: string): void;
  /** Gives the page keyboard focus. */
  requestFocus(): void;
}

/**
 * Runs a self-contained HTML page that fills its parent and can neither navigate nor load anything.
 * The page sends with `window.ReactNativeWebView.postMessage` and receives `message` events.
 */
export interface PageHostProps {
  readonly ref: Ref<PageHostHandle>;
  readonly html: string;
  /** The accessible name. */
  readonly title: string;
  /** False for a page that only computes: it takes no focus and no touches. */
  readonly isInteractive: boolean;
  readonly onMessage: (message: string) => void;
  /** The system ended the page's process. The caller remounts the host with a new key. */
  readonly onTerminate: () => void;
}
