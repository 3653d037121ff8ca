import Papa from 'papaparse';
import type { Job } from '../job';
import type { RecordTable } from '../table/recordTable';
import { processInSlices } from '../table/slices';

const LINE_END = '\r\n';

// Papa Parse's own pattern also escapes negative numbers, and misses a formula that spans lines.
const FORMULA = /^(?!-(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$)(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/i;

/** A spreadsheet may split at a semicolon or a tab too, depending on its locale. */
const OTHER_DELIMITER = /[;\t]/;

/** Writes a header and `rows` as RFC 4180 text, without a byte order mark. */
export function* exportCsv(recordTable: RecordTable, rows: readonly number[]): Job<string> {
  const { columns } = recordTable;
  const config: Papa.UnparseConfig = {
    newline: LINE_END,
    escapeFormulae: FORMULA,
    // Readers skip a blank line, which is what an unquoted row of one empty cell would be.
    quotes: (cell: string) => OTHER_DELIMITER.test(cell) || (cell === '' && columns.length === 1),
  };
  const chunks = [Papa.unparse([columns.map(column => column.title)], config)];
  yield* processInSlices(rows, slice => {
    const cells = slice.map(row => recordTable.getCells(row));
    chunks.push(Papa.unparse(cells, config));
  });
  return chunks.join(LINE_END) + LINE_END;
}
