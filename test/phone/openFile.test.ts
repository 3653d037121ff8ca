import { Platform } from 'react-native';
import { createPhonePlatform } from '../../src/platform/phone/phonePlatform';
import { describeOn } from './support/describeOn';
import { addUserFile, createNativeError, device } from './support/device';
import { MAX_BYTES, readText, restartUserFiles, selectUserFile } from './support/fileFixtures';
import { documentPickerModule } from './support/fileModules';

let userFiles;
beforeEach(() => {
  ({ userFiles } = createPhonePlatform());
});

describe('pickFile', () => {
  it('returns the name, location and size', async () => {
    const { uri } = selectUserFile('my feed.xml', '<feed/>');
    expect(await userFiles.pickFile('xml')).toMatchObject({
      uri,
      name: 'my feed.xml',
      location: Platform.select({ android: 'This device/Projects', ios: 'iCloud Drive/Projects' }),
      sizeBytes: 7,
    });
  });

  it('opens the original file, filtered to XML types', async () => {
    await userFiles.pickFile('xml');
    const xmlType = Platform.select({ android: 'application/xml', ios: 'public.xml' });
    expect(documentPickerModule.pick).toHaveBeenCalledWith(
      expect.objectContaining({ mode: 'open', type: expect.arrayContaining([xmlType]) }),
    );
  });

  it('offers every type for the filter "all"', async () => {
    await userFiles.pickFile('all');
    expect(documentPickerModule.pick).toHaveBeenCalledWith(
      expect.objectContaining({ type: [Platform.select({ android: '*/*', ios: 'public.item' })] }),
    );
  });

  it('returns null when the user cancels', async () => {
    expect(await userFiles.pickFile('xml')).toBeNull();
  });

  it('returns null while another dialog is open', async () => {
    documentPickerModule.pick.mockRejectedValueOnce(createNativeError('ASYNC_OP_IN_PROGRESS', ''));
    expect(await userFiles.pickFile('xml')).toBeNull();
  });

  it('rejects when the dialog cannot be presented', async () => {
    documentPickerModule.pick.mockRejectedValueOnce(createNativeError('NULL_PRESENTER', ''));
    await expect(userFiles.pickFile('xml')).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('takes a null name from the URI', async () => {
    selectUserFile('my feed.xml', '<feed/>', { name: null });
    expect((await userFiles.pickFile('xml')).name).toBe('my feed.xml');
  });

  it.each([null, -1])('treats the size %s as unknown', async reportedSize => {
    selectUserFile('feed.xml', '<feed/>', { reportedSize });
    expect((await userFiles.pickFile('xml')).sizeBytes).toBeNull();
  });

  describeOn('android', () => {
    it('gives a default name to a nameless file with an opaque URI', async () => {
      const uri = 'content://com.android.providers.downloads.documents/document/msf%3A31';
      selectUserFile('feed.xml', '<feed/>', { uri, name: null });
      expect((await userFiles.pickFile('xml')).name).toBe('Untitled.xml');
    });

    it.each([
      ['com.android.providers.downloads.documents/document/msf%3A31', 'Downloads'],
      ['com.android.externalstorage.documents/document/primary%3Aa.xml', 'This device'],
      [
        'com.android.externalstorage.documents/document/1A2B-3C4D%3AGPS%2Fa.gpx',
        'SD card or USB/GPS',
      ],
      ['com.google.android.apps.docs.storage/document/acc%3D1%3Bdoc%3D7', 'Google Drive'],
      ['org.example.files/shared/100%.xml', 'Another app'],
    ])('describes the location of %s as %s', async (path, location) => {
      selectUserFile('a.xml', '<a/>', { uri: `content://${path}` });
      expect((await userFiles.pickFile('xml')).location).toBe(location);
    });
  });

  describeOn('ios', () => {
    it('releases the security scope that the picker opened', async () => {
      selectUserFile('feed.xml', '<feed/>');
      await userFiles.pickFile('xml');
      expect(device.openScopes.size).toBe(0);
    });

    it('rejects a file that the picker could not bookmark', async () => {
      selectUserFile('feed.xml', '<feed/>', { isOffline: true });
      await expect(userFiles.pickFile('xml')).rejects.toMatchObject({ reason: 'unavailable' });
    });
  });
});

describe('pickFiles', () => {
  it('returns handles that are readable after a restart', async () => {
    device.dialogSelection = [addUserFile('a.xsd', '<a/>'), addUserFile('b.xsd', '<b/>')];
    const handles = await userFiles.pickFiles();
    userFiles = restartUserFiles();
    const texts = await Promise.all(handles.map(handle => readText(userFiles, handle)));
    expect(texts).toEqual(['<a/>', '<b/>']);
  });

  it('returns no files when the user cancels', async () => {
    expect(await userFiles.pickFiles()).toEqual([]);
  });

  describeOn('android', () => {
    it('persists no grant for a selection that would evict the recent files', async () => {
      device.dialogSelection = Array.from({ length: 65 }, (_, index) =>
        addUserFile(`${index}.xsd`, ''),
      );
      await userFiles.pickFiles();
      expect(device.userFiles.filter(file => file.grant === 'persistent')).toEqual([]);
    });
  });
});

describe('readFile', () => {
  it.each([
    ['writable', false],
    ['read-only', true],
  ])('reads a %s file after a restart', async (_kind, isReadOnly) => {
    selectUserFile('feed.xml', '<feed>é</feed>', { isReadOnly });
    const handle = await userFiles.pickFile('xml');
    expect(await readText(restartUserFiles(), handle)).toBe('<feed>é</feed>');
  });

  it('reads an empty file', async () => {
    selectUserFile('empty.xml', '');
    expect(await readText(userFiles, await userFiles.pickFile('xml'))).toBe('');
  });

  it('stops one byte past maxBytes', async () => {
    selectUserFile('large.xml', ' '.repeat(MAX_BYTES * 2));
    const { bytes } = await userFiles.readFile(await userFiles.pickFile('xml'), MAX_BYTES);
    expect(bytes).toHaveLength(MAX_BYTES + 1);
  });

  it.each([
    ['a revoked grant', 'revoked', { grant: 'none' }],
    ['a deleted file', 'revoked', { isDeleted: true }],
    ['a failed download', 'unavailable', { isOffline: true }],
  ])('reports %s as %s', async (_cause, reason, change) => {
    const file = selectUserFile('feed.xml', '<feed/>');
    const handle = await userFiles.pickFile('xml');
    Object.assign(file, change);
    await expect(userFiles.readFile(handle, MAX_BYTES)).rejects.toMatchObject({ reason });
  });

  describeOn('ios', () => {
    async function pickAndMoveFile(directoryName) {
      const file = selectUserFile('feed.xml', '<feed/>');
      const handle = await userFiles.pickFile('xml');
      file.uri = file.uri.replace('Projects', directoryName);
      return handle;
    }

    it('renews a stale bookmark', async () => {
      const staleHandle = await pickAndMoveFile('Archive');
      const { handle } = await userFiles.readFile(staleHandle, MAX_BYTES);
      expect(handle.bookmark).not.toBe(staleHandle.bookmark);
      expect(await readText(restartUserFiles(), handle)).toBe('<feed/>');
    });

    it('updates the location of a moved file but keeps its URI', async () => {
      const staleHandle = await pickAndMoveFile('Archive');
      const { handle } = await userFiles.readFile(staleHandle, MAX_BYTES);
      expect(handle).toMatchObject({ uri: staleHandle.uri, location: 'iCloud Drive/Archive' });
    });

    it('reports a file in Recently Deleted as revoked', async () => {
      const handle = await pickAndMoveFile('.Trash');
      await expect(readText(userFiles, handle)).rejects.toMatchObject({ reason: 'revoked' });
    });
  });
});

describe('releaseFile', () => {
  it('accepts a file whose grant is already revoked', async () => {
    const file = selectUserFile('feed.xml', '<feed/>');
    const handle = await userFiles.pickFile('xml');
    file.grant = 'none';
    await expect(userFiles.releaseFile(handle)).resolves.toBeUndefined();
  });

  describeOn('android', () => {
    it('releases the persisted grant', async () => {
      selectUserFile('feed.xml', '<feed/>');
      const handle = await userFiles.pickFile('xml');
      await userFiles.releaseFile(handle);
      await expect(readText(restartUserFiles(), handle)).rejects.toMatchObject({
        reason: 'revoked',
      });
    });
  });
});
