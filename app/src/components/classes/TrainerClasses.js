import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SectionTitle} from '..';
import {useClasses} from '../../hooks/classes/useClasses';
import {spacing} from '../../theme';
import {ClassRow} from './ClassRow';

const SHOWN = 2;

/** A profile's next classes. Takes no room when there are none. */
export const TrainerClasses = ({trainerId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items} = useClasses({trainerId});
  const next = items
    .filter(({status}) => status !== 'cancelled')
    .slice(0, SHOWN);

  if (next.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('classes.title')}
        action={
          items.length > next.length && {
            title: t('common.seeAll'),
            label: t('classes.seeAll'),
            onPress: () => navigation.push('Classes', {trainerId}),
          }
        }
      />
      {next.map((lesson, index) => (
        <View key={lesson.id}>
          <ClassRow
            hideTrainer
            lesson={lesson}
            after={next[index - 1]?.startAt}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});
