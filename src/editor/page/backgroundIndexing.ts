import { type EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { syntaxIndexField } from '../syntax/syntaxIndex';

const IDLE_DELAY_MS = 400;
const SLICE_DURATION_MS = 8;
const STEP_LENGTH = 32_768;

class BackgroundIndexer {
  private timeoutId = 0;

  constructor(private readonly view: EditorView) {
    this.scheduleSlice(0, IDLE_DELAY_MS);
  }

  update({ docChanged }: ViewUpdate): void {
    if (docChanged) this.scheduleSlice(0, IDLE_DELAY_MS);
  }

  destroy(): void {
    window.clearTimeout(this.timeoutId);
  }

  private scheduleSlice(start: number, delayMs: number): void {
    window.clearTimeout(this.timeoutId);
    this.timeoutId = window.setTimeout(() => this.indexSlice(start), delayMs);
  }

  private indexSlice(start: number): void {
    const { state } = this.view;
    const deadline = performance.now() + SLICE_DURATION_MS;
    let offset = start;
    for (; offset < state.doc.length && performance.now() < deadline; offset += STEP_LENGTH) {
      state.field(syntaxIndexField).getStateAt(offset);
    }
    if (offset < state.doc.length) this.scheduleSlice(offset, 0);
  }
}

/** Summarizes new text during pauses, so that the first key to need a distant tag does not wait. */
export const backgroundIndexing = ViewPlugin.fromClass(BackgroundIndexer);
