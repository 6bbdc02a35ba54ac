-- A report outlives what it is about, and keeps a copy of it while it is open.
alter table reports
  drop constraint reports_post_id_fkey,
  drop constraint reports_comment_id_fkey,
  drop constraint reports_ai_message_id_fkey,
  -- Whose content it is; of an adviser's reply, whose chat. It goes with that account.
  add owner_id bigint references users,
  -- {name, text, link, photoKeys}
  add reported jsonb;

create table report_photos (
  report_id bigint not null references reports on delete cascade,
  media_key uuid not null references media,
  primary key (report_id, media_key)
);
create index on report_photos (media_key);
create constraint trigger release_photo after delete on report_photos
  deferrable initially deferred for each row
  execute function release_media('media_key');

update reports r set (owner_id, reported) = (
  select owner_id, case when r.status = 'open' then
    jsonb_build_object('name', name, 'text', text, 'link', link, 'photoKeys', keys) end
  from (
    select author_id, null::text, text, external_link,
      array(select media_key from post_photos where post_id = r.post_id order by position)
    from posts where id = r.post_id
    union all
    select author_id, null, text, null, '{}' from comments where id = r.comment_id
    union all
    select id, display_name || ' @' || handle, bio, null, array_remove(array[avatar_key], null)
    from users where id = r.user_id
    union all
    select user_id, null, text, null, '{}'
    from ai_messages m join ai_threads t on t.id = m.thread_id where m.id = r.ai_message_id
  ) content (owner_id, name, text, link, keys));

insert into report_photos
  select distinct id, key::uuid from reports, jsonb_array_elements_text(reported -> 'photoKeys') key;

create index on reports (owner_id);
drop index reports_open_once;
create unique index reports_open_once
  on reports (reporter_id, post_id, comment_id, user_id, ai_message_id, md5(reported::text))
  nulls not distinct where status = 'open' and reporter_id is not null;
