import { findWhitespaceEnd, findWhitespaceStart } from '../../characters';

// The string functions of XPath 1.0 section 4.2, which count code points and not UTF-16 code units.

const SURROGATE = /[\ud800-\udfff]/;
const UNNORMALIZED_SPACE = /[ \t\n\r]{2,}|[\t\n\r]/g;

export function countCharacters(text: string): number {
  return SURROGATE.test(text) ? Array.from(text).length : text.length;
}

/** `position` is 1-based. Without `length`, the substring runs to the end. */
export function getSubstring(text: string, position: number, length?: number): string {
  const first = Math.round(position) - 1;
  const start = Math.max(first, 0);
  const end = length === undefined ? Infinity : first + Math.round(length);
  // Also true when either bound is NaN.
  if (!(start < end)) return '';
  if (!SURROGATE.test(text)) return text.slice(start, end);
  return Array.from(text).slice(start, end).join('');
}

export function getSubstringBefore(text: string, separator: string): string {
  const index = text.indexOf(separator);
  return index < 0 ? '' : text.slice(0, index);
}

export function getSubstringAfter(text: string, separator: string): string {
  const index = text.indexOf(separator);
  return index < 0 ? '' : text.slice(index + separator.length);
}

export function splitAtWhitespace(text: string): string[] {
  return text.match(/[^ \t\n\r]+/g) ?? [];
}

export function normalizeSpace(text: string): string {
  const start = findWhitespaceEnd(text, 0);
  if (start === text.length) return '';
  return text.slice(start, findWhitespaceStart(text, text.length)).replace(UNNORMALIZED_SPACE, ' ');
}

/** Returns `translate` with its second and third arguments applied. */
export function createTranslator(from: string, to: string): (text: string) => string {
  const targets = Array.from(to);
  const replacements = new Map<string, string>();
  Array.from(from).forEach((character, index) => {
    if (!replacements.has(character)) replacements.set(character, targets[index] ?? '');
  });
  return text => {
    let translated = '';
    for (const character of text) translated += replacements.get(character) ?? character;
    return translated;
  };
}

/** Section 4.3: whether `language` is `expected` or one of its sublanguages. */
export function matchesLanguage(language: string, expected: string): boolean {
  return `${language}-`.toLowerCase().startsWith(`${expected}-`.toLowerCase());
}
