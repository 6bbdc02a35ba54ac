// The embedded database takes requests in turn, so these need PostgreSQL.
import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {createClient} from '../../../testing/client.js';
import {startCommand} from '../../../testing/command.js';
import {onPostgres} from '../../../testing/database.js';
import {offerPath, offerTo} from '../../../testing/handovers.js';
import {overlap} from '../../../testing/overlap.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

// What the seller does meanwhile: her request, a table that it writes, her status
// if the acceptance came first, and who has the horse if she did.
const RIVALS = {
  'edits it': {
    request: ({path}) => ['PATCH', path, {name: 'Oak'}],
    table: 'pedigree_entries',
    late: 403,
    winner: 'buyer',
  },
  'deletes it': {
    request: ({path}) => ['DELETE', path],
    table: 'pedigree_entries',
    late: 403,
  },
  'deletes her account': {
    request: () => ['DELETE', '/users/me'],
    table: 'posts',
    late: 204,
  },
  'blocks the buyer': {
    request: ({buyer}) => ['PUT', `/users/${buyer.id}/block`],
    table: 'blocks',
    late: 204,
    winner: 'seller',
  },
  'withdraws the offer': {
    request: ({horse}) => ['DELETE', offerPath(horse)],
    table: 'horse_offers',
    late: 404,
    winner: 'seller',
  },
  // While one offer is open, another is refused before it writes.
  'offers it to another': {
    request: ({horse, other}) => [
      'POST',
      offerPath(horse),
      {handle: other.handle, includeRecords: true},
    ],
    late: 403,
  },
};

describe(
  'accepting on one server while, on another, the seller',
  {skip: !onPostgres},
  async () => {
    const one = await startTestServer();
    // A process of its own, since servers in one process queue for parentage together.
    const second = await startCommand(['local', '--bare'], {
      ...one.env,
      LOG_LEVEL: 'info',
    });
    after(() => second.stop().finally(one.stop));

    async function race({request}) {
      const [seller, buyer, other] = [
        await one.signUp(),
        await one.signUp(),
        await one.signUp(),
      ];
      const horse = await seller.post('/horses', {
        name: 'Acorn',
        sex: 'stallion',
      });
      await offerTo(seller, buyer, horse, true);
      const sale = {seller, buyer, other, horse, path: `/horses/${horse.id}`};
      const elsewhere = createClient(second.url, {token: seller.accessToken});
      return {
        ...sale,
        accept: () => buyer.request('POST', `${offerPath(horse)}/accept`),
        rival: () => elsewhere.request(...request(sale)),
      };
    }

    async function assertOwner({horse}, owner) {
      const owners = await one.db.all(sql`
      select h.owner_id, e.creator_id from horses h join pedigree_entries e on e.id = h.pedigree_id
      where h.id = ${horse.id} and not e.released`);
      assert.deepEqual(
        owners,
        owner ? [{ownerId: owner.id, creatorId: owner.id}] : [],
      );
      assert.equal(
        await one.db.run(
          sql`select from horse_offers where horse_id = ${horse.id}`,
        ),
        0,
      );
    }

    for (const [deed, rival] of Object.entries(RIVALS)) {
      test(`${deed}, too late`, async () => {
        const sale = await race(rival);
        const answers = await overlap(
          one,
          'past_owners',
          sale.accept,
          sale.rival,
        );
        assert.deepEqual(
          answers.map(({status}) => status),
          [200, rival.late],
        );
        await assertOwner(sale, sale.buyer);
      });

      if (rival.table) {
        test(`${deed}, just before`, async () => {
          const sale = await race(rival);
          const [first, {status}] = await overlap(
            one,
            rival.table,
            sale.rival,
            sale.accept,
          );
          assert.ok(first.status < 300);
          assert.equal(status, rival.winner === 'buyer' ? 200 : 404);
          await assertOwner(sale, sale[rival.winner]);
        });
      }
    }
  },
);
