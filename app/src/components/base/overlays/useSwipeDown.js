import {useEffect, useRef, useState} from 'react';
import {Animated, PanResponder} from 'react-native';

const START_DISTANCE = 6;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 0.8;

/** Follows a downward drag, and calls `onSwiped` after a long or a fast one. */
export function useSwipeDown(onSwiped) {
  const latest = useRef(onSwiped);
  useEffect(() => {
    latest.current = onSwiped;
  });

  const [swipe] = useState(() => {
    const drag = new Animated.Value(0);
    const settle = () =>
      Animated.timing(drag, {
        toValue: 0,
        duration: 200,
        useNativeDriver: true,
      }).start();
    const {panHandlers} = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, {dy}) => drag.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_event, {dy, vy}) => {
        if (
          dy > CLOSE_DISTANCE ||
          (dy > START_DISTANCE && vy > CLOSE_VELOCITY)
        ) {
          latest.current();
        }
        settle();
      },
      onPanResponderTerminate: settle,
    });
    return {drag, panHandlers};
  });
  return swipe;
}
