import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { Caption } from '../../ui/Caption';
import { MAX_BAR_FONT_SCALE, useAppTheme } from '../../ui/theme';
import { formatCount, formatSize } from '../../xml/quantities';

export function SourceStatusBar(): ReactElement {
  const { colors } = useAppTheme();
  const { text, selection, sizeBytes, fileBytes, isModified } = useAppSelector(
    state => state.document,
  );
  const line = text.lineAt(selection.start);
  const savedSize = !isModified && fileBytes ? fileBytes.length : sizeBytes;
  const totals = [
    formatCount(text.lines, 'line'),
    formatCount(text.length, 'character'),
    formatSize(savedSize),
  ];
  return (
    <View testID="status-bar" style={[styles.bar, { backgroundColor: colors.surfaceContainer }]}>
      <Caption
        isSmall
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >{`Ln ${line.number}, Col ${selection.start - line.from + 1}`}</Caption>
      <Caption isSmall maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
        {totals.join(' · ')}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
  text: { fontSize: 11, letterSpacing: 0, fontVariant: ['tabular-nums'] },
});
