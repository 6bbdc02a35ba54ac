import {isPastHorse} from '@equestrian/rules';
import Search from 'lucide-react-native/icons/search';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Chip, ChipRow, IconButton} from '../base';
import {useKeptHorses} from '../../hooks/horses/useKeptHorses';
import {spacing} from '../../theme';
import {HorseChip} from '../horses/HorseChip';
import {HorseFinderSheet} from '../horses/HorseFinderSheet';

const SEARCH_ABOVE = 8;
// Nobody swipes through more. A larger yard shows neighbours, and is searched.
const WHOLE_YARD = 25;
const NEIGHBOURS = 3;
// Shows the end of the chip before, so it is clear that there is one.
const PEEK = 24;
// Of the screen's width: beside a long name, the next chip must still show.
const CHIP_SHARE = 0.47;

/** Chips for your horses, opening on the current one. `withAll` adds one for no `horseId`. */
export const HorseSwitcher = ({horseId, withAll, onChange}) => {
  const {t} = useTranslation();
  const kept = useKeptHorses();
  const all = withAll ? kept.filter(horse => !isPastHorse(horse)) : kept;
  const {width} = useWindowDimensions();
  const scroller = useRef(null);
  const [centreId, setCentreId] = useState(horseId);
  const [isFinding, setIsFinding] = useState(false);

  const horses = all.filter(
    horse => !isPastHorse(horse) || [centreId, horseId].includes(horse.id),
  );
  const centre = horses.findIndex(({id}) => id === centreId);
  const first = Math.max(0, centre - NEIGHBOURS);
  const shown =
    horses.length > WHOLE_YARD
      ? horses.slice(first, first + 2 * NEIGHBOURS + 1)
      : horses;
  const hasSearch = all.length > SEARCH_ABOVE;

  const reveal = ({nativeEvent: {layout}}) =>
    scroller.current?.scrollTo({
      x: Math.max(0, layout.x - PEEK),
      animated: false,
    });
  const jumpTo = ({id}) => {
    setIsFinding(false);
    setCentreId(id);
    onChange(id);
  };

  return (
    <View style={[styles.row, !hasSearch && styles.toEdge]}>
      <ChipRow
        key={centreId}
        ref={scroller}
        role="radiogroup"
        aria-label={t('calendar.detail.switch')}
        bleed={0}
        contentContainerStyle={styles.chips}
        style={styles.scroller}>
        {withAll && (
          <Chip
            title={t('calendar.history.all')}
            selected={!horseId}
            onPress={() => onChange(null)}
          />
        )}
        {shown.map(horse => (
          <HorseChip
            key={horse.id}
            horse={horse}
            selected={horse.id === horseId}
            onLayout={horse.id === centreId ? reveal : undefined}
            onPress={() => onChange(horse.id)}
            style={{maxWidth: width * CHIP_SHARE}}
          />
        ))}
      </ChipRow>
      {hasSearch && (
        <IconButton
          icon={Search}
          label={t('horses.finder.title')}
          onPress={() => setIsFinding(true)}
        />
      )}
      <HorseFinderSheet
        visible={isFinding}
        horses={all}
        chosenIds={[horseId]}
        onChoose={jumpTo}
        onClose={() => setIsFinding(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  scroller: {flexGrow: 1, flexShrink: 1},
  toEdge: {marginRight: -spacing.gutter},
  chips: {gap: spacing.sm, paddingRight: spacing.gutter},
});
