import { getOrInsert } from '../collections';
import { formatCharacterReference } from '../escape';
import type { TextChange } from '../textChange';
import { getCodec } from './codecs';
import { type FileFormat, getSaveFormat } from './fileFormat';
import { isUnicode } from './labels';

/** The bytes of `text`, or null if `encoding` lacks one of its characters. */
export function encodeExactly(text: string, encoding: string): Uint8Array | null {
  const codec = getCodec(encoding);
  try {
    const bytes = codec.encode(text);
    // Some legacy encoders substitute silently: Shift_JIS writes "¥" as "\".
    return isUnicode(encoding) || codec.decode(bytes) === text ? bytes : null;
  } catch {
    return null;
  }
}

/** The bytes that Save writes, or null if the encoding lacks a character of `text`. */
export function encodeDocument(text: string, openedFormat: FileFormat): Uint8Array | null {
  const { encoding, hasByteOrderMark, lineEnding } = getSaveFormat(text, openedFormat);
  const source = lineEnding === '\n' ? text : text.replaceAll('\n', lineEnding);
  return encodeExactly(hasByteOrderMark ? `\ufeff${source}` : source, encoding);
}

/** Replaces each character of `text` that `encoding` lacks with a character reference. */
export function referenceUnencodableCharacters(text: string, encoding: string): TextChange[] {
  const isEncodableByCharacter = new Map<string, boolean>();
  const changes: TextChange[] = [];
  for (const { 0: character, index } of text.matchAll(/[^\t\n -~]/gu)) {
    const isEncodable = getOrInsert(
      isEncodableByCharacter,
      character,
      () => encodeExactly(character, encoding) !== null,
    );
    if (isEncodable) continue;
    changes.push({
      from: index,
      to: index + character.length,
      insert: formatCharacterReference(character),
    });
  }
  return changes;
}
