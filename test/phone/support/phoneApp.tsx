import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../../src/App';
import { createPhonePlatform } from '../../../src/platform/phone/phonePlatform';
import { endAppProcess } from './device';
import { mountedPages } from './NativeWebView';

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Runs every pending message, promise and short timer. Needs Jest's fake timers. */
function waitForIdle() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

export async function launchApp() {
  render(<App platform={createPhonePlatform()} />);
  // The provider renders nothing until its native view has reported the insets.
  fireEvent(screen.root.findByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: SAFE_AREA,
  });
  await waitForIdle();
}

export async function restartApp() {
  screen.unmount();
  jest.clearAllTimers();
  endAppProcess();
  await launchApp();
}

export async function moveAppToBackground() {
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });
  await waitForIdle();
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await waitForIdle();
}

function getEditor() {
  return mountedPages.get('Source editor').api;
}

export function expectEditorText(expected: string) {
  return waitFor(() => expect(getEditor().getText()).toBe(expected));
}

export async function typeText(offset: number, text: string) {
  fireEvent.press(await screen.findByRole('tab', { name: 'Source' }));
  await waitForIdle();
  getEditor().simulateUserEdit([{ from: offset, to: offset, insert: text }]);
  await waitForIdle();
}
