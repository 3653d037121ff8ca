import { expect, it } from 'vitest';
import { listCodes, loadBody, writeChildren, writeGroup, writeRoot } from '../testing/harness';

const VC = 'xmlns:vc="http://www.w3.org/2007/XMLSchema-versioning"';
const ASSERTED_RANGE = writeRoot(
  '<xs:attribute name="lo" type="xs:integer"/><xs:attribute name="hi" type="xs:integer"/><xs:assert test="@lo le @hi"/>',
);

it('warns that an assertion is not checked', async () => {
  expect((await loadBody(ASSERTED_RANGE)).issues).toMatchObject([
    { severity: 'warning', message: 'not checked: assert' },
  ]);
});

it('checks the rest of a type that has an assertion', async () => {
  const { schema } = await loadBody(ASSERTED_RANGE);
  expect(['<r lo="9" hi="1"/>', '<r lo="x"/>'].map(text => listCodes(schema, text))).toEqual([
    [],
    ['invalid-value'],
  ]);
});

it('only warns for vc:minVersion on the root and for the all group that it permits', async () => {
  const { issues } = await loadBody(
    writeRoot(writeGroup('all', 'a+ b')),
    `${VC} vc:minVersion="1.1"`,
  );
  expect(issues.map(issue => issue.message)).toEqual([
    'not checked: vc:minVersion="1.1"',
    'not checked: all (as extended by XSD 1.1)',
  ]);
});

it.each([
  ['vc:minVersion="1.1"', false],
  ['vc:minVersion="1.0"', true],
  ['vc:maxVersion="1.1"', true],
  ['vc:maxVersion="1.0"', false],
  ['vc:typeAvailable="xs:int xs:error"', false],
  ['vc:typeUnavailable="xs:error"', true],
  ['vc:facetAvailable="xs:assertion"', false],
  ['vc:facetUnavailable="xs:pattern"', false],
])('honours %s below the root', async (condition, isKept) => {
  const { schema } = await loadBody(writeRoot(`<xs:attribute name="a" ${condition}/>`), VC);
  expect(listCodes(schema, '<r a=""/>')).toEqual(isKept ? [] : ['unexpected-attribute']);
});

it('checks the declared children of a type with open content, and accepts others', async () => {
  const sequence = '<xs:sequence><xs:element name="a" type="xs:int"/></xs:sequence>';
  const { schema } = await loadBody(
    writeRoot(`<xs:openContent><xs:any/></xs:openContent>${sequence}`),
  );
  expect(listCodes(schema, writeChildren('x a'))).toEqual(['invalid-value']);
});

it('checks a type of XSD 1.1 as its base type', async () => {
  const { schema } = await loadBody('<xs:element name="v" type="xs:dateTimeStamp"/>');
  expect(listCodes(schema, '<v>today</v>')).toEqual(['invalid-value']);
});
