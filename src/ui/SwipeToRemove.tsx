import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { commonStyles } from './commonStyles';

const SWIPE_START_DISTANCE = 12;
const REMOVE_DISTANCE = 110;

interface SwipeToRemoveProps {
  /** Memoized, since a new function would restart a swipe in progress. */
  readonly onRemove: () => void;
  readonly children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const { panHandlers } = useMemo(() => {
    const springBack = (): void => {
      Animated.timing(translateX, { toValue: 0, duration: 150, useNativeDriver: false }).start(() =>
        setIsSwiping(false),
      );
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(SWIPE_START_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_event, { dx }) => translateX.setValue(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: springBack,
      onPanResponderRelease: (_event, { dx }) => {
        springBack();
        if (Math.abs(dx) > REMOVE_DISTANCE) onRemove();
      },
    });
  }, [onRemove, translateX]);
  const opacity = translateX.interpolate({
    inputRange: [-3 * REMOVE_DISTANCE, 0, 3 * REMOVE_DISTANCE],
    outputRange: [0, 1, 0],
  });

  return (
    <Animated.View {...panHandlers} style={{ opacity, transform: [{ translateX }] }}>
      {/* Without this, a mouse swipe would also press the content. */}
      <View style={isSwiping && commonStyles.untouchable}>{children}</View>
    </Animated.View>
  );
}
