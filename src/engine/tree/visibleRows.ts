import { DOCUMENT_NODE, NO_NODE, NodeKind, type NodeTable } from '../../xml/nodeTable';
import { createAnchor, findAnchoredNode } from '../nodeAnchor';
import { CHILD_PAGE_SIZE, type TreeExpansion } from './treeExpansion';

/** Counts the children of `parent` that the tree shows, up to the index `end`. */
export function countVisibleChildren(
  table: NodeTable,
  parent: number,
  end: number = table.getSubtreeEnd(parent),
): number {
  let count = 0;
  for (let child = parent + 1; child < end; child = table.getSubtreeEnd(child)) {
    if (table.getKind(child) !== NodeKind.Whitespace) count++;
  }
  return count;
}

interface OpenParent {
  readonly node: number;
  readonly subtreeEnd: number;
  remainingChildCount: number;
}

/** The rows that one expansion of one node table shows, in order. */
export class VisibleRows {
  count = 0;
  /** The node of each row. A "show more" row holds the bitwise complement of its parent. */
  readonly nodes: Int32Array;
  readonly depths: Uint16Array;
  private readonly toggledNodes: Set<number>;
  private readonly childLimits: Map<number, number>;

  constructor(
    private readonly table: NodeTable,
    private readonly expansion: TreeExpansion,
  ) {
    this.toggledNodes = new Set(expansion.toggled.map(anchor => findAnchoredNode(table, anchor)));
    this.childLimits = new Map(
      expansion.childLimits.map(entry => [findAnchoredNode(table, entry), entry.limit]),
    );
    this.nodes = new Int32Array(table.nodeCount);
    this.depths = new Uint16Array(table.nodeCount);
    this.collectRows();
  }

  isExpanded(element: number): boolean {
    return this.isExpandedByDefault(element) !== this.toggledNodes.has(element);
  }

  /** -1 if `node` is hidden. */
  findRowIndex(node: number): number {
    return this.nodes.subarray(0, this.count).indexOf(node);
  }

  /** The nearest expansion in which `node` is visible. */
  createRevealingExpansion(node: number): TreeExpansion {
    const { table } = this;
    const toggledNodes = new Set(this.toggledNodes);
    const childLimits = new Map(this.childLimits);
    for (
      let child = node;
      table.getParent(child) !== DOCUMENT_NODE;
      child = table.getParent(child)
    ) {
      const parent = table.getParent(child);
      if (this.isExpandedByDefault(parent)) toggledNodes.delete(parent);
      else toggledNodes.add(parent);
      const childIndex = countVisibleChildren(table, parent, child);
      if (childIndex >= this.getChildLimit(parent))
        childLimits.set(parent, childIndex + CHILD_PAGE_SIZE);
    }
    toggledNodes.delete(NO_NODE);
    childLimits.delete(NO_NODE);
    return {
      mode: this.expansion.mode,
      toggled: Array.from(toggledNodes, toggled => createAnchor(table, toggled)),
      childLimits: Array.from(childLimits, ([parent, limit]) => ({
        ...createAnchor(table, parent),
        limit,
      })),
    };
  }

  private isExpandedByDefault(element: number): boolean {
    switch (this.expansion.mode) {
      case 'all':
        return true;
      case 'none':
        return false;
      case 'root':
        return element === this.table.rootElement;
      case 'branches':
        return this.table.hasChildElement(element);
    }
  }

  getChildLimit(element: number): number {
    return this.childLimits.get(element) ?? CHILD_PAGE_SIZE;
  }

  private collectRows(): void {
    const { table, nodes, depths } = this;
    const parents: OpenParent[] = [
      { node: DOCUMENT_NODE, subtreeEnd: table.nodeCount, remainingChildCount: table.nodeCount },
    ];
    let node = DOCUMENT_NODE + 1;
    while (node < table.nodeCount) {
      const parent = parents[parents.length - 1];
      if (node >= parent.subtreeEnd) {
        parents.pop();
      } else if (table.getKind(node) === NodeKind.Whitespace) {
        node++;
      } else {
        const isPastLimit = parent.remainingChildCount-- === 0;
        const subtreeEnd = table.getSubtreeEnd(node);
        depths[this.count] = parents.length - 1;
        nodes[this.count++] = isPastLimit ? ~parent.node : node;
        if (isPastLimit) {
          node = parent.subtreeEnd;
        } else if (subtreeEnd > node + 1 && this.isExpanded(node)) {
          parents.push({ node, subtreeEnd, remainingChildCount: this.getChildLimit(node) });
          node++;
        } else {
          node = subtreeEnd;
        }
      }
    }
  }
}
