import { indentMore } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import { isStartTagMode, TokenizerMode } from '../../xml/tokenizer/tokenizer';
import type { EditorTarget } from '../documentSync';
import { syntaxIndexField } from '../syntax/syntaxIndex';
import { findOpenTag } from '../syntax/tagMatching';
import { clearAutoInsertion, getAutoInsertion, recordAutoInsertion } from './autoInsertions';
import { type Keystroke, readTextAfter, readTextBefore } from './keystroke';
import { minimizeChange } from './minimalChange';

interface LineBreakLayout {
  readonly indentation: string;
  /** Set if the end tag after the cursor moves to a line of its own. */
  readonly endTagIndentation?: string;
}

function getLeadingWhitespace(text: string): string {
  return text.slice(0, text.search(/[^ \t]|$/));
}

/** The indentation of the line of `offset`, as far as it precedes `offset`. */
export function getLineIndentation(state: EditorState, offset: number): string {
  const lineStart = state.doc.lineAt(offset).from;
  return getLeadingWhitespace(readTextAfter(state, lineStart)).slice(0, offset - lineStart);
}

/** The start of the automatic indentation that ends at `offset`, or null if there is none. */
export function findAutoIndentationStart(state: EditorState, offset: number): number | null {
  const indentation = getAutoInsertion(state, 'indentation');
  return indentation?.to === offset ? indentation.from : null;
}

/** Follows the line below `offset` if it is deeper, so that the document's own width is kept. */
function getChildIndentation(state: EditorState, offset: number, parent: string): string {
  const below = getLeadingWhitespace(readTextAfter(state, state.doc.lineAt(offset).to + 1));
  if (below.length > parent.length) return below;
  return parent + (parent.endsWith('\t') ? '\t' : state.facet(indentUnit));
}

/** The start of the line of `offset`, or of the line above that opens the tag that it continues. */
function findLogicalLineStart(state: EditorState, offset: number): number {
  const index = state.field(syntaxIndexField);
  const lineStart = state.doc.lineAt(offset).from;
  if (!isStartTagMode(index.getStateAt(lineStart).mode)) return lineStart;
  return state.doc.lineAt(findOpenTag(index, lineStart)?.start ?? lineStart).from;
}

function getLineBreakLayout(state: EditorState): LineBreakLayout {
  const { from, to } = state.selection.main;
  const index = state.field(syntaxIndexField);
  const { mode, isInSubset } = index.getStateAt(from);
  const isInContent = mode === TokenizerMode.Content && !isInSubset;
  // In a value, a comment or CDATA, the added whitespace would become a part of the user's data.
  if (!isInContent && mode !== TokenizerMode.StartTag) return { indentation: '' };
  const openTag = findOpenTag(index, from);
  if (!openTag) return { indentation: '' };

  const lineStart = isInContent ? findLogicalLineStart(state, from) : state.doc.lineAt(from).from;
  const indentation = getLineIndentation(state, Math.min(from, state.doc.lineAt(lineStart).to));
  const precedesEndTag = isInContent && state.sliceDoc(to, to + 2) === '</';
  if (openTag.start < lineStart) {
    return { indentation: precedesEndTag ? getLineIndentation(state, openTag.start) : indentation };
  }
  const continuesValue = isInContent && !readTextBefore(state, from).trimEnd().endsWith('>');
  if (continuesValue) return { indentation: '' };
  return {
    indentation: getChildIndentation(state, to, indentation),
    endTagIndentation: precedesEndTag ? indentation : undefined,
  };
}

/** Replaces the selection with a line break and indents the new line. */
export function insertLineBreak(state: EditorState): TransactionSpec {
  const selection = state.selection.main;
  const { indentation, endTagIndentation } = getLineBreakLayout(state);
  // A line that is left empty does not keep its automatic indentation.
  const from = findAutoIndentationStart(state, selection.from) ?? selection.from;
  const endTagBreak = endTagIndentation === undefined ? '' : `\n${endTagIndentation}`;
  return {
    changes: { from, to: selection.to, insert: `\n${indentation}${endTagBreak}` },
    selection: { anchor: from + 1 + indentation.length },
    effects: indentation === '' ? [] : recordAutoInsertion('indentation', from + 1, indentation),
  };
}

/** Indentation that the user types replaces the automatic one. */
export function typeOverIndentation(keystroke: Keystroke): TransactionSpec | null {
  const { state, character, cursor } = keystroke;
  const from = findAutoIndentationStart(state, cursor);
  if (from === null || (character !== ' ' && character !== '\t')) return null;
  return {
    changes: minimizeChange(state.doc, { from, to: cursor, insert: character }),
    selection: { anchor: from + 1 },
    effects: clearAutoInsertion(),
  };
}

/** Inserts one level of indentation at the cursor, or indents the selected lines. */
export function insertIndentation(target: EditorTarget): boolean {
  const { state } = target;
  if (!state.selection.main.empty) return indentMore(target);
  const insertion = state.replaceSelection(state.facet(indentUnit));
  target.dispatch(state.update(insertion, { userEvent: 'input.indent', scrollIntoView: true }));
  return true;
}
