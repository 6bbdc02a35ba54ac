-- An account's secret iCalendar address. Only its key's hash is kept.
create table calendar_links (
  user_id bigint primary key references users,
  key_hash text not null unique,
  created_at timestamptz(3) not null default now()
);
