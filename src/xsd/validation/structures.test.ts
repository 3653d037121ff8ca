import { describe, expect, it } from 'vitest';
import { DRAWING_DOCUMENT, DRAWING_SCHEMA } from '../testing/fixtures';
import {
  compileBody,
  listCodes,
  listMessages,
  loadFiles,
  writeRoot,
  XSI,
} from '../testing/harness';

async function explainDrawing(text: string, schemaText = DRAWING_SCHEMA) {
  return listMessages((await loadFiles({ 'drawing.xsd': schemaText })).schema, text);
}

describe('derivation and substitution', () => {
  it('accepts derived types, substitutes and xsi:type', async () => {
    expect(await explainDrawing(DRAWING_DOCUMENT)).toEqual([]);
  });

  it.each([
    [
      '<background',
      '<shape/><background',
      '<shape> is abstract and cannot appear in a document. Use <circle> or <dot>.',
    ],
    [
      ' xsi:type="Dot"',
      '',
      '<background> needs an xsi:type, because the type Shape is abstract. Use Circle or Dot.',
    ],
    [
      '"Dot"',
      '"Label"',
      'The xsi:type "Label" of <background> cannot replace the type Shape. Use Circle or Dot.',
    ],
    [
      '"Dot"',
      '"Spot"',
      'The xsi:type "Spot" of <background> is not a type in the schema. Use Circle or Dot.',
    ],
    ['</dot>', '<radius>1</radius></dot>', '<radius> is not allowed in <dot>.'],
  ])('explains replacing %j with %j', async (original, replacement, expected) => {
    expect(await explainDrawing(DRAWING_DOCUMENT.replace(original, replacement))).toEqual([
      expected,
    ]);
  });

  it('refuses an xsi:type that the declaration blocks', async () => {
    const schemaText = DRAWING_SCHEMA.replace('name="background"', '$& block="restriction"');
    expect(await explainDrawing(DRAWING_DOCUMENT, schemaText)).toEqual([
      'The xsi:type "Dot" of <background> cannot replace the type Shape. Use Circle.',
    ]);
  });

  it('refuses a substitute that the head blocks', async () => {
    const schemaText = DRAWING_SCHEMA.replace('name="shape"', '$& block="restriction"');
    expect(await explainDrawing(DRAWING_DOCUMENT, schemaText)).toEqual([
      expect.stringContaining('<dot> is not allowed in <drawing>.'),
    ]);
  });
});

describe('nil, default and fixed', () => {
  it.each([
    ['type="xs:int" nillable="true"', `<v ${XSI} xsi:nil="true"/>`, []],
    ['type="xs:int" nillable="true"', `<v ${XSI} xsi:nil="true">1</v>`, ['invalid-nil']],
    ['type="xs:int" nillable="true"', `<v ${XSI} xsi:nil="false"/>`, ['invalid-value']],
    ['type="xs:int" nillable="true" fixed="1"', `<v ${XSI} xsi:nil="true"/>`, ['invalid-nil']],
    ['type="xs:int"', `<v ${XSI} xsi:nil="true"/>`, ['invalid-nil']],
    ['type="xs:int" default="1"', '<v/>', []],
    ['type="xs:int" fixed="1"', '<v>+01</v>', []],
    ['type="xs:int" fixed="1"', '<v>2</v>', ['fixed-value-mismatch']],
    ['fixed="1"', '<v>01</v>', ['fixed-value-mismatch']],
    ['type="xs:int"', '<v>1<!-- -->2<![CDATA[3]]></v>', []],
    ['type="xs:ENTITY"', '<v>logo</v>', ['undeclared-entity-name']],
    ['type="xs:ENTITY"', '<!DOCTYPE v [<!ENTITY logo SYSTEM "l.png" NDATA png>]><v>logo</v>', []],
  ])('an element with %s given %s', async (attributes, text, expected) => {
    expect(listCodes(await compileBody(`<xs:element name="v" ${attributes}/>`), text)).toEqual(
      expected,
    );
  });
});

describe('attributes and empty content', () => {
  it.each([
    ['', '<r> </r>', ['unexpected-text']],
    ['', '<r> <a/> </r>', ['unexpected-element']],
    ['<xs:attribute name="a" use="prohibited"/>', '<r a=""/>', ['unexpected-attribute']],
    ['<xs:anyAttribute/>', '<r a=""/>', ['undeclared-attribute']],
    [
      '<xs:anyAttribute processContents="lax"/>',
      '<r a="" xml:space="no"/>',
      ['value-not-in-enumeration'],
    ],
    ['<xs:anyAttribute processContents="skip"/>', '<r xml:space="no"/>', []],
    ['<xs:anyAttribute namespace="##other"/>', '<r a=""/>', ['unexpected-attribute']],
    [
      '<xs:attribute name="a" type="xs:ID"/><xs:anyAttribute/>',
      '<r a="x" xml:id="y"/>',
      ['duplicate-id'],
    ],
    ['<xs:attribute ref="xml:lang"/>', '<r xml:lang="en-GB"/>', []],
  ])('a type with %j given %s', async (content, text, expected) => {
    expect(listCodes(await compileBody(writeRoot(content)), text)).toEqual(expected);
  });
});
