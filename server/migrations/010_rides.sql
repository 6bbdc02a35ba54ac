create table rides (
  id bigint generated always as identity primary key,
  user_id bigint not null references users,
  horse_id bigint references horses on delete set null,
  started_at timestamptz(3) not null,
  ended_at timestamptz(3) not null check (ended_at >= started_at),
  duration_sec double precision not null,
  moving_sec double precision not null,
  distance_m double precision not null,
  -- Encoded polylines, one a segment: for a list's thumbnail, and for the map.
  outline text[] not null,
  trace text[] not null,
  -- Gzipped JSON. Points are only ever read whole.
  points bytea not null
);
alter table rides alter points set storage external;
create index on rides (user_id, started_at desc, id desc);
create index on rides (horse_id, started_at desc, id desc) where horse_id is not null;
