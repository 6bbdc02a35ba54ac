import {createContext, useContext, useEffect, useRef, useState} from 'react';

/** Whether a Screen's floating button is tucked away, and the function that sets it. */
export const IsTuckedContext = createContext(false);
export const SetTuckedContext = createContext(null);

// Less than this is a resting thumb, or rows settling.
const SLACK = 24;
// FlashList scrolls to its first row in several steps, none of them the reader's.
const OPENING_MS = 1000;

/**
 * Gives the `onScroll` of a list under a floating button. The button leaves on
 * the way down, and is back on the way up and at either end.
 */
export function useTuckOnScroll({floatingButton, opensPartWay, onScroll}) {
  const setTucked = useContext(SetTuckedContext);
  const from = useRef(0);
  const [readyAt] = useState(() =>
    opensPartWay ? Date.now() + OPENING_MS : 0,
  );
  useEffect(
    () => (floatingButton ? () => setTucked(false) : undefined),
    [floatingButton, setTucked],
  );

  const follow = event => {
    const {contentOffset, contentSize, layoutMeasurement} = event.nativeEvent;
    const {y} = contentOffset;
    const left = contentSize.height - layoutMeasurement.height - y;
    const isAtAnEnd = Math.min(y, left) < SLACK;
    if (isAtAnEnd || Math.abs(y - from.current) >= SLACK) {
      setTucked(!isAtAnEnd && y > from.current && Date.now() >= readyAt);
      from.current = y;
    }
    onScroll?.(event);
  };
  return floatingButton ? follow : onScroll;
}
