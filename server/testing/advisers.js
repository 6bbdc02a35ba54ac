import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {columnsAndValues, sql} from '../src/db/sql.js';
import {eventually} from './expect.js';

export const startChat = (user, adviser, horse) =>
  user.post('/ai/threads', {adviser, horseId: horse?.id});

/** Waits for a question to settle: its `status` and, if it has one, its `reply`. */
export const outcomeOf = (user, {id, threadId}) =>
  eventually(async () => {
    const {messages} = await user.get(`/ai/threads/${threadId}`);
    const question = messages.find(message => message.id === id);
    assert.notEqual(question.status, 'pending');
    return {...question, reply: messages.find(each => each.questionId === id)};
  });

export const send = (user, thread, text, fields) =>
  user.post(`/ai/threads/${thread.id}/messages`, {text, ...fields});

export const ask = async (user, ...question) =>
  outcomeOf(user, await send(user, ...question));

export const setMessagesUsed = (db, user, used) =>
  db.run(sql`
    insert into ai_usage values (${user.id}, (now() at time zone 'utc')::date, ${used})
    on conflict (user_id) do update set used = excluded.used`);

export const yearsAgo = years => new Date().getUTCFullYear() - years;

/** Adds an entry to the base: by default a stallion too old to be ranked. */
export const addToBase = (db, name, {sire, dam, age = 40, ...fields} = {}) =>
  db.one(
    sql`insert into pedigree_entries ${columnsAndValues({
      name,
      searchName: name.toLowerCase(),
      sex: 'stallion',
      source: 'base',
      birthYear: yearsAgo(age),
      sireId: sire?.id,
      damId: dam?.id,
      ...fields,
    })} returning id, name`,
  );

/** A behaviour of the mock model: it completes with `content`, JSON unless a string. */
export const says =
  (content, ending = 'stop') =>
  response =>
    response.setHeader('content-type', 'application/json').end(
      JSON.stringify({
        id: randomUUID(),
        choices: [
          {
            finish_reason: ending,
            message: {
              role: 'assistant',
              content:
                typeof content === 'string' ? content : JSON.stringify(content),
            },
          },
        ],
      }),
    );

export const neverAnswers = () => {};

/** An OpenAI-compatible server on loopback, which does what `will` last set. */
export async function startMockModel() {
  const requests = [];
  let behaviour = says({text: 'Noted.'});
  const server = createServer(async (request, response) => {
    const {url, headers} = request;
    requests.push({url, headers, body: await json(request)});
    behaviour(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    env: {
      AI_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
      AI_MODEL: 'mock',
    },
    requests,
    will: next => (behaviour = next),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
