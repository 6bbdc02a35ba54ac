import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {migration, runScript} from '../../../testing/migrations.js';
import {startTestServer} from '../../../testing/server.js';
import {sql} from '../../db/sql.js';

const server = await startTestServer();
after(server.stop);

const day = number => `2026-03-${number}T09:00:00.000Z`;
const SKIPPED = {scheduledAt: day(24), skipped: true, notes: 'Away'};
const EXCEPTIONS = [
  {scheduledAt: day(10), doneAt: day(12), movedTo: day(11)},
  {
    scheduledAt: day(17),
    doneAt: day(17),
    kind: 'vet',
    title: 'Trim',
    durationMin: 20,
    notes: '',
  },
  SKIPPED,
];

test('done visits inside a series become records with the details that they showed', () =>
  server.db.transaction(async db => {
    await runScript(
      db,
      `create schema earlier;
      set local search_path = earlier;
      create table users (id bigint primary key);
      create table horses (id bigint primary key, owner_id bigint, status text);
      ${migration('009_calendar')}
      insert into users values (7);
      insert into horses values (1, 7, 'sold'), (2, 7, 'active');
      insert into horse_events (horse_id, kind, title, notes, duration_min, created_by,
        start_at, time_zone, repeat_weeks, exceptions, first_at)
      select 1, 'farrier', 'Shoes', 'Studs', 60, 'user', '${day(10)}', 'UTC', 1, exceptions::jsonb, '${day(10)}'
      from unnest(array['${JSON.stringify(EXCEPTIONS)}', '[]']) exceptions;
      ${migration('019_horse_records')}`,
    );
    const rows = async query => (await db.all(query)).map(Object.values);

    assert.deepEqual(
      await rows(sql`
        select id, kind, title, notes, duration_min, done_at, made_by, event_id
        from earlier.horse_records order by id`),
      [
        ['1', 'farrier', 'Shoes', 'Studs', 60, new Date(day(12)), '7', '1'],
        ['2', 'vet', 'Trim', '', 20, new Date(day(17)), '7', '1'],
      ],
    );
    const linked = [
      {...EXCEPTIONS[0], recordId: '1'},
      {scheduledAt: day(17), doneAt: day(17), recordId: '2'},
      SKIPPED,
    ];
    assert.deepEqual(
      await rows(sql`select exceptions from earlier.horse_events order by id`),
      [[linked], [[]]],
    );
    assert.deepEqual(
      await rows(
        sql`select revision, bytes > 0 from earlier.calendars order by horse_id`,
      ),
      [
        [1, true],
        [0, false],
      ],
    );
  }));
