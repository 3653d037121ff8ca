import { describe, expect, it } from 'vitest';
import { readMarkedText } from '../../../test/support/markedText';
import { ORDER, ORDER_SCHEMA } from '../../../test/support/orderFixtures';
import { createEngineWithSchemas } from '../../../test/support/testEngine';
import { parseXml } from '../../xml/parser/parseXml';
import { applyTextChanges } from '../../xml/textChange';

const SCHEMAS = { 'picked:/order.xsd': ORDER_SCHEMA };

async function getHelp(marked, schemas = SCHEMAS) {
  const { text, start } = readMarkedText(marked);
  return (await createEngineWithSchemas(text, schemas)).getCursorHelp(start);
}

async function listLabels(marked, schemas = SCHEMAS) {
  return (await getHelp(marked, schemas)).completions.map(({ kind, label }) =>
    kind === 'endTag' ? `/${label}` : label,
  );
}

async function insertCompletion(marked, kind, label) {
  const { text, start } = readMarkedText(marked);
  const edit = (await createEngineWithSchemas(text, SCHEMAS)).getCompletionEdit(start, kind, label);
  const edited = applyTextChanges(text, edit.changes);
  return `${edited.slice(0, edit.selection.start)}‸${edited.slice(edit.selection.start)}`;
}

describe('with a schema', () => {
  it.each([
    ['the root in an empty document', '‸', ['order']],
    ['what may come next', '<order><id/><status/>‸</order>', ['note', 'quantity']],
    ['the names that match a partial tag', '<order><id/><status/><qu‸</order>', ['quantity']],
    ['the attributes that are not there yet', '<order rush="true" ‸></order>', ['currency']],
    ['the values of an attribute', '<order currency="‸"/>', ['EUR', 'USD']],
    ['the values inside an unclosed quote', '<order currency="US‸', ['USD']],
    ['the other values of a complete one', '<order><id/><status>new‸</status></order>', ['paid']],
    ['the end tag of an unclosed element', '<order><id>7‸</order>', ['/id']],
    ['elements after an earlier error', '<order><id>a & b</idd>‸</order>', ['status']],
    ['nothing in a comment', '<order><!-- ‸ --></order>', []],
  ])('offers %s', async (_what, marked, expected) => {
    expect(await listLabels(marked)).toEqual(expected);
  });

  it('gives the documentation of an element', async () => {
    const { completions } = await getHelp('<order><id/><status/>‸</order>');
    expect(completions[0].documentation).toBe('Anything else.');
  });

  it('takes account of edits since the last parse', async () => {
    const engine = await createEngineWithSchemas(ORDER, SCHEMAS);
    const from = ORDER.indexOf('</order>');
    engine.applyChanges([{ from, to: from, insert: '<note/>' }]);
    expect(engine.getCursorHelp(from + '<note/>'.length).completions).toMatchObject([
      { label: 'quantity' },
    ]);
  });

  it.each([
    ['‸', 'element', 'order', '<order currency="‸">\n  <id></id>\n  <status></status>\n</order>'],
    [
      '<order>\n  <id/>‸\n</order>',
      'element',
      'status',
      '<order>\n  <id/>\n  <status>‸</status>\n</order>',
    ],
    ['<order>‸</order>', 'element', 'id', '<order>\n  <id>‸</id>\n</order>'],
    ['<order ru‸/>', 'attribute', 'rush', '<order rush="‸"/>'],
    ['<order currency=‸/>', 'value', 'EUR', '<order currency="EUR"‸/>'],
  ])('completes %j with the %s %s', async (marked, kind, label, expected) => {
    expect(await insertCompletion(marked, kind, label)).toBe(expected);
  });
});

describe('without a schema', () => {
  it('offers the children that the document uses under the same parent', async () => {
    expect(await listLabels('<r><a><x/><y/><y/></a><b><z/></b><a><‸</a></r>', {})).toEqual([
      'y',
      'x',
    ]);
  });

  it('offers the attributes that the document uses on the same element', async () => {
    expect(await listLabels('<r><a k="1"/><b j="1"/><a ‸/></r>', {})).toEqual(['k']);
  });
});

it('gives the path of the cursor', async () => {
  const { path } = await getHelp('<r><a/><b><c k="‸"/></b></r>', {});
  expect(path.map(segment => segment.name)).toEqual(['r', 'b', 'c']);
});

it.each([
  ['element', 'id', '<order>‸text</order>', '<order><id>‸</id>text</order>'],
  ['element', 'id', '<order><‸text</order>', '<order><id>‸</id>text</order>'],
  ['endTag', 'id', '<order><id>7</‸text</order>', '<order><id>7</id>‸text</order>'],
  ['attribute', 'currency', '<order ‸rush="true"/>', '<order currency="‸" rush="true"/>'],
])(
  'keeps the word after the cursor when it inserts the %s %s in %s',
  async (kind, label, marked, expected) => {
    expect(await insertCompletion(marked, kind, label)).toBe(expected);
  },
);

it.each([
  ['with', SCHEMAS],
  ['without', {}],
])('keeps a document well-formed at every offset %s a schema', async (_mode, schemas) => {
  const text = `<?xml version="1.0"?>\n<order currency = "EUR" ><id a='1'>&amp;</id ><id b="2"/><status>new<!--c--></status>\n<note/></order>\n`;
  const engine = await createEngineWithSchemas(text, schemas);
  const editedTexts = Array.from({ length: text.length + 1 }, (_value, offset) =>
    engine
      .getCursorHelp(offset)
      .completions.map(({ kind, label }) =>
        applyTextChanges(text, engine.getCompletionEdit(offset, kind, label).changes),
      ),
  ).flat();
  expect(editedTexts).not.toEqual([]);
  expect(editedTexts.filter(edited => parseXml(edited).fatalError)).toEqual([]);
});
