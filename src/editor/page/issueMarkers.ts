import {
  type EditorState,
  type Extension,
  RangeSet,
  StateEffect,
  StateField,
} from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  EditorView,
  gutter,
  GutterMarker,
  layer,
} from '@codemirror/view';
import type { Severity } from '../../xml/diagnostic';
import type { IssueMarker } from '../protocol';
import { drawPositionMarker } from './positionMarkers';
import { getColor } from './theme';

export const replaceIssueMarkers = StateEffect.define<readonly IssueMarker[]>();

const issueMarkersField = StateField.define<readonly IssueMarker[]>({
  create: () => [],
  update(markers, { changes, effects, newDoc }) {
    for (const effect of effects) {
      if (!effect.is(replaceIssueMarkers)) continue;
      return effect.value.map(({ severity, start, end }) => ({
        severity,
        start: Math.min(start, newDoc.length),
        end: Math.min(end, newDoc.length),
      }));
    }
    if (changes.empty) return markers;
    return markers
      .filter(({ start, end }) => changes.touchesRange(start, end) !== 'cover')
      .map(marker => {
        const start = changes.mapPos(marker.start, 1);
        return { ...marker, start, end: Math.max(start, changes.mapPos(marker.end)) };
      });
  },
});

/** False for an empty range or a lone line break, which leave nothing to underline. */
function coversText(state: EditorState, { start, end }: IssueMarker): boolean {
  for (const text of state.doc.iterRange(start, end)) {
    if (text !== '' && text !== '\n') return true;
  }
  return false;
}

function buildUnderlines(state: EditorState): DecorationSet {
  const underlines = state
    .field(issueMarkersField)
    .filter(marker => coversText(state, marker))
    .map(({ severity, start, end }) =>
      Decoration.mark({ class: `xml-issue xml-issue-${severity}` }).range(start, end),
    );
  return Decoration.set(underlines, true);
}

const pointLayer = layer({
  above: true,
  update: ({ startState, state }) =>
    startState.field(issueMarkersField) !== state.field(issueMarkersField),
  markers: view =>
    view.state
      .field(issueMarkersField)
      .filter(marker => !coversText(view.state, marker))
      .flatMap(({ severity, start }) =>
        drawPositionMarker(view, `xml-issue-point xml-issue-${severity}`, start),
      ),
});

class SeverityMarker extends GutterMarker {
  constructor(private readonly severity: Severity) {
    super();
  }

  override toDOM(): HTMLElement {
    const element = document.createElement('div');
    element.className = `xml-gutter-${this.severity}`;
    return element;
  }
}

const GUTTER_MARKERS = {
  error: new SeverityMarker('error'),
  warning: new SeverityMarker('warning'),
};

function buildGutterMarkers({ state, viewportLineBlocks }: EditorView): RangeSet<GutterMarker> {
  const markers = state.field(issueMarkersField);
  // A folded block spans many lines, and shows the issues of all of them.
  const ranges = viewportLineBlocks.flatMap(({ from, to }) => {
    const lineMarkers = markers.filter(({ start }) => from <= start && start <= to);
    if (lineMarkers.length === 0) return [];
    const hasError = lineMarkers.some(({ severity }) => severity === 'error');
    return GUTTER_MARKERS[hasError ? 'error' : 'warning'].range(from);
  });
  return RangeSet.of(ranges);
}

const TRIANGLE = 'polygon(50% 0, 100% 100%, 0 100%)';

const issueTheme = EditorView.theme({
  '.xml-issue': {
    textDecorationLine: 'underline',
    textDecorationColor: 'var(--issue-color)',
    textDecorationSkipInk: 'none',
    textUnderlineOffset: '0.2em',
  },
  '.xml-issue-error': { '--issue-color': getColor('error'), textDecorationStyle: 'wavy' },
  '.xml-issue-warning': {
    '--issue-color': getColor('warning'),
    textDecorationStyle: 'dotted',
    textDecorationThickness: '2px',
  },
  '.xml-issue-point': { width: '0.7em', marginLeft: '-0.35em', pointerEvents: 'none' },
  '.xml-issue-point::after': {
    content: '""',
    position: 'absolute',
    inset: 'auto 0 -0.15em',
    height: '0.45em',
    backgroundColor: 'var(--issue-color)',
    clipPath: TRIANGLE,
  },
  '.xml-issue-gutter': { width: '16px' },
  '.xml-gutter-error, .xml-gutter-warning': { height: '10px', margin: 'calc(0.75em - 5px) auto 0' },
  '.xml-gutter-error': { width: '10px', borderRadius: '50%', backgroundColor: getColor('error') },
  '.xml-gutter-warning': {
    width: '12px',
    clipPath: TRIANGLE,
    backgroundColor: getColor('warning'),
  },
});

export const issueMarkers: Extension = [
  issueMarkersField,
  EditorView.decorations.compute([issueMarkersField], buildUnderlines),
  pointLayer,
  gutter({ class: 'xml-issue-gutter', markers: buildGutterMarkers }),
  issueTheme,
];
