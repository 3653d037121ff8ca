import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arbitraryXml } from '../../../test/support/arbitraryXml';
import { NodeKind } from '../nodeTable';
import { parseXml } from '../parser/parseXml';
import { applyTextChanges } from '../textChange';
import { formatXml } from './formatXml';

function formatText(text, layout = 2) {
  const { change } = formatXml(parseXml(text).table, layout);
  return change ? applyTextChanges(text, [change]) : text;
}

/** The document as nested arrays, without the whitespace of element-only content. */
function readMeaning(text) {
  const { table } = parseXml(text);
  const readNode = node => {
    const children = [];
    for (let child = table.getFirstChild(node); child >= 0; child = table.getNextSibling(child))
      children.push(child);
    const hasText = children.some(child =>
      [NodeKind.Text, NodeKind.Cdata].includes(table.getKind(child)),
    );
    if (hasText || !table.hasChildElement(node)) return table.getSource(node);
    const startTag =
      node === 0 ? '' : text.slice(table.getStart(node), table.getStart(children[0]));
    return [
      startTag,
      ...children.filter(child => table.getKind(child) !== NodeKind.Whitespace).map(readNode),
    ];
  };
  return readNode(0);
}

describe('Format', () => {
  it.each([
    ['indents element-only content', '<a><b>x</b></a>', '<a>\n  <b>x</b>\n</a>'],
    ['leaves mixed content', '<r><p>un<b>do</b>ne</p></r>', '<r>\n  <p>un<b>do</b>ne</p>\n</r>'],
    ['leaves a lone space', '<r><a> </a></r>', '<r>\n  <a> </a>\n</r>'],
    ['keeps a final newline', '<r><a/></r>\n', '<r>\n  <a/>\n</r>\n'],
    [
      'keeps one blank line between siblings',
      '<r>\n\n<a/>\n\n\n<a/>\n\n</r>',
      '<r>\n  <a/>\n\n  <a/>\n</r>',
    ],
    [
      'honours xml:space',
      '<r><t> hi </t><k xml:space="preserve"><a/>  <b><c/></b></k></r>',
      '<r>\n  <t> hi </t>\n  <k xml:space="preserve"><a/>  <b><c/></b></k>\n</r>',
    ],
    [
      'leaves a name that is mixed elsewhere',
      '<r><p><b/><b/></p><p>x<b/></p></r>',
      '<r>\n  <p><b/><b/></p>\n  <p>x<b/></p>\n</r>',
    ],
    [
      'keeps the prolog as written',
      '<!DOCTYPE r [<!ENTITY e "a>b">]><?keep me?><r>&e;</r>',
      '<!DOCTYPE r [<!ENTITY e "a>b">]>\n<?keep me?>\n<r>&e;</r>',
    ],
    ['works on a fragment with unbound prefixes', '<s:a><s:b/></s:a>', '<s:a>\n  <s:b/>\n</s:a>'],
    ['leaves CDATA', '<r><![CDATA[<x>\n   <y/></x>]]></r>', '<r><![CDATA[<x>\n   <y/></x>]]></r>'],
    [
      'leaves markup from an entity',
      '<!DOCTYPE r [<!ENTITY e "<a/>">]>\n<r>&e;<a/></r>',
      '<!DOCTYPE r [<!ENTITY e "<a/>">]>\n<r>&e;<a/></r>',
    ],
  ])('%s', (_behaviour, text, expected) => {
    expect(formatText(text)).toBe(expected);
  });

  it.each([
    [
      'SVG',
      'svg xmlns="http://www.w3.org/2000/svg"',
      '<text><tspan>4</tspan><tspan>2</tspan></text>',
    ],
    ['Android', 'resources', '<string name="k"><b>A</b><i>B</i></string>'],
    ['XHTML', 'html xmlns="http://www.w3.org/1999/xhtml"', '<div><b>A</b><i>B</i></div>'],
    [
      'XLIFF',
      'xliff xmlns="urn:oasis:names:tc:xliff:document:1.2"',
      '<source><g>A</g><x/></source>',
    ],
    ['DocBook', 'book', '<para><emphasis>A</emphasis><code>B</code></para>'],
    ['JATS', 'article', '<p><italic>A</italic><sup>2</sup></p>'],
  ])('adds nothing inside a text container of %s', (_vocabulary, root, container) => {
    const endTag = `</${root.split(' ')[0]}>`;
    expect(formatText(`<${root}>${container}${endTag}`)).toBe(
      `<${root}>\n  ${container}\n${endTag}`,
    );
  });

  it('uses the given indent width', () => {
    expect(formatText('<a><b/></a>', 4)).toBe('<a>\n    <b/>\n</a>');
  });

  it('reports the size of a result that is too long without building it', () => {
    const text = `${'<a>'.repeat(9999)}${'<b/>'.repeat(100_000)}${'</a>'.repeat(9999)}`;
    const result = formatXml(parseXml(text).table, 2, 5_000_000);
    expect(result.status).toBe('tooLong');
    expect(result.addedLength).toBeGreaterThan(2e9);
  });
});

it('minifies element-only content and nothing else', () => {
  expect(formatText('<r>\n  <a> </a>\n  <p>a <b/> </p>\n</r>', 'minified')).toBe(
    '<r><a> </a><p>a <b/> </p></r>',
  );
});

describe.each([2, 'minified'])('with the layout %s', layout => {
  it('keeps the meaning of any document', () => {
    fc.assert(
      fc.property(arbitraryXml, text => {
        expect(readMeaning(formatText(text, layout))).toEqual(readMeaning(text));
      }),
      { numRuns: 500 },
    );
  });

  it('changes nothing the second time', () => {
    fc.assert(
      fc.property(arbitraryXml, text => {
        expect(formatXml(parseXml(formatText(text, layout)).table, layout).status).toBe(
          'unchanged',
        );
      }),
      { numRuns: 500 },
    );
  });
});
