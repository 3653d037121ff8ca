import { EditorState, type Transaction, type TransactionSpec } from '@codemirror/state';
import type { EditorTarget } from '../../src/editor/documentSync';
import { typingAids } from '../../src/editor/typing/typingAids';

/** An editor state written as text, in which one `|` marks the cursor and two mark a selection. */
export class MarkedEditor implements EditorTarget {
  state: EditorState;
  transactionCount = 0;

  constructor(markedText: string) {
    const [before, selected, after] = markedText.split('|');
    const head = before.length + (after === undefined ? 0 : selected.length);
    this.state = EditorState.create({
      doc: markedText.replaceAll('|', ''),
      selection: { anchor: before.length, head },
      extensions: typingAids,
    });
  }

  dispatch = (transaction: Transaction) => {
    this.state = transaction.state;
    this.transactionCount++;
  };

  applyUpdate(spec: TransactionSpec) {
    this.dispatch(this.state.update(spec));
  }

  getText() {
    return this.state.doc.toString();
  }

  getMarkedText() {
    const { from, to } = this.state.selection.main;
    const text = this.getText();
    const selection = from === to ? '|' : `|${text.slice(from, to)}|`;
    return text.slice(0, from) + selection + text.slice(to);
  }
}
