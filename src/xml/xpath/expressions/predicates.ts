import { DOCUMENT_NODE } from '../../nodeTable';
import { NO_LIMIT, toNodeSet } from '../nodeSet';
import { applyPredicate, type IndexRange, type Predicate } from '../steps/predicate';
import type { ComparisonOperator } from '../syntax/syntaxTree';
import type { XPathDocument } from '../xpathDocument';
import { compileComparison } from './comparison';
import type { Converter } from './converter';
import {
  createNodeSetExpression,
  type Expression,
  type NodeSetExpression,
  POSITION_EXPRESSION,
  ROOT_CONTEXT,
} from './expression';

type RangeOperator = Exclude<ComparisonOperator, '!='>;

/** The first and last positions for which `position() operator bound` holds. */
const POSITION_BOUNDS: Record<RangeOperator, (bound: number) => [first: number, last: number]> = {
  '=': bound => [Math.ceil(bound), Math.floor(bound)],
  '<': bound => [1, Math.ceil(bound) - 1],
  '<=': bound => [1, Math.floor(bound)],
  '>': bound => [Math.floor(bound) + 1, NO_LIMIT],
  '>=': bound => [Math.ceil(bound), NO_LIMIT],
};

function computeRange(operator: RangeOperator, bound: number): IndexRange {
  const [first, last] = POSITION_BOUNDS[operator](bound);
  const start = Math.max(first - 1, 0);
  const end = Math.min(last, NO_LIMIT);
  return start < end ? { start, end } : { start: 0, end: 0 };
}

/** The predicate `[position() operator bound]`. */
export function createPositionPredicate(
  converter: Converter,
  operator: ComparisonOperator,
  bound: Expression,
): Predicate {
  const { ancestorLevel, usesPosition, usesSize } = bound.dependency;
  if (operator === '!=' || bound.type !== 'number' || usesPosition || ancestorLevel !== Infinity) {
    const test = compileComparison(converter, operator, POSITION_EXPRESSION, bound);
    return { kind: 'context', test };
  }
  const getRange = (size: number): IndexRange =>
    computeRange(operator, bound.evaluate({ node: DOCUMENT_NODE, position: 1, size }));
  if (usesSize) return { kind: 'range', maxEnd: NO_LIMIT, getRange };
  const range = getRange(ROOT_CONTEXT.size);
  return { kind: 'range', maxEnd: range.end, getRange: () => range };
}

/** XPath 1.0 section 2.4: a number is compared with the position, and anything else is a boolean. */
export function createPredicate(converter: Converter, expression: Expression): Predicate {
  if (expression.type === 'number') return createPositionPredicate(converter, '=', expression);
  const test = converter.convertToBoolean(expression);
  const { usesPosition, usesSize } = expression.dependency;
  if (usesPosition || usesSize) return { kind: 'context', test };
  return { kind: 'node', test: node => test({ node, position: 1, size: 1 }) };
}

/** Section 3.3: the predicates of `(operand)[…]` count positions in document order. */
export function createFilterExpression(
  document: XPathDocument,
  operand: NodeSetExpression,
  [first, ...others]: readonly Predicate[],
): NodeSetExpression {
  const limit = first.kind === 'range' ? first.maxEnd : NO_LIMIT;
  return createNodeSetExpression(operand.dependency, context => {
    const nodes = document.sortInDocumentOrder(operand.evaluate(context, limit));
    return toNodeSet(others.reduce(applyPredicate, applyPredicate(nodes, first)));
  });
}
