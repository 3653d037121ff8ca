import {
  EditorSelection,
  type EditorState,
  type Extension,
  type StateEffect,
} from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';
import { createUnfoldEffects } from './folding';

/** How much of the start of a selection must be in view, in characters. */
const REVEALED_LENGTH = 16;
const SCROLL_MARGIN = { x: 24, y: 24 };

/** Centres the start of the selection, scrolling no further to the right than it has to. */
function centerSelection(state: EditorState): StateEffect<unknown> {
  const { from, to } = state.selection.main;
  const revealedEnd = Math.min(to, from + REVEALED_LENGTH, state.doc.lineAt(from).to);
  return EditorView.scrollIntoView(EditorSelection.range(revealedEnd, from), {
    y: 'center',
    x: 'end',
    xMargin: SCROLL_MARGIN.x,
  });
}

/** Scrolls to the selection, and opens the folds that hide its start. */
export function revealSelection(view: EditorView, alignment: 'center' | 'nearest'): void {
  const { state } = view;
  const { from } = state.selection.main;
  view.dispatch(
    { effects: createUnfoldEffects(state, from, from) },
    alignment === 'center' ? { effects: centerSelection(state) } : { scrollIntoView: true },
  );
}

/** Keeps the cursor in view when the keyboard or a bar takes a part of the editor's height. */
const resizePlugin = ViewPlugin.define(view => {
  let previousHeight = 0;
  const observer = new ResizeObserver(() => {
    const height = view.dom.clientHeight;
    if (view.hasFocus && height < previousHeight) view.dispatch({ scrollIntoView: true });
    // A scroll that was requested while the page had no size is still waiting for a measurement.
    view.requestMeasure();
    previousHeight = height;
  });
  observer.observe(view.dom);
  return { destroy: () => observer.disconnect() };
});

export const cursorVisibility: Extension = [
  resizePlugin,
  EditorView.cursorScrollMargin.of(SCROLL_MARGIN),
];
