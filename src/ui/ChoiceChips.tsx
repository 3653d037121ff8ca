import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionChip } from './ActionChip';
import { commonStyles } from './commonStyles';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
}

interface ChoiceChipsProps<Value> {
  readonly label: string;
  readonly choices: readonly Choice<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A single choice. The chips wrap, so they fit any width and text size. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={commonStyles.wrappingRow}>
      {choices.map(choice => (
        <ActionChip
          key={choice.label}
          role="radio"
          label={choice.label}
          isChecked={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}
