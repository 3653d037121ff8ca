import {
  createNativeError,
  device,
  getDialogSelection,
  getReportedSize,
  grantTemporaryAccess,
  overwriteUserFile,
  readAppFile,
  type UserFile,
} from './device';

/** A sample of Android's MimeTypeMap, whose keys are lower-case. */
const MIME_TYPES_BY_EXTENSION = { json: 'application/json', svg: 'image/svg+xml', xml: 'text/xml' };

let saveSourceUri = '';

/** The map of the picker's DocumentMetadataBuilder.kt. */
function createPickerResult(file: UserFile, error: string | null = null) {
  const { uri, name } = file;
  return { uri, name, size: getReportedSize(file), nativeType: 'text/xml', error };
}

/** Follows the picker's RNDocumentPickerModule.kt and FileOperations.kt. */
export const documentPickerModule = {
  pick: jest.fn(async () => {
    const files = getDialogSelection();
    files.forEach(grantTemporaryAccess);
    return files.map(file => createPickerResult(file));
  }),

  isKnownType: (_kind, extension) => ({ mimeType: MIME_TYPES_BY_EXTENSION[extension] ?? null }),

  saveDocument: jest.fn(async ({ sourceUris }) => {
    const [file] = getDialogSelection();
    [saveSourceUri] = sourceUris;
    grantTemporaryAccess(file);
    return { uri: file.uri };
  }),

  async writeDocuments({ uri }) {
    const file = getGrantedFile(uri);
    const bytes = readAppFile(saveSourceUri);
    // The library opens the file in mode "w", which keeps the old bytes past the new end.
    file.bytes = Buffer.concat([bytes, file.bytes.subarray(bytes.length)]);
    const error = bytes.length === 0 ? 'No data was copied to the destination file' : null;
    return [createPickerResult(file, error)];
  },

  async releaseLongTermAccess([uri]) {
    const file = device.userFiles.find(candidate => candidate.uri === uri);
    if (file?.grant !== 'persistent') return [{ uri, status: 'error', errorMessage: 'No grant' }];
    file.grant = 'temporary';
    return [{ uri, status: 'success' }];
  },
};

function getGrantedFile(uri: string) {
  const file = device.userFiles.find(candidate => candidate.uri === uri);
  if (!file || file.grant === 'none') throw createNativeError('ACCESS_DENIED', 'Permission Denial');
  return file;
}

/** Follows FileAccessModule.kt. */
export const fileAccessModule = {
  async getMetadata(uri) {
    const file = getGrantedFile(uri);
    if (file.isDeleted) return { uri, name: null, size: null, renewedBookmark: null };
    return { uri, name: file.name, size: getReportedSize(file), renewedBookmark: null };
  },

  async readFile(uri, maxBytes) {
    const file = getGrantedFile(uri);
    if (file.isDeleted || file.isOffline) throw createNativeError('NOT_FOUND', 'open failed');
    return file.bytes.subarray(0, maxBytes).toString('base64');
  },

  async writeFile(uri, base64) {
    const file = getGrantedFile(uri);
    if (file.isReadOnly) throw createNativeError('ACCESS_DENIED', 'Permission Denial: writing');
    if (file.isDeleted) throw createNativeError('NOT_FOUND', 'open failed');
    overwriteUserFile(file, base64);
  },

  async persistGrant(uri, includeWrite) {
    const file = getGrantedFile(uri);
    if (file.isGrantTransient || (includeWrite && file.isReadOnly)) {
      throw createNativeError('ACCESS_DENIED', 'No persistable permission grants found');
    }
    file.grant = 'persistent';
  },
};

/** Follows MainActivity.kt. */
export function createIncomingUrl(file: UserFile) {
  grantTemporaryAccess(file);
  return file.uri;
}
