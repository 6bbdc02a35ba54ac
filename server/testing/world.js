import {sql} from '../src/db/sql.js';
import {ask} from './advisers.js';
import {handOver, offerTo} from './handovers.js';
import {jpeg} from './pictures.js';
import {rideOf, trotNorth} from './rides.js';
import {invite, share} from './sharers.js';

/** Text that marks who may read what holds it. */
export const MARKS = {
  public: 'Publicmark',
  members: 'Membermark',
  keepers: 'Keepermark',
  owner: 'Ownermark',
  passport: '372414009876543',
};

export const inDays = days =>
  new Date(Date.now() + days * 86_400_000).toISOString();

/**
 * A centre and everyone who can stand in some relation to it. The follower is
 * also in its group; the removed member was, and does not follow it. Its horses
 * came from the former owner; the sharer has accepted them, the invited has yet
 * to answer, and the former sharer was removed.
 */
export async function createCast(server, displayName = MARKS.public) {
  const owner = await server.signUp({type: 'centre', displayName});
  const cast = {owner, nobody: server.anonymous};
  for (const role of [
    'follower',
    'stranger',
    'blocked',
    'removed',
    'deleted',
    'formerOwner',
    'sharer',
    'invited',
    'formerSharer',
    'moderator',
  ]) {
    cast[role] = await server.signUp();
  }
  const group = await owner.post('/groups', {
    name: MARKS.members,
    description: '',
  });
  for (const role of ['follower', 'blocked', 'removed', 'deleted']) {
    await owner.post(`/groups/${group.id}/members`, {
      handle: cast[role].handle,
    });
  }
  for (const role of ['follower', 'blocked', 'deleted']) {
    await cast[role].put(`/users/${owner.id}/follow`);
  }
  await owner.delete(`/groups/${group.id}/members/${cast.removed.id}`);
  await owner.put(`/users/${cast.blocked.id}/block`);
  await cast.deleted.delete('/users/me');
  await server.db.run(
    sql`update users set moderator = true where id = ${cast.moderator.id}`,
  );
  return {...cast, group};
}

const picture = await jpeg({width: 64, height: 48});

/** How to make one of each kind of record that belongs to the cast's owner. */
const RECORDS = {
  photo: ({owner}) => owner.upload(picture),
  xray: ({owner}) => owner.upload(picture, 'xray'),
  async horse({owner, formerOwner, sharer, invited, formerSharer}, the) {
    const foal = await formerOwner.post('/horses', {name: 'Foal', sex: 'mare'});
    await handOver(formerOwner, owner, foal);
    await share(owner, sharer, foal);
    await invite(owner, invited, foal);
    await share(owner, formerSharer, foal);
    await owner.delete(`/horses/${foal.id}/sharers/${formerSharer.id}`);
    return owner.patch(`/horses/${foal.id}`, {
      name: MARKS.public,
      conditionScore: 5,
      passportNumber: MARKS.passport,
      photoUrl: (await the.photo()).url,
    });
  },
  async offer({owner, stranger}) {
    const horse = await owner.post('/horses', {name: 'For Sale', sex: 'mare'});
    return offerTo(owner, stranger, horse);
  },
  entry: ({owner}) =>
    owner.post('/pedigree', {name: 'Old Sire', sex: 'stallion'}),
  event: async ({owner}, the) =>
    owner.post(`/horses/${(await the.horse()).id}/events`, {
      kind: 'farrier',
      title: MARKS.keepers,
      startAt: inDays(2),
      durationMin: 60,
      repeatWeeks: 6,
    }),
  async lateVisit({owner}, the) {
    const {id, scheduledAt} = await the.event();
    return owner.patch(`/events/${id}/occurrences/${scheduledAt}`, {
      startAt: inDays(-1),
      done: true,
    });
  },
  async recordPhoto({owner}, the) {
    const {recordId} = await the.lateVisit();
    const {url} = await owner.upload(picture, 'record');
    await owner.patch(`/records/${recordId}`, {attachmentUrls: [url]});
    return {recordId, url, key: url.split('/').at(-1)};
  },
  async careCard({owner}, the) {
    const {id} = await the.horse();
    await owner.put(`/horses/${id}/care-card`, {
      feed: MARKS.keepers,
      contacts: [{role: 'Vet', name: MARKS.keepers, phone: '01632 960123'}],
    });
    return {horseId: id};
  },
  sharersEvent: async ({sharer}, the) =>
    sharer.post(`/horses/${(await the.horse()).id}/events`, {
      kind: 'training',
      title: MARKS.keepers,
      startAt: inDays(-1),
      durationMin: 45,
      done: true,
    }),
  sharersRide: async ({sharer}, the) =>
    sharer.post(
      '/rides',
      rideOf(trotNorth(5), {horseId: (await the.horse()).id}),
    ),
  sharer: ({sharer}) => sharer,
  invited: ({invited}) => invited,
  post: async ({owner}, the) =>
    owner.post('/posts', {
      text: MARKS.public,
      mediaUrls: [(await the.photo()).url],
      horseIds: [(await the.horse()).id],
    }),
  news: async ({owner, group}, the) =>
    owner.post('/posts', {
      text: MARKS.members,
      groupId: group.id,
      mediaUrls: [(await owner.upload(picture)).url],
      horseIds: [(await the.horse()).id],
    }),
  comment: async ({owner}, the) =>
    owner.post(`/posts/${(await the.post()).id}/comments`, {
      text: MARKS.public,
    }),
  report: async ({follower}, the) =>
    follower.post('/reports', {reason: 'spam', postId: (await the.post()).id}),
  ride: async ({owner}, the) =>
    owner.post(
      '/rides',
      rideOf(trotNorth(5), {horseId: (await the.horse()).id}),
    ),
  thread: async ({owner}, the) =>
    owner.post('/ai/threads', {
      adviser: 'coach',
      horseId: (await the.horse()).id,
    }),
  question: async ({owner}, the) =>
    ask(owner, await the.thread(), `Plan for ${MARKS.owner}`),
  plan: async (_cast, the) => (await the.question()).reply,
  lesson: ({owner}) =>
    owner.post('/classes', {
      // A booked class's title outlasts its trainer.
      title: 'Gridwork',
      startAt: inDays(3),
      durationMin: 60,
      location: MARKS.public,
      capacity: 9,
      priceCredits: 0,
    }),
  seat: async ({follower}, the) =>
    follower.post(`/classes/${(await the.lesson()).id}/register`),
  async seller({owner}) {
    await owner.put('/credit-packs', {
      currency: 'EUR',
      packs: [{credits: 5, priceMinor: 10_000}],
    });
    return owner;
  },
  purchase: async ({follower}, the) =>
    follower.post(`/wallets/${(await the.seller()).id}/purchases`, {
      credits: 5,
    }),
  async member({owner, group}, the) {
    const newcomer = await the.newcomer();
    await owner.post(`/groups/${group.id}/members`, {handle: newcomer.handle});
    return newcomer;
  },
  sale: async ({owner}, the) =>
    owner.post('/credit-sales', {
      handle: (await the.newcomer()).handle,
      credits: 5,
    }),
  async spareGroup({owner, follower}) {
    const group = await owner.post('/groups', {name: 'Volunteers'});
    await owner.post(`/groups/${group.id}/members`, {handle: follower.handle});
    return group;
  },
  async askingGroup({owner, follower}, the) {
    const group = await the.spareGroup();
    await follower.delete(`/groups/${group.id}/members/${follower.id}`);
    await owner.post(`/groups/${group.id}/invitations`, {
      userIds: [follower.id],
    });
    return group;
  },
  calendarLink: async ({owner}) =>
    new URL((await owner.put('/users/me/calendar-link')).url),
  link: async ({owner}, the) =>
    owner.post('/shares', {postId: (await the.post()).id}),
  visitorsLink: async ({follower, owner}) =>
    new URL((await follower.post('/shares', {userId: owner.id})).url),
  owner: ({owner}) => owner,
  group: ({group}) => group,
  newcomer: (_cast, _the, server) => server.signUp(),
};

/** `the.horse()` and so on: each record is made when first asked for, then remembered. */
export function recordsOf(cast, server, made = {}) {
  const the = Object.fromEntries(
    Object.entries(RECORDS).map(([kind, make]) => [
      kind,
      () => (made[kind] ??= make(cast, the, server)),
    ]),
  );
  return the;
}
