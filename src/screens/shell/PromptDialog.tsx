import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Text } from 'react-native-paper';
import { useFrameSize } from '../../ui/FrameSize';
import { comparisonChanged, promptAnswered } from '../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ActionButton } from '../../ui/ActionButton';
import { Caption } from '../../ui/Caption';

/** Choices with more characters than this are stacked. */
const MAX_ROW_LENGTH = 20;
const MAX_WIDTH = 420;

export function PromptDialog(): ReactElement | null {
  const dispatch = useAppDispatch();
  const prompt = useAppSelector(({ feedback }) =>
    feedback.comparison ? undefined : feedback.prompts.at(0),
  );
  const frame = useFrameSize();
  if (!prompt) return null;
  // On iOS, Paper splits the style over two views, where percentages stop working.
  const size = { width: Math.min(MAX_WIDTH, 0.88 * frame.width), maxHeight: 0.8 * frame.height };
  const { id, title, message, choices, comparison } = prompt;
  const answer = (choice: string | null): unknown => dispatch(promptAnswered({ id, choice }));
  return (
    <Dialog key={id} visible onDismiss={() => answer(null)} style={[styles.dialog, size]}>
      <View role="alertdialog" aria-label={title} style={styles.body}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="headlineSmall">
            {title}
          </Text>
          <Caption>{message}</Caption>
          {comparison && (
            <ActionButton
              mode="outlined"
              icon="file-compare"
              label="Show changes"
              onPress={() => dispatch(comparisonChanged(comparison))}
            />
          )}
          <View
            style={
              choices.join('').length > MAX_ROW_LENGTH ? styles.stackedChoices : styles.choiceRow
            }
          >
            {choices.map(choice => (
              <ActionButton key={choice} label={choice} onPress={() => answer(choice)} />
            ))}
          </View>
        </ScrollView>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',

    marginHorizontal: 0,
    marginVertical: 0,
  },
  body: { flexShrink: 1, marginBottom: 12 },
  content: { paddingHorizontal: 24, gap: 16 },
  choiceRow: { flexDirection: 'row-reverse', flexWrap: 'wrap', marginRight: -12 },
  stackedChoices: { alignItems: 'flex-end', marginRight: -12 },
});
