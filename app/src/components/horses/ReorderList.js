import {FlashList} from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Grip from 'lucide-react-native/icons/grip-horizontal';
import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Icon, Text, Touchable, useActionMenu} from '../base';
import {colors, radii, shadows, spacing} from '../../theme';
import {horseFacts} from './horseFacts';
import {HorsePhoto} from './HorsePhoto';
import {useRowDrag} from './useRowDrag';

const TEXT_HEIGHT = 40;
const ROW_PADDING = 28;
const HANDLE_WIDTH = 56;
const NO_ANCHORING = {disabled: true};

const idOf = horse => horse.id;

const movesFrom = (place, count) =>
  [
    {name: 'top', icon: ArrowUpToLine, to: 0},
    {name: 'up', icon: ArrowUp, to: place - 1},
    {name: 'down', icon: ArrowDown, to: place + 1},
    {name: 'bottom', icon: ArrowDownToLine, to: count - 1},
  ].filter(({to}) => to !== place && to >= 0 && to < count);

/** Horses that move by their handles, or by a menu. `onMove(id, place)` counts from 0. */
export const ReorderList = ({horses, onMove}) => {
  const {t} = useTranslation();
  const showMenu = useActionMenu();
  const {fontScale} = useWindowDimensions();
  const listRef = useRef(null);
  const rowHeight = Math.round(
    ROW_PADDING + TEXT_HEIGHT * Math.min(2, Math.max(1, fontScale)),
  );
  const {heldId, top, gesture, onScroll, onLayout} = useRowDrag({
    ids: horses.map(idOf),
    rowHeight,
    listRef,
    onMove,
  });
  const held = horses.find(({id}) => id === heldId);

  const offerMoves = (horse, place) =>
    showMenu({
      title: horse.name,
      actions: movesFrom(place, horses.length).map(({name, icon, to}) => ({
        label: t(`horses.reorder.${name}`),
        icon,
        onPress: () => onMove(horse.id, to),
      })),
    });

  const renderRow = ({item, index}) => (
    <Touchable
      label={t('horses.reorder.place', {
        name: item.name,
        place: index + 1,
        total: horses.length,
      })}
      onPress={() => offerMoves(item, index)}
      style={[styles.slot, {height: rowHeight}]}>
      {item === held ? <View style={styles.vacant} /> : <Row horse={item} />}
    </Touchable>
  );

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <FlashList
        ref={listRef}
        data={horses}
        keyExtractor={idOf}
        renderItem={renderRow}
        maintainVisibleContentPosition={NO_ANCHORING}
        onScroll={onScroll}
      />
      {held && (
        <Animated.View
          aria-hidden
          style={[
            styles.slot,
            styles.held,
            {height: rowHeight, transform: [{translateY: top}]},
          ]}>
          <Row horse={held} style={styles.lifted} />
        </Animated.View>
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="handles" style={styles.handles} />
      </GestureDetector>
    </View>
  );
};

// Every step of a drag renders the list again.
const Row = memo(({horse, style}) => (
  <View style={[styles.row, style]}>
    <HorsePhoto horse={horse} size={44} radius={radii.row} />
    <View style={styles.fill}>
      <Text variant="bodyStrong" numberOfLines={1}>
        {horse.name}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {horseFacts(horse)}
      </Text>
    </View>
    <Icon icon={Grip} size={22} tone="muted" />
  </View>
));

const styles = StyleSheet.create({
  fill: {flex: 1},
  slot: {paddingVertical: 3, paddingHorizontal: spacing.gutter},
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  vacant: {flex: 1, borderRadius: radii.card, backgroundColor: colors.track},
  held: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  lifted: {borderColor: colors.brand, ...shadows.raised},
  handles: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.gutter,
    width: HANDLE_WIDTH,
  },
});
