import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {migration, runScript} from '../../../testing/migrations.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

test('a trainer hidden earlier has future classes refunded, and a short payment is marked', () =>
  server.db.transaction(async db => {
    await runScript(
      db,
      `create schema earlier;
      set local search_path = earlier;
      create table users (id bigint primary key, hidden boolean);
      ${migration('012_classes')}
      insert into users values (1, true), (2, false), (3, false);
      insert into classes (trainer_id, title, start_at, duration_min, location, capacity, price_credits, seats_taken)
      select trainer_id, 'Gridwork', now() + days * interval '1 day', 60, 'Arena', 6, 2, 1
      from (values (1, 1), (1, -1), (2, 1)) taught (trainer_id, days);
      insert into registrations (class_id, user_id, credits_paid) values (1, 3, 2), (2, 3, 2), (3, 3, 2);
      insert into wallets (user_id, trainer_id) values (3, 1), (3, 2);
      insert into credit_txns (wallet_id, delta, reason) values (1, 5, 'purchase'), (2, 5, 'purchase');
      insert into credit_txns (wallet_id, delta, reason, registration_id)
      values (1, -2, 'registration', 1), (1, -2, 'registration', 2), (2, -2, 'registration', 3);
      insert into purchases (user_id, trainer_id, credits, price_minor, currency, payment_id, status, check_at)
      values (3, 2, 5, 9000, 'GBP', 'short', 'failed', null), (3, 2, 5, 9000, 'GBP', 'declined', 'failed', now());
      ${migration('016_call_offs')}`,
    );
    const rows = async query => (await db.all(query)).map(Object.values);

    assert.deepEqual(
      await rows(sql`
        select cancelled, seats_taken, status, seated_at_call_off, refunded_by_call_off
        from earlier.classes c join earlier.registrations on class_id = c.id order by c.id`),
      [
        [true, 0, 'cancelled', true, true],
        [false, 1, 'registered', false, false],
        [false, 1, 'registered', false, false],
      ],
    );
    assert.deepEqual(
      await rows(sql`select balance from earlier.wallets order by id`),
      [[3], [3]],
    );
    assert.deepEqual(
      await rows(sql`select payment_id from earlier.purchases where mispaid`),
      [['short']],
    );
  }));
