import sql, {join, raw} from 'sql-template-tag';

export {default as sql, bulk, empty, join, raw} from 'sql-template-tag';

const columnFor = field =>
  raw(field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`));

const defined = fields =>
  Object.entries(fields).filter(([, value]) => value !== undefined);

/** `(a_b, c) values ($1, $2)` from `{aB, c}`. Undefined fields take their default. */
export function columnsAndValues(fields) {
  const entries = defined(fields);
  const columns = entries.map(([field]) => columnFor(field));
  return sql`(${join(columns)}) values (${join(entries.map(([, value]) => value))})`;
}

/** `a_b = $1 and c = $2` from `{aB, c}`. */
export const columnsEqual = fields =>
  join(
    Object.entries(fields).map(
      ([field, value]) => sql`${columnFor(field)} = ${value}`,
    ),
    ' and ',
  );

/** Sets the defined fields of one row; with none, does nothing. */
export async function updateRow(db, table, id, fields) {
  const changes = defined(fields).map(
    ([field, value]) => sql`${columnFor(field)} = ${value}`,
  );
  if (changes.length > 0) {
    await db.run(
      sql`update ${raw(table)} set ${join(changes)} where id = ${id}`,
    );
  }
}

/** A time column as the API writes it, for JSON that is built in SQL. */
export const isoTime = column =>
  raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/** Waits until no other transaction, on any server, holds the named lock. */
export const lock = (db, name) =>
  db.run(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);

/** For a statement whose best plan depends on its values: it is not prepared. */
export const plannedAnew = ({text, values}) => ({
  text,
  values,
  isPlannedAnew: true,
});
