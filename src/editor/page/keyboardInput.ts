import type { EditorState, Extension, Transaction } from '@codemirror/state';
import { EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { revertSmartPunctuation } from '../typing/smartPunctuation';
import { applyTypingAid, typeText } from '../typing/typingAids';
import { pendingInput, waitForPendingInput } from './pendingInput';

/** The characters on which a typing aid adds text. */
const AID_SYMBOL = /[>="']|<\//;
/** A word and the symbol that ended its composition, which Android can report as one change. */
const WORD_AND_SYMBOL = /^[\p{L}\p{N}]+[>="']$/u;

/** Replaces the range with `keys`, typed one at a time. */
function typeOverRange(view: EditorView, from: number, to: number, keys: string): void {
  view.dispatch({ changes: { from, to }, selection: { anchor: from }, userEvent: 'input.type' });
  typeText(view, keys);
}

/** Longer input is left as it is, since a keyboard's own clipboard pastes through here. */
function handleInput(view: EditorView, from: number, to: number, input: string): boolean {
  if (view.compositionStarted) return false;
  const keys = revertSmartPunctuation(input, view.state.sliceDoc(from, to));
  if (keys !== input || WORD_AND_SYMBOL.test(input)) {
    typeOverRange(view, from, to, keys);
    return true;
  }
  const isKeyAtCursor = input.length === 1 && from === to && to === view.state.selection.main.head;
  return isKeyAtCursor && applyTypingAid(view, input);
}

/** Changing text under composition would end it, so the aids run on it once it is committed. */
class CompositionTracker {
  private composedFrom = Infinity;
  private composedTo = 0;
  private composedState: EditorState | null = null;

  constructor(private readonly view: EditorView) {}

  update({ transactions }: ViewUpdate): void {
    transactions
      .filter(transaction => transaction.isUserEvent('input.type.compose'))
      .forEach(transaction => this.recordStep(transaction));
  }

  async applyAids(): Promise<void> {
    const { view } = this;
    await waitForPendingInput(view);
    const { doc, selection } = view.state;
    const isUnchanged = doc === this.composedState?.doc && selection.main.from === this.composedTo;
    if (!isUnchanged || view.compositionStarted) return;
    const text = doc.sliceString(this.composedFrom, this.composedTo);
    if (AID_SYMBOL.test(text)) typeOverRange(view, this.composedFrom, this.composedTo, text);
  }

  private recordStep(transaction: Transaction): void {
    if (transaction.isUserEvent('input.type.compose.start')) this.composedFrom = Infinity;
    transaction.changes.iterChangedRanges((_fromBefore, _toBefore, from, to) => {
      // A change after the cursor is the renamed end tag.
      if (from > transaction.newSelection.main.head) return;
      this.composedFrom = Math.min(this.composedFrom, from);
      this.composedTo = to;
    });
    this.composedState = transaction.state;
  }
}

const compositionTracker = ViewPlugin.fromClass(CompositionTracker, {
  eventObservers: {
    compositionend() {
      // The browser may still be inserting the committed text.
      setTimeout(() => void this.applyAids());
    },
  },
});

/** CodeMirror itself turns off autocorrection, automatic capitals and spell checking. */
export const keyboardInput: Extension = [
  pendingInput,
  compositionTracker,
  EditorView.inputHandler.of(handleInput),
];
