import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { LineIndex } from '../lineIndex';
import { getCodec } from './codecs';
import {
  countOccurrences,
  DECLARATION_SEARCH_LENGTH,
  type FileFormat,
  findDeclaredEncoding,
  type LineEnding,
  normalizeLineEndings,
} from './fileFormat';
import { formatEncoding, isUtf16, resolveEncoding } from './labels';

export interface DecodedDocument {
  /** With LF line ends and no byte order mark. */
  readonly text: string;
  readonly fileFormat: FileFormat;
  readonly hasMixedLineEndings: boolean;
}

/** The bytes are not text. With the reason `encoding`, another encoding may fit them. */
export class DecodeError extends Error {
  constructor(
    readonly reason: 'empty' | 'binary' | 'encoding',
    message: string,
    readonly line: number = 1,
    readonly column: number = 1,
  ) {
    super(message);
  }
}

const UTF32_MESSAGE =
  'This file is saved as UTF-32, which cannot be opened. Save it as UTF-8 or UTF-16.';

const MESSAGES_BY_SIGNATURE: readonly (readonly [signature: string, message: string])[] = [
  ['bplist', 'This is a binary property list, not XML. Convert it with "plutil -convert xml1".'],
  ['PK\x03\x04', 'This is a ZIP archive (as .docx and .xlsx files are), not XML. Unpack it first.'],
  ['\x1f\x8b', 'This is a gzip-compressed file, not XML. Unpack it first.'],
  ['\x03\x00\x08\x00', 'This is compiled Android binary XML, not XML text.'],
  ['\xff\xfe\x00\x00', UTF32_MESSAGE],
  ['\x00\x00\xfe\xff', UTF32_MESSAGE],
];

/** A few stray control characters can be fixed in the editor. Binary data has far more. */
function isBinary(head: string): boolean {
  const controlCount = head.replace(/[\t\n\r -\xff]/g, '').length;
  return !head.trimStart().startsWith('<') && controlCount > head.length / 50;
}

/** XML 1.0 appendix F: the byte order mark, else the declaration, else UTF-8. */
function detectEncoding(bytes: Uint8Array): string {
  const head = getCodec('iso-8859-1').decode(bytes.subarray(0, DECLARATION_SEARCH_LENGTH));
  for (const [signature, message] of MESSAGES_BY_SIGNATURE) {
    if (head.startsWith(signature)) throw new DecodeError('binary', message);
  }
  const markedEncoding = getBOMEncoding(bytes);
  if (markedEncoding) return markedEncoding;
  if (head.startsWith('<\0?\0')) return 'utf-16le';
  if (head.startsWith('\0<\0?')) return 'utf-16be';
  if (head.startsWith('<\0') || head.startsWith('\0<')) {
    const message =
      'This file looks like UTF-16, but has no byte order mark or declaration to say so.';
    throw new DecodeError('encoding', message);
  }
  if (isBinary(head)) throw new DecodeError('binary', 'This is a binary file, not XML text.');

  const label = findDeclaredEncoding(head)?.label ?? 'utf-8';
  const encoding = resolveEncoding(label);
  if (encoding === null) {
    throw new DecodeError('encoding', `This file declares the unknown encoding "${label}".`);
  }
  // The declaration was readable as single bytes, so the file cannot be UTF-16.
  return isUtf16(encoding) ? 'utf-8' : encoding;
}

function decodeText(bytes: Uint8Array, encoding: string): string {
  const codec = getCodec(encoding);
  try {
    return codec.decode(bytes);
  } catch {
    const text = normalizeLineEndings(codec.decodeLoosely(bytes));
    const offset = text.includes('\ufffd') ? text.indexOf('\ufffd') : text.length;
    const { line, column } = new LineIndex(text).getPosition(offset);
    const message = `Line ${line} has bytes that are not valid ${formatEncoding(encoding)}. The file may be in another encoding.`;
    throw new DecodeError('encoding', message, line, column);
  }
}

interface NormalizedText {
  readonly text: string;
  /** The line endings of the source, commonest first. */
  readonly lineEndings: LineEnding[];
}

function normalizeSource(source: string): NormalizedText {
  if (!source.includes('\r')) return { text: source, lineEndings: ['\n'] };
  const text = normalizeLineEndings(source);
  const crlfCount = source.length - text.length;
  if (countOccurrences(text, '\n') === crlfCount) return { text, lineEndings: ['\r\n'] };
  const lfCount = countOccurrences(source, '\n') - crlfCount;
  const counts: [LineEnding, number][] = [
    ['\r\n', crlfCount],
    ['\n', lfCount],
    ['\r', countOccurrences(source, '\r') - crlfCount],
  ];
  const lineEndings = counts
    .filter(([, count]) => count > 0)
    .sort(([, left], [, right]) => right - left)
    .map(([lineEnding]) => lineEnding);
  return { text, lineEndings };
}

/**
 * Decodes a file, in `forcedEncoding` if the user chose one.
 * @throws DecodeError, with a message for the user.
 */
export function decodeDocument(bytes: Uint8Array, forcedEncoding?: string): DecodedDocument {
  if (bytes.length === 0) throw new DecodeError('empty', 'This file is empty.');
  const encoding = forcedEncoding ?? detectEncoding(bytes);
  const hasByteOrderMark = getBOMEncoding(bytes) === encoding;
  const markLength = hasByteOrderMark ? getCodec(encoding).encode('\ufeff').length : 0;
  const { text, lineEndings } = normalizeSource(decodeText(bytes.subarray(markLength), encoding));
  const declaredLabel = findDeclaredEncoding(text)?.label ?? null;
  return {
    text,
    fileFormat: { encoding, hasByteOrderMark, lineEnding: lineEndings[0], declaredLabel },
    hasMixedLineEndings: lineEndings.length > 1,
  };
}
