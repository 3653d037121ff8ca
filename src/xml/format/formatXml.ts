import { CharCode, findWhitespaceStart } from '../characters';
import { DOCUMENT_NODE, NO_NODE, NodeKind, type NodeTable, type XmlName } from '../nodeTable';
import type { TextChange } from '../textChange';
import { findTextContainers, preservesSpace } from './textContainers';

/** The number of spaces for each level, or no whitespace at all. */
export type Layout = number | 'minified';

export type FormatResult =
  | { readonly status: 'changed'; readonly change: TextChange }
  | { readonly status: 'unchanged' }
  | { readonly status: 'tooLong'; readonly addedLength: number };

const PARTS_PER_CHUNK = 1024;

function hasBlankLine(text: string, start: number, end: number): boolean {
  let lineFeedCount = 0;
  for (let offset = start; offset < end; offset++) {
    if (text.charCodeAt(offset) === CharCode.LineFeed) lineFeedCount++;
  }
  return lineFeedCount > 1;
}

/** Rewrites the whitespace before markup, and merges the changes into one replacement. */
class WhitespaceWriter {
  private readonly lineBreaksByDepth: string[] = [];
  /** A line break joined to a tag that has only a name, by depth and then by tag index. */
  private readonly tagLinesByDepth: string[][] = [];
  private from = -1;
  private to = 0;
  private insert = '';
  private parts = new Array<string>(PARTS_PER_CHUNK);
  private partCount = 0;
  private addedLength = 0;

  constructor(
    private readonly text: string,
    private readonly layout: Layout,
    private readonly maxLength: number,
  ) {}

  /** Replaces the whitespace from `start` to `end` with a line break for `depth`. */
  writeLineBreak(start: number, end: number, depth: number, keepsBlankLine: boolean): void {
    if (this.layout === 'minified') {
      if (start < end) this.replaceRange(start, end, '');
      return;
    }
    const lineBreak = this.getLineBreak(depth, this.layout);
    const whitespace =
      keepsBlankLine && hasBlankLine(this.text, start, end) ? `\n${lineBreak}` : lineBreak;
    if (whitespace.length !== end - start || this.text.slice(start, end) !== whitespace) {
      this.replaceRange(start, end, whitespace);
    }
  }

  /**
   * Inserts a line break before the markup at `start`, whose name is `name`. Most tags of a deeply
   * nested document have only a name, and reusing their lines halves the strings to join.
   */
  insertLineBreak(start: number, depth: number, name: XmlName, isEndTag: boolean): void {
    const { text, layout } = this;
    if (layout === 'minified') return;
    const lineBreak = this.getLineBreak(depth, layout);
    const tagEnd = start + name.qualifiedName.length + (isEndTag ? '</>'.length : '<>'.length);
    if (text.charCodeAt(tagEnd - 1) !== CharCode.GreaterThan || this.isPastLimit()) {
      this.replaceRange(start, start, lineBreak);
      return;
    }
    const tagLines = (this.tagLinesByDepth[depth] ??= []);
    const tagIndex = name.id * 2 + (isEndTag ? 1 : 0);
    tagLines[tagIndex] ??= [lineBreak, text.slice(start, tagEnd)].join('');
    this.replaceRange(start, tagEnd, tagLines[tagIndex]);
  }

  replaceRange(start: number, end: number, replacement: string): void {
    if (this.from < 0) this.from = this.to = start;
    if (!this.isPastLimit()) {
      if (start > this.to) this.appendPart(this.text.slice(this.to, start));
      this.appendPart(replacement);
    }
    this.addedLength += replacement.length - (end - start);
    this.to = end;
  }

  private getLineBreak(depth: number, indentWidth: number): string {
    return (this.lineBreaksByDepth[depth] ??= `\n${' '.repeat(depth * indentWidth)}`);
  }

  /** Past the limit only the length is needed: deep nesting can ask for gigabytes of spaces. */
  private isPastLimit(): boolean {
    return this.insert.length > this.maxLength;
  }

  private appendPart(part: string): void {
    this.parts[this.partCount++] = part;
    if (this.partCount === PARTS_PER_CHUNK) this.joinParts();
  }

  /** Joining as it goes lets the small strings die young, which is cheap for the collector. */
  private joinParts(): void {
    this.insert += this.parts.join('');
    this.parts = new Array<string>(PARTS_PER_CHUNK);
    this.partCount = 0;
  }

  getResult(): FormatResult {
    this.joinParts();
    const { from, to, insert, addedLength } = this;
    if (from < 0) return { status: 'unchanged' };
    if (this.text.length + addedLength > this.maxLength) return { status: 'tooLong', addedLength };
    return { status: 'changed', change: { from, to, insert } };
  }
}

/** Whether `element` has child elements, and only whitespace, comments and PIs around them. */
function hasElementOnlyContent(table: NodeTable, element: number): boolean {
  let hasElement = false;
  const end = table.getSubtreeEnd(element);
  for (let child = element + 1; child < end; child = table.getSubtreeEnd(child)) {
    const kind = table.getKind(child);
    if (kind === NodeKind.Text || kind === NodeKind.Cdata || table.isFromEntity(child))
      return false;
    hasElement ||= kind === NodeKind.Element;
  }
  return hasElement;
}

function formatRootContent(table: NodeTable, writer: WhitespaceWriter): void {
  const isTextContainer = findTextContainers(table);
  const openElements: number[] = [];
  let node = table.rootElement;
  do {
    const isFormatted =
      hasElementOnlyContent(table, node) &&
      isTextContainer[table.getNameId(node)] === 0 &&
      !preservesSpace(table, node);
    let previousEnd = table.getEnd(node);
    if (isFormatted) {
      openElements.push(node);
      previousEnd = table.getStart(++node);
    } else {
      node = table.getSubtreeEnd(node);
    }

    // Write the break before each end tag that comes next, and then before the next child.
    while (openElements.length > 0) {
      const parent = openElements[openElements.length - 1];
      const subtreeEnd = table.getSubtreeEnd(parent);
      const hasWhitespace = node < subtreeEnd && table.getKind(node) === NodeKind.Whitespace;
      const markupStart = hasWhitespace ? table.getEnd(node++) : previousEnd;
      const isEndTag = node === subtreeEnd;
      if (isEndTag) openElements.pop();
      const depth = openElements.length;
      if (hasWhitespace) {
        writer.writeLineBreak(previousEnd, markupStart, depth, !isEndTag && !isFormatted);
      } else {
        writer.insertLineBreak(
          markupStart,
          depth,
          table.getName(isEndTag ? parent : node),
          isEndTag,
        );
      }
      if (!isEndTag) break;
      previousEnd = table.getEnd(parent);
    }
  } while (openElements.length > 0);
}

function getTopLevelStarts(table: NodeTable): number[] {
  const starts = table.doctypeRange ? [table.doctypeRange.start] : [];
  for (
    let node = table.getFirstChild(DOCUMENT_NODE);
    node !== NO_NODE;
    node = table.getNextSibling(node)
  ) {
    starts.push(table.getStart(node));
  }
  return starts.sort((left, right) => left - right);
}

/**
 * Formats or minifies a document that has no fatal error. Only whitespace in element-only content
 * and between top-level markup changes.
 */
export function formatXml(
  table: NodeTable,
  layout: Layout,
  maxLength: number = Infinity,
): FormatResult {
  const writer = new WhitespaceWriter(table.text, layout, Math.max(maxLength, table.text.length));
  for (const start of getTopLevelStarts(table)) {
    const whitespaceStart = findWhitespaceStart(table.text, start);
    if (whitespaceStart > 0) writer.writeLineBreak(whitespaceStart, start, 0, true);
    else if (start > 0) writer.replaceRange(0, start, '');
    if (start === table.getStart(table.rootElement)) formatRootContent(table, writer);
  }
  return writer.getResult();
}
