import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, PagedList} from '../base';
import {useAgendaRows} from '../../hooks/calendar/useAgendaRows';
import {spacing} from '../../theme';
import {agendaListProps} from './AgendaItem';
import {RefusedTicks} from './RefusedTicks';
import {WeekStrip} from './WeekStrip';

// FlashList first fills a whole screen, though the header takes most of it.
const DRAW_AHEAD = 100;
const HEADER_ONLY = {data: [], empty: null, footer: null};

/** The week strip over the days of `agenda`, which is `useAgenda`'s result. Other props go to PagedList. */
export const AgendaList = ({agenda, header, nameHorses, onOpen, ...list}) => {
  const {t} = useTranslation();
  const rows = useAgendaRows({overdue: agenda.overdue, nameHorses, onOpen});
  // The screen starts to slide in with its header, and the days follow meanwhile.
  const showsDays = useDeferredValue(true, false);
  const link = (title, onPress) => (
    <Button
      small
      variant="plain"
      title={title}
      onPress={onPress}
      style={styles.link}
    />
  );

  return (
    <PagedList
      compact
      floatingButton
      {...agendaListProps(rows)}
      data={agenda.items}
      drawDistance={DRAW_AHEAD}
      header={
        <View style={styles.header}>
          {header}
          <RefusedTicks />
          {showsDays && list.query.data && (
            <WeekStrip
              sources={agenda.sources}
              day={agenda.day}
              onShowWeek={agenda.showWeekOf}
              onShowDay={agenda.showDay}
            />
          )}
          {showsDays &&
            agenda.hasEarlier &&
            link(t('calendar.showEarlier'), agenda.showEarlier)}
        </View>
      }
      footer={
        agenda.hasLater && link(t('calendar.showLater'), agenda.showLater)
      }
      {...list}
      {...(!showsDays && HEADER_ONLY)}
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.xs, paddingBottom: spacing.sm},
  link: {alignSelf: 'center'},
});
