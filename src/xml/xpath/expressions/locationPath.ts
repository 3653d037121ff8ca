import { getOrInsert } from '../../collections';
import { NO_LIMIT, type NodeSet } from '../nodeSet';
import { AxisIndex } from '../steps/axisIndex';
import type { NodeCondition } from '../steps/predicate';
import type { Step } from '../steps/step';
import type { XPathDocument } from '../xpathDocument';
import type { Dependency } from './dependency';
import type { NodeSetExpression, ValueLookup } from './expression';

/** Whether different context nodes always reach different nodes. */
function isDisjoint({ axis }: Step): boolean {
  return axis === 'child' || axis === 'attribute' || axis === 'self';
}

function selectPath(steps: readonly Step[], origins: NodeSet, limit: number = NO_LIMIT): NodeSet {
  let nodes = origins;
  for (let index = 0; index < steps.length; index++) {
    nodes = steps[index].selectNodes(nodes, index === steps.length - 1 ? limit : NO_LIMIT);
  }
  return nodes;
}

function createCounter(steps: readonly Step[]): (origins: NodeSet) => number {
  if (steps.length === 0) return origins => origins.length;
  const leadingSteps = steps.slice(0, -1);
  const lastStep = steps[steps.length - 1];
  return origins => {
    const nodes = selectPath(leadingSteps, origins);
    if (nodes.length === 1) return lastStep.countNodes(nodes[0]);
    return lastStep.selectNodes(nodes, NO_LIMIT).length;
  };
}

/**
 * Returns steps that select some node exactly when `steps` select one that satisfies `condition`.
 * `preceding::a/@k` becomes `preceding::a[@k]`, which stops at its first node and can be indexed.
 */
function planExistenceSteps(steps: readonly Step[], condition?: NodeCondition): readonly Step[] {
  const overlappingIndex = steps.map(isDisjoint).lastIndexOf(false);
  const lastIndex = overlappingIndex < 0 ? steps.length - 1 : overlappingIndex;
  const trailingSteps = steps.slice(lastIndex + 1);
  const test = trailingSteps.length > 0 ? createOriginTest(trailingSteps, condition) : condition;
  return test ? [...steps.slice(0, lastIndex), steps[lastIndex].addCondition(test)] : steps;
}

/** Tests whether `steps` lead from a node to one that satisfies `condition`. */
function createOriginTest(steps: readonly Step[], condition?: NodeCondition): NodeCondition {
  if (steps.length === 0) return condition ?? (() => true);
  const plannedSteps = planExistenceSteps(steps, condition);
  const leadingSteps = plannedSteps.slice(0, -1);
  const lastStep = plannedSteps[leadingSteps.length];
  if (leadingSteps.length === 0) return origin => lastStep.hasNodes(origin);
  return origin => selectPath(leadingSteps, [origin]).some(node => lastStep.hasNodes(node));
}

/** For each string value that `steps` can reach, the candidates of the first step that lead to it. */
function indexByValue(document: XPathDocument, steps: readonly Step[]): Map<string, AxisIndex> {
  const [firstStep, ...trailingSteps] = steps;
  const candidatesByValue = new Map<string, number[]>();
  for (const candidate of firstStep.findCandidates()) {
    for (const node of selectPath(trailingSteps, [candidate])) {
      const value = document.getStringValue(node);
      const candidates = getOrInsert(candidatesByValue, value, () => [candidate]);
      if (candidates[candidates.length - 1] !== candidate) candidates.push(candidate);
    }
  }
  const indexes = new Map<string, AxisIndex>();
  candidatesByValue.forEach((rows, value) => indexes.set(value, new AxisIndex(document, rows)));
  return indexes;
}

function createValueLookup(document: XPathDocument, steps: readonly Step[]): ValueLookup {
  let indexes: Map<string, AxisIndex> | undefined;
  return (origin, value) => {
    indexes ??= indexByValue(document, steps);
    const index = indexes.get(value);
    return index !== undefined && index.getView(steps[0].axis, origin).size > 0;
  };
}

function supportsValueLookup(steps: readonly Step[]): boolean {
  if (steps.length === 0 || steps[0].isPositional) return false;
  return /^(?:following|preceding)/.test(steps[0].axis) && steps.slice(1).every(isDisjoint);
}

/** A path that starts at the context node. */
export function createRelativePath(
  document: XPathDocument,
  steps: readonly Step[],
  dependency: Dependency,
): NodeSetExpression {
  const countFrom = createCounter(steps);
  return {
    type: 'node-set',
    dependency,
    evaluate: ({ node }, limit = NO_LIMIT) =>
      steps.length === 1 ? steps[0].selectFromNode(node, limit) : selectPath(steps, [node], limit),
    countNodes: ({ node }) => countFrom([node]),
    createExistenceTest: condition => {
      const test = createOriginTest(steps, condition);
      return ({ node }) => test(node);
    },
    createValueLookup: supportsValueLookup(steps)
      ? () => createValueLookup(document, steps)
      : undefined,
  };
}

/** A path that starts at the nodes of `origin`. */
export function extendPath(origin: NodeSetExpression, steps: readonly Step[]): NodeSetExpression {
  const countFrom = createCounter(steps);
  return {
    type: 'node-set',
    dependency: origin.dependency,
    evaluate: (context, limit) => selectPath(steps, origin.evaluate(context), limit),
    countNodes: context => countFrom(origin.evaluate(context)),
    createExistenceTest: condition =>
      origin.createExistenceTest(createOriginTest(steps, condition)),
  };
}
