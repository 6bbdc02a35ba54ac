alter table horses add private boolean not null default false;

-- A horse's own entry mirrors this too, and keeps it when the horse is deleted
-- and the entry stays for its foals.
alter table pedigree_entries add private boolean not null default false;

create index on notices (horse_id) where horse_id is not null;

create table horse_follows (
  follower_id bigint not null references users,
  horse_id bigint not null references horses on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (horse_id, follower_id)
);
create index on horse_follows (follower_id, created_at desc, horse_id desc);
