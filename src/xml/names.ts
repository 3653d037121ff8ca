export const XML_NAMESPACE = 'http://www.w3.org/XML/1998/namespace';
export const XMLNS_NAMESPACE = 'http://www.w3.org/2000/xmlns/';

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
