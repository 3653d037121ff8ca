import { DOCUMENT_NODE, NO_NODE, type NodeTable } from '../../nodeTable';
import { NO_LIMIT } from '../nodeSet';
import type { Axis } from '../syntax/syntaxTree';
import type { XPathDocument } from '../xpathDocument';
import { NodeBuffer } from './nodeBuffer';
import type { NodeMatcher } from './nodeMatcher';
import type { NodeCondition } from './predicate';

/** Walks axes over the node table, and collects the nodes that pass `matcher` and `condition`. */
export class AxisScanner {
  readonly output = new NodeBuffer();
  private readonly table: NodeTable;

  constructor(
    private readonly document: XPathDocument,
    private readonly matcher: NodeMatcher,
    private readonly condition: NodeCondition | null,
  ) {
    this.table = document.table;
  }

  /**
   * Appends nodes to `output` in the order of `axis`, until its length is `limit`. Returns the
   * cost of the scan: the number of rows visited, on the axes that an index can serve.
   */
  scanAxis(axis: Axis, node: number, limit: number): number {
    const { document } = this;
    switch (axis) {
      case 'child':
        return this.scanSiblings(node + 1, document.getSubtreeEnd(node), limit);
      case 'attribute':
        return this.scanAttributes(node, limit);
      case 'self':
        return this.scanNode(node);
      case 'parent':
        return this.scanNode(document.getParent(node));
      case 'descendant':
        return this.scanRows(node + 1, document.getSubtreeEnd(node), limit);
      case 'descendant-or-self':
        return this.scanNode(node) + this.scanAxis('descendant', node, limit);
      case 'ancestor':
        return this.scanAncestors(node, limit);
      case 'ancestor-or-self':
        return this.scanNode(node) + this.scanAxis('ancestor', node, limit);
      case 'following':
        return this.scanRows(document.getFollowingStart(node), document.rowCount, limit);
      case 'preceding':
        return this.scanPreceding(document.getRow(node), limit);
      case 'following-sibling':
        return this.isChild(node) ? this.scanFollowingSiblings(node, limit) : 0;
      case 'preceding-sibling':
        return this.isChild(node) ? this.scanPrecedingSiblings(node, limit) : 0;
    }
  }

  /** The nodes on `axis` from each of `origins` in turn. */
  collectNodes(axis: Axis, origins: readonly number[]): number[] {
    this.output.length = 0;
    for (const origin of origins) this.scanAxis(axis, origin, NO_LIMIT);
    return this.output.copyNodes();
  }

  acceptsNode(node: number): boolean {
    const { document, matcher, condition } = this;
    if (!document.isAttribute(node)) return this.acceptsRow(node);
    return (
      matcher.matchesAttribute(node - document.rowCount) && (condition === null || condition(node))
    );
  }

  private acceptsRow(row: number): boolean {
    return this.matcher.matchesRow(row) && (this.condition === null || this.condition(row));
  }

  private isChild(node: number): boolean {
    return node !== DOCUMENT_NODE && !this.document.isAttribute(node);
  }

  private scanNode(node: number): number {
    if (node !== NO_NODE && this.acceptsNode(node)) this.output.addNode(node);
    return 0;
  }

  private scanAttributes(element: number, limit: number): number {
    const { document, table } = this;
    if (document.isAttribute(element)) return 0;
    const start = document.rowCount + table.getFirstAttribute(element);
    const end = document.rowCount + table.getAttributeEnd(element);
    for (let node = start; node < end && this.output.length < limit; node++) {
      if (this.acceptsNode(node)) this.output.addNode(node);
    }
    return 0;
  }

  private scanRows(start: number, end: number, limit: number): number {
    let row = start;
    for (; this.output.length < limit; row++) {
      row = this.matcher.findPossibleMatch(row, end);
      if (row >= end) break;
      if (this.acceptsRow(row)) this.output.addNode(row);
    }
    return row - start;
  }

  private scanPreceding(start: number, limit: number): number {
    let row = start - 1;
    for (; row > DOCUMENT_NODE && this.output.length < limit; row--) {
      if (this.table.getSubtreeEnd(row) <= start && this.acceptsRow(row)) this.output.addNode(row);
    }
    return start - row;
  }

  private scanSiblings(first: number, end: number, limit: number): number {
    let cost = 0;
    for (let row = first; row < end && this.output.length < limit; cost++) {
      if (this.acceptsRow(row)) this.output.addNode(row);
      row = this.table.getSubtreeEnd(row);
    }
    return cost;
  }

  private scanFollowingSiblings(child: number, limit: number): number {
    const { table } = this;
    const end = table.getSubtreeEnd(table.getParent(child));
    return this.scanSiblings(table.getSubtreeEnd(child), end, limit);
  }

  private scanPrecedingSiblings(child: number, limit: number): number {
    let cost = 0;
    for (let row = child; this.output.length < limit; cost++) {
      row = this.table.getPreviousSibling(row);
      if (row === NO_NODE) break;
      if (this.acceptsRow(row)) this.output.addNode(row);
    }
    return cost;
  }

  private scanAncestors(node: number, limit: number): number {
    let cost = 0;
    let row = this.document.getParent(node);
    for (; row !== NO_NODE && this.output.length < limit; cost++) {
      if (this.acceptsRow(row)) this.output.addNode(row);
      row = this.table.getParent(row);
    }
    return cost;
  }
}
