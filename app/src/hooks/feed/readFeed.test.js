import {isOlder} from '@equestrian/rules';
import {QueryObserver} from '@tanstack/react-query';
import fc from 'fast-check';
import {api} from '../../api';
import {beginFeedVisit, saveReadingPlace, stepFeed} from '../../cache/feed';
import {followBegan, postKeys} from '../../cache/posts';
import {createQueryClient} from '../../cache/queryClient';
import {rewrite} from '../../cache/records';
import {
  CAUGHT_UP,
  placeOf,
  reveal,
  revealIfBare,
  toView,
  wantOlder,
} from '../../cache/timeline';
import {feedQuery, pullFeed} from './useFeed';

const HOUR = 3_600_000;

/** A phone's feed over a server of plain arrays, quick enough for thousands of steps. */
function createWorld() {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults([], {gcTime: Infinity});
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

  const feed = () => revealIfBare(queryClient.getQueryData(postKeys.feed));
  // Never subscribed, so a step reads only when the test then calls `poll`.
  const observer = new QueryObserver(queryClient, feedQuery);
  const poll = () => observer.refetch();
  const scroll = () => stepFeed(queryClient, wantOlder).then(poll);
  const readAt = post => saveReadingPlace(queryClient, placeOf(post));

  return Object.assign(world, {
    feed,
    poll,
    scroll,
    readAt,
    invalidate: () => followBegan(queryClient),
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
    async pull() {
      readAt(null);
      await pullFeed(queryClient, poll);
      await poll();
    },
    showNew() {
      readAt(null);
      return stepFeed(queryClient, reveal);
    },
    restart() {
      rewrite(queryClient, postKeys.feed, held =>
        JSON.parse(JSON.stringify(held)),
      );
      return beginFeedVisit(queryClient);
    },
    async scrollToEnd() {
      while (feed().hasMore) {
        await scroll();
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

test.each([35, 49, 53, 70, 290])(
  'post %i is still there to open at, after any restarts and arrivals',
  async depth => {
    const world = await worldWith(300);
    const above = world.posts.slice(0, depth + 5);
    await world.scrollToEnd();
    world.readAt(above[depth - 1]);

    for (const arrivals of [16, 0, 60, 19, 19, 400, 1]) {
      world.publish(arrivals);
      await world.poll();
      await world.restart();
      expect(world.shown().slice(0, depth + 5)).toEqual(above);
      expect(world.feed().items.slice(0, 50)).toEqual(world.posts.slice(0, 50));
      expect(world.feed().items.length).toBeLessThanOrEqual(100 + depth + 20);
    }
  },
);

test('posts below 100+ waiting ones are checked at a start too', async () => {
  const world = await worldWith(50);
  const deleted = [world.posts[0], world.posts[45]];
  world.publish(300);
  world.posts = world.posts.filter(post => !deleted.includes(post));
  await world.restart();
  await world.poll();
  expect(world.shown()).toEqual(world.posts.slice(300));
  expect([world.newCount(), world.feed().hasGap]).toEqual([100, true]);
});

test('the minute’s check with nothing new is one request, at any depth', async () => {
  const world = await worldWith(200);
  await world.scrollToEnd();
  api.get.mockClear();
  await world.poll();
  expect(api.get).toHaveBeenCalledTimes(1);
});

test('a pull that is answered after the reader has scrolled on moves nothing', async () => {
  const world = await worldWith(50);
  world.publish(3);
  const pulled = world.pull();
  world.readAt(world.shown()[10]);
  await pulled;
  expect(world.newCount()).toBe(3);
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
    readOn: fc.nat(200),
    answersLeft: fc.constantFrom(0, 1, 2, 3, Infinity, Infinity, Infinity),
  });
  const play = async (first, steps) => {
    const world = await worldWith(first);
    for (const {action, published, apart, readOn, answersLeft} of steps) {
      const [top] = world.shown();
      const reading = world.shown()[readOn % world.shown().length];
      world.readAt(reading);
      world.publish(published, apart);
      world.answersLeft = answersLeft;
      await world[action]();

      const shown = world.shown();
      const start = world.posts.findIndex(post => post.id === shown[0].id);
      expect(shown).toEqual(world.posts.slice(start, start + shown.length));
      if (action === 'poll' || action === 'scroll') {
        expect(shown[0]).toBe(top);
      }
      if (action !== 'pull' && action !== 'showNew') {
        expect(shown).toContainEqual(reading);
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
