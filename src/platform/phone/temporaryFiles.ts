import { CachesDirectoryPath, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import type { OutputFile } from '../files';

const ROOT_DIRECTORY = `${CachesDirectoryPath}/Outgoing`;
const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|\p{Cc}]/gu;

/** The source files of the share sheet and the Save as dialog. */
export interface TemporaryFiles {
  /** Returns the percent-encoded `file://` URL of the new file. */
  createFile(file: OutputFile): Promise<string>;
}

/** Files last until the next launch, because a share target may read after the sheet has closed. */
export function createTemporaryFiles(): TemporaryFiles {
  // `unlink` rejects when the previous launch created no file.
  const cleanup = Promise.allSettled([unlink(ROOT_DIRECTORY)]);
  let fileCount = 0;

  return {
    async createFile({ name, bytes }) {
      await cleanup;
      fileCount += 1;
      // One directory per file, so that a file that is still being read is never overwritten.
      const directory = `${ROOT_DIRECTORY}/${fileCount}`;
      const path = `${directory}/${name.replace(RESERVED_FILE_NAME_CHARACTERS, '_')}`;
      await mkdir(directory);
      await writeFile(path, toBase64(bytes), 'base64');
      return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
    },
  };
}
