/** A window into a list that the app never holds whole. */
export interface RowPage<Row> {
  readonly totalCount: number;
  readonly rows: Row[];
}

export function createRowPage<Row>(
  totalCount: number,
  firstRow: number,
  rowCount: number,
  getRow: (rowIndex: number) => Row,
): RowPage<Row> {
  const length = Math.max(0, Math.min(rowCount, totalCount - firstRow));
  return { totalCount, rows: Array.from({ length }, (_value, index) => getRow(firstRow + index)) };
}

export const EMPTY_ROW_PAGE: RowPage<never> = { totalCount: 0, rows: [] };
