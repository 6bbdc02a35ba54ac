// What a notice `n` can be about, each in a column of its name and `_id`. A
// notice is shown only while its reader can see every one that it names.
import {isoTime, join, raw, sql} from '../../db/sql.js';
import {horsePhotoJson, photoJson} from '../media/photos.js';
import {canSeeClass} from '../visibility/classes.js';
import {isPublicHorse} from '../visibility/horses.js';
import {
  canSeeComment,
  canSeeHorse,
  canSeePost,
  canSeeUser,
  isPublicPost,
} from '../visibility/policy.js';
import {KINDS} from './kinds.js';

const excerptOf = column => raw(`left(${column}, 200)`);

const POST_PHOTO = sql`coalesce(
  (select ${photoJson('pp.media_key')} from post_photos pp where pp.post_id = p.id order by pp.position limit 1),
  (select ${horsePhotoJson('h')} from post_horses tag join horses h on h.id = tag.horse_id
    where tag.post_id = p.id and h.photo_key is not null and ${isPublicHorse('h')} order by tag.position limit 1))`;

export const SUBJECTS = {
  actor: {
    from: sql`users u where u.id`,
    sees: viewerId => canSeeUser(viewerId, 'u'),
  },
  post: {
    from: sql`posts p where p.id`,
    sees: viewerId => sql`not p.hidden and ${canSeePost(viewerId, 'p')}`,
    shows: sql`'text', ${excerptOf('p.text')}, 'isPublic', ${isPublicPost('p')}, 'photo', ${POST_PHOTO}`,
  },
  comment: {
    from: sql`comments c where c.id`,
    sees: viewerId => canSeeComment(viewerId, 'c'),
    shows: sql`'text', ${excerptOf('c.text')}`,
  },
  horse: {
    from: sql`horses h where h.id`,
    sees: viewerId => canSeeHorse(viewerId, 'h'),
    shows: sql`'name', h.name, 'photo', ${horsePhotoJson('h')}, 'private', h.private`,
  },
  class: {
    from: sql`classes c join users u on u.id = c.trainer_id where c.id`,
    sees: canSeeClass,
    shows: sql`'title', c.title, 'startAt', ${isoTime('c.start_at')}`,
  },
  group: {
    from: sql`groups g where g.id`,
    sees: viewerId => sql`n.id > (
      select notices_from from group_members where group_id = g.id and user_id = ${viewerId})`,
    shows: sql`'name', g.name`,
  },
};

const ofSubject = (name, value) =>
  sql`(select ${value} from ${SUBJECTS[name].from} = n.${raw(name)}_id)`;

/** SQL: what `pick` gives for the kind of `n`, or else `otherwise`. */
export function byKind(pick, otherwise) {
  const cases = Object.entries(KINDS)
    .filter(([, kind]) => pick(kind))
    .map(([name, kind]) => sql`when '${raw(name)}' then ${pick(kind)}`);
  return cases.length > 0
    ? sql`case n.kind ${join(cases, ' ')} else ${otherwise} end`
    : otherwise;
}

export const seesSubjects = viewerId =>
  join(
    Object.entries(SUBJECTS).map(([name, {sees}]) => {
      const condition = byKind(
        kind => kind.sees?.[name]?.(viewerId),
        sees(viewerId),
      );
      return sql`(n.${raw(name)}_id is null or ${ofSubject(name, condition)})`;
    }),
    ' and ',
  );

/** The id of each subject but the actor, and what a row shows of it. */
export const SUBJECT_COLUMNS = join(
  Object.entries(SUBJECTS)
    .filter(([, {shows}]) => shows)
    .map(
      ([name, {shows}]) =>
        sql`n.${raw(name)}_id, ${ofSubject(name, sql`json_build_object(${shows})`)} as "${raw(name)}"`,
    ),
);
