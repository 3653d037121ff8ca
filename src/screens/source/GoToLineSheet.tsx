import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showInSource } from '../../store/view/viewCommands';
import { ActionButton } from '../../ui/ActionButton';
import { CodeInput } from '../../ui/CodeInput';
import { commonStyles } from '../../ui/commonStyles';
import { type ClosableProps, Sheet } from '../../ui/Sheet';
import { formatNumber } from '../../xml/quantities';

export function GoToLineSheet({ onClose }: ClosableProps): ReactElement {
  const dispatch = useAppDispatch();
  const text = useAppSelector(state => state.document.text);
  const [input, setInput] = useState('');
  const lineNumber = Number(input);
  const isValid = Number.isInteger(lineNumber) && lineNumber >= 1 && lineNumber <= text.lines;
  const hint = `Enter a number from 1 to ${formatNumber(text.lines)}.`;

  function goToLine(): void {
    if (!isValid) return;
    const { from } = text.line(lineNumber);
    dispatch(showInSource({ start: from, end: from }));
  }

  return (
    <Sheet
      title="Go to line"
      onClose={onClose}
      headerAction={
        <ActionButton mode="contained" label="Go" disabled={!isValid} onPress={goToLine} />
      }
    >
      <View style={commonStyles.column}>
        <CodeInput
          label="Line"
          autoFocus
          inputMode="numeric"
          value={input}
          onChangeText={setInput}
          onSubmitEditing={goToLine}
          hint={hint}
          error={isValid || input === '' ? null : hint}
        />
      </View>
    </Sheet>
  );
}
