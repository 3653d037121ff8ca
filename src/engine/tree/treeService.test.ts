import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arbitraryXml } from '../../../test/support/arbitraryXml';
import { readMarkedText } from '../../../test/support/markedText';
import { ORDER, ORDER_SCHEMA } from '../../../test/support/orderFixtures';
import { createEngineWithSchemas, createTestEngine } from '../../../test/support/testEngine';
import { parseXml } from '../../xml/parser/parseXml';
import { applyTextChanges } from '../../xml/textChange';

const createExpansion = mode => ({ mode, toggled: [], childLimits: [] });
const listRows = (text, mode = 'all') =>
  createTestEngine(text).getTreeRows(createExpansion(mode), 0, 10_000).rows;

/** Applies `action` to the node at the cursor. Returns the new text, or the error. */
function editMarkedNode(marked, action) {
  const { text, start } = readMarkedText(marked);
  const result = createTestEngine(text).editNode({ start, ordinal: 0 }, action);
  return result.error ?? applyTextChanges(text, result.changes);
}

const createUpdate = fields => ({
  type: 'update',
  name: 'c',
  attributes: [],
  text: null,
  ...fields,
});
const createAttributeUpdate = fields =>
  createUpdate({ attributes: [{ index: 0, name: 'v', value: null, isDeleted: false, ...fields }] });

describe('rows', () => {
  it('shows every kind of node but whitespace', () => {
    const kinds = listRows('<r>\n<a>t</a>\n<!--c--><![CDATA[d]]><?p?></r>').map(row => row.kind);
    expect(kinds).toEqual(['element', 'element', 'text', 'comment', 'cdata', 'pi']);
  });

  it.each([
    ['<r x="1" name="2" id="3"/>', 'id'],
    ['<r x="1" key="2"/>', 'key'],
    ['<r xmlns="urn:a" x="1" y="2"/>', 'x'],
  ])('picks the telling attribute of %s', (text, name) => {
    expect(listRows(text)[0].tellingAttribute.name).toBe(name);
  });

  it('follows the first 5,000 children with a "show more" row', () => {
    const rows = listRows(`<r>${'<a/>'.repeat(5001)}</r>`);
    expect(rows.length).toBe(5002);
    expect(rows.at(-1)).toMatchObject({ kind: 'showMore', shownCount: 5000, childCount: 5001 });
  });

  it('reveals the last of a million siblings', () => {
    const text = `<r>${'<a/>'.repeat(999_999)}<z/></r>`;
    const engine = createTestEngine(text);
    const { expansion, rowIndex } = engine.revealNode(
      { start: text.indexOf('<z'), ordinal: 0 },
      createExpansion('none'),
    );
    expect(engine.getTreeRows(expansion, rowIndex, 1).rows[0].name).toBe('z');
  });

  it('tells apart the elements of one entity reference', () => {
    const engine = createTestEngine('<!DOCTYPE r [<!ENTITY e "<a/><b/>">]><r>&e;</r>');
    const { rows } = engine.getTreeRows(createExpansion('all'), 1, 2);
    expect(rows.map(row => engine.getNodeXml(row.anchor))).toEqual(['<a/>', '<b/>']);
  });
});

describe('details', () => {
  it('says why text from an entity is read-only', () => {
    const { text, start } = readMarkedText('<!DOCTYPE r [<!ENTITY e "v">]>‸<r>&e;</r>');
    expect(
      createTestEngine(text).describeNode({ start, ordinal: 0 }).text.readOnlyReason,
    ).toContain('entity &e;');
  });

  it('lists the enumeration of an attribute', async () => {
    const engine = await createEngineWithSchemas(ORDER, { 'picked:/o.xsd': ORDER_SCHEMA });
    expect(engine.describeNode({ start: 0, ordinal: 0 }).attributes[0].choices).toEqual([
      'EUR',
      'USD',
    ]);
  });
});

describe('edits', () => {
  it.each([
    [
      'changes one character of a value',
      "<?xml version='1.0' encoding='UTF-8'?>‸<c  v='1' ><e /></c>",
      createAttributeUpdate({ value: '2' }),
      "<?xml version='1.0' encoding='UTF-8'?><c  v='2' ><e /></c>",
    ],
    [
      'escapes a value for its quotes',
      "‸<c v=''/>",
      createAttributeUpdate({ value: `<'"` }),
      `<c v='&lt;&apos;"'/>`,
    ],
    [
      'keeps the references around a change',
      '‸<c>&#169; 2020 &#x41;</c>',
      createUpdate({ text: '© 2021 A' }),
      '<c>&#169; 2021 &#x41;</c>',
    ],
    [
      'keeps a reference when text is added after it',
      '‸<c>&#169;</c>',
      createUpdate({ text: '©!' }),
      '<c>&#169;!</c>',
    ],
    [
      'keeps CDATA as CDATA',
      '‸<c><![CDATA[a]]></c>',
      createUpdate({ text: '<]]>' }),
      '<c><![CDATA[<]]]]><![CDATA[>]]></c>',
    ],
    ['renames both tags', '‸<a>x</a >', createUpdate({}), '<c>x</c >'],
    ['renames and fills an empty element', '‸<a/>', createUpdate({ text: '&' }), '<c>&amp;</c>'],
    [
      'adds an attribute like its neighbour',
      "‸<c\n  a='1'/>",
      createAttributeUpdate({ index: null, value: '2' }),
      "<c\n  a='1'\n  v='2'/>",
    ],
    [
      'deletes an attribute',
      '‸<c v="1" w="2"/>',
      createAttributeUpdate({ isDeleted: true }),
      '<c w="2"/>',
    ],
    [
      'indents a new sibling',
      '<r>\n\t‸<a/>\n</r>',
      { type: 'add', position: 'sibling', name: 'b' },
      '<r>\n\t<a/>\n\t<b></b>\n</r>',
    ],
    [
      'indents a first child',
      '<r>\n\t‸<a/>\n</r>',
      { type: 'add', position: 'child', name: 'b' },
      '<r>\n\t<a>\n\t\t<b></b>\n\t</a>\n</r>',
    ],
    [
      'adds no whitespace to minified text',
      '<r>‸<a/></r>',
      { type: 'duplicate' },
      '<r><a/><a/></r>',
    ],
    [
      'deletes a node with its line',
      '<r>\n  ‸<a/>\n  <b/>\n</r>',
      { type: 'delete' },
      '<r>\n  <b/>\n</r>',
    ],
    [
      'moves a node down',
      '<r>\n  ‸<a/>\n\n  <b/>\n</r>',
      { type: 'moveDown' },
      '<r>\n  <b/>\n\n  <a/>\n</r>',
    ],
  ])('%s', (_behaviour, marked, action, expected) => {
    expect(editMarkedNode(marked, action)).toBe(expected);
  });

  it.each([
    ['a name with a space', '‸<c/>', createUpdate({ name: 'a b' }), 'name'],
    ['an unbound prefix', '‸<c/>', createUpdate({ name: 'p:c' }), 'name'],
    ['a control character', '‸<c/>', createUpdate({ text: '\x01' }), 'text'],
    ['"--" in a comment', '<r>‸<!--c--></r>', createUpdate({ text: 'a--b' }), 'text'],
  ])('refuses %s', (_input, marked, action, field) => {
    expect(editMarkedNode(marked, action).field).toBe(field);
  });

  it('leaves the text outside the edited element as it was', () => {
    const action = fc.constantFrom(
      createUpdate({}),
      createAttributeUpdate({ index: null, value: '"<' }),
      { type: 'add', position: 'child', name: 'n' },
      { type: 'duplicate' },
    );
    fc.assert(
      fc.property(arbitraryXml, fc.nat(), action, (text, index, nodeAction) => {
        const elements = listRows(text).filter(row => row.kind === 'element' && row.depth > 0);
        const { anchor } = elements[index % elements.length];
        const engine = createTestEngine(text);
        const { start, end } = engine.describeNode(anchor).range;
        const edited = applyTextChanges(text, engine.editNode(anchor, nodeAction).changes);
        expect([edited.slice(0, start), edited.slice(end - text.length)]).toEqual([
          text.slice(0, start),
          text.slice(end),
        ]);
        expect(parseXml(edited).diagnostics).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });
});

it.each([
  ['joins "]]" and ">"', '<r>]]‸<c/>></r>', { type: 'delete' }],
  [
    'unbinds a prefix in use',
    '‸<c xmlns:p="urn:p"><p:d/></c>',
    createAttributeUpdate({ isDeleted: true }),
  ],
  [
    'empties a namespace declaration',
    '‸<c xmlns:p="urn:p"/>',
    createAttributeUpdate({ name: 'xmlns:p', value: '' }),
  ],
])('refuses an edit that %s', (_fault, marked, action) => {
  expect(editMarkedNode(marked, action)).toMatchObject({ field: 'form' });
});
