import {focusManager, onlineManager} from '@tanstack/react-query';
import {ApiError, NetworkError} from '../../api';
import {accountStorage} from '../../storage/accountStorage';
import {createOutbox} from './createOutbox';

const storage = accountStorage({id: '1', createdAt: '2027'});
const refusal = new ApiError({status: 400, code: 'invalid', message: 'No.'});
const opened = [];
let send;
let cleanUp;

async function open() {
  const kind = {send, cleanUp};
  const outbox = await createOutbox({kinds: {post: kind, ride: kind}, storage});
  opened.push(outbox);
  return outbox;
}
const listed = outbox => outbox.state.getState().items;
const tried = () => send.mock.calls.map(([payload]) => payload);
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function queueOffline(outbox, ...items) {
  onlineManager.setOnline(false);
  const ids = [];
  for (const item of items) {
    ids.push(await outbox.add(item.startsWith('ride') ? 'ride' : 'post', item));
  }
  return ids;
}
async function reconnect() {
  onlineManager.setOnline(true);
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  send = jest.fn(async () => ({}));
  cleanUp = jest.fn();
});
afterEach(() => {
  opened.splice(0).forEach(outbox => outbox.stop());
  jest.useRealTimers();
});

test('items outlive a restart and go in order, each under its own id', async () => {
  const first = await open();
  const texts = [...'abcdefghijkl'];
  const ids = await queueOffline(first, ...texts);
  first.stop();
  onlineManager.setOnline(true);

  const second = await open();
  await pass();

  expect(tried()).toEqual(texts);
  expect(send.mock.calls.map(([, {id}]) => id)).toEqual(ids);
  expect(cleanUp).toHaveBeenCalledTimes(12);
  expect([listed(second), await storage.kept.entries()]).toEqual([[], []]);
});

test('a failing item backs off, is never dropped, and holds up only its kind', async () => {
  send.mockImplementation(async payload => {
    if (payload === 'a') {
      throw new ApiError({status: 503, code: 'down', message: 'Down.'});
    }
  });
  const outbox = await open();
  await queueOffline(outbox, 'a', 'b', 'ride');
  await reconnect();
  expect(tried()).toEqual(['a', 'ride']);

  await pass(60 * 60 * 1000);
  expect(tried().length).toBeGreaterThan(15);
  expect(tried().length).toBeLessThan(40);
  expect(listed(outbox)).toMatchObject([{delay: 'Down.'}, {payload: 'b'}]);

  send.mockResolvedValue({});
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await pass();
  expect(tried().slice(-2)).toEqual(['a', 'b']);
});

test('a refused item stays, blocks nothing, and goes again only when asked', async () => {
  send.mockRejectedValueOnce(refusal);
  const first = await open();
  const [id] = await queueOffline(first, 'a', 'b');
  await reconnect();
  first.stop();

  const second = await open();
  await pass(60000);
  expect(tried()).toEqual(['a', 'b']);
  expect(listed(second)).toMatchObject([
    {status: 'refused', error: {message: 'No.'}},
  ]);

  await Promise.all([second.retry(id), second.retry(id)]);
  expect(tried()).toEqual(['a', 'b', 'a']);
  expect(listed(second)).toEqual([]);
});

test('saved progress is where the next try starts', async () => {
  send.mockImplementationOnce(async (_, {saveProgress}) => {
    await saveProgress('half');
    throw new NetworkError();
  });
  const first = await open();
  await first.add('post', 'whole');
  await pass();
  first.stop();

  await open();
  await pass();

  expect(tried()).toEqual(['whole', 'half']);
});

test('an item that arrived, and was deleted before its retry, just leaves', async () => {
  send.mockRejectedValueOnce(
    new ApiError({status: 404, code: 'earlier_try_gone'}),
  );
  const outbox = await open();
  await outbox.add('post', 'gone');
  await pass();

  expect(listed(outbox)).toEqual([]);
  expect(outbox.state.getState().lastSent).toEqual({});
});

test('an item discarded on its way stops there, and stays gone', async () => {
  const finish = jest.fn();
  send.mockImplementationOnce(async (_, {saveProgress}) => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    await saveProgress('half');
    finish();
  });
  const outbox = await open();
  const id = await outbox.add('post', 'whole');
  await pass(500);

  await outbox.discard(id, 'post');
  await pass(500);

  expect(finish).not.toHaveBeenCalled();
  expect(cleanUp).toHaveBeenCalledTimes(1);
  expect(listed(await open())).toEqual([]);
});
