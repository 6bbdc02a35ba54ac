import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import sharp from 'sharp';
import {STRIPES, TEST_COLOURS} from '../src/adapters/advisers/eyeTest.js';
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

/** The colours of the stripes in a test picture, read from its pixels. */
async function stripesIn({messages: [{content}]}) {
  const pixels = await sharp(
    Buffer.from(content[0].image_url.url.split(',')[1], 'base64'),
  )
    .resize(STRIPES, 1, {fit: 'fill', kernel: 'nearest'})
    .raw()
    .toBuffer();
  return Array.from({length: STRIPES}, (_, stripe) =>
    Object.keys(TEST_COLOURS).find(name =>
      TEST_COLOURS[name].every(
        (level, band) => Math.abs(level - pixels[stripe * 3 + band]) < 40,
      ),
    ),
  );
}

/**
 * An OpenAI-compatible server on loopback, which does what `will` last set.
 * A `blind` one drops pictures, and guesses.
 */
export async function startMockModel({blind} = {}) {
  const requests = [];
  let behaviour = says({text: 'Noted.'});
  const server = createServer(async (request, response) => {
    const {url, headers} = request;
    const body = await json(request);
    requests.push({url, headers, body});
    if (body.response_format.json_schema.schema.properties.colours) {
      const colours = blind
        ? Array(STRIPES).fill('red')
        : await stripesIn(body);
      says({colours})(response);
    } else {
      behaviour(response);
    }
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
