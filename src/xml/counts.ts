import { NodeKind, type NodeTable } from './nodeTable';

export interface NodeCounts {
  /** Every node but whitespace-only text. */
  readonly nodes: number;
  readonly elements: number;
  /** Every attribute but namespace declarations. */
  readonly attributes: number;
}

/** Counts the attributes from `first` to `end`, exclusive, that are not namespace declarations. */
export function countAttributes(table: NodeTable, first: number, end: number): number {
  let count = 0;
  for (let attribute = first; attribute < end; attribute++) {
    if (!table.isNamespaceDeclaration(attribute)) count++;
  }
  return count;
}

export function countNodes(table: NodeTable): NodeCounts {
  let nodes = 0;
  let elements = 0;
  for (let node = 1; node < table.nodeCount; node++) {
    const kind = table.getKind(node);
    if (kind !== NodeKind.Whitespace) nodes++;
    if (kind === NodeKind.Element) elements++;
  }
  const attributes = countAttributes(table, 0, table.getAttributeEnd(table.nodeCount - 1));
  return { nodes, elements, attributes };
}
