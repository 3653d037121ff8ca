import { NodeKind, type NodeTable } from '../nodeTable';

// XPath 1.0 section 5.7: adjacent text and CDATA rows are one text node, which is never empty.
// The first row of the run represents it.

/** Whether `node`, which is character data, continues the run of the row before it. */
export function isTextContinuation(table: NodeTable, node: number): boolean {
  return table.isCharacterData(node - 1) && table.getParent(node - 1) === table.getParent(node);
}

/** The index after the last row of the run that contains `node`. */
export function findTextRunEnd(table: NodeTable, node: number): number {
  const parentEnd = table.getSubtreeEnd(table.getParent(node));
  let end = node + 1;
  while (end < parentEnd && table.isCharacterData(end)) end++;
  return end;
}

/** The decoded text from `node` to the end of its run. */
export function getTextRunValue(table: NodeTable, node: number): string {
  const end = findTextRunEnd(table, node);
  let value = table.getValue(node);
  for (let row = node + 1; row < end; row++) value += table.getValue(row);
  return value;
}

/** Whether `node`, which is character data, represents a text node. */
export function isTextNodeStart(table: NodeTable, node: number): boolean {
  if (isTextContinuation(table, node)) return false;
  return table.getKind(node) !== NodeKind.Cdata || getTextRunValue(table, node) !== '';
}
