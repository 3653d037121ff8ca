import { EditorSelection, type EditorState, type TransactionSpec } from '@codemirror/state';
import type { TextChange, TextRange } from '../../xml/textChange';
import { TokenizerMode, TokenKind } from '../../xml/tokenizer/tokenizer';
import type { EditorTarget } from '../documentSync';
import { findElementRange, findNodeAt } from '../syntax/nodeRanges';
import { syntaxIndexField } from '../syntax/syntaxIndex';
import { findOpenTag } from '../syntax/tagMatching';
import { isTag } from '../syntax/tokens';

const COMMENT_OPEN = '<!-- ';
const COMMENT_CLOSE = ' -->';

/**
 * A comment cannot contain `--`, so a backslash goes between the hyphens. Hyphens that already
 * have backslashes between them get one more, which makes it reversible at any depth of nesting.
 */
function escapeHyphens(text: string): string {
  return text.replace(/-(?=\\*-)/g, '-\\');
}

function unescapeHyphens(text: string): string {
  return text.replace(/-\\(?=\\*-)/g, '-');
}

/** One change for all occurrences: thousands of small changes on one line are slow to apply. */
function convertRange(
  state: EditorState,
  { start, end }: TextRange,
  convert: (text: string) => string,
): TextChange[] {
  const text = state.sliceDoc(start, end);
  const insert = convert(text);
  return insert === text ? [] : [{ from: start, to: end, insert }];
}

/** The range without the whitespace at its ends, or null if it holds nothing else. */
function trimRange(state: EditorState, from: number, to: number): TextRange | null {
  const text = state.sliceDoc(from, to);
  const start = to - text.trimStart().length;
  return start === to ? null : { start, end: from + text.trimEnd().length };
}

/** The element or other markup that the cursor is on, or else the text on its line. */
function findRangeAtCursor(state: EditorState, cursor: number): TextRange {
  const index = state.field(syntaxIndexField);
  const line = state.doc.lineAt(cursor);
  const lineContent = trimRange(state, line.from, line.to);
  if (!lineContent && index.getStateAt(cursor).mode === TokenizerMode.Content) {
    return { start: cursor, end: cursor };
  }
  const { start, end } = lineContent ?? { start: cursor - 1, end: cursor };
  const node = findNodeAt(state, Math.max(start, Math.min(cursor, end - 1)));
  if (isTag(node.firstToken)) return findElementRange(state, node.firstToken);
  if (node.firstToken.kind !== TokenKind.Text) return node;
  const parentTag = findOpenTag(index, node.start);
  if (parentTag && parentTag.start >= line.from) return findElementRange(state, parentTag);
  return { start: Math.max(start, node.start), end: Math.min(end, node.end) };
}

/** The selection, extended so that it cuts no markup. */
function findTargetRange(state: EditorState): TextRange {
  const { from, to } = state.selection.main;
  const selection = trimRange(state, from, to);
  if (!selection) return findRangeAtCursor(state, from);
  const first = findNodeAt(state, selection.start);
  const last = findNodeAt(state, selection.end - 1);
  if (first.start === last.start && isTag(first.firstToken)) {
    return findElementRange(state, first.firstToken);
  }
  return {
    start: first.firstToken.kind === TokenKind.Text ? selection.start : first.start,
    end: last.firstToken.kind === TokenKind.Text ? selection.end : last.end,
  };
}

function isComment(state: EditorState, { start, end }: TextRange): boolean {
  if (start === end) return false;
  const node = findNodeAt(state, start);
  return node.firstToken.kind === TokenKind.Comment && node.end === end;
}

function addComment(state: EditorState, range: TextRange): TransactionSpec {
  const changes = state.changes([
    { from: range.start, insert: COMMENT_OPEN },
    convertRange(state, range, escapeHyphens),
    { from: range.end, insert: COMMENT_CLOSE },
  ]);
  // The selection stays inside the comment, so that the same command removes it again.
  const contentStart = range.start + COMMENT_OPEN.length;
  const contentEnd = range.end + changes.newLength - changes.length - COMMENT_CLOSE.length;
  const mapIntoComment = (offset: number): number =>
    Math.max(contentStart, Math.min(changes.mapPos(offset), contentEnd));
  const { anchor, head } = state.selection.main;
  return {
    changes,
    selection: EditorSelection.single(mapIntoComment(anchor), mapIntoComment(head)),
  };
}

function removeComment(state: EditorState, { start, end }: TextRange): TransactionSpec {
  const afterOpening = state.sliceDoc(start, end).replace(/^<!-- ?/, '');
  const contentStart = end - afterOpening.length;
  const contentEnd = contentStart + afterOpening.replace(/ ?-->$/, '').length;
  return {
    changes: [
      { from: start, to: contentStart },
      convertRange(state, { start: contentStart, end: contentEnd }, unescapeHyphens),
      { from: contentEnd, to: end },
    ],
  };
}

/** Comments out the selection or the node at the cursor, or removes the comment that is there. */
export function toggleComment({ state, dispatch }: EditorTarget): boolean {
  const range = findTargetRange(state);
  const edit = isComment(state, range) ? removeComment(state, range) : addComment(state, range);
  dispatch(state.update(edit, { scrollIntoView: true }));
  return true;
}
