import { DOCUMENT_NODE } from '../../nodeTable';
import type { TextRange } from '../../textChange';
import type { NodeSet } from '../nodeSet';
import type { Context, NodeCondition } from '../steps/predicate';
import { XPathError } from '../xpathError';
import { type Dependency, type Evaluator, NO_DEPENDENCY } from './dependency';

interface ScalarExpression<Type, Value> {
  readonly type: Type;
  readonly dependency: Dependency;
  readonly evaluate: Evaluator<Value>;
}

/** Whether a path, evaluated from `origin`, selects a node with the string value `value`. */
export type ValueLookup = (origin: number, value: string) => boolean;

/** Beside `evaluate`, it offers the questions that can be answered without listing every node. */
export interface NodeSetExpression {
  readonly type: 'node-set';
  readonly dependency: Dependency;
  /** The result may stop after its first `limit` nodes in document order. */
  readonly evaluate: (context: Context, limit?: number) => NodeSet;
  readonly countNodes: Evaluator<number>;
  /** Tests whether the set has a node, or one that satisfies `condition`. */
  readonly createExistenceTest: (condition?: NodeCondition) => Evaluator<boolean>;
  /** Present where an index by value is quicker than evaluating the set for each context. */
  readonly createValueLookup?: () => ValueLookup;
}

/** A compiled expression. Without variables, every type is known before evaluation. */
export type Expression =
  | NodeSetExpression
  | ScalarExpression<'boolean', boolean>
  | ScalarExpression<'number', number>
  | ScalarExpression<'string', string>;

export const ROOT_CONTEXT: Context = { node: DOCUMENT_NODE, position: 1, size: 1 };

export const POSITION_EXPRESSION: Expression = {
  type: 'number',
  dependency: { ...NO_DEPENDENCY, usesPosition: true },
  evaluate: context => context.position,
};

/** A node-set expression that answers every question by listing its nodes. */
export function createNodeSetExpression(
  dependency: Dependency,
  evaluate: Evaluator<NodeSet>,
): NodeSetExpression {
  return {
    type: 'node-set',
    dependency,
    evaluate,
    countNodes: context => evaluate(context).length,
    createExistenceTest: condition => context => evaluate(context).some(condition ?? (() => true)),
  };
}

/** No other type converts to a node-set. `consumer` names the construct that needs one. */
export function requireNodeSet(
  operand: Expression,
  consumer: string,
  range: TextRange,
): NodeSetExpression {
  if (operand.type === 'node-set') return operand;
  throw new XPathError(`${consumer} needs nodes, but this is a ${operand.type}.`, range);
}
