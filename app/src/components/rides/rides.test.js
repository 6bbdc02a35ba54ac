import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {rideOf, trotNorth} from '../../../../server/testing/rides';
import {createAccount, network, renderScreen} from '../../../testing';
import {GoogleTrace} from './GoogleTrace';

const press = async name =>
  userEvent.press(await screen.findByRole('button', {name, disabled: false}));

test('a horse’s Rides tab totals its own rides only', async () => {
  const rider = await createAccount();
  const {id: horseId} = await rider.post('/horses', {
    name: 'Maple',
    sex: 'mare',
  });
  await rider.post('/rides', rideOf(trotNorth(251), {horseId}));
  await rider.post('/rides', rideOf(trotNorth(501), {horseId}));
  await rider.post('/rides', rideOf(trotNorth(1001)));

  await renderScreen(rider, 'HorseDetail', {horseId, tab: 'rides'});

  expect(await screen.findByText('3.00')).toBeOnTheScreen();
  expect(screen.getByText('1.00')).toBeOnTheScreen();
  expect(screen.queryByText('4.00')).toBeNull();
});

test('a refused ride stays listed with the reason, and can be sent again', async () => {
  const rider = await createAccount();
  await renderScreen(rider, 'RideTab');
  await press('Start');
  await press('Stop');
  network.failWith('POST /rides', 400, {code: 'invalid', message: 'Not now.'});

  await press('Save');

  expect(await screen.findByText('Not now.')).toBeOnTheScreen();
  expect(screen.getByText('Not synced')).toBeOnTheScreen();
  await press('Retry');
  await waitFor(async () => expect(await rider.all('/rides')).toHaveLength(1));
});

test('Google’s map draws each segment apart, and fits them all once ready', () => {
  const fitToCoordinates = jest.fn();
  const lines = [
    [
      [51, -1],
      [51.1, -1],
    ],
    [[52, -2]],
  ];
  render(<GoogleTrace lines={lines} />, {
    createNodeMock: () => ({fitToCoordinates}),
  });
  expect(screen.root).toHaveProp('provider', 'google');
  expect(screen.root.children).toHaveLength(2);
  expect(fitToCoordinates).not.toHaveBeenCalled();

  act(screen.root.props.onMapReady);

  expect(fitToCoordinates.mock.lastCall[0]).toHaveLength(3);
});
