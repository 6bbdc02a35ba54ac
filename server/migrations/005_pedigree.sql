-- The only store of parentage. Base entries come from a studbook and never
-- descend from a user's; a user's entry is typed, or mirrors their horse.
create table pedigree_entries (
  id bigint generated always as identity primary key,
  name text not null,
  search_name text collate "C" not null,
  -- Null only in the base, when a studbook gives none and records no foal.
  sex text check (sex in ('mare', 'stallion', 'gelding')),
  breed text,
  birth_year smallint,
  country text,
  sire_id bigint references pedigree_entries,
  dam_id bigint references pedigree_entries,
  source text not null check (source in ('base', 'user')),
  studbook text collate "C",
  studbook_key text collate "C",
  generated boolean not null default false,
  creator_id bigint references users,
  -- Deleted, or its horse or account was: it stays only while it has offspring.
  released boolean not null default false
);
create index on pedigree_entries (search_name);
create index on pedigree_entries using gin (search_name gin_trgm_ops);
create index on pedigree_entries (sire_id) where sire_id is not null;
create index on pedigree_entries (dam_id) where dam_id is not null;
create index on pedigree_entries (creator_id) where creator_id is not null;
create unique index on pedigree_entries (studbook, studbook_key)
  where studbook is not null;
