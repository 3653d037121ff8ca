import { posix as path } from 'node:path';
import { privateFiles } from '../../src/platform/phone/privateFiles';
import { describeOn } from './support/describeOn';
import { device } from './support/device';
import { encodeText } from './support/fileFixtures';

it('lists nothing on the first launch', async () => {
  expect(await privateFiles.listFiles()).toEqual([]);
});

it('appends to a written file', async () => {
  await privateFiles.writeFile('draft', encodeText('<r>é'));
  await privateFiles.appendFile('draft', encodeText('</r>'));
  expect(await privateFiles.readFile('draft')).toEqual(encodeText('<r>é</r>'));
});

it('renames a file', async () => {
  await privateFiles.writeFile('draft.tmp', encodeText('<r/>'));
  await privateFiles.renameFile('draft.tmp', 'draft');
  expect(await privateFiles.listFiles()).toEqual(['draft']);
});

it('deletes a file', async () => {
  await privateFiles.writeFile('draft', encodeText('<r/>'));
  await privateFiles.deleteFile('draft');
  expect(await privateFiles.listFiles()).toEqual([]);
});

it('rejects the read of a missing file', async () => {
  await expect(privateFiles.readFile('missing')).rejects.toMatchObject({ code: 'ENOENT' });
});

it('keeps a name with path characters inside the directory', async () => {
  await privateFiles.writeFile('../content://a/100%', encodeText('<r/>'));
  expect(await privateFiles.listFiles()).toEqual(['../content://a/100%']);
});

describeOn('ios', () => {
  it('excludes the directory from backups', async () => {
    await privateFiles.writeFile('draft', encodeText('<r/>'));
    const [filePath] = device.appFiles.keys();
    expect(device.appDirectories.get(path.dirname(filePath))).toEqual({
      NSURLIsExcludedFromBackupKey: true,
    });
  });
});
