import { getOrInsert } from '../collections';
import { hasTextChild } from '../edits/structureEdits';
import { NodeKind, type NodeTable } from '../nodeTable';

export const NO_COLUMN = -1;

/** A relative path from a record to an element or an attribute. Records share their paths. */
export class RecordPath {
  columnIndex = NO_COLUMN;
  private elements: Map<string, RecordPath> | null = null;
  private attributes: Map<string, RecordPath> | null = null;

  /** `title` is empty for the path of the record itself. */
  constructor(readonly title: string) {}

  getElementPath(name: string): RecordPath {
    this.elements ??= new Map();
    return getOrInsert(this.elements, name, () => this.appendStep(name));
  }

  getAttributePath(name: string): RecordPath {
    this.attributes ??= new Map();
    return getOrInsert(this.attributes, name, () => this.appendStep(`@${name}`));
  }

  private appendStep(step: string): RecordPath {
    return new RecordPath(this.title === '' ? step : `${this.title}/${step}`);
  }
}

type ValueVisitor = (path: RecordPath, value: string) => void;

/** Reads the attributes and leaves of records, each with its path. */
export class RecordReader {
  private readonly recordPath = new RecordPath('');
  private readonly namePath = new RecordPath('#name');
  private readonly textPath = new RecordPath('#text');

  /** With `includesName`, the first value of a record is its element name. */
  constructor(
    private readonly table: NodeTable,
    private readonly includesName: boolean,
  ) {}

  /** Calls `visit` for each value of `record`, in document order. */
  readValues(record: number, visit: ValueVisitor): void {
    const { table, recordPath } = this;
    const recordEnd = table.getSubtreeEnd(record);
    if (this.includesName) visit(this.namePath, table.getName(record).qualifiedName);
    this.readAttributes(record, recordPath, visit);
    if (hasTextChild(table, record)) visit(this.textPath, table.getTextContent(record).trim());

    const ancestors = [{ path: recordPath, end: recordEnd }];
    for (let node = record + 1; node < recordEnd; node++) {
      if (table.getKind(node) !== NodeKind.Element) continue;
      while (ancestors[ancestors.length - 1].end <= node) ancestors.pop();
      const parentPath = ancestors[ancestors.length - 1].path;
      const path = parentPath.getElementPath(table.getName(node).qualifiedName);
      const end = table.getSubtreeEnd(node);
      const attributeCount = this.readAttributes(node, path, visit);
      if (hasTextChild(table, node)) {
        // Mixed content is one value: its inline elements get no columns.
        visit(path, table.getTextContent(node).trim());
        node = end - 1;
      } else if (table.hasChildElement(node)) {
        ancestors.push({ path, end });
      } else if (attributeCount === 0) {
        visit(path, '');
      }
    }
  }

  /** Returns the number of attributes visited. */
  private readAttributes(element: number, path: RecordPath, visit: ValueVisitor): number {
    const { table } = this;
    const end = table.getAttributeEnd(element);
    let count = 0;
    for (let attribute = table.getFirstAttribute(element); attribute < end; attribute++) {
      if (table.isNamespaceDeclaration(attribute)) continue;
      const name = table.getAttributeName(attribute).qualifiedName;
      visit(path.getAttributePath(name), table.getAttributeValue(attribute));
      count++;
    }
    return count;
  }
}
