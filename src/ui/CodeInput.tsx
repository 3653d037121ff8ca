import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';
import { revertSmartPunctuation } from '../editor/typing/smartPunctuation';
import { commonStyles } from './commonStyles';
import { useAppTheme } from './theme';

type ForwardedProps =
  | 'onSubmitEditing'
  | 'autoFocus'
  | 'multiline'
  | 'inputMode'
  | 'maxLength'
  | 'placeholder'
  | 'readOnly';

interface CodeInputProps extends Pick<TextInputProps, ForwardedProps> {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly error?: string | null;
  readonly hint?: string | null;
}

/** React Native has no switch for the smart punctuation of iOS, so this undoes it as it is typed. */
function undoSmartPunctuation(previous: string, next: string): string {
  if (Platform.OS !== 'ios') return next;
  return next.replace(/[\u2010-\u201f]/g, (character, index: number) => {
    // The dash takes the place of the hyphen typed before it.
    const replaced = character === '—' ? '-' : '';
    const isTyped = next.slice(0, index) + replaced + next.slice(index + 1) === previous;
    return isTyped ? revertSmartPunctuation(character, replaced) : character;
  });
}

/** A labelled field for text that the keyboard must not correct, with its error under it. */
export function CodeInput({
  label,
  error,
  hint,
  onChangeText,
  ...props
}: CodeInputProps): ReactElement {
  const { colors } = useAppTheme();
  const note = error ?? hint;
  return (
    <View>
      <TextInput
        {...props}
        onChangeText={text => onChangeText(undoSmartPunctuation(props.value, text))}
        label={label}
        accessibilityLabel={label}
        error={Boolean(error)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        contentStyle={commonStyles.code}
      />
      {Boolean(note) && (
        <Text
          variant="bodySmall"
          role={error ? 'alert' : undefined}
          style={[styles.note, { color: error ? colors.error : colors.onSurfaceVariant }]}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 16, paddingTop: 4 } });
