import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { TOUCH_TARGET, useAppTheme } from '../theme';
import { clampNumber } from './useScrollWindow';

const HIDE_DELAY_MS = 2500;

interface FastScrollerProps {
  /** From 0 at the first row to 1 at the last. */
  readonly position: number;
  readonly trackHeight: number;
  readonly onChange: (position: number) => void;
}

/** A handle that drags through a long list. It shows while the list moves, as the system's does. */
export function FastScroller({
  position,
  trackHeight,
  onChange,
}: FastScrollerProps): ReactElement | null {
  const { colors } = useAppTheme();
  const [restingPosition, setRestingPosition] = useState(position);
  const [isDragging, setIsDragging] = useState(false);
  const dragOrigin = useRef(0);
  const travel = Math.max(1, trackHeight - TOUCH_TARGET);

  useEffect(() => {
    const timer = setTimeout(() => setRestingPosition(position), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [position]);

  if (position === restingPosition && !isDragging) return null;
  return (
    <View
      testID="fast-scroller"
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        dragOrigin.current = nativeEvent.pageY - position * travel;
        setIsDragging(true);
      }}
      onResponderMove={({ nativeEvent }) =>
        onChange(clampNumber((nativeEvent.pageY - dragOrigin.current) / travel, 0, 1))
      }
      onResponderEnd={() => setIsDragging(false)}
      style={[styles.handle, { top: position * travel, backgroundColor: colors.primary }]}
    >
      <Icon source="unfold-more-horizontal" size={24} color={colors.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: TOUCH_TARGET / 2,
    borderBottomLeftRadius: TOUCH_TARGET / 2,
  },
});
