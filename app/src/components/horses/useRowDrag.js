import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {haptics} from '../base/haptics';

// Points a second: the list scrolls faster the further a row is pushed into its edge.
const SCROLL_SPEED = 900;
const LONGEST_FRAME_MS = 100;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/**
 * Drags one of `ids`, which are rows of `rowHeight` in the FlashList `listRef`.
 * The `gesture` belongs on a view as tall as the list and over its handles:
 * there it outlives recycled rows, and never competes with scrolling.
 */
export function useRowDrag({ids, rowHeight, listRef, onMove}) {
  const [heldId, setHeldId] = useState(null);
  const [top] = useState(() => new Animated.Value(0));
  const drag = useRef({offset: 0, height: 0, grip: 0, y: 0}).current;

  const follow = y => {
    drag.y = y - drag.grip;
    top.setValue(clamp(drag.y, 0, drag.height - rowHeight));
  };

  const advance = useEffectEvent(elapsedMs => {
    const intoTop = Math.max(0, rowHeight / 2 - drag.y);
    const intoBottom = Math.max(0, drag.y + 1.5 * rowHeight - drag.height);
    const push = clamp((intoBottom - intoTop) / rowHeight, -1.5, 1.5);
    if (drag.moved && push !== 0) {
      const step = (push * Math.abs(push) * SCROLL_SPEED * elapsedMs) / 1000;
      drag.offset = clamp(
        drag.offset + step,
        0,
        Math.max(0, ids.length * rowHeight - drag.height),
      );
      listRef.current.scrollToOffset({offset: drag.offset, animated: false});
    }
    settle();
  });

  const settle = () => {
    const y = clamp(drag.y, 0, drag.height - rowHeight) + drag.offset;
    const place = clamp(Math.round(y / rowHeight), 0, ids.length - 1);
    if (drag.id && drag.moved && place !== drag.place) {
      drag.place = place;
      haptics.tap();
      onMove(drag.id, place);
    }
  };

  useEffect(() => {
    if (!heldId) {
      return;
    }
    let last = Date.now();
    let frame = requestAnimationFrame(function onFrame() {
      advance(Math.min(LONGEST_FRAME_MS, Date.now() - last));
      last = Date.now();
      frame = requestAnimationFrame(onFrame);
    });
    return () => cancelAnimationFrame(frame);
  }, [heldId]);

  const gesture = usePanGesture({
    minDistance: 1,
    onBegin({y}) {
      drag.place = Math.floor((y + drag.offset) / rowHeight);
      drag.id = ids[drag.place];
      drag.grip = (y + drag.offset) % rowHeight;
      drag.moved = false;
      follow(y);
      setHeldId(drag.id);
    },
    onUpdate({y}) {
      drag.moved = true;
      follow(y);
    },
    onFinalize() {
      settle();
      drag.id = null;
      setHeldId(null);
    },
  });

  const onScroll = ({nativeEvent}) => {
    // While a row is held the offset is ours, and events report it late.
    if (!drag.id) {
      drag.offset = nativeEvent.contentOffset.y;
    }
  };
  const onLayout = ({nativeEvent}) => {
    drag.height = nativeEvent.layout.height;
  };

  return {heldId, top, gesture, onScroll, onLayout};
}
