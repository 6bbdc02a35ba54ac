import {z} from 'zod';
import {sql} from '../../db/sql.js';
import {pageOf, timePageQuery} from '../../http/paging.js';
import {
  ADVISERS,
  newQuestionSchema,
  newThreadSchema,
  oneOf,
  planChoiceSchema,
} from '../../rules.js';
import {inExport} from './inExport.js';
import {loadMessage} from './messages.js';
import {
  ask,
  askAgain,
  failOverdueQuestions,
  failPendingQuestions,
} from './questions.js';
import {previewPlan, removePlan, savePlan} from './schedule.js';
import {
  fullThreadSchema,
  messageSchema,
  planPreviewSchema,
  threadSchema,
} from './schemas.js';
import {
  createThread,
  deleteThread,
  detachThreads,
  listThreads,
  loadThread,
} from './threads.js';

const adviserList = z
  .string({error: 'Name advisers with commas between them.'})
  .optional()
  .transform(names => (names ? names.split(',') : ADVISERS))
  .pipe(z.array(oneOf(ADVISERS)))
  .describe('One adviser, or several with commas between them');

async function abilitiesOf({adviser, log}) {
  const readsXrays = await adviser.readsImages().catch(error => {
    log.warn({err: error}, 'the model took no test picture');
    return false;
  });
  return {readsXrays};
}

const routes = [
  {
    method: 'POST',
    path: '/ai/threads',
    summary: 'Start a chat with an adviser',
    creates: ({db, viewer}, id) => loadThread(db, viewer.id, id),
    body: newThreadSchema,
    response: fullThreadSchema,
    handle: ({db, viewer, body}) => createThread(db, viewer.id, body),
  },
  {
    method: 'GET',
    path: '/ai/threads',
    summary: 'Your chats, the latest used first',
    query: timePageQuery.extend({adviser: adviserList}),
    response: pageOf(threadSchema),
    handle: ({db, viewer, query}) => listThreads(db, viewer.id, query),
  },
  {
    method: 'GET',
    path: '/ai/threads/:id',
    summary: 'A chat with its latest 200 messages, oldest first',
    response: fullThreadSchema,
    handle: ({db, viewer, params}) => loadThread(db, viewer.id, params.id),
  },
  {
    method: 'DELETE',
    path: '/ai/threads/:id',
    summary: 'Delete a chat and its X-rays',
    handle: ({db, viewer, params}) => deleteThread(db, viewer.id, params.id),
  },
  {
    method: 'POST',
    path: '/ai/threads/:id/messages',
    summary:
      'Ask a question, up to 30 a day. The reply arrives on /ws and in the thread.',
    creates: ({db}, id) => loadMessage(db, id),
    status: 202,
    body: newQuestionSchema,
    response: messageSchema,
    handle: ({db, services, viewer, params, body}) =>
      ask(db, services, viewer.id, params.id, body),
  },
  {
    method: 'POST',
    path: '/ai/messages/:id/retry',
    summary: 'Ask again a question that got no reply',
    status: 202,
    response: messageSchema,
    handle: ({db, services, viewer, params}) =>
      askAgain(db, services, viewer.id, params.id),
  },
  {
    method: 'GET',
    path: '/ai/messages/:id/schedule',
    summary: 'What saving a reply’s plan would replace, and its clashes',
    response: planPreviewSchema,
    handle: ({db, viewer, params}) => previewPlan(db, viewer.id, params.id),
  },
  {
    method: 'POST',
    path: '/ai/messages/:id/schedule',
    summary:
      'Save a reply’s plan in place of the Coach’s untouched future sessions, skipping clashes. A repeat adds nothing.',
    creates: ({db}, id) => loadMessage(db, id),
    body: planChoiceSchema,
    response: messageSchema,
    handle: ({db, viewer, params, body}) =>
      savePlan(db, viewer.id, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/ai/messages/:id/schedule',
    summary: 'Remove a saved plan’s untouched future sessions',
    response: messageSchema,
    handle: ({db, viewer, params}) => removePlan(db, viewer.id, params.id),
  },
  {
    method: 'GET',
    path: '/ai/abilities',
    summary: 'Whether the vet can read X-rays on this server',
    response: z.object({readsXrays: z.boolean()}),
    handle: ({services}) => abilitiesOf(services),
  },
];

async function messageEvent(db, id) {
  const message = await loadMessage(db, id);
  return message && {message};
}

export const advisers = {
  routes,
  socketEvents: {message: messageEvent, unanswered: messageEvent},
  chores: [
    {name: 'overdue replies', everySeconds: 5, run: failOverdueQuestions},
  ],
  async start(services) {
    // The embedded database has one server, so nobody is still answering these.
    if (!services.settings.DATABASE_URL) {
      await failPendingQuestions(services);
    }
    return services.adviser.stop;
  },
  onHandedOver: detachThreads,
  inExport,
  async onAccountDeleted(db, userId) {
    await db.run(sql`delete from ai_threads where user_id = ${userId}`);
    await db.run(sql`delete from ai_usage where user_id = ${userId}`);
  },
};
