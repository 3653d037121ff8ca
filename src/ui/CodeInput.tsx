import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';
import { commonStyles } from './commonStyles';
import { useAppTheme } from './theme';

type ForwardedProps =
  | 'value'
  | 'onChangeText'
  | 'onSubmitEditing'
  | 'autoFocus'
  | 'multiline'
  | 'inputMode'
  | 'maxLength'
  | 'placeholder'
  | 'readOnly';

interface CodeInputProps extends Pick<TextInputProps, ForwardedProps> {
  readonly label: string;
  readonly error?: string | null;
  readonly hint?: string | null;
}

/** A labelled field for text that the keyboard must not correct, with its error under it. */
export function CodeInput({ label, error, hint, ...props }: CodeInputProps): ReactElement {
  const { colors } = useAppTheme();
  const note = error ?? hint;
  return (
    <View>
      <TextInput
        {...props}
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
