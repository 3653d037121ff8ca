import { type EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';

/** Ends the wait for an input event that leads to no transaction. Counts from the next frame. */
const INPUT_TIMEOUT_MS = 100;

class PendingInput {
  completion = Promise.resolve();
  private resolveCompletion: (() => void) | null = null;
  private frameId = 0;
  private timeoutId = 0;

  beginWait(): void {
    if (this.resolveCompletion) return;
    this.completion = new Promise(resolve => (this.resolveCompletion = resolve));
    this.frameId = window.requestAnimationFrame(() => {
      this.timeoutId = window.setTimeout(() => this.endWait(), INPUT_TIMEOUT_MS);
    });
  }

  update({ docChanged, transactions }: ViewUpdate): void {
    if (docChanged || transactions.some(transaction => transaction.isUserEvent('input'))) {
      this.endWait();
    }
  }

  private endWait(): void {
    window.cancelAnimationFrame(this.frameId);
    window.clearTimeout(this.timeoutId);
    this.resolveCompletion?.();
    this.resolveCompletion = null;
  }
}

export const pendingInput = ViewPlugin.fromClass(PendingInput, {
  eventObservers: {
    beforeinput() {
      this.beginWait();
    },
  },
});

/**
 * Resolves once every keystroke so far is in the editor's state. On phones CodeMirror reads some
 * keys from the DOM a frame late, and drops them if another transaction comes in between.
 */
export async function waitForPendingInput(view: EditorView): Promise<void> {
  await view.plugin(pendingInput)?.completion;
}
