import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {
  createAccount,
  currentRoute,
  navigate,
  network,
  renderApp,
  renderScreen,
  renderSignedIn,
  restartApp,
  storedValues,
} from '../../../testing';
import {CareRow} from '../../components/calendar/CareRow';

const noonIn = days =>
  new Date(addDays(startOfDay(Date.now()), days).setHours(12)).toISOString();

const press = async (name, role = 'button') => {
  fireEvent.press((await screen.findAllByRole(role, {name}))[0]);
};
const type = (label, text) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);

async function yard(...names) {
  const owner = await createAccount();
  const horses = [];
  for (const name of names) {
    const {id} = await owner.post('/horses', {name, sex: 'gelding'});
    const path = `/horses/${id}/events`;
    horses.push({
      id,
      add: fields =>
        owner.post(path, {
          kind: 'farrier',
          title: 'Front shoes',
          startAt: noonIn(3),
          durationMin: 60,
          ...fields,
        }),
      list: async () => (await owner.get(`${path}?from=${noonIn(-60)}`)).items,
    });
  }
  const open = () =>
    renderScreen(owner, 'HorseDetail', {horseId: horses[0].id});
  return {owner, horses, horse: horses[0], open};
}

test('a care row says what is due and when', async () => {
  const items = [
    ['farrier', 'Front shoes', 3, 'Farrier in 3 days'],
    ['vet', 'Worm count', -2, 'Worm count 2 days overdue'],
    ['vet', 'Dentist', 21, 'Dentist in 3 weeks'],
    ['vet', 'A title that would fill the line', 1, 'Vet tomorrow'],
  ];
  await renderSignedIn(
    await createAccount(),
    items.map(([kind, title, days]) => (
      <CareRow key={title} item={{kind, title, startAt: noonIn(days)}} />
    )),
  );
  items.forEach(item => expect(screen.getByText(item[3])).toBeOnTheScreen());
});

test('a preset makes one visit for two horses, once, despite a lost answer', async () => {
  const {horses, open} = await yard('Sterling', 'Bracken');
  await open();
  await press('Vaccination');
  await press('Bracken', 'checkbox');
  network.loseAnswer(`POST /horses/${horses[0].id}/events`);
  await press('Save');
  await screen.findByText(/connection|reach/i);
  await press('Save');

  await screen.findAllByText(/Every year · With Bracken/);
  const yearly = (await horses[1].list()).map(each => each.repeatWeeks);
  expect(yearly).toEqual([52]);
});

test('one tap books the farrier for the whole yard', async () => {
  const {horses, open} = await yard('Sterling', 'Bracken', 'Conker', 'Pip');
  await open();
  await press('Shoeing');
  await press('All 3', 'checkbox');
  await press('Conker', 'checkbox');
  await press('Save');

  await screen.findAllByText(/With Bracken and Pip/);
  expect(await horses[2].list()).toEqual([]);
});

test('the editor shows problems at their fields and asks before discarding', async () => {
  const {horse, open} = await yard('Sterling');
  await open();
  await press('Add event');
  fireEvent.press((await screen.findAllByRole('radio', {name: 'Other'}))[1]);
  type('Weeks between', '60');
  await press('Save');
  await screen.findByText('Give the event a title.');
  await screen.findByText('Enter a whole number from 1 to 52.');

  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByDisplayValue('60')).toBeOnTheScreen();
  expect(await horse.list()).toEqual([]);
});

test('skipping can be undone, and a failed change leaves the sheet open', async () => {
  const {horse, open} = await yard('Sterling');
  await horse.add({repeatWeeks: 6});
  await open();
  await press(/^Next event/);
  network.failWith(/^PATCH/, 503, {code: 'down', message: 'Try again soon.'});
  await press('Skip this one');
  await screen.findByText('Try again soon.');

  await press('Skip this one');
  await screen.findByRole('button', {name: 'Undo'});
  expect((await horse.list())[0].skipped).toBe(true);
  await press('Undo');
  await waitFor(async () =>
    expect((await horse.list())[0].skipped).toBe(false),
  );
});

test('editing a series from the sheet keeps the visit that was done', async () => {
  const {horse, open} = await yard('Sterling');
  await horse.add({startAt: noonIn(-20), repeatWeeks: 6, done: true});
  await open();
  await press(/^Next event/);
  await press('Edit event');
  await screen.findByDisplayValue('Front shoes');
  type('Title', 'Full set');
  await press('Save');
  await waitFor(() => expect(currentRoute().name).toBe('HorseDetail'));

  await press('History and notes');
  await screen.findByRole('button', {name: /^Front shoes.*Done$/});
  const titles = (await horse.list()).map(({title}) => title);
  expect(titles.slice(0, 2)).toEqual(['Front shoes', 'Full set']);
});

test('a whole series is deleted only after a confirmation', async () => {
  const {horse, open} = await yard('Sterling');
  await horse.add({repeatWeeks: 6, timeZone: 'Pacific/Chatham'});
  await open();
  await press(/^Next event/);
  await screen.findByText(/in Chatham$/);
  await press('Delete event');
  await press(/^Delete the whole series/);
  await screen.findByText('Delete “Front shoes”?');
  expect(await horse.list()).not.toEqual([]);
  await press('Delete');
  await screen.findByText('Start with routine care');
  expect(await horse.list()).toEqual([]);
});

test('calendars never opened can be read offline, and only changed ones are fetched again', async () => {
  const {owner, horses} = await yard('Sterling', 'Bracken', 'Conker');
  const [sterling, bracken] = horses;
  await sterling.add();
  await bracken.add();
  const isStored = text =>
    waitFor(async () =>
      expect(JSON.stringify([...storedValues])).toContain(text),
    );
  await renderApp(owner);
  await isStored('withHorseIds');

  await bracken.add({title: 'Pole work', kind: 'training', repeatWeeks: 4});
  await restartApp();
  await isStored('Pole work');
  expect(
    network
      .requests('GET /calendars')
      .map(({url}) => new URL(url).searchParams.get('horseIds')),
  ).toEqual([`${sterling.id},${bracken.id}`, bracken.id]);

  await network.setOnline(false);
  await restartApp();
  await navigate('HorseDetail', {horseId: bracken.id});
  expect((await screen.findAllByText('Pole work')).length).toBeGreaterThan(3);
  await press('Conker', 'radio');
  await screen.findByText('Nothing planned');
});
