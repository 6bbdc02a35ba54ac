// Plays random steps against the server and against plain arrays and sets,
// which know nothing of indexes or passes, and compares every page.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import {accept, offerPath} from './handovers.js';
import {hide, idsOf, insertPosts, tagPosts} from './posts.js';

const ACCOUNTS = 5;
const READERS = 2;
const HORSES = 7;
const PAGE_SIZE = 20;

const newestFirst = (a, b) => b.time - a.time || b.id - a.id;
const pair = (from, to) => `${from.id}>${to.id}`;

const isBlocked = ({blocks}, a, b) =>
  blocks.has(pair(a, b)) || blocks.has(pair(b, a));

const canSee = (model, reader, horse) =>
  horse.owner === reader ||
  (!horse.private && !isBlocked(model, reader, horse.owner));

const followedIn = (model, reader, post) =>
  post.horses.filter(
    horse => horse.followers.has(reader) && canSee(model, reader, horse),
  );

const isInFeed = (model, reader, post) =>
  !post.restore &&
  post.author !== reader &&
  !isBlocked(model, reader, post.author) &&
  (model.follows.has(pair(reader, post.author)) ||
    followedIn(model, reader, post).length > 0);

/** Mostly all of the author's horses, or else some or none, as `number` picks. */
const tagsFor = ({horses}, author, number) =>
  horses
    .filter(({owner}) => owner === author)
    .filter((_horse, place) => number % 3 === 0 || (number + place) % 2 === 0);

function removeTag(posts, horse) {
  for (const post of posts) {
    post.horses = post.horses.filter(tagged => tagged !== horse);
  }
}

/** Those who have a block with its owner lose their follow of the horse, and their tags. */
function partFromBlocked(model, horse) {
  const isParted = account => isBlocked(model, account, horse.owner);
  horse.followers = new Set(
    [...horse.followers].filter(each => !isParted(each)),
  );
  removeTag(
    model.posts.filter(({author}) => isParted(author)),
    horse,
  );
}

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
  async followHorse(model, {reader, horse}) {
    const {status} = await reader.request('PUT', `/horses/${horse.id}/follow`);
    const isAllowed = horse.owner !== reader && canSee(model, reader, horse);
    assert.equal(status < 300, isAllowed);
    if (isAllowed) {
      horse.followers.add(reader);
    }
  },
  async unfollowHorse(model, {reader, horse}) {
    await reader.request('DELETE', `/horses/${horse.id}/follow`);
    if (canSee(model, reader, horse)) {
      horse.followers.delete(reader);
    }
  },
  async switchPrivacy(_model, {horse}) {
    horse.private = !horse.private;
    await horse.owner.patch(`/horses/${horse.id}`, {private: horse.private});
  },
  async handOver(model, {author: buyer, horse}) {
    const {status} = await horse.owner.request('POST', offerPath(horse), {
      handle: buyer.handle,
      includeRecords: false,
    });
    const isAllowed =
      buyer !== horse.owner && !isBlocked(model, buyer, horse.owner);
    assert.equal(status < 300, isAllowed);
    if (isAllowed) {
      await accept(buyer, horse);
      horse.owner = buyer;
      horse.followers.delete(buyer);
      partFromBlocked(model, horse);
    }
  },
  async untag(_model, {post}) {
    const [horse] = post.horses;
    await horse?.owner.delete(`/horses/${horse.id}/posts/${post.id}`);
    removeTag([post], horse);
  },
  async block(model, {reader, author, number}) {
    const {blocks, follows, horses} = model;
    const [from, to] = number % 2 ? [reader, author] : [author, reader];
    if ((await from.request('PUT', `/users/${to.id}/block`)).status < 300) {
      blocks.add(pair(from, to));
      follows.delete(pair(from, to));
      follows.delete(pair(to, from));
      horses.forEach(horse => partFromBlocked(model, horse));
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
  async publish(model, {author, number}) {
    const horses = tagsFor(model, author, number);
    const {id, text, createdAt} = await author.post('/posts', {
      text: 'New',
      horseIds: idsOf(horses),
    });
    model.posts.push({id, text, author, horses, time: Date.parse(createdAt)});
  },
  async burst(model, {author, number}) {
    const {posts, db} = model;
    const time = Date.UTC(2026, 0, 1 + (number % 3));
    const at = new Date(time).toISOString();
    const rows = await insertPosts(db, author.id, 1 + (number % 25), {
      at,
      step: '0',
    });
    const horses = tagsFor(model, author, number);
    await tagPosts(db, rows, idsOf(horses));
    posts.push(...rows.map(row => ({...row, author, horses, time})));
  },
  async edit(_model, {post, number}) {
    post.text = `Edited ${number}`;
    await post.author.patch(`/posts/${post.id}`, {text: post.text});
    post.horses = post.horses.filter(({owner}) => owner === post.author);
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
      .filter(post => isInFeed(model, reader, post))
      .filter(post => !place || newestFirst(place.last, post) < 0)
      .sort(newestFirst);
    const page = await reader.get(`/feed?cursor=${place?.cursor ?? ''}`);

    const summary = (post, tags, followed = []) =>
      `${post.id} by ${post.author.id}: ${post.text}, tags ${tags}, for ${followed}`;
    const seenIn = post =>
      post.horses.filter(horse => canSee(model, reader, horse));
    assert.deepEqual(
      page.items.map(post =>
        summary(post, post.horseIds, post.followed?.horseIds),
      ),
      left
        .slice(0, PAGE_SIZE)
        .map(post =>
          summary(
            post,
            idsOf(seenIn(post)),
            idsOf(followedIn(model, reader, post)),
          ),
        ),
    );
    assert.equal(page.nextCursor !== null, left.length > PAGE_SIZE);
    model.read.laterPages += place ? 1 : 0;
    model.read.fromPastOwners += left
      .slice(0, PAGE_SIZE)
      .filter(post =>
        followedIn(model, reader, post).some(
          ({owner}) => owner !== post.author,
        ),
      ).length;
    model.read.forHorseAlone += page.items.filter(
      post => post.followed?.author === false,
    ).length;
    model.places.set(
      reader,
      page.nextCursor && {cursor: page.nextCursor, last: left[PAGE_SIZE - 1]},
    );
  },
};

const WEIGHTS = {
  read: 14,
  follow: 3,
  followHorse: 4,
  handOver: 2,
  burst: 3,
  publish: 2,
  delete: 2,
};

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

/** Adds to `read` the `laterPages` past the first, and the posts that came `forHorseAlone` or `fromPastOwners`. */
export async function playFeedModel(server, moderator, steps, read) {
  const accounts = await Promise.all(
    Array.from({length: ACCOUNTS}, () => server.signUp()),
  );
  const horses = await Promise.all(
    Array.from({length: HORSES}, async (_, place) => {
      const owner = accounts[place % ACCOUNTS];
      const {id} = await owner.post('/horses', {name: 'Acorn', sex: 'mare'});
      return {id, owner, private: false, followers: new Set()};
    }),
  );
  const model = {
    db: server.db,
    moderator,
    horses,
    posts: [],
    follows: new Set(),
    blocks: new Set(),
    places: new Map(),
    read,
  };
  const opening = accounts.flatMap((_account, author) => [
    {action: 'burst', reader: 0, author, number: 15 + author},
    {action: 'follow', reader: author % READERS, author, number: 0},
    {
      action: 'followHorse',
      reader: (author + 1) % READERS,
      author,
      number: author,
    },
  ]);

  for (const {action, reader, author, number} of [...opening, ...steps]) {
    const visible = model.posts.filter(post => !post.restore);
    await ACTIONS[action](model, {
      reader: accounts[reader],
      author: accounts[author],
      horse: horses[number % HORSES],
      post: visible[number % visible.length],
      number,
    });
  }
}
