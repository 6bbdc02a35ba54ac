import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {mediaUrlOf} from '../media/photos.js';

const MAX_MESSAGES_SHOWN = 200;

const COLUMNS = sql`
  m.id, m.thread_id, m.role, m.text, m.created_at, ${mediaUrlOf('m.image_key')} as image_url,
  m.status, m.asked_at, m.wishes, m.question_id, m.advice, m.saved,
  case when m.saved then array(
    select proposed ->> 'startAt' from coach_sessions where message_id = m.id order by 1)
  else '{}' end as saved_sessions`;

function toMessage(row) {
  const {
    status,
    askedAt,
    wishes,
    questionId,
    advice,
    saved,
    savedSessions,
    ...message
  } = row;
  return message.role === 'user'
    ? {...message, status, askedAt, ...wishes}
    : {
        ...message,
        questionId,
        ...advice,
        ...(advice?.proposedEvents && {saved, savedSessions}),
      };
}

export async function loadMessage(db, id) {
  const row = await db.one(
    sql`select ${COLUMNS} from ai_messages m where id = ${id}`,
  );
  return row && toMessage(row);
}

export async function listMessages(db, threadId) {
  const rows = await db.all(sql`
    select ${COLUMNS} from ai_messages m
    where thread_id = ${threadId} order by id desc limit ${MAX_MESSAGES_SHOWN}`);
  return rows.reverse().map(toMessage);
}

/** One of the user's own messages, held until the transaction ends. */
export const lockMessage = async (db, userId, id) =>
  found(
    await db.one(sql`
      select m.status
      from ai_messages m join ai_threads t on t.id = m.thread_id
      where m.id = ${id} and t.user_id = ${userId}
      for no key update of m`),
    'message',
  );
