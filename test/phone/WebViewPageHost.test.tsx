import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, Platform } from 'react-native';
import { WebViewPageHost } from '../../src/platform/phone/WebViewPageHost';
import { describeOn } from './support/describeOn';
import { webViewCommands } from './support/NativeWebView';

const TITLE = 'Source editor';

function renderHost(overrides = {}) {
  const props = {
    ref: createRef(),
    html: '<p>page</p>',
    title: TITLE,
    isInteractive: true,
    onMessage: jest.fn(),
    onTerminate: jest.fn(),
    ...overrides,
  };
  render(<WebViewPageHost {...props} />);
  return props;
}

function emitNativeEvent(handlerName, nativeEvent) {
  act(() => screen.getByLabelText(TITLE).props[handlerName]({ nativeEvent }));
}

function isNavigationAllowed(request) {
  emitNativeEvent('onShouldStartLoadWithRequest', { ...request, lockIdentifier: 1 });
  return NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
}

it('passes a message to the page', () => {
  renderHost().ref.current.postMessage('{"a":1}');
  expect(webViewCommands.postMessage).toHaveBeenCalledWith(expect.anything(), '{"a":1}');
});

it('passes a message from the page', () => {
  const { onMessage } = renderHost();
  emitNativeEvent('onMessage', { data: '{"a":1}' });
  expect(onMessage).toHaveBeenCalledWith('{"a":1}');
});

it('gives the page focus on request', () => {
  renderHost().ref.current.requestFocus();
  expect(webViewCommands.requestFocus).toHaveBeenCalled();
});

it('reports the end of the page’s process', () => {
  const { onTerminate } = renderHost();
  emitNativeEvent(
    Platform.select({ android: 'onRenderProcessGone', ios: 'onContentProcessDidTerminate' }),
    {},
  );
  expect(onTerminate).toHaveBeenCalledTimes(1);
});

it.each(['https://schemas.invalid/', 'mailto:a@schemas.invalid', 'file:///a.xml', 'about:blank'])(
  'refuses to navigate to %s',
  url => {
    renderHost();
    expect(isNavigationAllowed({ url, navigationType: 'other' })).toBe(false);
  },
);

it('hides a non-interactive page from screen readers', () => {
  renderHost({ isInteractive: false });
  expect(screen.getByLabelText(TITLE, { includeHiddenElements: true })).not.toBeVisible();
});

describeOn('ios', () => {
  it.each([
    ['allows the initial load', 'other', true],
    ['refuses a reload, which would request the base URL', 'reload', false],
  ])('%s', (_title, navigationType, expected) => {
    renderHost();
    const url = screen.getByLabelText(TITLE).props.newSource.baseUrl;
    expect(isNavigationAllowed({ url, navigationType })).toBe(expected);
  });
});
