import {isOlder} from '@equestrian/rules';
import {QueryClient} from '@tanstack/react-query';
import fc from 'fast-check';
import {api} from '../../api';
import {postKeys} from '../../cache/posts';
import {rewrite} from '../../cache/records';
import {readOlderPosts, refreshFeed} from './readFeed';
import {
  CAUGHT_UP,
  keepNewest,
  reveal,
  revealIfBare,
  toSaved,
  toView,
} from './timeline';

const HOUR = 3_600_000;

/** A phone's feed over a server of plain arrays, quick enough for thousands of steps. */
function createWorld() {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity, structuralSharing: false}},
  });
  const world = {posts: [], answersLeft: Infinity};
  let clock = Date.UTC(2026, 0, 1);
  let lastId = 0;

  jest.spyOn(api, 'get').mockImplementation(async (_path, {params}) => {
    world.answersLeft -= 1;
    if (world.answersLeft < 0) {
      throw new Error('No signal');
    }
    const [createdAt, id] = params.cursor
      ? JSON.parse(atob(params.cursor))
      : [];
    const left = world.posts.filter(
      post => !id || isOlder(post, {createdAt, id}),
    );
    return {
      items: left.slice(0, 20),
      nextCursor: left.length > 20 ? 'more' : null,
    };
  });

  const update = change => rewrite(queryClient, postKeys.feed, change);
  const feed = () => revealIfBare(queryClient.getQueryData(postKeys.feed));
  const refresh = pulled =>
    queryClient
      .fetchQuery({
        queryKey: postKeys.feed,
        queryFn: ({signal}) => refreshFeed(queryClient, {signal, pulled}),
      })
      .catch(() => {});
  const invalidate = () =>
    queryClient.invalidateQueries({queryKey: postKeys.feed});

  return Object.assign(world, {
    feed,
    invalidate,
    rows: () => toView(feed()).rows,
    shown: () => world.rows().filter(row => row !== CAUGHT_UP),
    newCount: () => toView(feed()).newCount,
    publish(count, step = HOUR) {
      for (let made = 0; made < count; made += 1) {
        clock += step;
        lastId += 1;
        world.posts.push({
          id: String(lastId),
          createdAt: new Date(clock).toISOString(),
        });
      }
      world.posts.sort((a, b) => (isOlder(a, b) ? 1 : -1));
    },
    poll: () => refresh(false),
    async pull() {
      update(keepNewest);
      await invalidate();
      await refresh(true);
    },
    showNew: () => update(reveal),
    scroll: () => readOlderPosts(queryClient).catch(() => {}),
    async restart() {
      update(held => JSON.parse(JSON.stringify(toSaved(held))));
      await invalidate();
    },
    async scrollToEnd() {
      while (feed().hasMore) {
        await readOlderPosts(queryClient);
      }
    },
  });
}

async function worldWith(count) {
  const world = createWorld();
  world.publish(count);
  await world.poll();
  return world;
}

afterEach(() => jest.restoreAllMocks());

test('a follow made while 100+ posts wait brings its posts in among them', async () => {
  const world = await worldWith(50);
  world.publish(160);
  const [followedLater] = world.posts.splice(50, 1);
  await world.poll();
  world.posts.splice(50, 0, followedLater);
  await world.invalidate();
  await world.poll();

  world.showNew();
  await world.scrollToEnd();
  expect(world.shown()).toEqual(world.posts);
});

test('new posts are counted and wait, and the line then marks the old top', async () => {
  const world = await worldWith(60);
  const before = world.rows();
  world.publish(45);
  await world.poll();
  expect(world.newCount()).toBe(45);
  world.rows().forEach((row, index) => expect(row).toBe(before[index]));

  world.showNew();
  world.publish(2);
  await world.pull();
  expect(world.rows().indexOf(CAUGHT_UP)).toBe(47);
});

test('a post that commits a moment late is counted, and stands above the line', async () => {
  const world = await worldWith(30);
  world.publish(1, -500);
  await world.poll();
  expect(world.newCount()).toBe(1);

  world.showNew();
  expect(
    world
      .rows()
      .slice(0, 4)
      .map(row => row.id),
  ).toEqual(['30', '31', CAUGHT_UP.id, '29']);
});

test('a follow brings older posts to their places, however far the reader has come', async () => {
  const world = await worldWith(200);
  const everything = world.posts;
  world.posts = everything.filter(post => post.id % 3 !== 0);
  await world.pull();
  await world.scrollToEnd();
  expect(world.shown()).toEqual(world.posts);

  world.posts = everything;
  await world.invalidate();
  world.answersLeft = 2;
  await world.poll();
  world.answersLeft = Infinity;
  await world.poll();
  expect(world.shown()).toEqual(everything);
});

test('after a long absence, counting stops at 100 and nothing is skipped', async () => {
  const world = await worldWith(50);
  world.publish(400);
  await world.poll();
  expect([world.newCount(), world.feed().hasGap]).toEqual([100, true]);

  world.showNew();
  await world.scrollToEnd();
  expect(world.shown()).toEqual(world.posts);
  expect(world.rows().indexOf(CAUGHT_UP)).toBe(400);
});

test('a refresh that fails halfway leaves 50 posts to save', async () => {
  const world = await worldWith(50);
  world.publish(70);
  world.answersLeft = 1;
  await world.pull();
  await world.restart();
  expect(world.shown()).toEqual(world.posts.slice(70));
});

test('whatever happens, the list is an unbroken run of the feed, and only the reader moves its top', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      'poll',
      'poll',
      'pull',
      'showNew',
      'scroll',
      'restart',
    ),
    published: fc.constantFrom(0, 0, 0, 1, 19, 20, 21, 45, 70, 130),
    apart: fc.constantFrom(0, 1000, HOUR),
    answersLeft: fc.constantFrom(0, 1, 2, 3, Infinity, Infinity, Infinity),
  });
  const play = async (first, steps) => {
    const world = await worldWith(first);
    for (const {action, published, apart, answersLeft} of steps) {
      const [top] = world.shown();
      world.publish(published, apart);
      world.answersLeft = answersLeft;
      await world[action]();

      const shown = world.shown();
      const start = world.posts.findIndex(post => post.id === shown[0].id);
      expect(shown).toEqual(world.posts.slice(start, start + shown.length));
      if (action === 'poll' || action === 'scroll') {
        expect(shown[0]).toBe(top);
      }
    }
    world.answersLeft = Infinity;
    await world.pull();
    await world.scrollToEnd();
    expect(world.shown()).toEqual(world.posts);
  };

  await fc.assert(
    fc.asyncProperty(
      fc.integer({min: 1, max: 130}),
      fc.array(step, {maxLength: 12}),
      play,
    ),
    {seed: 4, numRuns: 200},
  );
});
