create table posts (
  id bigint generated always as identity primary key,
  author_id bigint not null references users,
  group_id bigint references groups on delete cascade,
  text text,
  hidden boolean not null default false,
  created_at timestamptz(3) not null default now()
);
create index posts_by_author on posts (author_id, created_at desc, id desc)
  where not hidden and group_id is null;

create table post_photos (
  post_id bigint not null references posts on delete cascade,
  position smallint not null,
  media_key uuid not null references media,
  alt text,
  primary key (post_id, position)
);
create index on post_photos (media_key);
create constraint trigger release_photo after delete or update of media_key on post_photos
  deferrable initially deferred for each row
  execute function release_media('media_key');
