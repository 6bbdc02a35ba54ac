// Turns what an adviser proposes into a reply. Every rule is applied here, to a
// model and to the stand-in alike. Whatever throws makes the question fail.
import {standIn} from '../../adapters/advisers/standIn.js';
import {sql} from '../../db/sql.js';
import {found} from '../../errors.js';
import {
  CALL_YOUR_VET,
  MAX_SESSION_MINUTES,
  NOT_AN_XRAY,
  UNFIT_FOR_WORK,
  VET_DISCLAIMER,
  fitnessOf,
  paragraphs,
  soundsUrgent,
} from '../../rules.js';
import {fileName} from '../media/store.js';
import {briefFor} from './brief.js';
import {proposeEvents} from './plans.js';
import {CANNOT_READ_IMAGES, describeXray, isColourPhoto} from './xray.js';

// A model's words are never cut. One of these lines stands above them instead.
const WORK_LIMIT_LINES = {
  light: `Light work only, whatever is said below: walk and groundwork, up to ${MAX_SESSION_MINUTES.light} minutes.`,
  moderate: `No hard work, whatever is said below: no jumping, hills or fast work, and up to ${MAX_SESSION_MINUTES.moderate} minutes.`,
  hard: 'Only a plan’s sessions are checked against this horse’s record, not the words below.',
};
const ONLY_CARDS_CHECKED =
  'Only the stallions on cards were checked against the pedigree base, not the words below.';

const AVAILABILITY_UNKNOWN =
  'The pedigree base does not say whether a stallion is alive or standing at stud, so check with his owner.';

const NO_STALLIONS =
  'The pedigree base holds no stallion of breeding age for this mare, close kin apart.';

const UNFIT = {text: UNFIT_FOR_WORK, standIn: true, fitness: 'unwell'};

async function loadQuestion(db, id) {
  const {timeZone, wishes, ...question} = found(
    await db.one(sql`
      select m.id, m.thread_id, m.text, m.image_key, m.time_zone, m.wishes,
        t.user_id, t.adviser, t.horse_id, t.pedigree_id
      from ai_messages m join ai_threads t on t.id = m.thread_id where m.id = ${id}`),
    'chat',
  );
  return {
    ...question,
    ...wishes,
    fitness:
      question.adviser === 'coach'
        ? fitnessOf(question.text, wishes?.fitness ?? undefined)
        : undefined,
    clock: {now: new Date().toISOString(), timeZone},
  };
}

const coachReply = ({text, sessions}, {plan}, question) => ({
  caution: WORK_LIMIT_LINES[plan.limit],
  text,
  ...(sessions.length > 0 && {
    proposedEvents: proposeEvents(sessions, plan, question),
    workLimit: {intensity: plan.limit, reason: plan.reason},
  }),
});

function breedingReply({text, showStallions}, {stallions, records, history}) {
  const reply = {caution: ONLY_CARDS_CHECKED, text};
  if (records.noRanking) {
    return {...reply, text: paragraphs(text, records.noRanking)};
  }
  if (!stallions || !(showStallions || history.length === 0)) {
    return reply;
  }
  const note = stallions.length > 0 ? AVAILABILITY_UNKNOWN : NO_STALLIONS;
  return {...reply, text: paragraphs(text, note), stallions};
}

function replyFrom(advice, brief, question) {
  if (brief.plan) {
    return coachReply(advice, brief, question);
  }
  return brief.adviser === 'breeding'
    ? breedingReply(advice, brief)
    : {text: advice.text};
}

async function consult({db, adviser}, question) {
  const brief = await briefFor(db, question);
  const advice = await adviser.advise(brief);
  if (advice.unwell) {
    return UNFIT;
  }
  const {caution, text, ...cards} = replyFrom(advice, brief, question);
  return {
    ...cards,
    text: paragraphs(!adviser.isStandIn && caution, text),
    standIn: adviser.isStandIn,
  };
}

/** Says why the picture was not read, and still answers the words sent with it. */
async function withoutPicture(reason, services, question) {
  const reply = question.text
    ? await consult(services, question)
    : {standIn: true};
  return {...reply, text: paragraphs(reason, reply.text)};
}

async function examine(services, question) {
  const {db, adviser, storage} = services;
  const image = await storage.get(fileName(question.imageKey, 'full'));
  if (await isColourPhoto(image)) {
    return withoutPicture(NOT_AN_XRAY, services, question);
  }
  if (!(await adviser.readsImages())) {
    // Asked about an X-ray that it was not shown, a model may invent one.
    return withoutPicture(CANNOT_READ_IMAGES, {db, adviser: standIn}, question);
  }
  const advice = await adviser.advise({
    ...(await briefFor(db, question)),
    image,
  });
  return advice.xray.isXray
    ? {text: describeXray(advice), standIn: false}
    : withoutPicture(NOT_AN_XRAY, services, question);
}

async function replyTo(services, question) {
  const urgent = soundsUrgent(question.text);
  const emergency = {text: CALL_YOUR_VET, standIn: true};
  if (question.fitness === 'unwell') {
    return urgent ? emergency : UNFIT;
  }
  const reply = await (question.imageKey ? examine : consult)(
    services,
    question,
  );
  if (!urgent) {
    return reply;
  }
  return reply.standIn
    ? emergency
    : {...reply, text: paragraphs(CALL_YOUR_VET, reply.text)};
}

/** The `text` and other fields of the reply to a question. */
export async function adviceFor(services, questionId) {
  const question = await loadQuestion(services.db, questionId);
  return {
    fitness: question.fitness,
    ...(await replyTo(services, question)),
    ...(question.adviser === 'vet' && {disclaimer: VET_DISCLAIMER}),
  };
}
