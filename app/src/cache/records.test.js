import {InfiniteQueryObserver, onlineManager} from '@tanstack/react-query';
import {ApiError} from '../api/errors';
import {createQueryClient} from './queryClient';
import {
  changeRecord,
  findRecord,
  findShown,
  refreshWhereShown,
  removeRecord,
} from './records';
import {recordsIn} from './shapes';

const maple = {id: '1', name: 'Maple', ownerId: '7'};
const pip = {id: '2', name: 'Pip', ownerId: '7'};
const paged = (...lists) => ({
  pages: lists.map(items => ({items, nextCursor: 'more'})),
  pageParams: lists.map(() => null),
});
const rename = horse => ({...horse, name: 'Acorn'});

function cacheWith(queries) {
  const client = createQueryClient();
  client.setQueryDefaults([], {gcTime: Infinity});
  Object.entries(queries).forEach(([key, data]) =>
    client.setQueryData(key.split(' '), data),
  );
  client.mount();
  const names = key =>
    recordsIn(client.getQueryData(key.split(' '))).map(({name}) => name);
  return {client, names};
}

test('a change and a removal reach every shape, and no other type with the same id', () => {
  const {client, names} = cacheWith({
    'horses one': maple,
    'horses user': [maple, pip],
    'horses search': paged([pip], [maple]),
    pedigree: {...maple, name: 'Northern Dancer'},
  });

  changeRecord(client, 'horses', '1', rename);
  expect(['horses one', 'horses user', 'horses search'].map(names)).toEqual([
    ['Acorn'],
    ['Acorn', 'Pip'],
    ['Pip', 'Acorn'],
  ]);

  removeRecord(client, 'horses', '1');
  expect(findRecord(client, 'horses', '1')).toBeUndefined();
  expect(names('horses search')).toEqual(['Pip']);
  expect(names('pedigree')).toEqual(['Northern Dancer']);
});

test('a change outlasts an answer on its way, but not a later one', async () => {
  const {client, names} = cacheWith({});
  const read = () =>
    client.fetchQuery({
      queryKey: ['horses'],
      queryFn: async () => [maple, pip],
      staleTime: 0,
    });

  const running = read();
  changeRecord(client, 'horses', '1', rename);
  removeRecord(client, 'horses', '2');
  await running;
  expect(names('horses')).toEqual(['Acorn']);

  await read();
  expect(names('horses')).toEqual(['Maple', 'Pip']);
});

test('a change outlasts a next page that waited for a signal', async () => {
  const {client, names} = cacheWith({horses: paged([maple])});
  const list = new InfiniteQueryObserver(client, {
    queryKey: ['horses'],
    queryFn: async () => ({items: [pip]}),
    getNextPageParam: page => page.nextCursor,
  });

  onlineManager.setOnline(false);
  const running = list.fetchNextPage();
  changeRecord(client, 'horses', '1', rename);
  onlineManager.setOnline(true);
  await running;
  expect(names('horses')).toEqual(['Acorn', 'Pip']);
});

test('a record that the server says is gone is neither found nor revived by a change', async () => {
  const {client} = cacheWith({horses: maple});
  await client.prefetchQuery({
    queryKey: ['horses'],
    queryFn: () => Promise.reject(new ApiError({status: 404})),
    staleTime: 0,
  });

  changeRecord(client, 'horses', '1', rename);
  expect(client.getQueryState(['horses']).status).toBe('error');
  expect(findRecord(client, 'horses', '1')).toBeUndefined();
});

test('a person is found, and refreshed, in the types that show people', () => {
  const author = {id: '1', handle: 'fern'};
  const {client} = cacheWith({
    posts: paged([{id: '9', author, horses: [maple]}]),
    rides: paged([{id: '1'}]),
  });
  expect(findShown(client, 'people', '1')).toEqual(author);
  expect(findShown(client, 'horses', '1')).toEqual(maple);

  refreshWhereShown(client, 'people');
  expect(client.getQueryState(['posts']).isInvalidated).toBe(true);
  expect(client.getQueryState(['rides']).isInvalidated).toBe(false);
});
