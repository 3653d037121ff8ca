import { findWhitespaceEnd } from './characters';
import { getOrInsert } from './collections';
import { decodeReferences, PREDEFINED_ENTITIES } from './escape';
import { findLastIndexAtMost } from './binarySearch';
import { XML_NAMESPACE, type XmlName } from './names';
import {
  AttributeColumns,
  AttributeFlag,
  DOCUMENT_NODE,
  NO_ATTRIBUTE,
  NO_NODE,
  NodeColumns,
  NodeFlag,
  NodeKind,
} from './nodeColumns';
import type { TextRange } from './textChange';

export { DOCUMENT_NODE, NO_ATTRIBUTE, NO_NODE, NodeKind };
export type { XmlName };

// Dense enough that few documents grow their columns. Capacity that is never written costs no memory.
const CHARACTERS_PER_NODE = 7;
const CHARACTERS_PER_ATTRIBUTE = 14;
const MIN_CAPACITY = 16;

/**
 * A parsed document. A node is a row index, and index order is document order. Attributes have
 * their own indexes. The rows hold offsets into `text`; values are decoded on demand.
 */
export class NodeTable {
  readonly text: string;
  /** The first is the name of every node that has none. */
  readonly names: XmlName[] = [
    { id: 0, qualifiedName: '', prefix: '', localName: '', namespaceUri: '' },
  ];
  rootElement = NO_NODE;
  doctypeRange: TextRange | null = null;
  /** The DTD's NDATA entities, which xs:ENTITY values name. */
  readonly unparsedEntityNames = new Set<string>();

  // Written by the parser. Other code uses the methods.
  readonly nodes: NodeColumns;
  readonly attributes: AttributeColumns;
  /** The expansions of the entities without markup, as text and inside an attribute value. */
  readonly textEntityValues = new Map(PREDEFINED_ENTITIES);
  readonly attributeEntityValues = new Map(PREDEFINED_ENTITIES);

  /** Prefix to namespace, for the elements whose declarations have been asked for. */
  private readonly namespaceDeclarations = new Map<number, Map<string, string>>();

  constructor(text: string) {
    this.text = text;
    this.nodes = new NodeColumns(MIN_CAPACITY + Math.floor(text.length / CHARACTERS_PER_NODE));
    this.attributes = new AttributeColumns(
      MIN_CAPACITY + Math.floor(text.length / CHARACTERS_PER_ATTRIBUTE),
    );
    this.nodes.addRow(NodeKind.Document, NO_NODE, 0, text.length, 0);
    this.nodes.flags[DOCUMENT_NODE] = NodeFlag.DeclaresNamespace;
    this.namespaceDeclarations.set(
      DOCUMENT_NODE,
      new Map([
        ['', ''],
        ['xml', XML_NAMESPACE],
      ]),
    );
  }

  get nodeCount(): number {
    return this.nodes.count;
  }

  getKind(node: number): NodeKind {
    return this.nodes.kinds[node];
  }

  getParent(node: number): number {
    return this.nodes.parents[node];
  }

  getFirstChild(node: number): number {
    return this.nodes.subtreeEnds[node] > node + 1 ? node + 1 : NO_NODE;
  }

  getNextSibling(node: number): number {
    if (node === DOCUMENT_NODE) return NO_NODE;
    const { subtreeEnds, parents } = this.nodes;
    return subtreeEnds[node] < subtreeEnds[parents[node]] ? subtreeEnds[node] : NO_NODE;
  }

  getLastChild(node: number): number {
    return this.findChildContaining(node, this.getSubtreeEnd(node) - 1);
  }

  getPreviousSibling(node: number): number {
    return this.findChildContaining(this.getParent(node), node - 1);
  }

  hasChildElement(node: number): boolean {
    const end = this.getSubtreeEnd(node);
    for (let child = node + 1; child < end; child++)
      if (this.getKind(child) === NodeKind.Element) return true;
    return false;
  }

  listChildElements(node: number): number[] {
    const elements: number[] = [];
    const end = this.getSubtreeEnd(node);
    for (let child = node + 1; child < end; child = this.getSubtreeEnd(child)) {
      if (this.getKind(child) === NodeKind.Element) elements.push(child);
    }
    return elements;
  }

  /** The index after the last descendant of `node`. */
  getSubtreeEnd(node: number): number {
    return this.nodes.subtreeEnds[node];
  }

  /** The name of an element, or the target of a processing instruction. Empty for other nodes. */
  getName(node: number): XmlName {
    return this.names[this.nodes.nameIds[node]];
  }

  getNameId(node: number): number {
    return this.nodes.nameIds[node];
  }

  /** The markup of `node` exactly as written, in the document or in the entity that holds it. */
  getSource(node: number): string {
    const { starts, ends, entitySources } = this.nodes;
    return this.isFromEntity(node)
      ? entitySources[node]
      : this.text.slice(starts[node], ends[node]);
  }

  /** The decoded value of a leaf. Empty for an element. */
  getValue(node: number): string {
    switch (this.getKind(node)) {
      case NodeKind.Text:
        return decodeReferences(this.getSource(node), this.textEntityValues);
      case NodeKind.Whitespace:
        return this.getSource(node);
      case NodeKind.Cdata:
        return this.getSource(node).slice('<![CDATA['.length, -']]>'.length);
      case NodeKind.Comment:
        return this.getSource(node).slice('<!--'.length, -'-->'.length);
      case NodeKind.ProcessingInstruction: {
        const source = this.getSource(node);
        const targetEnd = '<?'.length + this.getName(node).qualifiedName.length;
        return source.slice(findWhitespaceEnd(source, targetEnd), -'?>'.length);
      }
      default:
        return '';
    }
  }

  /** True for text, whitespace and CDATA. */
  isCharacterData(node: number): boolean {
    const kind = this.getKind(node);
    return kind === NodeKind.Text || kind === NodeKind.Whitespace || kind === NodeKind.Cdata;
  }

  /** The XPath string value. */
  getTextContent(node: number): string {
    const subtreeEnd = this.getSubtreeEnd(node);
    if (subtreeEnd === node + 1) return this.getValue(node);
    let content = '';
    for (let descendant = node + 1; descendant < subtreeEnd; descendant++) {
      if (this.isCharacterData(descendant)) content += this.getValue(descendant);
    }
    return content;
  }

  /** A node that came from an entity has the range of the outermost reference. */
  getStart(node: number): number {
    return this.nodes.starts[node];
  }

  getEnd(node: number): number {
    return this.nodes.ends[node];
  }

  getRange(node: number): TextRange {
    return { start: this.getStart(node), end: this.getEnd(node) };
  }

  /** The name inside the start tag. */
  getNameRange(element: number): TextRange {
    if (this.isFromEntity(element)) return this.getRange(element);
    const start = this.getStart(element) + 1;
    return { start, end: start + this.getName(element).qualifiedName.length };
  }

  /** The offset after the last attribute written in the start tag, or else after the name. */
  getAttributeListEnd(element: number): number {
    const first = this.getFirstAttribute(element);
    let last = this.getAttributeEnd(element) - 1;
    while (last >= first && this.isAttributeDefaulted(last)) last--;
    return last < first ? this.getNameRange(element).end : this.attributes.valueEnds[last] + 1;
  }

  /**
   * The text between the tags. Null for an empty-element tag or an element from an entity. An
   * element that a syntax error left open has no end tag, so only its `start` is meaningful.
   */
  getContentRange(element: number): TextRange | null {
    if (this.isFromEntity(element)) return null;
    const start = this.text.indexOf('>', this.getAttributeListEnd(element)) + 1;
    if (this.text[start - 2] === '/') return null;
    return { start, end: Math.max(start, this.text.lastIndexOf('<', this.getEnd(element) - 1)) };
  }

  isFromEntity(node: number): boolean {
    return (this.nodes.flags[node] & NodeFlag.FromEntity) !== 0;
  }

  /** The last node that starts before `offset`, or else the document node. */
  findLastNodeBefore(offset: number): number {
    return Math.max(
      DOCUMENT_NODE,
      findLastIndexAtMost(this.nodes.starts, offset - 1, this.nodeCount),
    );
  }

  /** The innermost node whose range contains `offset`. */
  findNodeAt(offset: number): number {
    let node = this.findLastNodeBefore(offset + 1);
    while (node !== DOCUMENT_NODE && this.getEnd(node) <= offset) node = this.getParent(node);
    return node;
  }

  /** The attributes of an element are the indexes from first to end, exclusive, xmlns included. */
  getFirstAttribute(element: number): number {
    return element === DOCUMENT_NODE ? 0 : this.nodes.attributeEnds[element - 1];
  }

  getAttributeEnd(element: number): number {
    return this.nodes.attributeEnds[element];
  }

  findAttribute(element: number, localName: string, namespaceUri: string = ''): number {
    const end = this.getAttributeEnd(element);
    for (let attribute = this.getFirstAttribute(element); attribute < end; attribute++) {
      const name = this.getAttributeName(attribute);
      if (name.localName === localName && name.namespaceUri === namespaceUri) return attribute;
    }
    return NO_ATTRIBUTE;
  }

  getAttributeName(attribute: number): XmlName {
    return this.names[this.attributes.nameIds[attribute]];
  }

  getAttributeNameId(attribute: number): number {
    return this.attributes.nameIds[attribute];
  }

  /** The decoded value, normalized as in XML 1.0 section 3.3.3. */
  getAttributeValue(attribute: number): string {
    const { flags, valueStarts, valueEnds, indirectValues } = this.attributes;
    let value = this.isAttributeInText(attribute)
      ? this.text.slice(valueStarts[attribute], valueEnds[attribute])
      : indirectValues[attribute];
    if (/[&\t\n\r]/.test(value)) {
      value = decodeReferences(value.replace(/[\t\n\r]/g, ' '), this.attributeEntityValues);
    }
    if (flags[attribute] & AttributeFlag.Tokenized) {
      value = value.replace(/ +/g, ' ').replace(/^ | $/g, '');
    }
    return value;
  }

  /** A defaulted attribute has the range of its element's name. */
  getAttributeNameRange(attribute: number): TextRange {
    if (!this.isAttributeInText(attribute)) return this.getAttributeValueRange(attribute);
    const start = this.attributes.nameStarts[attribute];
    return { start, end: start + this.getAttributeName(attribute).qualifiedName.length };
  }

  /** The text between the quotes. */
  getAttributeValueRange(attribute: number): TextRange {
    const { valueStarts, valueEnds } = this.attributes;
    return { start: valueStarts[attribute], end: valueEnds[attribute] };
  }

  /** False for an attribute from the DTD or from an entity, whose name and value share a range. */
  isAttributeInText(attribute: number): boolean {
    return this.attributes.nameStarts[attribute] !== this.attributes.valueStarts[attribute];
  }

  isNamespaceDeclaration(attribute: number): boolean {
    return (this.attributes.flags[attribute] & AttributeFlag.NamespaceDeclaration) !== 0;
  }

  /** True when the DTD declares the attribute with the type ID. */
  isIdAttribute(attribute: number): boolean {
    return (this.attributes.flags[attribute] & AttributeFlag.Id) !== 0;
  }

  /** True when the DTD supplied the attribute. */
  isAttributeDefaulted(attribute: number): boolean {
    return (this.attributes.flags[attribute] & AttributeFlag.Defaulted) !== 0;
  }

  /** Prefix to namespace, as `element` itself declares them. Undefined if it declares none. */
  getNamespaceDeclarations(element: number): ReadonlyMap<string, string> | undefined {
    if ((this.nodes.flags[element] & NodeFlag.DeclaresNamespace) === 0) return undefined;
    return getOrInsert(this.namespaceDeclarations, element, () => {
      const declarations = new Map<string, string>();
      const end = this.getAttributeEnd(element);
      for (let attribute = this.getFirstAttribute(element); attribute < end; attribute++) {
        if ((this.attributes.flags[attribute] & AttributeFlag.BindsPrefix) === 0) continue;
        const { prefix, localName } = this.getAttributeName(attribute);
        declarations.set(prefix === '' ? '' : localName, this.getAttributeValue(attribute));
      }
      return declarations;
    });
  }

  /** Undefined for an unbound prefix. The empty prefix is always bound, by default to ''. */
  lookupNamespace(element: number, prefix: string): string | undefined {
    for (let node = element; node !== NO_NODE; node = this.getParent(node)) {
      const namespaceUri = this.getNamespaceDeclarations(node)?.get(prefix);
      // XML 1.1 unbinds a prefix by declaring it empty.
      if (namespaceUri === '' && prefix !== '') return undefined;
      if (namespaceUri !== undefined) return namespaceUri;
    }
    return undefined;
  }

  /** Prefix to namespace, innermost declaration first. */
  getNamespacesInScope(element: number): Map<string, string> {
    const namespaces = new Map<string, string>();
    for (let node = element; node !== NO_NODE; node = this.getParent(node)) {
      for (const [prefix, namespaceUri] of this.getNamespaceDeclarations(node) ?? []) {
        if (!namespaces.has(prefix)) namespaces.set(prefix, namespaceUri);
      }
    }
    return namespaces;
  }

  private findChildContaining(parent: number, descendant: number): number {
    if (descendant === parent) return NO_NODE;
    let node = descendant;
    while (this.getParent(node) !== parent) node = this.getParent(node);
    return node;
  }
}
