-- Who added a paragraph to the notes of another keeper's record. It is known by
-- its digest, so one that is reworded is no longer theirs.
create table note_authors (
  record_id bigint not null references horse_records on delete cascade,
  digest text not null,
  author_id bigint references users,
  primary key (record_id, digest)
);
create index on note_authors (author_id);
