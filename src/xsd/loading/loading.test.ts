import { describe, expect, it, vi } from 'vitest';
import { parseXml } from '../../xml/parser/parseXml';
import { loadSchemaSet, readSchemaHints, summarizeSchemas } from '..';
import {
  createSource,
  listCodes,
  loadBody,
  loadFiles,
  writeChildren,
  writeGroup,
  writeRoot,
  writeSchema,
  XSI,
} from '../testing/harness';

const writeIntegerType = (name: string) =>
  `<xs:simpleType name="${name}"><xs:restriction base="xs:int"/></xs:simpleType>`;
const writeInclude = (location: string) => `<xs:include schemaLocation="${location}"/>`;
const writeImport = (location: string) =>
  `<xs:import namespace="urn:t" schemaLocation="${location}"/>`;
const IN_TARGET = 'targetNamespace="urn:t"';
const IMPORTED_ELEMENT = '<xs:element name="v" type="t:B" xmlns:t="urn:t"/>';

describe('several files', () => {
  it('loads every import of one namespace', async () => {
    const { schema, issues } = await loadFiles({
      'main.xsd': writeSchema(writeImport('a.xsd') + writeImport('b.xsd') + IMPORTED_ELEMENT),
      'a.xsd': writeSchema(writeIntegerType('A'), IN_TARGET),
      'b.xsd': writeSchema(writeIntegerType('B'), IN_TARGET),
    });
    expect([issues, listCodes(schema, '<v>x</v>')]).toEqual([[], ['invalid-value']]);
  });

  it('loads each document of a cycle once', async () => {
    const { issues, sources } = await loadFiles({
      'a.xsd': writeSchema(writeInclude('b.xsd') + writeIntegerType('A')),
      'b.xsd': writeSchema(writeInclude('a.xsd') + writeInclude('b.xsd')),
    });
    expect([issues, sources.length]).toEqual([[], 2]);
  });

  it('gives a chameleon include each namespace that includes it', async () => {
    const { schema } = await loadFiles({
      'main.xsd': writeSchema(writeInclude('shared.xsd') + writeImport('t.xsd')),
      't.xsd': writeSchema(writeInclude('shared.xsd'), IN_TARGET),
      'shared.xsd': writeSchema(`${writeIntegerType('B')}<xs:element name="v" type="B"/>`),
    });
    expect(['<v>x</v>', '<v xmlns="urn:t">x</v>'].flatMap(text => listCodes(schema, text))).toEqual(
      ['invalid-value', 'invalid-value'],
    );
  });

  it('applies a redefinition to the redefined document too', async () => {
    const group =
      '<xs:group name="g"><xs:sequence><xs:group ref="g"/><xs:element name="b"/></xs:sequence></xs:group>';
    const { schema } = await loadFiles({
      'main.xsd': writeSchema(`<xs:redefine schemaLocation="base.xsd">${group}</xs:redefine>`),
      'base.xsd': writeSchema(
        `${writeRoot('<xs:group ref="g"/>')}<xs:group name="g">${writeGroup('sequence', 'a')}</xs:group>`,
      ),
    });
    expect(['a b', 'a'].map(names => listCodes(schema, writeChildren(names)))).toEqual([
      [],
      ['missing-element'],
    ]);
  });

  it.each([
    ['schema-namespace-mismatch', 'main.xsd', writeSchema('', 'targetNamespace="urn:other"')],
    ['schema-not-well-formed', 'b.xsd', '<a></b>'],
    ['not-a-schema', 'b.xsd', '<html/>'],
  ])('reports %s in %s, and nothing that follows from it', async (code, fileName, text) => {
    const { issues } = await loadFiles({
      'main.xsd': writeSchema(writeImport('b.xsd') + IMPORTED_ELEMENT),
      'b.xsd': text,
    });
    expect(issues).toMatchObject([{ code, fileName }]);
  });

  it('stops at 500 documents', async () => {
    const createLink = (index: number) =>
      createSource(String(index), writeSchema(writeInclude(String(index + 1))));
    const { issues } = await loadSchemaSet([createLink(1)], async request =>
      createLink(Number(request.schemaLocation)),
    );
    expect(issues).toMatchObject([
      { fileName: '501', message: 'A schema set may have at most 500 documents.' },
    ]);
  });
});

describe('missing documents', () => {
  it('lists one, without faults for what it would have defined', async () => {
    expect(await loadBody(writeImport('b.xsd') + IMPORTED_ELEMENT)).toMatchObject({
      issues: [],
      unresolvedReferences: [
        {
          kind: 'import',
          schemaLocation: 'b.xsd',
          namespace: 'urn:t',
          referrer: { fileName: 'main.xsd' },
        },
      ],
    });
  });

  it.each([
    [IMPORTED_ELEMENT, 1],
    ['', 0],
  ])('lists an import without a location only if it is used', async (usage, expectedCount) => {
    expect(
      (await loadBody(`<xs:import namespace="urn:t"/>${usage}`)).unresolvedReferences,
    ).toHaveLength(expectedCount);
  });

  it('asks for no file to import the xml namespace', async () => {
    const resolveSchema = vi.fn();
    const body =
      '<xs:import namespace="http://www.w3.org/XML/1998/namespace" schemaLocation="http://www.w3.org/2001/xml.xsd"/>';
    await loadSchemaSet([createSource('main.xsd', writeSchema(body))], resolveSchema);
    expect(resolveSchema).not.toHaveBeenCalled();
  });
});

describe('a WSDL', () => {
  const wsdl = `<definitions xmlns="http://schemas.xmlsoap.org/wsdl/" xmlns:t="urn:t"><types>
    ${writeSchema('<xs:import namespace="urn:t"/><xs:element name="v" type="t:B"/>')}
    ${writeSchema(writeIntegerType('B'), IN_TARGET)}
  </types></definitions>`;

  it('gives its embedded schemas, with inherited prefixes', async () => {
    const { schema, issues, unresolvedReferences } = await loadFiles({ 'service.wsdl': wsdl });
    expect([issues, unresolvedReferences, listCodes(schema, '<v>x</v>')]).toEqual([
      [],
      [],
      ['invalid-value'],
    ]);
  });

  it('may refer to xs:schema without an import', async () => {
    const schemaText = writeSchema(
      writeRoot('<xs:sequence><xs:element ref="xs:schema"/></xs:sequence>'),
    );
    expect((await loadFiles({ 'service.wsdl': `<types>${schemaText}</types>` })).issues).toEqual(
      [],
    );
  });

  it('has a summary for each schema', () => {
    expect(summarizeSchemas(parseXml(wsdl).table)).toEqual([
      {
        targetNamespace: '',
        elementNames: ['v'],
        references: [{ kind: 'import', namespace: 'urn:t', schemaLocation: null }],
      },
      { targetNamespace: 'urn:t', elementNames: [], references: [] },
    ]);
  });
});

it('reads the distinct schema hints of every element', () => {
  const { table } = parseXml(
    `<r ${XSI} xsi:schemaLocation="urn:a a.xsd\n urn:odd"><e xsi:schemaLocation="urn:a a.xsd" xsi:noNamespaceSchemaLocation=" my file.xsd"/></r>`,
  );
  expect(readSchemaHints(table)).toMatchObject([
    { namespace: 'urn:a', schemaLocation: 'a.xsd' },
    { namespace: '', schemaLocation: 'my file.xsd' },
  ]);
});
