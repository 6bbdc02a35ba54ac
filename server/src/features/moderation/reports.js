import {raw, sql} from '../../db/sql.js';
import {found, invalid} from '../../errors.js';
import {REPORT_TARGETS, reportedKinds} from '../../rules.js';
import {notify, recountReaders} from '../activity/write.js';
import {loadQueued, reportColumns} from './queue.js';
import {CONTENT_COLUMNS, CONTENT_COPY, TARGETS} from './targets.js';

function targetOf(report) {
  const [kind] = reportedKinds(report);
  const field = REPORT_TARGETS[kind];
  return {...TARGETS[kind], kind, field, id: report[field]};
}

/** Reporting the same thing again, unchanged and while your report is open, rewords that report. */
export async function fileReport(db, viewerId, report) {
  const {kind, field, id, column, visible, content} = targetOf(report);
  const {authorId} = found(await db.one(visible(viewerId, id)), kind);
  if (authorId === viewerId) {
    throw invalid(field, `You cannot report your own ${kind}.`);
  }
  const filed = await db.one(sql`
    insert into reports as r (reporter_id, ${raw(column)}, reason, details, owner_id, reported)
    select ${viewerId}, ${id}, ${report.reason}, ${report.details ?? null}, ${authorId ?? viewerId}, ${CONTENT_COPY}
    from (${content(id)}) content (${CONTENT_COLUMNS})
    on conflict (reporter_id, post_id, comment_id, user_id, ai_message_id, md5(reported::text))
      where status = 'open' and reporter_id is not null
      do update set reason = excluded.reason, details = excluded.details
    returning ${reportColumns}`);
  await db.run(sql`
    insert into report_photos
    select id, key::uuid from reports, jsonb_array_elements_text(reported -> 'photoKeys') key
    where id = ${filed.id} on conflict do nothing`);
  return filed;
}

export const findReport = (db, id) =>
  db.one(sql`select ${reportColumns} from reports r where id = ${id}`);

async function setHidden(db, moderatorId, target, hidden) {
  const {kind, id, hiddenIn, notice, noticeField} = target;
  const changed = await db.one(sql`
    update ${raw(hiddenIn)} set hidden = ${hidden} where id = ${id} and hidden <> ${hidden}
    returning ${raw(notice)}`);
  if (changed && changed.userId !== moderatorId) {
    await notify(db, 'moderation', {
      ...changed,
      details: {target: kind, hidden},
    });
  }
  await recountReaders(db, {[noticeField]: id});
}

/** One decision settles every open report about the same thing, and lets go of what they kept. */
export async function resolveReport(
  db,
  features,
  moderatorId,
  reportId,
  {hide},
) {
  const target = targetOf(await loadQueued(db, reportId));
  const {kind, id, column, hiddenIn} = target;
  if (hide && !hiddenIn) {
    throw invalid(
      'hide',
      'An adviser’s reply is private, so it cannot be hidden.',
    );
  }
  if (hide !== undefined && hiddenIn) {
    await setHidden(db, moderatorId, target, hide);
  }
  if (hide && kind === 'profile') {
    for (const feature of features) {
      await feature.onHidden?.(db, id);
    }
  }
  await db.run(sql`
    with resolved as (
      update reports set status = 'resolved', listed_at = now(), reported = null
      where ${raw(column)} = ${id} and status = 'open' returning id)
    delete from report_photos where report_id in (select id from resolved)`);
  return loadQueued(db, reportId);
}

export async function forgetAccount(db, userId) {
  await db.run(sql`delete from reports where owner_id = ${userId}`);
  await db.run(
    sql`update reports set reporter_id = null where reporter_id = ${userId}`,
  );
  await db.run(
    sql`update users set hidden = false where id = ${userId} and hidden`,
  );
}
