create table horses (
  id bigint generated always as identity primary key,
  owner_id bigint not null references users,
  position integer not null default 0,
  pedigree_id bigint not null references pedigree_entries,
  name text not null,
  registered_name text,
  search_name text collate "C" not null,
  sex text not null check (sex in ('mare', 'stallion', 'gelding')),
  breed text,
  birth_year smallint,
  colour text,
  height_cm smallint,
  story text,
  status text not null default 'active'
    check (status in ('active', 'retired', 'sold', 'deceased')),
  photo_key uuid references media,
  photo_focus_x real not null default 0.5,
  photo_focus_y real not null default 0.5,
  -- The next three are for the owner only.
  condition_score smallint check (condition_score between 1 and 9),
  passport_number text,
  microchip_number text,
  created_at timestamptz(3) not null default now()
) with (fillfactor = 45);
-- Reordering rewrites rows but no index: none holds `position`, and each page
-- has room for a second version of its rows.
create index on horses (owner_id);
create index on horses (pedigree_id);
create index on horses (search_name, id);
create index on horses using gin (search_name gin_trgm_ops);
create index on horses (photo_key) where photo_key is not null;
create constraint trigger release_photo after delete or update of photo_key on horses
  deferrable initially deferred for each row
  when (old.photo_key is not null) execute function release_media('photo_key');
