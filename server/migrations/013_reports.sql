-- A profile that a moderator has hidden.
alter table users add hidden boolean not null default false;
create index on users (id) where hidden;

-- A report goes with what it is about, and outlives its reporter's account.
create table reports (
  id bigint generated always as identity primary key,
  reporter_id bigint references users,
  post_id bigint references posts on delete cascade,
  comment_id bigint references comments on delete cascade,
  user_id bigint references users,
  ai_message_id bigint references ai_messages on delete cascade,
  reason text not null,
  details text,
  status text not null default 'open' check (status in ('open', 'resolved')),
  created_at timestamptz(3) not null default now(),
  -- When it joined the list of its present status.
  listed_at timestamptz(3) not null default now(),
  check (num_nonnulls(post_id, comment_id, user_id, ai_message_id) = 1)
);
create index on reports (status, listed_at desc, id desc);
create index on reports (reporter_id);
create index on reports (post_id) where post_id is not null;
create index on reports (comment_id) where comment_id is not null;
create index on reports (user_id) where user_id is not null;
create index on reports (ai_message_id) where ai_message_id is not null;
create unique index reports_open_once on reports (reporter_id, post_id, comment_id, user_id, ai_message_id)
  nulls not distinct where status = 'open' and reporter_id is not null;
