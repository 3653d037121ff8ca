import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { EditableValue } from '../../engine/tree/nodeDetails';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { CodeInput } from '../../ui/CodeInput';

/** A longer enumeration, such as of currencies, is narrowed by what has been typed. */
const MAX_CHOICES = 24;

interface ValueFieldProps {
  readonly label: string;
  /** What the document holds. Undefined for a new attribute. */
  readonly original: EditableValue | undefined;
  /** Null until the user changes it. */
  readonly value: string | null;
  readonly error: string | undefined;
  readonly onChange: (value: string) => void;
}

/** A text or attribute value, with the schema's enumeration as choices. */
export function ValueField({
  label,
  original,
  value,
  error,
  onChange,
}: ValueFieldProps): ReactElement {
  const shownValue = value ?? original?.value ?? '';
  const readOnlyReason = original?.readOnlyReason ?? null;
  const allChoices = readOnlyReason === null ? (original?.choices ?? []) : [];
  const query = allChoices.length > MAX_CHOICES ? (value ?? '').toLowerCase() : '';
  const choices = allChoices
    .filter(choice => choice.toLowerCase().includes(query))
    .slice(0, MAX_CHOICES)
    .map(choice => ({ value: choice, label: choice || '(empty)' }));
  return (
    <View>
      <CodeInput
        label={label}
        multiline
        value={shownValue}
        onChangeText={onChange}
        readOnly={readOnlyReason !== null}
        hint={readOnlyReason}
        error={error}
      />
      {choices.length > 0 && (
        <ChoiceChips
          label={`Choices for ${label}`}
          choices={choices}
          value={shownValue}
          onChange={onChange}
        />
      )}
    </View>
  );
}
