import type { TransactionSpec } from '@codemirror/state';
import { findNameEnd, findWhitespaceEnd, isName } from '../../xml/characters';
import { TokenizerMode } from '../../xml/tokenizer/tokenizer';
import { syntaxIndexField } from '../syntax/syntaxIndex';
import { findOpenTag, isEndTagMissing } from '../syntax/tagMatching';
import type { Token } from '../syntax/tokens';
import {
  clearAutoInsertion,
  getAutoInsertion,
  isAutoEndTag,
  recordAutoEndTag,
  recordAutoInsertion,
} from './autoInsertions';
import { findAutoIndentationStart, getLineIndentation } from './indentation';
import type { Keystroke } from './keystroke';
import { minimizeChange } from './minimalChange';

/** The length of the name, whitespace and `>` at the start of `text`, or 0 if it starts otherwise. */
function measureTagRemainder(text: string): number {
  const closeOffset = findWhitespaceEnd(text, findNameEnd(text, 0));
  return text[closeOffset] === '>' ? closeOffset + 1 : 0;
}

export function typeOverTagClose(keystroke: Keystroke): TransactionSpec | null {
  const { character, cursor, syntax, textAfter } = keystroke;
  const closesTag = character === '>' && syntax.mode === TokenizerMode.StartTag;
  return closesTag && textAfter.startsWith('>') ? { selection: { anchor: cursor + 1 } } : null;
}

/** The `>` of a start tag adds the end tag, unless the element already has one. */
export function addEndTag(keystroke: Keystroke): TransactionSpec | null {
  const { state, character, cursor, syntax, textBefore } = keystroke;
  if (character !== '>' || syntax.mode !== TokenizerMode.StartTag) return null;
  if (textBefore.endsWith('/') || !isName(syntax.tagName)) return null;
  const insertion = state.changes({ from: cursor, insert: '>' });
  const index = state.field(syntaxIndexField).applyChanges(insertion, insertion.apply(state.doc));
  const startTag = findOpenTag(index, cursor);
  if (!startTag || !isEndTagMissing(index, startTag)) return null;
  return {
    changes: { from: cursor, insert: `></${syntax.tagName}>` },
    selection: { anchor: cursor + 1 },
    effects: recordAutoEndTag.of(cursor + 1),
  };
}

/** The end of the element's own end tag if only whitespace precedes it, or else the cursor. */
function findEndOfAdjacentEndTag({ state, cursor, textAfter }: Keystroke, startTag: Token): number {
  const endTag = `</${startTag.tagName}>`;
  const gapLength = findWhitespaceEnd(textAfter, 0);
  if (!textAfter.startsWith(endTag, gapLength)) return cursor;
  const isOwnEndTag =
    isAutoEndTag(state, cursor + gapLength) ||
    !isEndTagMissing(state.field(syntaxIndexField), startTag);
  return isOwnEndTag ? cursor + gapLength + endTag.length : cursor;
}

/** `</` completes the end tag of the open element, taking in the one that follows the cursor. */
export function completeEndTag(keystroke: Keystroke): TransactionSpec | null {
  const { state, character, cursor, syntax, textBefore, textAfter } = keystroke;
  if (character !== '/' || syntax.mode !== TokenizerMode.StartTag) return null;
  if (!textBefore.endsWith('<') || measureTagRemainder(textAfter) > 0) return null;
  const tagStart = cursor - 1;
  const startTag = findOpenTag(state.field(syntaxIndexField), tagStart);
  if (!startTag) return null;

  const indentationStart = findAutoIndentationStart(state, tagStart);
  const indentation = indentationStart === null ? '' : getLineIndentation(state, startTag.start);
  const from = indentationStart ?? tagStart;
  const to = findEndOfAdjacentEndTag(keystroke, startTag);
  const completion = `${startTag.tagName}>`;
  const insert = `${indentation}</${completion}`;
  const tagEnd = from + insert.length;
  return {
    changes: minimizeChange(state.doc, { from, to, insert }),
    selection: { anchor: tagEnd },
    effects: recordAutoInsertion('endTagCompletion', tagEnd - completion.length, completion),
  };
}

/**
 * After `</` was completed, the next keys are either the rest of that tag or text that follows it.
 * They move through the completion while they match it, and otherwise go after it. A name and `>`
 * replace it.
 */
export function typeOverCompletion(keystroke: Keystroke): TransactionSpec | null {
  const { state, character, cursor } = keystroke;
  const completion = getAutoInsertion(state, 'endTagCompletion');
  if (!completion) return null;
  const { from, text } = completion;
  const isInside = cursor < completion.to;
  const typedText = state.sliceDoc(isInside ? from : completion.to, cursor) + character;
  const replaceCompletion = (insert: string, cursorOffset = insert.length): TransactionSpec => ({
    changes: minimizeChange(state.doc, { from, to: Math.max(cursor, completion.to), insert }),
    selection: { anchor: from + cursorOffset },
    effects: recordAutoInsertion('endTagCompletion', from, text),
  });

  if (isName(typedText[0]) && measureTagRemainder(typedText) === typedText.length) {
    return { ...replaceCompletion(typedText), effects: clearAutoInsertion() };
  }
  if (text.startsWith(typedText)) return replaceCompletion(text, typedText.length);
  const isSpaceAfterName = `${typedText.trimEnd()}>` === text;
  return isInside || isSpaceAfterName ? replaceCompletion(text + typedText) : null;
}
