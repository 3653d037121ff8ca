import { describe, expect, it } from 'vitest';
import { runJob } from '../job';
import { NO_ATTRIBUTE, NO_NODE } from '../nodeTable';
import { parseXml } from '../parser/parseXml';
import { MAX_QUERY_LENGTH } from './queryPattern';
import { searchDocument } from './searchDocument';

const ALL_SCOPES = { elementNames: true, attributes: true, text: true };
const NO_SCOPES = { elementNames: false, attributes: false, text: false };

function startSearch(text, query, options = {}) {
  return searchDocument(parseXml(text), {
    query,
    matchCase: false,
    scopes: ALL_SCOPES,
    ...options,
  });
}

function findMatches(text, query, options) {
  const result = runJob(startSearch(text, query, options));
  return Array.from({ length: result.matchCount }, (_unused, index) => result.getMatch(index));
}

/** Expects matches at exactly the ranges between « and ». */
function expectMarkedMatches(markedText, query, options) {
  const text = markedText.replace(/[«»]/g, '');
  const actual = findMatches(text, query, options).reduceRight(
    (marked, { range: { start, end } }) =>
      `${marked.slice(0, start)}«${marked.slice(start, end)}»${marked.slice(end)}`,
    text,
  );
  expect(actual).toBe(markedText);
}

describe('scopes', () => {
  it.each([
    ['elementNames', '<«n» n="n">n<![CDATA[n]]><!--n--><?n n?></n>'],
    ['attributes', '<n «n»="«n»">n<![CDATA[n]]><!--n--><?n n?></n>'],
    ['text', '<n n="n">«n»<![CDATA[«n»]]><!--«n»--><?n «n»?></n>'],
  ])('searches only %s', (scope, markedText) => {
    expectMarkedMatches(markedText, 'n', { scopes: { ...NO_SCOPES, [scope]: true } });
  });

  it('leaves out indentation', () => {
    expectMarkedMatches('<r>\n  <a>x« »y</a>\n</r>', ' ');
  });
});

describe('matching', () => {
  it.each([
    ['ПРИВЕТ', 'привет'],
    ['ΟΔΟΣ', 'οδος'],
    ['Éa', 'éA'],
    ['𐐀', '𐐨'],
    ['İstanbul', 'istanbul'],
    ['ışık', 'IŞIK'],
    ['Straße', 'STRASSE'],
    ['STRASSE', 'straße'],
  ])('finds %s by %s', (value, query) => {
    expectMarkedMatches(`<r>İ «${value}»</r>`, query);
  });

  it('respects case when asked', () => {
    expectMarkedMatches('<r>ж«Ж»</r>', 'Ж', { matchCase: true });
  });

  it('reads the query literally', () => {
    expectMarkedMatches('<r>ab «.*(\\s[i-»</r>', '.*(\\s[i-');
  });

  it('finds nothing for an empty query', () => {
    expect(findMatches('<r>x</r>', '')).toEqual([]);
  });

  it('accepts a query of the maximum length', () => {
    expectMarkedMatches(`<r>«${'ss'.repeat(MAX_QUERY_LENGTH)}»</r>`, 'ß'.repeat(MAX_QUERY_LENGTH));
  });

  it('rejects a longer query', () => {
    expect(() => findMatches('<r/>', 'x'.repeat(MAX_QUERY_LENGTH + 1))).toThrow(RangeError);
  });
});

describe('source ranges', () => {
  const doctype =
    '<!DOCTYPE r [<!ENTITY co "Acme"><!ENTITY m "one<b k=\'key\'/>two"><!ATTLIST r t NMTOKENS #IMPLIED d CDATA "yes">]>';

  it.each([
    ['a predefined entity', '<r k="«&amp;»">a «&amp;» b</r>', '&'],
    ['no part of a reference', '<r>&amp; «amp»</r>', 'amp'],
    ['character references', '<r>&#x1F600;«&#233;t&#xE9;»&lt;</r>', 'été'],
    ['references in CDATA as written', '<r><![CDATA[&«amp»;]]></r>', 'amp'],
    ['a line break in an attribute', '<r k="«x\ny»"/>', 'x y'],
    ['the whole reference to an entity', `${doctype}<r>x «&co; L»td</r>`, 'me L'],
    ['text after an entity', `${doctype}<r k="&co; «Ltd»"/>`, 'Ltd'],
    ['an attribute inside an entity', `${doctype}<r>«&m;»</r>`, 'key'],
    ['text inside an entity with markup', `${doctype}<r>x«&m;»x</r>`, 'two'],
    ['text beside an entity with markup', `${doctype}<r>&lt;«x»&m;&lt;«x»</r>`, 'x'],
    ['collapsed spaces', `${doctype}<r t="  x «y &#32; z» "/>`, 'y z'],
    ['the element name for a default', `${doctype}<«r»/>`, 'yes'],
    ['an unread entity', '<!DOCTYPE r SYSTEM "r.dtd"><r>«&nbsp;»</r>', 'bs'],
  ])('covers %s', (_title, markedText, query) => {
    expectMarkedMatches(markedText, query);
  });
});

describe('results', () => {
  it('gives the node and the attribute of each match', () => {
    expect(findMatches('<r a="1"><b c="x">x</b></r>', 'x')).toMatchObject([
      { node: 2, attribute: 1 },
      { node: 3, attribute: NO_ATTRIBUTE },
    ]);
  });

  it.each([
    ['<axb/>', '<a', 'b>'],
    ['<r ax="1"/>', 'a', '="1"'],
    ['<r k="1x&lt;"/>', 'k="1', '<"'],
    ['<r>\n  a\n  x b\n</r>', 'a ', ' b'],
    [
      `<r>${'😀'.repeat(50)}-x-${'😀'.repeat(50)}</r>`,
      `…${'😀'.repeat(9)}-`,
      `-${'😀'.repeat(29)}…`,
    ],
  ])('previews a match on one short line (%#)', (text, before, after) => {
    expect(findMatches(text, 'x')[0].preview).toEqual({ before, match: 'x', after });
  });

  it('describes any of a million matches in one text', () => {
    const result = runJob(startSearch(`<r>${'x '.repeat(1_000_000)}</r>`, 'x'));
    expect(result.matchCount).toBe(1_000_000);
    for (const index of [999_999, 0, 256, 255]) {
      expect(result.getMatch(index).range.start).toBe('<r>'.length + index * 2);
    }
  });

  it('finds the next match from an offset', () => {
    const result = runJob(startSearch('<r>x x</r>', 'x'));
    expect([3, 4, 6].map(offset => result.findMatchIndex(offset))).toEqual([0, 1, 2]);
  });
});

describe('text that is not well-formed', () => {
  it('is searched as written, whatever the scopes', () => {
    expectMarkedMatches('<r>«<a»>&lt;a«<A»', '<a', { scopes: NO_SCOPES });
  });

  it('has matches without a node', () => {
    expect(findMatches('<r>x', 'x')[0].node).toBe(NO_NODE);
  });

  it('reports progress within the text', () => {
    expect([...startSearch('x'.repeat(1_000_000), 'x')].length).toBeGreaterThan(1);
  });
});
