import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, TouchableRipple } from 'react-native-paper';
import { openDraft } from '../../store/files/newDocument';
import { openFile } from '../../store/files/openFile';
import { useRunCommand } from '../../store/hooks';
import { removeLibraryEntry } from '../../store/library/libraryCommands';
import type { LibraryEntry } from '../../store/library/libraryEntries';
import { Caption } from '../../ui/Caption';
import { commonStyles } from '../../ui/commonStyles';
import { IconAction } from '../../ui/IconAction';
import { SwipeToRemove } from '../../ui/SwipeToRemove';
import { useAppTheme } from '../../ui/theme';
import { getToneColors } from '../../ui/tones';
import { formatSize } from '../../xml/quantities';
import { formatTime } from './formatTime';

export function LibraryCard({ entry }: { readonly entry: LibraryEntry }): ReactElement {
  const run = useRunCommand();
  const theme = useAppTheme();
  const { name, location, sizeBytes, usedAt, handle, draft } = entry;
  const removeEntry = useCallback(() => run(removeLibraryEntry(entry)), [entry, run]);
  const details = [
    sizeBytes !== null && formatSize(sizeBytes),
    usedAt !== null && formatTime(usedAt),
  ]
    .filter(Boolean)
    .join(' · ');

  function openEntry(): void {
    if (handle) run(openFile(handle));
    else if (draft) run(openDraft(draft));
  }

  return (
    <SwipeToRemove onRemove={removeEntry}>
      <Card
        mode="contained"
        testID="library-card"
        style={[commonStyles.card, { backgroundColor: theme.colors.surfaceContainer }]}
      >
        <View style={commonStyles.row}>
          <TouchableRipple role="button" onPress={openEntry} style={commonStyles.fill}>
            <View style={styles.content}>
              <Icon
                source={handle ? 'file-code-outline' : 'file-edit-outline'}
                size={28}
                color={theme.colors.primary}
              />
              <View style={commonStyles.fill}>
                <View style={commonStyles.wrappingRow}>
                  <Text
                    variant="titleMedium"
                    numberOfLines={1}
                    ellipsizeMode="middle"
                    style={commonStyles.shrink}
                  >
                    {name}
                  </Text>
                  {draft?.kind === 'edits' && (
                    <Text
                      variant="labelMedium"
                      style={[styles.chip, getToneColors(theme, 'warning')]}
                    >
                      modified
                    </Text>
                  )}
                </View>
                <Caption numberOfLines={1}>{location}</Caption>
                <Caption isSmall>{details}</Caption>
              </View>
            </View>
          </TouchableRipple>
          <IconAction label={`Remove ${name}`} icon="close" onPress={removeEntry} />
        </View>
      </Card>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingLeft: 16,
    paddingVertical: 12,
  },
  chip: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 8, overflow: 'hidden' },
});
