import {useEffect, useRef, useState} from 'react';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {haptics} from '../base';
import {moved} from '../../logic/compose/drafts';
import {spacing} from '../../theme';

export const HOLD_MS = 250;

const COLUMNS = 3;
const GAP = spacing.sm;
const SETTLE = {speed: 24, bounciness: 0, useNativeDriver: false};

const clamp = (value, max) => Math.max(0, Math.min(max, value));

/**
 * Square cells with a caption beneath, which can be held and dragged to a new
 * place. `trailing` fills the cell after the last, and stays put.
 */
export const ReorderGrid = ({
  items,
  keyOf,
  renderItem,
  captionHeight,
  trailing,
  onMove,
}) => {
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(screen.width - 2 * spacing.formGutter);
  const [drag, setDrag] = useState(null);

  const size = (width - GAP * (COLUMNS - 1)) / COLUMNS;
  const step = {x: size + GAP, y: size + captionHeight};
  const placeOf = index => ({
    x: (index % COLUMNS) * step.x,
    y: Math.floor(index / COLUMNS) * step.y,
  });
  const rows = Math.ceil(items.length / COLUMNS);
  const indexAt = ({x, y}) =>
    clamp(
      clamp(Math.round(y / step.y), rows - 1) * COLUMNS +
        clamp(Math.round(x / step.x), COLUMNS - 1),
      items.length - 1,
    );

  const end = placeOf(items.length);
  const height = Math.max(rows * step.y, trailing ? end.y + size : 0);
  // The others make room at once, but the cells keep their order until the
  // drop: moving a view among its siblings would cancel the gesture.
  const shown = drag ? moved(items, drag.from, drag.to) : items;

  return (
    <View
      style={{height}}
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setWidth(layout.width)
      }>
      {items.map((item, index) => (
        <Cell
          key={keyOf(item)}
          testID={`grid-cell-${index}`}
          size={size}
          home={placeOf(index)}
          place={placeOf(shown.indexOf(item))}
          held={drag?.from === index}
          enabled={items.length > 1 && (!drag || drag.from === index)}
          onDrag={point => {
            const to = indexAt(point);
            setDrag(last => (last?.to === to ? last : {from: index, to}));
          }}
          onDrop={point => {
            setDrag(null);
            if (point) {
              onMove(index, indexAt(point));
            }
          }}>
          {renderItem(item, index)}
        </Cell>
      ))}
      {trailing && (
        <View
          style={[
            styles.cell,
            {left: end.x, top: end.y, width: size, height: size},
          ]}>
          {trailing}
        </View>
      )}
    </View>
  );
};

const Cell = ({
  size,
  home,
  place: {x, y},
  held,
  enabled,
  onDrag,
  onDrop,
  testID,
  children,
}) => {
  const position = useRef(new Animated.ValueXY({x, y})).current;

  useEffect(() => {
    if (!held) {
      const settling = Animated.spring(position, {toValue: {x, y}, ...SETTLE});
      settling.start();
      return () => settling.stop();
    }
  }, [position, held, x, y]);

  const pointOf = event => ({
    x: home.x + event.translationX,
    y: home.y + event.translationY,
  });
  const pan = usePanGesture({
    testID,
    enabled,
    activateAfterLongPress: HOLD_MS,
    onActivate: () => {
      haptics.tap();
      onDrag(home);
    },
    onUpdate: event => {
      position.setValue(pointOf(event));
      onDrag(pointOf(event));
    },
    onDeactivate: event => onDrop(event.canceled ? null : pointOf(event)),
  });

  const transform = [
    ...position.getTranslateTransform(),
    {scale: held ? 1.06 : 1},
  ];
  return (
    <Animated.View
      style={[styles.cell, held && styles.held, {width: size, transform}]}>
      <GestureDetector gesture={pan}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  cell: {position: 'absolute', left: 0, top: 0},
  held: {zIndex: 1},
});
