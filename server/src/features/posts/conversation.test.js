import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {noticesOf} from '../../../testing/activity.js';
import {assertRefused} from '../../../testing/expect.js';
import {idsOf, insertComments} from '../../../testing/posts.js';
import {startTestServer} from '../../../testing/server.js';

const server = await startTestServer();
after(server.stop);

const signUp = count =>
  Promise.all(Array.from({length: count}, () => server.signUp()));
const at = (...people) => people.map(({handle}) => `@${handle}`).join(' ');
const mentionOf = ({id, handle}) => ({userId: id, handle});
const kindsOf = async account =>
  (await noticesOf(account)).map(({kind}) => kind);
const say = (account, post, text, parent) =>
  account.post(`/posts/${post.id}/comments`, {text, replyToId: parent?.id});

describe('a mention', () => {
  test('is resolved, tells once, and keeps its person through a change of handle', async () => {
    const [author, ana, ben] = await signUp(3);
    const text = `${at(ana).toUpperCase()}, ${at(ana, author)} @nobody_here jo${at(ben)}.example`;
    const post = await author.post('/posts', {text});
    const mentions = [ana, author].map(mentionOf);
    assert.deepEqual(post.mentions, mentions);

    await ana.patch('/users/me', {handle: 'ana_renamed'});
    await ben.patch('/users/me', {handle: ana.handle});
    const edit = changed => author.patch(`/posts/${post.id}`, {text: changed});
    assert.deepEqual((await edit(`${text}!`)).mentions, mentions);
    assert.deepEqual((await edit('Nobody')).mentions, []);
    await edit('@ana_renamed');
    assert.deepEqual(await Promise.all([author, ana, ben].map(kindsOf)), [
      [],
      ['mention'],
      [],
    ]);
  });

  test('reaches ten people in a post’s life', async () => {
    const [author, ...people] = await signUp(13);
    const {id} = await author.post('/posts', {text: at(...people.slice(0, 9))});
    const edited = await author.patch(`/posts/${id}`, {
      text: at(...people.toReversed()),
    });
    assert.deepEqual(edited.mentions, people.slice(2).reverse().map(mentionOf));
    assert.deepEqual(
      (await Promise.all(people.map(kindsOf))).map(kinds => kinds.length),
      [...Array(9).fill(1), 0, 0, 1],
    );
  });

  test('tells nobody who may not see the text, even once they may', async () => {
    const centre = await server.signUp({type: 'centre'});
    const [outsider, blocker, guest] = await signUp(3);
    const {id: groupId} = await centre.post('/groups', {name: 'Liveries'});
    const news = await centre.post('/posts', {groupId, text: at(outsider)});
    await say(centre, news, at(outsider));
    assert.deepEqual(await kindsOf(outsider), []);

    await blocker.put(`/users/${centre.id}/block`);
    const post = await centre.post('/posts', {text: at(blocker)});
    assert.deepEqual(post.mentions, []);
    await say(guest, post, at(blocker));
    const [comment] = await centre.all(`/posts/${post.id}/comments`);
    assert.deepEqual(comment.mentions, []);
    await blocker.delete(`/users/${centre.id}/block`);
    assert.deepEqual(await kindsOf(blocker), []);
  });

  test('of a deleted account is plain text', async () => {
    const [author, ana] = await signUp(2);
    const {id} = await author.post('/posts', {text: at(ana)});
    await ana.delete('/users/me');
    assert.deepEqual((await author.get(`/posts/${id}`)).mentions, []);
  });

  test('can be limited to people whom one follows', async () => {
    const [ana, friend, stranger] = await signUp(3);
    await ana.patch('/activity/settings', {mentionByAnyone: false});
    await ana.put(`/users/${friend.id}/follow`);
    await stranger.post('/posts', {text: at(ana)});
    await friend.post('/posts', {text: at(ana)});
    await say(stranger, await ana.post('/posts', {text: 'Hello'}), at(ana));
    assert.deepEqual(
      (await noticesOf(ana)).map(({kind, actors}) => [kind, actors[0].id]),
      [
        ['comment', stranger.id],
        ['mention', friend.id],
      ],
    );
  });

  test('is suggested from the followed first, and never across a block', async () => {
    const viewer = await server.signUp({displayName: 'Zephyr Self'});
    const followed = await server.signUp({displayName: 'Old Zéphyrine'});
    const other = await server.signUp({handle: 'zephyr_stud'});
    const blocker = await server.signUp({displayName: 'Zephyr'});
    await viewer.put(`/users/${followed.id}/follow`);
    await blocker.put(`/users/${viewer.id}/block`);
    const suggested = async q =>
      idsOf((await viewer.get(`/mentions/suggested?q=${q}`)).items);
    assert.deepEqual(await suggested('Zeph'), [followed.id, other.id]);
    assert.deepEqual(await suggested('zephyr_s'), [other.id]);
    assert.deepEqual(await suggested(''), [followed.id]);
  });
});

describe('a reply', () => {
  test('stands under the first of its chain, tells each person once, and outlives its parent', async () => {
    const [author, ana, ben] = await signUp(3);
    const post = await author.post('/posts', {text: 'Which bit?'});
    const first = await say(ana, post, 'A snaffle');
    const second = await say(ben, post, 'None');
    const reply = await say(ben, post, at(ana, author), first);
    const last = await say(author, post, 'Thanks', reply);
    assert.deepEqual([last.replyToId, last.rootId], [reply.id, first.id]);
    assert.deepEqual(await Promise.all([author, ana, ben].map(kindsOf)), [
      ['mention', 'comment', 'comment'],
      ['reply'],
      ['reply'],
    ]);
    assert.equal((await noticesOf(ana))[0].commentId, reply.id);

    const listed = async list =>
      idsOf(await ana.all(`/posts/${post.id}/${list}`));
    assert.deepEqual(
      await listed('comments'),
      idsOf([first, second, reply, last]),
    );
    await ana.delete(`/comments/${first.id}`);
    assert.deepEqual(await listed('threads'), idsOf([reply, last, second]));
  });

  test('needs a comment of that post that its writer can see', async () => {
    const [author, ana, ben] = await signUp(3);
    const post = await author.post('/posts', {text: 'One'});
    const elsewhere = await author.post('/posts', {text: 'Two'});
    const parents = [
      await say(author, elsewhere, 'Here'),
      await say(ana, post, 'There'),
    ];
    await ana.put(`/users/${ben.id}/block`);
    for (const {id} of parents) {
      await assertRefused(
        ben.request('POST', `/posts/${post.id}/comments`, {
          text: 'Yes',
          replyToId: id,
        }),
        404,
      );
    }
  });
});

test('a page of threads opens at any comment, and runs on without a gap', async () => {
  const [author] = await signUp(1);
  const post = await author.post('/posts', {text: 'Name the foal'});
  const roots = await insertComments(server.db, post, 30);
  await insertComments(server.db, post, 25, roots[22].id);
  const path = `/posts/${post.id}/threads`;
  const whole = idsOf(await author.all(path));
  assert.equal(whole.length, 55);

  for (const [index, start] of [
    [19, 0],
    [20, 20],
    [41, 22],
    [42, 42],
    [54, 54],
  ]) {
    const query = `${path}?at=${whole[index]}`;
    const page = await author.get(query);
    assert.ok(idsOf(page.items).includes(whole[index]));
    assert.equal(page.hasEarlier, start > 0);
    assert.deepEqual(idsOf(await author.all(query)), whole.slice(start));
  }
  await author.delete(`/comments/${whole[54]}`);
  const page = await author.get(`${path}?at=${whole[54]}`);
  assert.equal(page.items[0].id, whole[0]);
});

test('likers are listed latest first, but not across a block', async () => {
  const [author, ana, ben, viewer] = await signUp(4);
  const {id} = await author.post('/posts', {text: 'Clear round'});
  await ben.put(`/posts/${id}/like`);
  await ana.put(`/posts/${id}/like`);
  const likers = async () => idsOf(await viewer.all(`/posts/${id}/likes`));
  assert.deepEqual(await likers(), [ana.id, ben.id]);
  await ana.put(`/users/${viewer.id}/block`);
  assert.deepEqual(await likers(), [ben.id]);
});

test('a removed follower loses the account and its horses, and nothing else', async () => {
  const [owner, ana, other] = await signUp(3);
  const horses = [];
  for (const account of [owner, other]) {
    const horse = await account.post('/horses', {name: 'Pip', sex: 'mare'});
    await ana.put(`/horses/${horse.id}/follow`);
    await account.post('/posts', {text: 'Pip', horseIds: [horse.id]});
    horses.push(horse);
  }
  await ana.put(`/users/${owner.id}/follow`);
  await owner.put(`/users/${ana.id}/follow`);

  await owner.delete(`/users/me/followers/${ana.id}`);
  await owner.delete(`/users/me/followers/${ana.id}`);
  assert.deepEqual(
    (await ana.all('/feed')).map(post => post.horseIds),
    [[horses[1].id]],
  );
  const {followerCount, followingCount} = await owner.get('/users/me');
  assert.deepEqual([followerCount, followingCount], [0, 1]);
  assert.deepEqual(await kindsOf(owner), []);
});
