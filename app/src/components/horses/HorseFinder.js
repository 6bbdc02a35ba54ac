import {isPastHorse} from '@equestrian/rules';
import {FlashList} from '@shopify/flash-list';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  EmptyState,
  FieldFrame,
  Icon,
  SearchField,
  SectionTitle,
  useBottomClearance,
} from '../base';
import {useMatchingHorses} from '../../hooks/horses/useMatchingHorses';
import {spacing} from '../../theme';
import {HorseRow} from './HorseRow';

const PAST_HEADING = {id: 'past'};
const NO_ANCHORING = {disabled: true};

const isPast = horse => Boolean(horse.former) || isPastHorse(horse);

function toRows(horses) {
  const past = horses.filter(isPast);
  const current = horses.filter(horse => !isPast(horse));
  return current.length > 0 && past.length > 0
    ? [...current, PAST_HEADING, ...past]
    : horses;
}

const asChoice = (checked, multiple) => ({
  role: multiple ? 'checkbox' : 'radio',
  'aria-checked': checked,
  chevron: false,
  trailing: (
    <Icon
      icon={checked ? CircleCheck : Circle}
      size={24}
      tone={checked ? 'brand' : 'muted'}
    />
  ),
});

/**
 * A search field over one account's horses, past ones last. With `chosenIds`
 * the rows are choices: of one horse, or of `multiple`.
 */
export const HorseFinder = ({
  horses,
  chosenIds,
  multiple,
  error,
  onChoose,
  gutter = spacing.gutter,
}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const paddingBottom = useBottomClearance();
  const matches = useMatchingHorses(horses, typed);

  const renderRow = ({item}) =>
    item === PAST_HEADING ? (
      <SectionTitle title={t('horses.list.past')} style={styles.heading} />
    ) : (
      <HorseRow
        horse={item}
        {...(chosenIds && asChoice(chosenIds.includes(item.id), multiple))}
        onPress={() => onChoose(item)}
        style={styles.row}
      />
    );

  return (
    <>
      <FieldFrame
        error={error}
        style={[styles.search, {marginHorizontal: gutter}]}>
        <SearchField
          label={t('horses.finder.search')}
          value={typed}
          onChangeText={setTyped}
        />
      </FieldFrame>
      <FlashList
        // Each search starts from the top.
        key={typed}
        data={toRows(matches)}
        keyExtractor={row => row.id}
        getItemType={row => (row === PAST_HEADING ? 'heading' : 'horse')}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            compact
            title={t('horses.list.noMatch')}
            message={t('horses.list.noMatchHint')}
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
