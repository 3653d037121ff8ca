import fc from 'fast-check';
import { ParseOption, XmlDocument } from 'libxml2-wasm';
import { expect, it } from 'vitest';
import { parseXml } from '../parser/parseXml';
import { evaluateXPath } from './evaluateXPath';
import { documentArbitrary, PREFIX_NAMESPACES } from './testing/documentArbitraries';
import { DEFAULT_PREFIX_MARK, expressionArbitrary } from './testing/expressionArbitrary';
import { XPathError } from './xpathError';

const EXPRESSION_COUNT = Number(process.env.FUZZ_RUNS ?? 5000);
const EXPRESSIONS_PER_DOCUMENT = 50;
const TEST_OPTIONS = { timeout: Math.max(60_000, EXPRESSION_COUNT * 5) };

/** Returns an evaluator that gives each node as its index in document order. */
function createEvaluator(text) {
  const { table } = parseXml(text);
  const allNodes = evaluateXPath(table, '/ | //node() | //@*').nodes;
  return expression => {
    const result = evaluateXPath(table, expression);
    return result.nodes?.map(node => allNodes.indexOf(node)) ?? result.value;
  };
}

function createOracle(document) {
  const root = document.get('/');
  const allNodes = root
    .find('descendant-or-self::node()')
    .flatMap(node => [node, ...node.find('@*')]);
  return expression => {
    const result = root.eval(expression, PREFIX_NAMESPACES);
    if (!Array.isArray(result)) return result;
    return result.map(node => allNodes.findIndex(other => other.isSameNode(node)));
  };
}

it('agrees with libxml2 on generated expressions and documents', TEST_OPTIONS, () => {
  const expressions = fc.array(expressionArbitrary, {
    minLength: EXPRESSIONS_PER_DOCUMENT,
    maxLength: EXPRESSIONS_PER_DOCUMENT,
  });
  fc.assert(
    fc.property(documentArbitrary, expressions, ({ text, hasDefaultNamespace }, sources) => {
      const document = XmlDocument.fromString(text, { option: ParseOption.XML_PARSE_NOCDATA });
      const evaluate = createEvaluator(text);
      const evaluateOracle = createOracle(document);
      const defaultPrefix = hasDefaultNamespace ? 'd:' : '';
      for (const source of sources) {
        const expected = evaluateOracle(source.replaceAll(DEFAULT_PREFIX_MARK, defaultPrefix));
        expect(evaluate(source.replaceAll(DEFAULT_PREFIX_MARK, '')), source).toEqual(expected);
      }
      document.dispose();
    }),
    { numRuns: Math.ceil(EXPRESSION_COUNT / EXPRESSIONS_PER_DOCUMENT), endOnFailure: true },
  );
});

const MUTATION_FRAGMENTS = [
  ...'()[]/@*.,:|\'"$!<=-+ 1e“\0\ud800😀',
  ...['', '::', '//', ' or ', 'text()', 'namespace::', 'z:', '__proto__', 'constructor('],
  ...['(', '-', '*[', 'not(', '1+', 'a|', '../'].map(fragment => fragment.repeat(300)),
];

const mutatedExpressionArbitrary = fc
  .tuple(
    expressionArbitrary,
    fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom(...MUTATION_FRAGMENTS)), {
      minLength: 1,
      maxLength: 3,
    }),
  )
  .map(([expression, mutations]) =>
    mutations.reduce(
      (source, [position, deleteCount, fragment]) => {
        const offset = position % (source.length + 1);
        return source.slice(0, offset) + fragment + source.slice(offset + deleteCount);
      },
      expression.replaceAll(DEFAULT_PREFIX_MARK, ''),
    ),
  );

it('throws only an XPathError with a range inside a mutated expression', TEST_OPTIONS, () => {
  const { table } = parseXml(
    '<a xmlns:p="urn:p" xmlns:q="urn:q" k="1"><b m="2">x<c/></b><!--1--><p:a>3</p:a><?t 2?></a>',
  );
  fc.assert(
    fc.property(mutatedExpressionArbitrary, source => {
      try {
        evaluateXPath(table, source);
        return true;
      } catch (error) {
        if (!(error instanceof XPathError)) throw error;
        const { start, end } = error.range;
        return start >= 0 && start <= end && end <= source.length;
      }
    }),
    { numRuns: EXPRESSION_COUNT },
  );
});
