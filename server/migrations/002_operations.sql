create table installation (
  only_row boolean primary key default true check (only_row),
  mode text not null check (mode in ('local', 'serve')),
  local_token_secret text not null
);

create table chores (
  name text primary key,
  due_at timestamptz(3) not null
);

-- Unlogged: a crash that forgets these only forgives a minute or a day of use.
create unlogged table allowances (
  name text not null,
  holder text not null,
  used bigint not null,
  resets_at timestamptz(3) not null,
  primary key (name, holder)
);

-- The open WebSockets of every server.
create unlogged table sockets (
  id uuid primary key,
  session_id uuid not null references sessions on delete cascade,
  user_id bigint not null,
  seen_at timestamptz(3) not null default now()
);
create index on sockets (user_id);
create index on sockets (session_id);

-- However a session ends, the server holding its socket hears at once.
create function announce_socket_end() returns trigger language plpgsql as $$
begin
  perform pg_notify('socket_ended', old.id::text);
  return null;
end $$;

create trigger announce_end after delete on sockets
  for each row execute function announce_socket_end();
