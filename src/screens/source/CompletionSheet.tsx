import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { List } from 'react-native-paper';
import { insertCompletion } from '../../store/document/editCommands';
import { useRunCommand } from '../../store/hooks';
import { commonStyles } from '../../ui/commonStyles';
import { type ClosableProps, Sheet } from '../../ui/Sheet';
import { TOUCH_TARGET } from '../../ui/theme';
import { formatCompletion, useCursorHelp } from './useCursorHelp';

/** Every completion at the cursor, with the schema's documentation in full. */
export function CompletionSheet({ onClose }: ClosableProps): ReactElement {
  const run = useRunCommand();
  const help = useCursorHelp();
  return (
    <Sheet title="Suggestions" onClose={onClose}>
      <FlatList
        data={help?.completions}
        keyExtractor={formatCompletion}
        renderItem={({ item }) => (
          <List.Item
            role="button"
            style={{ minHeight: TOUCH_TARGET }}
            title={formatCompletion(item)}
            titleStyle={commonStyles.code}
            description={[item.isRequired && 'Required.', item.documentation]
              .filter(Boolean)
              .join(' ')}
            descriptionNumberOfLines={8}
            onPress={() => {
              onClose();
              run(insertCompletion(item));
            }}
          />
        )}
      />
    </Sheet>
  );
}
