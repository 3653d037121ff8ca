import { countColumn, type Extension } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';

/** A deeper hanging indent would leave too little of a phone's width. */
const MAX_HANGING_COLUMNS = 8;
/** Such a word would move down as a whole, and leave only the indentation on the first row. */
const LONG_FIRST_WORD = /^[ \t]+(?:(?!><)\S){28}/;

/** The inline style that indents the wrapped rows of a line like its first row. */
export function getWrappedLineStyle(lineText: string, tabSize: number): string {
  const indentation = lineText.slice(0, MAX_HANGING_COLUMNS).replace(/[^ \t].*/s, '');
  const columnCount = Math.min(countColumn(indentation, tabSize), MAX_HANGING_COLUMNS);
  const style = `--hanging-indent: ${columnCount}ch; text-indent: -${columnCount}ch`;
  return LONG_FIRST_WORD.test(lineText) ? `${style}; word-break: break-all` : style;
}

function buildHangingIndents({ state, viewportLineBlocks }: EditorView): DecorationSet {
  return Decoration.set(
    viewportLineBlocks.map(({ from }) => {
      const style = getWrappedLineStyle(state.doc.lineAt(from).text, state.tabSize);
      return Decoration.line({ attributes: { style } }).range(from);
    }),
  );
}

export const lineWrapping: Extension = [
  EditorView.lineWrapping,
  EditorView.decorations.of(buildHangingIndents),
  EditorView.theme({
    // Sizing a flex item from its content would lay every long line out two more times.
    '.cm-content': { width: '0', minWidth: '0' },
  }),
];
