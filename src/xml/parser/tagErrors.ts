import {
  CharCode,
  describeCharacter,
  findNameEnd,
  findWhitespaceEnd,
  findWhitespaceStart,
  getCharacterAt,
  isNameCode,
  isNameStartCode,
} from '../characters';
import { MAX_NESTING_DEPTH } from '../limits';
import { DOCUMENT_NODE } from '../nodeTable';
import { formatNumber } from '../quantities';
import type { ParserContext } from './parserContext';
import { CURLY_QUOTES, type Scanner } from './scanner';

const UNQUOTED_VALUE = /(?:[^\s<>/]|\/(?!>)){0,1000}/y;
const CLOSING_CURLY_QUOTE = new RegExp(`[${CURLY_QUOTES}]\\s*/?>`);

/** The scanner is at a `<` that starts no markup. */
export function createBareLessThanError(scanner: Scanner): Error {
  const { offset } = scanner;
  const message = isNameCode(scanner.peekCode(1))
    ? `A name cannot start with ${describeCharacter(scanner.text[offset + 1])}. Write a plain "<" as &lt;.`
    : '"<" must start a tag. Write a plain "<" as &lt;.';
  return scanner.createError('bare-less-than', message, offset, offset + 1);
}

/** Detects `a="1 b="2"`, in which the opening quote of the next value ended the one before. */
function findRunOnValueError(scanner: Scanner): Error | null {
  const { text, offset } = scanner;
  if (!/\s[^\s=]+=["']$/.test(text.slice(Math.max(0, offset - 200), offset))) return null;
  const openingQuote = text.lastIndexOf(text[offset - 1], offset - 2);
  return scanner.createUnclosedError('unclosed-quote', 'quote', openingQuote, 1);
}

/** The scanner is where the tag at `tagStart` should have ended. */
export function createTagEndError(scanner: Scanner, tagStart: number): Error {
  const { text, offset } = scanner;
  const tag = `${text.slice(tagStart, findNameEnd(text, tagStart + 2))}>`;
  if (scanner.isAtEnd() || scanner.peekCode() === CharCode.LessThan) {
    const message = `The tag ${tag} opened at ${scanner.formatPosition(tagStart)} is missing its ">".`;
    return scanner.createError(
      'unclosed-tag',
      message,
      tagStart,
      findWhitespaceStart(text, offset),
    );
  }
  const character = getCharacterAt(text, offset);
  const message = `The tag ${tag} cannot have ${describeCharacter(character)} here.`;
  return (
    findRunOnValueError(scanner) ??
    scanner.createError('invalid-tag', message, offset, offset + character.length)
  );
}

export function createMissingSpaceError(scanner: Scanner, name: string): Error {
  const message = `A space is missing before the attribute "${name}".`;
  const { offset } = scanner;
  return (
    findRunOnValueError(scanner) ??
    scanner.createError('missing-attribute-space', message, offset, offset + name.length)
  );
}

export function createDuplicateAttributeError(scanner: Scanner, name: string): Error {
  const message = `The attribute "${name}" appears twice in this tag.`;
  const { offset } = scanner;
  return scanner.createError('duplicate-attribute', message, offset, offset + name.length);
}

export function createMissingValueError(scanner: Scanner, name: string, nameStart: number): Error {
  const message = `The attribute "${name}" has no value. Write ${name}="…".`;
  return scanner.createError(
    'missing-attribute-value',
    message,
    nameStart,
    nameStart + name.length,
  );
}

/** The scanner is where the opening quote should be. */
export function createUnquotedValueError(scanner: Scanner, name: string): Error {
  scanner.rejectCurlyQuote();
  UNQUOTED_VALUE.lastIndex = scanner.offset;
  UNQUOTED_VALUE.test(scanner.text);
  const message = `The value of "${name}" must be in quotes.`;
  return scanner.createError(
    'unquoted-attribute-value',
    message,
    scanner.offset,
    UNQUOTED_VALUE.lastIndex,
  );
}

/** The scanner is at an opening quote whose value reaches `<` or the end of the input. */
export function createUnterminatedValueError(scanner: Scanner, lessThan: number): Error {
  const { text, offset } = scanner;
  const position = scanner.formatPosition(offset);
  const curlyIndex = text.slice(offset, lessThan).search(CLOSING_CURLY_QUOTE);
  if (curlyIndex >= 0) {
    const start = offset + curlyIndex;
    const message = `${text[start]} is a curly quote, so it does not close the quote opened at ${position}.`;
    return scanner.createError('curly-quote', message, start, start + 1);
  }
  if (lessThan === text.length)
    return scanner.createUnclosedError('unclosed-quote', 'quote', offset, 1);
  const message = `"<" is not allowed in an attribute value. Close the quote opened at ${position}, or write &lt;.`;
  return scanner.createError('less-than-in-attribute', message, lessThan, lessThan + 1);
}

export function createNestingError(scanner: Scanner, tagStart: number): Error {
  const limit = formatNumber(MAX_NESTING_DEPTH);
  const message = `Elements are nested deeper than the limit of ${limit} levels.`;
  return scanner.createError('nesting-limit', message, tagStart, scanner.offset);
}

function describeOpenElement({ scanner, table }: ParserContext, element: number): string {
  const line = scanner.getLineNumber(table.getStart(element));
  return `<${table.getName(element).qualifiedName}>, opened on line ${line}`;
}

/** The scanner is at an end tag that does not close `openElement`. */
export function createEndTagError(context: ParserContext, openElement: number): Error {
  const { scanner } = context;
  const { text, offset: start } = scanner;
  scanner.offset += '</'.length;
  if (!isNameStartCode(scanner.peekCode())) {
    return scanner.createExpectedError('invalid-tag', 'the name of the element to close');
  }
  const name = scanner.readName('invalid-tag');
  const greaterThan = findWhitespaceEnd(text, scanner.offset);
  const end = text[greaterThan] === '>' ? greaterThan + 1 : scanner.offset;
  if (openElement === DOCUMENT_NODE) {
    return scanner.createError('unexpected-end-tag', `</${name}> has no start tag.`, start, end);
  }
  const message = `</${name}> does not match ${describeOpenElement(context, openElement)}.`;
  return scanner.createError('mismatched-end-tag', message, start, end);
}

/** The scanner is at the end of the input. */
export function createUnclosedElementError(context: ParserContext, element: number): Error {
  const { scanner } = context;
  const code = scanner.entityDepth === 0 ? 'unclosed-element' : 'unbalanced-entity';
  const message = `${describeOpenElement(context, element)}, is never closed.`;
  return scanner.createError(code, message, scanner.offset, scanner.offset);
}
