import { posix as path } from 'node:path';
import { Platform } from 'react-native';
import { createNativeError, device } from './device';

const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/6F1D2C3B';

export const APP_DIRECTORIES = Platform.select({
  android: {
    CachesDirectoryPath: '/data/user/0/app.xmleditor/cache',
    DocumentDirectoryPath: '/data/user/0/app.xmleditor/files',
  },
  ios: {
    CachesDirectoryPath: `${IOS_CONTAINER}/Library/Caches`,
    DocumentDirectoryPath: `${IOS_CONTAINER}/Documents`,
    LibraryDirectoryPath: `${IOS_CONTAINER}/Library`,
  },
});

function assertExists(entries: Map<string, unknown>, entryPath: string) {
  if (!entries.has(entryPath)) {
    throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${entryPath}'`);
  }
}

function writeBytes(filePath: string, bytes: Buffer) {
  assertExists(device.appDirectories, path.dirname(filePath));
  device.appFiles.set(filePath, bytes);
}

/** Follows ReactNativeFsModule.kt and ReactNativeFs.mm of react-native-fs. */
export const fileSystemModule = {
  getConstants: () => APP_DIRECTORIES,

  async mkdir(directory, options) {
    const parentDirectory = path.dirname(directory);
    if (!device.appDirectories.has(parentDirectory)) device.appDirectories.set(parentDirectory, {});
    device.appDirectories.set(directory, options);
  },

  async readDir(directory) {
    assertExists(device.appDirectories, directory);
    return [...device.appFiles.keys()]
      .filter(filePath => path.dirname(filePath) === directory)
      .map(filePath => ({ name: path.basename(filePath), path: filePath }));
  },

  async readFile(filePath) {
    assertExists(device.appFiles, filePath);
    return device.appFiles.get(filePath).toString('base64');
  },

  async writeFile(filePath, base64) {
    writeBytes(filePath, Buffer.from(base64, 'base64'));
  },

  async appendFile(filePath, base64) {
    const existingBytes = device.appFiles.get(filePath) ?? Buffer.alloc(0);
    writeBytes(filePath, Buffer.concat([existingBytes, Buffer.from(base64, 'base64')]));
  },

  async moveFile(filePath, newPath) {
    assertExists(device.appFiles, filePath);
    if (Platform.OS === 'ios' && device.appFiles.has(newPath)) {
      throw createNativeError('NSCocoaErrorDomain:516', 'An item with the same name exists.');
    }
    writeBytes(newPath, device.appFiles.get(filePath));
    device.appFiles.delete(filePath);
  },

  async unlink(targetPath) {
    if (!device.appDirectories.has(targetPath)) assertExists(device.appFiles, targetPath);
    for (const entries of [device.appFiles, device.appDirectories]) {
      for (const entryPath of entries.keys()) {
        if (`${entryPath}/`.startsWith(`${targetPath}/`)) entries.delete(entryPath);
      }
    }
  },
};
