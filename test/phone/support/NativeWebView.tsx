import { Component, createElement } from 'react';

const PAGE_KINDS = { 'Source editor': 'editor', 'XML engine': 'engine' };

/** The in-memory page behind each mounted WebView, by accessibility label. */
export const mountedPages = new Map();

/** Replaces the native view of react-native-webview. Messages cross asynchronously, in order. */
export class NativeWebView extends Component {
  page = null;

  componentDidMount() {
    const kind = PAGE_KINDS[this.props.accessibilityLabel];
    if (!kind) return;
    // Loaded on demand, because the adapter tests do not need the engine.
    const { startMemoryPage } = jest.requireActual('../../support/memoryPages');
    this.page = startMemoryPage(kind, data => {
      setImmediate(() => this.page && this.props.onMessage({ nativeEvent: { data } }));
    });
    mountedPages.set(this.props.accessibilityLabel, this.page);
  }

  componentWillUnmount() {
    this.page = null;
    mountedPages.delete(this.props.accessibilityLabel);
  }

  render() {
    return createElement('RNCWebView', this.props);
  }
}

export const webViewCommands = {
  postMessage: jest.fn((view, message) => setImmediate(() => view.page?.receiveMessage(message))),
  requestFocus: jest.fn(),
};
