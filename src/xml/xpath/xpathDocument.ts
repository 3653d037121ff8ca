import { XML_NAMESPACE } from '../names';
import { NO_ATTRIBUTE, type NodeTable, type XmlName } from '../nodeTable';
import { cachePerTable } from './cachePerTable';
import type { NodeSet } from './nodeSet';
import { getTextRunValue } from './textNodes';

/**
 * The XPath data model over a node table. An XPath node is a row of the table, or `rowCount` plus
 * the index of an attribute.
 */
export class XPathDocument {
  readonly rowCount: number;
  private attributeOwners: Int32Array | null = null;
  private languageAttributes: Int32Array | null = null;
  private elementsById: Map<string, number> | null = null;

  constructor(readonly table: NodeTable) {
    this.rowCount = table.nodeCount;
  }

  isAttribute(node: number): boolean {
    return node >= this.rowCount;
  }

  /** The element that has the attribute `node`, or else `node` itself. */
  getRow(node: number): number {
    if (!this.isAttribute(node)) return node;
    this.attributeOwners ??= this.indexAttributeOwners();
    return this.attributeOwners[node - this.rowCount];
  }

  getParent(node: number): number {
    return this.isAttribute(node) ? this.getRow(node) : this.table.getParent(node);
  }

  /** The descendants of `node` are the indexes between it and this one. */
  getSubtreeEnd(node: number): number {
    return this.isAttribute(node) ? node + 1 : this.table.getSubtreeEnd(node);
  }

  /** The first row of the following axis. */
  getFollowingStart(node: number): number {
    return this.isAttribute(node) ? this.getRow(node) + 1 : this.table.getSubtreeEnd(node);
  }

  /** Whether `node` is `ancestor` or one of its descendants, which exclude attributes. */
  containsNode(ancestor: number, node: number): boolean {
    return ancestor <= node && node < this.getSubtreeEnd(ancestor);
  }

  getName(node: number): XmlName {
    const { table, rowCount } = this;
    return this.isAttribute(node) ? table.getAttributeName(node - rowCount) : table.getName(node);
  }

  getStringValue(node: number): string {
    const { table } = this;
    if (this.isAttribute(node)) return table.getAttributeValue(node - this.rowCount);
    return table.isCharacterData(node) ? getTextRunValue(table, node) : table.getTextContent(node);
  }

  /** Numeric order is document order, except in a set of both rows and attributes. */
  sortInDocumentOrder(nodes: NodeSet): readonly number[] {
    const isMixed =
      nodes.length > 1 && !this.isAttribute(nodes[0]) && this.isAttribute(nodes[nodes.length - 1]);
    if (!isMixed) return nodes;
    return [...nodes].sort((left, right) => this.getRow(left) - this.getRow(right) || left - right);
  }

  /** The value of the nearest `xml:lang`, or null. */
  getLanguage(node: number): string | null {
    this.languageAttributes ??= this.indexLanguageAttributes();
    const attribute = this.languageAttributes[this.getRow(node)];
    return attribute === NO_ATTRIBUTE ? null : this.table.getAttributeValue(attribute);
  }

  findElementById(id: string): number | undefined {
    this.elementsById ??= this.indexElementsById();
    return this.elementsById.get(id);
  }

  private get attributeCount(): number {
    return this.table.getAttributeEnd(this.rowCount - 1);
  }

  private indexAttributeOwners(): Int32Array {
    const owners = new Int32Array(this.attributeCount);
    let row = 0;
    for (let attribute = 0; attribute < owners.length; attribute++) {
      while (this.table.getAttributeEnd(row) <= attribute) row++;
      owners[attribute] = row;
    }
    return owners;
  }

  private indexLanguageAttributes(): Int32Array {
    const { table, rowCount } = this;
    const attributes = new Int32Array(rowCount).fill(NO_ATTRIBUTE);
    for (let row = 1; row < rowCount; row++) {
      const attribute = table.findAttribute(row, 'lang', XML_NAMESPACE);
      attributes[row] = attribute === NO_ATTRIBUTE ? attributes[table.getParent(row)] : attribute;
    }
    return attributes;
  }

  private indexElementsById(): Map<string, number> {
    const { table, rowCount, attributeCount } = this;
    const elements = new Map<string, number>();
    for (let attribute = 0; attribute < attributeCount; attribute++) {
      const isXmlId = table.getAttributeName(attribute).qualifiedName === 'xml:id';
      if (!isXmlId && !table.isIdAttribute(attribute)) continue;
      const id = table.getAttributeValue(attribute).trim();
      // Section 5.2.1: of two elements with the same ID, the second is treated as having none.
      if (!elements.has(id)) elements.set(id, this.getRow(rowCount + attribute));
    }
    return elements;
  }
}

export const getXPathDocument = cachePerTable(table => new XPathDocument(table));
