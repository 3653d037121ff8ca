import { createElement } from 'react';
import { createBrowserPlatform } from '../../dev/browserPlatform';
import { startApp } from '../../dev/startApp';
import { FileAccessError } from '../../src/platform/files';

const browserPlatform = createBrowserPlatform();

/** `window.callDisk` is DiskDevice in test/e2e/support, which works on a real directory. */
async function callDisk(method: string, ...args: unknown[]) {
  const { result, errorReason } = await window.callDisk(method, ...args);
  if (errorReason) throw new FileAccessError(errorReason, 'The storage refused the request.');
  return result;
}

window.terminators = {};

function ControllablePageHost(props) {
  if (window.shouldCrashScreen && props.isInteractive) throw new Error('Injected render failure');
  window.terminators[props.title] = props.onTerminate;
  return createElement(browserPlatform.PageHost, props);
}

startApp({
  ...browserPlatform,
  PageHost: ControllablePageHost,
  sharing: { shareFile: file => callDisk('shareFile', file) },
  userFiles: {
    ...browserPlatform.userFiles,
    pickFile: () => callDisk('pickFile'),
    readFile: async handle => ({ handle, bytes: await callDisk('readFile', handle) }),
    writeFile: (handle, bytes) => callDisk('writeFile', handle, bytes),
    saveFileAs: file => callDisk('saveFileAs', file),
    describeSave: ({ name }) => `Saved ${name}.`,
    subscribeToIncomingFiles(onFile) {
      window.sendFile = onFile;
      return () => undefined;
    },
  },
});
