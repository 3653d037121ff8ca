import { Component, createElement } from 'react';

/** Replaces the native view of react-native-webview. */
export class NativeWebView extends Component {
  render() {
    return createElement('RNCWebView', this.props);
  }
}

export const webViewCommands = { postMessage: jest.fn(), requestFocus: jest.fn() };
