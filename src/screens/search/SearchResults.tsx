import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import type { MatchRow } from '../../engine/searchService';
import { useAppSelector, useRunCommand, useServices } from '../../store/hooks';
import { replaceMatches } from '../../store/search/searchCommands';
import { ActionButton } from '../../ui/ActionButton';
import { commonStyles } from '../../ui/commonStyles';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList, type RowLoader } from '../../ui/list/PagedList';
import { useRowHeight } from '../../ui/list/useRowHeight';
import { SCREEN_MARGIN } from '../../ui/theme';
import { formatCount } from '../../xml/quantities';
import { MatchRowView } from './MatchRowView';
import { XPathError, XPathValue } from './XPathOutcome';

const TWO_LINE_TEXT_HEIGHT = 42;

function renderMatchRow(match: MatchRow): ReactElement {
  return <MatchRowView match={match} />;
}

function MatchList({
  matchCount,
  isPlainText,
}: {
  readonly matchCount: number;
  readonly isPlainText: boolean;
}): ReactElement {
  const run = useRunCommand();
  const { engine } = useServices();
  const isReplacing = useAppSelector(state => state.search.form.mode === 'replace');
  const currentOutcome = useAppSelector(({ search }) => (search.isStale ? null : search.outcome));
  const loadRows = useMemo<RowLoader<MatchRow> | null>(
    () => currentOutcome && ((firstRow, rowCount) => engine.call.getMatchRows(firstRow, rowCount)),
    [currentOutcome, engine],
  );
  const rowHeight = useRowHeight(TWO_LINE_TEXT_HEIGHT);
  return (
    <>
      <View style={styles.summary}>
        <Text role="status" variant="titleSmall" style={commonStyles.fill}>
          {formatCount(matchCount, 'match', 'matches') + (isPlainText ? ' in the plain text' : '')}
        </Text>
        {isReplacing && (
          <ActionButton
            label="Replace all"
            disabled={!currentOutcome}
            onPress={() => run(replaceMatches(null))}
          />
        )}
      </View>
      <Divider />
      <PagedList
        testID="matches"
        rowHeight={rowHeight}
        loadRows={loadRows}
        renderRow={renderMatchRow}
      />
    </>
  );
}

export function SearchResults(): ReactElement {
  const outcome = useAppSelector(state => state.search.outcome);
  const isXPath = useAppSelector(state => state.search.form.mode === 'xpath');
  if (outcome?.type === 'matches' && outcome.matchCount > 0) return <MatchList {...outcome} />;
  const hint = isXPath
    ? 'Type an XPath 1.0 expression, such as count(//item).'
    : 'Type a name, a value or some text.';
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={commonStyles.fill}
      contentContainerStyle={commonStyles.column}
    >
      {!outcome && <EmptyState icon="magnify" message={hint} />}
      {outcome?.type === 'matches' && <EmptyState icon="magnify-close" message="No matches" />}
      {outcome?.type === 'error' && <XPathError {...outcome} />}
      {outcome && 'value' in outcome && <XPathValue {...outcome} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 32,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
  },
});
