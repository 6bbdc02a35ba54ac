import {isPastHorse} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider, EmptyState, FloatingButton, ListRow} from '../base';
import {spacing} from '../../theme';
import {AgendaList} from './AgendaList';
import {PresetChips} from './PresetChips';

/** The Calendar tab, under `header`. `agenda` is `useAgenda`'s result. */
export const Agenda = ({horse, query, agenda, header, onAdd, onOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasEvents = query.data?.events.length > 0;
  const isPast = isPastHorse(horse);
  const emptyAs = isPast ? 'past' : hasEvents ? 'fromHere' : 'new';

  return (
    <>
      <AgendaList
        query={query}
        agenda={agenda}
        onOpen={onOpen}
        header={
          <>
            {header}
            {(hasEvents || agenda.sources.rides.length > 0) && (
              <>
                <ListRow
                  icon={History}
                  title={t('calendar.history.open')}
                  onPress={() =>
                    navigation.push('HorseHistory', {horseId: horse.id})
                  }
                  style={styles.history}
                />
                <Divider />
              </>
            )}
          </>
        }
        empty={
          <EmptyState
            compact
            title={t(`calendar.empty.${emptyAs}.title`)}
            message={t(`calendar.empty.${emptyAs}.message`)}
            style={styles.empty}>
            {!isPast && (
              <PresetChips
                routine
                wrap
                onChoose={onAdd}
                style={styles.presets}
              />
            )}
          </EmptyState>
        }
      />
      <FloatingButton title={t('calendar.add')} onPress={() => onAdd()} />
    </>
  );
};

const styles = StyleSheet.create({
  history: {marginVertical: -spacing.xs, paddingHorizontal: 0},
  empty: {paddingTop: spacing.sm, paddingBottom: 0, paddingHorizontal: 0},
  presets: {justifyContent: 'center', maxWidth: 260},
});
