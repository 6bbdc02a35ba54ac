import {fireEvent, screen} from '@testing-library/react-native';
import {
  createAccount,
  currentRoute,
  network,
  renderScreen,
  willPick,
} from '../../../testing';

const QUESTION = /^POST \/ai\/threads\/\d+\/messages$/;

const press = async name => {
  fireEvent.press(await screen.findByRole('button', {name}));
};

const currentChat = owner =>
  owner.get(`/ai/threads/${currentRoute().params.threadId}`);

test('an X-ray from the camera is sent once, though the answer was lost', async () => {
  const owner = await createAccount();
  await renderScreen(owner, 'Chat', {adviser: 'vet', draft: 'Near fore'});
  await screen.findByText(/^Add a horse/);
  await willPick([{colour: '#444'}], 'camera');
  await press('Attach X-ray');
  await press(/^Take/);
  await screen.findByText('X-ray attached');
  await screen.findByText(/can’t read X-rays on this server/);
  expect(network.requests('POST /media')).toHaveLength(0);

  network.loseAnswer(QUESTION);
  await press('Send');
  await screen.findByText(/Can’t reach the server/);
  expect(screen.getByDisplayValue('Near fore')).toBeTruthy();

  await press('Send');
  await screen.findByDisplayValue('');
  await screen.findByText(/I cannot read images/);
  expect(network.requests('POST /media')).toHaveLength(1);
  expect((await currentChat(owner)).messages).toMatchObject([
    {text: 'Near fore', imageUrl: expect.any(String)},
    {role: 'assistant'},
  ]);
});

test('a plan that the horse is no longer fit for says so, and stays unsaved', async () => {
  const owner = await createAccount();
  const horse = await owner.post('/horses', {
    name: 'Maple',
    sex: 'mare',
    conditionScore: 5,
  });
  await renderScreen(owner, 'Chat', {adviser: 'coach', draft: 'A plan'});
  fireEvent.press(await screen.findByRole('radio', {name: 'Sound'}));
  await press('Send');
  await screen.findByText('Proposed plan');

  await owner.patch(`/horses/${horse.id}`, {conditionScore: 2});
  await press('Save to schedule');
  await screen.findByText(/now calls for lighter work/);
  expect((await currentChat(owner)).messages.at(-1).saved).toBe(false);
});

test('Breeding offers only the mares that are still kept', async () => {
  const owner = await createAccount();
  await owner.post('/horses', {name: 'Conker', sex: 'gelding'});
  await owner.post('/horses', {name: 'Biscuit', sex: 'mare', status: 'sold'});
  await owner.post('/horses', {name: 'Maple', sex: 'mare'});
  await renderScreen(owner, 'Chat', {adviser: 'breeding'});
  expect(await screen.findByRole('radio', {name: 'Maple'})).toBeChecked();
  expect(screen.queryByText(/Conker|Biscuit/)).toBeNull();
});
