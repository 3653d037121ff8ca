import { findWhitespaceStart } from '../characters';
import { DOCUMENT_NODE, NodeKind, type NodeTable } from '../nodeTable';

const DEFAULT_INDENT_UNIT = '  ';
const MAX_INSPECTED_NODES = 1000;

/** The whitespace between the start of the line and `offset`, or null if other text precedes. */
export function getIndentationAt(text: string, offset: number): string | null {
  const start = findWhitespaceStart(text, offset);
  const whitespace = text.slice(start, offset);
  const lineBreak = whitespace.lastIndexOf('\n');
  return lineBreak < 0 && start > 0 ? null : whitespace.slice(lineBreak + 1);
}

/** One level of the document's own indentation, taken from its first indented element. */
export function detectIndentUnit(table: NodeTable): string {
  const nodeCount = Math.min(table.nodeCount, MAX_INSPECTED_NODES);
  for (let node = 1; node < nodeCount; node++) {
    const parent = table.getParent(node);
    if (table.getKind(node) !== NodeKind.Element || parent === DOCUMENT_NODE) continue;
    const inner = getIndentationAt(table.text, table.getStart(node));
    const outer = getIndentationAt(table.text, table.getStart(parent)) ?? '';
    if (inner !== null && inner.length > outer.length) return inner.slice(outer.length);
  }
  return DEFAULT_INDENT_UNIT;
}

/**
 * Lays out a template, whose line breaks are followed by one tab for each level, for a line
 * with `indentation`. With null, the template is joined into one line.
 */
export function indentTemplate(template: string, indentation: string | null, unit: string): string {
  return template.replace(/\n(\t*)/g, (_match, tabs: string) =>
    indentation === null ? '' : `\n${indentation}${unit.repeat(tabs.length)}`,
  );
}
