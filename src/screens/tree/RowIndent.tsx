import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../ui/Caption';
import { useAppTheme } from '../../ui/theme';

const LEVEL_WIDTH = 10;
/** Deeper rows show their level as a number, so that the names keep their room. */
const MAX_INDENTED_DEPTH = 8;

export function RowIndent({ depth }: { readonly depth: number }): ReactElement {
  const { colors } = useAppTheme();
  const width = Math.min(depth, MAX_INDENTED_DEPTH) * LEVEL_WIDTH;
  return (
    <View
      style={[
        styles.indent,
        depth > 0 && styles.guide,
        { width, borderColor: colors.outlineVariant },
      ]}
    >
      {depth >= MAX_INDENTED_DEPTH && (
        <Caption isSmall numberOfLines={1} style={styles.level}>{`L${depth + 1}`}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indent: { alignSelf: 'stretch', justifyContent: 'center', alignItems: 'flex-end', marginLeft: 6 },
  guide: { borderRightWidth: StyleSheet.hairlineWidth },
  level: { paddingRight: 6 },
});
