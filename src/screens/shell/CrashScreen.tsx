import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, View } from 'react-native';
import { getErrorMessage } from '../../store/feedback/errors';
import { comparisonChanged } from '../../store/feedback/feedbackSlice';
import { copyDocument } from '../../store/files/outputCommands';
import { saveDocument, saveDocumentAs } from '../../store/files/saveDocument';
import { useAppDispatch, useAppSelector, useRunCommand } from '../../store/hooks';
import { sheetChanged } from '../../store/view/viewSlice';
import { ActionButton } from '../../ui/ActionButton';
import { Caption } from '../../ui/Caption';
import { commonStyles } from '../../ui/commonStyles';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { StatusCard } from '../../ui/StatusCard';

/** Replaces the screens after one throws. The text is in the store, so it can still be saved. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const name = useAppSelector(state => state.document.name);

  function restartScreens(): void {
    dispatch(sheetChanged(null));
    dispatch(comparisonChanged(null));
    resetErrorBoundary();
  }

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={commonStyles.column}>
        <StatusCard
          tone="error"
          title="Something went wrong"
          message={
            name ? `The text of ${name} is safe, and you can save it now.` : 'No document was open.'
          }
        />
        {name !== '' && (
          <View style={commonStyles.buttonRow}>
            <ActionButton mode="contained" label="Save" onPress={() => run(saveDocument())} />
            <ActionButton
              mode="contained-tonal"
              label="Save as"
              onPress={() => run(saveDocumentAs())}
            />
            <ActionButton
              mode="contained-tonal"
              label="Copy all"
              onPress={() => run(copyDocument())}
            />
          </View>
        )}
        <ActionButton mode="outlined" label="Try again" onPress={restartScreens} />
        <Caption isSmall style={commonStyles.code}>
          {getErrorMessage(error)}
        </Caption>
      </ScrollView>
    </ScreenFrame>
  );
}
