import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../contexts/SessionContext';
import {formatTime} from '../../i18n';
import {nameOf} from '../../logic/credits/wording';
import {joinFacts} from '../horses/horseFacts';
import {CalendarRow} from './CalendarRow';
import {KIND_COLORS} from './kinds';
import {kindName} from './wording';

/** A class in the diary, which you teach or have booked. */
export const LessonRow = ({entry: {lesson}, date, hideDate}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwn = useSession().user.id === lesson.trainerId;
  const {capacity, seatsLeft} = lesson;
  const isCancelled = lesson.status === 'cancelled';

  return (
    <CalendarRow
      date={date}
      hideDate={hideDate}
      title={lesson.title}
      about={
        isOwn
          ? t('calendar.diary.teaching', {
              taken: capacity - seatsLeft,
              capacity,
            })
          : nameOf(lesson.trainer)
      }
      subtitle={joinFacts([
        kindName('class'),
        formatTime(date),
        isCancelled ? t('classes.states.cancelled') : lesson.location,
      ])}
      color={KIND_COLORS.class}
      state={isCancelled && 'skipped'}
      onPress={() => navigation.push('Class', {classId: lesson.id})}
    />
  );
};
