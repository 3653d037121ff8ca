import { type AttributeColumns, type NodeColumns, NodeFlag } from '../nodeColumns';
import { DOCUMENT_NODE, NO_NODE, NodeKind, type NodeTable } from '../nodeTable';
import type { Scanner } from './scanner';

/** Appends rows to the node table. The offsets that it takes are in the scanner's current input. */
export class TreeBuilder {
  openElement = DOCUMENT_NODE;
  private readonly nodes: NodeColumns;
  private readonly attributes: AttributeColumns;
  /** Where each open element that came from an entity starts in the replacement text. */
  private readonly entityElementStarts: number[] = [];
  /** The first row after the most recent start or end of an entity. */
  private nodeAfterEntityBoundary = NO_NODE;

  constructor(
    private readonly table: NodeTable,
    private readonly scanner: Scanner,
  ) {
    this.nodes = table.nodes;
    this.attributes = table.attributes;
  }

  get nextNode(): number {
    return this.nodes.count;
  }

  startElement(start: number): number {
    const element = this.addLeaf(NodeKind.Element, start, start);
    if (this.openElement === DOCUMENT_NODE) this.table.rootElement = element;
    this.openElement = element;
    return element;
  }

  /** Ends the open element at the scanner's offset. */
  endElement(): void {
    const { nodes, scanner, openElement } = this;
    if (scanner.entityDepth === 0) nodes.ends[openElement] = scanner.offset;
    else this.endEntityElement();
    nodes.subtreeEnds[openElement] = nodes.count;
    this.openElement = nodes.parents[openElement];
  }

  addLeaf(kind: NodeKind, start: number, end: number): number {
    const node = this.nodes.addRow(kind, this.openElement, start, end, this.attributes.count);
    if (this.scanner.entityDepth > 0) this.markEntityNode(node, start, end);
    return node;
  }

  addText(kind: NodeKind, start: number, end: number): void {
    if (this.nodes.count === this.nodeAfterEntityBoundary)
      this.addTextAfterEntityBoundary(kind, start, end);
    else this.addLeaf(kind, start, end);
  }

  markEntityBoundary(): void {
    this.nodeAfterEntityBoundary = this.nodes.count;
  }

  /** Extends the document, and each element that an error left open, to the end of the text. */
  finishTable(): void {
    const { nodes } = this;
    for (let node = this.openElement; node !== NO_NODE; node = nodes.parents[node]) {
      nodes.subtreeEnds[node] = nodes.count;
      nodes.ends[node] = this.table.text.length;
    }
  }

  /** Text on both sides of an entity boundary becomes one node. */
  private addTextAfterEntityBoundary(kind: NodeKind, start: number, end: number): void {
    const previous = this.nodes.count - 1;
    if (this.isTextOfOpenElement(previous)) {
      if (kind === NodeKind.Text) this.nodes.kinds[previous] = kind;
      this.appendEntitySource(previous, this.table.getSource(previous), start, end);
    } else {
      this.addLeaf(kind, start, end);
    }
  }

  private markEntityNode(node: number, start: number, end: number): void {
    if (this.nodes.kinds[node] === NodeKind.Element) this.entityElementStarts.push(start);
    this.nodes.starts[node] = this.scanner.getDocumentRange(start, end).start;
    this.appendEntitySource(node, '', start, end);
  }

  private endEntityElement(): void {
    const { text, offset } = this.scanner;
    this.nodes.entitySources[this.openElement] = text.slice(this.entityElementStarts.pop(), offset);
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
