import { NodeKind, type NodeTable } from '../../xml/nodeTable';
import type { IdentityPath, NameTest } from '../components';
import type { ExpandedName } from '../names';

export function matchesNameTest(test: NameTest, name: ExpandedName): boolean {
  return (
    (test.localName === null || test.localName === name.localName) &&
    (test.namespaceUri === null || test.namespaceUri === name.namespaceUri)
  );
}

/** The elements that the steps of `path` reach from `origin`, in document order. */
export function selectElements(table: NodeTable, origin: number, path: IdentityPath): number[] {
  if (path.isDescendant) return selectDescendants(table, origin, path.steps);
  let elements = [origin];
  for (const step of path.steps) elements = selectChildren(table, elements, step);
  return elements;
}

function matchesElement(table: NodeTable, node: number, test: NameTest): boolean {
  return table.getKind(node) === NodeKind.Element && matchesNameTest(test, table.getName(node));
}

function selectChildren(table: NodeTable, parents: readonly number[], test: NameTest): number[] {
  const children: number[] = [];
  for (const parent of parents) {
    const end = table.getSubtreeEnd(parent);
    for (let child = parent + 1; child < end; child = table.getSubtreeEnd(child)) {
      if (matchesElement(table, child, test)) children.push(child);
    }
  }
  return children;
}

function selectDescendants(table: NodeTable, origin: number, steps: readonly NameTest[]): number[] {
  const elements: number[] = [];
  const end = table.getSubtreeEnd(origin);
  for (let node = origin; node < end; node++) {
    if (table.getKind(node) !== NodeKind.Element) continue;
    let ancestor = node;
    let stepIndex = steps.length - 1;
    while (
      stepIndex >= 0 &&
      ancestor !== origin &&
      matchesElement(table, ancestor, steps[stepIndex])
    ) {
      ancestor = table.getParent(ancestor);
      stepIndex--;
    }
    if (stepIndex < 0) elements.push(node);
  }
  return elements;
}
