import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Card, ListRow} from '../base';
import {formatDayAndTime} from '../../i18n';
import {spacing} from '../../theme';
import {isAhead} from './standing';

/** A profile's next class, in one row so that the posts stay in sight. */
export const TrainerClasses = ({trainerId, classes}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const next = classes.find(isAhead);

  if (!next) {
    return null;
  }
  return (
    <Card flush>
      <ListRow
        icon={CalendarDays}
        title={t('classes.next', {title: next.title})}
        titleLines={1}
        subtitle={formatDayAndTime(next.startAt)}
        onPress={() => navigation.push('Class', {classId: next.id})}
        action={
          classes.length > 1 && (
            <Button
              small
              variant="plain"
              title={t('common.seeAll')}
              label={t('classes.seeAll')}
              onPress={() => navigation.push('Classes', {trainerId})}
              style={styles.seeAll}
            />
          )
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  seeAll: {paddingHorizontal: spacing.xs},
});
