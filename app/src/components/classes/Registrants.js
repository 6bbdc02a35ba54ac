import {takesAttendance} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, EmptyState, SectionTitle, Text} from '../base';
import {useMarkAttendance} from '../../hooks/classes/useClassActions';
import {useRegistrations} from '../../hooks/classes/useClasses';
import {useMinute} from '../../hooks/feed/useMinute';
import {spacing} from '../../theme';
import {nameOf} from '../../logic/credits/wording';
import {PeopleList} from '../profile/PeopleList';
import {PersonRow} from '../profile/PersonRow';

/** The trainer's list of riders, under `header`. */
export const Registrants = ({lesson, header, onRefresh}) => {
  const {t} = useTranslation();
  const registrations = useRegistrations(lesson.id);
  useMinute();
  const isCancelled = lesson.status === 'cancelled';
  const canMark = !isCancelled && takesAttendance(lesson);
  const count = lesson.capacity - lesson.seatsLeft;

  return (
    <PeopleList
      compact
      query={registrations}
      renderItem={({item}) => (
        <Registrant key={item.id} registration={item} canMark={canMark} />
      )}
      header={
        <>
          {header}
          <SectionTitle
            title={t(
              isCancelled
                ? 'classes.riders.wereBooked'
                : 'classes.riders.title',
            )}
            count={count || undefined}
            style={styles.title}
          />
          {count > 0 && !canMark && (
            <Text variant="small" tone="muted">
              {t('classes.riders.attendanceLater')}
            </Text>
          )}
        </>
      }
      empty={
        <EmptyState
          compact
          title={t(
            isCancelled ? 'classes.riders.noneListed' : 'classes.riders.none',
          )}
        />
      }
      onRefresh={() => Promise.all([onRefresh(), registrations.refetch()])}
    />
  );
};

const Registrant = ({registration, canMark}) => {
  const {t} = useTranslation();
  const mark = useMarkAttendance(registration);
  const {user, status} = registration;
  const attended = status === 'attended';
  const person = user
    ? {person: user}
    : {person: {displayName: nameOf(user)}, subtitle: '', onPress: null};

  return (
    <PersonRow
      {...person}
      action={
        canMark && (
          <Chip
            multiple
            title={t(
              attended ? 'classes.states.attended' : 'classes.riders.mark',
            )}
            label={t('classes.riders.attendedLabel', {name: nameOf(user)})}
            selected={attended}
            disabled={mark.isPending}
            onPress={() => mark.mutate(!attended)}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  title: {marginTop: spacing.md},
});
