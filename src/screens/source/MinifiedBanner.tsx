import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatDocument } from '../../store/document/editCommands';
import { useAppSelector, useRunCommand } from '../../store/hooks';
import { ActionButton } from '../../ui/ActionButton';
import { commonStyles } from '../../ui/commonStyles';
import { IconAction } from '../../ui/IconAction';
import { SCREEN_MARGIN, useAppTheme } from '../../ui/theme';

const MIN_MINIFIED_LINE_LENGTH = 200;

/** Offers Format for a document whose lines are very long on average. */
export function MinifiedBanner(): ReactElement | null {
  const run = useRunCommand();
  const { colors } = useAppTheme();
  const [isDismissed, setIsDismissed] = useState(false);
  const isOffered = useAppSelector(
    ({ document: { text }, check, view }) =>
      !view.isTyping &&
      text.length / text.lines > MIN_MINIFIED_LINE_LENGTH &&
      (check.counts?.elements ?? 0) > text.lines,
  );
  if (!isOffered || isDismissed) return null;
  return (
    <View style={[styles.banner, { backgroundColor: colors.secondaryContainer }]}>
      <Text variant="bodyMedium" style={commonStyles.fill}>
        This file is minified.
      </Text>
      <ActionButton label="Format it" onPress={() => run(formatDocument())} />
      <IconAction label="Dismiss" icon="close" onPress={() => setIsDismissed(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingLeft: SCREEN_MARGIN },
});
