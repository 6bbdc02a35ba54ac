-- A comment carries the reasons for which it is withheld, so that its post's
-- stored count leaves it out and no read has to list hidden profiles.
alter table comments
  add author_hidden boolean not null default false,
  -- How many blocks stand between its writer and its post's author.
  add blocks smallint not null default 0,
  add counted boolean not null
    generated always as (not hidden and not author_hidden and blocks = 0) stored;

create or replace function count_comments() returns trigger language plpgsql as $$
begin
  update posts set comment_count = comment_count + rows * tg_argv[0]::int
  from (select post_id, count(*) as rows from changed where counted group by post_id) tally
  where id = post_id;
  return null;
end $$;

create or replace function count_comments_by(authors bigint[], post bigint, total integer)
returns integer language plpgsql stable strict as $$
begin
  if total < cardinality(authors) * 4 then
    return (select count(*) from comments
      where post_id = post and counted and (author_id in (select unnest(authors))) is true);
  end if;
  return (select sum((select count(*) from comments
    where author_id = author and post_id between post and post and counted))
    from unnest(authors) author);
end $$;

-- Holding the writer's row makes a moderator who is hiding it wait, and then find this comment.
create function copy_author_hidden() returns trigger language plpgsql as $$
begin
  select hidden into new.author_hidden from users where id = new.author_id for share;
  return new;
end $$;

create trigger copy_author_hidden before insert on comments
  for each row execute function copy_author_hidden();

create function mark_comments_of_hidden() returns trigger language plpgsql as $$
begin
  update comments set author_hidden = new.hidden where author_id = new.id;
  return null;
end $$;

create trigger mark_comments after update of hidden on users
  for each row when (old.hidden <> new.hidden) execute function mark_comments_of_hidden();

-- The argument is what each of the `changed` blocks adds.
create function mark_comments_of_blocked() returns trigger language plpgsql as $$
begin
  update comments c set blocks = blocks + tg_argv[0]::int * cardinality(array_positions(others, author))
  from (
    select id, others, (select author_id from posts where id = post_id) as author
    from comments join (
      select writer, array_agg(other) as others
      from changed, lateral (values (blocker_id, blocked_id), (blocked_id, blocker_id)) pair (writer, other)
      group by writer) sides on writer = author_id) written
  where c.id = written.id and author = any (others);
  return null;
end $$;

create trigger mark_comments_blocked after insert on blocks
  referencing new table as changed execute function mark_comments_of_blocked(1);
create trigger mark_comments_unblocked after delete on blocks
  referencing old table as changed execute function mark_comments_of_blocked('-1');

update comments set author_hidden = true where author_id in (select id from users where hidden);
update comments c set blocks = standing.blocks
from (
  select c.id, count(*) as blocks
  from blocks cross join lateral (values (blocker_id, blocked_id), (blocked_id, blocker_id)) pair (writer, other)
  join comments c on c.author_id = writer
  join posts p on p.id = c.post_id and p.author_id = other
  group by c.id) standing
where c.id = standing.id;

-- An author's own list holds their hidden posts too.
create index on posts (author_id, created_at desc, id desc) where hidden and group_id is null;
