import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import type { NodeDetails } from '../../engine/tree/nodeDetails';
import type { AttributeUpdate, NodeUpdate } from '../../engine/tree/updateNode';
import { askUser } from '../../store/feedback/prompts';
import { useRunCommand } from '../../store/hooks';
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
  const [editedUpdate, setUpdate] = useState<NodeUpdate | null>(null);
  const update = editedUpdate ?? createUnchangedUpdate(node);
  const { submitAction, getFieldError } = useNodeForm(onClose);
  const isElement = node.kind === 'element';

  function setAttribute(position: number, attribute: AttributeUpdate): void {
    const attributes = [...update.attributes];
    attributes[position] = attribute;
    setUpdate({ ...update, attributes });
  }

  function confirmClose(): void {
    run(async dispatch => {
      const prompt = {
        title: 'Discard this edit?',
        message: 'It has not been applied.',
        choices: ['Discard', 'Keep editing'],
      };
      if (!editedUpdate || (await dispatch(askUser(prompt))) === 'Discard') onClose();
    });
  }

  return (
    <Sheet
      title={formatNodeTitle(node)}
      onClose={confirmClose}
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
            onChangeText={name => setUpdate({ ...update, name: name.trim() })}
          />
        )}
        {node.text && (
          <ValueField
            label="Text"
            original={node.text}
            value={update.text}
            error={getFieldError('text')}
            onChange={text => setUpdate({ ...update, text })}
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
