import { getOrInsert } from '../../collections';
import { DOCUMENT_NODE } from '../../nodeTable';
import { NO_LIMIT, type NodeSet, toNodeSet } from '../nodeSet';
import type { Axis } from '../syntax/syntaxTree';
import type { XPathDocument } from '../xpathDocument';
import { AxisIndex, type AxisView } from './axisIndex';
import { AxisScanner } from './axisScanner';
import { scanAxisUnion } from './axisUnion';
import type { NodeBuffer } from './nodeBuffer';
import type { NodeMatcher } from './nodeMatcher';
import { applyPredicate, type IndexRange, type NodeCondition, type Predicate } from './predicate';

/** An index lookup takes about as long as a scan of this many rows. */
const LOOKUP_COST = 16;
/** Building an index takes about as long as this many scans of the document. */
const INDEXING_COST = 2;

function combineConditions(conditions: readonly NodeCondition[]): NodeCondition | null {
  if (conditions.length <= 1) return conditions[0] ?? null;
  return node => conditions.every(condition => condition(node));
}

function memoizeCondition(condition: NodeCondition): NodeCondition {
  const results = new Map<number, boolean>();
  return node => getOrInsert(results, node, () => condition(node));
}

function sliceView(view: AxisView, { start, end }: IndexRange): number[] {
  const nodes: number[] = [];
  for (let index = start; index < end && index < view.size; index++) {
    nodes.push(view.getNode(index));
  }
  return nodes;
}

function prependNode(node: number, view: AxisView): AxisView {
  return { size: view.size + 1, getNode: index => (index === 0 ? node : view.getNode(index - 1)) };
}

/**
 * A location step. It scans its axis until the scans have cost as much as an index would, and then
 * builds one, so that applying it to every node of a document is not quadratic.
 */
export class Step {
  /** The predicates from the first one that needs positions. The scanner applies the others. */
  private readonly positionalPredicates: readonly Predicate[];
  private readonly scanner: AxisScanner;
  private readonly isReverse: boolean;
  private index: AxisIndex | null = null;
  private scanCost = 0;

  constructor(
    private readonly document: XPathDocument,
    readonly axis: Axis,
    private readonly matcher: NodeMatcher,
    private readonly predicates: readonly Predicate[],
  ) {
    const conditions: NodeCondition[] = [];
    for (const predicate of predicates) {
      if (predicate.kind !== 'node') break;
      // Many context nodes share an ancestor, and a test of it may read its whole subtree.
      const isShared = axis.startsWith('ancestor');
      conditions.push(isShared ? memoizeCondition(predicate.test) : predicate.test);
    }
    this.positionalPredicates = predicates.slice(conditions.length);
    this.scanner = new AxisScanner(document, matcher, combineConditions(conditions));
    this.isReverse = axis.startsWith('ancestor') || axis.startsWith('preceding');
  }

  get isPositional(): boolean {
    return this.positionalPredicates.length > 0;
  }

  /** A copy of this step with `test` as one more predicate. */
  addCondition(test: NodeCondition): Step {
    const predicates: Predicate[] = [...this.predicates, { kind: 'node', test }];
    return new Step(this.document, this.axis, this.matcher, predicates);
  }

  /** The result may stop after its first `limit` nodes in document order. */
  selectNodes(origins: NodeSet, limit: number): NodeSet {
    if (origins.length === 0 || this.matcher.matchesNothing) return [];
    if (origins.length === 1) return this.selectFromNode(origins[0], limit);
    if (!this.isPositional) return scanAxisUnion(this.document, this.scanner, this.axis, origins);

    let output: number[] = [];
    let maxLength = this.document.rowCount;
    for (const origin of origins) {
      for (const node of this.selectInAxisOrder(origin, NO_LIMIT)) output.push(node);
      // The selections may overlap, so duplicates are dropped before they fill the memory.
      if (output.length > maxLength) {
        output = toNodeSet(output);
        maxLength = output.length + this.document.rowCount;
      }
    }
    return toNodeSet(output);
  }

  selectFromNode(origin: number, limit: number): NodeSet {
    if (this.isReverse) return this.selectInAxisOrder(origin, NO_LIMIT).reverse();
    return this.selectInAxisOrder(origin, limit);
  }

  hasNodes(origin: number): boolean {
    return this.countNodes(origin, 1) > 0;
  }

  /** The count may stop at `limit`. */
  countNodes(origin: number, limit: number = NO_LIMIT): number {
    if (this.isPositional) return this.selectInAxisOrder(origin, limit).length;
    return this.findIndexedView(origin)?.size ?? this.scanAxis(origin, limit).length;
  }

  /** The rows of the whole document that pass the node test and the non-positional predicates. */
  findCandidates(): number[] {
    return this.scanner.collectNodes('descendant-or-self', [DOCUMENT_NODE]);
  }

  private selectInAxisOrder(origin: number, limit: number): number[] {
    const predicates = this.positionalPredicates;
    if (predicates.length === 0) return this.readAxis(origin, limit);
    let nodes = this.selectByPosition(origin, predicates[0]);
    for (let index = 1; index < predicates.length; index++) {
      nodes = applyPredicate(nodes, predicates[index]);
    }
    return nodes;
  }

  private selectByPosition(origin: number, predicate: Predicate): number[] {
    if (predicate.kind !== 'range') {
      return applyPredicate(this.readAxis(origin, NO_LIMIT), predicate);
    }
    const view = this.findIndexedView(origin);
    if (view) return sliceView(view, predicate.getRange(view.size));
    const nodes = this.scanAxis(origin, predicate.maxEnd);
    const { start, end } = predicate.getRange(nodes.length);
    return nodes.copyNodes(start, end);
  }

  private readAxis(origin: number, limit: number): number[] {
    const view = this.findIndexedView(origin);
    if (view) return sliceView(view, { start: 0, end: limit });
    return this.scanAxis(origin, limit).copyNodes();
  }

  private scanAxis(origin: number, limit: number): NodeBuffer {
    const { output } = this.scanner;
    output.length = 0;
    if (this.matcher.matchesNothing) return output;
    const cost = this.scanner.scanAxis(this.axis, origin, limit);
    // A short scan still counts, or nested predicates could repeat it exponentially often.
    if (cost > 0) this.scanCost += Math.max(1, cost - LOOKUP_COST);
    return output;
  }

  /** Null for as long as scanning is cheaper. */
  private findIndexedView(origin: number): AxisView | null {
    if (this.scanCost <= INDEXING_COST * this.document.rowCount) return null;
    this.index ??= new AxisIndex(this.document, this.findCandidates());
    const view = this.index.getView(this.axis, origin);
    const includesOrigin = this.axis.endsWith('-or-self') && this.scanner.acceptsNode(origin);
    return includesOrigin ? prependNode(origin, view) : view;
  }
}
