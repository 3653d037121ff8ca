/** What the app can do with a page that has said it is ready. */
export interface PageChannel {
  readonly postMessage: (message: string) => void;
  readonly requestFocus: () => void;
  /** Ends the page and starts a new one, which connects again. */
  readonly restartPage: () => void;
}

/** Receives the messages of one page, until the page ends or is unmounted. */
export interface PageConnection {
  receiveMessage(message: string): void;
  close(): void;
}

export interface PageClient {
  connectPage(channel: PageChannel): PageConnection;
}
