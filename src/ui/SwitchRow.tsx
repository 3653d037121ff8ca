import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch, Text } from 'react-native-paper';
import { commonStyles } from './commonStyles';
import { Inert } from './Inert';
import { TOUCH_TARGET } from './theme';

interface SwitchRowProps {
  readonly label: string;
  readonly value: boolean;
  readonly disabled?: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the control, since a switch alone is smaller than a touch target. */
export function SwitchRow({ label, value, disabled, onChange }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text variant="bodyLarge" style={commonStyles.fill}>
        {label}
      </Text>
      <Inert isInert style={commonStyles.untouchable}>
        <Switch value={value} />
      </Inert>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
});
