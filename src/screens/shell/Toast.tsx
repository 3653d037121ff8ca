import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { toastDismissed } from '../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { commonStyles } from '../../ui/commonStyles';
import { MAX_CONTENT_WIDTH } from '../../ui/theme';

const MIN_DURATION_MS = 3000;
const READING_MS_PER_CHARACTER = 50;

export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.feedback.toast);
  if (!toast) return null;
  return (
    <View style={[StyleSheet.absoluteFill, commonStyles.untouchable]}>
      <Snackbar
        key={toast.id}
        testID="toast"
        visible
        duration={MIN_DURATION_MS + toast.message.length * READING_MS_PER_CHARACTER}
        onDismiss={() => dispatch(toastDismissed(toast.id))}
        wrapperStyle={styles.wrapper}
      >
        {toast.message}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clears the document's toolbar and status bar.
  wrapper: { bottom: 72, alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH },
});
