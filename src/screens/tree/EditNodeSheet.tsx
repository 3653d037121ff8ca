import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import type { NodeDetails } from '../../engine/tree/nodeDetails';
import type { AttributeUpdate, NodeUpdate } from '../../engine/tree/updateNode';
import { useAppDispatch, useRunCommand } from '../../store/hooks';
import { closeSheet } from '../../store/view/viewCommands';
import { sheetInputEntered } from '../../store/view/viewSlice';
import { ActionButton } from '../../ui/ActionButton';
import { Caption } from '../../ui/Caption';
import { CodeInput } from '../../ui/CodeInput';
import { commonStyles } from '../../ui/commonStyles';
import { Sheet } from '../../ui/Sheet';
import { AttributeFields } from './AttributeFields';
import { formatNodeTitle } from './nodeKinds';
import type { NodeSheetProps } from './SelectedNodeSheet';
import { useNodeForm } from './useNodeForm';
import { ValueField } from './ValueField';

const MAX_ATTRIBUTE_FIELDS = 60;
const NEW_ATTRIBUTE: AttributeUpdate = { index: null, name: '', value: '', isDeleted: false };

function createUnchangedUpdate({ name, attributes }: NodeDetails): NodeUpdate {
  return {
    name,
    text: null,
    attributes: attributes.map((attribute, index) => ({
      index,
      name: attribute.name,
      value: null,
      isDeleted: false,
    })),
  };
}

export function EditNodeSheet({ node, onClose }: NodeSheetProps): ReactElement {
  const run = useRunCommand();
  const dispatch = useAppDispatch();
  const [update, setUpdate] = useState(() => createUnchangedUpdate(node));
  const { submitAction, getFieldError } = useNodeForm(onClose);
  const isElement = node.kind === 'element';

  function changeUpdate(changes: Partial<NodeUpdate>): void {
    setUpdate({ ...update, ...changes });
    dispatch(sheetInputEntered());
  }

  function setAttribute(position: number, attribute: AttributeUpdate): void {
    const attributes = [...update.attributes];
    attributes[position] = attribute;
    changeUpdate({ attributes });
  }

  return (
    <Sheet
      title={formatNodeTitle(node)}
      onClose={() => run(closeSheet())}
      headerAction={
        <ActionButton
          mode="contained"
          label="Apply"
          onPress={() => submitAction({ type: 'update', ...update })}
        />
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={commonStyles.column}>
        {isElement && (
          <CodeInput
            label="Element name"
            value={update.name}
            error={getFieldError('name')}
            onChangeText={name => changeUpdate({ name: name.trim() })}
          />
        )}
        {node.text && (
          <ValueField
            label="Text"
            original={node.text}
            value={update.text}
            error={getFieldError('text')}
            onChange={text => changeUpdate({ text })}
          />
        )}
        {update.attributes.map(
          (attribute, position) =>
            !attribute.isDeleted &&
            (attribute.index ?? 0) < MAX_ATTRIBUTE_FIELDS && (
              <AttributeFields
                key={position}
                attribute={attribute}
                original={node.attributes.at(position)}
                nameError={getFieldError(`attributeName${position}`)}
                valueError={getFieldError(`attributeValue${position}`)}
                onChange={changed => setAttribute(position, changed)}
              />
            ),
        )}
        {node.attributes.length > MAX_ATTRIBUTE_FIELDS && (
          <Caption>The other attributes can be changed in the source.</Caption>
        )}
        {isElement && (
          <ActionButton
            mode="outlined"
            icon="plus"
            label="Add attribute"
            onPress={() => setAttribute(update.attributes.length, NEW_ATTRIBUTE)}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}
