import {raw, sql} from '../../db/sql.js';
import {mediaUrlOf} from '../media/photos.js';
import {canSeeUser} from '../visibility/policy.js';

const personFields = user => ({
  id: `${user}.id::text`,
  handle: `${user}.handle`,
  displayName: `${user}.display_name`,
  type: `${user}.type`,
  avatarUrl: mediaUrlOf(`${user}.avatar_key`).text,
  demo: `${user}.demo`,
});

/** The columns of a Person, from the `users` row named `user`. */
export const personColumns = user =>
  raw(
    Object.entries(personFields(user))
      .map(([field, value]) => `${value} as "${field}"`)
      .join(),
  );

/** A Person as one JSON column, for nesting in another record. */
export const personJson = user =>
  raw(
    `(select to_json(person) from (select ${personColumns(user).text}) person)`,
  );

/** The Person whose id is in `column`, or null when the viewer cannot see that account. */
export const visiblePersonJson = (viewerId, column) => sql`
  (select ${personJson('seen')} from users seen
    where seen.id = ${raw(column)} and ${canSeeUser(viewerId, 'seen')})`;

/** The Person with this id, if the viewer can see that account. */
export const findVisiblePerson = (db, viewerId, userId) =>
  db.one(
    sql`select ${personColumns('u')} from users u where id = ${userId} and ${canSeeUser(viewerId, 'u')}`,
  );
