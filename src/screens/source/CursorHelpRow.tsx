import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CursorHelp } from '../../engine/completion/completionService';
import { insertCompletion } from '../../store/document/editCommands';
import { useAppDispatch, useAppSelector, useRunCommand } from '../../store/hooks';
import { moveToNextEmptyValue, openSheet } from '../../store/view/viewCommands';
import { ActionChip } from '../../ui/ActionChip';
import { commonStyles } from '../../ui/commonStyles';
import { IconAction } from '../../ui/IconAction';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { CursorPath } from './CursorPath';
import { formatCompletion, useCursorHelp } from './useCursorHelp';

/** The rest are in the sheet. */
const MAX_CHIPS = 12;

const CompletionChips = memo(function CompletionChips({
  completions,
}: Pick<CursorHelp, 'completions'>): ReactElement {
  const run = useRunCommand();
  return (
    <ScrollingRow testID="completions">
      {completions.slice(0, MAX_CHIPS).map(completion => {
        const label = formatCompletion(completion);
        return (
          <ActionChip
            key={label}
            isCode
            label={completion.isRequired ? `${label}*` : label}
            accessibilityLabel={`Insert ${label}${completion.isRequired ? ', required' : ''}`}
            detail={completion.documentation}
            tone={completion.isRequired ? 'accent' : undefined}
            onPress={() => run(insertCompletion(completion))}
          />
        );
      })}
    </ScrollingRow>
  );
});

/** What can be inserted at the cursor while the user types, and otherwise where the cursor is. */
export function CursorHelpRow(): ReactElement {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const help = useCursorHelp();
  const isWriting = useAppSelector(
    ({ view, document }) => view.isTyping || document.text.length === 0,
  );
  const showsCompletions = isWriting && help !== undefined && help.completions.length > 0;
  const hasEmptyValue = isWriting && help !== undefined && help.nextEmptyValue !== null;

  return (
    <View style={commonStyles.row}>
      <View style={commonStyles.fill}>
        {showsCompletions ? (
          <CompletionChips completions={help.completions} />
        ) : (
          <CursorPath path={help?.path} />
        )}
      </View>
      {showsCompletions && (
        <IconAction
          label="All suggestions"
          icon="text-box-search-outline"
          onPress={() => dispatch(openSheet('completions'))}
        />
      )}
      {hasEmptyValue && (
        <IconAction
          label="Next empty value"
          icon="debug-step-over"
          onPress={() => run(moveToNextEmptyValue())}
        />
      )}
    </View>
  );
}
