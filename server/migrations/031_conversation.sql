-- `mentions` holds `{userId, handle}` with the handle as it was written, so a
-- mention follows its person through a change of handle.
alter table posts
  add mentions jsonb not null default '[]',
  -- Everyone whom it has ever told of a mention.
  add told_ids bigint[] not null default '{}';

-- A reply outlives what it answers, so neither id has a foreign key.
alter table comments
  add mentions jsonb not null default '[]',
  add reply_to_id bigint,
  -- The comment that a reply stands under: the first of its chain.
  add root_id bigint;
create index on comments (post_id, coalesce(root_id, id), id);

alter table likes add created_at timestamptz(3) not null default now();
drop index likes_post_id_idx;
create index on likes (post_id, created_at desc, user_id desc);
