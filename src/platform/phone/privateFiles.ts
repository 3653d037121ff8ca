import * as fileSystem from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { PrivateFiles } from '../files';

/** Only iOS has a library directory. Android's document directory is the private `filesDir`. */
const PARENT_DIRECTORY = fileSystem.LibraryDirectoryPath ?? fileSystem.DocumentDirectoryPath;
const DIRECTORY = `${PARENT_DIRECTORY}/PrivateFiles`;

/** Idempotent. On Android, the manifest disables backups instead. */
function createDirectory(): Promise<void> {
  return fileSystem.mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

/** Percent-encodes `name`: a slash would leave the directory, and a colon starts a URI scheme. */
async function preparePath(name: string): Promise<string> {
  await createDirectory();
  return `${DIRECTORY}/${encodeURIComponent(name)}`;
}

export const privateFiles: PrivateFiles = {
  async listFiles() {
    await createDirectory();
    const encodedNames = await fileSystem.readdir(DIRECTORY);
    return encodedNames.map(decodeURIComponent);
  },

  async readFile(name) {
    return fromBase64(await fileSystem.readFile(await preparePath(name), 'base64'));
  },

  async writeFile(name, bytes) {
    await fileSystem.writeFile(await preparePath(name), toBase64(bytes), 'base64');
  },

  async appendFile(name, bytes) {
    await fileSystem.appendFile(await preparePath(name), toBase64(bytes), 'base64');
  },

  async renameFile(name, newName) {
    await fileSystem.moveFile(await preparePath(name), await preparePath(newName));
  },

  async deleteFile(name) {
    await fileSystem.unlink(await preparePath(name));
  },
};
