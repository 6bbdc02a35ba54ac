create table media (
  key uuid primary key,
  owner_id bigint not null references users,
  purpose text not null check (purpose in ('photo', 'xray')),
  width integer not null,
  height integer not null,
  colour text not null,
  attached boolean not null default false,
  created_at timestamptz(3) not null default now()
);
create index on media (owner_id);
create index on media (created_at) where not attached;

-- Keys whose files are to be removed from storage once `due_at` has passed.
create table media_trash (
  key uuid primary key,
  due_at timestamptz not null default now()
);

create function trash_media_files() returns trigger language plpgsql as $$
begin
  insert into media_trash (key) values (old.key);
  perform pg_notify('media_trashed', '');
  return null;
end $$;

create trigger trash_files after delete on media
  for each row execute function trash_media_files();

-- Every column that holds a media key has a foreign key, an index and a
-- deferred trigger naming it here. A picture then goes with its last use.
create function release_media() returns trigger language plpgsql as $$
begin
  delete from media where key = (to_jsonb(old) ->> tg_argv[0])::uuid;
  return null;
exception when foreign_key_violation then
  return null;
end $$;

alter table users add foreign key (avatar_key) references media;
create index on users (avatar_key) where avatar_key is not null;
create constraint trigger release_avatar after update of avatar_key on users
  deferrable initially deferred for each row
  when (old.avatar_key is not null) execute function release_media('avatar_key');
