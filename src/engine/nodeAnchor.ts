import { NO_NODE, type NodeTable } from '../xml/nodeTable';

/** Names a node in a way that the app can carry through edits, unlike a row index. */
export interface NodeAnchor {
  readonly start: number;
  /** Tells apart the nodes of one entity reference, which all have its range. Otherwise 0. */
  readonly ordinal: number;
}

export function createAnchor(table: NodeTable, node: number): NodeAnchor {
  const start = table.getStart(node);
  return { start, ordinal: node - table.findLastNodeBefore(start) - 1 };
}

/** NO_NODE if an edit has removed the node. */
export function findAnchoredNode(table: NodeTable, { start, ordinal }: NodeAnchor): number {
  const node = table.findLastNodeBefore(start) + 1 + ordinal;
  return node < table.nodeCount && table.getStart(node) === start ? node : NO_NODE;
}

export function areAnchorsEqual(left: NodeAnchor | null, right: NodeAnchor): boolean {
  return left?.start === right.start && left.ordinal === right.ordinal;
}
