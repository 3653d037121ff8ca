import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { InsertPosition } from '../../engine/tree/nodeActions';
import { useAppSelector, useServices } from '../../store/hooks';
import { ActionButton } from '../../ui/ActionButton';
import { ActionChip } from '../../ui/ActionChip';
import { CodeInput } from '../../ui/CodeInput';
import { commonStyles } from '../../ui/commonStyles';
import { type ClosableProps, Sheet } from '../../ui/Sheet';
import { useAsyncResult } from '../../ui/useAsyncResult';
import { useNodeForm } from './useNodeForm';

const MAX_SUGGESTIONS = 30;

export function AddElementSheet({
  position,
  onClose,
}: ClosableProps & { readonly position: InsertPosition }): ReactElement {
  const { engine } = useServices();
  const anchor = useAppSelector(state => state.tree.selectedNode);
  const [name, setName] = useState('');
  const { submitAction, getFieldError } = useNodeForm(onClose);
  const loadNames = useMemo(
    () => anchor && (() => engine.call.suggestElementNames(anchor, position)),
    [anchor, engine, position],
  );
  const suggestions = (useAsyncResult(loadNames).value ?? [])
    .filter(suggestion => suggestion.toLowerCase().includes(name.toLowerCase()))
    .slice(0, MAX_SUGGESTIONS);
  const addElement = (elementName: string): void =>
    submitAction({ type: 'add', position, name: elementName.trim() });
  return (
    <Sheet
      title={`Add ${position}`}
      onClose={onClose}
      headerAction={<ActionButton mode="contained" label="Add" onPress={() => addElement(name)} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={commonStyles.column}>
        <CodeInput
          label="Element name"
          value={name}
          error={getFieldError('name')}
          onChangeText={setName}
          onSubmitEditing={() => addElement(name)}
        />
        <View style={commonStyles.wrappingRow}>
          {suggestions.map(suggestion => (
            <ActionChip
              key={suggestion}
              isCode
              icon="plus"
              label={`<${suggestion}>`}
              onPress={() => addElement(suggestion)}
            />
          ))}
        </View>
      </ScrollView>
    </Sheet>
  );
}
