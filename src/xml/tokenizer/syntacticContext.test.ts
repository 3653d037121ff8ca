import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markupFragments } from '../../../test/support/markupFragments';
import { getSyntacticContext } from './syntacticContext';
import { Tokenizer } from './tokenizer';

/** The context at the `|` of `markedText`, with the text of its word in place of the range. */
function getContext(markedText: string) {
  const text = markedText.replace('|', '');
  const context = getSyntacticContext(text, markedText.indexOf('|'));
  return { ...context, word: text.slice(context.word.start, context.word.end) };
}

test.each([
  ['|', 'content', ''],
  ['<r>|</r>', 'content', ''],
  ['<r>shi|pped</r>', 'content', 'shipped'],
  ['<r>one tw| three</r>', 'content', 'tw'],
  ['<r a=">"><!-- <b --><![CDATA[<c ]]><?p <d ?>|', 'content', ''],
  ['<r><|</r>', 'startTagName', ''],
  ['<r><x:it|em a="1">', 'startTagName', 'x:item'],
  ['<!DOCTYPE r [<!ENTITY e "<!--">]><r|', 'startTagName', 'r'],
  ['<r></|', 'endTagName', ''],
  ['<root></ro|ot>', 'endTagName', 'root'],
  ['<r |>', 'attributeName', ''],
  ['<r a="1"|>', 'attributeName', ''],
  ['<r a=">" cur|rency="x">', 'attributeName', 'currency'],
  ['<r a="E|UR">', 'attributeValue', 'EUR'],
  ['<r a="E|>text</r>', 'attributeValue', 'E'],
  ['<r a=|>', 'attributeValue', ''],
  ['<r><!-- <a | -->', 'otherMarkup', ''],
  ['<r><![CDATA[<a|]]>', 'otherMarkup', ''],
  ['<?xml version="|"?>', 'otherMarkup', ''],
  ['<!DOCTYPE r [ | ]>', 'otherMarkup', ''],
  ['<!DOCTYPE r [ <| ]>', 'otherMarkup', ''],
  ['<r><|!-- c -->', 'otherMarkup', ''],
  ['<r><|/r>', 'otherMarkup', ''],
  ['<r></r |>', 'otherMarkup', ''],
])('%s is in %s, at the word "%s"', (markedText, kind, word) => {
  expect(getContext(markedText)).toMatchObject({ kind, word });
});

test('a closed tag has its range and its name', () => {
  expect(getContext('<r><item |/></r>')).toMatchObject({
    tag: { start: 3, end: 11, name: 'item' },
  });
});

test('a tag that the next tag interrupts has no end', () => {
  expect(getContext('<r><item |\n<next a="1"/>')).toMatchObject({
    tag: { end: null, attributeNames: [] },
  });
});

test('the attribute names are those on both sides, without the one being typed', () => {
  expect(getContext('<r a="1" b| c="3">')).toMatchObject({ tag: { attributeNames: ['a', 'c'] } });
});

test.each([
  [`<r a="1" b = '|'>`, "'", true],
  ['<r a="1" b="|', '"', false],
  ['<r a="1" b=|', '', false],
])('the value in %s has its attribute and its quote', (markedText, quote, hasClosingQuote) => {
  expect(getContext(markedText)).toMatchObject({ attributeName: 'b', quote, hasClosingQuote });
});

test('skipping tags finds content exactly where tokenizing everything does', () => {
  fc.assert(
    fc.property(markupFragments, markupFragments, (before, after) => {
      const tokenizer = new Tokenizer(before);
      while (tokenizer.readToken()) continue;
      const { kind } = getSyntacticContext(before + after, before.length);
      expect(kind === 'content').toBe(tokenizer.isInContent());
    }),
    { numRuns: 2000 },
  );
});

test('the word always contains the offset', () => {
  fc.assert(
    fc.property(markupFragments, markupFragments, (before, after) => {
      const { word } = getSyntacticContext(before + after, before.length);
      return word.start <= before.length && before.length <= word.end;
    }),
    { numRuns: 2000 },
  );
});
