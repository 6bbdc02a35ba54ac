alter table horses
  -- Null until its first handover.
  add owned_since timestamptz(3),
  add bred_by_first_owner boolean not null default false;

create table horse_offers (
  id bigint generated always as identity primary key,
  horse_id bigint not null unique references horses on delete cascade,
  seller_id bigint not null references users,
  buyer_id bigint not null references users,
  choices json not null,
  -- What the features packed when the offer was made.
  contents json not null default '{}',
  created_at timestamptz(3) not null default now(),
  expires_at timestamptz(3) not null
);
create index on horse_offers (seller_id);
create index on horse_offers (buyer_id);

-- `horse_id` has no foreign key: the row holds the records that its owner
-- kept, and those outlast the horse. A deleted account leaves only the years.
create table past_owners (
  id bigint generated always as identity primary key,
  horse_id bigint not null,
  user_id bigint references users,
  horse_name text,
  name_hidden boolean not null default false,
  owned_from timestamptz(3) not null,
  owned_until timestamptz(3) not null
);
create index on past_owners (horse_id, id);
create index on past_owners (user_id, horse_id);

-- A record is in a horse's calendar, or kept by a past owner.
alter table horse_records
  alter horse_id drop not null,
  add past_owner_id bigint references past_owners on delete cascade,
  add check ((horse_id is null) <> (past_owner_id is null));
create index on horse_records (past_owner_id) where past_owner_id is not null;

alter table rides add former_horse_id bigint references horses on delete set null;
create index on rides (former_horse_id) where former_horse_id is not null;

create table declined_requests (
  horse_id bigint not null references horses on delete cascade,
  kind text not null,
  from_id bigint not null references users,
  to_id bigint not null references users,
  declined_at timestamptz(3) not null default now(),
  primary key (horse_id, kind, from_id, to_id)
);
