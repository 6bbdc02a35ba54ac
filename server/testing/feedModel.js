// Plays random steps against the server and against plain arrays and sets,
// which know nothing of indexes or passes, and compares every page.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import {hide, insertPosts} from './posts.js';

const ACCOUNTS = 5;
const READERS = 2;
const PAGE_SIZE = 20;

const newestFirst = (a, b) => b.time - a.time || b.id - a.id;
const pair = (from, to) => `${from.id}>${to.id}`;

const isBlocked = ({blocks}, a, b) =>
  blocks.has(pair(a, b)) || blocks.has(pair(b, a));

const ACTIONS = {
  async follow(model, {reader, author}) {
    const {status} = await reader.request('PUT', `/users/${author.id}/follow`);
    const isAllowed = reader !== author && !isBlocked(model, reader, author);
    assert.equal(status < 300, isAllowed);
    if (isAllowed) {
      model.follows.add(pair(reader, author));
    }
  },
  async unfollow({follows}, {reader, author}) {
    await reader.request('DELETE', `/users/${author.id}/follow`);
    follows.delete(pair(reader, author));
  },
  async block({blocks, follows}, {reader, author, number}) {
    const [from, to] = number % 2 ? [reader, author] : [author, reader];
    if ((await from.request('PUT', `/users/${to.id}/block`)).status < 300) {
      blocks.add(pair(from, to));
      follows.delete(pair(from, to));
      follows.delete(pair(to, from));
    }
  },
  async unblock({blocks}, {reader, author}) {
    for (const [from, to] of [
      [reader, author],
      [author, reader],
    ]) {
      await from.request('DELETE', `/users/${to.id}/block`);
      blocks.delete(pair(from, to));
    }
  },
  async publish({posts}, {author}) {
    const {id, text, createdAt} = await author.post('/posts', {text: 'New'});
    posts.push({id, text, author, time: Date.parse(createdAt)});
  },
  async burst({posts, db}, {author, number}) {
    const time = Date.UTC(2026, 0, 1 + (number % 3));
    const at = new Date(time).toISOString();
    const rows = await insertPosts(db, author.id, 1 + (number % 25), {
      at,
      step: '0',
    });
    posts.push(...rows.map(row => ({...row, author, time})));
  },
  async edit(_model, {post, number}) {
    post.text = `Edited ${number}`;
    await post.author.patch(`/posts/${post.id}`, {text: post.text});
  },
  async delete({posts}, {post}) {
    await post.author.delete(`/posts/${post.id}`);
    posts.splice(posts.indexOf(post), 1);
  },
  async hide({moderator}, {post}) {
    post.restore = await hide(moderator, {postId: post.id});
  },
  async restore({posts}) {
    const hidden = posts.find(post => post.restore);
    await hidden?.restore();
    delete hidden?.restore;
  },
  async read(model, {reader}) {
    const place = model.places.get(reader);
    const left = model.posts
      .filter(
        post => !post.restore && model.follows.has(pair(reader, post.author)),
      )
      .filter(post => !place || newestFirst(place.last, post) < 0)
      .sort(newestFirst);
    const page = await reader.get(`/feed?cursor=${place?.cursor ?? ''}`);

    const summary = post => `${post.id} by ${post.author.id}: ${post.text}`;
    assert.deepEqual(
      page.items.map(summary),
      left.slice(0, PAGE_SIZE).map(summary),
    );
    assert.equal(page.nextCursor !== null, left.length > PAGE_SIZE);
    model.laterPages += place ? 1 : 0;
    model.places.set(
      reader,
      page.nextCursor && {cursor: page.nextCursor, last: left[PAGE_SIZE - 1]},
    );
  },
};

const WEIGHTS = {read: 10, follow: 4, burst: 3, publish: 2, delete: 2};

export const stepsOf = length =>
  fc.array(
    fc.noBias(
      fc.record({
        action: fc.constantFrom(
          ...Object.keys(ACTIONS).flatMap(name =>
            Array(WEIGHTS[name] ?? 1).fill(name),
          ),
        ),
        reader: fc.nat(READERS - 1),
        author: fc.nat(ACCOUNTS - 1),
        number: fc.nat(10_000),
      }),
    ),
    {minLength: length, maxLength: length},
  );

/** Resolves to the number of pages that were read past the first. */
export async function playFeedModel(server, moderator, steps) {
  const accounts = await Promise.all(
    Array.from({length: ACCOUNTS}, () => server.signUp()),
  );
  const model = {
    db: server.db,
    moderator,
    posts: [],
    follows: new Set(),
    blocks: new Set(),
    places: new Map(),
    laterPages: 0,
  };
  const opening = accounts.flatMap((_account, author) => [
    {action: 'burst', reader: 0, author, number: 15 + author},
    {action: 'follow', reader: author % READERS, author, number: 0},
  ]);

  for (const {action, reader, author, number} of [...opening, ...steps]) {
    const visible = model.posts.filter(post => !post.restore);
    await ACTIONS[action](model, {
      reader: accounts[reader],
      author: accounts[author],
      post: visible[number % visible.length],
      number,
    });
  }
  return model.laterPages;
}
