export enum NodeKind {
  Document,
  Element,
  Text,
  /** Whitespace-only text. XPath and validation see it; the tree neither shows nor counts it. */
  Whitespace,
  Cdata,
  Comment,
  ProcessingInstruction,
}

export enum NodeFlag {
  /** Came, wholly or partly, from an entity that holds markup. */
  FromEntity = 1,
  DeclaresNamespace = 2,
}

export enum AttributeFlag {
  NamespaceDeclaration = 1,
  /** Supplied by the DTD. */
  Defaulted = 2,
  /** Declared with a type other than CDATA, so its spaces are collapsed. */
  Tokenized = 4,
  /** Declared with the type ID. */
  Id = 8,
  /** A namespace declaration without an error. */
  BindsPrefix = 16,
}

export const DOCUMENT_NODE = 0;
export const NO_NODE = -1;
export const NO_ATTRIBUTE = -1;

function growInt32Array(column: Int32Array): Int32Array {
  const grown = new Int32Array(column.length * 2);
  grown.set(column);
  return grown;
}

function growUint8Array(column: Uint8Array): Uint8Array {
  const grown = new Uint8Array(column.length * 2);
  grown.set(column);
  return grown;
}

/** The storage of the nodes: a typed array for each field and a row for each node. */
export class NodeColumns {
  count = 0;
  kinds: Uint8Array;
  nameIds: Int32Array;
  parents: Int32Array;
  subtreeEnds: Int32Array;
  starts: Int32Array;
  ends: Int32Array;
  /** The number of attributes up to and including the row. */
  attributeEnds: Int32Array;
  flags: Uint8Array;
  /** The source of each node from an entity, since its range covers only the reference. */
  readonly entitySources: string[] = [];

  constructor(capacity: number) {
    this.kinds = new Uint8Array(capacity);
    this.nameIds = new Int32Array(capacity);
    this.parents = new Int32Array(capacity);
    this.subtreeEnds = new Int32Array(capacity);
    this.starts = new Int32Array(capacity);
    this.ends = new Int32Array(capacity);
    this.attributeEnds = new Int32Array(capacity);
    this.flags = new Uint8Array(capacity);
  }

  addRow(kind: NodeKind, parent: number, start: number, end: number, attributeEnd: number): number {
    const node = this.count++;
    if (node === this.kinds.length) this.growColumns();
    this.kinds[node] = kind;
    this.parents[node] = parent;
    this.subtreeEnds[node] = node + 1;
    this.starts[node] = start;
    this.ends[node] = end;
    this.attributeEnds[node] = attributeEnd;
    return node;
  }

  private growColumns(): void {
    this.kinds = growUint8Array(this.kinds);
    this.nameIds = growInt32Array(this.nameIds);
    this.parents = growInt32Array(this.parents);
    this.subtreeEnds = growInt32Array(this.subtreeEnds);
    this.starts = growInt32Array(this.starts);
    this.ends = growInt32Array(this.ends);
    this.attributeEnds = growInt32Array(this.attributeEnds);
    this.flags = growUint8Array(this.flags);
  }
}

/** The storage of the attributes, in document order. */
export class AttributeColumns {
  count = 0;
  flags: Uint8Array;
  nameIds: Int32Array;
  nameStarts: Int32Array;
  valueStarts: Int32Array;
  valueEnds: Int32Array;
  /** The undecoded value of each attribute that came from an entity or from the DTD. */
  readonly indirectValues: string[] = [];

  constructor(capacity: number) {
    this.flags = new Uint8Array(capacity);
    this.nameIds = new Int32Array(capacity);
    this.nameStarts = new Int32Array(capacity);
    this.valueStarts = new Int32Array(capacity);
    this.valueEnds = new Int32Array(capacity);
  }

  addRow(nameStart: number, valueStart: number, valueEnd: number): number {
    const attribute = this.count++;
    if (attribute === this.flags.length) this.growColumns();
    this.nameStarts[attribute] = nameStart;
    this.valueStarts[attribute] = valueStart;
    this.valueEnds[attribute] = valueEnd;
    return attribute;
  }

  private growColumns(): void {
    this.flags = growUint8Array(this.flags);
    this.nameIds = growInt32Array(this.nameIds);
    this.nameStarts = growInt32Array(this.nameStarts);
    this.valueStarts = growInt32Array(this.valueStarts);
    this.valueEnds = growInt32Array(this.valueEnds);
  }
}
