import type { EditorState, Extension, TransactionSpec } from '@codemirror/state';
import { TokenizerMode } from '../../xml/tokenizer/tokenizer';
import type { EditorTarget } from '../documentSync';
import { syntaxIndexField } from '../syntax/syntaxIndex';
import { autoInsertionFields, isAutoEndTag } from './autoInsertions';
import { addEndTag, completeEndTag, typeOverCompletion, typeOverTagClose } from './endTags';
import { insertLineBreak, typeOverIndentation } from './indentation';
import { type Keystroke, readTextAfter, readTextBefore, type TypingAid } from './keystroke';
import {
  addClosingQuote,
  addQuotesAfterEquals,
  typeOverClosingQuote,
  typeOverOpeningQuote,
} from './quotes';
import { renameEndTag } from './renameEndTag';

/** What a state needs for the functions of this directory. */
export const typingAids: Extension = [syntaxIndexField, autoInsertionFields, renameEndTag];

/** The first aid that applies handles the keystroke. */
const AIDS: readonly TypingAid[] = [
  typeOverCompletion,
  typeOverIndentation,
  typeOverOpeningQuote,
  typeOverClosingQuote,
  typeOverTagClose,
  addQuotesAfterEquals,
  addClosingQuote,
  addEndTag,
  completeEndTag,
];

const TYPING_EVENT: TransactionSpec = { userEvent: 'input.type', scrollIntoView: true };

function describeCursor(state: EditorState): Omit<Keystroke, 'character'> {
  const cursor = state.selection.main.head;
  return {
    state,
    cursor,
    syntax: state.field(syntaxIndexField).getStateAt(cursor),
    textBefore: readTextBefore(state, cursor),
    textAfter: readTextAfter(state, cursor),
  };
}

function findAidedEdit(state: EditorState, character: string): TransactionSpec | null {
  if (state.selection.main.empty) {
    const keystroke = { ...describeCursor(state), character };
    for (const aid of AIDS) {
      const edit = aid(keystroke);
      if (edit) return edit;
    }
  }
  return character === '\n' ? insertLineBreak(state) : null;
}

/** Handles `character` in one transaction if an aid applies to it. Otherwise returns false. */
export function applyTypingAid(target: EditorTarget, character: string): boolean {
  const edit = findAidedEdit(target.state, character);
  if (edit) target.dispatch(target.state.update(edit, TYPING_EVENT));
  return edit !== null;
}

/** Types `text` key by key. */
export function typeText(target: EditorTarget, text: string): void {
  for (const character of text) {
    if (applyTypingAid(target, character)) continue;
    target.dispatch(target.state.update(target.state.replaceSelection(character), TYPING_EVENT));
  }
}

/** The length of the closing quote or automatic end tag whose opener directly precedes it. */
function measureEmptyPairCloser(state: EditorState): number {
  const { cursor, syntax, textBefore, textAfter } = describeCursor(state);
  if (syntax.mode === TokenizerMode.AttributeValue) {
    const quote = syntax.terminator;
    return textBefore.endsWith(quote) && textAfter.startsWith(quote) ? 1 : 0;
  }
  if (!isAutoEndTag(state, cursor) || !/[^/]>$/.test(textBefore)) return 0;
  const { mode } = state.field(syntaxIndexField).getStateAt(cursor - 1);
  return mode === TokenizerMode.StartTag ? textAfter.indexOf('>') + 1 : 0;
}

/** Backspace on an opening quote or on `>` also removes what was added for it. */
export function deleteEmptyPair({ state, dispatch }: EditorTarget): boolean {
  const { empty, head } = state.selection.main;
  const closerLength = empty ? measureEmptyPairCloser(state) : 0;
  if (closerLength === 0) return false;
  const changes = { from: head - 1, to: head + closerLength };
  dispatch(state.update({ changes, userEvent: 'delete.backward', scrollIntoView: true }));
  return true;
}
