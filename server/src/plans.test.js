// What the busiest statements read, on data skewed to tempt the planner.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {rowsRead, settlesOnPlans} from '../testing/plans.js';
import {startTestServer} from '../testing/server.js';
import {raw, sql} from './db/sql.js';
import {createViewerLoader} from './features/auth/access.js';
import {listCareCards} from './features/careCards/cards.js';
import {listRecords} from './features/calendar/records.js';
import {sweepDeletedPosts} from './features/posts/write.js';
import {loadFeed} from './features/feed/loadFeed.js';
import {searchPeople} from './features/people/search.js';
import {listHorsePosts, listUserPosts} from './features/posts/lists.js';
import {loadPost} from './features/posts/read.js';
import {keepsHorse} from './features/visibility/horses.js';

const server = await startTestServer();
after(server.stop);

const ACCOUNTS = 3000;
const POSTS = 6000;
// Accounts 2 to 4 write all but the oldest posts. Each account has the horse of its own id.
const [QUIET, BUSY] = ['1', '2'];
const [FOLLOWS_QUIET, FOLLOWS_MANY, FOLLOWS_HORSES, BLOCKER] = [
  '5',
  '6',
  '7',
  '8',
];
const HORSES_FOLLOWED = 500;
const THREAD = '100';

for (const statement of [
  `insert into users (handle, display_name, search_name, type)
    select 'rider' || n, 'Rider', 'rider', 'rider' from generate_series(1, ${ACCOUNTS}) n`,
  `insert into identities (issuer, subject, user_id) select 'local', id, id from users`,
  'insert into sessions (identity_id) select id from identities',
  `insert into pedigree_entries (name, search_name, sex, source, creator_id)
    select 'Pip', 'pip', 'mare', 'user', id from users order by id`,
  `insert into horses (owner_id, pedigree_id, name, search_name, sex)
    select id, id, name, search_name, sex from pedigree_entries order by id`,
  `insert into posts (author_id, created_at)
    select case when n <= 30 then ${QUIET} else ${BUSY} + n % 3 end, now() - (${POSTS} - n) * interval '1 hour'
    from generate_series(1, ${POSTS}) n`,
  `insert into post_horses (post_id, horse_id, created_at, position) select id, author_id, created_at, 0 from posts`,
  `insert into follows (follower_id, followee_id)
    select ${FOLLOWS_QUIET}, ${QUIET}
    union all select ${FOLLOWS_MANY}, id from users where id <= 500 and id <> ${FOLLOWS_MANY}`,
  `insert into follows (follower_id, followee_id)
    select id, id + n from users, generate_series(1, 500) n where id between 101 and 150`,
  `insert into horse_follows (follower_id, horse_id)
    select ${FOLLOWS_HORSES}, id from horses where id between 101 and 100 + ${HORSES_FOLLOWED}
    union all select id, ${BUSY} from users where id > 100`,
  `insert into horse_sharers (horse_id, user_id, status) select id, 1 + id % ${ACCOUNTS}, 'accepted' from horses`,
  `insert into care_cards (horse_id, feed, medication, warnings, contacts) select id, '', '', '', '[]' from horses`,
  `insert into past_owners (horse_id, user_id, owned_from, owned_until) select id, id, now(), now() from horses order by id`,
  `insert into horse_records (past_owner_id, kind, title, notes, duration_min, done_at)
    select id, 'vet', 'Teeth', '', 30, now() from past_owners, generate_series(1, 3)`,
  `insert into blocks (blocker_id, blocked_id) select ${BLOCKER}, id from users where id between 101 and 120`,
  `insert into comments (post_id, author_id, text) select ${THREAD}, id, 'Lovely' from users`,
  // Most posts have one comment, so a thread looks cheap to read.
  `insert into comments (post_id, author_id, text) select n, 1 + n % ${ACCOUNTS}, 'Thanks' from generate_series(1, 30000) n`,
  `insert into users (handle, display_name, search_name, type, bio_terms)
    select 'idle' || n, 'Idle', 'idle', 'rider', 'ponies' from generate_series(1, 9000) n`,
  `insert into pedigree_entries (name, search_name, source)
    select name, name, 'base' from generate_series(1, 20000) n,
      concat('horse ', case when n > 14000 then 'von' else 'of' || n % 200 end) name`,
]) {
  await server.db.run(raw(statement));
}

const CASES = [
  [
    'a feed stops scanning once its page is full',
    1500,
    db => loadFeed(db, FOLLOWS_MANY, {}),
  ],
  [
    'a quiet author’s posts are found without passing newer ones',
    600,
    db => loadFeed(db, FOLLOWS_QUIET, {}),
  ],
  [
    'a followed horse with no post is not checked',
    1400,
    db => loadFeed(db, FOLLOWS_HORSES, {}),
  ],
  [
    'a profile reads one page of its posts',
    600,
    db => listUserPosts(db, BLOCKER, QUIET, {}),
  ],
  [
    'a horse reads one page of its posts',
    600,
    db => listHorsePosts(db, BLOCKER, BUSY, {}),
  ],
  [
    'blocked comments are counted without reading the thread',
    300,
    db => loadPost(db, BLOCKER, THREAD),
  ],
  [
    'a keeper’s horses are found without passing others',
    100,
    db =>
      db.all(sql`select id from horses h where ${keepsHorse(BLOCKER, 'h')}`),
  ],
  ['so are their care cards', 100, db => listCareCards(db, BLOCKER)],
  [
    'a seller’s originals are found without passing other records',
    300,
    db => listRecords(db, BLOCKER, BLOCKER, {}),
  ],
  [
    'deleted posts are swept without reading other comments',
    100,
    async db => {
      await db.run(sql`insert into deleted_posts values (${POSTS + 1})`);
      await sweepDeletedPosts({db});
    },
  ],
  [
    'a search for a rare word reads only the newest accounts',
    3500,
    async db => {
      // A search is never prepared, so it is always planned with its values.
      await db.run(sql`set local plan_cache_mode = force_custom_plan`);
      await searchPeople(db, BLOCKER, {q: 'xyzzy'});
    },
  ],
  [
    'a common later word is found without passing other names',
    7000,
    db =>
      db.all(
        sql`select id from pedigree_entries where later_words(search_name) @@ 'von:*' limit 20`,
      ),
  ],
];

// Vacuuming makes some indexes cheaper to read, and so changes plans.
for (const upkeep of ['analyze', 'vacuum']) {
  test(`after ${upkeep}`, async t => {
    await server.db.run(raw(upkeep));
    for (const [name, most, work] of CASES) {
      await t.test(name, async () => {
        const rows = await rowsRead(server.db, work);
        assert.ok(rows <= most, `It read ${rows} rows.`);
      });
    }
  });
}

test('what every feed request asks is not planned anew each time', async () => {
  for (const work of [
    db => createViewerLoader(db).load(randomUUID()),
    db => loadFeed(db, FOLLOWS_QUIET, {}),
  ]) {
    assert.equal(await settlesOnPlans(server.db, work), true, `${work}`);
  }
});
