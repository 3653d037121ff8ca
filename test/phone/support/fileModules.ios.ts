import {
  createNativeError,
  device,
  getDialogSelection,
  getReportedSize,
  overwriteUserFile,
  readAppFile,
  type UserFile,
} from './device';

/** A bookmark identifies the file itself, and becomes stale when the file's URI changes. */
function createBookmark(file: UserFile) {
  file.grant = 'persistent';
  const bookmark = { fileIndex: device.userFiles.indexOf(file), uri: file.uri };
  return Buffer.from(JSON.stringify(bookmark)).toString('base64');
}

function resolveBookmark(bookmark: string) {
  const { fileIndex, uri } = JSON.parse(Buffer.from(bookmark, 'base64').toString());
  const file = device.userFiles[fileIndex];
  if (file.isDeleted) throw createNativeError('NOT_FOUND', 'The file doesn’t exist.');
  if (file.grant === 'none') throw createNativeError('ACCESS_DENIED', 'No permission to view it.');
  return { file, isStale: uri !== file.uri };
}

/** The dictionary of the picker's DocumentMetadataBuilder.swift. */
function createPickerResult(file: UserFile, requestLongTermAccess: boolean) {
  device.openScopes.add(file.uri);
  // After a failed coordinated read, the result has no `bookmarkStatus` key at all.
  if (file.isOffline) return { uri: file.uri, name: null, size: null, error: 'Download failed.' };
  const result = { uri: file.uri, name: file.name, size: getReportedSize(file), error: null };
  if (!requestLongTermAccess) return result;
  return { ...result, bookmarkStatus: 'success', bookmark: createBookmark(file) };
}

/** Follows the picker's DocPicker.swift. */
export const documentPickerModule = {
  pick: jest.fn(async ({ requestLongTermAccess }) =>
    getDialogSelection().map(file => createPickerResult(file, requestLongTermAccess)),
  ),

  async releaseSecureAccess(uris) {
    for (const uri of uris) device.openScopes.delete(uri);
    return null;
  },
};

/** Follows FileAccessModule.mm. */
export const fileAccessModule = {
  async getMetadata(bookmark) {
    const { file, isStale } = resolveBookmark(bookmark);
    const renewedBookmark = isStale ? createBookmark(file) : null;
    return { uri: file.uri, name: file.name, size: getReportedSize(file), renewedBookmark };
  },

  async readFile(bookmark, maxBytes) {
    const { file } = resolveBookmark(bookmark);
    if (file.isOffline) throw createNativeError('IO_ERROR', 'Download failed.');
    return file.bytes.subarray(0, maxBytes).toString('base64');
  },

  async writeFile(bookmark, base64) {
    const { file } = resolveBookmark(bookmark);
    if (file.isReadOnly) throw createNativeError('ACCESS_DENIED', 'No permission to save it.');
    overwriteUserFile(file, base64);
  },

  async exportFile(fileUrl) {
    const [file] = device.dialogSelection;
    if (!file) return null;
    file.bytes = readAppFile(fileUrl);
    return createBookmark(file);
  },
};

/** Follows SceneDelegate.swift. */
export function createIncomingUrl(file: UserFile) {
  return `bookmark:${createBookmark(file)}`;
}
