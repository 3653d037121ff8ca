import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, Icon, Text, TouchableRipple } from 'react-native-paper';
import { Caption } from '../../ui/Caption';
import { commonStyles } from '../../ui/commonStyles';
import type { Action } from '../../ui/IconAction';
import { type ClosableProps, Sheet } from '../../ui/Sheet';
import { MAX_BAR_FONT_SCALE, SCREEN_MARGIN, TOUCH_TARGET, useAppTheme } from '../../ui/theme';
import { formatNodeTitle } from './nodeKinds';
import type { NodeSheetProps } from './SelectedNodeSheet';
import { useEditActions, useReadActions } from './useNodeActions';

function ActionGrid({
  actions,
  onClose,
}: ClosableProps & { readonly actions: Action[] }): ReactElement {
  const { colors } = useAppTheme();
  const width = useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, onPress }) => (
        <TouchableRipple
          key={label}
          role="button"
          style={{ width }}
          onPress={() => {
            onClose();
            onPress();
          }}
        >
          <View style={styles.item}>
            <Icon source={icon} size={22} color={colors.primary} />
            <Text variant="bodyMedium" style={commonStyles.shrink}>
              {label}
            </Text>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

export function NodeMenuSheet({ anchor, node, onClose }: NodeSheetProps): ReactElement {
  const readActions = useReadActions(anchor, node);
  const editActions = useEditActions(node);
  return (
    <Sheet title={formatNodeTitle(node)} onClose={onClose}>
      <ScrollView>
        <Caption isSmall numberOfLines={3} style={[commonStyles.code, styles.note]}>
          {node.path}
        </Caption>
        {Boolean(node.text?.value.trim()) && (
          <Text numberOfLines={6} style={[commonStyles.code, styles.note]}>
            {node.text?.value.trim()}
          </Text>
        )}
        <ActionGrid actions={readActions} onClose={onClose} />
        <Divider />
        <ActionGrid actions={editActions} onClose={onClose} />
        {node.readOnlyReason !== null && (
          <Caption style={styles.note}>{node.readOnlyReason}</Caption>
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 8 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
  },
  note: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
});
