export enum CharCode {
  Tab = 0x09,
  LineFeed = 0x0a,
  CarriageReturn = 0x0d,
  Space = 0x20,
  ExclamationMark = 0x21,
  DoubleQuote = 0x22,
  Hash = 0x23,
  SingleQuote = 0x27,
  Slash = 0x2f,
  LessThan = 0x3c,
  Equals = 0x3d,
  GreaterThan = 0x3e,
  QuestionMark = 0x3f,
}

type CodeUnitRange = readonly [first: number, last: number];

// XML 1.0 productions [4] and [4a]. U+10000 to U+EFFFF appear as their surrogates: the high one may
// start a name and the low one may continue it.
// prettier-ignore
const NAME_START_RANGES: readonly CodeUnitRange[] = [
  [0x3a, 0x3a], [0x41, 0x5a], [0x5f, 0x5f], [0x61, 0x7a], [0xc0, 0xd6], [0xd8, 0xf6],
  [0xf8, 0x2ff], [0x370, 0x37d], [0x37f, 0x1fff], [0x200c, 0x200d], [0x2070, 0x218f],
  [0x2c00, 0x2fef], [0x3001, 0xd7ff], [0xd800, 0xdb7f], [0xf900, 0xfdcf], [0xfdf0, 0xfffd],
];
// prettier-ignore
const NAME_PART_RANGES: readonly CodeUnitRange[] = [
  [0x2d, 0x2e], [0x30, 0x39], [0xb7, 0xb7], [0x300, 0x36f], [0x203f, 0x2040], [0xdc00, 0xdfff],
];

const NAME_PART = 1;
const NAME_START = 2;
const NAME_CLASSES = new Uint8Array(0x10000);
for (const [first, last] of NAME_PART_RANGES) NAME_CLASSES.fill(NAME_PART, first, last + 1);
for (const [first, last] of NAME_START_RANGES) NAME_CLASSES.fill(NAME_START, first, last + 1);

export function isNameStartCode(codeUnit: number): boolean {
  return NAME_CLASSES[codeUnit] === NAME_START;
}

export function isNameCode(codeUnit: number): boolean {
  return NAME_CLASSES[codeUnit] >= NAME_PART;
}

export function isWhitespaceCode(codeUnit: number): boolean {
  return (
    codeUnit === CharCode.Space ||
    codeUnit === CharCode.LineFeed ||
    codeUnit === CharCode.Tab ||
    codeUnit === CharCode.CarriageReturn
  );
}

export function isQuoteCode(codeUnit: number): boolean {
  return codeUnit === CharCode.DoubleQuote || codeUnit === CharCode.SingleQuote;
}

/** The offset after the run of name characters at `start`. */
export function findNameEnd(text: string, start: number): number {
  let end = start;
  while (end < text.length && isNameCode(text.charCodeAt(end))) end++;
  return end;
}

/** The offset after the run of whitespace at `start`. */
export function findWhitespaceEnd(text: string, start: number): number {
  let end = start;
  while (end < text.length && isWhitespaceCode(text.charCodeAt(end))) end++;
  return end;
}

/** The offset at which the run of whitespace before `end` starts. */
export function findWhitespaceStart(text: string, end: number): number {
  let start = end;
  while (start > 0 && isWhitespaceCode(text.charCodeAt(start - 1))) start--;
  return start;
}

export function isNmtoken(text: string): boolean {
  return text !== '' && findNameEnd(text, 0) === text.length;
}

export function isName(text: string): boolean {
  return isNmtoken(text) && isNameStartCode(text.charCodeAt(0));
}

export function isNcName(text: string): boolean {
  return isName(text) && !text.includes(':');
}

export function isQualifiedName(text: string): boolean {
  const colonIndex = text.indexOf(':');
  if (colonIndex < 0) return isName(text);
  return isName(text.slice(0, colonIndex)) && isNcName(text.slice(colonIndex + 1));
}

/** XML 1.0 production [2]. */
export function isXmlCharacter(codePoint: number): boolean {
  if (codePoint < CharCode.Space) return isWhitespaceCode(codePoint);
  if (codePoint < 0x10000)
    return codePoint <= 0xd7ff || (codePoint >= 0xe000 && codePoint <= 0xfffd);
  return codePoint <= 0x10ffff;
}

// The engine searches for each of these classes with vector instructions, but not for their union.
// eslint-disable-next-line no-control-regex -- control characters are what it searches for
const CONTROL_CHARACTER = /[\0-\x08\x0b\x0c\x0e-\x1f]/;
const NONCHARACTER = /[\ufffe\uffff]/;
const SURROGATE = /[\ud800-\udfff]/g;

function findLoneSurrogate(text: string & { isWellFormed?: () => boolean }): number {
  // Much faster than the search, but missing before iOS 16.4.
  if (text.isWellFormed?.()) return -1;
  for (SURROGATE.lastIndex = 0; SURROGATE.test(text); SURROGATE.lastIndex++) {
    const offset = SURROGATE.lastIndex - 1;
    if ((text.codePointAt(offset) ?? 0) <= 0xffff) return offset;
  }
  return -1;
}

/** The offset of the first character that XML 1.0 forbids, or -1. */
export function findIllegalCharacter(text: string): number {
  const offsets = [
    text.search(CONTROL_CHARACTER),
    text.search(NONCHARACTER),
    findLoneSurrogate(text),
  ].filter(offset => offset >= 0);
  return offsets.length === 0 ? -1 : Math.min(...offsets);
}

/** The whole character at `offset`, which may be a surrogate pair. Empty at the end of `text`. */
export function getCharacterAt(text: string, offset: number): string {
  const codePoint = text.codePointAt(offset);
  return codePoint === undefined ? '' : String.fromCodePoint(codePoint);
}

export function formatCodePointHex(character: string): string {
  return (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
}

const INVISIBLE_CHARACTER_NAMES = new Map([
  [' ', 'a space'],
  ['\t', 'a tab'],
  ['\n', 'a line break'],
  ['\u00a0', 'a no-break space (U+00A0)'],
  ['\u200b', 'a zero-width space (U+200B)'],
  ['\ufeff', 'a byte order mark (U+FEFF)'],
]);

/** Names a character for a message, so that an invisible one can be identified. */
export function describeCharacter(character: string): string {
  const name = INVISIBLE_CHARACTER_NAMES.get(character);
  if (name !== undefined) return name;
  if (/[\p{C}\p{Z}]/u.test(character)) return `U+${formatCodePointHex(character).padStart(4, '0')}`;
  return character === '"' ? `'"'` : `"${character}"`;
}
