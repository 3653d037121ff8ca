import type { Job } from '../job';
import { createQueryPattern } from '../search/queryPattern';
import { parseCellNumber } from './cellNumber';
import { sortInSlices } from './mergeSort';
import type { RecordTable } from './recordTable';
import { processInSlices, runPhase } from './slices';

export interface SortOrder {
  readonly columnIndex: number;
  readonly direction: 'ascending' | 'descending';
}

export interface RowSelection {
  /** Keeps the rows with this text in a cell, ignoring case. At most MAX_QUERY_LENGTH long. */
  readonly filter: string;
  /** Null for document order. */
  readonly sort: SortOrder | null;
}

interface SortKey {
  readonly row: number;
  readonly cell: string;
  /** NaN for text. */
  readonly number: number;
}

const SORT_KEY_PROGRESS = 0.3;

function createKeyComparator(): (left: SortKey, right: SortKey) => number {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return (left, right) => {
    if (left.cell === right.cell) return 0;
    const isLeftText = Number.isNaN(left.number);
    if (isLeftText !== Number.isNaN(right.number)) return isLeftText ? 1 : -1;
    if (isLeftText) return collator.compare(left.cell, right.cell);
    if (left.number !== right.number) return left.number - right.number;
    // Long identifiers can differ in digits that a double does not hold.
    if (Math.abs(left.number) <= Number.MAX_SAFE_INTEGER) return 0;
    return Math.sign(left.number) * collator.compare(left.cell, right.cell);
  };
}

function* filterRows(recordTable: RecordTable, filter: string): Job<readonly number[]> {
  if (filter === '') return recordTable.rows;
  const pattern = createQueryPattern(filter, false);
  const hasMatch = (row: number): boolean =>
    recordTable.getCells(row).some(cell => cell.search(pattern) >= 0);
  const rows: number[] = [];
  yield* processInSlices(recordTable.rows, slice => rows.push(...slice.filter(hasMatch)));
  return rows;
}

function* sortRows(
  recordTable: RecordTable,
  rows: readonly number[],
  { columnIndex, direction }: SortOrder,
): Job<readonly number[]> {
  const keys: SortKey[] = [];
  const emptyRows: number[] = [];
  const addKey = (row: number): void => {
    const cell = recordTable.getCells(row)[columnIndex].trim();
    if (cell === '') emptyRows.push(row);
    else keys.push({ row, cell, number: parseCellNumber(cell) });
  };
  const keyJob = processInSlices(rows, slice => slice.forEach(addKey));
  yield* runPhase(keyJob, 0, SORT_KEY_PROGRESS);

  const compareKeys = createKeyComparator();
  const sign = direction === 'ascending' ? 1 : -1;
  const sortJob = sortInSlices(keys, (left, right) => sign * compareKeys(left, right));
  const sortedKeys = yield* runPhase(sortJob, SORT_KEY_PROGRESS, 1);
  return sortedKeys.map(key => key.row).concat(emptyRows);
}

/** The nodes of the rows that pass the filter, in sort order. Equal cells keep document order. */
export function* selectRows(
  recordTable: RecordTable,
  { filter, sort }: RowSelection,
): Job<readonly number[]> {
  if (!sort) return yield* filterRows(recordTable, filter);
  const filterProgress = filter === '' ? 0 : 0.5;
  const rows = yield* runPhase(filterRows(recordTable, filter), 0, filterProgress);
  return yield* runPhase(sortRows(recordTable, rows, sort), filterProgress, 1);
}
