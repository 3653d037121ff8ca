import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from 'react-native-paper';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { expansionReset } from '../../store/tree/treeSlice';
import { Caption } from '../../ui/Caption';
import { commonStyles } from '../../ui/commonStyles';
import { IconAction } from '../../ui/IconAction';
import { MAX_BAR_FONT_SCALE, useAppTheme } from '../../ui/theme';
import { formatNumber } from '../../xml/quantities';

function Count({
  count,
  noun,
}: {
  readonly count: number | undefined;
  readonly noun: string;
}): ReactElement {
  return (
    <View accessible>
      <Text variant="titleSmall" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {count === undefined ? '–' : formatNumber(count)}
      </Text>
      <Caption isSmall maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {count === 1 ? noun : `${noun}s`}
      </Caption>
    </View>
  );
}

export function TreeHeader(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useAppTheme();
  const counts = useAppSelector(state => state.check.counts);
  return (
    <View style={styles.header}>
      <Card
        mode="contained"
        testID="counts"
        style={[commonStyles.fill, { backgroundColor: colors.surfaceContainer }]}
      >
        <View style={styles.counts}>
          <Count count={counts?.nodes} noun="node" />
          <Count count={counts?.elements} noun="element" />
          <Count count={counts?.attributes} noun="attribute" />
        </View>
      </Card>
      <IconAction
        label="Expand all"
        icon="expand-all-outline"
        onPress={() => dispatch(expansionReset('all'))}
      />
      <IconAction
        label="Collapse all"
        icon="collapse-all-outline"
        onPress={() => dispatch(expansionReset('none'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingTop: 8,
    paddingBottom: 4,
  },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
});
