import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../../testing/expect.js';
import {jpeg} from '../../../testing/pictures.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

const moderator = await server.signUp();
await server.db.run(
  sql`update users set moderator = true where id = ${moderator.id}`,
);

const signUp = count =>
  Promise.all(Array.from({length: count}, () => server.signUp()));

const report = (reporter, target) =>
  reporter.post('/reports', {...target, reason: 'spam'});

const resolve = ({id}, decision) =>
  moderator.post(`/reports/${id}/resolve`, decision);

const findInQueue = async ({id}, status = 'open') =>
  (await moderator.all(`/reports?status=${status}`)).find(
    item => item.id === id,
  );

async function groupNews(author, member, fields) {
  const {id} = await server.db.one(
    sql`insert into groups (centre_id, name) values (${author.id}, 'Liveries') returning id`,
  );
  await server.db.run(sql`
    insert into group_members (group_id, user_id, role)
    values (${id}, ${author.id}, 'admin'), (${id}, ${member.id}, 'member')`);
  return author.post('/posts', {groupId: id, ...fields});
}

async function adviserChat({id: userId}) {
  const thread = await server.db.one(
    sql`insert into ai_threads (user_id, adviser) values (${userId}, 'vet') returning id`,
  );
  return server.db.all(sql`
    insert into ai_messages (thread_id, role, text)
    values (${thread.id}, 'user', 'Private question'), (${thread.id}, 'assistant', 'Poor advice')
    returning id`);
}

test('a report hides nothing; a moderator hides the post and its photo, then restores them', async () => {
  const [author, reader] = await signUp(2);
  const {url} = await author.upload(await jpeg());
  const post = await author.post('/posts', {
    text: 'Cheap saddles',
    mediaUrls: [url],
  });
  const statuses = () =>
    Promise.all(
      [`/posts/${post.id}`, url].map(
        async path => (await reader.request('GET', path)).status,
      ),
    );

  const filed = await report(reader, {postId: post.id});
  assert.deepEqual([filed.status, filed.reporterId], ['open', reader.id]);
  assert.deepEqual(await statuses(), [200, 200]);
  const {content, reporter} = await findInQueue(filed);
  assert.deepEqual(
    [content.text, content.photos[0].url, content.author.id, reporter.id],
    ['Cheap saddles', url, author.id, reader.id],
  );

  await resolve(filed, {hide: true});
  assert.deepEqual(await statuses(), [404, 404]);
  assert.equal(await findInQueue(filed), undefined);
  await resolve(filed, {});
  assert.equal((await findInQueue(filed, 'resolved')).content.hidden, true);

  await resolve(filed, {hide: false});
  assert.deepEqual(await statuses(), [200, 200]);
});

test('a hidden comment leaves the list and the count together', async () => {
  const [author, troll] = await signUp(2);
  const post = await author.post('/posts', {text: 'First show'});
  await author.post(`/posts/${post.id}/comments`, {text: 'Thanks, all'});
  const comment = await troll.post(`/posts/${post.id}/comments`, {
    text: 'Rude',
  });
  const filed = await report(author, {commentId: comment.id});

  for (const [hide, count] of [
    [true, 1],
    [true, 1],
    [false, 2],
  ]) {
    await resolve(filed, {hide});
    assert.equal((await author.get(`/posts/${post.id}`)).commentCount, count);
    assert.equal(
      (await author.all(`/posts/${post.id}/comments`)).length,
      count,
    );
  }
});

test('a hidden profile is gone for everyone but its owner, until it is restored', async () => {
  const [spammer, reader] = await signUp(2);
  const readersPost = await reader.post('/posts', {text: 'Hacking out'});
  await spammer.post('/posts', {text: 'Buy now'});
  await spammer.post(`/posts/${readersPost.id}/comments`, {text: 'Buy now'});
  await reader.put(`/users/${spammer.id}/follow`);
  const traces = async () => [
    (await reader.all('/feed')).length,
    (await reader.all(`/users?q=${spammer.handle}`)).length,
    (await reader.all(`/users/${reader.id}/following`)).length,
    (await reader.get('/users/me')).followingCount,
    (await reader.all(`/posts/${readersPost.id}/comments`)).length,
    (await reader.get(`/posts/${readersPost.id}`)).commentCount,
  ];
  const filed = await report(reader, {userId: spammer.id});

  await resolve(filed, {hide: true});
  assert.deepEqual(await traces(), [0, 0, 0, 0, 0, 0]);
  await assertRefused(reader.request('GET', `/users/${spammer.id}`), 404);
  assert.equal((await spammer.get('/users/me')).hidden, true);

  await resolve(filed, {hide: false});
  assert.deepEqual(await traces(), [1, 1, 1, 1, 1, 1]);
});

test('one decision settles every report of the same thing, and a repeat adds none', async () => {
  const [author, first, second] = await signUp(3);
  const {id: postId} = await author.post('/posts', {text: 'Spam'});
  const [filed, repeat, other] = await Promise.all(
    [first, first, second].map(reader => report(reader, {postId})),
  );
  assert.equal(repeat.id, filed.id);
  await resolve(filed, {hide: false});
  assert.equal((await findInQueue(other, 'resolved')).status, 'resolved');
  assert.notEqual((await report(first, {postId})).id, filed.id);
});

test('only what the reporter can see can be reported', async () => {
  const [author, member, stranger, blocked] = await signUp(4);
  const news = await groupNews(author, member, {text: 'Members only'});
  const comment = await member.post(`/posts/${news.id}/comments`, {
    text: 'Noted',
  });
  const post = await author.post('/posts', {text: 'Public'});
  const [question, reply] = await adviserChat(author);
  await author.put(`/users/${blocked.id}/block`);

  for (const [reporter, target] of [
    [stranger, {postId: news.id}],
    [stranger, {commentId: comment.id}],
    [stranger, {aiMessageId: reply.id}],
    [stranger, {postId: '987654321'}],
    [author, {aiMessageId: question.id}],
    [blocked, {postId: post.id}],
    [blocked, {userId: author.id}],
  ]) {
    await assertRefused(
      reporter.request('POST', '/reports', {...target, reason: 'spam'}),
      404,
    );
  }
});

test('a report needs a reason and exactly one target that is not your own', async () => {
  const [reporter, other] = await signUp(2);
  for (const [body, field] of [
    [{userId: other.id, reason: ' '}, 'reason'],
    [{userId: other.id, reason: 'spam', details: 'x'.repeat(501)}, 'details'],
    [{reason: 'spam'}, 'postId'],
    [{userId: other.id, postId: '1', reason: 'spam'}, 'postId'],
    [{userId: reporter.id, reason: 'spam'}, 'userId'],
  ]) {
    await assertRefused(reporter.request('POST', '/reports', body), 400, {
      field,
    });
  }
});

test('a reported reply is shown without its chat, and cannot be hidden', async () => {
  const [owner] = await signUp(1);
  const [, reply] = await adviserChat(owner);
  const filed = await report(owner, {aiMessageId: reply.id});
  const queued = await findInQueue(filed);
  assert.equal(queued.content.text, 'Poor advice');
  assert.doesNotMatch(JSON.stringify(queued), /Private question/);
  await assertRefused(
    moderator.request('POST', `/reports/${filed.id}/resolve`, {hide: true}),
    400,
    {field: 'hide'},
  );
  assert.equal((await resolve(filed, {hide: false})).status, 'resolved');
});

test('a moderator sees a group’s photo only once it is reported', async () => {
  const [author, member, stranger] = await signUp(3);
  const {url} = await author.upload(await jpeg());
  const news = await groupNews(author, member, {mediaUrls: [url]});
  await assertRefused(moderator.request('GET', url), 404);
  await report(member, {postId: news.id});
  assert.equal((await moderator.request('GET', url)).status, 200);
  await assertRefused(stranger.request('GET', url), 404);
});

test('the queue is for moderators, whom a block does not stop', async () => {
  const [author, reader] = await signUp(2);
  await author.put(`/users/${moderator.id}/block`);
  const filed = await report(reader, {userId: author.id});
  await assertRefused(reader.request('GET', '/reports'), 403);
  await assertRefused(
    reader.request('POST', `/reports/${filed.id}/resolve`, {hide: true}),
    403,
  );
  assert.equal((await findInQueue(filed)).content.author.id, author.id);
});

test('a report outlives its reporter’s account, but not the reported one', async () => {
  const [author, ...leavers] = await signUp(3);
  const post = await author.post('/posts', {text: 'Spam'});
  const filed = [
    await report(leavers[0], {postId: post.id}),
    await report(leavers[1], {postId: post.id}),
    await report(leavers[0], {userId: author.id}),
  ];
  await Promise.all(leavers.map(leaver => leaver.delete('/users/me')));
  for (const item of filed) {
    assert.equal((await findInQueue(item)).reporter, null);
  }
  await author.delete('/users/me');
  for (const item of filed) {
    assert.equal(await findInQueue(item), undefined);
  }
});
