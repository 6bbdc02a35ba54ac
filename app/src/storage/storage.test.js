import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {Dirs} from 'react-native-file-access';
import {photoOnPhone, storedValues} from '../../testing';
import {accountStorage} from './accountStorage';
import {persistQueries} from './persistQueries';

const user = {id: '1', createdAt: '2027-01-01T00:00:00.000Z'};
const {cache, kept} = accountStorage(user);

describe('account storage', () => {
  test('is not shared with another account, nor a namesake on a reset server', async () => {
    await kept.set('draft', {text: 'Mine'});

    const other = accountStorage({...user, id: '11'});
    const namesake = accountStorage({...user, createdAt: '2027-02-01'});
    expect(await other.kept.entries()).toEqual([]);
    expect(await namesake.kept.entries()).toEqual([]);
    expect(await kept.entries()).toEqual([['draft', {text: 'Mine'}]]);
  });

  test('holds a value far over 2 MB, and leaves no part of it behind', async () => {
    const long = '🏇'.repeat(1500000);
    await kept.set('ride', long);
    expect((await kept.get('ride')) === long).toBe(true);
    expect(await kept.entries()).toHaveLength(1);

    await kept.set('ride', 'short');
    expect(storedValues.size).toBe(1);

    await kept.set('ride', long);
    await kept.remove('ride');
    expect(storedValues.size).toBe(0);
  });

  test('lists and clears more values than Android takes in one call', async () => {
    await Promise.all(
      Array.from({length: 1001}, (_, index) =>
        cache.set(`horse:${index}`, index),
      ),
    );
    expect(await cache.entries()).toHaveLength(1001);

    await cache.clear();
    expect(storedValues.size).toBe(0);
  });

  test('finds a kept file by name after the app’s folder has moved', async () => {
    const name = await accountStorage(user).files.keep(
      await photoOnPhone(),
      'draft',
    );
    const moved = jest.replaceProperty(Dirs, 'DocumentDir', '/moved');

    expect(accountStorage(user).files.uriOf(name)).toMatch(
      new RegExp(`^file:///moved/\\w+/${name}$`),
    );
    moved.restore();
  });
});

describe('saved queries', () => {
  const persist = {persist: true};

  async function open() {
    const client = new QueryClient({defaultOptions: {queries: {retry: false}}});
    await persistQueries(client, cache);
    return client;
  }
  const load = (client, key, data, meta) =>
    client.fetchQuery({queryKey: [key], queryFn: () => data, meta});
  const afterRestart = async key => (await open()).getQueryState([key]);
  const expectSaved = (key, data) =>
    waitFor(async () => expect((await afterRestart(key))?.data).toEqual(data));

  test('are those that opt in, trimmed, however old', async () => {
    const client = await open();
    await load(client, 'search', ['x']);
    await load(client, 'feed', [1, 2, 3], {
      ...persist,
      trim: posts => posts.slice(0, 2),
    });
    await expectSaved('feed', [1, 2]);

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2040, 0));
    expect((await afterRestart('feed')).data).toEqual([1, 2]);
    clock.mockRestore();
    expect(await afterRestart('search')).toBeUndefined();
    expect(client.getQueryData(['feed'])).toEqual([1, 2, 3]);
  });

  test('outlive a failed refresh, with the changes made after it', async () => {
    const client = await open();
    await load(client, 'feed', [1, 2], persist);
    await new QueryObserver(client, {
      queryKey: ['feed'],
      queryFn: () => Promise.reject(new Error('No signal')),
      meta: persist,
    }).refetch();
    await expectSaved('feed', [1, 2]);

    client.setQueryData(['feed'], [2]);

    await expectSaved('feed', [2]);
    expect((await afterRestart('feed')).status).toBe('success');
  });

  test('follow a change or a removal made before any screen reads them', async () => {
    await load(await open(), 'feed', [1, 2], persist);
    await expectSaved('feed', [1, 2]);
    const client = await open();

    client.setQueryData(['feed'], [1]);
    await expectSaved('feed', [1]);

    client.setQueryData(['feed'], []);
    client.removeQueries({queryKey: ['feed']});
    await expectSaved('feed', undefined);
  });

  test('fit 500 horses with long stories and a calendar each', async () => {
    const client = await open();
    const horses = Array.from({length: 500}, (_, id) => ({
      id,
      story: '🐴'.repeat(2000),
    }));
    await load(client, 'horses', horses, persist);
    for (const {id} of horses) {
      await load(client, `events-${id}`, Array(50).fill({id}), persist);
    }

    const restored = await open();

    expect(restored.getQueryData(['horses'])).toHaveLength(500);
    expect(restored.getQueryCache().getAll()).toHaveLength(501);
  });

  test('that are damaged are skipped', async () => {
    const client = await open();
    await load(client, 'feed', [1], persist);
    await load(client, 'horses', [2], persist);
    await expectSaved('horses', [2]);
    storedValues.set([...storedValues.keys()][0], '{"cut');

    expect(await afterRestart('feed')).toBeUndefined();
    expect((await afterRestart('horses')).data).toEqual([2]);
  });
});
