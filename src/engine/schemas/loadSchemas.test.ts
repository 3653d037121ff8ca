import { describe, expect, it } from 'vitest';
import { createSchemaText, XSI_DECLARATION } from '../../../test/support/orderFixtures';
import { createEngineWithSchemas } from '../../../test/support/testEngine';

const URL = 'https://schemas.example/v.xsd';
const createValueSchema = (type, namespace = 'urn:t') =>
  createSchemaText(`<xs:element name="v" type="xs:${type}"/>`, namespace);
const createWrapperSchema = (references = '') =>
  createSchemaText(
    `${references}<xs:element name="r"><xs:complexType><xs:sequence><xs:any/></xs:sequence></xs:complexType></xs:element>`,
  );
const createHintedValue = namespace =>
  `<v xmlns="${namespace}" ${XSI_DECLARATION} xsi:schemaLocation="urn:t ${URL}">x</v>`;
const WRAPPED_VALUE = '<r><v xmlns="urn:t">x</v></r>';

async function getVerdict(text, documents, plan = {}) {
  const engine = await createEngineWithSchemas(text, documents, plan);
  return (await engine.runValidation(null)).verdict;
}

it('prefers the address that the user entered to a picked version', async () => {
  const documents = {
    [URL]: createValueSchema('int'),
    'picked:/old.xsd': createValueSchema('string'),
  };
  expect(await getVerdict(createHintedValue('urn:t'), documents, { entryLocations: [URL] })).toBe(
    'invalid',
  );
});

it('prefers the picked version that the root schema imports', async () => {
  const documents = {
    'picked:/v1.xsd': createValueSchema('string'),
    'picked:/v2.xsd': createValueSchema('int'),
    'picked:/r.xsd': createWrapperSchema('<xs:import namespace="urn:t" schemaLocation="v2.xsd"/>'),
  };
  expect(await getVerdict(WRAPPED_VALUE, documents)).toBe('invalid');
});

it('follows the hint of a root whose namespace is misspelt', async () => {
  const documents = { [URL]: createValueSchema('string') };
  expect(await getVerdict(createHintedValue('urn:typo'), documents, { usesHints: true })).toBe(
    'invalid',
  );
});

describe('the choice among picked schemas', () => {
  const documents = {
    'picked:/r.xsd': createWrapperSchema(),
    'picked:/t.xsd': createValueSchema('string'),
    'picked:/u.xsd': createValueSchema('string', 'urn:u'),
  };

  it.each([
    ['adds a namespace', '<r/>'],
    ['changes the root', '<v xmlns="urn:u"/>'],
    ['fixes a syntax error that hid a namespace', WRAPPED_VALUE.replace('<r>', '<r>&')],
  ])('follows an edit that %s', async (_edit, text) => {
    const engine = await createEngineWithSchemas(text, documents);
    engine.applyChanges([{ from: 0, to: text.length, insert: WRAPPED_VALUE }]);
    expect((await engine.runLiveValidation(null)).verdict).toBe('valid');
  });

  it('is not repeated for an edit of a value', async () => {
    const engine = await createEngineWithSchemas('<r></r>', documents);
    engine.applyChanges([{ from: 3, to: 3, insert: 'x' }]);
    await engine.runLiveValidation(null);
    expect(engine.requestedLocations).toEqual(Object.keys(documents));
  });
});
