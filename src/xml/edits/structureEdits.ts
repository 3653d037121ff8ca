import { findWhitespaceStart } from '../characters';
import { NO_NODE, NodeKind, type NodeTable } from '../nodeTable';
import type { TextChange } from '../textChange';
import { detectIndentUnit, getIndentationAt, indentTemplate } from './indentation';

// These functions require nodes that are written in the document and not in an entity. A template
// is markup whose line breaks are followed by one tab for each level.

export type Side = 'before' | 'after';

/** The nearest sibling on `side` that is not whitespace, or NO_NODE. */
export function findVisibleSibling(table: NodeTable, node: number, side: Side): number {
  let sibling = node;
  do {
    sibling = side === 'before' ? table.getPreviousSibling(sibling) : table.getNextSibling(sibling);
  } while (sibling !== NO_NODE && table.getKind(sibling) === NodeKind.Whitespace);
  return sibling;
}

/** Whether `element` has text among its children, so that whitespace in it is content. */
export function hasTextChild(table: NodeTable, element: number): boolean {
  for (
    let child = table.getFirstChild(element);
    child !== NO_NODE;
    child = table.getNextSibling(child)
  ) {
    const kind = table.getKind(child);
    if (kind === NodeKind.Text || kind === NodeKind.Cdata) return true;
  }
  return false;
}

/** The indentation of `node`, or null if it shares its line or is part of mixed content. */
function getNodeIndentation(table: NodeTable, node: number): string | null {
  if (hasTextChild(table, table.getParent(node))) return null;
  return getIndentationAt(table.text, table.getStart(node));
}

function insertMarkup(table: NodeTable, node: number, side: Side, markup: string): TextChange {
  const indentation = getNodeIndentation(table, node);
  const separator = indentation === null ? '' : `\n${indentation}`;
  const offset = side === 'before' ? table.getStart(node) : table.getEnd(node);
  return {
    from: offset,
    to: offset,
    insert: side === 'before' ? markup + separator : separator + markup,
  };
}

/** Inserts `template` next to `node`, on a line of its own if `node` has one. */
export function insertSibling(
  table: NodeTable,
  node: number,
  side: Side,
  template: string,
): TextChange {
  const markup = indentTemplate(template, getNodeIndentation(table, node), detectIndentUnit(table));
  return insertMarkup(table, node, side, markup);
}

/** Replaces the content of `element`, giving an empty-element tag an end tag. */
export function replaceContent(
  table: NodeTable,
  element: number,
  markup: string,
  endTagName: string = table.getName(element).qualifiedName,
): TextChange {
  const content = table.getContentRange(element);
  if (content) return { from: content.start, to: content.end, insert: markup };
  const insert = `>${markup}</${endTagName}>`;
  return { from: table.getAttributeListEnd(element), to: table.getEnd(element), insert };
}

/** Inserts `template` as the last child of `element`. */
export function appendChild(table: NodeTable, element: number, template: string): TextChange {
  let lastChild = table.getLastChild(element);
  if (lastChild !== NO_NODE && table.getKind(lastChild) === NodeKind.Whitespace) {
    lastChild = findVisibleSibling(table, lastChild, 'before');
  }
  if (lastChild !== NO_NODE) return insertSibling(table, lastChild, 'after', template);
  const content = `\n\t${template.replaceAll('\n', '\n\t')}\n`;
  const markup = indentTemplate(
    content,
    getNodeIndentation(table, element),
    detectIndentUnit(table),
  );
  return replaceContent(table, element, markup);
}

export function duplicateNode(table: NodeTable, node: number): TextChange {
  return insertMarkup(table, node, 'after', table.getSource(node));
}

/** Deletes `node`, and its line if nothing else is on it. */
export function deleteNode(table: NodeTable, node: number): TextChange {
  const { start, end } = table.getRange(node);
  const indentation = getNodeIndentation(table, node);
  if (indentation === null || table.text[end] !== '\n') return { from: start, to: end, insert: '' };
  return { from: start - indentation.length, to: end + 1, insert: '' };
}

/** Moves `node`, exactly as written, to one side of its sibling `target`. */
export function moveNode(table: NodeTable, node: number, target: number, side: Side): TextChange[] {
  const insertion = insertMarkup(table, target, side, table.getSource(node));
  const deletion = deleteNode(table, node);
  return target < node ? [insertion, deletion] : [deletion, insertion];
}

/** Exchanges two siblings, of which `first` comes first, and leaves the text between them. */
export function swapNodes(table: NodeTable, first: number, second: number): TextChange[] {
  return [
    { from: table.getStart(first), to: table.getEnd(first), insert: table.getSource(second) },
    { from: table.getStart(second), to: table.getEnd(second), insert: table.getSource(first) },
  ];
}

/** Renames the start tag and the end tag. */
export function renameElement(table: NodeTable, element: number, name: string): TextChange[] {
  const { start, end } = table.getNameRange(element);
  const changes = [{ from: start, to: end, insert: name }];
  if (table.getContentRange(element)) {
    const nameEnd = findWhitespaceStart(table.text, table.getEnd(element) - 1);
    changes.push({ from: nameEnd - (end - start), to: nameEnd, insert: name });
  }
  return changes;
}
