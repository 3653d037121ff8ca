// The merge view colours deleted text only through a Lezer grammar, one fragment at a time, and
// gives it no line numbers. These widgets take the place of its own, which the theme hides.
import type { Chunk } from '@codemirror/merge';
import {
  type EditorState,
  type Extension,
  type Line,
  type Range,
  StateEffect,
  StateField,
} from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, WidgetType } from '@codemirror/view';
import { CONTROL_CHARACTERS, renderControlCharacter } from '../../editor/page/controlCharacters';
import { getWrappedLineStyle } from '../../editor/page/lineWrapping';
import { SYNTAX_CLASS_NAMES } from '../../editor/page/syntaxColoring';
import { getColoredRanges } from '../../editor/syntax/coloredRanges';
import { SyntaxIndex } from '../../editor/syntax/syntaxIndex';
import { getEmphasizedRanges, listChunks } from '../chunks';
import type { DisplayText } from '../displayText';

/** All deleted lines of a chunk are in the DOM together, so a long run is shown in portions. */
const LINES_PER_PORTION = 200;

interface OriginalText extends DisplayText {
  readonly syntaxIndex: SyntaxIndex;
}

const CONTROL_CHARACTER_GROUP = new RegExp(`(${CONTROL_CHARACTERS.source})`);

function renderText(text: string): (Node | string)[] {
  // `split` puts what the group matched at the odd indexes.
  const parts = text.split(CONTROL_CHARACTER_GROUP);
  return parts.map((part, index) => (index % 2 === 1 ? renderControlCharacter(part) : part));
}

function renderSpans({ text, syntaxIndex }: OriginalText, chunk: Chunk, line: Line): HTMLElement[] {
  const styledRanges = [
    ...getColoredRanges(syntaxIndex, line.from, line.to).map(range => ({
      ...range,
      className: SYNTAX_CLASS_NAMES[range.color],
    })),
    ...getEmphasizedRanges(chunk, 'A').map(range => ({ ...range, className: 'xml-changed-text' })),
  ];
  const innerOffsets = styledRanges
    .flatMap(({ start, end }) => [start, end])
    .filter(offset => line.from < offset && offset < line.to);
  const starts = [...new Set([line.from, ...innerOffsets])].sort((first, second) => first - second);
  return starts.map((start, index) => {
    const span = document.createElement('span');
    span.append(...renderText(text.sliceString(start, starts[index + 1] ?? line.to)));
    const coveringRanges = styledRanges.filter(range => range.start <= start && start < range.end);
    span.className = coveringRanges.map(({ className }) => className).join(' ');
    return span;
  });
}

export class DeletedLineWidget extends WidgetType {
  constructor(
    private readonly original: OriginalText,
    readonly chunk: Chunk,
    readonly rowNumber: number,
  ) {
    super();
  }

  toDOM(view: EditorView): HTMLElement {
    const line = this.original.text.line(this.rowNumber);
    const element = document.createElement('del');
    element.className = 'xml-deleted-line';
    element.style.cssText = getWrappedLineStyle(line.text, view.state.tabSize);
    element.append(...renderSpans(this.original, this.chunk, line));
    return element;
  }
}

const showMoreLines = StateEffect.define<MoreLinesWidget>();

class MoreLinesWidget extends WidgetType {
  constructor(
    private readonly lineCount: number,
    readonly buildNextPortion: () => Range<Decoration>[],
  ) {
    super();
  }

  toDOM(view: EditorView): HTMLElement {
    const button = document.createElement('button');
    button.className = 'xml-more-lines';
    button.textContent = `${this.lineCount} more deleted lines`;
    button.addEventListener('click', () => {
      view.dispatch({ effects: [showMoreLines.of(this), view.scrollSnapshot()] });
    });
    return button;
  }
}

function buildPortion(original: OriginalText, chunk: Chunk, firstRow: number): Range<Decoration>[] {
  const remainingCount = original.text.lineAt(chunk.endA).number - firstRow + 1;
  const rowCount = remainingCount < 1.5 * LINES_PER_PORTION ? remainingCount : LINES_PER_PORTION;
  const widgets: WidgetType[] = Array.from(
    { length: rowCount },
    (_, index) => new DeletedLineWidget(original, chunk, firstRow + index),
  );
  if (rowCount < remainingCount) {
    const buildNextPortion = (): Range<Decoration>[] =>
      buildPortion(original, chunk, firstRow + rowCount);
    widgets.push(new MoreLinesWidget(remainingCount - rowCount, buildNextPortion));
  }
  return widgets.map(widget =>
    Decoration.widget({ widget, block: true, side: -1 }).range(chunk.fromB),
  );
}

function buildFirstPortions(original: OriginalText, state: EditorState): Range<Decoration>[] {
  return listChunks(state)
    .filter(chunk => chunk.fromA < chunk.toA)
    .flatMap(chunk => buildPortion(original, chunk, original.text.lineAt(chunk.fromA).number));
}

/** Shows the lines that `original` loses above the lines that replace them. */
export function createDeletedLines(original: DisplayText): Extension {
  const syntaxIndex = new SyntaxIndex(original.text);
  // An array, since a DecorationSet would not keep the order of widgets added at one position.
  return StateField.define<Range<Decoration>[]>({
    create: state => buildFirstPortions({ ...original, syntaxIndex }, state),
    update(widgets, { effects }) {
      const pressedWidget = effects.find(effect => effect.is(showMoreLines))?.value;
      if (!pressedWidget) return widgets;
      return widgets.flatMap(range => {
        const { widget } = range.value.spec as { widget: WidgetType };
        return widget === pressedWidget ? pressedWidget.buildNextPortion() : range;
      });
    },
    provide: field =>
      EditorView.decorations.from(field, (widgets): DecorationSet => Decoration.set(widgets)),
  });
}
