-- What a horse had of its own before it was linked to the base, for unlinking
-- to bring back. Meanwhile the entry has no creator, and nobody sees it.
create table set_aside_entries (
  horse_id bigint primary key references horses on delete cascade,
  entry_id bigint not null unique references pedigree_entries,
  registered_name text,
  -- The foals that moved to the base entry with the horse.
  foal_ids bigint[] not null
);
