import { findNameEnd, findWhitespaceStart } from '../characters';
import { getIndentationAt } from '../edits/indentation';
import { DOCUMENT_NODE, NO_NODE, NodeKind, type NodeTable } from '../nodeTable';
import type { TextChange } from '../textChange';
import { createFix, type FixContext, type FixProvider } from './fixContext';

function formatEndTag(table: NodeTable, element: number): string {
  return `</${table.getName(element).qualifiedName}>`;
}

/** Where the indentation says that `element` ends: before the first child not indented under it. */
function findLikelyContentEnd(table: NodeTable, element: number, limit: number): number {
  const indentation = getIndentationAt(table.text, table.getStart(element));
  if (indentation === null || element === table.rootElement) return limit;
  for (
    let child = table.getFirstChild(element);
    child !== NO_NODE;
    child = table.getNextSibling(child)
  ) {
    if (table.getKind(child) !== NodeKind.Element) continue;
    const childIndentation = getIndentationAt(table.text, table.getStart(child));
    if (childIndentation !== null && childIndentation.length <= indentation.length) {
      return table.getStart(child);
    }
  }
  return limit;
}

/** Closes `elements`, innermost first, no later than `limit`. */
function insertEndTags(table: NodeTable, elements: number[], limit: number): TextChange[] {
  const { text } = table;
  let offset = 0;
  return elements.map(element => {
    offset = Math.max(
      offset,
      findWhitespaceStart(text, findLikelyContentEnd(table, element, limit)),
    );
    const firstChild = table.getFirstChild(element);
    const hasIndentedContent =
      firstChild !== NO_NODE &&
      table.getStart(firstChild) < offset &&
      text[table.getStart(firstChild)] === '\n';
    const lineBreak = hasIndentedContent
      ? `\n${getIndentationAt(text, table.getStart(element)) ?? ''}`
      : '';
    return { from: offset, to: offset, insert: lineBreak + formatEndTag(table, element) };
  });
}

function readEndTagName({ text, start }: FixContext): string {
  return text.slice(start + 2, findNameEnd(text, start + 2));
}

/** At an end tag, closes the elements inside the one that it names. At the end, closes all. */
export const addMissingEndTags: FixProvider = context => {
  const { table, start } = context;
  const closedName = readEndTagName(context);
  const elements: number[] = [];
  let element = context.openElement;
  while (table.getName(element).qualifiedName !== closedName) {
    if (element === DOCUMENT_NODE) return null;
    elements.push(element);
    element = table.getParent(element);
  }
  const title =
    elements.length === 1
      ? `Add ${formatEndTag(table, elements[0])}`
      : `Add ${elements.length} end tags`;
  return { title, changes: insertEndTags(table, elements, start) };
};

export const renameEndTag: FixProvider = ({ table, text, start, openElement }) => {
  const name = table.getName(openElement).qualifiedName;
  return createFix(`Change to </${name}>`, start + 2, findNameEnd(text, start + 2), name);
};

/** For `<a>text<a>`. */
export const addMissingSlash: FixProvider = ({ table, openElement }) => {
  if (table.getName(openElement) !== table.getName(table.getParent(openElement))) return null;
  const name = table.getName(openElement).qualifiedName;
  const offset = table.getStart(openElement) + 1;
  return createFix(`Change <${name}> to </${name}>`, offset, offset, '/');
};

export const removeEndTag: FixProvider = context =>
  createFix(`Remove </${readEndTagName(context)}>`, context.start, context.end, '');

export const closeTag: FixProvider = ({ end }) => createFix('Add ">"', end, end, '>');

export const closeEmptyTag: FixProvider = ({ end }) => createFix('Add "/>"', end, end, '/>');

export const wrapInRoot: FixProvider = ({ table, text }) => {
  const start = table.getStart(table.rootElement);
  const end = findWhitespaceStart(text, text.length);
  return {
    title: 'Wrap in <root>',
    changes: [
      { from: start, to: start, insert: '<root>\n' },
      { from: end, to: end, insert: '\n</root>' },
    ],
  };
};
