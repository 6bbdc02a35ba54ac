create table ai_threads (
  id bigint generated always as identity primary key,
  user_id bigint not null references users,
  adviser text not null check (adviser in ('coach', 'vet', 'breeding', 'pedigree')),
  horse_id bigint references horses on delete cascade,
  -- Only for a chat about an entry that is nobody's horse.
  pedigree_id bigint references pedigree_entries on delete cascade,
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now()
);
create index on ai_threads (user_id, updated_at desc, id desc);
create index on ai_threads (horse_id) where horse_id is not null;
create index on ai_threads (pedigree_id) where pedigree_id is not null;

create table ai_messages (
  id bigint generated always as identity primary key,
  thread_id bigint not null references ai_threads on delete cascade,
  role text not null check (role in ('user', 'assistant')),
  text text not null,
  created_at timestamptz(3) not null default now(),

  -- Of a question. Each attempt to answer it has its own `asked_at`.
  image_key uuid references media,
  time_zone text,
  status text check (status in ('pending', 'answered', 'failed')),
  asked_at timestamptz(3) not null default now(),

  -- Of a reply. `advice` holds its plan, stallions or findings as they were given.
  question_id bigint unique references ai_messages on delete cascade,
  advice json,
  saved boolean not null default false
);
create index on ai_messages (thread_id, id);
create index on ai_messages (asked_at) where status = 'pending';
create index on ai_messages (image_key) where image_key is not null;
create constraint trigger release_image after delete on ai_messages
  deferrable initially deferred for each row
  when (old.image_key is not null) execute function release_media('image_key');

-- Apart from the messages, so that deleting a thread gives none back.
create table ai_usage (
  user_id bigint primary key references users,
  day date not null,
  used integer not null
);
