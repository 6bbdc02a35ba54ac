alter table users
  add region text,
  add disciplines text[] not null default '{}',
  add website text,
  add region_terms text collate "C" not null default '',
  add bio_terms text collate "C" not null default '';
alter table horses add breed_terms text collate "C" not null default '';

-- Terms are folded in JavaScript, so the next start fills them in.
update installation set text_outdated = true;

-- Words with spaces between them, and each tag after a "#", which nobody can type.
create function search_terms(words text, tags text[]) returns tsvector
language sql immutable strict parallel safe as $$
  select array_to_tsvector(
    array_remove(string_to_array(words, ' '), '') || array(select '#' || tag from unnest(tags) tag))
$$;

-- Each holds the names too, so that "anna kent" finds an Anna in Kent.
alter table users
  add search_facts tsvector not null generated always as (search_terms(
    search_name || ' ' || replace(handle, '_', ' ') || ' ' || region_terms,
    array_append(disciplines, type))) stored,
  add search_profile tsvector not null generated always as (search_terms(
    search_name || ' ' || replace(handle, '_', ' ') || ' ' || region_terms || ' ' || bio_terms,
    array_append(disciplines, type))) stored;
alter table horses
  add search_facts tsvector not null generated always as (search_terms(search_name || ' ' || breed_terms, '{}')) stored;

create index on users using gin (search_facts) with (fastupdate = off);
create index on users using gin (search_profile) with (fastupdate = off);
create index on horses using gin (search_facts) with (fastupdate = off);
