-- Text is tidied and folded in JavaScript, so the next start does that part.
alter table installation add text_outdated boolean not null default false;
update installation set text_outdated = true;

-- One or two characters make no trigram. Only other scripts are searched inside words for so few.
create index on horses using gin (string_to_array(search_name, null))
  where octet_length(search_name) > length(search_name);
create index on pedigree_entries using gin (string_to_array(search_name, null))
  where octet_length(search_name) > length(search_name);
