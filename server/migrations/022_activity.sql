create sequence notice_ids;

-- A row with no reader is for every member of its group, so news costs one row
-- however large the group. What a notice is about has no foreign key: it is
-- shown only while that record can be seen, and goes after 90 days.
create table notices (
  id bigint primary key default nextval('notice_ids'),
  user_id bigint,
  kind text not null,
  created_at timestamptz(3) not null default clock_timestamp(),
  -- It is unread while its id is greater. A grouped row's id changes.
  read_id bigint not null default 0,
  actor_id bigint,
  post_id bigint,
  comment_id bigint,
  horse_id bigint,
  class_id bigint,
  group_id bigint,
  details jsonb not null default '{}',
  -- A grouped row has these, and the id and time of its newest standing actor.
  topic text,
  actor_count integer
);
create index on notices (user_id, id);
create index on notices (user_id) where id > read_id;
create index on notices (group_id, id) where user_id is null;
create unique index on notices (user_id, topic) where topic is not null;
create index on notices (actor_id) where actor_id is not null;
create index on notices (post_id) where post_id is not null;
create index on notices (comment_id) where comment_id is not null;

-- An act that is taken back keeps its row, so that repeating it is no news.
create table notice_actors (
  id bigint not null default nextval('notice_ids'),
  user_id bigint not null,
  topic text not null,
  actor_id bigint not null,
  created_at timestamptz(3) not null default clock_timestamp(),
  standing boolean not null default true,
  repeated boolean not null default false,
  primary key (actor_id, user_id, topic)
);
create index on notice_actors (user_id, topic, standing, id);

create table muted_notices (
  user_id bigint not null references users,
  kind text not null,
  primary key (user_id, kind)
);

-- A member gets a group's notices from joining on, and has one mark for its news.
alter table group_members
  add notices_from bigint not null default nextval('notice_ids'),
  add read_id bigint not null default 0;
