import {act} from '@testing-library/react-native';
import {z} from 'zod';
import {createAccount, network, renderHookSignedIn} from '../../testing';
import {api} from '../api';
import {useApiForm} from './useApiForm';
import {useRecordSaver} from './useRecordSaver';

const useHorseForm = send =>
  useApiForm({
    schema: z.object({name: z.string(), sex: z.string()}),
    defaultValues: {name: 'Mapel', sex: 'mare'},
    send,
  });

const usePlainForm = () =>
  useHorseForm((values, options) => api.post('/horses', values, options));
const useSaverForm = () => useHorseForm(useRecordSaver('/horses'));

test.each([
  ['the same values make one record', usePlainForm, 'Mapel', ['Mapel']],
  ['a record saver corrects its record', useSaverForm, 'Maple', ['Maple']],
])('after a lost answer, %s', async (_title, useForm, name, names) => {
  const rider = await createAccount();
  const form = await renderHookSignedIn(rider, useForm);
  network.loseAnswer('POST /horses');
  await act(() => form.current.submit());
  expect(form.current.formError).toMatch(/Can’t reach/);

  act(() => form.current.setValue('name', name));
  await act(() => form.current.submit());

  const horses = await rider.all(`/users/${rider.id}/horses`);
  expect(horses.map(horse => horse.name).sort()).toEqual(names);
});
