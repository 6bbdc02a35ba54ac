create table follows (
  follower_id bigint not null references users,
  followee_id bigint not null references users,
  created_at timestamptz(3) not null default now(),
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follows (followee_id, created_at desc, follower_id desc);
create index on follows (follower_id, created_at desc, followee_id desc);

create table blocks (
  blocker_id bigint not null references users,
  blocked_id bigint not null references users,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

-- The words of name and handle, each after a space, so that '% fer%' finds the start of any.
alter table users add search_words text collate "C" not null
  generated always as (' ' || search_name || ' ' || replace(handle, '_', ' ')) stored;
create index on users using gin (search_words gin_trgm_ops) with (fastupdate = off);
create index on users using gin (string_to_array(search_words, null)) with (fastupdate = off);
create index on users (search_name);
