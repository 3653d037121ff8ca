import { expect, it } from 'vitest';
import { parseXml } from '../parser/parseXml';
import { describeXPathNode } from './describeXPathNode';
import { evaluateXPath } from './evaluateXPath';

const { table } = parseXml(`<r><a k='1 &lt; 2'>\n <b>x</b>\n <b>y<![CDATA[z]]></b></a></r>`);

function describeFirstNode(expression) {
  return describeXPathNode(table, evaluateXPath(table, expression).nodes[0]);
}

it.each([
  ['//b', '<b>x</b>'],
  ['//@k', "k='1 &lt; 2'"],
  ['//b[2]/text()', 'y<![CDATA[z]]>'],
])('gives %s the range of its whole markup', (expression, expectedSource) => {
  const { start, end } = describeFirstNode(expression).range;
  expect(table.text.slice(start, end)).toBe(expectedSource);
});

it.each([
  ['//a', { before: '<', match: 'a', after: ' k="1 < 2">x y z' }],
  ['//@k', { before: 'k="', match: '1 < 2', after: '"' }],
  ['//b[2]/text()', { before: '', match: 'yz', after: '' }],
])('previews the decoded content of %s', (expression, expectedPreview) => {
  expect(describeFirstNode(expression).preview).toEqual(expectedPreview);
});

it('gives an attribute together with its element', () => {
  expect(describeFirstNode('//@k')).toMatchObject({ node: 2, attribute: 0 });
});
