import type { EditorState, Line } from '@codemirror/state';
import { TokenKind } from '../../xml/tokenizer/tokenizer';
import { syntaxIndexField } from './syntaxIndex';
import { findPartnerTag } from './tagMatching';
import { isTag, opensElement, pairTags, type Token } from './tokens';

interface FoldRange {
  readonly from: number;
  readonly to: number;
}

/** A longer line is minified, and tokenizing all of it on every edit would be slow. */
const MAX_FOLDABLE_LINE_LENGTH = 1000;

function isClosedBelow(line: Line, closingTag: Token): boolean {
  return closingTag.start > line.to && closingTag.kind !== TokenKind.MissingTagClose;
}

function getTags(state: EditorState, from: number, to: number): Token[] {
  const tokens = state.field(syntaxIndexField).getTokens(from, to);
  return tokens.filter(token => isTag(token) && token.start >= from);
}

/** Reads only the range: an element that is still open at `to` is assumed to be closed later. */
function findLinesWithOpenTags(state: EditorState, from: number, to: number): number[] {
  if (from >= to) return [];
  const tags = getTags(state, from, to);
  const partners = pairTags(tags);
  return tags.filter(opensElement).flatMap(startTag => {
    const line = state.doc.lineAt(startTag.start);
    const closingTag = partners.get(startTag);
    const continuesBelow = closingTag ? isClosedBelow(line, closingTag) : to < state.doc.length;
    return continuesBelow ? line.from : [];
  });
}

/** The starts of the lines in the range that open an element and do not close it. */
export function findFoldableLines(state: EditorState, from: number, to: number): number[] {
  const lineStarts: number[] = [];
  let shortLinesStart = from;
  for (let offset = from; offset < to;) {
    const line = state.doc.lineAt(offset);
    offset = line.to + 1;
    if (line.length <= MAX_FOLDABLE_LINE_LENGTH) continue;
    lineStarts.push(...findLinesWithOpenTags(state, shortLinesStart, line.from - 1));
    shortLinesStart = offset;
  }
  return lineStarts.concat(findLinesWithOpenTags(state, shortLinesStart, to));
}

/** From the end of the line to the closing tag of the first element that the line leaves open. */
export function findFoldRange(state: EditorState, lineStart: number): FoldRange | null {
  const line = state.doc.lineAt(lineStart);
  if (line.length > MAX_FOLDABLE_LINE_LENGTH) return null;
  const tags = getTags(state, line.from, line.to);
  const partners = pairTags(tags);
  for (const startTag of tags.filter(tag => opensElement(tag) && !partners.has(tag))) {
    const closingTag = findPartnerTag(state.field(syntaxIndexField), startTag);
    if (closingTag && isClosedBelow(line, closingTag)) {
      return { from: line.to, to: closingTag.start };
    }
  }
  return null;
}
