import {randomInt} from 'node:crypto';
import {columnsAndValues, sql, updateRow} from '../../db/sql.js';
import {conflict, found} from '../../errors.js';
import {bioTerms, handleFrom, regionTerms, searchName} from '../../rules.js';
import {visibleHorseFollows} from '../horseFollows/conditions.js';
import {attachPicture} from '../media/photos.js';
import {isFollowing} from '../people/relations.js';
import {
  canSeeHorse,
  canSeeUser,
  isOwnHiddenPost,
  isPublicPost,
  notBlocked,
} from '../visibility/policy.js';
import {personColumns} from './person.js';

/** A profile as the viewer sees it. Each count is of the list that the viewer would get. */
export async function loadUser(db, viewerId, userId) {
  const {moderator, hidden, ...user} = found(
    await db.one(sql`
      select ${personColumns('u')},
        u.bio, u.region, u.disciplines, u.website, u.created_at, u.deleted, u.moderator, u.hidden,
        (select count(*)::int from posts p
          where p.author_id = u.id and ${isPublicPost('p')})
          + (select count(*)::int from posts p
          where p.author_id = u.id and ${isOwnHiddenPost(viewerId, 'p')}) as post_count,
        (select count(*)::int from follows where followee_id = u.id
          and ${notBlocked(viewerId, 'follower_id')}) as follower_count,
        (select count(*)::int from follows where follower_id = u.id
          and ${notBlocked(viewerId, 'followee_id')}) as following_count,
        (select count(*)::int from ${visibleHorseFollows(viewerId, sql`u.id`)}) as followed_horse_count,
        (select count(*)::int from horses h
          where h.owner_id = u.id and ${canSeeHorse(viewerId, 'h')}) as horse_count,
        ${isFollowing(viewerId, 'u.id')} as following
      from users u
      where u.id = ${userId} and ${canSeeUser(viewerId, 'u')}`),
    'profile',
  );
  return viewerId === userId ? {...user, moderator, hidden} : user;
}

// Whoever had one of these before they were reserved keeps it.
const STAFF_HANDLES = ['admin', 'moderator', 'support', 'equestrian'];

const handleTaken = message =>
  conflict(message, {code: 'handle_taken', field: 'handle'});

function refuseStaffHandle(handle) {
  if (STAFF_HANDLES.includes(handle)) {
    throw handleTaken('That handle is reserved. Try another.');
  }
}

function explainTakenHandle(error) {
  throw error.constraint === 'users_handle_taken'
    ? handleTaken('That handle is taken. Try another.')
    : error;
}

/** A handle like this name that nobody has. It is not held for the caller. */
export async function findFreeHandle(db, name) {
  const numbers = [
    '',
    2,
    3,
    4,
    5,
    ...[1e2, 1e3, 1e4, 1e6, 1e9].map(limit => randomInt(limit / 10, limit)),
  ];
  const handles = numbers
    .map(number => handleFrom(name, number))
    .filter(handle => !STAFF_HANDLES.includes(handle));
  const taken = await db.all(
    sql`select handle from users where handle = any(${handles}::text[])`,
  );
  return {
    handle: handles.find(each => !taken.some(({handle}) => handle === each)),
  };
}

export async function createUser(db, identityId, fields) {
  const {userId} = await db.one(
    sql`select user_id from identities where id = ${identityId} for no key update`,
  );
  if (userId) {
    throw conflict('You already have a profile.', {code: 'profile_exists'});
  }
  refuseStaffHandle(fields.handle);
  const {id} = await db
    .one(
      sql`insert into users ${columnsAndValues({...fields, searchName: searchName(fields.displayName)})} returning id`,
    )
    .catch(explainTakenHandle);
  await db.run(
    sql`update identities set user_id = ${id} where id = ${identityId}`,
  );
  return loadUser(db, id, id);
}

const ifSent = (value, derive) =>
  value === undefined ? undefined : derive(value);

export async function updateUser(db, id, {avatarUrl, ...fields}) {
  const {handle} = await db.one(sql`select handle from users where id = ${id}`);
  if (fields.handle !== handle) {
    refuseStaffHandle(fields.handle);
  }
  await updateRow(db, 'users', id, {
    ...fields,
    searchName: ifSent(fields.displayName, searchName),
    regionTerms: ifSent(fields.region, regionTerms),
    bioTerms: ifSent(fields.bio, bioTerms),
    avatarKey: await attachPicture(db, id, avatarUrl, {field: 'avatarUrl'}),
  }).catch(explainTakenHandle);
  return loadUser(db, id, id);
}

/** Each feature removes its own part, in this one transaction. */
export async function deleteUser(db, features, id) {
  await db.run(sql`delete from identities where user_id = ${id}`);
  await db.run(sql`
    update users
    set deleted = true, display_name = '', search_name = '', bio = '', avatar_key = null, moderator = false,
      region = null, disciplines = '{}', website = null, region_terms = '', bio_terms = ''
    where id = ${id}`);
  for (const feature of features) {
    await feature.onAccountDeleted?.(db, id);
  }
}
