import { findWhitespaceEnd, findWhitespaceStart } from '../xml/characters';
import { NO_ATTRIBUTE, NO_NODE, NodeKind, type NodeTable } from '../xml/nodeTable';
import type { TextRange } from '../xml/textChange';
import { collapseWhitespace } from './datatypes/whitespace';
import type { ExpandedName } from './names';

/** The attributes of `element`, without namespace declarations. */
export function listAttributes(table: NodeTable, element: number): number[] {
  const attributes: number[] = [];
  const end = table.getAttributeEnd(element);
  for (let attribute = table.getFirstAttribute(element); attribute < end; attribute++) {
    if (!table.isNamespaceDeclaration(attribute)) attributes.push(attribute);
  }
  return attributes;
}

/** The value of an attribute with its whitespace collapsed, or null if there is none. */
export function readTokenAttribute(
  table: NodeTable,
  element: number,
  localName: string,
  namespaceUri = '',
): string | null {
  const attribute = table.findAttribute(element, localName, namespaceUri);
  return attribute === NO_ATTRIBUTE ? null : collapseWhitespace(table.getAttributeValue(attribute));
}

/** Whether `node` is text or CDATA with a character other than whitespace. */
export function isSignificantText(table: NodeTable, node: number): boolean {
  const kind = table.getKind(node);
  if (kind !== NodeKind.Text && kind !== NodeKind.Cdata) return false;
  const value = table.getValue(node);
  return findWhitespaceEnd(value, 0) < value.length;
}

export function trimRange(table: NodeTable, range: TextRange): TextRange {
  const start = findWhitespaceEnd(table.text, range.start);
  return start >= range.end ? range : { start, end: findWhitespaceStart(table.text, range.end) };
}

/** The range of the text of `element`, or of its name if it has no content. */
export function getValueRange(table: NodeTable, element: number): TextRange {
  const range = table.getFirstChild(element) === NO_NODE ? null : table.getContentRange(element);
  return range ? trimRange(table, range) : table.getNameRange(element);
}

export function formatTag(table: NodeTable, element: number): string {
  return `<${table.getName(element).qualifiedName}>`;
}

export function hasAttribute(table: NodeTable, element: number, name: ExpandedName): boolean {
  return table.findAttribute(element, name.localName, name.namespaceUri) !== NO_ATTRIBUTE;
}
