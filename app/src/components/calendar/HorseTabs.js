import {isPastHorse} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OfflineBanner, ScrollArea, TextTabs} from '../base';
import {useAgenda} from '../../hooks/calendar/useAgenda';
import {useCalendar} from '../../hooks/calendar/useCalendar';
import {spacing} from '../../theme';
import {PedigreePanel} from '../pedigree/PedigreePanel';
import {HorseRides} from '../rides/HorseRides';
import {Agenda} from './Agenda';
import {HorseHeading} from './HorseHeading';
import {NextEventBanner} from './NextEventBanner';
import {OccurrenceSheet} from './OccurrenceSheet';

const TABS = ['calendar', 'pedigree', 'rides'];

/** One of your horses: its heading and next event, which scroll away above the chosen tab. */
export const HorseTabs = ({horse, tab, onTab}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar(horse.id);
  const agenda = useAgenda(calendar.data);
  const [opened, setOpened] = useState(null);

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
      {calendar.data && (agenda.next || !isPastHorse(horse)) && (
        <NextEventBanner
          occurrence={agenda.next}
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
