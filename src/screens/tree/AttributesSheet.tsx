import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppDispatch } from '../../store/hooks';
import { openSheet } from '../../store/view/viewCommands';
import { ActionButton } from '../../ui/ActionButton';
import { Caption } from '../../ui/Caption';
import { commonStyles } from '../../ui/commonStyles';
import { Sheet } from '../../ui/Sheet';
import { useAppTheme } from '../../ui/theme';
import { formatNodeTitle } from './nodeKinds';
import type { NodeSheetProps } from './SelectedNodeSheet';

export function AttributesSheet({ node, onClose }: NodeSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const syntax = useAppTheme().editor;
  const editButton = (
    <ActionButton
      icon="pencil-outline"
      label="Edit"
      onPress={() => dispatch(openSheet('editNode'))}
    />
  );
  return (
    <Sheet
      title={formatNodeTitle(node)}
      onClose={onClose}
      headerAction={node.readOnlyReason === null && editButton}
    >
      <FlatList
        data={node.attributes}
        keyExtractor={({ name }) => name}
        tabIndex={0}
        contentContainerStyle={commonStyles.column}
        renderItem={({ item: { name, value, readOnlyReason } }) => (
          <View>
            <Text
              selectable
              variant="bodyMedium"
              style={[commonStyles.code, { color: syntax.attributeName }]}
            >
              {name}
            </Text>
            <Text
              selectable
              variant="bodyLarge"
              style={[commonStyles.code, { color: syntax.attributeValue }]}
            >
              {value || '""'}
            </Text>
            {readOnlyReason !== null && <Caption isSmall>{readOnlyReason}</Caption>}
          </View>
        )}
      />
    </Sheet>
  );
}
