-- A name from each of its later words on: "sadlers wells ii" gives "wells ii" and
-- "ii". Indexed, they find the start of a later word as the name's index finds the
-- name's start. Nobody can type more than 100 characters of one. Its `cost` keeps a
-- search for a common word on the index: such names may all lie at the table's end.
create function later_words(name text) returns tsvector
language plpgsql immutable strict cost 10000 as $$
declare
  tails text[] := '{}';
begin
  while strpos(name, ' ') between 1 and length(name) - 1 loop
    name := substr(name, strpos(name, ' ') + 1);
    tails := tails || left(name, 100);
  end loop;
  return array_to_tsvector(tails);
end $$;

-- A search probes it a thousand times, and each probe would read the list of pending rows.
create index on pedigree_entries using gin (later_words(search_name)) with (fastupdate = off);
