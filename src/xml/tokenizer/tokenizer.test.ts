import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markupFragments } from '../../../test/support/markupFragments';
import { Tokenizer, TokenKind, type TokenizerState } from './tokenizer';

function tokenize(text: string, state?: TokenizerState) {
  const tokenizer = new Tokenizer(text, state);
  const tokens: { kind: TokenKind; text: string }[] = [];
  while (tokenizer.readToken()) {
    tokens.push({ kind: tokenizer.kind, text: text.slice(tokenizer.start, tokenizer.end) });
  }
  const kindsByCharacter = tokens.flatMap(token => Array(token.text.length).fill(token.kind));
  return { tokens, kindsByCharacter, state: tokenizer.getState() };
}

function findTexts(text: string, kind: TokenKind) {
  return tokenize(text).tokens.flatMap(token => (token.kind === kind ? token.text : []));
}

test('an element is split into its tags, attributes and text', () => {
  const { tokens } = tokenize('<a b="1">x<c/></a>');
  expect(tokens.map(({ kind, text }) => [TokenKind[kind], text])).toEqual([
    ['StartTagOpen', '<a'],
    ['TagSeparator', ' '],
    ['AttributeName', 'b'],
    ['TagSeparator', '='],
    ['AttributeValue', '"1"'],
    ['TagClose', '>'],
    ['Text', 'x'],
    ['StartTagOpen', '<c'],
    ['EmptyTagClose', '/>'],
    ['EndTagOpen', '</a'],
    ['TagClose', '>'],
  ]);
});

test('an attribute value may contain > and the other quote', () => {
  const values = findTexts(`<a b="x>'y" c = '"/>'>`, TokenKind.AttributeValue);
  expect(values).toEqual([`"x>'y"`, `'"/>'`]);
});

test.each([
  ['<!-- <a b="> -->', TokenKind.Comment],
  ['<!--> <a> -->', TokenKind.Comment],
  ['<![CDATA[<a> ]] --> ]]>', TokenKind.Cdata],
  ['<?target <a> "?>', TokenKind.Declaration],
])('%s is one token', (markup, kind) => {
  expect(findTexts(`<r>${markup}</r>`, kind)).toEqual([markup]);
});

test('literals, comments and instructions in the internal subset do not end the DOCTYPE', () => {
  const doctype = `<!DOCTYPE r SYSTEM "a>[" [<!ENTITY e "]><x>"><!-- it's ]> --><?p ]>?> %p; ]>`;
  const { kindsByCharacter } = tokenize(`${doctype} <r/>`);
  expect(kindsByCharacter.indexOf(TokenKind.Text)).toBe(doctype.length);
  expect(kindsByCharacter.indexOf(TokenKind.StartTagOpen)).toBe(doctype.length + 1);
});

test.each(['<a b="1>', '<a b=', '<a', '</a', '<!DOCTYPE r', '<!DOCTYPE r [<!ELEMENT r ANY>'])(
  'the tag after the unfinished %s is recognized',
  markup => {
    expect(findTexts(`${markup}\n<next/>`, TokenKind.StartTagOpen)).toContain('<next');
  },
);

test('a quote that does not follow = starts no value', () => {
  expect(findTexts("<a it's>text", TokenKind.Text)).toEqual(['text']);
});

test('the tokens of any text add up to that text', () => {
  fc.assert(
    fc.property(markupFragments, text => {
      const tokenTexts = tokenize(text).tokens.map(token => token.text);
      expect(tokenTexts.join('')).toBe(text);
    }),
  );
});

test('continuing from the state at a space gives the same result as one pass', () => {
  fc.assert(
    fc.property(markupFragments, markupFragments, (first, second) => {
      const head = tokenize(first);
      const tail = tokenize(` ${second}`, head.state);
      expect([...head.kindsByCharacter, ...tail.kindsByCharacter]).toEqual(
        tokenize(`${first} ${second}`).kindsByCharacter,
      );
    }),
    { numRuns: 1000 },
  );
});
