/** Distinct XPath nodes in ascending numeric order: rows first, then attributes. */
export type NodeSet = readonly number[];

/** A count that no node-set reaches. Unlike Infinity, it stays an unboxed integer. */
export const NO_LIMIT = 2 ** 30 - 1;

/** With at least one node in this many indexes, marking them is quicker than sorting them. */
const MAX_INDEXES_PER_MARK = 64;

function isAscending(nodes: readonly number[]): boolean {
  for (let index = 1; index < nodes.length; index++) {
    if (nodes[index - 1] >= nodes[index]) return false;
  }
  return true;
}

function sortByMarking(nodes: readonly number[], indexCount: number): number[] {
  const marks = new Uint8Array(indexCount);
  for (const node of nodes) marks[node] = 1;
  const sorted: number[] = [];
  for (let node = 0; node < indexCount; node++) if (marks[node] === 1) sorted.push(node);
  return sorted;
}

/** Sorts `nodes` and removes duplicates. It may reorder or return the array itself. */
export function toNodeSet(nodes: number[]): number[] {
  if (isAscending(nodes)) return nodes;
  const indexCount = nodes.reduce((maximum, node) => Math.max(maximum, node)) + 1;
  if (indexCount <= nodes.length * MAX_INDEXES_PER_MARK) return sortByMarking(nodes, indexCount);
  nodes.sort((left, right) => left - right);
  return nodes.filter((node, index) => index === 0 || node !== nodes[index - 1]);
}
