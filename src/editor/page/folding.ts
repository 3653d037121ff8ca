import {
  codeFolding,
  foldedRanges,
  foldEffect,
  foldKeymap,
  foldService,
  unfoldEffect,
} from '@codemirror/language';
import { type EditorState, type Extension, RangeSet, type StateEffect } from '@codemirror/state';
import {
  type BlockInfo,
  EditorView,
  gutter,
  GutterMarker,
  keymap,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import { findFoldableLines, findFoldRange } from '../syntax/foldRanges';
import { getColor } from './theme';

/** Half of the 48 px that a thumb needs. A line is less than half as high. */
const MAX_TAP_DISTANCE = 24;

class FoldMarker extends GutterMarker {
  constructor(private readonly className: string) {
    super();
  }

  override toDOM(): HTMLElement {
    const element = document.createElement('div');
    element.className = `xml-fold-marker ${this.className}`;
    return element;
  }
}

const OPEN_MARKER = new FoldMarker('xml-fold-open');
const CLOSED_MARKER = new FoldMarker('xml-fold-closed');

/** The effects that open every fold that hides a part of the range. */
export function createUnfoldEffects(
  state: EditorState,
  start: number,
  end: number,
): StateEffect<unknown>[] {
  const effects: StateEffect<unknown>[] = [];
  foldedRanges(state).between(start, end, (from, to) => {
    if (from < end && to > start) effects.push(unfoldEffect.of({ from, to }));
  });
  return effects;
}

function toggleFold(view: EditorView, line: BlockInfo): void {
  const effects = createUnfoldEffects(view.state, line.from, line.to);
  const range = effects.length === 0 ? findFoldRange(view.state, line.from) : null;
  if (!range) return view.dispatch({ effects });
  const { head } = view.state.selection.main;
  const hidesCursor = range.from < head && head < range.to;
  view.dispatch({
    effects: foldEffect.of(range),
    selection: hidesCursor ? { anchor: range.from } : undefined,
  });
}

class FoldControls {
  markers = RangeSet.of<GutterMarker>([]);
  private markedLineStarts: number[] = [];

  constructor(private readonly view: EditorView) {
    this.buildMarkers();
    view.scrollDOM.addEventListener('mousedown', this.handlePress);
  }

  update({ docChanged, viewportChanged, startState, state }: ViewUpdate): void {
    const foldsChanged = foldedRanges(startState) !== foldedRanges(state);
    if (docChanged || viewportChanged || foldsChanged) this.buildMarkers();
  }

  destroy(): void {
    this.view.scrollDOM.removeEventListener('mousedown', this.handlePress);
  }

  private buildMarkers(): void {
    const { state, visibleRanges, viewportLineBlocks } = this.view;
    const foldableLines = new Set(
      visibleRanges.flatMap(({ from, to }) => findFoldableLines(state, from, to)),
    );
    const markers = viewportLineBlocks.flatMap(({ from, to }) => {
      if (createUnfoldEffects(state, from, to).length > 0) return CLOSED_MARKER.range(from);
      return foldableLines.has(from) ? OPEN_MARKER.range(from) : [];
    });
    this.markers = RangeSet.of(markers);
    this.markedLineStarts = markers.map(({ from }) => from);
  }

  /** A tap anywhere in the gutters, the line numbers included, goes to the nearest marker. */
  private readonly handlePress = (event: MouseEvent): void => {
    const isInGutter = event.target instanceof Element && event.target.closest('.cm-gutters');
    if (!isInGutter || event.button !== 0) return;
    // The focus, and with it the keyboard, stays as it is.
    event.preventDefault();
    const { view } = this;
    const measureDistance = (line: BlockInfo): number =>
      Math.abs(view.documentTop + line.top + view.defaultLineHeight / 2 - event.clientY);
    const [nearestLine] = this.markedLineStarts
      .map(lineStart => view.lineBlockAt(lineStart))
      .filter(line => measureDistance(line) <= MAX_TAP_DISTANCE)
      .sort((first, second) => measureDistance(first) - measureDistance(second));
    if (nearestLine) toggleFold(view, nearestLine);
  };
}

const foldControls = ViewPlugin.fromClass(FoldControls);

const foldTheme = EditorView.theme({
  // The pointer cursor also makes iOS send mouse events for a tap.
  '.cm-gutters': { cursor: 'pointer', WebkitTapHighlightColor: 'transparent' },
  '.xml-fold-gutter': { width: '19px' },
  '.xml-fold-marker': {
    width: '5px',
    height: '5px',
    margin: 'calc(0.75em - 3px) auto 0',
    border: 'solid currentColor',
    borderWidth: '0 1.5px 1.5px 0',
  },
  '.xml-fold-open': { transform: 'translateY(-1.5px) rotate(45deg)' },
  '.xml-fold-closed': { transform: 'translateX(-1px) rotate(-45deg)', color: getColor('cursor') },
  '.cm-foldPlaceholder': {
    position: 'relative',
    margin: '0 3px',
    padding: '0 8px',
    border: 'none',
    borderRadius: '6px',
    color: getColor('tag'),
    backgroundColor: getColor('matchingTag'),
  },
  '.cm-foldPlaceholder::after': { content: '""', position: 'absolute', inset: '-15px -12px' },
});

export const folding: Extension = [
  codeFolding(),
  foldService.of(findFoldRange),
  keymap.of(foldKeymap),
  foldControls,
  gutter({
    class: 'xml-fold-gutter',
    markers: view => view.plugin(foldControls)?.markers ?? RangeSet.empty,
  }),
  foldTheme,
];
