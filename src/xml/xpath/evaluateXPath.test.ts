import { describe, expect, it } from 'vitest';
import { parseXml } from '../parser/parseXml';
import { convertResultToString, evaluateXPath } from './evaluateXPath';

function createEvaluator(text) {
  const { table } = parseXml(text);
  return expression => convertResultToString(table, evaluateXPath(table, expression));
}

describe('the data model', () => {
  it.each([
    ['counts blank text', '<r> <a/> </r>', 'count(/r/text())', '2'],
    ['joins text and CDATA', '<r>a<![CDATA[b]]>&amp;<x/>d</r>', '/r/text()[1]', 'ab&'],
    ['has no empty text node', '<r><![CDATA[]]></r>', 'count(/r/node())', '0'],
    ['has no xmlns attributes', '<r xmlns="u" xmlns:p="v" k="1"/>', 'count(/*/@*)', '1'],
    ['expands entities', '<!DOCTYPE r [<!ENTITY e "b<i/>">]><r>a&e;</r>', '//i/../text()', 'ab'],
    ['has default attributes', '<!DOCTYPE r [<!ATTLIST r k CDATA "d">]><r/>', '/r/@k', 'd'],
    ['puts attributes before children', '<r k="1"><a/></r>', 'name((//a | //@k)[1])', 'k'],
    ['has children follow attributes', '<r k="1"><a/></r>', 'name(//@k/following::*)', 'a'],
  ])('%s', (_title, text, expression, expected) => {
    expect(createEvaluator(text)(expression)).toBe(expected);
  });
});

describe('namespaces', () => {
  const evaluate = createEvaluator(
    '<feed xmlns="urn:f"><e k="1"/><e/><x xmlns=""/><p:y xmlns:p="u">1</p:y><p:y xmlns:p="v"/><z:x/></feed>',
  );

  it.each([
    ["an unprefixed element name is in the root's default namespace", 'count(/feed/e)', '2'],
    ['an element in no namespace is then not matched', 'count(//x)', '0'],
    ['an unprefixed attribute name is in no namespace', '//@k', '1'],
    ['a prefix means its first declaration, wherever that is', 'sum(//p:y)', '1'],
    ['an undeclared prefix matches as written', 'count(//z:x)', '1'],
  ])('%s', (_title, expression, expected) => {
    expect(evaluate(expression)).toBe(expected);
  });
});

describe('values', () => {
  const evaluate = createEvaluator('<div><div>6</div><mod>4</mod></div>');

  it.each([
    ['1 div 3', '0.3333333333333333'],
    ['0.1 + 0.2', '0.30000000000000004'],
    ['1500000 * 1000000000000000', '1500000000000000000000'],
    ['-0.00000012', '-0.00000012'],
    ['-0', '0'],
    ['-1 div 0', '-Infinity'],
    ['0 div 0', 'NaN'],
    ['-5 mod 2', '-1'],
    ['round(-2.5)', '-2'],
    ['1 div round(-0.2)', '-Infinity'],
    ["number(' -.5\n')", '-0.5'],
    ["number('-4.512')", '-4.512'],
    ["number('1e3')", 'NaN'],
    ["number('+1')", 'NaN'],
    ["number('0x10')", 'NaN'],
    ["number('')", 'NaN'],
    ["substring('12345', 1.5, 2.6)", '234'],
    ["substring('12345', 0 div 0)", ''],
    ["substring('12345', -1 div 0)", '12345'],
    ["substring('12345', -1 div 0, 1 div 0)", ''],
    ["substring('a😀b', 2, 1)", '😀'],
    ["string-length('a😀')", '2'],
    ["translate('a😀-a', 'a😀a-', '😀xy')", '😀x😀'],
    ["normalize-space(' a \n\u00a0 ')", 'a \u00a0'],
    ['div/div div div/mod', '1.5'],
    ['*/* * */mod', '24'],
    ['//missing', ''],
  ])('%s gives "%s"', (expression, expected) => {
    expect(evaluate(expression)).toBe(expected);
  });
});

describe('id()', () => {
  const evaluate = createEvaluator(
    '<!DOCTYPE r [<!ATTLIST a key ID #IMPLIED>]><r><a key="x">1</a><a key="x">2</a><b xml:id="y" id="z" refs="y x"/></r>',
  );

  it.each([
    ['finds the first element with an ID from the DTD', "id('x')", '1'],
    ['finds an xml:id', "name(id('y'))", 'b'],
    ['ignores an attribute that is only named id', "count(id('z'))", '0'],
    ['splits its argument at whitespace', "count(id(' x\ny '))", '2'],
    ['reads the values of a node-set', 'count(id(//@refs))', '2'],
  ])('%s', (_title, expression, expected) => {
    expect(evaluate(expression)).toBe(expected);
  });
});

describe('errors', () => {
  const evaluate = createEvaluator('<soap:r xmlns:soap="u"/>');

  it.each([
    ['«»', 'The expression is empty.'],
    ['//a«[»@k', 'This "[" is never closed.'],
    ['//a«)»', 'This ")" was never opened.'],
    ["//a[@k=«'x]»", 'This quote is never closed.'],
    ['//a[@k=«“»x”]', `“ is a curly quote. Use a straight one: ' or ".`],
    ['//a[@k «==» 1]', 'XPath writes "==" as "=".'],
    ['//a«/»', 'Expected a name or "*" after "/".'],
    ['//a[«]»', 'Expected a path or a value, but found "]".'],
    ['a «b»', 'Expected an operator, but found "b".'],
    ['a «#»', 'XPath does not allow "#" here.'],
    ['«cuont»(a)', 'XPath 1.0 has no function "cuont". Did you mean "count"?'],
    ['a/«name»()', 'In XPath 1.0, name() cannot be a step of a path.'],
    ['1 + «substring(a)»', 'substring() takes 2 or 3 arguments.'],
    ['count(«1 + 2»)', 'count() needs nodes, but this is a number.'],
    ["a | «'b'»", '"|" needs nodes, but this is a string.'],
    ['//missing[«saop»:a]', 'The document has no prefix "saop". Did you mean "soap"?'],
    ['a[. = «$limit»]', 'The variable $limit is not defined. Write its value instead.'],
    ['«decendant»::a', 'There is no axis "decendant". Did you mean "descendant"?'],
    ['«namespace»::*', 'The namespace axis is not supported. Use namespace-uri().'],
  ])('reports the marked range of %j', (markedExpression, message) => {
    const range = { start: markedExpression.indexOf('«'), end: markedExpression.indexOf('»') - 1 };
    expect(() => evaluate(markedExpression.replace(/[«»]/g, ''))).toThrow(
      expect.objectContaining({ message, range }),
    );
  });

  it('names the limit on nested brackets', () => {
    expect(() => evaluate('('.repeat(100_000))).toThrow('nested 64 deep');
  });

  it.each(['1+', '-', 'a|'])('names the limit on a long chain of %s', operation => {
    expect(() => evaluate(`${operation.repeat(100_000)}a`)).toThrow('limit of 256');
  });
});

// Quadratic evaluation of any of these would take billions of steps.
describe('large documents', () => {
  const records = Array.from({ length: 100_000 }, (_unused, index) => `<a k="${index % 60_000}"/>`);
  const evaluateWide = createEvaluator(`<r><b k="7"/>${records.join('')}<c/></r>`);
  const evaluateDeep = createEvaluator(
    `<r>${'<a>'.repeat(9998)}${'<b/>'.repeat(200_000)}${'</a>'.repeat(9998)}</r>`,
  );

  it.each([
    ['//a/following-sibling::c[1]', 1],
    ['//a/following-sibling::a[last()]', 1],
    ['//a/preceding::b[1]', 1],
    ['//a/preceding::a', 99_999],
    ['//a[last()]', 1],
    ['//a[@k = //b/@k]', 2],
    ['//a[@k < count(//a) div 1000]', 200],
    ['//a[not(@k < ../a/@k)]', 1],
    ['//a[../c]', 100_000],
    ['//a[preceding::b/@k = 7]', 100_000],
    ['//a[count(preceding-sibling::a) = 5000]', 1],
    ['//a[@k = preceding::a/@k]', 40_000],
    ['//a[not(preceding-sibling::a/@k = @k)]', 60_000],
  ])('evaluates %s over 100,000 siblings', (expression, expectedCount) => {
    expect(evaluateWide(`count(${expression})`)).toBe(String(expectedCount));
  });

  it.each([
    ['//a//b', 200_000],
    ['//b/ancestor::a', 9998],
    ['//b[ancestor::r]', 200_000],
    ['//b/ancestor-or-self::*[last()]', 1],
    ['//a[count(descendant-or-self::a) = 2]', 1],
  ])('evaluates %s over 10,000 levels', (expression, expectedCount) => {
    expect(evaluateDeep(`count(${expression})`)).toBe(String(expectedCount));
  });

  it('evaluates 60 nested predicates without repeating them exponentially', () => {
    const expression = `count(//*${'[../*'.repeat(60)}[@k]${']'.repeat(60)})`;
    expect(createEvaluator('<r><a/><a/><a/></r>')(expression)).toBe('0');
  });
});
