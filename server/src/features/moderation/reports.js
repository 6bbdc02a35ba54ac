import {raw, sql} from '../../db/sql.js';
import {found, invalid} from '../../errors.js';
import {REPORT_TARGETS, reportedKinds} from '../../rules.js';
import {loadQueued, reportColumns} from './queue.js';
import {TARGETS} from './targets.js';

function targetOf(report) {
  const [kind] = reportedKinds(report);
  const field = REPORT_TARGETS[kind];
  return {...TARGETS[kind], kind, field, id: report[field]};
}

/** Reporting the same thing again, while your report is open, rewords that report. */
export async function fileReport(db, viewerId, report) {
  const {kind, field, id, column, visible} = targetOf(report);
  const {authorId} = found(await db.one(visible(viewerId, id)), kind);
  if (authorId === viewerId) {
    throw invalid(field, `You cannot report your own ${kind}.`);
  }
  return db.one(sql`
    insert into reports as r (reporter_id, ${raw(column)}, reason, details)
    values (${viewerId}, ${id}, ${report.reason}, ${report.details ?? null})
    on conflict (reporter_id, post_id, comment_id, user_id, ai_message_id)
      where status = 'open' and reporter_id is not null
      do update set reason = excluded.reason, details = excluded.details
    returning ${reportColumns}`);
}

export const findReport = (db, id) =>
  db.one(sql`select ${reportColumns} from reports r where id = ${id}`);

/** One decision settles every open report about the same thing. */
export async function resolveReport(db, features, reportId, {hide}) {
  const {kind, id, column, hiddenIn} = targetOf(await loadQueued(db, reportId));
  if (hide && !hiddenIn) {
    throw invalid(
      'hide',
      'An adviser’s reply is private, so it cannot be hidden.',
    );
  }
  if (hide !== undefined && hiddenIn) {
    await db.run(
      sql`update ${raw(hiddenIn)} set hidden = ${hide} where id = ${id}`,
    );
  }
  if (hide && kind === 'profile') {
    for (const feature of features) {
      await feature.onHidden?.(db, id);
    }
  }
  await db.run(sql`
    update reports set status = 'resolved', listed_at = now()
    where ${raw(column)} = ${id} and status = 'open'`);
  return loadQueued(db, reportId);
}

export async function forgetAccount(db, userId) {
  await db.run(sql`delete from reports where user_id = ${userId}`);
  await db.run(
    sql`update reports set reporter_id = null where reporter_id = ${userId}`,
  );
  await db.run(
    sql`update users set hidden = false where id = ${userId} and hidden`,
  );
}
