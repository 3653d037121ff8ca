import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';
import { TOUCH_TARGET } from './theme';

/** Paper keeps a label on one line, and a larger one would be cut off on a narrow phone. */
const MAX_LABEL_SCALE = 1.6;

interface ActionButtonProps extends Pick<ButtonProps, 'mode' | 'icon' | 'disabled' | 'style'> {
  readonly label: string;
  readonly onPress: () => void;
}

export function ActionButton({ label, style, ...props }: ActionButtonProps): ReactElement {
  return (
    <Button
      {...props}
      accessibilityLabel={label}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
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
