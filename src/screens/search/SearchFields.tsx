import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector, useRunCommand } from '../../store/hooks';
import { runSearch } from '../../store/search/searchCommands';
import { type SearchForm, searchFormChanged } from '../../store/search/searchSlice';
import { ActionChip } from '../../ui/ActionChip';
import { type Choice, ChoiceChips } from '../../ui/ChoiceChips';
import { CodeInput } from '../../ui/CodeInput';
import { commonStyles } from '../../ui/commonStyles';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { SCREEN_MARGIN } from '../../ui/theme';
import { MAX_QUERY_LENGTH } from '../../xml/search/queryPattern';
import type { SearchScopes } from '../../xml/search/searchDocument';

const MODES: Choice<SearchForm['mode']>[] = [
  { value: 'find', label: 'Find' },
  { value: 'replace', label: 'Replace' },
  { value: 'xpath', label: 'XPath' },
];

const SCOPES: Choice<keyof SearchScopes>[] = [
  { value: 'elementNames', label: 'Element names' },
  { value: 'attributes', label: 'Attributes' },
  { value: 'text', label: 'Text' },
];

export function SearchFields(): ReactElement {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const { mode, query, replacement, expression, matchCase, scopes } = useAppSelector(
    state => state.search.form,
  );
  const changeForm = (changes: Partial<SearchForm>): unknown =>
    dispatch(searchFormChanged(changes));
  return (
    <View style={styles.fields}>
      <ChoiceChips
        label="Search mode"
        choices={MODES}
        value={mode}
        onChange={value => changeForm({ mode: value })}
      />
      {mode === 'xpath' ? (
        <CodeInput
          label="XPath expression"
          autoFocus
          placeholder="//order[not(price)]"
          value={expression}
          onChangeText={text => changeForm({ expression: text })}
          onSubmitEditing={() => run(runSearch())}
        />
      ) : (
        <>
          <View style={styles.queryRow}>
            <View style={commonStyles.fill}>
              <CodeInput
                label="Search for"
                autoFocus
                maxLength={MAX_QUERY_LENGTH}
                value={query}
                onChangeText={text => changeForm({ query: text })}
                onSubmitEditing={() => run(runSearch())}
              />
            </View>
            <ActionChip
              role="checkbox"
              label="Aa"
              accessibilityLabel="Match case"
              isChecked={matchCase}
              onPress={() => changeForm({ matchCase: !matchCase })}
            />
          </View>
          {mode === 'replace' && (
            <CodeInput
              label="Replace with"
              value={replacement}
              onChangeText={text => changeForm({ replacement: text })}
            />
          )}
          <ScrollingRow contentContainerStyle={styles.scopes}>
            {SCOPES.map(({ value, label }) => (
              <ActionChip
                key={value}
                role="checkbox"
                label={label}
                isChecked={scopes[value]}
                onPress={() => changeForm({ scopes: { ...scopes, [value]: !scopes[value] } })}
              />
            ))}
          </ScrollingRow>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SCREEN_MARGIN, gap: 4 },
  scopes: { gap: 6 },
  queryRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
