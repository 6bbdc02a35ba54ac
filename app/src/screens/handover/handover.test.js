import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {handOver, offerTo} from '../../../../server/testing/handovers';
import {
  createAccount,
  currentRoute,
  network,
  renderScreen,
} from '../../../testing';

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

let seller;
let buyer;
let horse;
beforeEach(async () => {
  [seller, buyer] = [await createAccount(), await createAccount()];
  horse = await seller.post('/horses', {
    name: 'Acorn',
    sex: 'gelding',
    birthYear: 2018,
  });
});

test('an offer whose answer was lost is made once', async () => {
  await renderScreen(seller, 'Handover', {horseId: horse.id});
  fireEvent.changeText(await screen.findByLabelText('New owner'), buyer.handle);
  await press('Don’t send', 'radio');
  network.loseAnswer(`POST /horses/${horse.id}/handover`);
  await press('Offer');
  await press('Retry');
  await screen.findByText(`Offered to @${buyer.handle}`);
  expect(await buyer.all('/activity')).toHaveLength(1);
});

test('an acceptance whose answer was lost still ends with the horse', async () => {
  await offerTo(seller, buyer, horse);
  await renderScreen(buyer, 'Activity');
  network.loseAnswer(`POST /horses/${horse.id}/handover/accept`);
  await press('Accept Acorn');
  fireEvent.press(await screen.findByLabelText('Accept'));
  await screen.findByText('Acorn is yours');
  expect(currentRoute().name).toBe('HorseDetail');
});

test('a waiting post is sent without the tag of a horse that has since gone', async () => {
  await renderScreen(seller, 'Compose', {horseId: horse.id});
  fireEvent.changeText(await screen.findByLabelText('Post text'), 'Last hack');
  await network.setOnline(false);
  await press('Publish');
  await screen.findByText('Waiting to send');
  await act(() => handOver(seller, buyer, horse));
  await network.setOnline(true);
  await screen.findByLabelText('Posted. View your post');
  expect(await seller.all(`/users/${seller.id}/posts`)).toMatchObject([
    {horseIds: []},
  ]);
});

test('Edit warns that it takes an old post off the horse’s page', async () => {
  const {id} = await seller.post('/posts', {
    text: 'Weaned',
    horseIds: [horse.id],
  });
  await handOver(seller, buyer, horse);
  await renderScreen(seller, 'Post', {postId: id});
  await press(/^Options for .* post/);
  expect(
    await screen.findByText('Saving takes it off Acorn’s page'),
  ).toBeOnTheScreen();
});

test('a plan for a horse that has gone can be read, and not saved', async () => {
  const chat = await seller.post('/ai/threads', {
    adviser: 'coach',
    horseId: horse.id,
  });
  await seller.post(`/ai/threads/${chat.id}/messages`, {
    text: 'Plan his month.',
  });
  await waitFor(async () =>
    expect((await seller.get(`/ai/threads/${chat.id}`)).pending).toBe(false),
  );
  await handOver(seller, buyer, horse);
  await renderScreen(seller, 'Chat', {adviser: 'coach', threadId: chat.id});
  await screen.findByText(/^\d+ sessions/);
  expect(screen.queryByText('Save to schedule')).toBeNull();
});
