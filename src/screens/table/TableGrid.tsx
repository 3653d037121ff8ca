import { type ReactElement, useCallback, useMemo } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import type { TableRow, TableSummary } from '../../engine/tableService';
import { useRunCommand, useServices } from '../../store/hooks';
import { showInTree } from '../../store/tree/treeCommands';
import { commonStyles } from '../../ui/commonStyles';
import { PagedList, type RowLoader } from '../../ui/list/PagedList';
import { useRowHeight } from '../../ui/list/useRowHeight';
import { MONOSPACE_FONT, useAppTheme } from '../../ui/theme';
import type { Column } from '../../xml/table/recordTable';
import type { SortOrder } from '../../xml/table/selectRows';

const FONT_SIZE = 13;
const LINE_HEIGHT = 18;
/** The advance of a monospace character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const CELL_PADDING = 12;
const SORT_ICON_SIZE = 16;

interface TableGridProps {
  readonly table: TableSummary;
  readonly sort: SortOrder | null;
  readonly onSort: (sort: SortOrder | null) => void;
}

interface SizedColumn extends Column {
  readonly width: number;
}

/** Each tap on a header goes from ascending to descending to document order. */
function getNextSort(
  columnIndex: number,
  direction: SortOrder['direction'] | null,
): SortOrder | null {
  if (direction === 'descending') return null;
  return { columnIndex, direction: direction === null ? 'ascending' : 'descending' };
}

function HeaderRow({
  columns,
  sort,
  onSort,
}: Omit<TableGridProps, 'table'> & { readonly columns: SizedColumn[] }): ReactElement {
  const { colors } = useAppTheme();
  const height = useRowHeight(LINE_HEIGHT);
  return (
    <View style={[commonStyles.row, { backgroundColor: colors.surfaceContainer }]}>
      {columns.map(({ title, width, isNumeric }, index) => {
        const direction = sort?.columnIndex === index ? sort.direction : null;
        return (
          <TouchableRipple
            key={title}
            role="button"
            aria-label={`Sort by ${title}${direction ? `, now ${direction}` : ''}`}
            onPress={() => onSort(getNextSort(index, direction))}
          >
            <View
              style={[
                styles.header,
                { width, height, flexDirection: isNumeric ? 'row-reverse' : 'row' },
              ]}
            >
              <Text
                numberOfLines={1}
                style={[
                  styles.text,
                  styles.title,
                  { color: direction ? colors.primary : colors.onSurface },
                ]}
              >
                {title}
              </Text>
              {direction && (
                <Icon
                  source={direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
                  size={SORT_ICON_SIZE}
                  color={colors.primary}
                />
              )}
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

function RecordRow({
  row,
  columns,
}: {
  readonly row: TableRow;
  readonly columns: SizedColumn[];
}): ReactElement {
  const run = useRunCommand();
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      testID="table-row"
      role="button"
      onPress={() => run(showInTree(row.anchor))}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <>
        {columns.map(({ title, width, isNumeric }, index) => (
          <Text
            key={title}
            numberOfLines={1}
            style={[
              styles.text,
              styles.cell,
              { width, color: colors.onSurface, textAlign: isNumeric ? 'right' : 'left' },
            ]}
          >
            {row.cells[index]}
          </Text>
        ))}
      </>
    </TouchableRipple>
  );
}

export function TableGrid({ table, sort, onSort }: TableGridProps): ReactElement {
  const { engine } = useServices();
  const { fontScale } = useWindowDimensions();
  const columns = useMemo(
    () =>
      table.columns.map(column => ({
        ...column,
        width:
          Math.ceil(column.widthHint * FONT_SIZE * CHARACTER_WIDTH_RATIO * fontScale) +
          2 * CELL_PADDING +
          SORT_ICON_SIZE,
      })),
    [fontScale, table],
  );
  // Each sort or filter gives a new summary, whose rows are loaded again from the top.
  const { loadRows, scrollRequest } = useMemo(() => {
    const load: RowLoader<TableRow> = (firstRow, rowCount) =>
      engine.call.getTableRows(firstRow, Math.min(rowCount, table.rowCount));
    return { loadRows: load, scrollRequest: { rowIndex: 0 } };
  }, [engine, table]);
  const renderRow = useCallback(
    (row: TableRow) => <RecordRow row={row} columns={columns} />,
    [columns],
  );
  const rowHeight = useRowHeight(LINE_HEIGHT);
  return (
    <PagedList
      testID="table"
      rowHeight={rowHeight}
      loadRows={loadRows}
      renderRow={renderRow}
      scrollRequest={scrollRequest}
      renderContainer={list => (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grid}
        >
          <HeaderRow columns={columns} sort={sort} onSort={onSort} />
          {list}
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'column' },
  header: { alignItems: 'center', paddingHorizontal: CELL_PADDING },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: { fontFamily: MONOSPACE_FONT, fontSize: FONT_SIZE, lineHeight: LINE_HEIGHT },
  title: { flexShrink: 1, fontWeight: '700' },
  cell: { paddingHorizontal: CELL_PADDING },
});
