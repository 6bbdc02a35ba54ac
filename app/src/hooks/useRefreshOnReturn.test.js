import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  announce,
  signUpPupil,
  signUpTrainer,
} from '../../../server/testing/classes';
import {
  createAccount,
  currentRoute,
  navigate,
  renderScreen,
} from '../../testing';

const server = {signUp: createAccount};

async function leaveAndReturn(meanwhile) {
  await navigate('Search');
  await meanwhile();
  fireEvent.press(
    (await screen.findAllByRole('button', {name: 'Back'})).at(-1),
  );
}

const expectGone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

test.each(['Class', 'Classes'])(
  '%s no longer says Registered for a class cancelled meanwhile',
  async name => {
    const trainer = await signUpTrainer(server);
    const rider = await signUpPupil(server, trainer);
    const {id} = await announce(trainer, {priceCredits: 0});
    await rider.post(`/classes/${id}/register`);
    await renderScreen(rider, name, {classId: id});
    await screen.findAllByText(/Registered/);

    await leaveAndReturn(() => trainer.post(`/classes/${id}/cancel`));
    await screen.findAllByText(/Cancelled/);
    await expectGone(/Registered/);
  },
);

test.each([
  ['Group', 'The arena is shut'],
  ['Groups', 'Yard news'],
])(
  '%s shows nothing of a group to a member removed meanwhile',
  async (name, text) => {
    const [centre, rider] = [
      await createAccount({type: 'centre'}),
      await createAccount(),
    ];
    const {id: groupId} = await centre.post('/groups', {name: 'Yard news'});
    await centre.post(`/groups/${groupId}/members`, {handle: rider.handle});
    await centre.post('/posts', {text: 'The arena is shut', groupId});
    await renderScreen(rider, name, {groupId});
    await screen.findByText(text);

    await leaveAndReturn(() =>
      centre.delete(`/groups/${groupId}/members/${rider.id}`),
    );
    await waitFor(() => expect(currentRoute().name).toBe(name));
    await expectGone(text);
  },
);
