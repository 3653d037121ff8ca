import { toNodeSet } from '../nodeSet';
import type { ArithmeticOperator, BinaryOperator } from '../syntax/syntaxTree';
import { compileComparison, isComparisonOperator } from './comparison';
import type { Converter } from './converter';
import { cacheEvaluator, type Evaluator, mergeDependencies } from './dependency';
import { createNodeSetExpression, type Expression, type NodeSetExpression } from './expression';

const ARITHMETIC: Record<ArithmeticOperator, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  div: (left, right) => left / right,
  mod: (left, right) => left % right,
};

export function createUnion(
  converter: Converter,
  left: NodeSetExpression,
  right: NodeSetExpression,
): NodeSetExpression {
  const getLeft = converter.convertToNodeSet(left);
  const getRight = converter.convertToNodeSet(right);
  return {
    ...createNodeSetExpression(mergeDependencies(left.dependency, right.dependency), context =>
      toNodeSet(getLeft(context).concat(getRight(context))),
    ),
    createExistenceTest: condition => {
      const [testLeft, testRight] = [left, right].map(({ dependency, createExistenceTest }) =>
        cacheEvaluator(converter.document, dependency, createExistenceTest(condition)),
      );
      return context => testLeft(context) || testRight(context);
    },
  };
}

/** XPath 1.0 sections 3.4 and 3.5. */
export function createOperation(
  converter: Converter,
  operator: Exclude<BinaryOperator, '|'>,
  left: Expression,
  right: Expression,
): Expression {
  const dependency = mergeDependencies(left.dependency, right.dependency);
  if (isComparisonOperator(operator)) {
    const evaluate = compileComparison(converter, operator, left, right);
    return { type: 'boolean', dependency, evaluate };
  }
  if (operator === 'and' || operator === 'or') {
    const testLeft = converter.convertToBoolean(left);
    const testRight = converter.convertToBoolean(right);
    const evaluate: Evaluator<boolean> =
      operator === 'and'
        ? context => testLeft(context) && testRight(context)
        : context => testLeft(context) || testRight(context);
    return { type: 'boolean', dependency, evaluate };
  }
  const calculate = ARITHMETIC[operator];
  const getLeft = converter.convertToNumber(left);
  const getRight = converter.convertToNumber(right);
  return {
    type: 'number',
    dependency,
    evaluate: context => calculate(getLeft(context), getRight(context)),
  };
}

export function createNegation(converter: Converter, operand: Expression): Expression {
  const { dependency } = operand;
  const getNumber = converter.convertToNumber(operand);
  return { type: 'number', dependency, evaluate: context => -getNumber(context) };
}
