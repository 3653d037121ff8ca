import { createPhonePlatform } from '../../src/platform/phone/phonePlatform';
import { readAppFile } from './support/device';
import { createOutputFile } from './support/fileFixtures';
import { APP_DIRECTORIES } from './support/fileSystemModule';
import { shareModule } from './support/systemModules';

let sharing;
beforeEach(() => {
  ({ sharing } = createPhonePlatform());
});

/** Returns the URL that reached the share sheet. The library moves it into `urls` on iOS. */
async function shareText(name, text) {
  await sharing.shareFile(createOutputFile(name, text));
  const [{ url, urls }] = shareModule.open.mock.lastCall;
  return url ?? urls[0];
}

it('shares a file with the given bytes', async () => {
  expect(readAppFile(await shareText('feed.xml', '<feed/>')).toString()).toBe('<feed/>');
});

it('shares from the cache directory, which the library’s FileProvider covers', async () => {
  const url = await shareText('feed.xml', '<feed/>');
  expect(url).toContain(`file://${APP_DIRECTORIES.CachesDirectoryPath}/`);
});

it('percent-encodes the name', async () => {
  expect(await shareText('é #1.xml', '<r/>')).toMatch(/\/%C3%A9%20%231\.xml$/);
});

it('replaces path characters in the name', async () => {
  expect(await shareText('../a:b.xml', '<r/>')).toMatch(/\/\.\._a_b\.xml$/);
});

it('keeps an earlier file of the same name intact', async () => {
  const firstUrl = await shareText('feed.xml', '<first/>');
  await shareText('feed.xml', '<second/>');
  expect(readAppFile(firstUrl).toString()).toBe('<first/>');
});

it('resolves when the user cancels', async () => {
  shareModule.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });
  await expect(sharing.shareFile(createOutputFile('feed.xml', ''))).resolves.toBeUndefined();
});

it('deletes shared files at the next launch', async () => {
  const url = await shareText('feed.xml', '<feed/>');
  createPhonePlatform();
  expect(readAppFile(url)).toBeUndefined();
});
