// CodeMirror renders thousands of characters of a long line beyond the screen. Colouring them all
// makes every layout of a minified document slow, so this tracks which parts can be seen.
import { type Extension, StateEffect, StateField, type Text } from '@codemirror/state';
import { type BlockInfo, type EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import type { TextRange } from '../../xml/textChange';

/** This much of every rendered line counts as on screen, without a measurement. */
const LINE_PREFIX_LENGTH = 200;
/** Characters added on each side of a measured range, so that scrolling finds them ready. */
const WRAPPED_MARGIN = 800;
const UNWRAPPED_MARGIN = 150;

const setMeasuredRanges = StateEffect.define<readonly TextRange[]>();

const measuredRangesField = StateField.define<readonly TextRange[]>({
  create: () => [],
  update(ranges, { changes, effects }) {
    for (const effect of effects) {
      if (effect.is(setMeasuredRanges)) return effect.value;
    }
    if (changes.empty) return ranges;
    return ranges.map(({ start, end }) => ({
      start: changes.mapPos(start, -1),
      end: changes.mapPos(end, 1),
    }));
  },
});

function isLongLine(line: BlockInfo): boolean {
  return line.length > LINE_PREFIX_LENGTH;
}

function measureLine(view: EditorView, line: BlockInfo, screen: DOMRect): TextRange[] {
  const top = Math.max(screen.top, view.documentTop + line.top);
  const bottom = Math.min(screen.bottom, view.documentTop + line.bottom);
  if (bottom - top < 2) return [];
  const first = view.posAtCoords({ x: screen.left, y: top + 1 }, false);
  const last = view.posAtCoords({ x: screen.right, y: bottom - 1 }, false);
  const end = Math.max(first, last);
  return end > line.from + LINE_PREFIX_LENGTH / 2 ? [{ start: Math.min(first, last), end }] : [];
}

function measureLongLines(view: EditorView): TextRange[] {
  const screen = view.scrollDOM.getBoundingClientRect();
  return view.viewportLineBlocks
    .filter(isLongLine)
    .flatMap(line => measureLine(view, line, screen));
}

function storeRangesIfUncovered(view: EditorView, ranges: readonly TextRange[]): void {
  const margin = view.lineWrapping ? WRAPPED_MARGIN : UNWRAPPED_MARGIN;
  const expandRanges = (length: number): TextRange[] =>
    ranges.map(({ start, end }) => ({
      start: Math.max(0, start - length),
      end: Math.min(view.state.doc.length, end + length),
    }));
  const storedRanges = view.state.field(measuredRangesField);
  const isCovered = expandRanges(margin / 2).every(({ start, end }) =>
    storedRanges.some(stored => stored.start <= start && end <= stored.end),
  );
  if (!isCovered) view.dispatch({ effects: setMeasuredRanges.of(expandRanges(margin)) });
}

function requestMeasurement(view: EditorView): void {
  if (!view.viewportLineBlocks.some(isLongLine)) return;
  view.requestMeasure({
    key: measuredRangesField,
    read: measureLongLines,
    // A measurement may not dispatch. The microtask still runs before the frame is painted.
    write: ranges => queueMicrotask(() => storeRangesIfUncovered(view, ranges)),
  });
}

const measuringPlugin = ViewPlugin.define(
  view => ({
    update({ geometryChanged, viewportChanged }) {
      if (geometryChanged || viewportChanged) requestMeasurement(view);
    },
  }),
  { eventObservers: { scroll: (_event, view) => requestMeasurement(view) } },
);

export const onScreenRangeTracking: Extension = [measuredRangesField, measuringPlugin];

export function haveOnScreenRangesChanged(update: ViewUpdate): boolean {
  const { startState, state, viewportChanged } = update;
  return (
    viewportChanged || startState.field(measuredRangesField) !== state.field(measuredRangesField)
  );
}

function listLinePrefixes(text: Text, from: number, to: number): TextRange[] {
  const prefixes: TextRange[] = [];
  for (let offset = from; offset < to;) {
    const line = text.lineAt(offset);
    offset = line.to + 1;
    prefixes.push({ start: line.from, end: Math.min(line.from + LINE_PREFIX_LENGTH, offset) });
  }
  return prefixes;
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: { start: number; end: number }[] = [];
  for (const { start, end } of ranges.sort((first, second) => first.start - second.start)) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

/** The rendered text without the far parts of long lines. The ranges are sorted and disjoint. */
export function getOnScreenRanges({ state, visibleRanges }: EditorView): TextRange[] {
  return visibleRanges.flatMap(({ from, to }) =>
    mergeRanges([...listLinePrefixes(state.doc, from, to), ...state.field(measuredRangesField)])
      .map(({ start, end }) => ({ start: Math.max(start, from), end: Math.min(end, to) }))
      .filter(({ start, end }) => start < end),
  );
}
