// Each source reads a bounded number of rows, however large the network grows.
import {join, plannedAnew, raw, sql} from '../../db/sql.js';
import {hasOneOfEach, tagTerm} from '../../db/terms.js';
import {PAGE_ROWS, PAGE_SIZE} from '../../http/paging.js';
import {searchByRank} from '../../http/searchByRank.js';
import {placesIn} from '../../rules.js';
import {canSeeUser, isPublicPost, notBlocked} from '../visibility/policy.js';
import {isFollowing} from './relations.js';
import {foundColumns} from './search.js';

const FOLLOWS_READ = raw('50');
const POSTS_READ = raw('300');

const isSuggestible = viewerId => sql`
  u.id <> ${viewerId} and ${canSeeUser(viewerId, 'u')} and not ${isFollowing(viewerId, 'u.id')}`;

/** Whom the viewer's latest follows followed last, the most followed first, with two names each. */
const followedByFollowed = (db, viewerId) =>
  db.all(sql`
    select u.id, array(select display_name from users where id in (shared.one, shared.another) order by id) as by
    from (
      select theirs.followee_id as id, count(*), min(mine.followee_id) as one, max(mine.followee_id) as another
      from (
        select followee_id from follows where follower_id = ${viewerId} and ${notBlocked(viewerId, 'followee_id')}
        order by created_at desc, followee_id desc limit ${FOLLOWS_READ}) mine,
      lateral (
        select followee_id from follows where follower_id = mine.followee_id
        order by created_at desc, followee_id desc limit ${FOLLOWS_READ}) theirs
      group by theirs.followee_id order by count(*) desc, id desc) shared
    join users u using (id) where ${isSuggestible(viewerId)}
    order by shared.count desc, shared.id desc limit ${PAGE_ROWS}`);

/** The authors of the latest posts, latest first. `id > 0` admits the index `posts_by_time`. */
const recentAuthors = db =>
  db.all(sql`
    select author_id as id, max(created_at) as at
    from (
      select author_id, created_at from posts p where ${isPublicPost('p')} and p.id > 0
      order by created_at desc, id desc limit ${POSTS_READ}) latest
    group by author_id order by at desc`);

/** The ways to resemble the viewer, closest first. */
function likenesses({places, disciplines}) {
  const placeTerms = places.map(({term}) => term);
  const tags = disciplines.map(tagTerm);
  return [[placeTerms, tags], [placeTerms], [tags]]
    .filter(lists => lists.every(terms => terms.length > 0))
    .map(lists => hasOneOfEach('users.search_facts', ...lists));
}

function reasonFor(person, viewer, {followed, active}) {
  const rowIn = rows => rows.find(({id}) => id === person.id);
  const by = rowIn(followed)?.by;
  if (by) {
    return {kind: 'followed', by};
  }
  const place = placesIn(person.region).find(({term}) =>
    viewer.places.some(own => own.term === term),
  );
  if (place) {
    return {kind: 'region', place: place.name};
  }
  const discipline = viewer.disciplines.find(own =>
    person.disciplines.includes(own),
  );
  if (discipline) {
    return {kind: 'discipline', discipline};
  }
  const at = rowIn(active)?.at;
  return at ? {kind: 'active', at} : {kind: 'joined', at: person.createdAt};
}

const idsOf = rows => rows.map(({id}) => id);

/** The best of those who are `alike` or `active`: by likeness, then latest post, then newest. */
async function bestOfTheRest(db, viewerId, alike, active) {
  const {ids: newest} = await searchByRank(
    db,
    sql`select id from users u where ${isSuggestible(viewerId)}`,
    [...alike, sql`true`],
  );
  const ids = [...new Set([...idsOf(active), ...newest])];
  const order = [
    ...alike.map(isAlike => sql`${isAlike} desc`),
    sql`candidate.place`,
  ];
  return db.all(
    plannedAnew(sql`
      select id from unnest(${ids}::bigint[]) with ordinality candidate (id, place) join users u using (id)
      where ${isSuggestible(viewerId)} order by ${join(order)} limit ${PAGE_ROWS}`),
  );
}

export async function suggestPeople(db, viewerId) {
  const {region, disciplines} = await db.one(
    sql`select region, disciplines from users where id = ${viewerId}`,
  );
  const viewer = {places: placesIn(region), disciplines};
  const followed = await followedByFollowed(db, viewerId);
  const hasRoom = followed.length < PAGE_SIZE;
  const active = hasRoom ? await recentAuthors(db) : [];
  const rest = hasRoom
    ? await bestOfTheRest(db, viewerId, likenesses(viewer), active)
    : [];
  const ids = [...new Set(idsOf([...followed, ...rest]))].slice(0, PAGE_SIZE);
  const people = await db.all(sql`
    select ${foundColumns(viewerId)}, u.created_at from users u where u.id = any(${ids}::bigint[])
    order by array_position(${ids}::bigint[], u.id)`);
  return {
    items: people.map(({createdAt, ...person}) => ({
      ...person,
      reason: reasonFor({...person, createdAt}, viewer, {followed, active}),
    })),
    nextCursor: null,
  };
}
