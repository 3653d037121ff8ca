import { type ReactElement, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { useAppSelector } from '../../store/hooks';
import { selectLibraryEntries } from '../../store/library/libraryEntries';
import { Caption } from '../../ui/Caption';
import { commonStyles } from '../../ui/commonStyles';
import { EmptyState } from '../../ui/EmptyState';
import { IconAction } from '../../ui/IconAction';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { MAX_BAR_FONT_SCALE, useAppTheme } from '../../ui/theme';
import { useAppNavigation } from '../shell/navigation';
import { LibraryCard } from './LibraryCard';
import { StartActions } from './StartActions';

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useAppTheme();
  // Opening a file changes the list, which must not hold up the document's first frame.
  const entries = useDeferredValue(useAppSelector(selectLibraryEntries));
  const isLoaded = useDeferredValue(useAppSelector(state => state.library.isLoaded));
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={commonStyles.column}>
        <View style={styles.topRow}>
          <View style={[styles.mark, { backgroundColor: colors.primary }]}>
            <Icon source="xml" size={28} color={colors.onPrimary} />
          </View>
          <IconAction
            label="Settings"
            icon="cog-outline"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant="headlineMedium" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            XML Editor &amp; Validator
          </Text>
          <Caption>Read, fix and check XML. It all stays on this device.</Caption>
        </View>
        <StartActions />
        <Text role="heading" variant="titleMedium" style={styles.sectionTitle}>
          Recent files
        </Text>
        {entries.map(entry => (
          <LibraryCard key={entry.key} entry={entry} />
        ))}
        {isLoaded && entries.length === 0 && (
          <EmptyState
            icon="file-tree-outline"
            message="No recent files. Open one or start from a sample."
          />
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: 'row', justifyContent: 'space-between', marginRight: -8 },
  mark: { width: 48, height: 48, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  titles: { gap: 4, paddingTop: 8, paddingBottom: 12 },
  sectionTitle: { paddingTop: 16 },
});
