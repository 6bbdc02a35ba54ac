import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {assertRefused} from '../../../testing/expect.js';
import {
  hide,
  idsOf,
  insertPosts,
  signUpModerator,
} from '../../../testing/posts.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

const moderator = await signUpModerator(server);
const accounts = count =>
  Promise.all(Array.from({length: count}, () => server.signUp()));
const comment = (writer, {id}) =>
  writer.request('POST', `/posts/${id}/comments`, {text: 'Hi'});

/** The ids of the comments that a viewer reads, having checked the count against them. */
async function commentsSeen(viewer, {id}) {
  const comments = await viewer.all(`/posts/${id}/comments`);
  assert.equal(
    (await viewer.get(`/posts/${id}`)).commentCount,
    comments.length,
  );
  return idsOf(comments);
}

test('while either blocks the other, nobody sees their comments on each other’s posts', async () => {
  const [sara, bob, reader] = await accounts(3);
  const posts = await Promise.all(
    [sara, bob, reader].map(author => author.post('/posts', {text: 'Hack'})),
  );
  await comment(bob, posts[0]);
  await comment(sara, posts[1]);
  await comment(bob, posts[2]);
  const counts = () =>
    Promise.all(
      posts.map(async post => (await commentsSeen(reader, post)).length),
    );

  await sara.put(`/users/${bob.id}/block`);
  assert.deepEqual(await counts(), [0, 0, 1]);
  await bob.put(`/users/${sara.id}/block`);
  await sara.delete(`/users/${bob.id}/block`);
  assert.deepEqual(await counts(), [0, 0, 1]);
  await bob.delete(`/users/${sara.id}/block`);
  assert.deepEqual(await counts(), [1, 1, 1]);
});

test('a comment that races a block is refused or withheld', async () => {
  const [sara, bob, reader] = await accounts(3);
  for (let round = 0; round < 8; round += 1) {
    const post = await sara.post('/posts', {text: 'Hack'});
    await Promise.all([comment(bob, post), sara.put(`/users/${bob.id}/block`)]);
    assert.deepEqual(await commentsSeen(reader, post), []);
    await sara.delete(`/users/${bob.id}/block`);
  }
});

test('after any blocks and hidings, each reader’s comments and count agree with a plain model', async () => {
  const someone = fc.nat(2);
  const step = fc.tuple(
    fc.constantFrom('comment', 'comment', 'block', 'hide'),
    someone,
    someone,
  );
  const check = async steps => {
    const people = await accounts(3);
    const posts = await Promise.all(
      people.map(author => author.post('/posts', {text: 'Hack'})),
    );
    const [blocks, hidden, written] = [new Set(), new Set(), []];
    const toggle = (set, item) => !set.delete(item) && Boolean(set.add(item));
    const apart = (a, b) => blocks.has(`${a}${b}`) || blocks.has(`${b}${a}`);
    const sees = (a, b) => a === b || !(apart(a, b) || hidden.has(b));

    for (const [action, a, b] of steps) {
      if (action === 'hide') {
        await server.db.run(
          sql`update users set hidden = ${toggle(hidden, a)} where id = ${people[a].id}`,
        );
      } else if (action === 'block' && a !== b) {
        await people[a][toggle(blocks, `${a}${b}`) ? 'put' : 'delete'](
          `/users/${people[b].id}/block`,
        );
      } else if (sees(a, b)) {
        written.push({
          by: a,
          on: b,
          id: (await comment(people[a], posts[b])).body.id,
        });
      }
    }
    for (const viewer of people.keys()) {
      for (const author of [...people.keys()].filter(each =>
        sees(viewer, each),
      )) {
        assert.deepEqual(
          await commentsSeen(people[viewer], posts[author]),
          idsOf(
            written.filter(
              ({by, on}) => on === author && sees(viewer, by) && !apart(by, on),
            ),
          ),
        );
      }
    }
  };
  await fc.assert(
    fc.asyncProperty(fc.array(step, {minLength: 10, maxLength: 16}), check),
    {seed: 2027, numRuns: 10},
  );
});

test('its author sees a hidden post in its place, marked, and can only delete it', async () => {
  const [author, reader] = await accounts(2);
  const all = idsOf(await insertPosts(server.db, author.id, 25)).reverse();
  const path = `/posts/${all[19]}`;
  const restore = await hide(moderator, {postId: all[19]});
  const profile = async viewer => {
    const posts = await viewer.all(`/users/${author.id}/posts`);
    assert.equal(
      (await viewer.get(`/users/${author.id}`)).postCount,
      posts.length,
    );
    return idsOf(posts);
  };

  assert.equal((await author.get(path)).hidden, true);
  assert.deepEqual(await profile(author), all);
  assert.deepEqual(await profile(reader), all.toSpliced(19, 1));
  for (const request of [
    author.request('PATCH', path, {text: 'Reworded'}),
    author.request('PUT', `${path}/like`),
    comment(author, {id: all[19]}),
  ]) {
    await assertRefused(request, 409, {code: 'post_hidden'});
  }

  await author.delete(path);
  await restore();
  await assertRefused(reader.request('GET', path), 404);
});

test('a withdrawn key leaves no post, whichever arrives first', async () => {
  const [author, other] = await accounts(2);
  const publish = key =>
    author.request('POST', '/posts', {text: 'Oops'}, {'idempotency-key': key});
  const withdraw = (key, caller = author) => caller.delete(`/posts?key=${key}`);

  const {id} = (await publish('first')).body;
  assert.deepEqual(await withdraw('first', other), {id: null});
  assert.deepEqual(
    [await withdraw('first'), await withdraw('first')],
    [{id}, {id}],
  );

  assert.deepEqual(await withdraw('late'), {id: null});
  await assertRefused(publish('late'), 404, {code: 'earlier_try_gone'});

  for (const key of ['a', 'b', 'c', 'd']) {
    await Promise.all([publish(key), withdraw(key)]);
  }
  assert.deepEqual(await author.all(`/users/${author.id}/posts`), []);
});
