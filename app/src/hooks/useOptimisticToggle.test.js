import {act, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {createAccount, network, renderHookSignedIn} from '../../testing';
import {api} from '../api';
import {useOptimisticToggle} from './useOptimisticToggle';

const ROUTE = 'PATCH /users/me';

async function renderToggle() {
  const rider = await createAccount();
  const callbacks = {onSettled: jest.fn(), onError: jest.fn()};
  const toggle = await renderHookSignedIn(rider, function useSwitch() {
    const [on, show] = useState(false);
    const send = wanted => api.patch('/users/me', {bio: String(wanted)});
    const options = {key: 'bio', value: on, show, send, ...callbacks};
    return {on, tap: useOptimisticToggle(options)};
  });
  const tap = () =>
    act(async () => {
      toggle.current.tap();
    });
  return {rider, toggle, tap, ...callbacks};
}

test.each([
  [7, true, 1],
  [6, false, 2],
])('%i quick taps end on %s', async (taps, expected, requests) => {
  const {rider, toggle, tap, onSettled} = await renderToggle();
  const slow = network.delayAnswer(ROUTE);

  for (let count = 1; count <= taps; count += 1) {
    await tap();
    expect(toggle.current.on).toBe(count % 2 === 1);
  }
  slow.release();

  await waitFor(() => expect(onSettled.mock.calls).toEqual([[expected]]));
  expect(network.requests(ROUTE)).toHaveLength(requests);
  expect((await rider.get('/users/me')).bio).toBe(String(expected));
});

test('a tap that fails is rolled back and reported', async () => {
  const {toggle, tap, onError} = await renderToggle();
  await network.setOnline(false);

  await tap();

  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
  expect(toggle.current.on).toBe(false);
});
