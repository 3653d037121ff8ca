import type { FileHandle, UserFiles } from '../../files';

/** The operations that differ between Android and iOS. They reject with native errors. */
export interface SystemFiles extends Pick<
  UserFiles,
  'pickFile' | 'pickFiles' | 'readFile' | 'writeFile' | 'saveFileAs' | 'releaseFile'
> {
  /** How the URLs of incoming files start. Any other URL could name the app's private files. */
  readonly incomingUrlPrefix: string;
  resolveIncomingUrl(url: string): Promise<FileHandle>;
}
