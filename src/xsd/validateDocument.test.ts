import { describe, expect, it } from 'vitest';
import { runJob } from '../xml/job';
import { parseXml } from '../xml/parser/parseXml';
import { ORDER_DOCUMENT, ORDER_SCHEMA } from './testing/fixtures';
import { compileBody, listMessages, loadFiles, validateText, writeRoot } from './testing/harness';
import { validateDocument } from './validateDocument';

const { schema } = await loadFiles({ 'order.xsd': ORDER_SCHEMA });

describe('messages and their ranges', () => {
  it.each([
    ['<id>7</id>', '', 'status', '<order> is missing the required element <id> before <status>.'],
    ['status', 'staus', 'staus', '<staus> is not allowed in <order>. Did you mean <status>?'],
    ['paid', 'payed', 'payed', '"payed" is not allowed for <status>. Use new or paid.'],
    [
      '2024-02-29',
      ' 2024-02-30 ',
      '2024-02-30',
      '"2024-02-30" is not a date: February 2024 has 29 days.',
    ],
    [
      'urn:po',
      'urn:p0',
      'order',
      '<order> is in namespace "urn:p0", but the schema is for "urn:po".',
    ],
    [
      '<item',
      '<item xmlns=""',
      'item',
      '<item> is in no namespace, but <order> needs it in namespace "urn:po".',
    ],
    ['code=', 'cod=', 'cod', 'The attribute cod is not allowed on <item>. Did you mean code?'],
    [' code="A1"', '', 'item', '<item> is missing the required attribute code.'],
    [
      '"1.0"',
      '"2"',
      '2',
      '"2" is not allowed for the attribute version. Its value is fixed at "1.0".',
    ],
    [
      '<id>',
      'oops <id>',
      'oops',
      'The text "oops" is not allowed in <order>, which can hold only elements.',
    ],
    ['Fragile', '<b/>', 'b', '<b> is not allowed in <comment>, which can hold only text.'],
  ])('replacing %j with %j marks %j', (original, replacement, marked, message) => {
    const text = ORDER_DOCUMENT.replaceAll(original, replacement);
    const { diagnostics } = validateText(schema, text);
    expect(diagnostics.map(each => [text.slice(each.start, each.end), each.message])).toEqual([
      [marked, message],
    ]);
  });

  it("uses the document's own prefixes", () => {
    expect(listMessages(schema, '<p:item xmlns:p="urn:po" code=""/>')).toEqual([
      '<p:item> is missing the required element <p:quantity>.',
    ]);
  });
});

describe('what was checked', () => {
  it('counts every element of a fully declared document', () => {
    expect(validateText(schema, ORDER_DOCUMENT)).toMatchObject({
      errorCount: 0,
      checkedElementCount: 8,
      totalElementCount: 8,
      uncheckedNamespaces: [],
    });
  });

  it.each([
    ['lax', 'no-schema', 0],
    ['skip', 'skipped', 0],
    ['strict', 'no-schema', 1],
  ])(
    'names the namespace that a %s wildcard leaves unchecked',
    async (mode, reason, errorCount) => {
      const openSchema = await compileBody(
        writeRoot(`<xs:sequence><xs:any processContents="${mode}"/></xs:sequence>`),
      );
      expect(validateText(openSchema, '<r><x xmlns="urn:x"><y/></x></r>')).toMatchObject({
        errorCount,
        checkedElementCount: 1,
        totalElementCount: 3,
        uncheckedNamespaces: [{ namespace: 'urn:x', reason, range: { start: 4, end: 5 } }],
      });
    },
  );
});

describe('a payload in an envelope', () => {
  const { table } = parseXml(
    `<Envelope><Body>${ORDER_DOCUMENT.replace('>7<', '>x<')}</Body></Envelope>`,
  );
  const findElement = (name: string) => table.findNodeAt(table.text.indexOf(`<${name}`));

  it('offers the outermost declared elements', () => {
    expect(runJob(validateDocument(schema, table))).toMatchObject({
      diagnostics: [{ code: 'undeclared-root' }],
      declaredInnerElements: [findElement('order')],
    });
  });

  it.each([
    ['order', 8],
    ['id', 1],
  ])('validates <%s> in place', (name, totalElementCount) => {
    expect(runJob(validateDocument(schema, table, findElement(name)))).toMatchObject({
      diagnostics: [{ code: 'invalid-value' }],
      totalElementCount,
    });
  });
});

describe('large documents', () => {
  const text = ORDER_DOCUMENT.replace('<item', `${'<item/>'.repeat(20_000)}<item`);

  it('explains the first 200 faults and counts them all', () => {
    const { diagnostics, errorCount } = validateText(schema, text);
    const lastStart = text.indexOf('<item/>') + 99 * '<item/>'.length + 1;
    expect([diagnostics.length, diagnostics[199].start, errorCount]).toEqual([
      200,
      lastStart,
      40_000,
    ]);
  });

  it('yields rising progress', () => {
    const [first, second] = validateDocument(schema, parseXml(text).table);
    expect(0 < first && first < second && second < 1).toBe(true);
  });

  it('validates elements nested 10,000 deep', async () => {
    const recursive = await compileBody(
      writeRoot('<xs:sequence><xs:element ref="r" minOccurs="0"/></xs:sequence>'),
    );
    expect(validateText(recursive, '<r>'.repeat(10_000) + '</r>'.repeat(10_000))).toMatchObject({
      errorCount: 0,
      checkedElementCount: 10_000,
    });
  });
});
