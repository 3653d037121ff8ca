import { type NodeColumns, NodeFlag } from '../nodeColumns';
import { DOCUMENT_NODE, NO_NODE, NodeKind, type NodeTable } from '../nodeTable';
import type { Scanner } from './scanner';

/** Appends rows to the node table. The offsets that it takes are in the scanner's current input. */
export class TreeBuilder {
  openElement = DOCUMENT_NODE;
  private readonly nodes: NodeColumns;
  /** Where each open element that came from an entity starts in the replacement text. */
  private readonly entityElementStarts: number[] = [];
  /** The last row before the most recent start or end of an entity. */
  private nodeBeforeEntityBoundary = NO_NODE;

  constructor(
    private readonly table: NodeTable,
    private readonly scanner: Scanner,
  ) {
    this.nodes = table.nodes;
  }

  get nextNode(): number {
    return this.nodes.count;
  }

  startElement(start: number): void {
    const element = this.addLeaf(NodeKind.Element, start, start);
    if (this.scanner.entityDepth > 0) this.entityElementStarts.push(start);
    if (this.openElement === DOCUMENT_NODE) this.table.rootElement = element;
    this.openElement = element;
  }

  /** Ends the open element at the scanner's offset. */
  endElement(): void {
    const { nodes, scanner, openElement } = this;
    if (scanner.entityDepth === 0) {
      nodes.ends[openElement] = scanner.offset;
    } else {
      const start = this.entityElementStarts.pop();
      nodes.entitySources[openElement] = scanner.text.slice(start, scanner.offset);
    }
    nodes.subtreeEnds[openElement] = nodes.count;
    this.openElement = nodes.parents[openElement];
  }

  addLeaf(kind: NodeKind, start: number, end: number): number {
    const node = this.nodes.addRow(kind, this.openElement, start, end, this.table.attributes.count);
    if (this.scanner.entityDepth > 0) {
      this.nodes.starts[node] = this.scanner.getDocumentRange(start, end).start;
      this.appendEntitySource(node, '', start, end);
    }
    return node;
  }

  /** Text on both sides of an entity boundary becomes one node. */
  addText(kind: NodeKind, start: number, end: number): void {
    const previous = this.nodes.count - 1;
    if (previous === this.nodeBeforeEntityBoundary && this.isTextOfOpenElement(previous)) {
      if (kind === NodeKind.Text) this.nodes.kinds[previous] = kind;
      this.appendEntitySource(previous, this.table.getSource(previous), start, end);
    } else {
      this.addLeaf(kind, start, end);
    }
  }

  markEntityBoundary(): void {
    this.nodeBeforeEntityBoundary = this.nodes.count - 1;
  }

  /** Extends the document, and each element that an error left open, to the end of the text. */
  finishTable(): void {
    const { nodes } = this;
    for (let node = this.openElement; node !== NO_NODE; node = nodes.parents[node]) {
      nodes.subtreeEnds[node] = nodes.count;
      nodes.ends[node] = this.table.text.length;
    }
  }

  private isTextOfOpenElement(node: number): boolean {
    const kind = this.table.getKind(node);
    const isText = kind === NodeKind.Text || kind === NodeKind.Whitespace;
    return isText && this.table.getParent(node) === this.openElement;
  }

  private appendEntitySource(node: number, source: string, start: number, end: number): void {
    const { nodes, scanner } = this;
    nodes.entitySources[node] = source + scanner.text.slice(start, end);
    nodes.flags[node] |= NodeFlag.FromEntity;
    nodes.ends[node] = scanner.getDocumentRange(start, end).end;
  }
}
