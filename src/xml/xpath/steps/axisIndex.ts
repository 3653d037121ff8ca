import { getOrInsert } from '../../collections';
import { findLastIndexAtMost, findPartitionPoint } from '../../binarySearch';
import type { Axis } from '../syntax/syntaxTree';
import type { XPathDocument } from '../xpathDocument';

/** The nodes on an axis from one node, in the order of the axis, without listing them. */
export interface AxisView {
  readonly size: number;
  getNode(index: number): number;
}

/** How the candidates are nested in each other. */
interface Nesting {
  /** `levels[depth]` lists the candidates that have `depth` candidates as ancestors. */
  readonly levels: readonly number[][];
  /** For each entry of `levels`, the number of candidates on its preceding axis. */
  readonly precedingCounts: readonly number[][];
  readonly sortedSubtreeEnds: readonly number[];
}

function countBelow(sortedValues: readonly number[], bound: number): number {
  return findLastIndexAtMost(sortedValues, bound - 1) + 1;
}

function createRangeView(rows: readonly number[], start: number, end: number): AxisView {
  const first = countBelow(rows, start);
  return { size: countBelow(rows, end) - first, getNode: index => rows[first + index] };
}

function computeNesting(document: XPathDocument, candidates: readonly number[]): Nesting {
  const levels: number[][] = [];
  const precedingCounts: number[][] = [];
  const closedEnds: number[] = [];
  const openEnds: number[] = [];
  let depth = 0;
  for (const row of candidates) {
    while (depth > 0 && openEnds[depth - 1] <= row) closedEnds.push(openEnds[--depth]);
    (levels[depth] ??= []).push(row);
    (precedingCounts[depth] ??= []).push(closedEnds.length);
    openEnds[depth++] = document.getSubtreeEnd(row);
  }
  while (depth > 0) closedEnds.push(openEnds[--depth]);
  return { levels, precedingCounts, sortedSubtreeEnds: closedEnds };
}

/** Finds by binary search which of `candidates`, rows in document order, are on an axis. */
export class AxisIndex {
  private childrenByParent: Map<number, number[]> | null = null;
  private nesting: Nesting | null = null;

  constructor(
    private readonly document: XPathDocument,
    private readonly candidates: readonly number[],
  ) {}

  /** For an or-self axis, the view leaves out `node` itself. */
  getView(axis: Axis, node: number): AxisView {
    const { document, candidates } = this;
    switch (axis) {
      case 'child':
        return createRangeView(this.getChildren(node), 0, document.rowCount);
      case 'descendant':
      case 'descendant-or-self':
        return createRangeView(candidates, node + 1, document.getSubtreeEnd(node));
      case 'following':
        return createRangeView(candidates, document.getFollowingStart(node), document.rowCount);
      case 'following-sibling':
        return createRangeView(this.getSiblings(node), node + 1, document.rowCount);
      case 'preceding-sibling':
        return this.getPrecedingSiblingView(node);
      case 'ancestor':
      case 'ancestor-or-self':
        return this.getEnclosingView(document.getParent(node));
      case 'preceding':
        return this.getPrecedingView(document.getRow(node));
      default:
        throw new RangeError(`The ${axis} axis has no index.`);
    }
  }

  private getChildren(parent: number): readonly number[] {
    if (!this.childrenByParent) {
      this.childrenByParent = new Map();
      for (const row of this.candidates) {
        getOrInsert(this.childrenByParent, this.document.getParent(row), () => []).push(row);
      }
    }
    return this.childrenByParent.get(parent) ?? [];
  }

  private getSiblings(node: number): readonly number[] {
    return this.document.isAttribute(node) ? [] : this.getChildren(this.document.getParent(node));
  }

  private getPrecedingSiblingView(node: number): AxisView {
    const siblings = this.getSiblings(node);
    const size = countBelow(siblings, node);
    return { size, getNode: index => siblings[size - 1 - index] };
  }

  private getNesting(): Nesting {
    return (this.nesting ??= computeNesting(this.document, this.candidates));
  }

  private countPreceding(row: number): number {
    return countBelow(this.getNesting().sortedSubtreeEnds, row + 1);
  }

  /** The number of candidates that are `row` or an ancestor of it. */
  private countEnclosing(row: number): number {
    return countBelow(this.candidates, row + 1) - this.countPreceding(row);
  }

  private getEnclosingView(row: number): AxisView {
    const { levels } = this.getNesting();
    const size = this.countEnclosing(row);
    const getNode = (index: number): number => {
      const level = levels[size - 1 - index];
      return level[findLastIndexAtMost(level, row)];
    };
    return { size, getNode };
  }

  /** The candidates up to `row` are its preceding axis, interleaved with those that enclose it. */
  private getPrecedingView(row: number): AxisView {
    const size = this.countPreceding(row);
    const enclosingCount = this.countEnclosing(row);
    const getNode = (index: number): number => {
      const rank = size - 1 - index;
      return this.candidates[rank + this.countEnclosingBefore(row, enclosingCount, rank)];
    };
    return { size, getNode };
  }

  /** How many candidates that enclose `row` have at most `rank` preceding candidates. */
  private countEnclosingBefore(row: number, enclosingCount: number, rank: number): number {
    const { levels, precedingCounts } = this.getNesting();
    return findPartitionPoint(
      enclosingCount,
      depth => precedingCounts[depth][findLastIndexAtMost(levels[depth], row)] > rank,
    );
  }
}
