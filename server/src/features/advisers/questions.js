// A question is a row that is pending until it is answered or has failed. Any
// server can fail one that is overdue, so none depends on the server that took it.
import {columnsAndValues, sql} from '../../db/sql.js';
import {conflict, invalid} from '../../errors.js';
import {REPLY_SECONDS, planWishesSchema} from '../../rules.js';
import {announce} from '../../sockets.js';
import {requireTimeZone} from '../calendar/zones.js';
import {attachPicture} from '../media/photos.js';
import {adviceFor} from './advice.js';
import {refundMessage, spendMessage} from './allowance.js';
import {loadMessage, lockMessage} from './messages.js';
import {touchThread} from './threads.js';

const OVERDUE = sql`m.asked_at <= now() - make_interval(secs => ${REPLY_SECONDS})`;

// A reply to an attempt that was given up on must not settle a later one.
const isAttempt = ({id, askedAt}) =>
  sql`m.id = ${id} and m.asked_at = ${askedAt}`;

const settle = (db, status, condition) =>
  db.all(sql`
    update ai_messages m set status = ${status} from ai_threads t
    where t.id = m.thread_id and m.status = 'pending' and ${condition}
    returning m.id, m.asked_at, t.user_id`);

const failQuestions = (database, condition) =>
  database.transaction(async db => {
    for (const {id, askedAt, userId} of await settle(db, 'failed', condition)) {
      await refundMessage(db, userId, askedAt);
      await announce(db, userId, 'unanswered', id);
    }
  });

export const failOverdueQuestions = ({db}) => failQuestions(db, OVERDUE);

export const failPendingQuestions = ({db}) => failQuestions(db, sql`true`);

async function saveReply(db, question, {text, ...advice}) {
  const [settled] = await settle(db, 'answered', isAttempt(question));
  if (settled) {
    const {id} = await db.one(sql`
      insert into ai_messages (thread_id, role, text, question_id, advice)
      values (${question.threadId}, 'assistant', ${text}, ${question.id},
        ${JSON.stringify(advice)}::text::json)
      returning id`);
    await announce(db, settled.userId, 'message', id);
  }
}

async function answer(services, question) {
  try {
    const advice = await adviceFor(services, question.id);
    await services.db.transaction(db => saveReply(db, question, advice));
  } catch (error) {
    services.log.warn({err: error, questionId: question.id}, 'adviser failed');
    await failQuestions(services.db, isAttempt(question));
  }
}

async function answerAfterCommit(db, services, id) {
  const question = await loadMessage(db, id);
  db.afterCommit(() => services.inBackground(answer(services, question)));
  return question;
}

export async function ask(db, services, userId, threadId, body) {
  const {adviser} = await touchThread(db, userId, threadId);
  if (body.imageUrl && adviser !== 'vet') {
    throw invalid('imageUrl', 'Only the vet adviser takes a picture.');
  }
  const fields = {
    threadId,
    role: 'user',
    text: body.text,
    status: 'pending',
    wishes: sql`${JSON.stringify(planWishesSchema.parse(body))}::text::json`,
    timeZone: requireTimeZone(body.timeZone ?? 'UTC'),
    imageKey: await attachPicture(db, userId, body.imageUrl, {
      field: 'imageUrl',
      purpose: 'xray',
    }),
  };
  await spendMessage(db, userId);
  const {id} = await db.one(
    sql`insert into ai_messages ${columnsAndValues(fields)} returning id`,
  );
  return answerAfterCommit(db, services, id);
}

/** Changes nothing while a reply is on its way, or once it has come. */
export async function askAgain(db, services, userId, id) {
  const {status} = await lockMessage(db, userId, id);
  if (!status) {
    throw conflict('Only a question can be asked again.');
  }
  await failQuestions(db, sql`m.id = ${id} and ${OVERDUE}`);
  const reopened = await db.run(sql`
    update ai_messages set status = 'pending', asked_at = now()
    where id = ${id} and status = 'failed'`);
  if (!reopened) {
    return loadMessage(db, id);
  }
  await spendMessage(db, userId);
  return answerAfterCommit(db, services, id);
}
