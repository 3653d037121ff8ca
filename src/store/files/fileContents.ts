import { crc32 } from '@exodus/bytes/crc.js';
import { decodeDocument, DecodeError } from '../../xml/encoding/decodeDocument';
import { measureDocument } from '../../xml/encoding/documentSize';
import { MAX_DOCUMENT_BYTES } from '../../xml/limits';
import { formatMegabytes } from '../../xml/quantities';
import { createText } from '../document/appliedEdit';
import type { DocumentContents } from '../document/documentSlice';
import { SIZE_LIMIT_SENTENCE } from '../document/sizeLimit';

/** Refuses a file by the size that its provider reports, before any of it is read. */
export function checkReportedSize(sizeBytes: number | null): void {
  if (sizeBytes === null || sizeBytes <= MAX_DOCUMENT_BYTES) return;
  throw new Error(`This file is ${formatMegabytes(sizeBytes)}. ${SIZE_LIMIT_SENTENCE}`);
}

/** @throws an Error with a message for the user if the bytes cannot be opened. */
function decodeFile(fileBytes: Uint8Array, forcedEncoding?: string): DocumentContents {
  if (fileBytes.length > MAX_DOCUMENT_BYTES)
    throw new Error(`This file is too large. ${SIZE_LIMIT_SENTENCE}`);
  const decoded = decodeDocument(fileBytes, forcedEncoding);
  const { fileFormat, hasMixedLineEndings } = decoded;
  const sizeBytes = hasMixedLineEndings
    ? measureDocument(decoded.text, fileFormat)
    : fileBytes.length;
  const text = createText(decoded.text);
  return { text, savedText: text, fileFormat, sizeBytes, fileBytes, hasMixedLineEndings };
}

export function isEncodingError(error: unknown): boolean {
  return error instanceof DecodeError && error.reason === 'encoding';
}

/** Decodes a file that may need the encoding which the user chose for it with "Open as…". */
export function decodeKnownFile(
  fileBytes: Uint8Array,
  chosenEncoding: string | undefined,
): DocumentContents {
  try {
    return decodeFile(fileBytes);
  } catch (error) {
    if (chosenEncoding === undefined || !isEncodingError(error)) throw error;
    return decodeFile(fileBytes, chosenEncoding);
  }
}

/** A zero-padded copy. Hermes has no JIT, so a loop over words beats one over bytes. */
function copyToWords(bytes: Uint8Array): Int32Array {
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);
  return words;
}

export function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  if (left.length !== right.length) return false;
  const leftWords = copyToWords(left);
  const rightWords = copyToWords(right);
  for (let index = leftWords.length - 1; index >= 0; index--) {
    if (leftWords[index] !== rightWords[index]) return false;
  }
  return true;
}

const checksums = new WeakMap<Uint8Array, number>();

export function getChecksum(bytes: Uint8Array): number {
  const checksum = checksums.get(bytes) ?? crc32(bytes);
  checksums.set(bytes, checksum);
  return checksum;
}
