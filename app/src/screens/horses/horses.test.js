import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createAccount,
  currentRoute,
  navigate,
  network,
  renderApp,
  renderScreen,
  restartApp,
} from '../../../testing';
import {horseDescription, horseFacts} from '../../components/horses/horseFacts';

const thisYear = new Date().getFullYear();

const press = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, {name}));
};

async function yard(...horses) {
  const owner = await createAccount();
  const added = [];
  for (const horse of horses) {
    added.push(await owner.post('/horses', {sex: 'mare', ...horse}));
  }
  return [owner, ...added];
}

test.each([
  [{sex: 'mare'}, 'Mare', 'Mare'],
  [{sex: 'mare', birthYear: thisYear}, 'Filly · Foal', 'Filly'],
  [
    {sex: 'stallion', breed: 'Fell', birthYear: thisYear - 1},
    'Fell · Colt · 1 yr',
    'Fell colt',
  ],
  [
    {sex: 'gelding', colour: 'Bay', birthYear: 1990, status: 'deceased'},
    'Gelding · Born 1990',
    'Bay gelding',
  ],
])('words %j', (horse, facts, description) => {
  expect(horseFacts(horse).replaceAll('\u00a0', ' ')).toBe(facts);
  expect(horseDescription(horse)).toBe(description);
});

describe('the Horses tab', () => {
  test('finds one among many by any fact, and filters by sex and overdue care', async () => {
    const [owner, soley] = await yard(
      {name: 'Sóley', breed: 'Icelandic'},
      {name: 'Conker', sex: 'gelding', colour: 'Bay'},
      ...['A', 'B', 'C', 'D', 'E'].map(letter => ({name: `Filler ${letter}`})),
    );
    await owner.post(`/horses/${soley.id}/events`, {
      kind: 'vet',
      title: 'Worm count',
      startAt: new Date(Date.now() - 3 * 86_400_000).toISOString(),
      durationMin: 15,
    });
    await renderScreen(owner, 'HorsesTab');
    const search = await screen.findByLabelText('Search your horses');
    const shown = () =>
      ['Sóley', 'Conker', 'Filler A'].filter(name => screen.queryByText(name));

    fireEvent.changeText(search, 'icel soley');
    expect(shown()).toEqual(['Sóley']);
    fireEvent.changeText(search, 'zebra');
    await press('Show all horses');
    expect(shown()).toHaveLength(3);
    await press('Geldings 1', 'radio');
    expect(shown()).toEqual(['Conker']);
    await press('Overdue 1', 'radio');
    expect(shown()).toEqual(['Sóley']);
  });

  test('reorders without dragging, and keeps the order through a failed save', async () => {
    const [owner] = await yard(
      {name: 'Sold one', status: 'sold'},
      {name: 'Maple'},
      {name: 'Ash'},
      {name: 'Rowan'},
    );
    await renderScreen(owner, 'HorsesTab');
    await press('Reorder horses');
    await press('Sort A to Z');
    await press('Rowan, 3 of 3');
    await press('Move to the top');
    await screen.findByRole('button', {name: 'Rowan, 1 of 3'});

    network.failWith('PUT /horses/order', 503);
    await press('Save');
    await screen.findByText('A fault.');
    await press('Save');

    await waitFor(() => expect(currentRoute().name).toBe('Horses'));
    const saved = await owner.all(`/users/${owner.id}/horses`);
    expect(saved.map(({name}) => name)).toEqual([
      'Rowan',
      'Ash',
      'Maple',
      'Sold one',
    ]);
  });

  test('shows your horses and their pages after a restart with no signal', async () => {
    const [owner, maple] = await yard(
      {name: 'Maple', story: 'Opens gates.'},
      {name: 'Skuggi', status: 'sold'},
    );
    await renderScreen(owner, 'HorsesTab');
    await screen.findByText('Maple');
    await network.setOnline(false);
    await restartApp();

    await navigate('HorsesTab');
    expect(await screen.findByText('Past horses 1')).toBeOnTheScreen();
    expect(screen.getByText(/Showing what’s saved/)).toBeOnTheScreen();
    await navigate('Horse', {horseId: maple.id});
    expect(await screen.findByText('Opens gates.')).toBeOnTheScreen();
  });
});

describe('the public page', () => {
  test('opens at once with what the Family list knew', async () => {
    const [owner, dam] = await yard({name: 'Clover', story: 'A kind mare.'});
    const foal = await owner.post('/horses', {
      name: 'Pip',
      sex: 'gelding',
      damId: dam.pedigreeId,
    });
    await renderScreen(await createAccount(), 'Horse', {horseId: foal.id});
    await press('Family', 'tab');
    await screen.findByText('Parents');

    network.delayAnswer(`GET /horses/${dam.id}`);
    await press(/^Clover/);
    expect(screen.getByText('A kind mare.')).toBeOnTheScreen();
    await press('Family', 'tab');
    await screen.findByText(/^Son/);
  });

  test('opens at once with the name on a post’s tag', async () => {
    const [owner, maple] = await yard({name: 'Maple'});
    await owner.post('/posts', {text: 'Hacking', horseIds: [maple.id]});
    const follower = await createAccount();
    await follower.put(`/users/${owner.id}/follow`);
    await renderApp(follower);

    network.delayAnswer(`GET /horses/${maple.id}`);
    await press(/Maple/, 'link');
    expect(screen.getByRole('heading', {name: 'Maple'})).toBeOnTheScreen();
  });

  test('shows the owner what a visitor sees, and nothing private', async () => {
    const microchipNumber = '985101045012345';
    const [owner, maple] = await yard({
      name: 'Maple',
      heightCm: 157,
      microchipNumber,
    });
    await renderScreen(owner, 'Horse', {horseId: maple.id});

    await screen.findByText('This is what visitors see.');
    await press('Pedigree', 'tab');
    await screen.findByText('No parents are recorded.');
    expect(screen.getAllByText('Unknown')).toHaveLength(2);
    expect(screen.queryByRole('button', {name: /^Sire/})).toBeNull();
    expect(screen.queryByText(new RegExp(microchipNumber))).toBeNull();

    await press('Ask about pedigree');
    expect(currentRoute()).toMatchObject({
      name: 'Chat',
      params: {adviser: 'pedigree', horseId: maple.id},
    });
  });

  test('offers Retry after a fault, and says when the horse has gone', async () => {
    const [owner, maple] = await yard({name: 'Maple'});
    await renderApp(await createAccount());
    network.failWith(`GET /horses/${maple.id}`, 429);
    await navigate('Horse', {horseId: maple.id});
    await screen.findByText('That didn’t load');

    await act(() => owner.delete(`/horses/${maple.id}`));
    await press('Retry');
    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});
