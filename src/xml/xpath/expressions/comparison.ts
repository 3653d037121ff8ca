import type { ComparisonOperator } from '../syntax/syntaxTree';
import type { Converter } from './converter';
import { cacheEvaluator, type Evaluator, getCacheLevel, isConstant } from './dependency';
import { type Expression, type NodeSetExpression, ROOT_CONTEXT } from './expression';
import { parseNumber } from './numbers';

type Scalar = string | number | boolean;
type Comparator = (left: Scalar, right: Scalar) => boolean;
type ValueTest<Value> = (value: Value) => boolean;

const COMPARATORS: Record<ComparisonOperator, Comparator> = {
  '=': (left, right) => left === right,
  '!=': (left, right) => left !== right,
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
};

/** The operator that gives the same result when the operands are swapped. */
const MIRRORED_OPERATORS: Record<ComparisonOperator, ComparisonOperator> = {
  '=': '=',
  '!=': '!=',
  '<': '>',
  '<=': '>=',
  '>': '<',
  '>=': '<=',
};

export function isComparisonOperator(operator: string): operator is ComparisonOperator {
  return operator in COMPARATORS;
}

function isEquality(operator: ComparisonOperator): boolean {
  return operator === '=' || operator === '!=';
}

// Each of these tests answers in constant time whether `value operator other` holds for any of
// `others`, which keeps a comparison of two node-sets linear.

function createEqualityTest(operator: ComparisonOperator, others: Scalar[]): ValueTest<Scalar> {
  const expectsEqual = operator === '=';
  if (others.length === 1) return value => (value === others[0]) === expectsEqual;
  const distinct = new Set(others);
  // Unlike `===`, a Set finds NaN equal to itself.
  if (expectsEqual) return value => distinct.has(value) && !Number.isNaN(value);
  return value => distinct.size > 1 || (distinct.size === 1 && value !== others[0]);
}

function createNumberTest(operator: ComparisonOperator, others: number[]): ValueTest<number> {
  if (isEquality(operator)) return createEqualityTest(operator, others);
  const compare = COMPARATORS[operator];
  let bound = NaN;
  for (const other of others) if (Number.isNaN(bound) || compare(bound, other)) bound = other;
  return value => compare(value, bound);
}

function createStringTest(operator: ComparisonOperator, others: string[]): ValueTest<string> {
  if (isEquality(operator)) return createEqualityTest(operator, others);
  const testNumber = createNumberTest(operator, others.map(parseNumber));
  return value => testNumber(parseNumber(value));
}

/** The test that a string on the left of `operator right` has to pass. */
function compileStringTest(
  converter: Converter,
  operator: ComparisonOperator,
  right: Expression,
): Evaluator<ValueTest<string>> {
  if (right.type === 'number') {
    const compare = COMPARATORS[operator];
    return cacheEvaluator(converter.document, right.dependency, context => {
      const other = right.evaluate(context);
      return value => compare(parseNumber(value), other);
    });
  }
  const getStrings = converter.convertToStrings(right);
  return cacheEvaluator(converter.document, right.dependency, context =>
    createStringTest(operator, getStrings(context)),
  );
}

function compareNodeSet(
  converter: Converter,
  operator: ComparisonOperator,
  left: NodeSetExpression,
  right: Expression,
): Evaluator<boolean> {
  const { document } = converter;
  const getTest = compileStringTest(converter, operator, right);
  if (isConstant(right.dependency)) {
    return left.createExistenceTest(node => getTest(ROOT_CONTEXT)(document.getStringValue(node)));
  }
  const getNodes = converter.convertToNodeSet(left);
  return context => {
    const test = getTest(context);
    return getNodes(context).some(node => test(document.getStringValue(node)));
  };
}

function compareScalarWithNodeSet(
  converter: Converter,
  operator: ComparisonOperator,
  left: Expression,
  right: Expression,
): Evaluator<boolean> {
  if (left.type === 'number') {
    const getStrings = converter.convertToStrings(right);
    const getNumberTest = cacheEvaluator(converter.document, right.dependency, context =>
      createNumberTest(operator, getStrings(context).map(parseNumber)),
    );
    return context => getNumberTest(context)(left.evaluate(context));
  }
  const getString = converter.convertToString(left);
  const getTest = compileStringTest(converter, operator, right);
  return context => getTest(context)(getString(context));
}

/** A node-set reaches this function only beside a boolean, and then counts as a boolean. */
function compareScalars(
  converter: Converter,
  operator: ComparisonOperator,
  operands: readonly Expression[],
): Evaluator<boolean> {
  const hasType = (type: Expression['type']): boolean =>
    operands.some(operand => operand.type === type);
  const [getLeft, getRight] = operands.map((operand): Evaluator<Scalar> => {
    if (operand.type === 'node-set' || (isEquality(operator) && hasType('boolean'))) {
      const getBoolean = converter.convertToBoolean(operand);
      return context => Number(getBoolean(context));
    }
    const isNumeric = !isEquality(operator) || hasType('number');
    return isNumeric ? converter.convertToNumber(operand) : converter.convertToString(operand);
  });
  const compare = COMPARATORS[operator];
  return context => compare(getLeft(context), getRight(context));
}

/** Serves `@id = preceding::item/@id`, the usual way to find duplicates, from an index. */
function compileValueLookup(
  converter: Converter,
  path: Expression,
  other: Expression,
): Evaluator<boolean> | null {
  if (path.type !== 'node-set' || !path.createValueLookup) return null;
  if (other.type === 'number' || isConstant(other.dependency)) return null;
  const hasValue = path.createValueLookup();
  const getStrings = converter.convertToStrings(other);
  return context => getStrings(context).some(value => hasValue(context.node, value));
}

/** XPath 1.0 section 3.4. */
export function compileComparison(
  converter: Converter,
  operator: ComparisonOperator,
  left: Expression,
  right: Expression,
): Evaluator<boolean> {
  const hasBoolean = left.type === 'boolean' || right.type === 'boolean';
  if (hasBoolean || (left.type !== 'node-set' && right.type !== 'node-set')) {
    return compareScalars(converter, operator, [left, right]);
  }
  // The right operand becomes a cached test, so it should be the one that changes less often.
  const leftLevel = getCacheLevel(left.dependency);
  const rightLevel = getCacheLevel(right.dependency);
  if (leftLevel > rightLevel || (leftLevel === rightLevel && left.type !== 'node-set')) {
    return compileComparison(converter, MIRRORED_OPERATORS[operator], right, left);
  }
  if (operator === '=') {
    const lookup =
      compileValueLookup(converter, left, right) ?? compileValueLookup(converter, right, left);
    if (lookup) return lookup;
  }
  return left.type === 'node-set'
    ? compareNodeSet(converter, operator, left, right)
    : compareScalarWithNodeSet(converter, operator, left, right);
}
