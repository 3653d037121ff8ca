import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseXml } from '../../xml/parser/parseXml';
import { listAttributeCompletions, listElementCompletions, listValueCompletions } from '..';
import {
  DRAWING_DOCUMENT,
  DRAWING_SCHEMA,
  ORDER_DOCUMENT,
  ORDER_SCHEMA,
} from '../testing/fixtures';
import {
  compileBody,
  listCodes,
  loadFiles,
  writeGroup,
  writeRoot,
  writeSchema,
  XSI,
} from '../testing/harness';

const { schema: orderSchema } = await loadFiles({ 'order.xsd': ORDER_SCHEMA });
const { schema: drawingSchema } = await loadFiles({ 'drawing.xsd': DRAWING_SCHEMA });
const ORDER_TAG = '<order xmlns="urn:po">';

/** Completes at the `|` in `markedText`. */
function completeElements(markedText: string, schema = orderSchema) {
  const offset = markedText.indexOf('|');
  const parent = parseXml(markedText.slice(0, offset)).openElement;
  const { table } = parseXml(markedText.replace('|', ''));
  return listElementCompletions(schema, table, parent, { start: offset, end: offset });
}

function listLabels(completions: { qualifiedName: string; isRequired: boolean }[]) {
  return completions.map(each => each.qualifiedName + (each.isRequired ? '!' : '')).join(' ');
}

describe('elements', () => {
  it.each([
    ['the likeliest root first', '|', 'order item'],
    ['no second root', '<order xmlns="urn:po"/>|', ''],
    ['the first child in an unfinished document', `${ORDER_TAG}|`, 'id!'],
    [
      'required elements before optional ones',
      `${ORDER_TAG}<id/><status/>|`,
      'email! phone! shipped',
    ],
    [
      'nothing that would push out a later sibling',
      `${ORDER_TAG}<id/><status/>|<phone/></order>`,
      'shipped',
    ],
    ['a repeatable element again', `${ORDER_TAG}<id/><status/><email/><item/>|`, 'item comment'],
    ['what follows a misspelt sibling', `${ORDER_TAG}<id/><staus/><shipped/>|`, 'email! phone!'],
    ["names in the document's prefix", '<p:order xmlns:p="urn:po">|', 'p:id!'],
    ['children of a payload in an envelope', `<Envelope>${ORDER_TAG}|`, 'id!'],
    ['nothing inside a simple value', `${ORDER_TAG}<id>|`, ''],
  ])('offers %s', (_title, markedText, expected) => {
    expect(listLabels(completeElements(markedText))).toBe(expected);
  });

  it('offers the substitutes of an abstract element', () => {
    expect(listLabels(completeElements('<drawing>|', drawingSchema))).toBe(
      'circle! dot! title size',
    );
  });

  it("falls back to the documentation of an element's type", () => {
    expect(completeElements(`${ORDER_TAG}<id/>|`)[0].documentation).toBe(
      'How far the order has got.',
    );
  });

  it('takes the definition from the structured documentation of a reference', async () => {
    const record = '<Component><Kind>BBIE</Kind><Definition>The part.</Definition></Component>';
    const annotation = `<xs:annotation><xs:documentation>${record}</xs:documentation></xs:annotation>`;
    const schema = await compileBody(
      writeRoot(`<xs:sequence><xs:element ref="r">${annotation}</xs:element></xs:sequence>`),
    );
    expect(completeElements('<r>|', schema)[0].documentation).toBe('The part.');
  });
});

describe('templates', () => {
  it('hold the namespace, required attributes and children, and settled values', () => {
    expect(completeElements('|')[0].template.split('\n')).toEqual([
      '<order xmlns="urn:po" version="1.0">',
      '\t<id></id>',
      '\t<status></status>',
      '\t<email></email>',
      '\t<item code="">',
      '\t\t<quantity>1</quantity>',
      '\t</item>',
      '</order>',
    ]);
  });

  it('put the cursor on the first value to fill in', () => {
    const [{ template, cursorOffset }] = completeElements('|');
    expect(cursorOffset).toBe(template.indexOf('</id>'));
  });

  it('stop at a recursive type', async () => {
    const schema = await compileBody(writeRoot('<xs:sequence><xs:element ref="r"/></xs:sequence>'));
    expect(completeElements('|', schema)[0].template).toBe('<r>\n\t<r></r>\n</r>');
  });

  it("use the schema's prefix where the children are unqualified", async () => {
    const schema = await compileBody(
      writeRoot(writeGroup('sequence', 'a')),
      'targetNamespace="urn:t" xmlns:t="urn:t"',
    );
    expect(completeElements('|', schema)[0].template).toBe(
      '<t:r xmlns:t="urn:t">\n\t<a></a>\n</t:r>',
    );
  });

  it('undeclare the default namespace for an unqualified child', async () => {
    const schema = await compileBody(
      writeRoot(writeGroup('sequence', 'a')),
      'targetNamespace="urn:t"',
    );
    expect(completeElements('<r xmlns="urn:t">|', schema)[0].template).toBe('<a xmlns=""></a>');
  });

  it('declare the prefixes of descendants once, at the top', async () => {
    const content = '<xs:sequence><xs:element ref="p:item" xmlns:p="urn:po"/></xs:sequence>';
    const { schema } = await loadFiles({
      'main.xsd': writeSchema(
        `<xs:import namespace="urn:po" schemaLocation="order.xsd"/>${writeRoot(content)}`,
      ),
      'order.xsd': ORDER_SCHEMA,
    });
    expect(completeElements('|', schema)[0].template).toMatch(
      /^<r xmlns:po="urn:po">\s+<po:item code="">\s+<po:quantity>/,
    );
  });
});

describe('attributes', () => {
  function completeAttributes(text: string) {
    const { table, openElement } = parseXml(text);
    return listAttributeCompletions(orderSchema, table, openElement);
  }

  it.each([
    [ORDER_TAG, 'version! urgent'],
    ['<order xmlns="urn:po" version="1.0">', 'urgent'],
  ])('offers those that %s lacks', (text, expected) => {
    expect(listLabels(completeAttributes(text))).toBe(expected);
  });

  it('declares the prefix that an attribute needs', () => {
    expect(completeAttributes(`${ORDER_TAG}<shipped>`)[0].template).toBe(`${XSI} xsi:nil=""`);
  });
});

describe('values', () => {
  function completeValues(text: string, attributeName: string | null, schema = orderSchema) {
    const { table, openElement } = parseXml(text);
    return listValueCompletions(schema, table, openElement, attributeName);
  }

  it('offers an enumeration with its documentation', () => {
    expect(completeValues(`${ORDER_TAG}<status>`, null)).toEqual([
      { value: 'new', documentation: null },
      { value: 'paid', documentation: 'The money has arrived.' },
    ]);
  });

  it.each([
    ['urgent', ['true', 'false']],
    ['version', ['1.0']],
    ['unknown', []],
  ])('offers the values of the attribute %s', (name, expected) => {
    expect(completeValues(ORDER_TAG, name).map(each => each.value)).toEqual(expected);
  });

  it('offers the values of each member of a union', async () => {
    const member =
      '<xs:simpleType><xs:restriction base="xs:token"><xs:enumeration value="auto"/></xs:restriction></xs:simpleType>';
    const schema = await compileBody(
      `<xs:element name="v"><xs:simpleType><xs:union memberTypes="xs:boolean xs:int">${member}</xs:union></xs:simpleType></xs:element>`,
    );
    expect(completeValues('<v>', null, schema).map(each => each.value)).toEqual([
      'true',
      'false',
      'auto',
    ]);
  });

  it('offers the concrete types for xsi:type', () => {
    expect(
      completeValues(`<drawing ${XSI}><background>`, 'xsi:type', drawingSchema).map(
        each => each.value,
      ),
    ).toEqual(['Circle', 'Dot']);
  });
});

it.each([
  ['order', orderSchema, ORDER_DOCUMENT],
  ['drawing', drawingSchema, DRAWING_DOCUMENT],
])(
  'keeps the structure of a %s valid through any series of offered elements',
  (_name, schema, document) => {
    const steps = fc.array(fc.tuple(fc.nat(), fc.nat()), { minLength: 5, maxLength: 15 });
    fc.assert(
      fc.property(fc.constantFrom('', document), steps, (start, choices) => {
        let text = start;
        for (const [offsetIndex, completionIndex] of choices) {
          const offsets = [0, ...Array.from(text.matchAll(/>/g), match => match.index + 1)];
          const offset = offsets[offsetIndex % offsets.length];
          const markedText = `${text.slice(0, offset)}|${text.slice(offset)}`;
          const completions = completeElements(markedText, schema);
          text = markedText.replace(
            '|',
            completions[completionIndex % completions.length]?.template ?? '',
          );
          // Values and keys are the user's to fill in.
          expect(listCodes(schema, text).filter(code => !/value|key/.test(code))).toEqual([]);
        }
      }),
    );
  },
);
