// The photos on a record. The caller holds the lock on its calendar.
import {raw, sql} from '../../db/sql.js';
import {conflict} from '../../errors.js';
import {CALENDAR_LIMITS, TOO_MANY_ATTACHMENTS} from '../../rules.js';
import {attachPicture, keyIn, mediaUrlOf, photoJson} from '../media/photos.js';
import {canSeeAttachment} from '../visibility/pictures.js';

const field = 'attachmentUrls';

/** SQL for `{attachments, attachmentUrls}`, of the photos of `record` that the viewer can see; null for none. */
export const attachmentsJson = (viewerId, record) => sql`
  (select jsonb_build_object(
      'attachments', jsonb_agg(${photoJson('upload.key')} order by a.position),
      'attachmentUrls', jsonb_agg(${mediaUrlOf('upload.key')} order by a.position))
    from record_attachments a join media upload on upload.key = a.media_key
    where a.record_id = ${raw(record)}.id and ${canSeeAttachment(viewerId, record, 'upload')}
    having count(*) > 0)`;

/** A record from a row that has that JSON as `attached`. */
export const withAttachments = ({attached, ...record}) => ({
  ...record,
  attachments: [],
  attachmentUrls: [],
  ...attached,
});

/** Adds those of the user's uploads that the record does not hold yet. */
export async function addAttachments(db, userId, recordId, urls = []) {
  for (const url of urls) {
    const isHeld = await db.run(sql`
      select from record_attachments where record_id = ${recordId} and media_key = ${keyIn(url) ?? null}`);
    if (isHeld) {
      continue;
    }
    const key = await attachPicture(db, userId, url, {
      field,
      purpose: 'record',
    });
    const hadRoom = await db.run(sql`
      insert into record_attachments (record_id, media_key, position)
      select ${recordId}::bigint, ${key}::uuid, coalesce(max(position), 0) + 1 from record_attachments
      where record_id = ${recordId} having count(*) < ${CALENDAR_LIMITS.attachments}`);
    if (!hadRoom) {
      throw conflict(`${TOO_MANY_ATTACHMENTS} Remove one first.`, {field});
    }
  }
}

/** Removes those photos `m` that the user can see and that meet the condition. Gives how many. */
export const removeAttachments = (db, userId, recordId, condition) =>
  db.run(sql`
    delete from record_attachments a using horse_records r, media m
    where a.record_id = ${recordId} and r.id = a.record_id and m.key = a.media_key
      and ${canSeeAttachment(userId, 'r', 'm')} and ${condition}`);

export async function replaceAttachments(db, userId, recordId, urls) {
  const keys = urls.flatMap(url => keyIn(url) ?? []);
  await removeAttachments(
    db,
    userId,
    recordId,
    sql`m.key <> all(${keys}::uuid[])`,
  );
  await addAttachments(db, userId, recordId, urls);
  await db.run(sql`
    update record_attachments set position = array_position(${keys}::uuid[], media_key)
    where record_id = ${recordId} and media_key = any(${keys}::uuid[])`);
}

/** Gives each copy, `{id, attachments}`, those of its photos that the seller has not since removed. */
export async function copyAttachments(db, pastOwnerId, copies) {
  const rows = copies.flatMap(({id, attachments}) =>
    attachments.map(({url}, position) => ({id, key: keyIn(url), position})),
  );
  await db.run(sql`
    insert into record_attachments (record_id, media_key, position)
    select id, key, position
    from json_to_recordset(${JSON.stringify(rows)}::text::json) as copy (id bigint, key uuid, position int)
    where key in (select media_key from record_attachments a join horse_records r on r.id = a.record_id
      where r.past_owner_id = ${pastOwnerId})`);
}
