import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {noticesOf, readAll, unreadOf} from '../../../testing/activity.js';
import {
  announce,
  signUpPupil,
  signUpTrainer,
} from '../../../testing/classes.js';
import {eventually} from '../../../testing/expect.js';
import {reportProfile} from '../../../testing/moderators.js';
import {hide, idsOf, signUpModerator} from '../../../testing/posts.js';
import {startTestServer} from '../../../testing/server.js';
import {openSocket} from '../../../testing/socket.js';
import {tellOfChange} from '../classes/notices.js';

const server = await startTestServer();
after(server.stop);
const moderator = await signUpModerator(server);

const kindsOf = async account =>
  (await noticesOf(account)).map(({kind}) => kind);

/** Gives `sees(count)`, which waits for the account's socket to say so. */
async function watchCount(account) {
  const {events} = await openSocket(server.url, account.accessToken);
  return count =>
    eventually(() =>
      assert.deepEqual(events.at(-1), {type: 'activity', count}),
    );
}

async function commentedPost() {
  const [owner, ana] = [await server.signUp(), await server.signUp()];
  const sees = await watchCount(owner);
  const post = await owner.post('/posts', {text: 'New saddle'});
  const comment = await ana.post(`/posts/${post.id}/comments`, {
    text: 'Which make?',
  });
  await sees(1);
  return {owner, ana, post, comment, sees};
}

async function groupWithMember() {
  const centre = await server.signUp({type: 'centre'});
  const member = await server.signUp();
  const {id: groupId} = await centre.post('/groups', {name: 'Liveries'});
  const tell = text => centre.post('/posts', {groupId, text});
  const add = () =>
    centre.post(`/groups/${groupId}/members`, {handle: member.handle});
  return {centre, member, groupId, tell, add};
}

async function bookedClass() {
  const trainer = await signUpTrainer(server);
  const rider = await signUpPupil(server, trainer);
  const {id: classId} = await announce(trainer);
  await rider.post(`/classes/${classId}/register`);
  return {trainer, rider, classId};
}

test('a comment tells the post’s author', async () => {
  const {owner, ana, post, comment} = await commentedPost();
  const [notice] = await noticesOf(owner, 'comment');
  assert.deepEqual(
    [notice.postId, notice.commentId, notice.comment.text, notice.actorCount],
    [post.id, comment.id, 'Which make?', 1],
  );
  assert.deepEqual(idsOf(notice.actors), [ana.id]);
  assert.deepEqual(await noticesOf(ana), []);
});

for (const [cause, act] of Object.entries({
  'its deletion': ({ana, comment}) => ana.delete(`/comments/${comment.id}`),
  'deleting the post': ({owner, post}) => owner.delete(`/posts/${post.id}`),
  'a block': ({owner, ana}) => ana.put(`/users/${owner.id}/block`),
  'hiding it': ({comment}) => hide(moderator, {commentId: comment.id}),
  'hiding its writer': ({ana}) => hide(moderator, {userId: ana.id}),
  'its writer’s leaving': ({ana}) => ana.delete('/users/me'),
})) {
  test(`a comment’s notice goes, live, with ${cause}`, async () => {
    const scene = await commentedPost();
    await act(scene);
    await scene.sees(0);
    assert.deepEqual(await noticesOf(scene.owner), []);
  });
}

test('hiding and restoring tell the author once each, and name no moderator', async () => {
  const {owner, ana, post, comment} = await commentedPost();
  const decisions = async account =>
    (await noticesOf(account, 'moderation')).map(notice => [
      notice.target,
      notice.hidden,
      notice.actors,
    ]);
  const restore = await hide(moderator, {postId: post.id});
  assert.deepEqual(await kindsOf(owner), ['moderation']);
  await restore();
  await restore();
  assert.deepEqual(await decisions(owner), [
    ['post', false, []],
    ['post', true, []],
  ]);
  await hide(moderator, {commentId: comment.id});
  await hide(moderator, {userId: ana.id});
  assert.deepEqual(await decisions(ana), [
    ['profile', true, []],
    ['comment', true, []],
  ]);
});

test('a member gets a group’s news only while a member', async () => {
  const {centre, member, groupId, tell, add} = await groupWithMember();
  const sees = await watchCount(member);
  await tell('Before');
  await add();
  const news = await tell('Closed for strangles');
  await sees(2);
  const [notice] = await noticesOf(member);
  assert.deepEqual(
    [notice.kind, notice.postId, notice.groupId, notice.group.name],
    ['groupNews', news.id, groupId, 'Liveries'],
  );
  assert.deepEqual(await noticesOf(centre), []);
  await centre.delete(`/posts/${news.id}`);
  await sees(1);
  await tell('Open again');
  await member.delete(`/groups/${groupId}/members/${member.id}`);
  await sees(0);
  await centre.post(`/groups/${groupId}/invitations`, {userIds: [member.id]});
  await sees(1);
  await member.post(`/group-invitations/${groupId}/accept`);
  await sees(0);
  assert.deepEqual(await kindsOf(member), []);
});

test('pages and marks run across your own notices and a group’s', async () => {
  const {centre, member, tell, add} = await groupWithMember();
  const {id} = await member.post('/posts', {text: 'Hello'});
  await add();
  for (let turn = 0; turn < 12; turn += 1) {
    await tell(`News ${turn}`);
    await centre.post(`/posts/${id}/comments`, {text: `Comment ${turn}`});
  }
  const ids = idsOf(await noticesOf(member));
  assert.equal(new Set(ids).size, 25);
  assert.deepEqual(
    ids,
    ids.toSorted((a, b) => b - a),
  );
  await centre.post('/activity/read', {upTo: ids[0]});
  await member.post('/activity/read', {upTo: ids[3]});
  await member.post('/activity/read', {upTo: ids[9]});
  const unread = (await noticesOf(member)).filter(({read}) => !read);
  assert.deepEqual(idsOf(unread), ids.slice(0, 3));
  await member.post('/activity/read', {upTo: '999999999999'});
  await tell('Later');
  assert.equal(await unreadOf(member), 1);
});

test('each place is marked, and read, by itself', async () => {
  const {centre, member, groupId, tell, add} = await groupWithMember();
  await add();
  await tell('Farrier day');
  await member.put(`/users/${centre.id}/follow`);
  const lesson = await announce(centre, {priceCredits: 0});
  await member.post(`/classes/${lesson.id}/register`);
  await centre.post(`/classes/${lesson.id}/cancel`);
  const [cancelled, news] = idsOf(await noticesOf(member));
  assert.deepEqual(await member.get('/activity/places'), {
    count: 3,
    places: {[`class:${lesson.id}`]: cancelled, [`group:${groupId}`]: news},
  });
  await member.post('/activity/read', {
    upTo: cancelled,
    place: `class:${lesson.id}`,
  });
  assert.deepEqual(await member.get('/activity/places'), {
    count: 2,
    places: {[`group:${groupId}`]: news},
  });
});

test('a sale tells the rider, and a booking the trainer while it stands', async () => {
  const {trainer, rider, classId} = await bookedClass();
  const [sale] = await noticesOf(rider, 'credits');
  assert.deepEqual([sale.credits, idsOf(sale.actors)], [5, [trainer.id]]);
  const [booking] = await noticesOf(trainer, 'registration');
  assert.deepEqual(
    [booking.classId, booking.class.title],
    [classId, 'Gridwork'],
  );
  await rider.delete(`/classes/${classId}/register`);
  await trainer.post(`/classes/${classId}/cancel`);
  assert.deepEqual(await kindsOf(trainer), ['follow']);
  assert.deepEqual(await kindsOf(rider), ['credits']);
});

for (const [cause, act, actorCount] of [
  ['cancels', (trainer, id) => trainer.post(`/classes/${id}/cancel`), 1],
  ['leaves', trainer => trainer.delete('/users/me'), 0],
  ['is hidden', async who => (await reportProfile(server, who))(true), 0],
]) {
  test(`a rider is told of the refund when the trainer ${cause}`, async () => {
    const {trainer, rider, classId} = await bookedClass();
    await readAll(rider);
    await act(trainer, classId);
    const told = await noticesOf(rider, 'classCancelled');
    assert.deepEqual(
      told.map(each => [each.classId, each.credits, each.actorCount]),
      [[classId, 2, actorCount]],
    );
    assert.equal(await unreadOf(rider), 1);
  });
}

test('a change to a class tells those with a seat, only if it commits', async () => {
  const {trainer, rider, classId} = await bookedClass();
  const follower = await signUpPupil(server, trainer, {credits: 0});
  await assert.rejects(
    server.db.transaction(async db => {
      await tellOfChange(db, classId, ['title']);
      throw new Error('Refused');
    }),
    /Refused/,
  );
  await tellOfChange(server.db, classId, ['startAt', 'location']);
  assert.deepEqual(
    (await noticesOf(rider, 'classChanged')).map(({changed}) => changed),
    [['startAt', 'location']],
  );
  assert.deepEqual(await noticesOf(follower), []);
});

test('the count is live for likes, and for reading on another device', async () => {
  const {owner, ana, post, sees} = await commentedPost();
  await ana.put(`/posts/${post.id}/like`);
  await sees(2);
  await ana.delete(`/posts/${post.id}/like`);
  await sees(1);
  await readAll(owner);
  await sees(0);
});
