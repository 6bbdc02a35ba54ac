import {act} from '@testing-library/react-native';
import {
  createAccount,
  network,
  renderHookSignedIn,
  restartApp,
} from '../../testing';
import {useEventForm} from './calendar/useEventForm';
import {useClassForm} from './classes/useClassForm';
import {useSaleForm} from './credits/useSelling';
import {useComments} from './feed/useComments';
import {useGroupForm} from './groups/useGroups';

const nothing = () => {};

// Each gives the form, the field to change, and where its records are made and listed.
const FORMS = {
  async comment(centre) {
    const post = await centre.post('/posts', {text: 'Which saddle?'});
    return {
      useForm: () => useComments(post.id, {onAdded: nothing}).form,
      field: 'text',
      path: `/posts/${post.id}/comments`,
    };
  },
  async event(centre) {
    const horse = await centre.post('/horses', {name: 'Pip', sex: 'mare'});
    const [from, to] = [-2, 2].map(days =>
      new Date(Date.now() + days * 86_400_000).toISOString(),
    );
    return {
      useForm: () => useEventForm({horseId: horse.id}),
      field: 'title',
      path: `/horses/${horse.id}/events`,
      query: `?from=${from}&to=${to}`,
    };
  },
  class: () => ({
    useForm: () => useClassForm({}, nothing),
    field: 'title',
    others: {location: 'Arena'},
    path: '/classes',
  }),
  group: () => ({
    useForm: () => useGroupForm(undefined, nothing),
    field: 'name',
    path: '/groups',
  }),
};

async function openForm(kind) {
  const centre = await createAccount({type: 'centre'});
  const {useForm, field, others, path, query = ''} = await FORMS[kind](centre);
  const form = await renderHookSignedIn(centre, useForm);
  return {
    route: `POST ${path}`,
    async submit(value) {
      act(() =>
        Object.entries({...others, [field]: value}).forEach(entry =>
          form.current.setValue(...entry),
        ),
      );
      await act(() => form.current.submit());
      return form.current.formError;
    },
    saved: async () =>
      (await centre.get(path + query)).items.map(each => each[field]).sort(),
  };
}

test.each(Object.keys(FORMS))(
  'the %s changed after a lost answer is not made twice unawares',
  async kind => {
    const {route, submit, saved} = await openForm(kind);
    network.loseAnswer(route);
    expect(await submit('First')).toMatch(/Can’t reach/);

    const message = await submit('Second');
    expect(await saved()).toEqual(['First']);
    expect(message).toMatch(/earlier try did go through/);

    expect(await submit('Second')).toBeUndefined();
    expect(await saved()).toEqual(['First', 'Second']);
  },
);

test('a change is saved when the first try never arrived, and once if its own answer is lost', async () => {
  const {route, submit, saved} = await openForm('group');
  network.dropRequest(route);
  await submit('First');
  network.loseAnswer(route);
  await submit('Second');

  expect(await submit('Second')).toBeUndefined();
  expect(await saved()).toEqual(['Second']);
});

test.each([
  [
    'was saved',
    'loseAnswer',
    expect.stringMatching(/earlier try did go through/),
  ],
  ['never arrived', 'dropRequest', undefined],
])(
  'a form opened anew first settles a try that %s',
  async (_title, failure, message) => {
    const [trainer, rider] = [
      await createAccount({type: 'trainer'}),
      await createAccount(),
    ];
    const form = await renderHookSignedIn(trainer, () => useSaleForm(nothing));
    const sell = async () => {
      act(() => form.current.setValue('handle', rider.handle));
      await act(() => form.current.submit());
      return [
        form.current.formError,
        (await rider.get(`/wallets/${trainer.id}`)).balance,
      ];
    };
    network[failure]('POST /credit-sales');
    await sell();
    await restartApp();

    expect(await sell()).toEqual([message, 5]);
    expect(await sell()).toEqual([undefined, 10]);
  },
);
