import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cancelEngineTask } from '../../store/feedback/tasks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ActionButton } from '../../ui/ActionButton';
import { commonStyles } from '../../ui/commonStyles';
import { SHEET_RADIUS, useAppTheme } from '../../ui/theme';

/** Work that ends sooner than this shows nothing, so that the screen does not flicker. */
const SHOW_DELAY_MS = 200;

export function TaskProgress(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const task = useAppSelector(state => state.feedback.tasks.at(-1));
  const taskId = task?.id;
  const [shownTaskId, setShownTaskId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setShownTaskId(taskId), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [taskId]);

  if (!task || task.id !== shownTaskId) return null;
  const percentage = task.progress === undefined ? '' : ` ${Math.round(task.progress * 100)}%`;
  return (
    <View
      testID="task-progress"
      style={[
        styles.pill,
        { bottom: insets.bottom + 136, backgroundColor: colors.secondaryContainer },
      ]}
    >
      <ActivityIndicator aria-label={task.label} size={20} />
      <Text variant="labelLarge" style={[commonStyles.shrink, styles.label]}>
        {task.label + percentage}
      </Text>
      {task.isCancellable && (
        <ActionButton label="Cancel" onPress={() => dispatch(cancelEngineTask())} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '94%',
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 8,
    borderRadius: SHEET_RADIUS,
  },
  label: { paddingHorizontal: 12 },
});
