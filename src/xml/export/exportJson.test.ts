import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runJob } from '../job';
import { DOCUMENT_NODE } from '../nodeTable';
import { parseXml } from '../parser/parseXml';
import { documentArbitrary } from '../xpath/testing/documentArbitraries';
import { exportJson } from './exportJson';

function exportText(text, node = DOCUMENT_NODE) {
  return runJob(exportJson(parseXml(text).table, node));
}

it.each([
  ['values as strings', '<r><n>007</n><b>true</b><e/></r>', { n: '007', b: 'true', e: '' }],
  ['text exactly, with CDATA', '<r> a&amp;<![CDATA["\\]]>\n</r>', ' a&"\\\n'],
  ['attributes', '<r xmlns="u" k="1">x</r>', { '@xmlns': 'u', '@k': '1', '#text': 'x' }],
  ['repeated children', '<r>\n <a>1</a>\n <a>2</a>\n <b/>\n</r>', { a: ['1', '2'], b: '' }],
  ['interleaved names', '<r><a/><b/><a/></r>', { '#content': [{ a: '' }, { b: '' }, { a: '' }] }],
  ['mixed content', '<r>un<b>do</b>ne\n</r>', { '#content': ['un', { b: 'do' }, 'ne\n'] }],
  ['a space between elements', '<r><b/> <i/></r>', { '#content': [{ b: '' }, ' ', { i: '' }] }],
  ['text beside a comment', '<r><!--c-->\n1</r>', { '#content': [{ '#comment': 'c' }, '\n1'] }],
  ['comments and instructions', '<r><!--c--><?go now?></r>', { '#comment': 'c', '?go': 'now' }],
])('maps %s', (_title, text, expected) => {
  expect(exportText(text)).toBe(`${JSON.stringify({ r: expected }, null, 2)}\n`);
});

it('keeps the DOCTYPE in its position', () => {
  expect(Object.entries(JSON.parse(exportText('<?a?><!DOCTYPE r><!--c--><r/>')))).toEqual([
    ['?a', ''],
    ['#doctype', '<!DOCTYPE r>'],
    ['#comment', 'c'],
    ['r', ''],
  ]);
});

it.each([
  [2, { a: 'x' }],
  [3, { '#text': 'x' }],
  [4, { '#comment': 'c' }],
])('exports node %i alone', (node, expected) => {
  expect(JSON.parse(exportText('<r><a>x</a><!--c--></r>', node))).toEqual(expected);
});

it('keeps line breaks under an inherited xml:space="preserve"', () => {
  const json = exportText('<r xml:space="preserve"><a>\n<b/></a></r>', 2);
  expect(JSON.parse(json)).toEqual({ a: { '#content': ['\n', { b: '' }] } });
});

it('writes __proto__ and constructor as ordinary keys', () => {
  const json = exportText('<r><__proto__>1</__proto__><constructor>2</constructor></r>');
  expect(Object.keys(JSON.parse(json).r)).toEqual(['__proto__', 'constructor']);
});

it('writes 10,000 levels in space proportional to the source', () => {
  const text = `${'<a>'.repeat(10_000)}x${'</a>'.repeat(10_000)}`;
  const json = exportText(text);
  expect(json.replace(/\s/g, '')).toBe(`${'{"a":'.repeat(10_000)}"x"${'}'.repeat(10_000)}`);
  expect(json.length).toBeLessThan(text.length * 2);
});

it('keeps every value, in document order', () => {
  const joinValues = json =>
    typeof json === 'string' ? json : Object.values(json).map(joinValues).join('');
  fc.assert(
    fc.property(documentArbitrary, ({ text }) => {
      const { table } = parseXml(text);
      let expected = '';
      for (let node = 0, attribute = 0; node < table.nodeCount; node++) {
        while (attribute < table.getAttributeEnd(node)) {
          expected += table.getAttributeValue(attribute++);
        }
        expected += table.getValue(node);
      }
      const actual = joinValues(JSON.parse(exportText(text)));
      expect(actual.replace(/\s/g, '')).toBe(expected.replace(/\s/g, ''));
    }),
  );
});
