import { type Job, runJob } from '../job';
import { NO_NODE, NodeKind, type NodeTable } from '../nodeTable';
import { parseCellNumber } from './cellNumber';
import { NO_COLUMN, type RecordPath, RecordReader } from './recordReader';
import { processInSlices } from './slices';

export interface Column {
  /** The path from a row, such as `@id` or `address/city`, or else `#name` or `#text`. */
  readonly title: string;
  /** The length in characters of the title or the longest cell, up to MAX_WIDTH_HINT. */
  readonly widthHint: number;
  /** True when the column has numbers and otherwise only empty cells. */
  readonly isNumeric: boolean;
}

/** The child elements of one element as a table. A row is identified by its node. */
export interface RecordTable {
  /** The node of each row, in document order. */
  readonly rows: readonly number[];
  readonly columns: readonly Column[];
  /** The columns past MAX_COLUMN_COUNT, which the table and its export leave out. */
  readonly omittedColumnCount: number;
  getCells(row: number): string[];
}

export const MAX_COLUMN_COUNT = 200;
const MAX_WIDTH_HINT = 40;
const VALUE_SEPARATOR = ' | ';

/** Accumulates the description of a column from its values. */
class ColumnStatistics {
  private maxLength = 0;
  private hasNumber = false;
  private hasText = false;
  private lastRow = NO_NODE;
  private cellLength = 0;

  constructor(private readonly title: string) {}

  addValue(row: number, value: string): void {
    const isRepeated = row === this.lastRow;
    this.lastRow = row;
    this.cellLength = (isRepeated ? this.cellLength + VALUE_SEPARATOR.length : 0) + value.length;
    this.maxLength = Math.max(this.maxLength, this.cellLength);
    if (this.hasText || this.cellLength === 0) return;
    if (isRepeated || Number.isNaN(parseCellNumber(value))) this.hasText = true;
    else this.hasNumber = true;
  }

  createColumn(): Column {
    const widthHint = Math.min(Math.max(this.maxLength, this.title.length), MAX_WIDTH_HINT);
    return { title: this.title, widthHint, isNumeric: this.hasNumber && !this.hasText };
  }
}

/** Whether two child elements of `element` have the same name. It stops at the first such pair. */
export function hasRepeatingChildren(table: NodeTable, element: number): boolean {
  const nameIds = new Set<number>();
  const end = table.getSubtreeEnd(element);
  for (let child = element + 1; child < end; child = table.getSubtreeEnd(child)) {
    if (table.getKind(child) !== NodeKind.Element) continue;
    if (nameIds.has(table.getNameId(child))) return true;
    nameIds.add(table.getNameId(child));
  }
  return false;
}

function readCells(reader: RecordReader, row: number, columnCount: number): string[] {
  const cells = new Array<string | null>(columnCount).fill(null);
  reader.readValues(row, ({ columnIndex }, value) => {
    if (columnIndex === NO_COLUMN) return;
    const cell = cells[columnIndex];
    cells[columnIndex] = cell === null ? value : cell + VALUE_SEPARATOR + value;
  });
  return cells.map(cell => cell ?? '');
}

function* describeRows(rows: readonly number[], reader: RecordReader): Job<RecordTable> {
  const statistics: ColumnStatistics[] = [];
  const omittedPaths = new Set<RecordPath>();
  const addRow = (row: number): void =>
    reader.readValues(row, (path, value) => {
      if (path.columnIndex === NO_COLUMN && statistics.length < MAX_COLUMN_COUNT) {
        path.columnIndex = statistics.push(new ColumnStatistics(path.title)) - 1;
      }
      if (path.columnIndex === NO_COLUMN) omittedPaths.add(path);
      else statistics[path.columnIndex].addValue(row, value);
    });
  yield* processInSlices(rows, slice => slice.forEach(addRow));
  return {
    rows,
    columns: statistics.map(column => column.createColumn()),
    omittedColumnCount: omittedPaths.size,
    getCells: row => readCells(reader, row, statistics.length),
  };
}

/** Finds the columns, in order of first appearance. Cells are read from `table` on demand. */
export function* buildRecordTable(table: NodeTable, element: number): Job<RecordTable> {
  const rows = table.listChildElements(element);
  const hasSeveralNames = rows.some(row => table.getNameId(row) !== table.getNameId(rows[0]));
  const recordTable = yield* describeRows(rows, new RecordReader(table, hasSeveralNames));
  if (recordTable.columns.length > 0) return recordTable;
  // Empty rows have only their name to show.
  return runJob(describeRows(rows, new RecordReader(table, true)));
}
