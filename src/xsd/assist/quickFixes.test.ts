import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseXml } from '../../xml/parser/parseXml';
import { applyTextChanges } from '../../xml/textChange';
import {
  DRAWING_DOCUMENT,
  DRAWING_SCHEMA,
  ORDER_DOCUMENT,
  ORDER_SCHEMA,
} from '../testing/fixtures';
import { listFixes, listMessages, loadFiles, validateText } from '../testing/harness';
import { createMarkupMutations } from '../testing/mutations';

const { schema } = await loadFiles({ 'order.xsd': ORDER_SCHEMA });

function applyFirstFix(text: string) {
  return applyTextChanges(text, listFixes(schema, text)[0].changes);
}

function listTitles(text: string) {
  return listFixes(schema, text).map(fix => fix.title);
}

describe('the first fix restores the document exactly', () => {
  it.each([
    ['a misspelt element', /status/g, 'staus'],
    ['a misspelt root', /\border\b/g, 'Order'],
    ['a misspelt attribute', 'code=', 'cdoe='],
    ['a near-miss value', 'paid', 'payed'],
    ['a value with stray spaces', 'paid', ' paid '],
    ['a wrong fixed value', '1.0', '2.0'],
    ['a missing attribute', ' version="1.0"', ''],
    ['an unknown attribute', '<id', '<id colour="red"'],
    ['swapped elements', /(<id>.*)(\s+)(<status>.*)/, '$3$2$1'],
    ['an element that comes too late', /(\s+<id>.*)([^]*<\/comment>)/, '$2$1'],
    ['an element that comes too early', /(\s+<id>[^]*<\/item>)(\s+<comment>.*)/, '$2$1'],
    ['a wrong root namespace', 'urn:po', 'urn:p0'],
  ])('after %s', (_title, original, replacement) => {
    expect(applyFirstFix(ORDER_DOCUMENT.replace(original, replacement))).toBe(ORDER_DOCUMENT);
  });
});

describe('a missing element', () => {
  const text = ORDER_DOCUMENT.replace('  <id>7</id>\n', '');

  it("is added with its neighbours' indentation", () => {
    expect(applyFirstFix(text)).toBe(ORDER_DOCUMENT.replace('7', ''));
  });

  it('receives the cursor', () => {
    expect(listFixes(schema, text)[0].selection?.start).toBe(ORDER_DOCUMENT.indexOf('7'));
  });

  it('has a fix for each option of a choice', () => {
    expect(listTitles(ORDER_DOCUMENT.replace(/<email.*/, ''))).toEqual([
      'Add <email>',
      'Add <phone>',
    ]);
  });
});

it('offers each value of an enumeration for an empty element', () => {
  expect(listTitles(ORDER_DOCUMENT.replace('paid', ''))).toEqual([
    'Change to "new"',
    'Change to "paid"',
  ]);
});

it('keeps a comment inside a corrected value', () => {
  expect(applyFirstFix(ORDER_DOCUMENT.replace('paid', 'payed<!-- by card -->'))).toContain(
    '>paid<!-- by card --><',
  );
});

it('says so when a fix deletes content', () => {
  expect(listTitles(ORDER_DOCUMENT.replace('</order>', '<weight>2</weight></order>'))).toEqual([
    'Delete <weight> and its content',
  ]);
});

it('declares the namespace on a root that has none', () => {
  expect(applyFirstFix("<item code='A'/>")).toBe("<item code='A' xmlns='urn:po'/>");
});

it('adds the prefix that a child lacks', () => {
  expect(
    applyFirstFix('<p:item xmlns:p="urn:po" code=""><quantity>2</quantity></p:item>'),
  ).toContain('<p:quantity>2</p:quantity>');
});

it('offers nothing for an element that comes from an entity', () => {
  expect(
    listTitles('<!DOCTYPE item [<!ENTITY q "<quantty/>">]><item xmlns="urn:po" code="">&q;</item>'),
  ).toEqual([]);
});

it.each([
  ['order', ORDER_SCHEMA, ORDER_DOCUMENT],
  ['drawing', DRAWING_SCHEMA, DRAWING_DOCUMENT],
])('removes its issue with each fix for a mutated %s', async (_name, schemaText, document) => {
  const { schema } = await loadFiles({ 'main.xsd': schemaText });
  // What is expected in place of an element depends on its siblings, so advice is left out.
  const removeAdvice = (message: string) => message.replace(/ Expected .*/, '');
  const countMessage = (text: string, message: string) =>
    listMessages(schema, text).filter(each => removeAdvice(each) === removeAdvice(message)).length;
  fc.assert(
    fc.property(createMarkupMutations(document), text => {
      fc.pre(parseXml(text).diagnostics.length === 0);
      const result = validateText(schema, text);
      for (const diagnostic of result.diagnostics) {
        for (const { changes } of result.findQuickFixes(diagnostic)) {
          const fixedText = applyTextChanges(text, changes);
          expect(countMessage(fixedText, diagnostic.message), diagnostic.message).toBeLessThan(
            countMessage(text, diagnostic.message),
          );
        }
      }
    }),
    { numRuns: Number(process.env.FUZZ_RUNS ?? 500) },
  );
});
