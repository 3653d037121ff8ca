import type { TextRange } from './textChange';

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

export const DOCUMENT_NODE = 0;
export const NO_NODE = -1;
export const NO_ATTRIBUTE = -1;

/** Interned per document: one object for each pair of qualified name and namespace. */
export interface XmlName {
  /** Index into `NodeTable.names`. */
  readonly id: number;
  readonly qualifiedName: string;
  readonly prefix: string;
  readonly localName: string;
  /** Empty for no namespace. */
  readonly namespaceUri: string;
}

/** A node is a row index; index order is document order. Attributes have their own indexes. */
export interface NodeTable {
  readonly text: string;
  readonly nodeCount: number;
  readonly rootElement: number;
  readonly names: readonly XmlName[];

  getKind(node: number): NodeKind;
  getParent(node: number): number;
  getFirstChild(node: number): number;
  getNextSibling(node: number): number;
  /** The index after the last descendant of `node`. */
  getSubtreeEnd(node: number): number;
  /** The name of an element, or the target of a processing instruction. */
  getName(node: number): XmlName;
  getNameId(node: number): number;
  /** The decoded value of a leaf. */
  getValue(node: number): string;
  /** The XPath string value. */
  getTextContent(node: number): string;

  /** A node that came from an entity has the range of the outermost reference. */
  getStart(node: number): number;
  getEnd(node: number): number;
  /** The name inside the start tag. */
  getNameRange(element: number): TextRange;
  /** The text between the tags. Null for an empty-element tag or an element from an entity. */
  getContentRange(element: number): TextRange | null;
  isFromEntity(node: number): boolean;
  /** The innermost node whose range contains `offset`. */
  findNodeAt(offset: number): number;

  /** The attributes of an element are the indexes from first to end, exclusive, xmlns included. */
  getFirstAttribute(element: number): number;
  getAttributeEnd(element: number): number;
  findAttribute(element: number, localName: string, namespaceUri?: string): number;
  getAttributeName(attribute: number): XmlName;
  getAttributeNameId(attribute: number): number;
  /** The decoded, normalized value. */
  getAttributeValue(attribute: number): string;
  getAttributeNameRange(attribute: number): TextRange;
  /** The text between the quotes. */
  getAttributeValueRange(attribute: number): TextRange;
  isNamespaceDeclaration(attribute: number): boolean;
  /** True when the DTD supplied the attribute. */
  isAttributeDefaulted(attribute: number): boolean;

  /** Undefined for an unbound prefix. The empty prefix is always bound, by default to ''. */
  lookupNamespace(element: number, prefix: string): string | undefined;
  getNamespacesInScope(element: number): Map<string, string>;
}
