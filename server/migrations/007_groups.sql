create table groups (
  id bigint generated always as identity primary key,
  centre_id bigint not null references users,
  name text not null,
  description text not null default ''
);
create index on groups (centre_id);

create table group_members (
  group_id bigint not null references groups on delete cascade,
  user_id bigint not null references users,
  role text not null check (role in ('admin', 'member')),
  joined_at timestamptz(3) not null default clock_timestamp(),
  primary key (group_id, user_id)
);
create index on group_members (user_id, joined_at desc, group_id desc);
create index on group_members (group_id, joined_at, user_id);
