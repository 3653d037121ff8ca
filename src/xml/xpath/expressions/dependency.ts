import { NO_NODE } from '../../nodeTable';
import type { Context } from '../steps/predicate';
import type { XPathDocument } from '../xpathDocument';

export type Evaluator<Value> = (context: Context) => Value;

/** What the value of an expression needs of its context. */
export interface Dependency {
  /**
   * The value is the same for all context nodes that share the ancestor this many levels up: 0 for
   * `@id`, 1 for `../total`, and Infinity for an expression that ignores the context node.
   */
  readonly ancestorLevel: number;
  readonly usesPosition: boolean;
  readonly usesSize: boolean;
}

export const NO_DEPENDENCY: Dependency = {
  ancestorLevel: Infinity,
  usesPosition: false,
  usesSize: false,
};
export const NODE_DEPENDENCY: Dependency = { ...NO_DEPENDENCY, ancestorLevel: 0 };

export function mergeDependencies(left: Dependency, right: Dependency): Dependency {
  return {
    ancestorLevel: Math.min(left.ancestorLevel, right.ancestorLevel),
    usesPosition: left.usesPosition || right.usesPosition,
    usesSize: left.usesSize || right.usesSize,
  };
}

/** `ancestorLevel`, or 0 when the position or the size also affects the value. */
export function getCacheLevel({ ancestorLevel, usesPosition, usesSize }: Dependency): number {
  return usesPosition || usesSize ? 0 : ancestorLevel;
}

export function isConstant(dependency: Dependency): boolean {
  return getCacheLevel(dependency) === Infinity;
}

function cacheByAncestor<Value>(
  document: XPathDocument,
  level: number,
  evaluate: Evaluator<Value>,
): Evaluator<Value> {
  // Contexts arrive in document order, so only the entries on the current branch are needed again.
  const entries: { ancestor: number; value: Value }[] = [];
  let entryCount = 0;
  return context => {
    let ancestor = context.node;
    for (let index = 0; index < level; index++) {
      ancestor = document.getParent(ancestor);
      if (ancestor === NO_NODE) return evaluate(context);
    }
    for (; entryCount > 0; entryCount--) {
      const entry = entries[entryCount - 1];
      if (entry.ancestor === ancestor) return entry.value;
      if (document.containsNode(entry.ancestor, ancestor)) break;
    }
    const value = evaluate(context);
    entries[entryCount++] = { ancestor, value };
    return value;
  };
}

/** Reuses the value of `evaluate` for the contexts that `dependency` cannot tell apart. */
export function cacheEvaluator<Value>(
  document: XPathDocument,
  dependency: Dependency,
  evaluate: Evaluator<Value>,
): Evaluator<Value> {
  const level = getCacheLevel(dependency);
  if (level === 0) return evaluate;
  if (level !== Infinity) return cacheByAncestor(document, level, evaluate);
  let value: Value | undefined;
  return context => (value ??= evaluate(context));
}
