import {
  describeCharacter,
  findWhitespaceEnd,
  getCharacterAt,
  isNameCode,
  isNameStartCode,
  isQuoteCode,
} from '../../characters';
import type { TextRange } from '../../textChange';
import { XPathError } from '../xpathError';

type TokenKind = 'name' | 'number' | 'literal' | 'symbol' | 'end';

/** XPath 1.0 section 3.7. The parser decides by position whether a name or `*` is an operator. */
export interface Token extends TextRange {
  readonly kind: TokenKind;
  /** As written, so a literal has its quotes. */
  readonly text: string;
}

const NUMBER = /\d+(?:\.\d*)?|\.\d+/y;
const SYMBOL = /\/\/|::|\.\.|[!<>]=|[()[\].@,/|+\-=<>*]/y;
const CURLY_QUOTE = /[‘’‚“”„]/;
const FOREIGN_OPERATORS = new Map([
  ['==', '='],
  ['<>', '!='],
  ['&&', 'and'],
  ['||', 'or'],
]);

function findPatternEnd(pattern: RegExp, source: string, start: number): number {
  pattern.lastIndex = start;
  return pattern.test(source) ? pattern.lastIndex : start;
}

function findNcNameEnd(source: string, start: number): number {
  if (!isNameStartCode(source.charCodeAt(start))) return start;
  let end = start;
  while (source[end] !== ':' && isNameCode(source.charCodeAt(end))) end++;
  return end;
}

/** The offset after `name`, `prefix:name` or `prefix:*`. */
function findNameTestEnd(source: string, start: number): number {
  const prefixEnd = findNcNameEnd(source, start);
  if (prefixEnd === start || source[prefixEnd] !== ':') return prefixEnd;
  const localStart = prefixEnd + 1;
  const end = source[localStart] === '*' ? localStart + 1 : findNcNameEnd(source, localStart);
  return end > localStart ? end : prefixEnd;
}

function findLiteralEnd(source: string, start: number): number {
  if (!isQuoteCode(source.charCodeAt(start))) return start;
  const closingQuote = source.indexOf(source[start], start + 1);
  if (closingQuote >= 0) return closingQuote + 1;
  throw new XPathError('This quote is never closed.', { start, end: source.length });
}

const TOKEN_READERS: readonly [TokenKind, (source: string, start: number) => number][] = [
  ['name', findNameTestEnd],
  ['literal', findLiteralEnd],
  ['number', (source, start) => findPatternEnd(NUMBER, source, start)],
  ['symbol', (source, start) => findPatternEnd(SYMBOL, source, start)],
];

function createCharacterError(source: string, start: number): XPathError {
  const character = getCharacterAt(source, start);
  if (character === '$') {
    const end = findNameTestEnd(source, start + 1);
    const message = `The variable ${source.slice(start, end)} is not defined. Write its value instead.`;
    return new XPathError(message, { start, end });
  }
  const message = CURLY_QUOTE.test(character)
    ? `${character} is a curly quote. Use a straight one: ' or ".`
    : `XPath does not allow ${describeCharacter(character)} here.`;
  return new XPathError(message, { start, end: start + character.length });
}

function readToken(source: string, start: number): Token {
  const characterPair = source.slice(start, start + 2);
  const operator = FOREIGN_OPERATORS.get(characterPair);
  if (operator) {
    const message = `XPath writes "${characterPair}" as "${operator}".`;
    throw new XPathError(message, { start, end: start + characterPair.length });
  }
  for (const [kind, findEnd] of TOKEN_READERS) {
    const end = findEnd(source, start);
    if (end > start) return { kind, text: source.slice(start, end), start, end };
  }
  throw createCharacterError(source, start);
}

/** The last token has the kind `end`. */
export function tokenizeXPath(source: string): Token[] {
  const tokens: Token[] = [];
  let offset = findWhitespaceEnd(source, 0);
  while (offset < source.length) {
    const token = readToken(source, offset);
    tokens.push(token);
    offset = findWhitespaceEnd(source, token.end);
  }
  tokens.push({ kind: 'end', text: '', start: offset, end: offset });
  return tokens;
}
