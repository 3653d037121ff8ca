import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from './theme';

/** One line of chips or keys that scrolls sideways, and leaves the keyboard open when tapped. */
export function ScrollingRow({
  children,
  ...props
}: ScrollViewProps & { readonly ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, minHeight: TOUCH_TARGET },
  content: { alignItems: 'center', gap: 6, paddingHorizontal: 8 },
});
