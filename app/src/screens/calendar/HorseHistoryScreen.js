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
  SearchField,
} from '../../components/base';
import {agendaListProps} from '../../components/calendar/AgendaItem';
import {OccurrenceSheet} from '../../components/calendar/OccurrenceSheet';
import {kindName} from '../../components/calendar/wording';
import {overdueCare} from '../../logic/calendar/agenda';
import {useAgendaRows} from '../../hooks/calendar/useAgendaRows';
import {useHistory} from '../../hooks/calendar/useHistory';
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
  const [typed, setTyped] = useState('');
  const items = useHistory({horseId, calendar, kind, typed});
  const overdue = useMemo(
    () => (calendar ? overdueCare(calendar, today) : []),
    [calendar, today],
  );
  const rows = useAgendaRows({overdue, showNotes: true, onOpen: setOpened});
  const emptyAs = typed ? 'noMatch' : 'empty';

  return (
    <Screen surface="white">
      <ScreenHeader
        back
        title={t('calendar.history.title')}
        subtitle={horse?.name}
      />
      <SearchField
        label={t('calendar.history.search')}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <ChipRow role="radiogroup" style={styles.kinds}>
        {[null, ...EVENT_KINDS, 'ride'].map(value => (
          <Chip
            key={value ?? 'all'}
            title={value ? kindName(value) : t('calendar.history.all')}
            selected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={`${kind} ${typed}`}
        {...agendaListProps(rows)}
        query={query}
        data={items}
        keyboardDismissMode="on-drag"
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t(`calendar.history.${emptyAs}`)}
            message={t(`calendar.history.${emptyAs}Hint`)}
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
  search: {marginHorizontal: spacing.gutter, marginBottom: spacing.xs},
  kinds: {marginHorizontal: 0, marginBottom: spacing.xs},
});
