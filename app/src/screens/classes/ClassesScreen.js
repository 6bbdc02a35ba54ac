import {canTeach} from '@equestrian/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  EmptyState,
  FloatingButton,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
  TextTabs,
} from '../../components/base';
import {ClassRow} from '../../components/classes/ClassRow';
import {useSession} from '../../contexts/SessionContext';
import {useClasses} from '../../hooks/classes/useClasses';
import {spacing} from '../../theme';

const TIMES = ['upcoming', 'past'];

/** Your own list, or with `trainerId` that trainer's timetable. */
export const ClassesScreen = ({navigation, route}) => {
  const trainerId = route.params?.trainerId;
  const {t} = useTranslation();
  const {user} = useSession();
  const [when, setWhen] = useState('upcoming');
  const classes = useClasses({when, trainerId});
  const canAnnounce = canTeach(user) && (trainerId ?? user.id) === user.id;
  const viewer = canAnnounce ? 'teacher' : 'rider';
  const emptyFor = when === 'past' ? 'past' : viewer;

  const renderClass = ({item, index}) => (
    <ClassRow
      lesson={item}
      after={classes.items[index - 1]?.startAt}
      hideTrainer={item.trainerId === (trainerId ?? user.id)}
    />
  );

  return (
    <Screen surface="white">
      <ScreenHeader
        back
        title={t('classes.title')}
        subtitle={trainerId && classes.items[0]?.trainer.displayName}
      />
      {!trainerId && (
        <TextTabs
          bleed={0}
          options={TIMES.map(value => ({
            value,
            label: t(`classes.when.${value}`),
          }))}
          value={when}
          onChange={setWhen}
        />
      )}
      <PagedList
        key={when}
        query={classes}
        gap={spacing.sm}
        floatingButton={canAnnounce}
        renderItem={renderClass}
        header={classes.data && <OfflineBanner style={styles.banner} />}
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t(`classes.empty.${emptyFor}.title`)}
            message={t(`classes.empty.${emptyFor}.message`)}
            action={
              emptyFor === 'rider' && {
                title: t('classes.empty.find'),
                onPress: () => navigation.push('Search'),
              }
            }
          />
        }
      />
      {canAnnounce && (
        <FloatingButton
          title={t('classes.editor.title')}
          onPress={() => navigation.push('ClassEditor')}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md},
});
