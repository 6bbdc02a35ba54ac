create table posts (
  id bigint generated always as identity primary key,
  author_id bigint not null references users,
  group_id bigint references groups on delete cascade,
  -- The moment of the insert, not of the transaction's start, so that a post
  -- commits as soon after its place in the order as it can.
  created_at timestamptz(3) not null default clock_timestamp(),
  edited_at timestamptz(3),
  like_count integer not null default 0,
  comment_count integer not null default 0,
  hidden boolean not null default false,
  text text not null default '',
  external_link text,
  link_domain text,
  unique (id, created_at)
);
create index posts_by_author on posts (author_id, created_at desc, id desc)
  where not hidden and group_id is null;
-- Only the feed's bounded scan says `id > 0`. That keeps the planner from
-- walking this whole index in search of one quiet author's posts.
create index posts_by_time on posts (created_at desc, id desc) include (author_id)
  where not hidden and group_id is null and id > 0;
create index posts_by_group on posts (group_id, created_at desc, id desc)
  where group_id is not null;
-- The posts that `posts_by_author` leaves out, for deleting an account.
create index on posts (author_id) where hidden or group_id is not null;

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

-- A tag repeats its post's time, so a horse's posts page through one index.
create table post_horses (
  post_id bigint not null,
  horse_id bigint not null references horses on delete cascade,
  created_at timestamptz(3) not null,
  position smallint not null,
  primary key (post_id, position),
  foreign key (post_id, created_at) references posts (id, created_at)
    on delete cascade on update cascade
);
create unique index on post_horses (horse_id, created_at desc, post_id desc);

-- A post can have tens of thousands of likes and comments, so no foreign key
-- takes them with it: a chore sweeps them up. They are read only through their
-- post, and written only while holding it.
create table deleted_posts (id bigint primary key);

create function note_deleted_posts() returns trigger language plpgsql as $$
begin
  insert into deleted_posts select id from deleted;
  return null;
end $$;

create trigger note_deleted after delete on posts
  referencing old table as deleted execute function note_deleted_posts();

create table likes (
  user_id bigint not null references users,
  post_id bigint not null,
  primary key (user_id, post_id)
);
create index on likes (post_id);

create table comments (
  id bigint generated always as identity primary key,
  post_id bigint not null,
  author_id bigint not null references users,
  created_at timestamptz(3) not null default clock_timestamp(),
  hidden boolean not null default false,
  text text not null
);
create index on comments (post_id, created_at, id);
create index on comments (author_id, post_id);

-- Triggers keep a post's counts, so no statement can leave them wrong. Their
-- argument is what each of the `changed` rows adds.
create function count_likes() returns trigger language plpgsql as $$
begin
  update posts set like_count = like_count + rows * tg_argv[0]::int
  from (select post_id, count(*) as rows from changed group by post_id) tally
  where id = post_id;
  return null;
end $$;

create trigger count_added after insert on likes
  referencing new table as changed execute function count_likes(1);
create trigger count_removed after delete on likes
  referencing old table as changed execute function count_likes('-1');

create function count_comments() returns trigger language plpgsql as $$
begin
  update posts set comment_count = comment_count + rows * tg_argv[0]::int
  from (select post_id, count(*) as rows from changed where not hidden group by post_id) tally
  where id = post_id;
  return null;
end $$;

create trigger count_added after insert on comments
  referencing new table as changed execute function count_comments(1);
create trigger count_removed after delete on comments
  referencing old table as changed execute function count_comments('-1');
create trigger count_updated_to after update on comments
  referencing new table as changed execute function count_comments(1);
create trigger count_updated_from after update on comments
  referencing old table as changed execute function count_comments('-1');

-- A post's visible comments by these authors, found from whichever side is
-- smaller: one lookup costs about as much as reading four comments. `between`
-- keeps it on the index by author, where `=` may read the whole thread. As a
-- strict function, it costs a reader with no blocks nothing, not even a plan.
create function count_comments_by(authors bigint[], post bigint, total integer)
returns integer language plpgsql stable strict as $$
begin
  if total < cardinality(authors) * 4 then
    return (select count(*) from comments
      where post_id = post and not hidden and (author_id in (select unnest(authors))) is true);
  end if;
  return (select sum((select count(*) from comments
    where author_id = author and post_id between post and post and not hidden))
    from unnest(authors) author);
end $$;
