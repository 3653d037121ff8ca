import { countColumn, type Extension } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';

/** A deeper hanging indent would leave too little of a phone's width. */
const MAX_HANGING_COLUMNS = 8;

/** The inline style that indents the wrapped rows of a line like its first row. */
export function getHangingIndentStyle(lineText: string, tabSize: number): string {
  const indentation = lineText.slice(0, MAX_HANGING_COLUMNS).replace(/[^ \t].*/s, '');
  const columnCount = Math.min(countColumn(indentation, tabSize), MAX_HANGING_COLUMNS);
  return `--hanging-indent: ${columnCount}ch; text-indent: -${columnCount}ch`;
}

function buildHangingIndents({ state, viewportLineBlocks }: EditorView): DecorationSet {
  return Decoration.set(
    viewportLineBlocks.map(({ from }) => {
      const style = getHangingIndentStyle(state.doc.lineAt(from).text, state.tabSize);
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
