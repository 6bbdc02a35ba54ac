import {isPastHorse} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OfflineBanner, ScrollArea, TextTabs} from '../base';
import {HORSE_SPAN, useAgenda} from '../../hooks/calendar/useAgenda';
import {useCalendar} from '../../hooks/calendar/useCalendar';
import {useToday} from '../../hooks/calendar/useToday';
import {findOccurrence, upcoming} from '../../logic/calendar/agenda';
import {spacing} from '../../theme';
import {PedigreePanel} from '../pedigree/PedigreePanel';
import {HorseRides} from '../rides/HorseRides';
import {Agenda} from './Agenda';
import {HorseHeading} from './HorseHeading';
import {NextEventBanner} from './NextEventBanner';
import {OccurrenceSheet} from './OccurrenceSheet';

const TABS = ['calendar', 'pedigree', 'rides'];

/** One of your horses: its heading and next event, which scroll away above the chosen tab. `asked` names an occurrence to open, once. */
export const HorseTabs = ({horse, tab, onTab, asked, onAnswered}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar(horse.id);
  const {data} = calendar;
  const today = useToday();
  const diary = useMemo(() => ({calendars: data ? [data] : []}), [data]);
  const agenda = useAgenda(diary, HORSE_SPAN, {
    horseId: horse.id,
    ofHorse: true,
  });
  const next = useMemo(
    () => agenda.overdue[0] ?? (data && upcoming(data, today)[0]),
    [agenda.overdue, data, today],
  );
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    if (asked && data) {
      setOpened(findOccurrence(data, asked));
      onAnswered();
    }
  }, [asked, data, onAnswered]);

  const add = preset =>
    navigation.push('EventEditor', {
      horseId: horse.id,
      day: agenda.day,
      preset,
    });

  const header = (
    <View style={styles.header}>
      <HorseHeading horse={horse} />
      <OfflineBanner />
      {calendar.data && (next || !isPastHorse(horse)) && (
        <NextEventBanner
          occurrence={next}
          onOpen={setOpened}
          onAdd={() => add()}
        />
      )}
      <TextTabs
        options={TABS.map(value => ({
          value,
          label: t(`calendar.detail.tabs.${value}`),
        }))}
        value={tab}
        onChange={onTab}
        style={styles.tabs}
      />
    </View>
  );

  return (
    <>
      {tab === 'calendar' && (
        <Agenda
          horse={horse}
          query={calendar}
          agenda={agenda}
          header={header}
          onAdd={add}
          onOpen={setOpened}
        />
      )}
      {tab === 'pedigree' && (
        <ScrollArea>
          {header}
          <PedigreePanel pedigreeId={horse.pedigreeId} horseId={horse.id} />
        </ScrollArea>
      )}
      {tab === 'rides' && <HorseRides horseId={horse.id} header={header} />}
      {opened && (
        <OccurrenceSheet
          calendar={calendar.data}
          opened={opened}
          onClosed={() => setOpened(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  tabs: {marginTop: -spacing.xs},
});
