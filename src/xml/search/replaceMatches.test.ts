import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { escapeAttributeValue, escapeText, formatCharacterReference } from '../escape';
import { runJob } from '../job';
import { parseXml } from '../parser/parseXml';
import { applyTextChanges } from '../textChange';
import { replaceAllMatches, replaceMatch } from './replaceMatches';
import { searchDocument } from './searchDocument';

function runSearch(text, query, scopeOverrides = {}) {
  const scopes = { elementNames: true, attributes: true, text: true, ...scopeOverrides };
  return runJob(searchDocument(parseXml(text), { query, matchCase: true, scopes }));
}

function replaceAll(text, query, replacement, scopeOverrides) {
  const outcome = runJob(replaceAllMatches(runSearch(text, query, scopeOverrides), replacement));
  return { ...outcome, text: applyTextChanges(text, outcome.changes ?? []) };
}

describe('replaceAllMatches', () => {
  it.each([
    ['text', '<r>x &#65; x</r>', '<&', '<r>&lt;&amp; &#65; &lt;&amp;</r>'],
    ['either quote', `<r a="x" b='x'/>`, `"'`, `<r a="&quot;'" b='"&apos;'/>`],
    ['a line break in an attribute', '<r a="x"/>', '\n', '<r a="&#xA;"/>'],
    ['CDATA', '<r><![CDATA[x]]></r>', '<]]>', '<r><![CDATA[<]]]]><![CDATA[>]]></r>'],
    ['a comment', '<r><!--x--></r>', '<&$&', '<r><!--<&$&--></r>'],
    ['a deletion that forms ]]>', '<r>]]x></r>', '', '<r>]]&gt;</r>'],
    ['text that is not well-formed', '<r>x x', '<$&>', '<r><$&> <$&>'],
  ])('writes the new text correctly for %s', (_title, text, replacement, expectedText) => {
    expect(replaceAll(text, 'x', replacement).text).toBe(expectedText);
  });

  it('renames end tags with their start tags', () => {
    expect(replaceAll('<x><x-x x="1"><x/>x</x-x ></x>', 'x', 'yy').text).toBe(
      '<yy><yy-yy yy="1"><yy/>yy</yy-yy ></yy>',
    );
  });

  it('stays within the scopes', () => {
    expect(replaceAll('<x x="x">x</x>', 'x', 'y', { elementNames: false, text: false }).text).toBe(
      '<x y="y">x</x>',
    );
  });

  it('renames a prefix together with its declaration', () => {
    expect(replaceAll('<p:r xmlns:p="u"/>', 'p', 'q').text).toBe('<q:r xmlns:q="u"/>');
  });

  it('works in a fragment that already has a namespace error', () => {
    expect(replaceAll('<p:x>x</p:x>', 'x', 'y').text).toBe('<p:y>y</p:y>');
  });

  it('skips and counts the matches from entities and defaults', () => {
    const doctype = '<!DOCTYPE r [<!ENTITY t "x"><!ENTITY m "<x/>"><!ATTLIST r k CDATA "x">]>';
    expect(replaceAll(`${doctype}<r>&t;x&m;</r>`, 'x', 'y')).toMatchObject({
      text: `${doctype}<r>&t;y&m;</r>`,
      replacedCount: 1,
      skippedCount: 3,
    });
  });

  it.each([
    ['<ax/>', ' b', 'The element "ax" would become "a b", which is not a valid XML name.'],
    ['<r x="1"/>', '', 'The attribute "x" would have no name.'],
    ['<r x="1" y="2"/>', 'y', 'The result would not be well-formed.'],
    ['<x/>', 'p:y', 'The prefix "p" is not declared.'],
    ['<r><!--a-x--></r>', '-b', 'A comment cannot contain "--"'],
    ['<r><!--a-x--></r>', '', 'or end with "-"'],
    ['<r><?t x>?></r>', '?', 'A processing instruction cannot contain "?>".'],
    ['<r>x</r>', '\u0001', 'U+0001 is not allowed'],
  ])('refuses to change x in %s to %j', (text, replacement, expectedMessage) => {
    expect(replaceAll(text, 'x', replacement).message).toContain(expectedMessage);
  });

  it('refuses a result far past the size limit', () => {
    const { message } = replaceAll(`<r>${'x'.repeat(1_000_000)}</r>`, 'x', 'y'.repeat(10_000));
    expect(message).toBe('The document would be larger than the limit of 5 MB.');
  });

  it('leaves a well-formed document with the expected decoded values', () => {
    const unit = fc.constantFrom(...'x]]>><&"\' \n;😀');
    const spellings = fc.array(fc.tuple(unit, fc.boolean()));
    const queries = fc.string({ unit, minLength: 1, maxLength: 2 });
    const replacements = fc.string({ unit, maxLength: 3 });
    fc.assert(
      fc.property(spellings, queries, replacements, (characters, query, replacement) => {
        // The leading dot keeps the text from being blank, which a search leaves out.
        const spellValue = escape =>
          characters.reduce(
            (source, [character, isReference]) =>
              source + (isReference ? formatCharacterReference(character) : escape(character)),
            '.',
          );
        const value = `.${characters.map(([character]) => character).join('')}`;
        const cdata = value.replaceAll(']]>', ']x>');
        const content = spellValue(escapeText).replace(/(?<!]])&gt;/g, '>');
        const [first, second] = ['"', "'"].map(
          quote => quote + spellValue(character => escapeAttributeValue(character, quote)) + quote,
        );
        const text = `<r a=${first} b=${second}><t>${content}</t><c><![CDATA[${cdata}]]></c></r>`;

        const { table, diagnostics } = parseXml(replaceAll(text, query, replacement).text);

        expect(diagnostics).toEqual([]);
        expect([
          table.getAttributeValue(0),
          table.getAttributeValue(1),
          table.getTextContent(2),
          table.getTextContent(table.getNextSibling(2)),
        ]).toEqual([value, value, value, cdata].map(old => old.split(query).join(replacement)));
      }),
      { numRuns: 5000 },
    );
  });
});

describe('replaceMatch', () => {
  it.each([
    ['<r>x x x</r>', '&', '<r>x «&amp;» x</r>'],
    ['<x-x-x>x</x-x-x>', 'yy', '<x-«yy»-x>x</x-yy-x>'],
  ])('replaces and selects only the second match in %s', (text, replacement, expectedText) => {
    const { changes, selection } = runJob(replaceMatch(runSearch(text, 'x'), 1, replacement));
    const marks = [
      { from: selection.start, to: selection.start, insert: '«' },
      { from: selection.end, to: selection.end, insert: '»' },
    ];
    expect(applyTextChanges(applyTextChanges(text, changes), marks)).toBe(expectedText);
  });
});
