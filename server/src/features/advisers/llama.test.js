// The real back end against llama.cpp. LLAMA_SERVER names its `llama-server`.
import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {addToBase, ask, startChat} from '../../../testing/advisers.js';
import {eventually} from '../../../testing/expect.js';
import {jpeg} from '../../../testing/pictures.js';
import {startTestServer} from '../../../testing/server.js';
import {tinyModel} from '../../../testing/tinyModel.js';

const {LLAMA_SERVER} = process.env;
const API_KEY = 'key-of-this-test';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
}

describe(
  'llama.cpp',
  {skip: !LLAMA_SERVER && 'LLAMA_SERVER is not set'},
  () => {
    let folder, llama, server, owner, mare;

    before(async () => {
      folder = await mkdtemp(join(tmpdir(), 'equestrian-llama-'));
      await writeFile(join(folder, 'tiny.gguf'), tinyModel());
      const port = await freePort();
      const options = `--model tiny.gguf --host 127.0.0.1 --port ${port} --api-key ${API_KEY} --chat-template chatml --threads 1 --parallel 1 --seed 1`;
      llama = spawn(LLAMA_SERVER, options.split(' '), {
        cwd: folder,
        stdio: 'ignore',
      });
      const url = `http://127.0.0.1:${port}`;
      await eventually(async () =>
        assert.ok((await fetch(`${url}/health`)).ok),
      );
      server = await startTestServer({
        env: {
          AI_BASE_URL: `${url}/v1`,
          AI_MODEL: 'tiny',
          AI_API_KEY: API_KEY,
          AI_VISION: 'true',
        },
      });
      owner = await server.signUp();
      mare = await owner.post('/horses', {
        name: 'Maple',
        sex: 'mare',
        conditionScore: 3,
      });
    });

    after(async () => {
      llama.kill();
      await server?.stop();
      await rm(folder, {recursive: true});
    });

    test('holds a model that writes nonsense to a light plan, which saves', async () => {
      const chat = await startChat(owner, 'coach', mare);
      const replies = [];
      for (const text of ['A plan, please', 'Another', 'And one more']) {
        replies.push((await ask(owner, chat, text)).reply);
      }
      assert.ok(replies.every(reply => reply.standIn === false));
      const planned = replies.filter(reply => reply.proposedEvents);
      for (const event of planned.flatMap(reply => reply.proposedEvents)) {
        assert.equal(event.intensity, 'light');
        assert.ok(event.durationMin <= 30);
      }
      assert.ok(
        (await owner.post(`/ai/messages/${planned[0].id}/schedule`)).saved,
      );
    });

    test('answers as vet, on breeding and on a pedigree', async () => {
      const stallion = await addToBase(server.db, 'Harrier', {age: 9});
      const replyOf = async adviser =>
        (await ask(owner, await startChat(owner, adviser, mare), 'Hello'))
          .reply;
      assert.ok((await replyOf('vet')).disclaimer);
      assert.equal((await replyOf('breeding')).stallions[0].id, stallion.id);
      assert.ok((await replyOf('pedigree')).text);
    });

    test('fails an X-ray, inventing nothing, when the model has no projector', async () => {
      const {url} = await owner.upload(await jpeg({colour: '#444'}), 'xray');
      const chat = await startChat(owner, 'vet');
      assert.equal((await owner.get('/ai/abilities')).readsXrays, false);
      assert.equal(
        (await ask(owner, chat, '', {imageUrl: url})).status,
        'failed',
      );
    });
  },
);
