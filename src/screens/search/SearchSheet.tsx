import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { cancelEngineTask } from '../../store/feedback/tasks';
import { useAppDispatch, useAppSelector, useRunCommand } from '../../store/hooks';
import { runSearch } from '../../store/search/searchCommands';
import { type ClosableProps, Sheet } from '../../ui/Sheet';
import { SearchFields } from './SearchFields';
import { SearchResults } from './SearchResults';

const SEARCH_DELAY_MS = 20;
/** Most of a half-typed expression is an error, so XPath waits for a longer pause. */
const XPATH_DELAY_MS = 400;

export function SearchSheet({ onClose }: ClosableProps): ReactElement {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const { mode, query, expression, matchCase, scopes } = useAppSelector(state => state.search.form);
  const version = useAppSelector(state => state.document.version);
  const isXPath = mode === 'xpath';

  useEffect(() => {
    const timer = setTimeout(() => run(runSearch()), isXPath ? XPATH_DELAY_MS : SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [run, isXPath, query, expression, matchCase, scopes, version]);

  useEffect(() => () => dispatch(cancelEngineTask()), [dispatch]);

  return (
    <Sheet title="Search" isTall onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.fields}>
        <SearchFields />
      </ScrollView>
      <SearchResults />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { flexGrow: 0, maxHeight: '55%' } });
