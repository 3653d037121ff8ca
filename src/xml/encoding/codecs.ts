import { createMultibyteDecoder, createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteDecoder, createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { utf16fromString, utf16toString, utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { utf8fromString, utf8toString, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { getOrInsert } from '../collections';

/** `decode` and `encode` throw on input that does not fit the encoding. */
interface Codec {
  readonly decode: (bytes: Uint8Array) => string;
  /** Decodes bytes that do not fit as U+FFFD. */
  readonly decodeLoosely: (bytes: Uint8Array) => string;
  readonly encode: (text: string) => Uint8Array;
}

const MULTI_BYTE_ENCODINGS = [
  'gbk',
  'gb18030',
  'big5',
  'euc-jp',
  'iso-2022-jp',
  'shift_jis',
  'euc-kr',
];
const NON_ASCII = /[\u0080-\uffff]/g;

function assertAscii(text: string): string {
  if (text.search(NON_ASCII) >= 0) throw new TypeError('text contains a non-ASCII character');
  return text;
}

function createCodec(encoding: string): Codec {
  if (encoding === 'utf-8') {
    return { decode: utf8toString, decodeLoosely: utf8toStringLoose, encode: utf8fromString };
  }
  if (encoding === 'us-ascii') {
    return {
      decode: bytes => assertAscii(utf8toString(bytes)),
      decodeLoosely: bytes => utf8toStringLoose(bytes).replace(NON_ASCII, '\ufffd'),
      encode: text => utf8fromString(assertAscii(text)),
    };
  }
  if (encoding === 'utf-16le' || encoding === 'utf-16be') {
    const byteOrder = encoding === 'utf-16le' ? 'uint8-le' : 'uint8-be';
    return {
      decode: bytes => utf16toString(bytes, byteOrder),
      decodeLoosely: bytes => utf16toStringLoose(bytes.subarray(0, bytes.length & ~1), byteOrder),
      encode: text => utf16fromString(text, byteOrder) as Uint8Array,
    };
  }
  const [createDecoder, createEncoder] = MULTI_BYTE_ENCODINGS.includes(encoding)
    ? [createMultibyteDecoder, createMultibyteEncoder]
    : [createSinglebyteDecoder, createSinglebyteEncoder];
  return {
    // A multi-byte decoder keeps its state after an error, so each call gets a new one.
    decode: bytes => createDecoder(encoding)(bytes),
    decodeLoosely: bytes => createDecoder(encoding, true)(bytes),
    encode: createEncoder(encoding),
  };
}

const codecs = new Map<string, Codec>();

/** `encoding` is a result of `resolveEncoding`. */
export function getCodec(encoding: string): Codec {
  return getOrInsert(codecs, encoding, () => createCodec(encoding));
}
