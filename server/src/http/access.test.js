import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {ROUTE_TABLE, requestOf} from '../../testing/routeTable.js';
import {routeFor, startTestServer} from '../../testing/server.js';
import {MARKS, createCast, recordsOf} from '../../testing/world.js';
import {sql} from '../db/sql.js';
import {routes} from '../features/index.js';

const server = await startTestServer();
after(server.stop);

const sharedCast = await createCast(server);
const covered = new Set();

const {public: ownersContent, members, keepers, owner, passport} = MARKS;
const NOT_FOR_STRANGERS = [owner, passport, keepers, members];
const NEVER_SHOWN = {
  follower: [owner, passport, keepers],
  sharer: [owner, passport, members],
  stranger: NOT_FOR_STRANGERS,
  invited: NOT_FOR_STRANGERS,
  formerSharer: NOT_FOR_STRANGERS,
  formerOwner: NOT_FOR_STRANGERS,
  removed: NOT_FOR_STRANGERS,
  blocked: [...NOT_FOR_STRANGERS, ownersContent],
};

// So that lists have something to give away.
const everything = recordsOf(sharedCast, server);
for (const make of Object.values(everything)) {
  await make();
}

for (const row of ROUTE_TABLE) {
  const [line, expected, , changesCast] = row;
  test(`who may ${line}`, async () => {
    // The whole table is more than one account may write in a minute.
    await server.db.run(sql`delete from allowances`);
    const cast = changesCast
      ? await createCast(server, 'Another Yard')
      : sharedCast;
    const {method, path, body} = await requestOf(
      row,
      line.startsWith('GET') ? everything : recordsOf(cast, server),
    );
    covered.add(routeFor(method, path));

    const actual = {};
    for (const role of Object.keys(expected)) {
      const answer = await cast[role].request(method, path, body);
      actual[role] = answer.status < 300 ? 'ok' : answer.status;
      const shown = JSON.stringify(answer.body);
      for (const mark of NEVER_SHOWN[role] ?? []) {
        assert.ok(!shown.includes(mark), `${role} was shown ${mark}`);
      }
    }
    assert.deepEqual(actual, expected);
  });
}

test('the table holds every route', () => {
  assert.deepEqual(
    routes
      .filter(route => !covered.has(route))
      .map(({method, path}) => `${method} ${path}`),
    [],
  );
});
