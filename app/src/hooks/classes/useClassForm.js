import {newClassSchema} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {addDays} from 'date-fns/addDays';
import {api} from '../../api';
import {refresh} from '../../cache/records';
import {useApiForm} from '../useApiForm';
import {classKeys} from '../../cache/classes';

const tomorrowAtTen = () =>
  new Date(addDays(Date.now(), 1).setHours(10, 0, 0, 0)).toISOString();

export function useClassForm(onCreated) {
  const queryClient = useQueryClient();
  return useApiForm({
    schema: newClassSchema,
    defaultValues: {
      title: '',
      location: '',
      startAt: tomorrowAtTen(),
      durationMin: 60,
      capacity: 6,
      priceCredits: 0,
    },
    send: (values, options) => api.post('/classes', values, options),
    onSuccess: lesson => {
      refresh(queryClient, classKeys.all);
      queryClient.setQueryData(classKeys.one(lesson.id), lesson);
      onCreated(lesson);
    },
  });
}
