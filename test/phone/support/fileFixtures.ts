import { createPhonePlatform } from '../../../src/platform/phone/phonePlatform';
import { addUserFile, device, endAppProcess } from './device';

export const MAX_BYTES = 1024;

export function encodeText(text: string) {
  return Uint8Array.from(Buffer.from(text));
}

export function createOutputFile(name: string, text: string) {
  return { name, mimeType: 'text/xml', bytes: encodeText(text) };
}

/** Adds a file to the device and selects it in every later file dialog. */
export function selectUserFile(...args: Parameters<typeof addUserFile>) {
  const file = addUserFile(...args);
  device.dialogSelection = [file];
  return file;
}

export async function readText(userFiles, handle) {
  const { bytes } = await userFiles.readFile(handle, MAX_BYTES);
  return Buffer.from(bytes).toString();
}

/** Returns the UserFiles of a new launch. */
export function restartUserFiles() {
  endAppProcess();
  return createPhonePlatform().userFiles;
}
