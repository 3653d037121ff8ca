import { CURLY_QUOTES } from '../parser/scanner';
import { createFix, type FixContext, type FixProvider } from './fixContext';

// A value in straight quotes is matched first, so that curly quotes inside it stay.
const QUOTED_VALUE = new RegExp(
  `(=\\s*)(?:"[^"]*"|'[^']*'|(["'${CURLY_QUOTES}][^]*?["'${CURLY_QUOTES}]))(?=\\s+[^\\s=]+\\s*=|\\s*[/?]?>)`,
  'g',
);
// The first value that runs into the next attribute or the end of the tag.
const UNCLOSED_VALUE =
  /^(?:[^"']*(?:"[^"]*"|'[^']*')(?=\s))*?[^"']*(["'])(?:(?!\1)[^])*?(?=\s+[^\s=]+=\1[^\s]|\s?\/?>(?![^]*\1)|$)/;
const MAX_TAG_LENGTH = 10_000;

/** The text from the start of the tag with the error up to the next `<`. */
function readTag({ text, start }: FixContext): { tagStart: number; tag: string } {
  const tagStart = text.lastIndexOf('<', start - 1);
  const [tag] = text.slice(tagStart + 1, tagStart + MAX_TAG_LENGTH).split('<', 1);
  return { tagStart: tagStart + 1, tag };
}

export const straightenQuotes: FixProvider = context => {
  const { tagStart, tag } = readTag(context);
  const changes = Array.from(tag.matchAll(QUOTED_VALUE))
    .filter(([, , literal]) => literal !== undefined)
    .flatMap(({ 1: equals, 2: literal, index }) => {
      const opening = tagStart + index + equals.length;
      return [opening, opening + literal.length - 1];
    })
    .map(offset => ({ from: offset, to: offset + 1, insert: '"' }));
  return { title: 'Use straight quotes', changes };
};

export const addClosingQuote: FixProvider = context => {
  const { tagStart, tag } = readTag(context);
  const match = UNCLOSED_VALUE.exec(tag);
  if (!match) return null;
  const offset = tagStart + match[0].length;
  return createFix('Add the closing quote', offset, offset, match[1]);
};

export const addQuotes: FixProvider = ({ text, start, end }) => {
  const closingQuote = /^[^<>="']*(["'])/.exec(text.slice(start, start + MAX_TAG_LENGTH));
  if (closingQuote) return createFix('Add the opening quote', start, start, closingQuote[1]);
  return createFix('Add quotes', start, end, `"${text.slice(start, end)}"`);
};

export const addEmptyValue: FixProvider = ({ end }) => createFix('Add =""', end, end, '=""');

export const addSpace: FixProvider = ({ start }) => createFix('Add a space', start, start, ' ');
