import { setImmediate as flushPromises } from 'node:timers/promises';
import { createPhonePlatform } from '../../src/platform/phone/phonePlatform';
import { describeOn } from './support/describeOn';
import { addUserFile, device, emitLinkingUrl } from './support/device';
import { encodeText, readText, restartUserFiles } from './support/fileFixtures';
import { createIncomingUrl } from './support/fileModules';
import { APP_DIRECTORIES, fileSystemModule } from './support/fileSystemModule';

const onFile = jest.fn();
const onError = jest.fn();
let userFiles;
let unsubscribe;

async function launchApp() {
  ({ userFiles } = createPhonePlatform());
  unsubscribe = userFiles.subscribeToIncomingFiles(onFile, onError);
  await flushPromises();
}

/** Sends `url` to a running app. Returns the handle that it reported, if any. */
async function sendUrl(url) {
  await launchApp();
  emitLinkingUrl(url);
  await flushPromises();
  return onFile.mock.lastCall?.[0];
}

function sendFile(overrides = {}) {
  return sendUrl(createIncomingUrl(addUserFile('sent.xml', '<sent/>', overrides)));
}

afterEach(() => unsubscribe());

it('reports nothing on a plain launch', async () => {
  await launchApp();
  expect(onFile).not.toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

it('reports the file that launched the app', async () => {
  device.launchUrl = createIncomingUrl(addUserFile('sent.xml', '<sent/>'));
  await launchApp();
  expect(onFile.mock.calls).toEqual([
    [expect.objectContaining({ name: 'sent.xml', sizeBytes: 7 })],
  ]);
});

it('reports a file that arrives while the app runs', async () => {
  const handle = await sendFile();
  expect(await readText(userFiles, handle)).toBe('<sent/>');
});

it('keeps access after a restart when the sender allows it', async () => {
  const handle = await sendFile();
  expect(await readText(restartUserFiles(), handle)).toBe('<sent/>');
});

it('reports nothing after unsubscribing', async () => {
  await launchApp();
  unsubscribe();
  emitLinkingUrl(createIncomingUrl(addUserFile('sent.xml', '<sent/>')));
  await flushPromises();
  expect(onFile).not.toHaveBeenCalled();
});

it('refuses a plain file URL, which carries no grant', async () => {
  await sendUrl(`file://${APP_DIRECTORIES.DocumentDirectoryPath}/sent.xml`);
  expect(onFile).not.toHaveBeenCalled();
  expect(onError.mock.lastCall[0].message).toContain('Use Open file instead.');
});

describeOn('android', () => {
  it('opens a file whose grant cannot be persisted', async () => {
    const handle = await sendFile({ isGrantTransient: true });
    expect(await readText(userFiles, handle)).toBe('<sent/>');
  });

  it('takes the name from the URI when the provider returns no metadata', async () => {
    const handle = await sendFile({ name: null, reportedSize: null });
    expect(handle).toMatchObject({ name: 'sent.xml', sizeBytes: null });
  });

  it('reports an error for a content URI without a grant', async () => {
    await sendUrl(addUserFile('sent.xml', '<sent/>').uri);
    expect(onError.mock.lastCall[0].reason).toBe('revoked');
  });
});

describeOn('ios', () => {
  const INBOX_PATH = `/private${APP_DIRECTORIES.DocumentDirectoryPath}/Inbox/sent.xml`;
  const unlink = jest.spyOn(fileSystemModule, 'unlink').mockResolvedValue();

  it('treats a copy in the app’s Inbox as read-only', async () => {
    const handle = await sendFile({ uri: `file://${INBOX_PATH}` });
    await expect(userFiles.writeFile(handle, encodeText('<r/>'))).rejects.toMatchObject({
      reason: 'readOnly',
    });
  });

  it('deletes a copy in the app’s Inbox on release', async () => {
    const handle = await sendFile({ uri: `file://${INBOX_PATH}` });
    await userFiles.releaseFile(handle);
    expect(unlink).toHaveBeenCalledWith(INBOX_PATH);
  });

  it('keeps a file in another app’s Inbox on release', async () => {
    const otherPath = '/private/var/mobile/Containers/Data/Application/0A9B/Documents/Inbox/a.xml';
    const handle = await sendFile({ uri: `file://${otherPath}` });
    await userFiles.releaseFile(handle);
    expect(unlink).not.toHaveBeenCalledWith(otherPath);
  });
});
