import { describe, expect, it } from 'vitest';
import {
  createSchemaText,
  ORDER,
  ORDER_SCHEMA,
  XSI_DECLARATION,
} from '../../../test/support/orderFixtures';
import { createEngineWithSchemas } from '../../../test/support/testEngine';
import { SAMPLES } from '../../samples';

async function validateText(text, documents, plan) {
  return (await createEngineWithSchemas(text, documents, plan)).runValidation(null);
}

const INT_SCHEMA = createSchemaText('<xs:element name="v" type="xs:int"/>', 'urn:t');
const createWrapperSchema = (references = '', processContents = 'strict') =>
  createSchemaText(
    `${references}<xs:element name="r"><xs:complexType><xs:sequence><xs:any processContents="${processContents}"/></xs:sequence></xs:complexType></xs:element>`,
  );
const createImport = location => `<xs:import namespace="urn:t" schemaLocation="${location}"/>`;
const WRAPPED_VALUE = '<r><v xmlns="urn:t">1</v></r>';

describe('the verdict', () => {
  it.each(SAMPLES)('is valid for the $id sample', async ({ text, schema }) => {
    expect(await validateText(text, { 'picked:/s.xsd': schema })).toMatchObject({
      verdict: 'valid',
      issues: [],
    });
  });

  it('says that no schema was checked', async () => {
    expect((await validateText('<r/>', {})).summary).toBe('Well-formed. No schema was checked.');
  });

  it('says that a DTD was not checked', async () => {
    expect((await validateText('<!DOCTYPE r><r/>', {})).issues).toMatchObject([
      { message: 'not checked: DTD' },
    ]);
  });

  it('counts what a wildcard left unchecked and offers to add its schema', async () => {
    const report = await validateText(WRAPPED_VALUE, {
      'picked:/r.xsd': createWrapperSchema('', 'lax'),
    });
    expect(report).toMatchObject({
      verdict: 'partlyChecked',
      summary: 'Matches r.xsd. Checked 1 of 2 elements.',
      issues: [{ remedies: [{ kind: 'addSchema' }] }],
    });
  });

  it('is never a plain valid with an XSD 1.1 assertion', async () => {
    const schema = createSchemaText(
      '<xs:element name="r"><xs:complexType><xs:assert test="false()"/></xs:complexType></xs:element>',
    );
    expect(await validateText('<r/>', { 'picked:/r.xsd': schema })).toMatchObject({
      verdict: 'partlyChecked',
      issues: [{ message: 'not checked: assert' }],
    });
  });

  it('is never valid while a schema is missing', async () => {
    const report = await validateText(WRAPPED_VALUE, {
      'picked:/r.xsd': createWrapperSchema(createImport('t.xsd')),
    });
    expect(report.verdict).toBe('schemaFailed');
    expect(report.issues[0]).toMatchObject({
      message: 'The schema t.xsd is missing.',
      remedies: [{ kind: 'pickFile' }],
    });
  });

  it('names a picked file that is not a schema', async () => {
    expect((await validateText(ORDER, { 'picked:/o.xml': ORDER })).issues[0]).toMatchObject({
      code: 'not-a-schema',
      fileName: 'o.xml',
    });
  });

  it('blames only the schema when that is not well-formed', async () => {
    const report = await validateText(ORDER, { 'picked:/o.xsd': ORDER_SCHEMA.slice(0, -3) });
    expect(report).toMatchObject({
      verdict: 'schemaFailed',
      issues: [{ code: 'schema-not-well-formed' }],
    });
  });

  it('lists 200 issues and counts the rest', async () => {
    const text = ORDER.replace('</order>', `${'<quantity>x</quantity>'.repeat(250)}</order>`);
    const { issues, errorCount } = await validateText(text, { 'picked:/o.xsd': ORDER_SCHEMA });
    expect([issues.length, errorCount]).toEqual([200, 250]);
  });
});

describe('among picked files', () => {
  it.each([
    [
      'path',
      '../common/t.xsd',
      {
        'picked:/z/common/t.xsd': INT_SCHEMA,
        'picked:/z/old/t.xsd': createSchemaText('', 'urn:old'),
      },
    ],
    ['file name, in any letter case', '..\\types\\T.XSD', { 'picked:/t.xsd': INT_SCHEMA }],
    ['namespace', 'https://schemas.example/v1', { 'picked:/renamed.xsd': INT_SCHEMA }],
  ])('resolves an import by %s', async (_method, location, documents) => {
    const report = await validateText(WRAPPED_VALUE, {
      'picked:/z/main/r.xsd': createWrapperSchema(createImport(location)),
      ...documents,
    });
    expect(report.verdict).toBe('valid');
  });

  it('loads only the schemas whose namespaces the document uses', async () => {
    const unused = createSchemaText('<xs:element name="u" type="Missing"/>', 'urn:u');
    const report = await validateText(WRAPPED_VALUE, {
      'picked:/u.xsd': unused,
      'picked:/t.xsd': INT_SCHEMA,
      'picked:/r.xsd': createWrapperSchema(),
    });
    expect(report).toMatchObject({ verdict: 'valid', schemaNames: ['r.xsd', 't.xsd'] });
  });

  it('explains a root in the wrong namespace', async () => {
    const { issues } = await validateText('<v xmlns="urn:x">1</v>', {
      'picked:/t.xsd': INT_SCHEMA,
    });
    expect(issues[0].message).toBe('<v> is in namespace "urn:x", but the schema is for "urn:t".');
  });

  it('prefers the hinted one of two versions', async () => {
    const text = `<v xmlns="urn:t" ${XSI_DECLARATION} xsi:schemaLocation="urn:t t2.xsd">1</v>`;
    expect(
      (
        await validateText(text, {
          'picked:/t1.xsd': INT_SCHEMA,
          'picked:/t2.xsd': `${INT_SCHEMA} `,
        })
      ).schemaNames,
    ).toEqual(['t2.xsd']);
  });

  it('says which of two versions it left out when nothing decides', async () => {
    const report = await validateText('<v xmlns="urn:t">1</v>', {
      'picked:/t1.xsd': INT_SCHEMA,
      'picked:/t2.xsd': `${INT_SCHEMA} `,
    });
    expect(report.issues).toMatchObject([{ code: 'unused-schema', fileName: 't2.xsd' }]);
  });
});

describe('addresses', () => {
  const URL = 'https://schemas.example/t.xsd';
  const documents = { 'picked:/r.xsd': createWrapperSchema(createImport(URL)), [URL]: INT_SCHEMA };

  it('asks before fetching what a picked schema imports', async () => {
    const engine = await createEngineWithSchemas(WRAPPED_VALUE, documents);
    expect(engine.requestedLocations).not.toContain(URL);
    expect((await engine.runValidation(null)).issues[0].remedies).toContainEqual({
      kind: 'fetch',
      url: URL,
    });
  });

  it('reads an approved address', async () => {
    expect((await validateText(WRAPPED_VALUE, documents, { approvedUrls: [URL] })).verdict).toBe(
      'valid',
    );
  });

  it('never lets a fetched schema ask for a local file', async () => {
    const engine = await createEngineWithSchemas(
      WRAPPED_VALUE,
      { [URL]: createWrapperSchema(createImport('file:///schemas/local.xsd')) },
      { entryLocations: [URL] },
    );
    expect(engine.requestedLocations).toEqual([URL]);
  });
});

it('validates a payload in place inside an undeclared envelope', async () => {
  const engine = await createEngineWithSchemas(
    '<Envelope><Body><v xmlns="urn:t">x</v></Body></Envelope>',
    { 'picked:/t.xsd': INT_SCHEMA },
  );
  const [remedy] = (await engine.runValidation(null)).issues[0].remedies;
  expect((await engine.runValidation(remedy.anchor)).issues[0].message).toContain('"x"');
});
