import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { NO_ATTRIBUTE } from '../nodeTable';
import { parseXml } from '../parser/parseXml';
import { describeXPathNode } from './describeXPathNode';
import { evaluateXPath } from './evaluateXPath';
import { getAttributePath, getNodePath } from './nodePath';
import { namespaceEdgeCaseArbitrary } from './testing/documentArbitraries';

function listPaths(text) {
  const { table } = parseXml(text);
  return Array.from({ length: table.nodeCount }, (_unused, node) => getNodePath(table, node));
}

describe('getNodePath', () => {
  it('numbers only the children that share their name', () => {
    expect(listPaths('<r><a/><b/><a/></r>')).toEqual(['/', '/r', '/r/a[1]', '/r/b', '/r/a[2]']);
  });

  it('gives adjacent text and CDATA one path', () => {
    expect(listPaths('<r> <!--c-->a<![CDATA[b]]></r>').slice(2)).toEqual([
      '/r/text()[1]',
      '/r/comment()',
      '/r/text()[2]',
      '/r/text()[2]',
    ]);
  });

  it.each([
    ['a processing instruction', '<r><?go now?></r>', "/r/processing-instruction('go')"],
    ['the default namespace', '<feed xmlns="urn:f"><e/></feed>', '/feed/e'],
    ['xmlns=""', '<feed xmlns="urn:f"><x xmlns=""/></feed>', "/feed/*[name()='x']"],
    ['a rebound prefix', '<p:r xmlns:p="u"><p:a xmlns:p="v"/></p:r>', "/p:r/*[name()='p:a']"],
    ['an unbound prefix', '<s:Envelope><s:Body/></s:Envelope>', '/s:Envelope/s:Body'],
    ['an empty CDATA section, which XPath does not see', '<r><![CDATA[]]></r>', '/r'],
  ])('handles %s', (_title, text, expectedPath) => {
    expect(listPaths(text).at(-1)).toBe(expectedPath);
  });

  it('numbers the last of a million siblings', () => {
    const { table } = parseXml(`<r>${'<a/>'.repeat(1_000_000)}</r>`);
    expect(getNodePath(table, table.nodeCount - 1)).toBe('/r/a[1000000]');
  });

  it('gives a path that can be evaluated 10,000 levels deep', () => {
    const { table } = parseXml(`<r>${'<a xmlns="u">'.repeat(9999)}${'</a>'.repeat(9999)}</r>`);
    expect(evaluateXPath(table, getNodePath(table, 10_000)).nodes).toEqual([10_000]);
  });
});

describe('getAttributePath', () => {
  const { table } = parseXml('<r xmlns="u" id="1"/>');

  it('ends with the attribute name', () => {
    expect(getAttributePath(table, 1, 1)).toBe('/r/@id');
  });

  it('gives a namespace declaration the path of its element', () => {
    expect(getAttributePath(table, 1, 0)).toBe('/r');
  });
});

it('gives every node a path that selects exactly that node', () => {
  fc.assert(
    fc.property(namespaceEdgeCaseArbitrary, text => {
      const { table, fatalError } = parseXml(text);
      expect(fatalError).toBeNull();
      for (const xpathNode of evaluateXPath(table, '/ | //node() | //@*').nodes) {
        const { node, attribute } = describeXPathNode(table, xpathNode);
        const path =
          attribute === NO_ATTRIBUTE
            ? getNodePath(table, node)
            : getAttributePath(table, node, attribute);
        expect(evaluateXPath(table, path).nodes, path).toEqual([xpathNode]);
      }
    }),
    { numRuns: 300, examples: [['<feed xmlns="urn:f"><e/><e/><x xmlns=""/></feed>']] },
  );
});
