import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import type { Action } from '../../ui/IconAction';
import { useAppTheme } from '../../ui/theme';
import type { DocumentActions } from './useDocumentActions';
import { MIN_BUTTON_WIDTH, useToolbarLayout } from './useToolbarLayout';

/** Larger labels no longer fit under their icons. */
const MAX_LABELLED_FONT_SCALE = 1.15;

function ToolbarButton({ label, icon, disabled, isEmphasized, onPress }: Action): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const color = disabled ? colors.onSurfaceDisabled : colors.onSurfaceVariant;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <>
        <View style={[styles.icon, isEmphasized && { backgroundColor: colors.primary }]}>
          <Icon source={icon} size={22} color={isEmphasized ? colors.onPrimary : color} />
        </View>
        {fontScale <= MAX_LABELLED_FONT_SCALE && (
          <Text variant="labelSmall" numberOfLines={1} style={[styles.label, { color }]}>
            {label}
          </Text>
        )}
      </>
    </TouchableRipple>
  );
}

export function DocumentToolbar({ actions }: { readonly actions: DocumentActions }): ReactElement {
  const { colors } = useAppTheme();
  const { toolbarActions, isInHeader } = useToolbarLayout();
  return (
    <View
      role="toolbar"
      aria-label="Document"
      style={[
        styles.toolbar,
        !isInHeader && styles.bottomBar,
        { borderColor: colors.outlineVariant },
      ]}
    >
      {toolbarActions.map(name => (
        <ToolbarButton key={name} {...actions[name]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'center',
  },
  bottomBar: { borderTopWidth: StyleSheet.hairlineWidth },
  button: {
    flexGrow: 1,
    width: MIN_BUTTON_WIDTH,
    maxWidth: 80,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  icon: {
    width: 44,
    height: 28,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  label: { letterSpacing: 0 },
});
