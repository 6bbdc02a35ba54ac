create extension if not exists pg_trgm;

-- A deleted account keeps its row, blanked, so its handle is never reused.
create table users (
  id bigint generated always as identity primary key,
  handle text not null constraint users_handle_taken unique,
  display_name text not null,
  search_name text collate "C" not null,
  type text not null check (type in ('rider', 'trainer', 'centre')),
  bio text not null default '',
  avatar_key uuid,
  moderator boolean not null default false,
  demo boolean not null default false,
  deleted boolean not null default false,
  created_at timestamptz(3) not null default now()
);

-- Who a provider says someone is. `user_id` is null until the first-login form.
create table identities (
  id bigint generated always as identity primary key,
  issuer text not null,
  subject text not null,
  user_id bigint unique references users,
  unique (issuer, subject)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  identity_id bigint not null references identities on delete cascade,
  generation integer not null default 1,
  refreshed_at timestamptz(3) not null default now()
);
create index on sessions (identity_id);

create table nonces (
  value uuid primary key default gen_random_uuid(),
  expires_at timestamptz(3) not null
);

create table idempotency_keys (
  identity_id bigint not null references identities on delete cascade,
  key text not null,
  path text not null,
  -- Only when the caller asked that a repeat have the same body.
  body_hash text,
  response json,
  record_table text,
  record_id bigint,
  created_at timestamptz(3) not null default now(),
  primary key (identity_id, key)
);
