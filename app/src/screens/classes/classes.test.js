import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  announce,
  balanceOf,
  signUpPupil,
  signUpTrainer,
} from '../../../../server/testing/classes';
import {
  createAccount,
  currentRoute,
  network,
  renderScreen,
} from '../../../testing';
import {NetworkError} from '../../api';

const server = {signUp: createAccount};

const press = async (name, role = 'button') => {
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
};

async function yard(pupil) {
  const trainer = await signUpTrainer(server);
  return {
    trainer,
    rider: await signUpPupil(server, trainer, {displayName: 'Lena', ...pupil}),
  };
}

test('a class on a trainer’s profile can be followed and joined in one tap', async () => {
  const [trainer, rider] = [await signUpTrainer(server), await createAccount()];
  await announce(trainer, {priceCredits: 0});
  await renderScreen(rider, 'Profile', {userId: trainer.id});
  await press(/^Class: Gridwork/);
  await press('Follow and register');
  await screen.findByRole('button', {name: 'Cancel registration'});
  expect((await rider.get(`/users/${trainer.id}`)).following).toBe(true);
});

test('losing the last seat says so, and shows Full', async () => {
  const {trainer, rider} = await yard();
  const quicker = await signUpPupil(server, trainer);
  const {id} = await announce(trainer, {capacity: 1});
  await renderScreen(rider, 'Class', {classId: id});
  await screen.findByRole('button', {name: 'Register'});
  await quicker.post(`/classes/${id}/register`);
  await press('Register');
  await screen.findByText('This class is full.');
  expect(await screen.findByRole('button', {name: 'Full'})).toBeDisabled();
});

test('buying again after a lost answer says that the first pack stands, then buys a second', async () => {
  const {trainer, rider} = await yard({credits: 0});
  await renderScreen(rider, 'Wallet', {trainerId: trainer.id});
  network.loseAnswer(`POST /wallets/${trainer.id}/purchases`);
  await press(/^5 credits for/);
  await press(/^Pay/);
  await screen.findByText(new NetworkError().message);
  await press(/^5 credits for/);
  await press(/^Pay/);
  await screen.findByText(/earlier order did arrive/);
  await screen.findByText(/^£90 by card/);
  expect(screen.queryByText('5 credits added.')).toBeNull();
  expect(await balanceOf(rider, trainer)).toBe(5);

  await press(/^5 credits for/);
  await press(/^Pay/);
  await screen.findByText('5 credits added.');
  expect(await balanceOf(rider, trainer)).toBe(10);
});

test('a price raised while the question is open is shown, not charged', async () => {
  const {trainer, rider} = await yard({credits: 0});
  await renderScreen(rider, 'Wallet', {trainerId: trainer.id});
  await press('5 credits for £90');
  await trainer.put('/credit-packs', {
    currency: 'GBP',
    packs: [{credits: 5, priceMinor: 12000}],
  });
  await press('Pay £90');
  await screen.findByText(/price of this pack has changed/);
  await screen.findByRole('button', {name: '5 credits for £120'});
  expect(await balanceOf(rider, trainer)).toBe(0);
});

test('a refund promised by a slow clock is not lost without a second question', async () => {
  const {trainer, rider} = await yard();
  const {id} = await announce(trainer, {inHours: 23.99});
  await rider.post(`/classes/${id}/register`);
  await renderScreen(rider, 'Class', {classId: id});
  const cancel = await screen.findByRole('button', {
    name: 'Cancel registration',
  });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 600_000);
  fireEvent.press(cancel);
  clock.mockRestore();
  await press('Give up seat');
  await screen.findByText(/you won’t get your 2 credits back/);
  expect((await rider.get(`/classes/${id}`)).registration.status).toBe(
    'registered',
  );
  await press('Cancel without refund');
  await screen.findByRole('button', {name: 'Register'});
});

test('a pack sold in person meanwhile leads back to the class, ready to register', async () => {
  const {trainer, rider} = await yard({credits: 0});
  const {id} = await announce(trainer);
  await renderScreen(rider, 'Class', {classId: id});
  await screen.findByRole('button', {name: 'Buy credits to register'});
  await trainer.post('/credit-sales', {handle: rider.handle, credits: 5});
  await press('Buy credits to register');
  await screen.findByRole('button', {name: 'Register'});
  await waitFor(() => expect(currentRoute().name).toBe('Class'));
});

async function beginSale(trainer) {
  await renderScreen(trainer, 'Pupils');
  await press(/^Lena/);
}

test('a sale changed after a lost answer is not recorded twice unawares', async () => {
  const {trainer, rider} = await yard();
  await beginSale(trainer);
  network.loseAnswer('POST /credit-sales');
  await press('Add 5 credits');
  await screen.findByText(new NetworkError().message);
  await press('10', 'radio');
  await press('Add 10 credits');
  await screen.findByText(/earlier try did go through/);
  expect(await balanceOf(rider, trainer)).toBe(10);

  await press('Add 10 credits');
  await screen.findByText('20 credits');
  expect(await balanceOf(rider, trainer)).toBe(20);
});

test('a sale whose rider has booked meanwhile is not undone, and says why', async () => {
  const {trainer, rider} = await yard();
  await renderScreen(trainer, 'CreditSales');
  await press('Undo the sale to Lena');
  await rider.post(`/classes/${(await announce(trainer)).id}/register`);
  await press('Undo sale');
  await screen.findByText(/has booked a class since/);
  expect(await balanceOf(rider, trainer)).toBe(3);
});

test('a class’s price raised on an open screen is shown, not charged', async () => {
  const {trainer, rider} = await yard();
  const {id} = await announce(trainer);
  await renderScreen(rider, 'Class', {classId: id});
  await screen.findByRole('button', {name: 'Register'});
  await trainer.patch(`/classes/${id}`, {priceCredits: 4});
  await press('Register');
  await screen.findByText(/price of this class has changed/);
  await screen.findByText(/^4/);
  expect(await balanceOf(rider, trainer)).toBe(5);
});

test('a trainer marks attendance', async () => {
  const {trainer, rider} = await yard();
  const {id} = await announce(trainer, {inHours: 0.5});
  await rider.post(`/classes/${id}/register`);
  await renderScreen(trainer, 'Class', {classId: id});
  await press('Lena attended', 'checkbox');
  await screen.findByRole('checkbox', {name: 'Lena attended', checked: true});
  expect((await rider.get(`/classes/${id}`)).registration.status).toBe(
    'attended',
  );
});

test.each([
  ['rider', /You have 5 unspent credits/],
  ['trainer', /Riders hold 5 unspent credits/],
])('a %s is told of unspent credits before deleting', async (side, warning) => {
  await renderScreen((await yard())[side], 'Settings');
  await press(/^Delete account/);
  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

test('a member leaves a group', async () => {
  const [centre, rider] = [
    await createAccount({type: 'centre'}),
    await createAccount(),
  ];
  const {id} = await centre.post('/groups', {name: 'Liveries'});
  await centre.post(`/groups/${id}/members`, {handle: rider.handle});
  await renderScreen(rider, 'Groups');
  await press(/^Liveries/);
  await press('Leave');
  await press('Leave group');
  await waitFor(() => expect(currentRoute().name).toBe('Groups'));
  await screen.findByText('No groups yet');
});
