import { isNameCode, isNameStartCode, isWhitespaceCode } from '../../xml/characters';
import { UNICODE_BLOCKS } from './unicodeBlocks';

export type CharacterSet = (codePoint: number) => boolean;

const CATEGORY_NAME = /^(?:L[ultmo]?|M[nce]?|N[dlo]?|P[cdseifo]?|Z[slp]?|S[mcko]?|C[cfon]?)$/;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

/** Each upper-case escape is the complement of its lower-case one. */
const CLASS_ESCAPES = new Map<string, CharacterSet>(
  Object.entries<CharacterSet>({
    s: isWhitespaceCode,
    i: codePoint => isNameStartCode(getFirstCodeUnit(codePoint)),
    c: codePoint => isNameCode(getFirstCodeUnit(codePoint)),
    d: createCategory('Nd'),
    w: createComplement(createUnion(['P', 'Z', 'C'].map(createCategory))),
  }).flatMap(([letter, set]) => [
    [letter, set],
    [letter.toUpperCase(), createComplement(set)],
  ]),
);

/** The set that `.` stands for. */
export function isWildcardCharacter(codePoint: number): boolean {
  return codePoint !== LINE_FEED && codePoint !== CARRIAGE_RETURN;
}

export function createRange(first: number, last: number): CharacterSet {
  return codePoint => codePoint >= first && codePoint <= last;
}

export function createUnion(sets: readonly CharacterSet[]): CharacterSet {
  return codePoint => sets.some(contains => contains(codePoint));
}

export function createComplement(contains: CharacterSet): CharacterSet {
  return codePoint => !contains(codePoint);
}

export function createDifference(includes: CharacterSet, excludes: CharacterSet): CharacterSet {
  return codePoint => includes(codePoint) && !excludes(codePoint);
}

export function findClassEscape(letter: string): CharacterSet | undefined {
  return CLASS_ESCAPES.get(letter);
}

/** The set of `\p{name}`: a general category, or a block whose name follows `Is`. */
export function findProperty(name: string): CharacterSet | undefined {
  if (CATEGORY_NAME.test(name)) return createCategory(name);
  const ranges = UNICODE_BLOCKS.filter(([blockName]) => name === `Is${blockName}`);
  if (ranges.length === 0) return undefined;
  return createUnion(ranges.map(([, first, last]) => createRange(first, last)));
}

function createCategory(name: string): CharacterSet {
  const expression = new RegExp(`\\p{${name}}`, 'u');
  return codePoint => expression.test(String.fromCodePoint(codePoint));
}

function getFirstCodeUnit(codePoint: number): number {
  return String.fromCodePoint(codePoint).charCodeAt(0);
}
