import './support/hermesGlobals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { describeOn } from './support/describeOn';
import { addUserFile, device, emitLinkingUrl } from './support/device';
import { selectUserFile } from './support/fileFixtures';
import { createIncomingUrl } from './support/fileModules';
import {
  expectEditorText,
  launchApp,
  moveAppToBackground,
  pressButton,
  restartApp,
  typeText,
} from './support/phoneApp';

const ORIGINAL_TEXT = '<note>old</note>';
const EDITED_TEXT = '<note>é old</note>';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function openFile(text = ORIGINAL_TEXT) {
  const file = selectUserFile('note.xml', text);
  await launchApp();
  await pressButton('Open file');
  await expectEditorText(text);
  return file;
}

async function openAndEditFile() {
  const file = await openFile();
  await typeText('<note>'.length, 'é ');
  return file;
}

it('opens, edits and saves a file, then reopens it from its card after a restart', async () => {
  const file = await openAndEditFile();
  await pressButton('Save');
  expect(file.bytes.toString()).toBe(EDITED_TEXT);

  await restartApp();
  await pressButton(/^note\.xml/);
  await expectEditorText(EDITED_TEXT);
});

it('shows the tree of an opened file', async () => {
  await openFile();
  expect(await screen.findByRole('button', { name: /^Menu for.*note/ })).toBeVisible();
});

it('falls back to Save as for a read-only file', async () => {
  const file = await openAndEditFile();
  file.isReadOnly = true;
  const copy = selectUserFile('copy.xml', '');
  await pressButton('Save');
  expect([file.bytes.toString(), copy.bytes.toString()]).toEqual([ORIGINAL_TEXT, EDITED_TEXT]);
});

it('removes the card of a file whose grant is revoked', async () => {
  const file = await openFile();
  file.grant = 'none';
  await restartApp();
  await pressButton(/^note\.xml/);
  expect(screen.getByText('File is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText('note.xml')).toBeNull();
});

it('restores the draft of an app that was killed in the background', async () => {
  await openAndEditFile();
  await moveAppToBackground();
  await restartApp();
  await pressButton(/^note\.xml/);
  await pressButton('Restore');
  await expectEditorText(EDITED_TEXT);
});

it('opens the file that launched it', async () => {
  device.launchUrl = createIncomingUrl(addUserFile('sent.xml', '<sent/>'));
  await launchApp();
  await expectEditorText('<sent/>');
});

it('asks about unsaved changes before it opens an incoming file', async () => {
  await openAndEditFile();
  emitLinkingUrl(createIncomingUrl(addUserFile('sent.xml', '<sent/>')));
  await pressButton('Discard');
  await expectEditorText('<sent/>');
});

describeOn('android', () => {
  it('asks about unsaved changes on hardware back', async () => {
    await openAndEditFile();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await pressButton('Discard');
    expect(screen.getByRole('button', { name: 'Open file' })).toBeVisible();
  });

  it('offers Share for a text that is too large for the clipboard', async () => {
    await openFile(`<r>${'x'.repeat(200_000)}</r>`);
    await pressButton('Copy all');
    expect(screen.getByText('Too large to copy')).toBeOnTheScreen();
    expect(device.clipboardText).toBe('');
  });
});

describeOn('ios', () => {
  it('asks about unsaved changes on swipe-back', async () => {
    await openAndEditFile();
    const documentScreen = screen.root.find(
      ({ type, props }) => type === 'RNSScreen' && props.preventNativeDismiss,
    );
    fireEvent(documentScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
    await pressButton('Discard');
    expect(screen.getByRole('button', { name: 'Open file' })).toBeVisible();
  });
});
