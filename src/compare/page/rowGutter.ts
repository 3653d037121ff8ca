import type { Chunk } from '@codemirror/merge';
import type { EditorState, Extension } from '@codemirror/state';
import { type BlockInfo, gutter, GutterMarker } from '@codemirror/view';
import { findChunksBetween } from '../chunks';
import type { DisplayText } from '../displayText';
import { getCurrentChunk } from './currentChange';
import { DeletedLineWidget } from './deletedLines';

type RowKind = 'unchanged' | 'inserted' | 'deleted';

const SIGNS: Record<RowKind, string> = { unchanged: '', inserted: '+', deleted: '−' };

class RowMarker extends GutterMarker {
  override readonly elementClass: string;

  constructor(
    private readonly kind: RowKind,
    private readonly lineNumber: number | null,
    isCurrent = false,
  ) {
    super();
    this.elementClass = `xml-row-${kind}${isCurrent ? ' xml-row-current' : ''}`;
  }

  override eq(other: RowMarker): boolean {
    return other.elementClass === this.elementClass && other.lineNumber === this.lineNumber;
  }

  override toDOM(): HTMLElement {
    const lineNumber = document.createElement('small');
    lineNumber.textContent = String(this.lineNumber ?? '');
    const sign = document.createElement('b');
    sign.textContent = SIGNS[this.kind];
    const element = document.createElement('div');
    element.append(lineNumber, sign);
    return element;
  }
}

function findChunkOfLine(state: EditorState, { from }: BlockInfo): Chunk | undefined {
  return findChunksBetween(state, from, from)[0];
}

function getLastLineNumber({ lineNumbers }: DisplayText): number {
  return lineNumbers.reduce<number>((last, lineNumber) => lineNumber ?? last, 1);
}

/** Each row's number in its own text, and a sign, so that colour is not the only signal. */
export function createRowGutter(original: DisplayText, current: DisplayText): Extension {
  const maxLineNumber = Math.max(getLastLineNumber(original), getLastLineNumber(current));
  return gutter({
    class: 'xml-row-gutter',
    initialSpacer: () => new RowMarker('unchanged', maxLineNumber),
    lineMarker({ state }, line) {
      const lineNumber = current.lineNumbers[state.doc.lineAt(line.from).number - 1];
      const chunk = findChunkOfLine(state, line);
      if (!chunk) return new RowMarker('unchanged', lineNumber);
      return new RowMarker('inserted', lineNumber, chunk === getCurrentChunk(state));
    },
    widgetMarker({ state }, widget) {
      if (!(widget instanceof DeletedLineWidget)) return null;
      const lineNumber = original.lineNumbers[widget.rowNumber - 1];
      return new RowMarker('deleted', lineNumber, widget.chunk === getCurrentChunk(state));
    },
    lineMarkerChange: ({ startState, state }) =>
      getCurrentChunk(startState) !== getCurrentChunk(state),
  });
}
