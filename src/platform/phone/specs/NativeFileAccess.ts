import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type FileMetadata = {
  /** On iOS, the file URL that the bookmark resolves to now. */
  uri: string;
  name: string | null;
  size: number | null;
  /** On iOS, the replacement for a stale bookmark. Otherwise null. */
  renewedBookmark: string | null;
};

/**
 * The operations on a user's file that the picker and file system libraries lack.
 *
 * `reference` is a content URI on Android and a base64 bookmark on iOS. Methods reject with the
 * code `NOT_FOUND`, `ACCESS_DENIED` or `IO_ERROR`, or `UNSUPPORTED` on the other system.
 */
export interface Spec extends TurboModule {
  getMetadata(reference: string): Promise<FileMetadata>;
  /** Returns the first `maxBytes` bytes as base64. */
  readFile(reference: string, maxBytes: number): Promise<string>;
  /** Truncates the file, then writes. */
  writeFile(reference: string, base64: string): Promise<void>;
  /** Android only. Keeps the read grant of `uri`, and optionally its write grant, after a restart. */
  persistGrant(uri: string, includeWrite: boolean): Promise<void>;
  /** iOS only. Moves the file to a directory that the user picks. Returns its bookmark, or null. */
  exportFile(fileUrl: string): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FileAccess');
