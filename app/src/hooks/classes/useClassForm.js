import {newClassSchema} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {addDays} from 'date-fns/addDays';
import {addWeeks} from 'date-fns/addWeeks';
import {differenceInWeeks} from 'date-fns/differenceInWeeks';
import {useState} from 'react';
import {getTimeZone} from 'react-native-localize';
import {api} from '../../api';
import {classKeys} from '../../cache/classes';
import {refreshClassesAndCredits} from '../credits/keys';
import {useOfferReminders} from '../reminders/useReminderSettings';
import {useApiForm} from '../useApiForm';
import {useChanges} from '../useChanges';

const tomorrowAtTen = () =>
  new Date(addDays(Date.now(), 1).setHours(10, 0, 0, 0)).toISOString();

/** `startAt`, or if that has passed, the next time on its weekday. */
const nextStart = startAt =>
  new Date(startAt) > Date.now()
    ? startAt
    : addWeeks(
        startAt,
        differenceInWeeks(Date.now(), startAt) + 1,
      ).toISOString();

const fieldsOf = ({
  title = '',
  description = '',
  location = '',
  startAt = tomorrowAtTen(),
  durationMin = 60,
  capacity = 6,
  priceCredits = 0,
} = {}) => ({
  title,
  description,
  location,
  startAt,
  durationMin,
  capacity,
  priceCredits,
});

/** Announces a class, starting from `source` if there is one; or with `isEdit`, changes `source`. */
export function useClassForm({source, isEdit}, onSaved) {
  const queryClient = useQueryClient();
  const offerReminders = useOfferReminders();
  const [fields] = useState(() => fieldsOf(source));
  const changesOf = useChanges(fields);
  const form = useApiForm({
    schema: newClassSchema,
    defaultValues: isEdit
      ? fields
      : {...fields, startAt: nextStart(fields.startAt), weeks: 1},
    send: (values, options) =>
      isEdit
        ? api.patch(
            `/classes/${source.id}`,
            changesOf(values, form.getValues()),
          )
        : api.post(
            '/classes',
            {...values, ...(values.weeks > 1 && {timeZone: getTimeZone()})},
            options,
          ),
    onSuccess: (lesson, {weeks}) => {
      refreshClassesAndCredits(queryClient);
      queryClient.setQueryData(classKeys.one(lesson.id), lesson);
      onSaved(lesson, weeks);
      offerReminders();
    },
  });
  return form;
}
