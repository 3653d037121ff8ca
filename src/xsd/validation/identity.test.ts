import { describe, expect, it } from 'vitest';
import { compileBody, listCodes, listMessages, writeRoot } from '../testing/harness';

function writeConstraint(category: string, selector: string, ...fields: string[]) {
  const attributes = category === 'keyref' ? 'name="reference" refer="main"' : 'name="main"';
  const fieldMarkup = fields.map(field => `<xs:field xpath="${field}"/>`).join('');
  return `<xs:${category} ${attributes}><xs:selector xpath="${selector}"/>${fieldMarkup}</xs:${category}>`;
}

/** `r` and `g` hold `e` and `g` elements. */
function compileConstraints(rootConstraints: string, groupConstraints = '') {
  const content =
    '<xs:choice minOccurs="0" maxOccurs="unbounded"><xs:element ref="e"/><xs:element ref="g"/></xs:choice>';
  return compileBody(`
    ${writeRoot(content, rootConstraints)}
    <xs:element name="g"><xs:complexType>${content}</xs:complexType>${groupConstraints}</xs:element>
    <xs:element name="e">
      <xs:complexType>
        <xs:sequence><xs:element name="v" type="xs:int" minOccurs="0" maxOccurs="2"/></xs:sequence>
        <xs:attribute name="n" type="xs:decimal"/>
        <xs:attribute name="to" type="xs:int"/>
        <xs:attribute name="text" type="xs:string" default="none"/>
        <xs:attribute name="id" type="xs:ID"/>
        <xs:attribute name="links" type="xs:IDREFS"/>
      </xs:complexType>
    </xs:element>`);
}

const KEY = writeConstraint('unique', 'e', '@n');
const KEYREF = writeConstraint('keyref', 'e', '@to');

describe('key, unique and keyref', () => {
  it('points a duplicate to the first use of its value', async () => {
    expect(
      listMessages(await compileConstraints(KEY), '<r>\n<e n="1"/>\n<e n="1.0"/></r>'),
    ).toEqual(['The value "1.0" of <e> is already used on line 2. It must be unique in <r>.']);
  });

  it.each([
    ['lets a unique field be absent', KEY, '<e/><e/>', []],
    [
      'requires the field of a key',
      writeConstraint('key', 'e', '@n'),
      '<e/>',
      ['invalid-key-field'],
    ],
    [
      'does not repeat the fault of a misspelt field',
      writeConstraint('key', 'e', 'v'),
      '<e><V>1</V></e>',
      ['unexpected-element'],
    ],
    [
      'refuses a field with two nodes',
      writeConstraint('unique', 'e', 'v'),
      '<e><v>1</v><v>2</v></e>',
      ['invalid-key-field'],
    ],
    [
      'compares all fields together',
      writeConstraint('key', 'e', '@n', '@to'),
      '<e n="1" to="1"/><e n="1" to="2"/>',
      [],
    ],
    [
      'uses default values',
      writeConstraint('key', 'e', '@text'),
      '<e/><e text="none"/>',
      ['duplicate-key'],
    ],
    [
      'selects descendants',
      writeConstraint('key', './/e', '@n'),
      '<e n="1"/><g><e n="1"/></g>',
      ['duplicate-key'],
    ],
    ['resolves a forward reference', KEY + KEYREF, '<e to="1"/><e n="1.0"/>', []],
    ['refuses a reference to nothing', KEY + KEYREF, '<e n="1" to="2"/>', ['unresolved-keyref']],
    [
      'keeps text and numbers apart',
      KEY + writeConstraint('keyref', 'e', '@text'),
      '<e n="1" text="1"/>',
      ['unresolved-keyref'],
    ],
  ])('%s', async (_title, constraints, content, expected) => {
    expect(listCodes(await compileConstraints(constraints), `<r>${content}</r>`)).toEqual(expected);
  });

  it('resolves a reference to the key of an inner scope', async () => {
    expect(
      listCodes(
        await compileConstraints(KEYREF, KEY),
        '<r><g><e n="1"/></g><g><e n="2"/></g><e to="1"/></r>',
      ),
    ).toEqual([]);
  });

  it('refuses a reference that two inner scopes could answer', async () => {
    expect(
      listCodes(
        await compileConstraints(KEYREF, KEY),
        '<r><g><e n="1"/></g><g><e n="1"/></g><e to="1"/></r>',
      ),
    ).toEqual(['unresolved-keyref']);
  });

  it('takes no key from an attribute that a wildcard left unchecked', async () => {
    const schema = await compileBody(
      writeRoot('<xs:anyAttribute processContents="lax"/>', writeConstraint('key', '.', '@n')),
    );
    expect(listCodes(schema, '<r n="1"/>')).toEqual(['invalid-key-field']);
  });

  it('finds the one bad reference among 100,000', async () => {
    const records = Array.from(
      { length: 100_000 },
      (_, index) => `<e n="${index}" to="${index + 1}"/>`,
    );
    expect(listCodes(await compileConstraints(KEY + KEYREF), `<r>${records.join('')}</r>`)).toEqual(
      ['unresolved-keyref'],
    );
  });
});

describe('ID and IDREF', () => {
  it.each([
    ['<e links="one two"/><e id="one"/><e id="two"/>', []],
    [
      '<e id="one"/><e id=" one"/>',
      ['The ID "one" in the attribute id is already used on line 1.'],
    ],
    [
      '<e id="first" links="frist"/>',
      ['"frist" in the attribute links is not the ID of any element. Did you mean first?'],
    ],
  ])('checks %s', async (content, expected) => {
    expect(listMessages(await compileConstraints(''), `<r>${content}</r>`)).toEqual(expected);
  });
});
