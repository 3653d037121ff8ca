import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TableSummary } from '../../engine/tableService';
import { runEngineTask } from '../../store/feedback/tasks';
import { exportText } from '../../store/files/outputCommands';
import { useAppDispatch, useRunCommand, useServices } from '../../store/hooks';
import { ActionButton } from '../../ui/ActionButton';
import { CodeInput } from '../../ui/CodeInput';
import { EmptyState } from '../../ui/EmptyState';
import { IconAction } from '../../ui/IconAction';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { SCREEN_MARGIN } from '../../ui/theme';
import { TitleBar } from '../../ui/TitleBar';
import { useAsyncResult } from '../../ui/useAsyncResult';
import { formatCount, formatNumber } from '../../xml/quantities';
import { MAX_QUERY_LENGTH } from '../../xml/search/queryPattern';
import type { RowSelection } from '../../xml/table/selectRows';
import type { RouteParams } from '../shell/navigation';
import { TableGrid } from './TableGrid';

const FILTER_DELAY_MS = 150;

function describeRowCount({ rowCount, unfilteredRowCount }: TableSummary): string {
  const total = formatCount(unfilteredRowCount, 'row');
  return rowCount === unfilteredRowCount ? total : `${formatNumber(rowCount)} of ${total}`;
}

export function TableScreen({
  navigation,
  route,
}: NativeStackScreenProps<RouteParams, 'Table'>): ReactElement {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const { engine } = useServices();
  const { anchor } = route.params;
  const [selection, setSelection] = useState<RowSelection>({ filter: '', sort: null });
  const loadTable = useCallback(
    () =>
      dispatch(
        runEngineTask('Building the table…', () => engine.call.selectTable(anchor, selection)),
      ),
    [anchor, dispatch, engine, selection],
  );
  const {
    value: table,
    isCurrent,
    hasFailed,
    retry,
  } = useAsyncResult(loadTable, selection.filter === '' ? 0 : FILTER_DELAY_MS);
  const omittedNote = table?.omittedColumnCount
    ? `${formatCount(table.omittedColumnCount, 'more column')} will not be shown or exported.`
    : null;

  return (
    <ScreenFrame>
      <TitleBar
        title={table ? `<${table.elementName}>` : 'Table'}
        subtitle={table ? describeRowCount(table) : undefined}
        onBack={() => navigation.goBack()}
      >
        <IconAction
          label="Export as CSV"
          icon="export-variant"
          disabled={!table || !isCurrent}
          onPress={() => run(exportText('csv', () => engine.call.exportCsv()))}
        />
      </TitleBar>
      <View style={styles.filter}>
        <CodeInput
          label="Filter rows"
          maxLength={MAX_QUERY_LENGTH}
          value={selection.filter}
          hint={omittedNote}
          onChangeText={filter => setSelection({ ...selection, filter })}
        />
      </View>
      {(table === null || hasFailed) && (
        <EmptyState icon="table-off" message="The table was not built.">
          <ActionButton mode="contained-tonal" label="Try again" onPress={retry} />
        </EmptyState>
      )}
      {table?.rowCount === 0 && (
        <EmptyState icon="magnify-close" message="No row has this text. Try a shorter filter." />
      )}
      {table && table.rowCount > 0 && !hasFailed && (
        <TableGrid
          table={table}
          sort={selection.sort}
          onSort={sort => setSelection({ ...selection, sort })}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
