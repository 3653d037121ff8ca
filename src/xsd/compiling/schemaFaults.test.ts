import { describe, expect, it } from 'vitest';
import {
  listCodes,
  loadBody,
  validateText,
  writeChildren,
  writeGroup,
  writeRoot,
} from '../testing/harness';

async function listFaultCodes(body: string) {
  return (await loadBody(body)).issues.map(issue => issue.code);
}

function writeSimpleType(base: string, facets: string, name = 'T') {
  return `<xs:simpleType name="${name}"><xs:restriction base="${base}">${facets}</xs:restriction></xs:simpleType>`;
}

function writeDerivation(
  method: string,
  baseContent: string,
  content: string,
  baseAttributes = '',
) {
  return `<xs:complexType name="B" ${baseAttributes}>${baseContent}</xs:complexType>
    <xs:complexType name="D"><xs:complexContent><xs:${method} base="B">${content}</xs:${method}></xs:complexContent></xs:complexType>`;
}

function writeSequenceRestriction(baseElements: string, elements: string) {
  return writeDerivation(
    'restriction',
    writeGroup('sequence', baseElements),
    writeGroup('sequence', elements),
  );
}

function writeChain(length: number, writeLink: (index: number) => string) {
  return Array.from({ length }, (_, index) => writeLink(index)).join('');
}

const FAULTS = {
  'schema-syntax': {
    'an unknown element': '<xs:elment name="a"/>',
    'an unknown attribute': '<xs:element name="a" typ="xs:int"/>',
    'a missing attribute': '<xs:element/>',
    'a bad attribute value': '<xs:element name="a" nillable="yes"/>',
    'an unbound prefix': '<xs:element name="a" type="p:T"/>',
    'children out of order': writeRoot('<xs:attribute name="a"/><xs:sequence/>'),
    'both default and fixed': '<xs:element name="a" default="1" fixed="1"/>',
    'both ref and type': writeRoot(
      '<xs:sequence><xs:element ref="r" type="xs:int"/></xs:sequence>',
    ),
    'a repeated element in all': writeRoot(writeGroup('all', 'a+')),
    'a notation without an identifier': '<xs:notation name="png"/>',
    'a selector outside the subset': writeRoot(
      '',
      '<xs:key name="k"><xs:selector xpath="../a"/><xs:field xpath="."/></xs:key>',
    ),
  },
  'schema-undefined-reference': {
    'an undefined base': writeSimpleType('Missing', '<xs:minInclusive value="1"/>'),
    'an undefined group': writeRoot(
      '<xs:sequence><xs:group ref="g"/><xs:element name="a"/></xs:sequence>',
    ),
  },
  'schema-duplicate-definition': {
    'two types of one name': `${writeSimpleType('xs:int', '')}<xs:complexType name="T"/>`,
    'an attribute that an extension repeats': writeDerivation(
      'extension',
      '<xs:attribute name="a"/>',
      '<xs:attribute name="a"/>',
    ),
  },
  'schema-circular-definition': {
    'circular simple types': writeSimpleType('U', '') + writeSimpleType('T', '', 'U'),
    'a circular complex type':
      '<xs:complexType name="T"><xs:complexContent><xs:extension base="T"/></xs:complexContent></xs:complexType>',
    'a circular group':
      '<xs:group name="g"><xs:sequence><xs:group ref="g"/></xs:sequence></xs:group>',
    'a circular attribute group':
      '<xs:attributeGroup name="g"><xs:attributeGroup ref="g"/></xs:attributeGroup>',
    'a circular substitution group': '<xs:element name="a" substitutionGroup="a"/>',
  },
  'schema-invalid-declaration': {
    'a default outside the type': '<xs:attribute name="a" type="xs:int" default="x"/>',
    'a substitute of an unrelated type':
      '<xs:element name="a" type="xs:int"/><xs:element name="b" type="xs:date" substitutionGroup="a"/>',
  },
  'schema-invalid-facet': {
    'a facet of another type': writeSimpleType('xs:int', '<xs:length value="1"/>'),
    'a bound beyond the base': writeSimpleType('xs:byte', '<xs:maxInclusive value="128"/>'),
    'a minimum above the maximum': writeSimpleType(
      'xs:string',
      '<xs:minLength value="2"/><xs:maxLength value="1"/>',
    ),
    'looser whitespace': writeSimpleType('xs:token', '<xs:whiteSpace value="preserve"/>'),
    'a malformed pattern': writeSimpleType('xs:string', '<xs:pattern value="[a"/>'),
  },
  'schema-invalid-derivation': {
    'a final base': writeDerivation('extension', '', '', 'final="#all"'),
    'a restriction that adds an attribute': writeDerivation(
      'restriction',
      '',
      '<xs:attribute name="a"/>',
    ),
    'a restriction that adds an element': writeSequenceRestriction('a b?', 'a c'),
    'a restriction that drops a required element': writeSequenceRestriction('a b c', 'a b'),
    'a restriction that widens a count': writeSequenceRestriction('a b', 'a b+'),
  },
  'schema-invalid-content-model': {
    'minOccurs above maxOccurs': writeRoot(writeGroup('sequence', 'a{2,1}')),
    'one name with two types': writeRoot(
      '<xs:sequence><xs:element name="a"/><xs:element name="a" type="xs:int"/></xs:sequence>',
    ),
  },
  'schema-ambiguous-content-model': {
    'an optional element before its namesake': writeRoot(writeGroup('sequence', 'a? a')),
    'a wildcard that overlaps an element': writeRoot(
      '<xs:choice><xs:any/><xs:element name="a"/></xs:choice>',
    ),
  },
  'schema-limit': {
    'groups nested 5,000 deep': writeRoot(
      '<xs:sequence>'.repeat(5000) + '</xs:sequence>'.repeat(5000),
    ),
    'a chain of 5,000 types': writeChain(5000, index =>
      writeSimpleType(index < 4999 ? `T${index + 1}` : 'xs:int', '', `T${index}`),
    ),
    'groups that double 40 times': writeChain(
      40,
      index =>
        `<xs:group name="g${index}"><xs:sequence>${(index ? `<xs:group ref="g${index - 1}"/>` : '<xs:any/>').repeat(2)}</xs:sequence></xs:group>`,
    ),
    'unions that double 40 times': writeChain(
      40,
      index =>
        `<xs:simpleType name="U${index}"><xs:union memberTypes="${(index ? `U${index - 1} ` : 'xs:int ').repeat(2)}"/></xs:simpleType>`,
    ),
  },
};

describe.each(Object.entries(FAULTS))('%s', (code, bodies) => {
  it.each(Object.entries(bodies))('is the only kind of issue for %s', async (_title, body) => {
    expect(new Set(await listFaultCodes(body))).toEqual(new Set([code]));
  });
});

it.each([
  ['an exact count before a namesake', writeRoot(writeGroup('sequence', 'a{2,2} a'))],
  [
    'a restriction that narrows counts and drops optional elements',
    writeSequenceRestriction('a* b? c', 'a{1,2} c'),
  ],
  [
    'a restriction that repeats an exclusive bound',
    writeSimpleType('xs:int', '<xs:maxExclusive value="5"/>') +
      writeSimpleType('T', '<xs:maxExclusive value="5"/>', 'U'),
  ],
])('accepts %s', async (_title, body) => {
  expect(await listFaultCodes(body)).toEqual([]);
});

it('gives the file, line and column of a fault, and a suggestion', async () => {
  const { issues } = await loadBody(
    `${writeSimpleType('xs:int', '', 'Amount')}\n<xs:element name="a" type="Amuont"/>`,
  );
  expect(issues).toMatchObject([
    {
      fileName: 'main.xsd',
      line: 2,
      column: 28,
      message: 'The type Amuont is not defined. Did you mean Amount?',
    },
  ]);
});

it('still checks a document against an ambiguous content model', async () => {
  const { schema } = await loadBody(writeRoot(writeGroup('sequence', 'a? a')));
  expect(['a', 'a a', 'a a a'].map(names => listCodes(schema, writeChildren(names)))).toEqual([
    [],
    [],
    ['too-many-elements'],
  ]);
});

it('leaves an element of an undefined type unchecked', async () => {
  const { schema } = await loadBody('<xs:element name="r" type="Missing"/>');
  expect(validateText(schema, '<r a="1"><b/></r>')).toMatchObject({
    errorCount: 0,
    checkedElementCount: 0,
  });
});
