import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH_TARGET } from './theme';

/** Something that the user can do, as a toolbar button or a menu item. */
export interface Action {
  readonly label: string;
  readonly icon: string;
  readonly onPress: () => void;
  readonly disabled?: boolean;
  readonly isEmphasized?: boolean;
}

export function IconAction({ label, icon, onPress, disabled, isEmphasized }: Action): ReactElement {
  return (
    <IconButton
      accessibilityLabel={label}
      icon={icon}
      onPress={onPress}
      disabled={disabled}
      mode={isEmphasized ? 'contained' : undefined}
      selected={isEmphasized}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
});
