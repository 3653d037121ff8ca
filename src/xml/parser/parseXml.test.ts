import { describe, expect, it } from 'vitest';
import { countNodes } from '../counts';
import { NodeKind } from '../nodeTable';
import { parseXml } from './parseXml';

function parseWellFormed(text) {
  const { table, diagnostics } = parseXml(text);
  expect(diagnostics).toEqual([]);
  return table;
}

function readRootText(text) {
  const table = parseWellFormed(text);
  return table.getTextContent(table.rootElement);
}

describe('nodes', () => {
  it('gives every node the range of its own markup', () => {
    const table = parseWellFormed('<?p d?><r><a k="1"/> <!--c--><![CDATA[<]]>t&lt;</r >');
    const sources = Array.from({ length: table.nodeCount }, (_, node) => table.getSource(node));
    expect(sources.slice(3)).toEqual(['<a k="1"/>', ' ', '<!--c-->', '<![CDATA[<]]>', 't&lt;']);
  });

  it('gives an attribute the ranges of its name and its value', () => {
    const table = parseWellFormed("<r  key = 'a>b'/>");
    expect(table.getAttributeNameRange(0)).toEqual({ start: 4, end: 7 });
    expect(table.getAttributeValueRange(0)).toEqual({ start: 11, end: 14 });
  });

  it('does not take a name for a shorter one that came before it', () => {
    const table = parseWellFormed('<r><a/><a/><ab/><a/><a.b/></r>');
    const names = table.listChildElements(1).map(node => table.getName(node).qualifiedName);
    expect(names).toEqual(['a', 'a', 'ab', 'a', 'a.b']);
  });

  it('accepts the name characters of the fifth edition', () => {
    expect(parseWellFormed('<𐀀Ĳ·/>').getName(1).localName).toBe('𐀀Ĳ·');
  });

  it('counts neither whitespace nor namespace declarations', () => {
    const table = parseWellFormed('<r xmlns="urn:a" k="1">\n  <a>x</a><!--c-->\n</r>');
    expect(countNodes(table)).toEqual({ nodes: 4, elements: 2, attributes: 1 });
  });

  it('keeps the open elements and their namespaces after an error', () => {
    const { table, openElement } = parseXml('<r xmlns:p="urn:p"><a><b/><');
    expect(table.getName(openElement).localName).toBe('a');
    expect(table.lookupNamespace(openElement, 'p')).toBe('urn:p');
  });
});

describe('values', () => {
  it('decodes character references and predefined entities', () => {
    expect(readRootText('<r>&lt;&#65;&#x1F600;&amp;lt;</r>')).toBe('<A😀&lt;');
  });

  it('turns literal whitespace in an attribute into spaces, but not references', () => {
    expect(parseWellFormed('<r k="a\n\tb&#10;"/>').getAttributeValue(0)).toBe('a  b\n');
  });

  it('allows references to control characters in XML 1.1', () => {
    expect(readRootText('<?xml version="1.1"?><r>&#1;</r>')).toBe('\x01');
  });
});

describe('namespaces', () => {
  it('restores a binding when its element ends', () => {
    const table = parseWellFormed('<a xmlns="urn:1"><a xmlns="urn:2"/><a xmlns=""/><a/></a>');
    expect([1, 2, 3, 4].map(node => table.getName(node).namespaceUri)).toEqual([
      'urn:1',
      'urn:2',
      '',
      'urn:1',
    ]);
  });

  it('applies a declaration that follows its use in the same tag', () => {
    expect(parseWellFormed('<r p:k="1" xmlns:p="urn:p"/>').getAttributeName(0).namespaceUri).toBe(
      'urn:p',
    );
  });

  it('reads a fragment with an unbound prefix to its end', () => {
    const { fatalError, table } = parseXml('<s:a><s:b/></s:a>');
    expect([fatalError, countNodes(table).elements]).toEqual([null, 2]);
  });
});

describe('the internal subset', () => {
  it('expands an entity in the value and keeps the reference in the source', () => {
    const table = parseWellFormed('<!DOCTYPE r [<!ENTITY co.name "Acme">]><r>&co.name;</r>');
    expect([table.getValue(2), table.getSource(2)]).toEqual(['Acme', '&co.name;']);
  });

  it('gives the elements of an entity the range of the reference', () => {
    const text = `<!DOCTYPE r [<!ENTITY e "<b k='1'>x</b>">]><r>&e;</r>`;
    const table = parseWellFormed(text);
    expect(table.getKind(2)).toBe(NodeKind.Element);
    expect(text.slice(table.getStart(2), table.getEnd(2))).toBe('&e;');
  });

  it('joins text across the boundaries of an entity', () => {
    const table = parseWellFormed('<!DOCTYPE r [<!ENTITY e "x<b/>y">]><r>a&e;z</r>');
    expect([2, 4].map(node => table.getValue(node))).toEqual(['ax', 'yz']);
  });

  it('reads the declarations inside a parameter entity', () => {
    expect(readRootText(`<!DOCTYPE r [<!ENTITY % p "<!ENTITY e 'v'>">%p;]><r>&e;</r>`)).toBe('v');
  });

  it('lets the first declaration of an entity win', () => {
    expect(readRootText('<!DOCTYPE r [<!ENTITY e "1"><!ENTITY e "2">]><r>&e;</r>')).toBe('1');
  });

  it('applies a defaulted namespace declaration', () => {
    expect(
      parseWellFormed('<!DOCTYPE r [<!ATTLIST r xmlns CDATA "urn:d">]><r/>').getName(1)
        .namespaceUri,
    ).toBe('urn:d');
  });

  it('collapses the spaces of an attribute with a tokenized type', () => {
    expect(
      parseWellFormed(
        '<!DOCTYPE r [<!ATTLIST r k NMTOKENS #IMPLIED>]><r k=" a  b "/>',
      ).getAttributeValue(0),
    ).toBe('a b');
  });

  it.each([
    ['an external DTD may declare', '<!DOCTYPE r SYSTEM "r.dtd"><r>&e;</r>'],
    ['is external', '<!DOCTYPE r [<!ENTITY e SYSTEM "e.xml">]><r>&e;</r>'],
  ])('warns about an entity that %s, and leaves it as written', (_reason, text) => {
    const { table, diagnostics } = parseXml(text);
    expect(diagnostics).toMatchObject([{ severity: 'warning', code: 'unread-entity' }]);
    expect(table.getValue(2)).toBe('&e;');
  });

  it('expands a chain of 20,000 entities', () => {
    const chain = Array.from(
      { length: 20_000 },
      (_, index) => `<!ENTITY e${index + 1} "&e${index};">`,
    );
    expect(readRootText(`<!DOCTYPE r [<!ENTITY e0 "v">${chain.join('')}]><r>&e20000;</r>`)).toBe(
      'v',
    );
  });
});

describe('limits', () => {
  const nestElements = depth => '<a>'.repeat(depth) + '</a>'.repeat(depth);
  const declareLevels = (seed, prefix = '', sigil = '&') =>
    `<!ENTITY ${prefix}e0 "${seed}">` +
    Array.from(
      { length: 9 },
      (_, level) => `<!ENTITY ${prefix}e${level + 1} "${`${sigil}e${level};`.repeat(10)}">`,
    ).join('');

  it('accepts 10,000 levels of nesting', () => {
    expect(parseWellFormed(nestElements(10_000)).nodeCount).toBe(10_001);
  });

  it('names the limit at 10,001 levels', () => {
    expect(parseXml(nestElements(10_001)).fatalError.message).toBe(
      'Elements are nested deeper than the limit of 10,000 levels.',
    );
  });

  it.each([
    ['text', `<!DOCTYPE r [${declareLevels('ha')}]><r>&e9;</r>`],
    ['empty entities', `<!DOCTYPE r [${declareLevels('')}]><r>&e9;</r>`],
    ['markup', `<!DOCTYPE r [${declareLevels('<a/>')}]><r>&e9;</r>`],
    ['an attribute', `<!DOCTYPE r [${declareLevels('ha')}]><r k="&e9;"/>`],
    ['parameter entities', `<!DOCTYPE r [${declareLevels('<!--c-->', '% ', '&#37;')}%e9;]><r/>`],
    [
      'many references',
      `<!DOCTYPE r [<!ENTITY e "${'x'.repeat(1e5)}">]><r>${'&e;'.repeat(600)}</r>`,
    ],
    [
      'defaults',
      `<!DOCTYPE r [<!ATTLIST a k CDATA "${'x'.repeat(1e5)}">]><r>${'<a/>'.repeat(600)}</r>`,
    ],
    [
      'an entity in a default',
      `<!DOCTYPE r [${declareLevels('ha')}<!ATTLIST a k CDATA "&e5;">]><r>${'<a/>'.repeat(600)}</r>`,
    ],
  ])('refuses an expansion past 50 MB through %s', (_route, text) => {
    const { fatalError, table } = parseXml(text);
    expect(fatalError.message).toContain('limit of 50 MB');
    expect(table.nodeCount).toBeLessThan(1000);
  });

  it.each([
    ['markup', `<!ENTITY e "${'<a/>'.repeat(1000)}">`, '&e;'],
    [
      'defaults',
      `<!ATTLIST a ${Array.from({ length: 1000 }, (_value, index) => `k${index} CDATA ""`).join(' ')}>`,
      '<a/>',
    ],
  ])('counts the rows from %s toward the expansion limit', (_route, declaration, item) => {
    const { fatalError } = parseXml(`<!DOCTYPE r [${declaration}]><r>${item.repeat(1000)}</r>`);
    expect(fatalError.code).toBe('entity-expansion-limit');
  });
});
