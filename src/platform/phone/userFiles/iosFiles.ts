import { DocumentDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import {
  pick,
  releaseSecureAccess,
  types,
  type DocumentPickerOptionsBase,
} from '@react-native-documents/picker';
import type { FileContents, FileFilter, FileHandle, OutputFile } from '../../files';
import NativeFileAccess from '../specs/NativeFileAccess';
import type { TemporaryFiles } from '../temporaryFiles';
import { readBytes, writeBytes } from './fileBytes';
import { createFileError } from './fileErrors';
import { createFileHandle } from './fileHandle';
import type { SystemFiles } from './systemFiles';

type BookmarkedHandle = Required<FileHandle>;

/** SceneDelegate.swift forwards an incoming file as this prefix and a base64 bookmark. */
const BOOKMARK_URL_PREFIX = 'bookmark:';

/** Info.plist declares .xsd as a subtype of `public.xml`. */
const TYPE_IDENTIFIERS: Record<FileFilter, string[]> = {
  xml: ['public.xml', 'public.text', 'public.svg-image', 'com.apple.property-list'],
  all: [types.allFiles],
};

/** iOS copies a file that cannot be opened in place, such as an attachment, to the app's Inbox. */
function isInboxCopy(fileUrl: string): boolean {
  return decodeURIComponent(fileUrl).includes(`${DocumentDirectoryPath}/Inbox/`);
}

/** Returns the file's current URL, name and size, with a renewed bookmark if it was stale. */
async function resolveBookmark(bookmark: string | undefined): Promise<BookmarkedHandle> {
  if (bookmark === undefined) throw createFileError('revoked');
  const metadata = await NativeFileAccess.getMetadata(bookmark);
  // A bookmark follows its file into Recently Deleted.
  if (metadata.uri.includes('/.Trash/')) throw createFileError('revoked');
  return { ...createFileHandle(metadata), bookmark: metadata.renewedBookmark ?? bookmark };
}

async function pickWithBookmarks(options: DocumentPickerOptionsBase): Promise<FileHandle[]> {
  const files = await pick({ ...options, mode: 'open', requestLongTermAccess: true });
  // Every later access goes through the bookmark, and iOS limits the open security scopes.
  await releaseSecureAccess(files.map(file => file.uri));
  return files.map(file => {
    if (file.bookmarkStatus !== 'success') throw createFileError('unavailable', file);
    return { ...createFileHandle(file), bookmark: file.bookmark };
  });
}

async function pickFile(filter: FileFilter): Promise<FileHandle> {
  const [handle] = await pickWithBookmarks({ type: TYPE_IDENTIFIERS[filter] });
  return handle;
}

async function readFile(handle: FileHandle, maxBytes: number): Promise<FileContents> {
  const resolvedHandle = await resolveBookmark(handle.bookmark);
  const bytes = await readBytes(resolvedHandle.bookmark, maxBytes);
  // A moved file keeps its first URI, which is the key of its recent entry and its draft.
  return { bytes, handle: { ...resolvedHandle, uri: handle.uri } };
}

async function writeFile(handle: FileHandle, bytes: Uint8Array): Promise<void> {
  const { uri, bookmark } = await resolveBookmark(handle.bookmark);
  // The user cannot reach the Inbox, so a save there would be lost.
  if (isInboxCopy(uri)) throw createFileError('readOnly');
  await writeBytes(bookmark, bytes);
}

async function saveFileAs(
  file: OutputFile,
  temporaryFiles: TemporaryFiles,
): Promise<FileHandle | null> {
  // The picker's `saveDocuments` returns no bookmark, so its result could not be reopened.
  const bookmark = await NativeFileAccess.exportFile(await temporaryFiles.createFile(file));
  return bookmark === null ? null : resolveBookmark(bookmark);
}

/** A bookmark holds no system resource, so only an Inbox copy is left to delete. */
async function releaseFile(handle: FileHandle): Promise<void> {
  const resolvedHandle = await resolveBookmark(handle.bookmark).catch(() => null);
  if (resolvedHandle !== null && isInboxCopy(resolvedHandle.uri)) {
    await unlink(decodeURIComponent(resolvedHandle.uri));
  }
}

/** Files behind security-scoped bookmarks. */
export function createIosFiles(temporaryFiles: TemporaryFiles): SystemFiles {
  return {
    pickFile,
    pickFiles: () => pickWithBookmarks({ allowMultiSelection: true }),
    readFile,
    writeFile,
    saveFileAs: file => saveFileAs(file, temporaryFiles),
    releaseFile,
    incomingUrlPrefix: BOOKMARK_URL_PREFIX,
    resolveIncomingUrl: url => resolveBookmark(url.slice(BOOKMARK_URL_PREFIX.length)),
  };
}
