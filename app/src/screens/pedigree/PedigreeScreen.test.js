import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createAccount,
  currentRoute,
  network,
  renderScreen,
} from '../../../testing';

const press = async name => {
  fireEvent.press(await screen.findByRole('button', {name}));
};
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function breeder() {
  const account = await createAccount();
  const add = async (name, sex, fields) =>
    (await account.post('/pedigree', {name, sex, ...fields})).id;
  return {account, add};
}

test('marks a repeat, gives the coefficient, and walks on from the fourth generation', async () => {
  const {add} = await breeder();
  const line = async (first, ...rest) =>
    rest.length ? add(first, 'stallion', {sireId: await line(...rest)}) : first;
  const harrier = await add('Harrier', 'stallion');
  const pedigreeId = await add('Juniper', 'mare', {
    sireId: await line('Rebel', 'Ranger', harrier),
    damId: await add('Clover', 'mare', {
      sireId: await line('Piper', 'Pride', harrier),
    }),
  });
  await renderScreen(await createAccount(), 'Pedigree', {pedigreeId});

  await screen.findByText('1.56');
  expect(
    screen.getByText('Harrier is on both sides. Gaps may hide more.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('×2')).toHaveLength(2);
  expect(screen.getAllByText('Unknown')).toHaveLength(7);
  // Someone else typed these, so there is nothing to edit or fill in.
  expect(screen.queryByRole('button', {name: /Edit|, Add/})).toBeNull();

  await press(/^Damsire’s sire’s sire: Harrier/);
  await screen.findByText('Parents of Pride');
  fireEvent.press(screen.getAllByRole('button', {name: 'Harrier'}).at(-1));
  await waitFor(() =>
    expect(currentRoute().params).toEqual({pedigreeId: harrier}),
  );
});

test('fills an Unknown slot by hand, once, through a wrong year and a failed link', async () => {
  const {account, add} = await breeder();
  const pedigreeId = await add('Juniper', 'mare', {birthYear: 2017});
  await renderScreen(account, 'Pedigree', {pedigreeId});
  const name = `Rebel ${account.handle}`;

  await press('Sire: Unknown, Add');
  await type('Search by name', name);
  await press(`Enter “${name}” by hand`);
  await type('Birth year', '2020');
  await press('Add sire');
  await screen.findByText(/A sire is older than the foal/);
  expect(network.requests('POST /pedigree')).toEqual([]);

  await type('Birth year', '2006');
  network.failWith(`PATCH /pedigree/${pedigreeId}`, 503);
  await press('Add sire');
  await screen.findByText('A fault.');
  await press('Add sire');

  await screen.findByRole('button', {name: `Sire: ${name}, 2006`});
  await screen.findByRole('button', {name: 'Sire’s dam: Unknown, Add'});
  const found = await account.all(`/pedigree?q=${name}`);
  expect(found.filter(entry => entry.name === name)).toHaveLength(1);
});

test('lets the creator correct a typed entry, and delete it', async () => {
  const {account, add} = await breeder();
  const pedigreeId = await add('Clovr', 'mare');
  await renderScreen(account, 'Pedigree', {pedigreeId});

  await press('Edit');
  await type('Name', 'Clover');
  await press('Close');
  await press('Keep editing');
  await press('Save ancestor');
  await screen.findByText('Clover’s pedigree');

  await press('Delete this entry');
  await press('Delete');
  await waitFor(() => expect(currentRoute().name).toBe('Feed'));
  await expect(account.get(`/pedigree/${pedigreeId}`)).rejects.toThrow(/404/);
});

test('says why a deleted horse with foals is still there, and saves only what is edited', async () => {
  const {account, add} = await breeder();
  const {id, pedigreeId} = await account.post('/horses', {
    name: 'Clovr',
    sex: 'mare',
  });
  await add('Foal', 'mare', {damId: pedigreeId});
  await account.delete(`/horses/${id}`);
  await renderScreen(account, 'Pedigree', {pedigreeId});

  await screen.findByText(/You deleted this horse/);
  expect(screen.queryByRole('button', {name: 'Delete this entry'})).toBeNull();

  await press('Edit');
  await type('Name', 'Clover');
  await account.patch(`/pedigree/${pedigreeId}`, {country: 'IRL'});
  await press('Save ancestor');
  await screen.findByText('Clover’s pedigree');
  expect((await account.get(`/pedigree/${pedigreeId}`)).country).toBe('IRL');
});
