import { DOCUMENT_NODE, NO_ATTRIBUTE, NodeKind, type NodeTable } from '../nodeTable';
import { createPreview, type Preview } from '../search/preview';
import type { Match } from '../search/searchResult';
import { findTextRunEnd } from './textNodes';
import { getXPathDocument } from './xpathDocument';

// More than a preview can show, and few enough to be quick for the root element too.
const MAX_PREVIEW_ROWS = 40;
const MAX_PREVIEW_ATTRIBUTES = 16;
const MAX_PREVIEW_VALUE_LENGTH = 200;

function formatAttributes(table: NodeTable, element: number): string {
  const first = table.getFirstAttribute(element);
  const end = Math.min(table.getAttributeEnd(element), first + MAX_PREVIEW_ATTRIBUTES);
  let markup = '';
  for (let attribute = first; attribute < end; attribute++) {
    const value = table.getAttributeValue(attribute).slice(0, MAX_PREVIEW_VALUE_LENGTH);
    markup += ` ${table.getAttributeName(attribute).qualifiedName}="${value}"`;
  }
  return markup;
}

function getLeadingText(table: NodeTable, element: number): string {
  const subtreeEnd = table.getSubtreeEnd(element);
  const end = Math.min(subtreeEnd, element + MAX_PREVIEW_ROWS);
  const values: string[] = [];
  for (let row = element + 1; row < end; row++) {
    const value = table.isCharacterData(row) ? table.getValue(row).trim() : '';
    if (value !== '') values.push(value.slice(0, MAX_PREVIEW_VALUE_LENGTH));
  }
  return values.join(' ') + (end < subtreeEnd ? '…' : '');
}

function createRowPreview(table: NodeTable, row: number): Preview {
  if (row === DOCUMENT_NODE) return createPreview('', '', 'The whole document');
  if (table.getKind(row) !== NodeKind.Element) {
    return createPreview('', getXPathDocument(table).getStringValue(row).trim(), '');
  }
  const after = `${formatAttributes(table, row)}>${getLeadingText(table, row)}`;
  return createPreview('<', table.getName(row).qualifiedName, after);
}

function describeAttribute(table: NodeTable, node: number, attribute: number): Match {
  const { start } = table.getAttributeNameRange(attribute);
  const closingQuoteLength = table.isAttributeInText(attribute) ? 1 : 0;
  const end = table.getAttributeValueRange(attribute).end + closingQuoteLength;
  const name = table.getAttributeName(attribute).qualifiedName;
  const preview = createPreview(`${name}="`, table.getAttributeValue(attribute), '"');
  return { node, attribute, range: { start, end }, preview };
}

/** Describes one of the `nodes` of an XPath result in the same way as a search match. */
export function describeXPathNode(table: NodeTable, xpathNode: number): Match {
  const document = getXPathDocument(table);
  const node = document.getRow(xpathNode);
  if (node !== xpathNode) return describeAttribute(table, node, xpathNode - document.rowCount);
  const lastRow = table.isCharacterData(node) ? findTextRunEnd(table, node) - 1 : node;
  const range = { start: table.getStart(node), end: table.getEnd(lastRow) };
  return { node, attribute: NO_ATTRIBUTE, range, preview: createRowPreview(table, node) };
}
