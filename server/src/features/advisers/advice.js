// Turns what an adviser proposes into a reply. Every rule is applied here, to a
// model and to the stand-in alike. Whatever throws makes the question fail.
import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {
  CALL_YOUR_VET,
  NOT_AN_XRAY,
  VET_DISCLAIMER,
  soundsUrgent,
  withoutFastWork,
  withoutUnknownStallions,
} from '../../rules.js';
import {fileName} from '../media/store.js';
import {briefFor} from './brief.js';
import {proposeEvents} from './plans.js';
import {CANNOT_READ_IMAGES, describeXray, isColourPhoto} from './xray.js';

const AVAILABILITY_UNKNOWN =
  'The pedigree base does not say whether a stallion is alive or standing at stud, so check with his owner.';

const NO_STALLIONS =
  'The pedigree base holds no stallion of breeding age for this mare, close kin apart.';

async function loadQuestion(db, id) {
  const {timeZone, ...question} = found(
    await db.one(sql`
      select m.id, m.thread_id, m.text, m.image_key, m.time_zone,
        t.user_id, t.adviser, t.horse_id, t.pedigree_id
      from ai_messages m join ai_threads t on t.id = m.thread_id where m.id = ${id}`),
    'chat',
  );
  return {...question, clock: {now: new Date().toISOString(), timeZone}};
}

function required(kept) {
  if (!kept) {
    throw new Error('Nothing in the reply kept to the rules.');
  }
  return kept;
}

function coachReply({text, sessions}, {plan}, clock) {
  const words = required(plan.limit === 'light' ? withoutFastWork(text) : text);
  if (sessions.length === 0) {
    return {text: words};
  }
  const proposedEvents = proposeEvents(sessions, plan, clock);
  required(proposedEvents.length);
  const workLimit = {intensity: plan.limit, reason: plan.reason};
  return {text: words, proposedEvents, workLimit};
}

function breedingReply({text, showStallions}, brief) {
  const {stallions, records, question, history} = brief;
  const known = JSON.stringify([records, question, history]);
  const words = required(withoutUnknownStallions(text, known));
  if (!stallions || !(showStallions || history.length === 0)) {
    return {text: words};
  }
  const note = stallions.length > 0 ? AVAILABILITY_UNKNOWN : NO_STALLIONS;
  return {text: `${words}\n\n${note}`, stallions};
}

async function consult({db, adviser}, question, image) {
  const brief = await briefFor(db, question);
  const advice = await adviser.advise({...brief, image});
  if (image) {
    return {text: describeXray(advice)};
  }
  if (brief.plan) {
    return coachReply(advice, brief, question.clock);
  }
  return brief.adviser === 'breeding'
    ? breedingReply(advice, brief)
    : {text: advice.text};
}

async function examine(services, question) {
  const image = await services.storage.get(fileName(question.imageKey, 'full'));
  if (await isColourPhoto(image)) {
    return {text: NOT_AN_XRAY, standIn: true};
  }
  return services.adviser.readsImages
    ? consult(services, question, image)
    : {text: CANNOT_READ_IMAGES, standIn: true};
}

/** The `text` and other fields of the reply to a question. */
export async function adviceFor(services, questionId) {
  const question = await loadQuestion(services.db, questionId);
  const reply = await (question.imageKey ? examine : consult)(
    services,
    question,
  );
  return {
    standIn: services.adviser.isStandIn,
    ...reply,
    ...(soundsUrgent(question.text) && {
      text: `${CALL_YOUR_VET}\n\n${reply.text}`,
    }),
    ...(question.adviser === 'vet' && {disclaimer: VET_DISCLAIMER}),
  };
}
