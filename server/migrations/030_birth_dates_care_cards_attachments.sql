alter table horses
  add birth_date date,
  add check (birth_date is null or extract(year from birth_date) is not distinct from birth_year);

create table care_cards (
  horse_id bigint primary key references horses on delete cascade,
  feed text not null,
  medication text not null,
  warnings text not null,
  contacts json not null
);

alter table media
  drop constraint media_purpose_check,
  add constraint media_purpose_check check (purpose in ('photo', 'xray', 'record'));

-- Records can hold the same picture: one bill for several horses, or a buyer's copy.
create table record_attachments (
  record_id bigint not null references horse_records on delete cascade,
  media_key uuid not null references media,
  position int not null,
  primary key (record_id, media_key)
);
create index on record_attachments (media_key);
create constraint trigger release_attachment after delete on record_attachments
  deferrable initially deferred for each row
  execute function release_media('media_key');
