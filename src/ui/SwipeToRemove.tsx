import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent } from 'react-native';
import { Inert } from './Inert';

const SWIPE_START_DISTANCE = 12;
const REMOVE_DISTANCE = 110;

interface SwipeToRemoveProps {
  readonly onRemove: () => void;
  readonly children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const origin = useRef({ pageX: 0, pageY: 0 });
  const getDistance = ({ nativeEvent }: GestureResponderEvent): number =>
    nativeEvent.pageX - origin.current.pageX;
  const opacity = translateX.interpolate({
    inputRange: [-3 * REMOVE_DISTANCE, 0, 3 * REMOVE_DISTANCE],
    outputRange: [0, 1, 0],
  });

  function recordOrigin({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    origin.current = { pageX, pageY };
    return false;
  }

  function isSideways(event: GestureResponderEvent): boolean {
    const verticalDistance = Math.abs(event.nativeEvent.pageY - origin.current.pageY);
    return Math.abs(getDistance(event)) > Math.max(SWIPE_START_DISTANCE, 2 * verticalDistance);
  }

  /** Returning true keeps Android's scroll view from taking over the gesture. */
  function startSwipe(): boolean {
    setIsSwiping(true);
    return true;
  }

  function slideBack(): void {
    Animated.timing(translateX, { toValue: 0, duration: 150, useNativeDriver: false }).start(() =>
      setIsSwiping(false),
    );
  }

  return (
    <Animated.View
      onStartShouldSetResponderCapture={recordOrigin}
      onMoveShouldSetResponderCapture={isSideways}
      onResponderGrant={startSwipe}
      onResponderMove={event => translateX.setValue(getDistance(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={slideBack}
      onResponderRelease={event => {
        slideBack();
        if (Math.abs(getDistance(event)) > REMOVE_DISTANCE) onRemove();
      }}
      style={{ opacity, transform: [{ translateX }] }}
    >
      {/* Without this, a mouse swipe would also press the content. */}
      <Inert isInert={isSwiping} style={null}>
        {children}
      </Inert>
    </Animated.View>
  );
}
