import {useEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {AT_REST, moveBy, zoomBy} from './zoom';

const TAP_ZOOM = 2.5;
// A drag is judged by where it would be this long after the finger lifts.
const COAST_SECONDS = 0.15;
const SHARE_TO_TURN = 0.25;
const SHARE_TO_CLOSE = 0.2;

const glide = (value, toValue) =>
  Animated.spring(value, {
    toValue,
    bounciness: 0,
    speed: 20,
    useNativeDriver: true,
  }).start();

/**
 * Pinch or double-tap to zoom. A drag moves a zoomed photo; otherwise it turns
 * to the next photo, or closes the viewer when it runs up or down.
 */
export function useViewerGestures({photos, index, frame, onTurn, onClose}) {
  const [values] = useState(() => ({
    scale: new Animated.Value(1),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
    strip: new Animated.Value(-index * frame.width),
  }));
  const [zoomed, setZoomed] = useState(false);
  const view = useRef(AT_REST);
  const drag = useRef(null);
  const sizes = {photo: photos[index], frame};
  const stripAtRest = -index * frame.width;

  const show = (next, {animated} = {}) => {
    view.current = next;
    setZoomed(next.scale > 1);
    for (const [name, value] of Object.entries(next)) {
      if (animated) {
        glide(values[name], value);
      } else {
        values[name].setValue(value);
      }
    }
  };

  useEffect(() => glide(values.strip, stripAtRest), [values, stripAtRest]);

  const turn = step => {
    if (photos[index + step]) {
      show(AT_REST);
      onTurn(index + step);
    } else {
      glide(values.strip, stripAtRest);
    }
  };

  const toggleZoom = (point = {x: frame.width / 2, y: frame.height / 2}) =>
    show(
      view.current.scale > 1
        ? AT_REST
        : zoomBy(AT_REST, TAP_ZOOM, point, sizes),
      {
        animated: true,
      },
    );

  const pinch = usePinchGesture({
    onActivate: () => {
      drag.current = 'photo';
      glide(values.strip, stripAtRest);
    },
    onUpdate: ({scaleChange, focalX: x, focalY: y}) =>
      show(zoomBy(view.current, scaleChange, {x, y}, sizes)),
  });

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({translationX, translationY, changeX: x, changeY: y}) => {
      if (view.current.scale > 1) {
        drag.current = 'photo';
      } else if (translationX || translationY) {
        drag.current ??=
          Math.abs(translationX) > Math.abs(translationY) ? 'turn' : 'close';
      }
      if (drag.current === 'turn') {
        values.strip.setValue(stripAtRest + translationX);
      } else if (drag.current === 'close') {
        values.y.setValue(translationY);
      } else {
        show(moveBy(view.current, {x, y}, sizes));
      }
    },
    onDeactivate: ({translationX, translationY, velocityX, velocityY}) => {
      const across = (translationX + velocityX * COAST_SECONDS) / frame.width;
      const down = (translationY + velocityY * COAST_SECONDS) / frame.height;
      if (drag.current === 'turn' && Math.abs(across) > SHARE_TO_TURN) {
        turn(-Math.sign(across));
      } else if (drag.current === 'close' && Math.abs(down) > SHARE_TO_CLOSE) {
        onClose();
      } else {
        glide(values.strip, stripAtRest);
        glide(values.y, view.current.y);
      }
    },
    onFinalize: () => {
      drag.current = null;
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: toggleZoom,
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    stripStyle: {transform: [{translateX: values.strip}]},
    photoStyle: {
      transform: [
        {translateX: values.x},
        {translateY: values.y},
        {scale: values.scale},
      ],
    },
    zoomed,
    toggleZoom,
    turn,
  };
}
