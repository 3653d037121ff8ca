import type { TextChange, TextRange } from '../textChange';
import { doesLabelMatch, isUtf16, resolveEncoding } from './labels';

export type LineEnding = '\n' | '\r\n' | '\r';

export const LINE_ENDING_NAMES: Record<LineEnding, string> = {
  '\n': 'LF',
  '\r\n': 'CRLF',
  '\r': 'CR',
};

/** How a document's text maps to the bytes of its file. */
export interface FileFormat {
  /** A result of `resolveEncoding`. */
  readonly encoding: string;
  readonly hasByteOrderMark: boolean;
  readonly lineEnding: LineEnding;
  /** The label in the declaration when the file was read. It may contradict `encoding`. */
  readonly declaredLabel: string | null;
}

export const DEFAULT_FILE_FORMAT: FileFormat = {
  encoding: 'utf-8',
  hasByteOrderMark: false,
  lineEnding: '\n',
  declaredLabel: null,
};

/** How much of the start of a document is searched for the declaration. */
export const DECLARATION_SEARCH_LENGTH = 1024;

// Leading whitespace is an error, but the file must still decode so that it can be fixed.
const ENCODING_DECLARATION = /^(\s*<\?xml\s(?:[^<>]*?\s)?encoding\s*=\s*["'])([^"'<>]*)["']/;

export interface DeclaredEncoding extends TextRange {
  readonly label: string;
}

export function findDeclaredEncoding(text: string): DeclaredEncoding | null {
  const match = ENCODING_DECLARATION.exec(text.slice(0, DECLARATION_SEARCH_LENGTH));
  if (!match) return null;
  const [, prefix, label] = match;
  return { label, start: prefix.length, end: prefix.length + label.length };
}

/** The format in which `text` is saved: `openedFormat`, unless the declared encoding was edited. */
export function getSaveFormat(text: string, openedFormat: FileFormat): FileFormat {
  const declaredLabel = findDeclaredEncoding(text)?.label ?? null;
  if (declaredLabel === openedFormat.declaredLabel) return openedFormat;
  if (declaredLabel === null && openedFormat.hasByteOrderMark) return openedFormat;
  const label = declaredLabel ?? 'utf-8';
  const encoding = resolveEncoding(label);
  if (encoding === null || doesLabelMatch(label, openedFormat.encoding)) return openedFormat;
  return { ...openedFormat, encoding, hasByteOrderMark: isUtf16(encoding), declaredLabel };
}

export function normalizeLineEndings(text: string): string {
  // Patterns without operators take a faster path in the engine than /\r\n?/ does.
  return text.replace(/\r\n/g, '\n').replace(/\r/g, '\n');
}

export function countOccurrences(text: string, substring: string): number {
  let count = 0;
  for (
    let index = text.indexOf(substring);
    index >= 0;
    index = text.indexOf(substring, index + 1)
  ) {
    count++;
  }
  return count;
}

/** Sets the label in the declaration of `text`, adding the label or the declaration if missing. */
export function declareEncoding(text: string, label: string): TextChange {
  const declared = findDeclaredEncoding(text);
  if (declared) return { from: declared.start, to: declared.end, insert: label };
  const offset = /^\s*<\?xml\s+version\s*=\s*["'][^"']*["']/.exec(text)?.[0].length;
  if (offset !== undefined) return { from: offset, to: offset, insert: ` encoding="${label}"` };
  return { from: 0, to: 0, insert: `<?xml version="1.0" encoding="${label}"?>\n` };
}
