import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestServer} from '../../../testing/server.js';

const server = await startTestServer();
after(server.stop);

test('relatives come closest first, whoever owns them', async () => {
  const [older, newer] = [await server.signUp(), await server.signUp()];
  const dam = await newer.post('/horses', {name: 'Dam', sex: 'mare'});
  const foalOf = (owner, name) =>
    owner.post('/horses', {name, sex: 'mare', damId: dam.pedigreeId});
  await foalOf(older, 'Half-sister');
  const horse = await foalOf(newer, 'Juniper');

  const relatives = await older.all(`/horses/${horse.id}/relatives`);
  assert.deepEqual(
    relatives.map(({name}) => name),
    ['Dam', 'Half-sister'],
  );
});
