import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import NativeFileAccess from '../specs/NativeFileAccess';

/** Reads `maxBytes + 1` bytes at most, as `UserFiles.readFile` specifies. */
export async function readBytes(reference: string, maxBytes: number): Promise<Uint8Array> {
  return fromBase64(await NativeFileAccess.readFile(reference, maxBytes + 1));
}

export function writeBytes(reference: string, bytes: Uint8Array): Promise<void> {
  return NativeFileAccess.writeFile(reference, toBase64(bytes));
}
