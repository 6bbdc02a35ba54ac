import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {Linking} from 'react-native';
import {
  createAccount,
  files,
  navigate,
  network,
  renderApp,
  renderScreen,
  restartApp,
  storedValues,
  willPick,
} from '../../../testing';

const VET = {role: 'Vet', name: 'Ann Hale', phone: '+44 (0)1632 960123'};

// Not awaited: a handler that opens a menu resolves only once that is answered.
async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', {name})).at(-1));
}

const type = async (label, text) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);

const isStored = text =>
  waitFor(() => expect(JSON.stringify([...storedValues])).toContain(text));

const cardPath = ({id}) => `/horses/${id}/care-card`;

async function yard() {
  const owner = await createAccount();
  const horse = await owner.post('/horses', {name: 'Maple', sex: 'mare'});
  return {owner, horse, horseId: horse.id};
}

test('a card that was never opened opens offline, and its vet dials', async () => {
  const {owner, horse, horseId} = await yard();
  await owner.put(cardPath(horse), {feed: 'Soaked hay', contacts: [VET]});
  await renderApp(owner);
  await isStored('Soaked hay');
  await isStored('Maple');
  await network.setOnline(false);
  await restartApp();
  await navigate('HorseDetail', {horseId});
  await press('Care card');
  await screen.findByText('Soaked hay');
  Linking.openURL.mockResolvedValueOnce();
  await press(/^Call Ann Hale/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+441632960123');
});

test('a card that could not be checked says so, and one not on the phone is not called empty', async () => {
  const {owner, horse, horseId} = await yard();
  await renderApp(owner);
  await navigate('HorseDetail', {horseId});
  await isStored('careCards');
  await owner.put(cardPath(horse), {medication: 'One sachet'});
  const answer = network.delayAnswer(/care-card$/);
  await press('Care card');
  await answer.arrived;
  expect(screen.queryByText('No care card yet')).toBeNull();
  answer.release();
  await isStored('One sachet');

  await restartApp();
  await navigate('HorseDetail', {horseId});
  network.failWith(/care-card$/, 429);
  await press('Care card');
  await screen.findByText(/may be out of date/);
  expect(screen.getByText('One sachet')).toBeTruthy();
  // No sooner: the start refreshes the phone's copy, and would bring this.
  await owner.put(cardPath(horse), {medication: 'Two sachets'});
  await press('Retry');
  await screen.findByText('Two sachets');
  expect(screen.queryByText(/may be out of date/)).toBeNull();
});

test('an edit from another phone joins the form, and neither is lost', async () => {
  const {owner, horse, horseId} = await yard();
  await renderScreen(owner, 'CareCardEditor', {horseId});
  await type('Medication', 'Danilon');
  await type('Feed', 'Soaked hay');
  const theirs = {medication: 'Bute', warnings: 'Kicks', contacts: [VET]};
  await owner.put(cardPath(horse), theirs);
  await press('Save');
  await screen.findByText(/changed on another phone/);
  expect(screen.getByDisplayValue('Ann Hale')).toBeTruthy();
  expect(await owner.get(cardPath(horse))).toMatchObject(theirs);
  await press('Save');
  await screen.findByText('Care card saved');
  expect(await owner.get(cardPath(horse))).toEqual({
    ...theirs,
    medication: 'Bute\n\nDanilon',
    feed: 'Soaked hay',
  });
});

test('a card leaves the phone of a sharer whose share has ended', async () => {
  const {owner, horse, horseId} = await yard();
  const sharer = await createAccount();
  await owner.put(cardPath(horse), {feed: 'Soaked hay'});
  await owner.post(`/horses/${horseId}/sharers`, {handle: sharer.handle});
  await sharer.put(`/horses/${horseId}/sharers/me`);
  await renderScreen(sharer, 'HorseDetail', {horseId});
  await press('Care card');
  await screen.findByText('Soaked hay');
  expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
  await isStored('Soaked hay');
  await owner.delete(`/horses/${horseId}/sharers/${sharer.id}`);
  await waitFor(() =>
    expect(JSON.stringify([...storedValues])).not.toContain('Soaked hay'),
  );
});

test('contacts are copied from another horse, and a bad number is named', async () => {
  const {owner, horse, horseId} = await yard();
  const other = await owner.post('/horses', {name: 'Pip', sex: 'gelding'});
  await owner.put(cardPath(other), {feed: 'Not copied', contacts: [VET]});
  await renderScreen(owner, 'HorseDetail', {horseId});
  await press('Care card');
  await press('Write the care card');
  await press('Copy from another horse');
  await press(/^Pip/);
  await screen.findByDisplayValue('Ann Hale');
  expect(screen.queryByText('Copy from another horse')).toBeNull();
  await press('Add a contact');
  await type('Name', 'Tom');
  await type('Phone', 'ask Ann');
  await press('Save');
  await screen.findByText(/^Enter a phone number/);
  await type('Phone', '07700 900461');
  await press('Save');
  await screen.findByText('Care card saved');
  expect(await owner.get(cardPath(horse))).toMatchObject({
    feed: '',
    contacts: [VET, {role: '', name: 'Tom', phone: '07700 900461'}],
  });
});

test('“Born today” sets the year too', async () => {
  const {owner, horseId} = await yard();
  await renderScreen(owner, 'HorseEditor', {horseId});
  await press('Born today');
  await screen.findByDisplayValue(String(new Date().getFullYear()));
  await press('Save');
  await waitFor(async () =>
    expect(await owner.get(`/horses/${horseId}`)).toMatchObject({
      birthMonth: new Date().getMonth() + 1,
    }),
  );
});

async function openVisit(fields) {
  const {owner, horseId} = await yard();
  const {id, scheduledAt} = await owner.post(`/horses/${horseId}/events`, {
    kind: 'farrier',
    title: 'Abscess',
    startAt: addDays(Date.now(), -2).toISOString(),
    durationMin: 30,
    ...fields,
  });
  const params = {horseId, opened: {id, scheduledAt}};
  await renderScreen(owner, 'HorseDetail', params);
  const expectPhotos = counts =>
    waitFor(async () => {
      const records = await owner.all(`/horses/${horseId}/records`);
      expect(records.map(each => each.attachmentUrls.length)).toEqual(counts);
    });
  return {owner, horseId, params, expectPhotos};
}

async function addPhotos(pictures) {
  await willPick(pictures);
  await press('Add photos');
  await press('Choose from library');
}

const keptFiles = () =>
  [...files.keys()].filter(path => path.startsWith('/documents/'));

test('photos ticked offline wait through a restart and a lost answer', async () => {
  const {params, expectPhotos} = await openVisit();
  await isStored('Abscess');
  await network.setOnline(false);
  await press('Mark done');
  await addPhotos([{}, {}]);
  await screen.findByText('2 of 6');
  await press('Mark done');
  await screen.findByText('Marked done');
  expect(keptFiles()).toHaveLength(2);

  await restartApp();
  await navigate('HorseDetail', params);
  expect(await screen.findAllByText('Waiting')).toHaveLength(2);
  network.loseAnswer('POST /ticks');
  await network.setOnline(true);
  await expectPhotos([2]);
  await screen.findByRole('button', {name: 'Remove photo 2'});
  await waitFor(() => expect(keptFiles()).toEqual([]));
});

test('photos are added later, and one is removed after a question', async () => {
  const {expectPhotos} = await openVisit({done: true});
  await addPhotos([{}]);
  await screen.findByRole('button', {name: 'Remove photo 1'});
  await network.setOnline(false);
  await addPhotos([{}]);
  await screen.findByText('2 of 6');
  await network.setOnline(true);
  await press('Remove photo 2');
  await expectPhotos([2]);
  await press('Remove');
  await expectPhotos([1]);
});

test('a tick whose photo is refused can be sent without it', async () => {
  const {expectPhotos} = await openVisit();
  await press('Mark done');
  await addPhotos([{bytes: Buffer.from('not a picture')}]);
  await screen.findByText('1 of 6');
  await press('Mark done');
  await press('Send without photos');
  await expectPhotos([0]);
  await waitFor(() => expect(keptFiles()).toEqual([]));
});

test('a follow-up is of the visit’s kind, two weeks after it', async () => {
  const {owner, horseId} = await openVisit({done: true});
  await press('Plan a follow-up');
  await press('Save');
  await screen.findByText(/^Saved/);
  const [next] = (await owner.get(`/horses/${horseId}/events`)).items;
  expect(next).toMatchObject({
    kind: 'farrier',
    title: 'Follow-up: Abscess',
    repeatWeeks: null,
  });
  expect(new Date(next.startAt).toDateString()).toBe(
    addDays(Date.now(), 12).toDateString(),
  );
});
