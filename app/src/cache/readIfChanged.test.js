import {createAccount, network, renderHookSignedIn} from '../../testing';
import {createQueryClient} from './queryClient';
import {readAllIfChanged, readIfChanged} from './readIfChanged';

test('only a copy that is as it was read stands in for an unchanged answer', async () => {
  const rider = await createAccount();
  await rider.post('/horses', {name: 'Maple', sex: 'mare'});
  await renderHookSignedIn(rider, () => {});
  const client = createQueryClient();
  client.setQueryDefaults([], {gcTime: Infinity});
  const path = `/users/${rider.id}/horses`;
  const read = held =>
    readIfChanged({client}, path, {held, keep: ({items}) => items});

  const first = await read();
  expect(await read(first)).toBe(first);
  expect(network.requests(`GET ${path}`).at(-1).headers).toHaveProperty(
    'If-None-Match',
  );

  // The phone has changed its copy, and the server has not.
  expect(await read([])).toEqual(first);

  await rider.post('/horses', {name: 'Conker', sex: 'gelding'});
  expect(await read(first)).toHaveLength(2);
});

test('a list of several pages is read to its end, whatever its first page says', async () => {
  const rider = await createAccount();
  for (let number = 1; number <= 21; number += 1) {
    await rider.post('/posts', {text: `Post ${number}`});
  }
  await renderHookSignedIn(rider, () => {});
  const client = createQueryClient();
  client.setQueryDefaults([], {gcTime: Infinity});
  const queryKey = ['posts'];
  const read = () =>
    readAllIfChanged({client, queryKey}, `/users/${rider.id}/posts`);

  const all = await read();
  expect(all).toHaveLength(21);
  client.setQueryData(queryKey, all.slice(0, 20));
  expect(await read()).toEqual(all);
});
