import {
  isKnownType,
  pick,
  releaseLongTermAccess,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type { FileContents, FileFilter, FileHandle, OutputFile } from '../../files';
import NativeFileAccess from '../specs/NativeFileAccess';
import type { TemporaryFiles } from '../temporaryFiles';
import { readBytes, writeBytes } from './fileBytes';
import { createFileError, hasErrorCode } from './fileErrors';
import { createFileHandle } from './fileHandle';
import type { SystemFiles } from './systemFiles';

/** The type of every extension that Android does not know, such as .plist. */
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const MIME_TYPES: Record<FileFilter, string[]> = {
  xml: ['text/*', 'application/xml', 'image/svg+xml', UNKNOWN_MIME_TYPE],
  all: [types.allFiles],
};

/**
 * Android keeps 128 grants per app (512 since Android 11) and evicts the oldest, so a larger
 * selection would revoke the recent files. It stays readable until the activity finishes.
 */
const MAX_PERSISTED_SELECTION_COUNT = 64;

/**
 * Persists as much of the grant as the provider offers. The picker's `requestLongTermAccess` has
 * no read-only retry. A grant that is not persistable still lasts until the activity finishes.
 */
async function persistGrant(uri: string): Promise<void> {
  await NativeFileAccess.persistGrant(uri, true)
    .catch(() => NativeFileAccess.persistGrant(uri, false))
    .catch(() => undefined);
}

async function createPersistentHandle(uri: string): Promise<FileHandle> {
  await persistGrant(uri);
  return createFileHandle(await NativeFileAccess.getMetadata(uri));
}

async function pickFile(filter: FileFilter): Promise<FileHandle> {
  const [file] = await pick({ mode: 'open', type: MIME_TYPES[filter] });
  await persistGrant(file.uri);
  return createFileHandle(file);
}

async function pickFiles(): Promise<FileHandle[]> {
  const files = await pick({ mode: 'open', allowMultiSelection: true });
  if (files.length <= MAX_PERSISTED_SELECTION_COUNT) {
    await Promise.all(files.map(file => persistGrant(file.uri)));
  }
  return files.map(createFileHandle);
}

async function isListedByProvider(uri: string): Promise<boolean> {
  const { name } = await NativeFileAccess.getMetadata(uri);
  return name !== null;
}

async function readFile(handle: FileHandle, maxBytes: number): Promise<FileContents> {
  try {
    return { bytes: await readBytes(handle.uri, maxBytes), handle };
  } catch (error) {
    // A provider reports every failure to open as FileNotFoundException, a failed download too.
    const isTransient = hasErrorCode(error, 'NOT_FOUND') && (await isListedByProvider(handle.uri));
    throw isTransient ? createFileError('unavailable', error) : error;
  }
}

async function writeFile(handle: FileHandle, bytes: Uint8Array): Promise<void> {
  try {
    await writeBytes(handle.uri, bytes);
  } catch (error) {
    // A provider also reports a refused write mode as FileNotFoundException.
    const isReadOnly = hasErrorCode(error, 'NOT_FOUND') && (await isListedByProvider(handle.uri));
    throw isReadOnly ? createFileError('readOnly', error) : error;
  }
}

/**
 * Android keeps the extension last only if the MIME type is its own type for that extension.
 * Another type creates "route.gpx.xml", or "icon.svg (1)" if the name is taken.
 */
function getSystemMimeType(fileName: string): string {
  const [, extension = ''] = /\.([^.]+)$/.exec(fileName.toLowerCase()) ?? [];
  return isKnownType({ kind: 'extension', value: extension }).mimeType ?? UNKNOWN_MIME_TYPE;
}

async function saveFileAs(file: OutputFile, temporaryFiles: TemporaryFiles): Promise<FileHandle> {
  const [savedFile] = await saveDocuments({
    sourceUris: [await temporaryFiles.createFile(file)],
    fileName: file.name,
    mimeType: getSystemMimeType(file.name),
  });
  const handle = await createPersistentHandle(savedFile.uri);
  // `saveDocuments` does not truncate a file that it replaces, and reports 0 bytes as an error.
  if (savedFile.error !== null || handle.sizeBytes !== file.bytes.length) {
    await writeFile(handle, file.bytes);
  }
  return { ...handle, sizeBytes: file.bytes.length };
}

async function releaseFile(handle: FileHandle): Promise<void> {
  await releaseLongTermAccess([handle.uri]);
}

/** Files behind Storage Access Framework content URIs. */
export function createAndroidFiles(temporaryFiles: TemporaryFiles): SystemFiles {
  return {
    pickFile,
    pickFiles,
    readFile,
    writeFile,
    saveFileAs: file => saveFileAs(file, temporaryFiles),
    releaseFile,
    incomingUrlPrefix: 'content://',
    resolveIncomingUrl: createPersistentHandle,
  };
}
