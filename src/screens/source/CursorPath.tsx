import { memo, type ReactElement, useRef } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import type { PathSegment } from '../../engine/completion/completionService';
import { useAppDispatch } from '../../store/hooks';
import { selectInSource } from '../../store/view/viewCommands';
import { Caption } from '../../ui/Caption';
import { commonStyles } from '../../ui/commonStyles';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { TOUCH_TARGET, useAppTheme } from '../../ui/theme';

/** The elements around the cursor. Tapping one selects its name. */
export const CursorPath = memo(function CursorPath({
  path = [],
}: {
  readonly path?: PathSegment[];
}): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useAppTheme();
  const rowRef = useRef<ScrollView>(null);
  return (
    <ScrollingRow
      ref={rowRef}
      testID="cursor-path"
      onContentSizeChange={() => rowRef.current?.scrollToEnd({ animated: false })}
    >
      {path.map(({ name, range }, depth) => (
        <TouchableRipple
          key={depth}
          role="button"
          aria-label={`Go to <${name}>`}
          onPress={() => dispatch(selectInSource(range))}
          style={styles.segment}
        >
          <Caption style={commonStyles.code}>
            {'/ '}
            <Text style={[commonStyles.code, { color: theme.editor.tag }]}>{name}</Text>
          </Caption>
        </TouchableRipple>
      ))}
    </ScrollingRow>
  );
});

const styles = StyleSheet.create({
  segment: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
