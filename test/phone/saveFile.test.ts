import { createPhonePlatform } from '../../src/platform/phone/phonePlatform';
import { describeOn } from './support/describeOn';
import { createNativeError } from './support/device';
import {
  createOutputFile,
  encodeText,
  readText,
  restartUserFiles,
  selectUserFile,
} from './support/fileFixtures';
import { documentPickerModule, fileAccessModule } from './support/fileModules';

let userFiles;
beforeEach(() => {
  ({ userFiles } = createPhonePlatform());
});

describe('writeFile', () => {
  it('writes every byte value unchanged', async () => {
    const file = selectUserFile('data.xml', '');
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    await userFiles.writeFile(await userFiles.pickFile('xml'), bytes);
    expect([...file.bytes]).toEqual([...bytes]);
  });

  it('writes after a restart', async () => {
    const file = selectUserFile('data.xml', '<old/>');
    const handle = await userFiles.pickFile('xml');
    await restartUserFiles().writeFile(handle, encodeText('<r/>'));
    expect(file.bytes.toString()).toBe('<r/>');
  });

  it.each([
    ['a read-only file', 'readOnly', { isReadOnly: true }],
    ['a deleted file', 'revoked', { isDeleted: true }],
    ['a full disk', 'unavailable', { isStorageFull: true }],
  ])('reports %s as %s', async (_cause, reason, change) => {
    const file = selectUserFile('data.xml', '<old/>');
    const handle = await userFiles.pickFile('xml');
    Object.assign(file, change);
    await expect(userFiles.writeFile(handle, encodeText('<r/>'))).rejects.toMatchObject({ reason });
  });

  describeOn('android', () => {
    it('reports a provider that refuses the truncating modes as readOnly', async () => {
      selectUserFile('data.xml', '<old/>');
      const handle = await userFiles.pickFile('xml');
      const error = createNativeError('NOT_FOUND', 'Unsupported mode: wt');
      jest.spyOn(fileAccessModule, 'writeFile').mockRejectedValueOnce(error);
      await expect(userFiles.writeFile(handle, encodeText('<r/>'))).rejects.toMatchObject({
        reason: 'readOnly',
      });
    });
  });
});

describe('saveFileAs', () => {
  it('returns the name that the user chose', async () => {
    selectUserFile('chosen.xml', '');
    const handle = await userFiles.saveFileAs(createOutputFile('suggested.xml', '<r/>'));
    expect(handle).toMatchObject({ name: 'chosen.xml', sizeBytes: 4 });
  });

  it('returns a handle that reopens after a restart', async () => {
    selectUserFile('copy.xml', '');
    const handle = await userFiles.saveFileAs(createOutputFile('copy.xml', '<r/>'));
    expect(await readText(restartUserFiles(), handle)).toBe('<r/>');
  });

  it('leaves no old bytes in a longer file that it replaces', async () => {
    const file = selectUserFile('copy.xml', '<r>0123456789</r>');
    await userFiles.saveFileAs(createOutputFile('copy.xml', '<r/>'));
    expect(file.bytes.toString()).toBe('<r/>');
  });

  it('saves an empty document', async () => {
    selectUserFile('empty.xml', '');
    expect((await userFiles.saveFileAs(createOutputFile('empty.xml', ''))).sizeBytes).toBe(0);
  });

  it('returns null when the user cancels', async () => {
    expect(await userFiles.saveFileAs(createOutputFile('copy.xml', '<r/>'))).toBeNull();
  });

  describeOn('android', () => {
    it.each([
      ['feed.xml', 'text/xml'],
      ['icon.min.SVG', 'image/svg+xml'],
      ['feed.json', 'application/json'],
      ['Info.plist', 'application/octet-stream'],
      ['xml', 'application/octet-stream'],
    ])('creates %s as %s, so that Android keeps its extension', async (fileName, mimeType) => {
      await userFiles.saveFileAs(createOutputFile(fileName, '<r/>'));
      expect(documentPickerModule.saveDocument).toHaveBeenCalledWith(
        expect.objectContaining({ fileName, mimeType }),
      );
    });
  });
});
