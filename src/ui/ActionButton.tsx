import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { TOUCH_TARGET } from './theme';

interface ActionButtonProps extends Pick<ButtonProps, 'mode' | 'icon' | 'disabled' | 'style'> {
  readonly label: string;
  readonly onPress: () => void;
}

export function ActionButton({ label, style, ...props }: ActionButtonProps): ReactElement {
  return (
    <Button
      {...props}
      accessibilityLabel={label}
      style={[styles.button, style]}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: TOUCH_TARGET, maxWidth: '100%' },
  content: { minHeight: TOUCH_TARGET },
});
