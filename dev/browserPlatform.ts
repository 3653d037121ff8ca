import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Clipboard, Platform, Sharing } from '../src/platform/platform';
import { createSchemaFetcher } from '../src/platform/schemaFetcher';
import { browserPrivateFiles } from './browserPrivateFiles';
import { browserUserFiles } from './browserUserFiles';
import { createBrowserFile, downloadFile } from './download';
import { IframePageHost } from './IframePageHost';

const clipboard: Clipboard = {
  maxTextLength: Infinity,
  async readText() {
    try {
      return await navigator.clipboard.readText();
    } catch {
      throw new Error('The browser refused to paste. Press Ctrl+V or ⌘V in the source instead.');
    }
  },
  writeText: text => navigator.clipboard.writeText(text),
};

const sharing: Sharing = {
  async shareFile(file) {
    try {
      await navigator.share({ files: [createBrowserFile(file)] });
    } catch (error) {
      const isCancelled = error instanceof DOMException && error.name === 'AbortError';
      if (!isCancelled) downloadFile(file.name, file.bytes);
    }
  },
};

export function createBrowserPlatform(): Platform {
  return {
    userFiles: browserUserFiles,
    privateFiles: browserPrivateFiles,
    keyValueStorage: AsyncStorage,
    clipboard,
    sharing,
    connectivity: { isOnline: () => Promise.resolve(navigator.onLine) },
    schemaFetcher: createSchemaFetcher(
      "the server cannot be reached, or the browser's cross-origin rule blocks it. Download the schema and pick the file instead.",
    ),
    PageHost: IframePageHost,
  };
}
