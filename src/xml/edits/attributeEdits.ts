import { findWhitespaceStart } from '../characters';
import { escapeAttributeValue } from '../escape';
import type { NodeTable } from '../nodeTable';
import type { TextChange } from '../textChange';
import { getIndentationAt } from './indentation';

/** Adds an attribute after the last one, with the same quotes, and on a new line if that has one. */
export function addAttribute(
  table: NodeTable,
  element: number,
  name: string,
  value: string,
): TextChange {
  let quote = '"';
  let separator = ' ';
  const end = table.getAttributeEnd(element);
  for (let attribute = table.getFirstAttribute(element); attribute < end; attribute++) {
    if (!table.isAttributeInText(attribute)) break;
    quote = table.text[table.getAttributeValueRange(attribute).end];
    const indentation = getIndentationAt(table.text, table.getAttributeNameRange(attribute).start);
    separator = indentation === null ? ' ' : `\n${indentation}`;
  }
  const offset = table.getAttributeListEnd(element);
  const insert = `${separator}${name}=${quote}${escapeAttributeValue(value, quote)}${quote}`;
  return { from: offset, to: offset, insert };
}

export function setAttributeValue(table: NodeTable, attribute: number, value: string): TextChange {
  const { start, end } = table.getAttributeValueRange(attribute);
  return { from: start, to: end, insert: escapeAttributeValue(value, table.text[end]) };
}

export function renameAttribute(table: NodeTable, attribute: number, name: string): TextChange {
  const { start, end } = table.getAttributeNameRange(attribute);
  return { from: start, to: end, insert: name };
}

/** Deletes an attribute and the whitespace before it. */
export function deleteAttribute(table: NodeTable, attribute: number): TextChange {
  const from = findWhitespaceStart(table.text, table.getAttributeNameRange(attribute).start);
  return { from, to: table.getAttributeValueRange(attribute).end + 1, insert: '' };
}
