import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { TokenizerState } from '../../xml/tokenizer/tokenizer';

/** A character that is about to be typed at an empty selection. */
export interface Keystroke {
  readonly state: EditorState;
  readonly character: string;
  readonly cursor: number;
  /** The tokenizer's state at the cursor. */
  readonly syntax: TokenizerState;
  /** The nearby text on each side of the cursor. */
  readonly textBefore: string;
  readonly textAfter: string;
}

/** Returns what to do instead of inserting the character, or null if the aid does not apply. */
export type TypingAid = (keystroke: Keystroke) => TransactionSpec | null;

/** How far an aid looks for a name or across whitespace, so that long lines cost no more. */
const LOOKAROUND_LENGTH = 1024;

export function readTextBefore(state: EditorState, offset: number): string {
  return state.sliceDoc(Math.max(0, offset - LOOKAROUND_LENGTH), offset);
}

export function readTextAfter(state: EditorState, offset: number): string {
  return state.sliceDoc(offset, offset + LOOKAROUND_LENGTH);
}
