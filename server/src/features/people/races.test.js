// The embedded database takes requests in turn, so these need PostgreSQL.
import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {
  announce,
  classFields,
  signUpPupil,
  signUpTrainer,
} from '../../../testing/classes.js';
import {onPostgres} from '../../../testing/database.js';
import {reportProfile} from '../../../testing/moderators.js';
import {overlap} from '../../../testing/overlap.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

// Each tie gives its request, and names the table that it writes.
const TIES = {
  invitation: {
    table: 'group_members',
    async prepare(centre, {handle}) {
      const {id} = await centre.post('/groups', {name: 'Liveries'});
      return () => centre.request('POST', `/groups/${id}/members`, {handle});
    },
  },
  registration: {
    table: 'registrations',
    async prepare(centre, rider) {
      const {id} = await announce(centre);
      return () => rider.request('POST', `/classes/${id}/register`);
    },
  },
  sale: {
    table: 'credit_txns',
    prepare:
      (centre, {handle}) =>
      () =>
        centre.request('POST', '/credit-sales', {handle, credits: 5}),
  },
  purchase: {
    table: 'purchases',
    prepare: (centre, rider) => () =>
      rider.request('POST', `/wallets/${centre.id}/purchases`, {credits: 5}),
  },
  follow: {
    table: 'follows',
    prepare: (centre, rider) => () =>
      centre.request('PUT', `/users/${rider.id}/follow`),
  },
  class: {
    table: 'classes',
    prepare: centre => () => centre.request('POST', '/classes', classFields()),
  },
};

const BETWEEN_TWO = [
  'invitation',
  'registration',
  'sale',
  'purchase',
  'follow',
];

describe('on two servers', {skip: !onPostgres}, async () => {
  const one = await startTestServer();
  const other = await startTestServer({env: one.env});
  after(() => other.stop().finally(one.stop));

  const elsewhere = account => other.clientFor(account.accessToken);
  const endings = {
    'the rider’s block': [
      BETWEEN_TWO,
      (centre, rider) => () =>
        elsewhere(rider).put(`/users/${centre.id}/block`),
    ],
    'the centre’s block': [
      BETWEEN_TWO,
      (centre, rider) => () =>
        elsewhere(centre).put(`/users/${rider.id}/block`),
    ],
    'the rider’s deletion': [
      BETWEEN_TWO,
      (_centre, rider) => () => elsewhere(rider).delete('/users/me'),
    ],
    'the centre’s deletion': [
      ['registration', 'purchase'],
      centre => () => elsewhere(centre).delete('/users/me'),
    ],
    'the centre’s hiding': [
      ['registration', 'sale', 'purchase', 'class'],
      async centre => {
        const decide = await reportProfile(other, centre);
        return () => decide(true);
      },
    ],
  };

  async function race(tie, prepareEnding) {
    const centre = await signUpTrainer(one, {type: 'centre'});
    const rider = await signUpPupil(one, centre);
    const send = await TIES[tie].prepare(centre, rider);
    return {centre, rider, send, end: await prepareEnding(centre, rider)};
  }

  const tiesLeft = (centre, rider) =>
    one.db.all(sql`
      select 'membership' as tie from group_members where user_id = ${rider.id}
      union all select 'seat' from registrations where user_id = ${rider.id} and status <> 'cancelled'
      union all select 'follow' from follows where followee_id = ${rider.id}
      union all select 'class' from classes join users u on u.id = trainer_id
        where u.id = ${centre.id} and u.hidden and not cancelled`);

  for (const [ending, [ties, prepareEnding]] of Object.entries(endings)) {
    for (const tie of ties) {
      test(`${ending} waits for a ${tie} under way, and leaves no tie`, async () => {
        const {centre, rider, send, end} = await race(tie, prepareEnding);
        const [{status}] = await overlap(one, TIES[tie].table, send, end);
        assert.ok(status < 300);
        assert.deepEqual(await tiesLeft(centre, rider), []);
      });
    }
  }

  for (const tie of BETWEEN_TWO) {
    test(`a ${tie} waits for a block under way, and is refused`, async () => {
      const {send, end} = await race(tie, endings['the rider’s block'][1]);
      const [, {status}] = await overlap(one, 'blocks', end, send);
      assert.equal(status, 404);
    });
  }
});
