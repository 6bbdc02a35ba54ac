import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import {joinFacts} from '../horses/horseFacts';
import {Icon} from '../base/Icon';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {RepeatCount} from './RepeatCount';
import {placeName, slotLabel} from './wording';

// A longer name, or a repeat's count, takes the room of the breed beside it.
const LONG_NAME = 20;

function fillOf({entry, crossing, count}) {
  if (crossing) {
    return styles.crossing;
  }
  return count ? styles.repeat : entry ? styles.known : styles.bare;
}

const quietTone = ({crossing, count}) =>
  crossing ? 'inverse' : count ? 'long' : 'muted';

/** The sire or the dam, across the whole tree. The breed has the room that the name leaves. */
export const ParentBar = ({slot, onPress}) => {
  const {name = '', breed, birthYear} = slot.entry ?? {};
  const hasBreed = Boolean(breed) && name.length <= LONG_NAME && !slot.count;
  const quiet = {variant: 'caption', tone: quietTone(slot), numberOfLines: 1};
  return (
    <Cell
      slots={[slot]}
      onPress={onPress}
      style={[fillOf(slot), styles.bar, styles.oneLine]}>
      <Text variant="overline" tone={quietTone(slot)}>
        {placeName(slot.path)}
      </Text>
      <Name
        slot={slot}
        variant="bodyStrong"
        lines={1}
        style={[styles.shrink, !hasBreed && styles.grow]}
      />
      <View style={[styles.facts, hasBreed && styles.rest]}>
        {hasBreed && (
          <Text {...quiet} style={styles.shrink}>
            {breed}
          </Text>
        )}
        {Boolean(birthYear) && (
          <Text {...quiet}>{hasBreed ? `· ${birthYear}` : birthYear}</Text>
        )}
      </View>
    </Cell>
  );
};

/** A bar for a narrow screen, with a line for the name alone. */
export const StackedBar = ({slot, onPress}) => {
  const isParent = slot.path.length === 1;
  const facts = joinFacts([
    isParent && slot.entry?.breed,
    slot.entry?.birthYear,
  ]);
  return (
    <Cell slots={[slot]} onPress={onPress} style={[fillOf(slot), styles.bar]}>
      <View style={styles.caption}>
        <Text
          variant={isParent ? 'overline' : 'caption'}
          tone={quietTone(slot)}>
          {placeName(slot.path)}
        </Text>
        <Text variant="caption" tone={quietTone(slot)} style={styles.shrink}>
          {facts}
        </Text>
      </View>
      <Name slot={slot} variant={isParent ? 'bodyStrong' : 'chip'} lines={3} />
    </Cell>
  );
};

export const GrandparentCell = ({slot, onPress}) => (
  <Cell
    slots={[slot]}
    onPress={onPress}
    style={[fillOf(slot), styles.padded, styles.tall]}>
    <Text variant="caption" tone={quietTone(slot)} numberOfLines={1}>
      {placeName(slot.path)}
    </Text>
    <Name slot={slot} variant="chip" lines={2} hideMark />
    <View style={styles.line}>
      <Text variant="caption" tone={quietTone(slot)} style={styles.grow}>
        {slot.entry?.birthYear}
      </Text>
      <Mark slot={slot} />
    </View>
  </Cell>
);

export const GreatGrandparentCell = ({slot, onPress}) => (
  <Cell
    slots={[slot]}
    onPress={onPress}
    style={[fillOf(slot), styles.padded, styles.grow]}>
    <Name slot={slot} variant="captionStrong" lines={2} />
  </Cell>
);

/** Two of the fourth generation: each alone would be too low for a thumb. */
export const PairCell = ({slots, onPress}) => (
  <Cell slots={slots} onPress={onPress} style={styles.grow}>
    {slots.map(slot => (
      <Name
        key={slot.role}
        slot={slot}
        variant="caption"
        lines={1}
        style={[fillOf(slot), styles.padded, styles.grow]}
      />
    ))}
  </Cell>
);

const Cell = ({slots, onPress, style, children}) => {
  const label = slots.map(slotLabel).join('. ');
  const frame = [
    styles.cell,
    slots.every(({entry}) => !entry) && styles.dashed,
    slots.every(({crossing}) => crossing) && styles.crossingEdge,
    style,
  ];
  return slots.some(({entry, fillable}) => entry || fillable) ? (
    <Touchable label={label} onPress={() => onPress(slots)} style={frame}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={frame}>
      {children}
    </View>
  );
};

const Name = ({slot, variant, lines, hideMark, style}) => {
  const {t} = useTranslation();
  const {entry, crossing, marked} = slot;
  return (
    <View style={[styles.line, style]}>
      <Text
        variant={variant}
        tone={crossing ? 'inverse' : entry ? 'main' : 'muted'}
        numberOfLines={entry ? lines : 1}
        style={[styles.name, marked && styles.marked, !entry && styles.light]}>
        {entry?.name ?? t('pedigree.unknown')}
      </Text>
      {!hideMark && <Mark slot={slot} />}
    </View>
  );
};

const Mark = ({slot: {count, fillable}}) =>
  fillable ? (
    <Icon icon={Plus} size={14} strokeWidth={3} tone="brand" />
  ) : (
    <RepeatCount count={count} />
  );

const styles = StyleSheet.create({
  cell: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    overflow: 'hidden',
    borderRadius: radii.photo,
    borderWidth: 1,
    borderColor: colors.line,
  },
  dashed: {borderStyle: 'dashed', borderColor: colors.outline},
  crossingEdge: {borderColor: colors.brand},
  known: {backgroundColor: colors.card},
  crossing: {backgroundColor: colors.brand},
  repeat: {backgroundColor: colors.brandDisc},
  bare: {backgroundColor: colors.page},
  bar: {paddingVertical: 6, paddingHorizontal: 10},
  oneLine: {flexDirection: 'row', alignItems: 'center', gap: 10},
  facts: {flexDirection: 'row', justifyContent: 'flex-end', gap: 3},
  rest: {flex: 1},
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  shrink: {flexShrink: 1},
  padded: {paddingLeft: 7, paddingRight: spacing.xs},
  tall: {minHeight: '84%'},
  grow: {flexGrow: 1},
  line: {flexDirection: 'row', alignItems: 'center', gap: 2},
  name: {flexGrow: 1, flexShrink: 1},
  marked: {fontStyle: 'italic'},
  light: {fontWeight: '400'},
});
