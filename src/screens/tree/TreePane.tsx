import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type ListedRow, loadTreeRows, selectRowSource } from '../../store/tree/treeRows';
import { commonStyles } from '../../ui/commonStyles';
import { Inert } from '../../ui/Inert';
import { PagedList, type RowLoader } from '../../ui/list/PagedList';
import { useRowHeight } from '../../ui/list/useRowHeight';
import { useAppTheme } from '../../ui/theme';
import { SyntaxErrorCard } from '../validate/SyntaxErrorCard';
import { NodeRowView } from './NodeRowView';
import { ShowMoreRowView } from './ShowMoreRowView';
import { TreeHeader } from './TreeHeader';

const TWO_LINE_TEXT_HEIGHT = 36;

function renderTreeRow(row: ListedRow): ReactElement {
  return row.kind === 'showMore' ? <ShowMoreRowView row={row} /> : <NodeRowView row={row} />;
}

function TreeList(): ReactElement {
  const dispatch = useAppDispatch();
  const scrollRequest = useAppSelector(state => state.tree.scrollRequest);
  const source = useAppSelector(selectRowSource);
  const loadRows = useMemo<RowLoader<ListedRow> | null>(
    () => source && ((firstRow, rowCount) => dispatch(loadTreeRows(source, firstRow, rowCount))),
    [dispatch, source],
  );
  const rowHeight = useRowHeight(TWO_LINE_TEXT_HEIGHT);
  return (
    <PagedList
      testID="tree"
      rowHeight={rowHeight}
      loadRows={loadRows}
      renderRow={renderTreeRow}
      scrollRequest={scrollRequest}
    />
  );
}

export function TreePane(): ReactElement {
  const backgroundColor = useAppTheme().editor.background;
  const isLoading = useAppSelector(({ check }) => check.version === null && !check.hasFailed);
  const fatalIssue = useAppSelector(({ check, view }) =>
    view.visibleTab === 'Source' ? null : check.fatalIssue,
  );
  return (
    <View style={[commonStyles.fill, { backgroundColor }]}>
      {/* The list stays mounted under the error card, so that it keeps its scroll position. */}
      <Inert isInert={fatalIssue !== null}>
        <TreeHeader />
        <TreeList />
      </Inert>
      {isLoading && (
        <ActivityIndicator
          aria-label="Reading the document"
          size="large"
          style={StyleSheet.absoluteFill}
        />
      )}
      {fatalIssue && (
        <ScrollView
          style={[StyleSheet.absoluteFill, { backgroundColor }]}
          contentContainerStyle={commonStyles.column}
        >
          <SyntaxErrorCard testID="tree-error" issue={fatalIssue} />
        </ScrollView>
      )}
    </View>
  );
}
