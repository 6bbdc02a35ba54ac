import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createAccount,
  currentRoute,
  navigate,
  network,
  renderScreen,
  willPick,
} from '../../../testing';

const press = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, {name}));
};
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const backAtTheList = () =>
  waitFor(() => expect(currentRoute().name).toBe('Horses'));

async function openEditor(fields) {
  const owner = await createAccount();
  const horse =
    fields &&
    (await owner.post('/horses', {name: 'Maple', sex: 'mare', ...fields}));
  await renderScreen(owner, 'HorsesTab');
  await screen.findByText(horse ? horse.name : 'Add your first horse');
  const open = () => navigate('HorseEditor', {horseId: horse?.id});
  const saved = () => owner.all(`/users/${owner.id}/horses`);
  return {owner, horse, open, saved};
}

test('shows each error at its field, then saves every field', async () => {
  const {open, saved} = await openEditor();
  await open();
  type('Height', '15.4');
  type('Birth year', '17');
  type('Microchip number', '123');
  await press('Save');

  await screen.findByText('Enter the horse’s name.');
  for (const message of [
    /Choose mare/,
    /A hand is 4 inches/,
    /year of birth in full/,
    /has 15 digits/,
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('15.4');

  type('Name', 'Juniper');
  await press('Mare', 'radio');
  type('Breed', 'kwpn');
  await press('Dutch Warmblood');
  type('Colour', 'Mealy dun');
  type('Birth year', '2017');
  type('Height', '15,2');
  await screen.findByText('15.2 hh · 157 cm');
  type('Story', 'Opens gates.');
  await press('Retired', 'radio');
  type('Registered name', 'Fernhollow Juniper');
  await press('4, Moderately thin', 'radio');
  type('Passport number (UELN)', '372 414 001234567');
  type('Microchip number', '985 101 045 012 345');
  await press('Save');

  await backAtTheList();
  expect(await saved()).toMatchObject([
    {
      name: 'Juniper',
      sex: 'mare',
      breed: 'Dutch Warmblood',
      colour: 'Mealy dun',
      birthYear: 2017,
      heightCm: 157,
      story: 'Opens gates.',
      status: 'retired',
      registeredName: 'Fernhollow Juniper',
      conditionScore: 4,
      passportNumber: '372414001234567',
      microchipNumber: '985101045012345',
    },
  ]);
});

test('a retry after a lost answer makes one horse, with what was corrected since', async () => {
  const {open, saved} = await openEditor();
  await open();
  await willPick();
  await press('Add a photo');
  await press(/library/i);
  fireEvent(
    await screen.findByLabelText(/Kept in view/),
    'accessibilityAction',
    {
      nativeEvent: {actionName: 'right'},
    },
  );
  type('Name', 'Mapel');
  await press('Mare', 'radio');

  network.loseAnswer('POST /horses');
  await press('Save');
  await screen.findByRole('button', {name: 'Retry'});
  type('Name', 'Maple');
  await press('Retry');

  await backAtTheList();
  expect(await saved()).toMatchObject([{name: 'Maple', photo: {focusX: 0.6}}]);
  expect(network.requests('POST /media')).toHaveLength(1);
});

test('says at the photo why the server refused it', async () => {
  const {open, saved} = await openEditor({});
  await open();
  await willPick([{bytes: Buffer.from('not a picture')}]);
  await press('Add a photo');
  await press(/library/i);
  await screen.findByLabelText(/Kept in view/);
  await press('Save');
  await screen.findByText(/JPEG or PNG/);

  await press('Remove photo');
  await press('Save');
  await backAtTheList();
  expect(await saved()).toMatchObject([{photo: null}]);
});

test('keeps what another phone changed, and asks before dropping what was typed', async () => {
  const {owner, horse, open, saved} = await openEditor({heightCm: 158});
  await owner.patch(`/horses/${horse.id}`, {colour: 'Liver chestnut'});
  const fresh = network.delayAnswer(`GET /horses/${horse.id}`);
  await open();
  type('Story', 'Opens gates.');
  fresh.release();
  await screen.findByDisplayValue('Liver chestnut');

  await press('Cancel');
  await press('Keep editing');
  await press('Save');

  await backAtTheList();
  expect(await saved()).toMatchObject([
    {colour: 'Liver chestnut', story: 'Opens gates.', heightCm: 158},
  ]);
});

test('saves only what was changed, even if it was changed back after a lost answer', async () => {
  const {owner, horse, open, saved} = await openEditor({colour: 'Bay'});
  await open();
  type('Colour', 'Dun');
  type('Height', '34');
  await press('34 in');
  const microchipNumber = '985101045012345';
  await owner.patch(`/horses/${horse.id}`, {microchipNumber});
  network.loseAnswer(`PATCH /horses/${horse.id}`);
  await press('Save');
  await screen.findByRole('button', {name: 'Retry'});
  type('Colour', 'Bay');
  await press('Retry');

  await backAtTheList();
  expect(await saved()).toMatchObject([
    {colour: 'Bay', heightCm: 86, microchipNumber},
  ]);
});

test('leaves without a question while nothing has changed', async () => {
  const {open} = await openEditor({birthYear: 2015, heightCm: 157});
  await open();
  await press('Cancel');
  await backAtTheList();
});

test('shows at the dam that she descends from this horse', async () => {
  const {owner, horse, open} = await openEditor({});
  const name = `Daughter of ${owner.handle}`;
  await owner.post('/pedigree', {name, sex: 'mare', damId: horse.pedigreeId});
  await open();
  await press(/^Dam:/);
  fireEvent.changeText(await screen.findByLabelText('Search by name'), name);
  await press(/Typed by you/);
  await screen.findByRole('button', {name: `Dam: ${name}`});
  await press('Save');

  expect(await screen.findByText(/its own ancestor/)).toBeOnTheScreen();
  expect(currentRoute().name).toBe('HorseEditor');
});

test('offers Sold in place of deleting, and deletes when asked again', async () => {
  const {open, saved} = await openEditor({});
  await open();
  await press('Delete horse');
  await screen.findByText(/Your posts and rides stay/);
  await press('Mark as sold');
  await backAtTheList();
  await screen.findByText('Past horses 1');
  expect(await saved()).toMatchObject([{status: 'sold'}]);

  await open();
  await press('Delete horse');
  await press('Delete for good');
  await screen.findByText('Add your first horse');
  expect(await saved()).toEqual([]);
});

test('a new horse that is linked to the base is sent with the parents chosen before', async () => {
  const {owner, horse} = await openEditor({});
  // This server has no base, so a typed entry is offered in its place.
  await owner.post('/pedigree', {name: 'Clover', sex: 'mare'});
  network.answerWith('GET /pedigree', await owner.get('/pedigree?q=Clover'));
  await navigate('HorseEditor', {parentId: horse.id});
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Clo');
  await press(/Find this horse$/);
  await press(/Clover/);
  await screen.findByText(/come from this entry/);
  const refusal = {code: 'invalid', field: 'damId', message: 'Too young.'};
  network.failWith('POST /horses', 400, refusal);
  await press('Save');
  await screen.findByText(/^Too young\. Remove the link/);
  expect(network.requests('POST /horses')[0].body.ownParents).toEqual({
    sireId: null,
    damId: horse.pedigreeId,
  });
});
