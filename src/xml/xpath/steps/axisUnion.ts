import { NO_NODE } from '../../nodeTable';
import { type NodeSet, toNodeSet } from '../nodeSet';
import type { Axis } from '../syntax/syntaxTree';
import type { XPathDocument } from '../xpathDocument';
import type { AxisScanner } from './axisScanner';

type ScanPlan = readonly [axis: Axis, origins: readonly number[]];

function keepOutermostNodes(document: XPathDocument, nodes: NodeSet): number[] {
  let coveredEnd = 0;
  return nodes.filter(node => {
    if (node < coveredEnd) return false;
    coveredEnd = document.getSubtreeEnd(node);
    return true;
  });
}

function keepFirstOfEachParent(document: XPathDocument, nodes: readonly number[]): number[] {
  const parents = new Set<number>();
  return nodes.filter(node => {
    if (document.isAttribute(node) || parents.has(document.getParent(node))) return false;
    parents.add(document.getParent(node));
    return true;
  });
}

function collectParents(document: XPathDocument, nodes: NodeSet): NodeSet {
  const parents: number[] = [];
  let previous = NO_NODE;
  for (const node of nodes) {
    const parent = document.getParent(node);
    if (parent !== previous) parents.push(parent);
    previous = parent;
  }
  return toNodeSet(parents);
}

/** Each walk stops where it joins the walk before it. */
function collectAncestors(document: XPathDocument, nodes: NodeSet): number[] {
  const ancestors: number[] = [];
  let previous = NO_NODE;
  for (const parent of collectParents(document, nodes)) {
    for (let row = parent; row > previous; row = document.getParent(row)) ancestors.push(row);
    previous = parent;
  }
  return ancestors;
}

function findMinimum(nodes: NodeSet, getKey: (node: number) => number): number {
  return nodes.reduce((best, node) => (getKey(node) < getKey(best) ? node : best));
}

/** Scans that together cover `axis` from all of `nodes`, and do not overlap. */
function planScans(document: XPathDocument, axis: Axis, nodes: NodeSet): ScanPlan {
  switch (axis) {
    case 'descendant':
    case 'descendant-or-self':
      return [axis, keepOutermostNodes(document, nodes)];
    case 'following':
      return [axis, [findMinimum(nodes, node => document.getFollowingStart(node))]];
    case 'preceding':
      return [axis, [findMinimum(nodes, node => -document.getRow(node))]];
    case 'following-sibling':
      return [axis, keepFirstOfEachParent(document, nodes)];
    case 'preceding-sibling':
      return [axis, keepFirstOfEachParent(document, [...nodes].reverse())];
    case 'parent':
      return ['self', collectParents(document, nodes)];
    case 'ancestor':
      return ['self', toNodeSet(collectAncestors(document, nodes))];
    case 'ancestor-or-self':
      return ['self', toNodeSet(collectAncestors(document, nodes).concat(nodes))];
    default:
      return [axis, nodes];
  }
}

/** The union of `axis` from each of `nodes`, which is not empty, in linear time. */
export function scanAxisUnion(
  document: XPathDocument,
  scanner: AxisScanner,
  axis: Axis,
  nodes: NodeSet,
): NodeSet {
  return toNodeSet(scanner.collectNodes(...planScans(document, axis, nodes)));
}
