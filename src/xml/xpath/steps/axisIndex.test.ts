import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseXml } from '../../parser/parseXml';
import { evaluateXPath } from '../evaluateXPath';
import { documentArbitrary } from '../testing/documentArbitraries';
import { getXPathDocument } from '../xpathDocument';
import { AxisIndex } from './axisIndex';
import { AxisScanner } from './axisScanner';
import { NodeMatcher } from './nodeMatcher';

it.each([
  'child',
  'descendant',
  'ancestor',
  'following',
  'preceding',
  'following-sibling',
  'preceding-sibling',
])('lists the same nodes as a scan of the %s axis', axis => {
  fc.assert(
    fc.property(documentArbitrary, fc.integer({ min: 2, max: 9 }), ({ text }, modulus) => {
      const { table } = parseXml(text);
      const document = getXPathDocument(table);
      const matcher = new NodeMatcher(table, axis, { kind: 'node' });
      const scanner = new AxisScanner(document, matcher, node => (node + 2) % modulus !== 0);
      const axisIndex = new AxisIndex(document, scanner.collectNodes('descendant-or-self', [0]));
      for (const node of evaluateXPath(table, '/ | //node() | //@*').nodes) {
        const view = axisIndex.getView(axis, node);
        const nodes = Array.from({ length: view.size }, (_unused, index) => view.getNode(index));
        expect(nodes).toEqual(scanner.collectNodes(axis, [node]));
      }
    }),
  );
});
