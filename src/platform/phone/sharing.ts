import Share from 'react-native-share';
import type { Sharing } from '../platform';
import type { TemporaryFiles } from './temporaryFiles';

export function createSharing(temporaryFiles: TemporaryFiles): Sharing {
  return {
    async shareFile(file) {
      const url = await temporaryFiles.createFile(file);
      await Share.open({ url, type: file.mimeType, failOnCancel: false });
    },
  };
}
