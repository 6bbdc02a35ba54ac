import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {colors, radii, shadows} from '../../theme';
import {Photo} from '../base/Photo';

const HEIGHT = 200;
const RING = 52;
const STEP = 0.1;
const NUDGES = {left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1]};

const toShare = value => Math.min(1, Math.max(0, value));

/** The whole photo, with a ring on the point that every crop keeps. */
export const FocusPicker = ({photo, onChange, style}) => {
  const {t} = useTranslation();
  const [room, setRoom] = useState(HEIGHT);
  const grabbedAt = useRef(photo);
  const scale = Math.min(room / photo.width, HEIGHT / photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;

  const moveTo = (x, y) =>
    onChange({...photo, focusX: toShare(x), focusY: toShare(y)});

  const drag = usePanGesture({
    minDistance: 1,
    onBegin() {
      grabbedAt.current = photo;
    },
    onUpdate: ({translationX, translationY}) =>
      moveTo(
        grabbedAt.current.focusX + translationX / width,
        grabbedAt.current.focusY + translationY / height,
      ),
  });

  const nudge = ({nativeEvent: {actionName}}) => {
    const [x, y] = NUDGES[actionName];
    moveTo(photo.focusX + x * STEP, photo.focusY + y * STEP);
  };

  return (
    <View
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setRoom(layout.width)
      }
      style={[styles.room, style]}>
      <View style={{width, height}}>
        <Photo photo={photo} size="card" style={styles.photo} />
        <View
          accessible
          role="img"
          aria-label={t('horses.photo.focus', {
            x: Math.round(photo.focusX * 100),
            y: Math.round(photo.focusY * 100),
          })}
          accessibilityActions={Object.keys(NUDGES).map(name => ({
            name,
            label: t(`horses.photo.${name}`),
          }))}
          onAccessibilityAction={nudge}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({nativeEvent: {locationX, locationY}}) =>
            moveTo(locationX / width, locationY / height)
          }
          style={StyleSheet.absoluteFill}
        />
        <GestureDetector gesture={drag}>
          <View
            testID="focus-ring"
            style={[
              styles.ring,
              {left: photo.focusX * width, top: photo.focusY * height},
            ]}
          />
        </GestureDetector>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  room: {
    alignItems: 'center',
    justifyContent: 'center',
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.darkPanel,
  },
  photo: {flex: 1},
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onDark,
    boxShadow: `0 0 0 2px ${colors.brand}, ${shadows.raised.boxShadow}`,
  },
});
