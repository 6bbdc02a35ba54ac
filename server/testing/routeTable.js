// A valid request to every route, about the records of `world.js`, and who may make it.
import {formWith} from './client.js';
import {jpeg} from './pictures.js';
import {rideOf, trotNorth} from './rides.js';
import {inDays} from './world.js';

const OK = 'ok';

// The owner comes last, since its request may delete the record.
const only = (others, exceptions) => ({
  nobody: 401,
  deleted: 401,
  blocked: others,
  removed: others,
  stranger: others,
  follower: others,
  formerOwner: others,
  formerSharer: others,
  invited: others,
  sharer: others,
  owner: OK,
  ...exceptions,
});

const SIGNED_IN = only(OK);
const ANYONE = only(OK, {nobody: OK, deleted: OK});
const UNLESS_BLOCKED = only(OK, {blocked: 404});
const OTHERS = only(OK, {blocked: 404, owner: 400});
const MEMBERS = only(404, {follower: OK});
const ADMIN = only(404, {follower: 403});
const OWNER = only(403, {blocked: 404});
const PRIVATE = only(404);
const KEEPERS = {...OWNER, sharer: OK};
const KEEPERS_PRIVATE = {...PRIVATE, sharer: OK};
const MAKER = {...PRIVATE, sharer: 403};
const TEACHERS = only(403);
const MODERATORS = only(403, {owner: 403, moderator: OK});
const everyoneGets = status =>
  Object.fromEntries(Object.keys(ANYONE).map(role => [role, status]));

/** Marks a request that changes how the cast stand to one another. */
const changesCast = true;

const picture = await jpeg({width: 64, height: 48});
const event = {
  kind: 'vet',
  title: 'Dentist',
  startAt: inDays(1),
  durationMin: 30,
  repeatWeeks: 4,
  timeZone: 'Europe/London',
};
const lesson = {
  title: 'Poles',
  startAt: inDays(5),
  durationMin: 60,
  location: 'Arena',
  capacity: 4,
  priceCredits: 1,
};

/** `[request, who gets what, body, changesCast]`. `{horse}` is that record's id; `{photo.url}` another field. */
export const ROUTE_TABLE = [
  ['GET /health', ANYONE],
  ['GET /auth/options', ANYONE],
  ['GET /auth/terms', ANYONE],
  ['POST /auth/nonce', ANYONE],
  ['POST /auth/session', ANYONE, {provider: 'local', credential: 'anyone'}],
  ['POST /auth/refresh', everyoneGets(401), {refreshToken: 'not one of ours'}],
  ['DELETE /auth/session', SIGNED_IN, {}, changesCast],

  [
    'POST /users',
    only(409, {owner: 409}),
    {displayName: 'Again', handle: 'again', type: 'rider'},
  ],
  ['GET /users/me', SIGNED_IN],
  ['PATCH /users/me', SIGNED_IN, {bio: 'Two ponies.'}],
  ['DELETE /users/me', SIGNED_IN, undefined, changesCast],
  ['GET /account-deletion', ANYONE],
  ['GET /users/me/export', SIGNED_IN],
  ['GET /users/me/blocks', SIGNED_IN],
  ['GET {calendarLink.pathname}', ANYONE],
  ['GET /users/me/calendar-link', SIGNED_IN],
  ['PUT /users/me/calendar-link', SIGNED_IN],
  ['DELETE /users/me/calendar-link', SIGNED_IN],
  ['GET /users?q=publicmar', SIGNED_IN],
  ['GET /users/suggested', SIGNED_IN],
  ['GET /users/free-handle?name=Ada', SIGNED_IN],
  ['GET /users/{owner}', UNLESS_BLOCKED],
  ['GET /users/{owner}/followers', UNLESS_BLOCKED],
  ['GET /users/{owner}/following', UNLESS_BLOCKED],
  ['GET /users/{owner}/horses', UNLESS_BLOCKED],
  ['GET /users/{owner}/posts?horseId={horse}', UNLESS_BLOCKED],
  ['PUT /users/{owner}/follow', OTHERS, undefined, changesCast],
  ['DELETE /users/{owner}/follow', UNLESS_BLOCKED, undefined, changesCast],
  [
    'DELETE /users/me/followers/{owner}',
    UNLESS_BLOCKED,
    undefined,
    changesCast,
  ],
  ['PUT /users/{owner}/block', only(OK, {owner: 400}), undefined, changesCast],
  ['DELETE /users/{owner}/block', SIGNED_IN],

  ['POST /media?purpose=photo', SIGNED_IN, formWith(picture)],
  ['GET {post.mediaUrls.0}?size=grid', ANYONE],
  ['GET {news.mediaUrls.0}', MEMBERS],
  ['GET {xray.url}', PRIVATE],

  ['GET /activity', SIGNED_IN],
  ['GET /activity/unread', SIGNED_IN],
  ['GET /activity/places', SIGNED_IN],
  ['POST /activity/read', SIGNED_IN, {upTo: '1', place: 'class:1'}],
  ['GET /activity/settings', SIGNED_IN],
  ['PATCH /activity/settings', SIGNED_IN, {like: true}],

  ['GET /feed', SIGNED_IN],
  ['GET /feed/horses', SIGNED_IN],
  [
    'POST /posts',
    SIGNED_IN,
    {text: 'Hello', externalLink: 'https://example.com'},
  ],
  ['POST /posts', only(403), {text: 'Tagged', horseIds: ['{horse}']}],
  [
    'POST /posts',
    only(400),
    {mediaUrls: ['{photo.url}'], mediaAlts: ['A mare']},
  ],
  ['POST /posts', ADMIN, {text: 'News', groupId: '{group}'}],
  ['DELETE /posts?key=unsent-post', SIGNED_IN],
  ['GET /posts/{post}', UNLESS_BLOCKED],
  ['GET /posts/{news}', MEMBERS],
  ['PATCH /posts/{post}', OWNER, {text: 'Edited'}],
  ['DELETE /posts/{post}', OWNER],
  ['DELETE /posts/{news}', ADMIN],
  ['PUT /posts/{post}/like', UNLESS_BLOCKED],
  ['PUT /posts/{news}/like', MEMBERS],
  ['DELETE /posts/{post}/like', UNLESS_BLOCKED],
  ['GET /posts/{comment.postId}/comments', UNLESS_BLOCKED],
  ['GET /posts/{news}/comments', MEMBERS],
  ['GET /posts/{comment.postId}/threads?at={comment}', UNLESS_BLOCKED],
  ['GET /posts/{news}/threads', MEMBERS],
  ['GET /posts/{post}/likes', UNLESS_BLOCKED],
  ['GET /posts/{news}/likes', MEMBERS],
  ['GET /mentions/suggested?q=publicmar', SIGNED_IN],
  ['POST /posts/{post}/comments', UNLESS_BLOCKED, {text: 'Lovely'}],
  ['POST /posts/{news}/comments', MEMBERS, {text: 'Noted'}],
  ['DELETE /comments/{comment}', OWNER],

  ['POST /reports', OTHERS, {reason: 'spam', postId: '{post}'}],
  [
    'POST /reports',
    only(404, {follower: OK, owner: 400}),
    {reason: 'spam', postId: '{news}'},
  ],
  ['POST /reports', PRIVATE, {reason: 'unsafe', aiMessageId: '{plan}'}],
  ['GET /reports', MODERATORS],
  ['POST /reports/{report}/resolve', MODERATORS, {hide: true}],

  ['POST /shares', UNLESS_BLOCKED, {postId: '{post}'}],
  ['GET /shares', SIGNED_IN],
  ['DELETE /shares/{link}', PRIVATE],
  ['GET {visitorsLink.pathname}', ANYONE],
  ['GET {visitorsLink.pathname}/target', UNLESS_BLOCKED],
  ['GET /.well-known/assetlinks.json', ANYONE],
  ['GET /.well-known/apple-app-site-association', ANYONE],

  [
    'POST /horses',
    SIGNED_IN,
    {name: 'Conker', sex: 'gelding', birthYear: 2018},
  ],
  ['GET /horses?q=publicmar', SIGNED_IN],
  ['PUT /horses/order', SIGNED_IN, {horseIds: []}],
  ['GET /horses/{horse}', UNLESS_BLOCKED],
  ['PATCH /horses/{horse}', OWNER, {story: 'Opens gates.'}],
  ['DELETE /horses/{horse}', OWNER],
  ['GET /horses/{news.horseIds.0}/posts', UNLESS_BLOCKED],
  ['GET /horses/{horse}/relatives', UNLESS_BLOCKED],
  ['PUT /horses/{horse}/follow', OTHERS],
  ['DELETE /horses/{horse}/follow', UNLESS_BLOCKED],
  ['GET /users/{owner}/followed-horses', UNLESS_BLOCKED],
  ['GET /users/me/horse-followers', SIGNED_IN],

  ['GET /horses/{horse}/sharers', KEEPERS],
  ['POST /horses/{horse}/sharers', OWNER, {handle: '{newcomer.handle}'}],
  [
    'PUT /horses/{horse}/sharers/me',
    only(404, {invited: OK, sharer: OK, owner: 404}),
  ],
  // Each has gone by the owner's turn.
  ['DELETE /horses/{horse}/sharers/{sharer}', {...KEEPERS, owner: 404}],
  [
    'DELETE /horses/{horse}/sharers/{invited}',
    {...OWNER, invited: OK, owner: 404},
  ],
  ['GET /users/me/shared-horses', SIGNED_IN],

  ['DELETE /horses/{horse}/posts/{post}', OWNER],
  ['GET /horses/{horse}/handover', OWNER],
  [
    'POST /horses/{horse}/handover',
    OWNER,
    {handle: '{newcomer.handle}', includeRecords: true},
  ],
  // The offer is to the stranger, and is gone by the owner's turn.
  [
    'POST /horses/{offer.horseId}/handover/accept',
    only(404, {stranger: OK, owner: 404}),
  ],
  ['DELETE /horses/{horse}/handover', only(404, {owner: 404})],
  [
    'DELETE /horses/{offer.horseId}/handover',
    only(404, {stranger: OK, owner: 404}),
  ],
  [
    'PATCH /horses/{horse}/owners/me',
    only(404, {formerOwner: OK, owner: 404}),
    {nameHidden: true},
  ],
  ['GET /users/{owner}/former-horses', UNLESS_BLOCKED],

  ['GET /pedigree?q=publicmar', SIGNED_IN],
  ['POST /pedigree', SIGNED_IN, {name: 'Old Dam', sex: 'mare'}],
  ['GET /pedigree/{horse.pedigreeId}', UNLESS_BLOCKED],
  ['PATCH /pedigree/{entry}', only(403), {country: 'IE'}],
  ['DELETE /pedigree/{entry}', only(403)],

  ['GET /horses/{event.horseId}/events', KEEPERS],
  ['POST /horses/{horse}/events', KEEPERS, event],
  ['PATCH /events/{event}', MAKER, {durationMin: 45}],
  ['PATCH /events/{sharersEvent}', KEEPERS_PRIVATE, {durationMin: 50}],
  ['DELETE /events/{event}', MAKER],
  [
    'PATCH /events/{event}/occurrences/{event.scheduledAt}',
    MAKER,
    {skipped: true},
  ],
  [
    'PATCH /events/{event}/occurrences/{event.scheduledAt}',
    KEEPERS_PRIVATE,
    {done: true},
  ],
  [
    'POST /events/{lateVisit}/shift',
    MAKER,
    {scheduledAt: '{lateVisit.scheduledAt}'},
  ],
  ['GET /horses/{lateVisit.horseId}/records', {...KEEPERS, formerOwner: OK}],
  ['PATCH /records/{lateVisit.recordId}', MAKER, {notes: 'Lost a shoe'}],
  [
    'PATCH /records/{sharersEvent.recordId}',
    KEEPERS_PRIVATE,
    {notes: 'Went well'},
  ],
  ['DELETE /records/{lateVisit.recordId}', MAKER],
  [
    'DELETE /records/{recordPhoto.recordId}/attachments/{recordPhoto.key}',
    PRIVATE,
  ],
  ['GET {recordPhoto.url}', PRIVATE],
  ['GET /horses/{careCard.horseId}/care-card', KEEPERS],
  ['PUT /horses/{horse}/care-card', OWNER, {feed: 'Soaked hay'}],
  ['GET /horses/{horse}/record.pdf', OWNER],
  ['GET /care-cards', SIGNED_IN],
  ['GET /calendars?horseIds={event.horseId}', SIGNED_IN],
  ['GET /calendars/care', SIGNED_IN],
  [
    'POST /ticks',
    {...KEEPERS_PRIVATE, formerOwner: OK},
    {
      events: [{horseId: '{event.horseId}', eventId: '{event}'}],
      scheduledAt: '{event.scheduledAt}',
      doneAt: inDays(0),
      kind: 'vet',
      title: 'Dentist',
      durationMin: 30,
    },
  ],
  ['DELETE /ticks?key=unused&horseIds={event.horseId}', SIGNED_IN],
  ['GET /diary/classes', SIGNED_IN],

  ['POST /rides', SIGNED_IN, rideOf(trotNorth(3))],
  // To a blocked account the horse is gone, and a ride on one syncs unlinked, as a former keeper's does.
  [
    'POST /rides',
    only(403, {blocked: OK, formerOwner: OK, formerSharer: OK, sharer: OK}),
    rideOf(trotNorth(3), {horseId: '{horse}'}),
  ],
  ['DELETE /rides?key=unsent-ride', SIGNED_IN],
  ['GET /rides', SIGNED_IN],
  ['GET /horses/{ride.horseId}/rides', KEEPERS],
  ['GET /rides/{sharersRide}', {...KEEPERS_PRIVATE, owner: 404}],
  ['GET /rides/{ride}', PRIVATE],
  ['PATCH /rides/{ride}', PRIVATE, {horseId: null}],
  ['DELETE /rides/{ride}', PRIVATE],

  ['POST /ai/threads', OWNER, {adviser: 'coach', horseId: '{horse}'}],
  [
    'POST /ai/threads',
    UNLESS_BLOCKED,
    {adviser: 'pedigree', horseId: '{horse}'},
  ],
  ['GET /ai/threads?adviser=coach', SIGNED_IN],
  ['GET /ai/threads/{plan.threadId}', PRIVATE],
  ['DELETE /ai/threads/{thread}', PRIVATE],
  ['POST /ai/threads/{thread}/messages', PRIVATE, {text: 'Plan her month.'}],
  ['POST /ai/messages/{question}/retry', PRIVATE],
  ['GET /ai/messages/{plan}/schedule', PRIVATE],
  ['POST /ai/messages/{plan}/schedule', PRIVATE],
  ['DELETE /ai/messages/{plan}/schedule', PRIVATE],
  ['GET /ai/abilities', SIGNED_IN],

  ['POST /classes', TEACHERS, lesson],
  ['GET /classes', SIGNED_IN],
  ['GET /classes/{lesson}', UNLESS_BLOCKED],
  ['PATCH /classes/{lesson}', OWNER, {location: 'Outdoor arena'}],
  ['POST /classes/{lesson}/cancel', OWNER],
  ['GET /users/{lesson.trainerId}/classes', UNLESS_BLOCKED],
  [
    'POST /classes/{lesson}/register',
    only(403, {blocked: 404, follower: OK, owner: 403}),
    {priceCredits: 0},
  ],
  [
    'DELETE /classes/{seat.classId}/register',
    only(404, {follower: OK, owner: 404}),
  ],
  ['GET /classes/{lesson}/registrations', OWNER],
  // The owner may, but not this long before the class.
  [
    'PATCH /classes/{seat.classId}/registrations/{seat}',
    {...OWNER, owner: 409},
    {attended: false},
  ],

  [
    'PUT /credit-packs',
    TEACHERS,
    {currency: 'EUR', packs: [{credits: 5, priceMinor: 9000}]},
  ],
  ['GET /credit-packs', SIGNED_IN],
  ['POST /credit-sales', TEACHERS, {handle: '{newcomer.handle}', credits: 5}],
  ['GET /credit-sales', TEACHERS],
  ['DELETE /credit-sales/{sale}', PRIVATE],
  ['GET /pupils?q=rider', TEACHERS],
  ['GET /wallets', SIGNED_IN],
  ['GET /wallets/{owner}', UNLESS_BLOCKED],
  ['POST /wallets/{seller}/purchases', OTHERS, {credits: 5}],
  ['GET /purchases/{purchase}', only(404, {follower: OK, owner: 404})],
  ['GET /checkout/done', ANYONE],
  ['GET /users/me/unspent-credits', SIGNED_IN],
  ['GET /users/me/commitments', SIGNED_IN],

  ['POST /groups', TEACHERS, {name: 'Liveries', description: 'Yard news'}],
  ['GET /groups', SIGNED_IN],
  ['GET /groups/{group}', MEMBERS],
  ['GET /groups/{news.groupId}/posts', MEMBERS],
  ['GET /groups/{group}/members', MEMBERS],
  ['POST /groups/{group}/members', ADMIN, {handle: '{newcomer.handle}'}],
  ['DELETE /groups/{group}/members/{member}', ADMIN],
  ['PATCH /groups/{spareGroup}', ADMIN, {name: 'Pony club'}],
  ['DELETE /groups/{spareGroup}', ADMIN],
  ['GET /groups/{group}/candidates', ADMIN],
  ['POST /groups/{group}/invitations', ADMIN, {userIds: ['{newcomer}']}],
  ['GET /group-invitations', SIGNED_IN],
  // The owner is a member already, so accepting only gives it the group.
  ['POST /group-invitations/{askingGroup}/accept', MEMBERS],
  ['DELETE /group-invitations/{askingGroup}', SIGNED_IN],
];

/** Makes the records that a row names, and gives its request with their values in place. */
export async function requestOf([line, , body], the) {
  async function fill(text) {
    let filled = text;
    for (const [placeholder, kind, path] of text.matchAll(
      /\{([a-zA-Z]+)([\w.]*)\}/g,
    )) {
      const fields = path ? path.slice(1).split('.') : ['id'];
      filled = filled.replace(
        placeholder,
        fields.reduce((value, field) => value[field], await the[kind]()),
      );
    }
    return filled;
  }
  const [method, path] = (await fill(line)).split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  return {
    method,
    path,
    body: isJson ? JSON.parse(await fill(JSON.stringify(body))) : body,
  };
}
