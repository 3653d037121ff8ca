/** Identifies a file that the user chose. Plain data, so it can be stored with a recent file. */
export interface FileHandle {
  /** The identity of the file: the same file has the same URI. */
  readonly uri: string;
  readonly name: string;
  /** A short description of the parent directory or the provider, for display. */
  readonly location: string;
  /** The size when the file was picked, or null if the provider reports none. */
  readonly sizeBytes: number | null;
  /** The iOS security-scoped bookmark. */
  readonly bookmark?: string;
}

export interface FileContents {
  readonly bytes: Uint8Array;
  /** Replaces the handle that was read, because iOS renews stale bookmarks. */
  readonly handle: FileHandle;
}

export interface OutputFile {
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

/** `revoked` is permanent (a lost grant or a deleted file); `unavailable` may be transient. */
export type FileErrorReason = 'revoked' | 'readOnly' | 'unavailable';

export class FileAccessError extends Error {
  readonly reason: FileErrorReason;

  constructor(reason: FileErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export type FileFilter = 'xml' | 'all';

/** The user's files. Methods reject with FileAccessError; a cancelled dialog is not an error. */
export interface UserFiles {
  pickFile(filter: FileFilter): Promise<FileHandle | null>;
  /** Unfiltered multiple selection, for schema documents and ZIP archives. */
  pickFiles(): Promise<FileHandle[]>;
  /** Reads `maxBytes + 1` bytes at most, so that the caller can detect an oversized file. */
  readFile(handle: FileHandle, maxBytes: number): Promise<FileContents>;
  /** Truncates the file, then writes. Not atomic. */
  writeFile(handle: FileHandle, bytes: Uint8Array): Promise<void>;
  saveFileAs(file: OutputFile): Promise<FileHandle | null>;
  /** The confirmation shown after a save, which says where the bytes went. */
  describeSave(handle: FileHandle): string;
  /** Releases the persistent access grant. */
  releaseFile(handle: FileHandle): Promise<void>;
  /** Reports files sent by other apps, the launch file included. Returns the unsubscriber. */
  subscribeToIncomingFiles(
    onFile: (handle: FileHandle) => void,
    onError: (error: FileAccessError) => void,
  ): () => void;
}

/** One flat app-private directory, excluded from backups. */
export interface PrivateFiles {
  listFiles(): Promise<string[]>;
  readFile(name: string): Promise<Uint8Array>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  appendFile(name: string, bytes: Uint8Array): Promise<void>;
  /** `newName` must not exist: iOS does not rename over a file. */
  renameFile(name: string, newName: string): Promise<void>;
  deleteFile(name: string): Promise<void>;
}
