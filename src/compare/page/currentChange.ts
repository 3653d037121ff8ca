import type { Chunk } from '@codemirror/merge';
import { type EditorState, type Extension, StateEffect, StateField } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { listChunks } from '../chunks';
import type { ComparisonPosition } from '../protocol';

/** How far down the screen the first line of the current change is placed. */
const SCROLL_POSITION_RATIO = 0.3;

const setChangeIndex = StateEffect.define<number>();

const changeIndexField = StateField.define<number>({
  create: () => 0,
  update: (index, { effects }) => effects.find(effect => effect.is(setChangeIndex))?.value ?? index,
});

export function getChangeIndex(state: EditorState): number {
  return state.field(changeIndexField);
}

export function getCurrentChunk(state: EditorState): Chunk | undefined {
  return listChunks(state)[getChangeIndex(state)];
}

/** Makes a change the current one and scrolls to it. An index out of range wraps around. */
export function showChange(view: EditorView, index: number): ComparisonPosition {
  const chunks = listChunks(view.state);
  const changeCount = chunks.length;
  if (changeCount === 0) return { changeCount, changeIndex: 0 };
  const changeIndex = (index + changeCount) % changeCount;
  const { fromB, endB, changes } = chunks[changeIndex];
  const firstDifference = Math.min(fromB + Math.max(0, changes[0].fromB), endB);
  view.dispatch({
    effects: [
      setChangeIndex.of(changeIndex),
      EditorView.scrollIntoView(firstDifference, { y: 'center' }),
    ],
  });
  return { changeCount, changeIndex };
}

/** The default would scroll to the text at the offset, past the deleted lines above it. */
const scrollToChunkTop = EditorView.scrollHandler.of((view, range, { y }) => {
  const chunk = getCurrentChunk(view.state);
  if (!chunk || y !== 'center') return false;
  const { scrollDOM, defaultCharacterWidth } = view;
  const column = range.head - view.state.doc.lineAt(range.head).from;
  const left = column * defaultCharacterWidth;
  const isOffScreen = left > scrollDOM.clientWidth * (1 - SCROLL_POSITION_RATIO);
  scrollDOM.scrollTo({
    top: view.lineBlockAt(chunk.fromB).top - scrollDOM.clientHeight * SCROLL_POSITION_RATIO,
    left: isOffScreen ? left - scrollDOM.clientWidth / 2 : 0,
  });
  return true;
});

export const currentChange: Extension = [changeIndexField, scrollToChunkTop];
