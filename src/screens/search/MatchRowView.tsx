import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { MatchRow } from '../../engine/searchService';
import { useAppSelector, useRunCommand } from '../../store/hooks';
import { replaceMatches, showMatch } from '../../store/search/searchCommands';
import { commonStyles } from '../../ui/commonStyles';
import { IconAction } from '../../ui/IconAction';
import { MONOSPACE_FONT, SCREEN_MARGIN, useAppTheme } from '../../ui/theme';

/** The end of a path tells matches apart, so a long one loses its start. */
const MAX_PATH_LENGTH = 44;

export function MatchRowView({ match }: { readonly match: MatchRow }): ReactElement {
  const run = useRunCommand();
  const { colors } = useAppTheme();
  const isReplacing = useAppSelector(state => state.search.form.mode === 'replace');
  const { preview, path, line } = match;
  const shownPath = path.length > MAX_PATH_LENGTH ? `…${path.slice(-MAX_PATH_LENGTH)}` : path;
  return (
    <View style={[commonStyles.fill, commonStyles.row]}>
      <TouchableRipple
        testID="match"
        role="button"
        onPress={() => run(showMatch(match))}
        style={styles.main}
      >
        <>
          <Text numberOfLines={1} style={[styles.preview, { color: colors.onSurface }]}>
            {preview.before}
            <Text
              style={[
                styles.match,
                { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
              ]}
            >
              {preview.match}
            </Text>
            {preview.after}
          </Text>
          <Text numberOfLines={1} style={[styles.location, { color: colors.onSurfaceVariant }]}>
            {[`Line ${line}`, shownPath].filter(Boolean).join(' · ')}
          </Text>
        </>
      </TouchableRipple>
      {isReplacing && (
        <IconAction
          label={`Replace the match on line ${line}`}
          icon="find-replace"
          onPress={() => run(replaceMatches(match))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SCREEN_MARGIN,
  },
  preview: { fontFamily: MONOSPACE_FONT, fontSize: 14, lineHeight: 20 },
  match: { fontWeight: '700' },
  location: { fontSize: 12, lineHeight: 16 },
});
