// Who added which paragraph to the notes of another keeper's record.
import {raw, sql} from '../../db/sql.js';
import {PARAGRAPH} from '../../rules.js';

const paragraphsOf = notes =>
  sql`unnest(string_to_array(${notes}, ${PARAGRAPH}::text))`;

/** Marks as the user's what these records' notes have gained since each was `{recordId, notes}`. */
export const signAddedNotes = (db, userId, before) =>
  db.run(sql`
    insert into note_authors (record_id, digest, author_id)
    select distinct r.id, md5(paragraph), ${userId}::bigint
    from unnest(${before.map(({recordId}) => recordId)}::bigint[], ${before.map(({notes}) => notes)}::text[]) was (id, notes)
      join horse_records r using (id), ${paragraphsOf(sql`r.notes`)} paragraph
    where paragraph not in (select ${paragraphsOf(sql`was.notes`)})
    on conflict (record_id, digest) do update set author_id = excluded.author_id`);

/** `{addedNotes}` of the record named `record`, or null if it has none. */
export const addedNotesJson = record => sql`
  case when ${raw(record)}.seconded then (
    select jsonb_build_object('addedNotes',
      jsonb_agg(jsonb_build_object('paragraph', place - 1, 'authorId', author_id::text) order by place))
    from ${paragraphsOf(sql`${raw(record)}.notes`)} with ordinality written (paragraph, place)
      join note_authors on record_id = ${raw(record)}.id and digest = md5(paragraph)
    having count(*) > 0) end`;
