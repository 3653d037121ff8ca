import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AttributeDetails } from '../../engine/tree/nodeDetails';
import type { AttributeUpdate } from '../../engine/tree/updateNode';
import { CodeInput } from '../../ui/CodeInput';
import { IconAction } from '../../ui/IconAction';
import { ValueField } from './ValueField';

interface AttributeFieldsProps {
  readonly attribute: AttributeUpdate;
  /** Undefined for a new attribute. */
  readonly original: AttributeDetails | undefined;
  readonly nameError: string | undefined;
  readonly valueError: string | undefined;
  readonly onChange: (attribute: AttributeUpdate) => void;
}

export function AttributeFields({
  attribute,
  original,
  nameError,
  valueError,
  onChange,
}: AttributeFieldsProps): ReactElement {
  const [isNaming, setIsNaming] = useState(original === undefined);
  const isEditable = !original?.readOnlyReason;
  const name = attribute.name || 'new attribute';
  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        {isNaming && (
          <CodeInput
            label="Attribute name"
            autoFocus
            value={attribute.name}
            error={nameError}
            onChangeText={text => onChange({ ...attribute, name: text.trim() })}
          />
        )}
        <ValueField
          label={isNaming ? 'Value' : name}
          original={original}
          value={attribute.value}
          error={valueError}
          onChange={value => onChange({ ...attribute, value })}
        />
      </View>
      {isEditable && !isNaming && (
        <IconAction
          label={`Rename ${name}`}
          icon="rename-outline"
          onPress={() => setIsNaming(true)}
        />
      )}
      {isEditable && (
        <IconAction
          label={`Delete ${name}`}
          icon="delete-outline"
          onPress={() => onChange({ ...attribute, isDeleted: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, fields: { flex: 1, gap: 4 } });
