import {isPastHorse} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, FloatingButton, PagedList} from '../base';
import {spacing} from '../../theme';
import {AgendaItem, agendaListProps} from './AgendaItem';
import {PresetChips} from './PresetChips';
import {WeekStrip} from './WeekStrip';

/** The Calendar tab, under `header`. `agenda` is `useAgenda`'s result. */
export const Agenda = ({horse, query, agenda, header, onAdd, onOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const calendar = query.data;
  const hasEvents = calendar?.events.length > 0;
  const isPast = isPastHorse(horse);
  const emptyAs = isPast ? 'past' : hasEvents ? 'fromHere' : 'new';

  return (
    <>
      <PagedList
        compact
        {...agendaListProps}
        floatingButton
        query={query}
        data={agenda.items}
        renderItem={({item}) => (
          <AgendaItem item={item} overdue={agenda.overdue} onOpen={onOpen} />
        )}
        header={
          <View style={styles.header}>
            {header}
            {calendar && (
              <WeekStrip
                calendar={calendar}
                day={agenda.day}
                onShowWeek={agenda.showWeekOf}
                onShowDay={agenda.showDay}
              />
            )}
          </View>
        }
        empty={
          <EmptyState
            compact
            title={t(`calendar.empty.${emptyAs}.title`)}
            message={t(`calendar.empty.${emptyAs}.message`)}
            style={styles.empty}>
            {!isPast && (
              <PresetChips wrap onChoose={onAdd} style={styles.presets} />
            )}
          </EmptyState>
        }
        footer={
          <View style={styles.links}>
            {hasEvents && (
              <Button
                small
                variant="plain"
                title={t('calendar.history.open')}
                onPress={() =>
                  navigation.push('HorseHistory', {horseId: horse.id})
                }
              />
            )}
            {agenda.hasLater && (
              <Button
                small
                variant="plain"
                title={t('calendar.showLater')}
                onPress={agenda.showLater}
              />
            )}
          </View>
        }
      />
      <FloatingButton title={t('calendar.add')} onPress={() => onAdd()} />
    </>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.xs, paddingBottom: spacing.sm},
  empty: {paddingTop: spacing.sm, paddingBottom: 0, paddingHorizontal: 0},
  presets: {justifyContent: 'center', maxWidth: 260},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxxl,
  },
});
