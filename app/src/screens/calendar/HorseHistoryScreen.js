import {EVENT_KINDS} from '@equestrian/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/base';
import {
  AgendaItem,
  agendaListProps,
} from '../../components/calendar/AgendaItem';
import {OccurrenceSheet} from '../../components/calendar/OccurrenceSheet';
import {kindName} from '../../components/calendar/wording';
import {history, overdueCare} from '../../logic/calendar/agenda';
import {withMonths} from '../../hooks/calendar/useAgenda';
import {useCalendar} from '../../hooks/calendar/useCalendar';
import {useToday} from '../../hooks/calendar/useToday';
import {useHorse} from '../../hooks/horses/useHorses';
import {spacing} from '../../theme';

export const HorseHistoryScreen = ({route}) => {
  const {t} = useTranslation();
  const {horseId} = route.params;
  const horse = useHorse(horseId).data;
  const query = useCalendar(horseId);
  const calendar = query.data;
  const today = useToday();
  const [kind, setKind] = useState(null);
  const [opened, setOpened] = useState(null);

  const [items, overdue] = useMemo(() => {
    const past = calendar ? history(calendar, today) : [];
    return [
      withMonths(past.filter(each => !kind || each.kind === kind)),
      calendar && overdueCare(calendar, today),
    ];
  }, [calendar, today, kind]);

  return (
    <Screen surface="white">
      <ScreenHeader
        back
        title={t('calendar.history.title')}
        subtitle={horse?.name}
      />
      <ChipRow role="radiogroup" style={styles.kinds}>
        {[null, ...EVENT_KINDS].map(value => (
          <Chip
            key={value ?? 'all'}
            title={value ? kindName(value) : t('calendar.history.all')}
            selected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={kind}
        {...agendaListProps}
        query={query}
        data={items}
        renderItem={({item}) => (
          <AgendaItem item={item} overdue={overdue} onOpen={setOpened} />
        )}
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t('calendar.history.empty')}
            message={t('calendar.history.emptyHint')}
          />
        }
      />
      {opened && (
        <OccurrenceSheet
          calendar={calendar}
          opened={opened}
          onClosed={() => setOpened(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  kinds: {marginHorizontal: 0, marginBottom: spacing.xs},
});
