import { exportCsv } from '../xml/export/exportCsv';
import { NO_NODE, type NodeTable } from '../xml/nodeTable';
import { buildRecordTable, type Column, type RecordTable } from '../xml/table/recordTable';
import { type RowSelection, selectRows } from '../xml/table/selectRows';
import type { EngineContext } from './engineContext';
import { createAnchor, findAnchoredNode, type NodeAnchor } from './nodeAnchor';
import { createRowPage, EMPTY_ROW_PAGE, type RowPage } from './rowPage';
import { abbreviateValue } from './tree/treeRow';

export interface TableSummary {
  readonly elementName: string;
  readonly columns: readonly Column[];
  readonly omittedColumnCount: number;
  /** The rows that pass the filter. */
  readonly rowCount: number;
  readonly unfilteredRowCount: number;
}

export interface TableRow {
  readonly anchor: NodeAnchor;
  readonly cells: string[];
}

export interface TableService {
  /** Makes the children of an element the current table. */
  selectTable(anchor: NodeAnchor, selection: RowSelection): Promise<TableSummary | null>;
  getTableRows(firstRow: number, rowCount: number): RowPage<TableRow>;
  /** The current table, as sorted and filtered. */
  exportCsv(): Promise<string | null> | null;
}

interface CurrentTable {
  readonly element: number;
  readonly records: RecordTable;
  readonly rows: readonly number[];
}

export function createTableService(context: EngineContext): TableService {
  const currentTables = new WeakMap<NodeTable, CurrentTable>();
  return {
    async selectTable(anchor, selection) {
      const { table, fatalError } = context.document.getSnapshot().parseResult;
      const element = findAnchoredNode(table, anchor);
      if (fatalError || element === NO_NODE) return null;
      const previous = currentTables.get(table);
      const records =
        previous?.element === element
          ? previous.records
          : await context.runTask(buildRecordTable(table, element));
      const rows = records && (await context.runTask(selectRows(records, selection)));
      if (!records || !rows) return null;
      currentTables.set(table, { element, records, rows });
      return {
        elementName: table.getName(element).qualifiedName,
        columns: records.columns,
        omittedColumnCount: records.omittedColumnCount,
        rowCount: rows.length,
        unfilteredRowCount: records.rows.length,
      };
    },
    getTableRows(firstRow, rowCount) {
      const { table } = context.document.getSnapshot();
      const current = currentTables.get(table);
      if (!current) return EMPTY_ROW_PAGE;
      const { records, rows } = current;
      return createRowPage(rows.length, firstRow, rowCount, index => ({
        anchor: createAnchor(table, rows[index]),
        cells: records.getCells(rows[index]).map(abbreviateValue),
      }));
    },
    exportCsv() {
      const current = currentTables.get(context.document.getSnapshot().table);
      return current ? context.runTask(exportCsv(current.records, current.rows)) : null;
    },
  };
}
