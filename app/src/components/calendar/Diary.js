import {useNavigation} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, EmptyState, FloatingButton, OfflineBanner} from '../base';
import {calendarKeys} from '../../cache/calendar';
import {classKeys} from '../../cache/classes';
import {horseKeys} from '../../cache/horses';
import {refresh} from '../../cache/records';
import {rideKeys} from '../../cache/rides';
import {DIARY_SPAN, useAgenda} from '../../hooks/calendar/useAgenda';
import {useDiary} from '../../hooks/calendar/useDiary';
import {careQuery} from '../../hooks/calendar/useNextCare';
import {HorseFinderSheet} from '../horses/HorseFinderSheet';
import {AgendaList} from './AgendaList';
import {HorseSwitcher} from './HorseSwitcher';
import {OccurrenceSheet} from './OccurrenceSheet';

const SOURCES = [
  horseKeys.all,
  calendarKeys.care,
  classKeys.diary,
  rideKeys.list(),
];

/** Every horse's events, your classes and your rides, from the phone's copy. */
export const Diary = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const diary = useDiary();
  // Each answer about care makes the sync fetch the calendars that are missing.
  const query = useQuery({
    ...careQuery,
    refetchOnMount: !diary.isWhole && 'always',
  });
  const [chosenId, setChosenId] = useState(null);
  const [opened, setOpened] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);

  const {horses, calendars} = diary;
  const horseId = horses.find(({id}) => id === chosenId)?.id;
  const shown = useMemo(
    () =>
      horseId
        ? {calendars: calendars.filter(each => each.horseId === horseId)}
        : diary,
    [diary, calendars, horseId],
  );
  const agenda = useAgenda(shown, DIARY_SPAN, {horseId});
  const openedIn = calendars.find(each => each.horseId === opened?.horseId);

  const reload = () => refresh(queryClient, ...SOURCES);
  const addFor = ({id}) => {
    setIsChoosing(false);
    navigation.push('EventEditor', {horseId: id, day: agenda.day});
  };
  const add = () =>
    horseId || horses.length === 1
      ? addFor({id: horseId ?? horses[0].id})
      : setIsChoosing(true);

  return (
    <>
      <AgendaList
        nameHorses
        query={{...query, refetch: reload}}
        agenda={agenda}
        onOpen={setOpened}
        onRefresh={reload}
        header={
          <>
            {query.data && <OfflineBanner />}
            {query.data && !diary.isWhole && (
              <Banner
                message={t('calendar.diary.partial')}
                action={{title: t('common.retry'), onPress: reload}}
              />
            )}
            {horses.length > 1 && (
              <HorseSwitcher withAll horseId={horseId} onChange={setChosenId} />
            )}
          </>
        }
        empty={
          diary.isWhole ? (
            <EmptyState
              compact
              title={t('calendar.diary.empty')}
              message={t('calendar.diary.emptyHint')}
            />
          ) : null
        }
      />
      {horses.length > 0 && (
        <FloatingButton title={t('calendar.add')} onPress={add} />
      )}
      <HorseFinderSheet
        visible={isChoosing}
        title={t('calendar.diary.whichHorse')}
        horses={horses}
        onChoose={addFor}
        onClose={() => setIsChoosing(false)}
      />
      {openedIn && (
        <OccurrenceSheet
          calendar={openedIn}
          opened={opened}
          nameHorse
          onClosed={() => setOpened(null)}
        />
      )}
    </>
  );
};
