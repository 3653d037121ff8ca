import { EditorState, type Transaction } from '@codemirror/state';
import { findNameEnd } from '../../xml/characters';
import type { TextChange } from '../../xml/textChange';
import { TokenKind } from '../../xml/tokenizer/tokenizer';
import { listChanges } from '../documentSync';
import { syntaxIndexField } from '../syntax/syntaxIndex';
import { findPartnerTag, findTagAround, isEndTagMissing } from '../syntax/tagMatching';
import { opensElement, type Token } from '../syntax/tokens';
import { readTextAfter } from './keystroke';
import { minimizeChange } from './minimalChange';

/** The start tag in whose name the only change of `transaction` begins, if it stays in that tag. */
function findEditedStartTag({ startState, changes }: Transaction): Token | null {
  const [{ from, to, insert }, ...otherChanges] = listChanges(changes);
  if (otherChanges.length > 0) return null;
  const tag = findTagAround(startState.field(syntaxIndexField), from);
  if (!tag || !opensElement(tag) || from > tag.end) return null;
  return /[<>]/.test(insert + startState.sliceDoc(from, to)) ? null : tag;
}

function findEndTagChange(transaction: Transaction): TextChange | null {
  const startTag = findEditedStartTag(transaction);
  if (!startTag) return null;
  const tagText = readTextAfter({ doc: transaction.newDoc }, startTag.start + 1);
  const newName = tagText.slice(0, findNameEnd(tagText, 0));
  const isStillStartTag = !/^[/!?]/.test(tagText);
  if (newName === startTag.tagName || !isStillStartTag) return null;

  const { startState } = transaction;
  const index = startState.field(syntaxIndexField);
  const endTag = findPartnerTag(index, startTag);
  if (endTag?.kind !== TokenKind.EndTagOpen || isEndTagMissing(index, startTag)) return null;
  const nameStart = endTag.end - endTag.tagName.length;
  return minimizeChange(startState.doc, { from: nameStart, to: endTag.end, insert: newName });
}

/**
 * Repeats an edit of a start tag's name in its end tag. As a filter it sees every kind of edit:
 * keys, deletions, pasted text, and each step of an input method's composition.
 */
export const renameEndTag = EditorState.transactionFilter.of(transaction => {
  const change = transaction.docChanged ? findEndTagChange(transaction) : null;
  return change ? [transaction, { changes: change }] : transaction;
});
