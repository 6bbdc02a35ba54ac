import {foldForSearch, isPastHorse} from '@equestrian/rules';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState, SearchField, SectionTitle, useBottomClearance} from '..';
import {spacing} from '../../theme';
import {horseFacts} from '../horses/horseFacts';
import {HorseRow} from '../horses/HorseRow';

const PAST_HEADING = {id: 'past'};
const NO_ANCHORING = {disabled: true};

const searchText = horse =>
  foldForSearch(
    [horse.name, horse.registeredName, horse.colour, horseFacts(horse)].join(
      ' ',
    ),
  );

function toRows(horses) {
  const past = horses.filter(isPastHorse);
  const current = horses.filter(horse => !isPastHorse(horse));
  return current.length > 0 && past.length > 0
    ? [...current, PAST_HEADING, ...past]
    : horses;
}

/** A search field over one account's horses, past ones last. It searches on the phone. */
export const HorseFinder = ({horses, onChoose, gutter = spacing.gutter}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const paddingBottom = useBottomClearance();
  const texts = useMemo(() => horses.map(searchText), [horses]);
  const words = foldForSearch(typed).split(' ');
  const rows = toRows(
    horses.filter((_, index) =>
      words.every(word => texts[index].includes(word)),
    ),
  );

  const renderRow = ({item}) =>
    item === PAST_HEADING ? (
      <SectionTitle title={t('profile.horses.past')} style={styles.heading} />
    ) : (
      <HorseRow
        horse={item}
        onPress={() => onChoose(item)}
        style={styles.row}
      />
    );

  return (
    <>
      <SearchField
        label={t('profile.horses.search')}
        value={typed}
        onChangeText={setTyped}
        style={[styles.search, {marginHorizontal: gutter}]}
      />
      <FlashList
        // Each search starts from the top.
        key={typed}
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => (row === PAST_HEADING ? 'heading' : 'horse')}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            compact
            title={t('profile.horses.noMatchTitle')}
            message={t('profile.horses.noMatchMessage')}
          />
        }
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom, paddingHorizontal: gutter}}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: {marginBottom: spacing.sm},
  heading: {marginTop: spacing.md},
  row: {paddingHorizontal: 0},
});
