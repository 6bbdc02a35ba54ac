import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  announce,
  signUpPupil,
  signUpTrainer,
} from '../../../../server/testing/classes';
import {createAccount, navigate, renderScreen} from '../../../testing';

const server = {signUp: createAccount};

const press = async (name, role = 'button') => {
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
};

/** A rider with 5 credits, 2 of them paid for a class today. */
async function booking(fields) {
  const trainer = await signUpTrainer(server);
  const rider = await signUpPupil(server, trainer, {displayName: 'Lena'});
  const {id} = await announce(trainer, {inHours: 2, ...fields});
  const seat = await rider.post(`/classes/${id}/register`);
  return {trainer, rider, seat, classId: id};
}

test.each([
  ['rider', 'trainer', /will lose 2 credits.*will have 3 credits/s],
  ['trainer', 'rider', /They hold 5 credits with you/],
])(
  'a %s is told the credits at stake before blocking the %s',
  async (side, other, warning) => {
    const people = await booking();
    await renderScreen(people[side], 'Profile', {userId: people[other].id});
    await press(/^More/);
    await press('Block');
    expect(await screen.findByText(warning)).toBeOnTheScreen();
  },
);

test('a trainer is told what is outstanding before becoming a rider', async () => {
  const {trainer} = await booking();
  await renderScreen(trainer, 'EditProfile');
  await press(/^Rider/, 'radio');
  await press('Save');
  await screen.findByText(/1 class coming up.*Riders hold 5 credits/s);
  expect((await trainer.get('/users/me')).type).toBe('trainer');
  await press('Become a Rider');
  await waitFor(async () =>
    expect((await trainer.get('/users/me')).type).toBe('rider'),
  );
});

test('a deleted trainer’s class says what came back, and the wallet is known by it', async () => {
  const {trainer, rider, classId} = await booking();
  await rider.delete(`/classes/${classId}/register`);
  await rider.post(`/classes/${classId}/register`);
  await trainer.delete('/users/me');
  await renderScreen(rider, 'Wallets');
  await screen.findByRole('button', {
    name: /^Unavailable account, Gridwork on .*5 credits/,
  });
  await navigate('Class', {classId});
  expect(await screen.findByText(/Your 4 credits are back/)).toBeOnTheScreen();
});

test('a trainer still sees who was booked on a cancelled class', async () => {
  const {trainer, classId} = await booking({inHours: 0.5});
  await trainer.post(`/classes/${classId}/cancel`);
  await renderScreen(trainer, 'Class', {classId});
  await screen.findByText('Lena');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a rider marked as attended cannot cancel, and a day-long class says when it ends', async () => {
  const {trainer, rider, seat, classId} = await booking({
    inHours: 0.5,
    durationMin: 1440,
  });
  await trainer.patch(`/classes/${classId}/registrations/${seat.id}`, {
    attended: true,
  });
  await renderScreen(rider, 'Class', {classId});
  await screen.findByText(/ until /);
  expect(
    screen.queryByRole('button', {name: 'Cancel registration'}),
  ).toBeNull();
});
