import { NodeKind, type NodeTable, type XmlName } from '../../nodeTable';
import { getNamespaceKey, getPrefixBindings } from '../prefixBindings';
import type { Axis, NameTest, NodeTest, NodeType } from '../syntax/syntaxTree';
import { isTextNodeStart } from '../textNodes';
import { createUnknownNameError } from '../xpathError';

const NO_NAME_ID = -1;

// A kind mask has a bit for each NodeKind, and the next bit for attributes.
const ELEMENT_MASK = 1 << NodeKind.Element;
const TEXT_MASK = (1 << NodeKind.Text) | (1 << NodeKind.Whitespace) | (1 << NodeKind.Cdata);
const ATTRIBUTE_MASK = 2 << NodeKind.ProcessingInstruction;
const KIND_MASKS: Record<NodeType, number> = {
  node: ~0,
  text: TEXT_MASK,
  comment: 1 << NodeKind.Comment,
  'processing-instruction': 1 << NodeKind.ProcessingInstruction,
};

function resolvePrefix(table: NodeTable, { prefix, start }: NameTest): string {
  const bindings = getPrefixBindings(table);
  const namespaceKey = bindings.get(prefix);
  if (namespaceKey !== undefined) return namespaceKey;
  const message = `The document has no prefix "${prefix}".`;
  throw createUnknownNameError(message, prefix, bindings.keys(), start);
}

/** The names of the document that pass `test`, or null if it accepts any name. */
function findMatchingNames(table: NodeTable, axis: Axis, test: NodeTest): XmlName[] | null {
  if (test.kind !== 'name') {
    const { target } = test;
    return target === undefined ? null : table.names.filter(name => name.qualifiedName === target);
  }
  const { prefix, localName } = test;
  const isWildcard = localName === '*';
  if (isWildcard && prefix === '') return null;
  const namespaceKey = axis === 'attribute' && prefix === '' ? '' : resolvePrefix(table, test);
  return table.names.filter(
    name => (isWildcard || name.localName === localName) && getNamespaceKey(name) === namespaceKey,
  );
}

/** A node test, resolved against one document so that it compares only integers. */
export class NodeMatcher {
  /** True when the document has no name that passes the test. */
  readonly matchesNothing: boolean;
  // The columns are held directly because this class is the inner loop of every query.
  private readonly rowKinds: Uint8Array;
  private readonly rowNameIds: Int32Array;
  private readonly kindMask: number;
  private readonly acceptsAnyName: boolean;
  // Nearly every test has one name, which needs no set lookup.
  private readonly firstNameId: number;
  private readonly nameIds: ReadonlySet<number> | null;

  constructor(
    private readonly table: NodeTable,
    axis: Axis,
    test: NodeTest,
  ) {
    const principalMask = axis === 'attribute' ? ATTRIBUTE_MASK : ELEMENT_MASK;
    const names = findMatchingNames(table, axis, test);
    this.rowKinds = table.nodes.kinds;
    this.rowNameIds = table.nodes.nameIds;
    this.matchesNothing = names?.length === 0;
    this.kindMask = test.kind === 'name' ? principalMask : KIND_MASKS[test.kind];
    this.acceptsAnyName = names === null;
    this.firstNameId = names?.[0]?.id ?? NO_NAME_ID;
    this.nameIds = names && names.length > 1 ? new Set(names.map(name => name.id)) : null;
  }

  matchesRow(row: number): boolean {
    const kindBit = (1 << this.rowKinds[row]) & this.kindMask;
    if (kindBit === 0) return false;
    if ((kindBit & TEXT_MASK) !== 0) return isTextNodeStart(this.table, row);
    return this.matchesName(this.rowNameIds[row]);
  }

  /** Skips the rows from `start` that one comparison rules out. Returns `end` at most. */
  findPossibleMatch(start: number, end: number): number {
    const { rowKinds, rowNameIds, kindMask, firstNameId } = this;
    let row = start;
    if (this.acceptsAnyName || this.nameIds) {
      while (row < end && ((1 << rowKinds[row]) & kindMask) === 0) row++;
    } else {
      while (row < end && rowNameIds[row] !== firstNameId) row++;
    }
    return row;
  }

  matchesAttribute(attribute: number): boolean {
    return (
      (this.kindMask & ATTRIBUTE_MASK) !== 0 &&
      this.matchesName(this.table.getAttributeNameId(attribute)) &&
      !this.table.isNamespaceDeclaration(attribute)
    );
  }

  private matchesName(nameId: number): boolean {
    return nameId === this.firstNameId || this.acceptsAnyName || this.nameIds?.has(nameId) === true;
  }
}
