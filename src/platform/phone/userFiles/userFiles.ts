import { Platform } from 'react-native';
import type { UserFiles } from '../../files';
import type { TemporaryFiles } from '../temporaryFiles';
import { createAndroidFiles } from './androidFiles';
import { ignoreCancellation, throwReadError, throwWriteError } from './fileErrors';
import { subscribeToIncomingFiles } from './incomingFiles';
import { createIosFiles } from './iosFiles';

export function createUserFiles(temporaryFiles: TemporaryFiles): UserFiles {
  const systemFiles =
    Platform.OS === 'ios' ? createIosFiles(temporaryFiles) : createAndroidFiles(temporaryFiles);

  return {
    pickFile: filter =>
      systemFiles.pickFile(filter).catch(ignoreCancellation).catch(throwReadError),
    pickFiles: async () =>
      (await systemFiles.pickFiles().catch(ignoreCancellation).catch(throwReadError)) ?? [],
    readFile: (handle, maxBytes) => systemFiles.readFile(handle, maxBytes).catch(throwReadError),
    writeFile: (handle, bytes) => systemFiles.writeFile(handle, bytes).catch(throwWriteError),
    saveFileAs: file =>
      systemFiles.saveFileAs(file).catch(ignoreCancellation).catch(throwWriteError),
    describeSave: handle => `Saved ${handle.name}`,
    releaseFile: handle => systemFiles.releaseFile(handle).catch(throwWriteError),
    subscribeToIncomingFiles: (onFile, onError) =>
      subscribeToIncomingFiles(systemFiles, onFile, onError),
  };
}
