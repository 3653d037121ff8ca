import { EditorState } from '@codemirror/state';
import { findNameEnd } from '../../xml/characters';
import type { TextChange } from '../../xml/textChange';
import { TokenKind } from '../../xml/tokenizer/tokenizer';
import { listChanges } from '../listChanges';
import { syntaxIndexField } from '../syntax/syntaxIndex';
import { findPartnerTag, findTagAround, isEndTagMissing } from '../syntax/tagMatching';
import { opensElement, type Token } from '../syntax/tokens';
import { readTextAfter } from './keystroke';
import { minimizeChange } from './minimalChange';

/** The start tag in whose name `change` begins, if the change stays within that tag. */
function findEditedStartTag(state: EditorState, { from, to, insert }: TextChange): Token | null {
  const tag = findTagAround(state.field(syntaxIndexField), from);
  if (!tag || !opensElement(tag) || from > tag.end) return null;
  return /[<>]/.test(insert + state.sliceDoc(from, to)) ? null : tag;
}

function findEndTagChange(state: EditorState, change: TextChange): TextChange | null {
  const startTag = findEditedStartTag(state, change);
  if (!startTag) return null;
  const tagText =
    state.sliceDoc(startTag.start + 1, change.from) +
    change.insert +
    readTextAfter(state, change.to);
  const newName = tagText.slice(0, findNameEnd(tagText, 0));
  const isStillStartTag = !/^[/!?]/.test(tagText);
  if (newName === startTag.tagName || !isStillStartTag) return null;

  const index = state.field(syntaxIndexField);
  const endTag = findPartnerTag(index, startTag);
  if (endTag?.kind !== TokenKind.EndTagOpen || isEndTagMissing(index, startTag)) return null;
  const nameStart = endTag.end - endTag.tagName.length;
  return minimizeChange(state.doc, { from: nameStart, to: endTag.end, insert: newName });
}

/**
 * Repeats an edit of a start tag's name in its end tag. As a filter it sees every kind of edit:
 * keys, deletions, pasted text, and each step of an input method's composition.
 */
export const renameEndTag = EditorState.transactionFilter.of(transaction => {
  const changes = listChanges(transaction.changes);
  const endTagChange = changes.length === 1 && findEndTagChange(transaction.startState, changes[0]);
  return endTagChange ? [transaction, { changes: endTagChange }] : transaction;
});
