import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FileHandle } from '../../platform/files';
import { useAppDispatch, useRunCommand } from '../../store/hooks';
import { pickSchemaFiles, removeSchemaFiles } from '../../store/validation/validationCommands';
import { ActionChip } from '../../ui/ActionChip';
import { commonStyles } from '../../ui/commonStyles';

/** More files than this share one chip. */
const MAX_FILE_CHIPS = 4;

export function PickedFiles({
  files,
  canPick,
}: {
  readonly files: FileHandle[];
  readonly canPick: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const groups = files.length > MAX_FILE_CHIPS ? [files] : files.map(file => [file]);
  return (
    <View style={commonStyles.wrappingRow}>
      {groups.map(group => {
        const label = group.length === 1 ? group[0].name : `${group.length} files`;
        return (
          <ActionChip
            key={group[0].uri}
            tone="neutral"
            icon="close"
            label={label}
            accessibilityLabel={`Remove ${label}`}
            onPress={() => dispatch(removeSchemaFiles(group))}
          />
        );
      })}
      {canPick && (
        <ActionChip
          icon="folder-open-outline"
          label={files.length === 0 ? 'Pick XSD, WSDL or ZIP files' : 'Pick more'}
          onPress={() => run(pickSchemaFiles())}
        />
      )}
    </View>
  );
}
