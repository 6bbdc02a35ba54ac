create table classes (
  id bigint generated always as identity primary key,
  trainer_id bigint not null references users,
  title text not null,
  start_at timestamptz(3) not null,
  duration_min integer not null,
  location text not null,
  capacity integer not null,
  price_credits integer not null check (price_credits >= 0),
  seats_taken integer not null default 0,
  cancelled boolean not null default false,
  check (seats_taken between 0 and capacity)
);
create index on classes (trainer_id, start_at, id);

-- Registering again after cancelling is a new row, with a payment of its own.
create table registrations (
  id bigint generated always as identity primary key,
  class_id bigint not null references classes,
  user_id bigint not null references users,
  status text not null default 'registered'
    check (status in ('registered', 'cancelled', 'attended')),
  credits_paid integer not null,
  created_at timestamptz(3) not null default clock_timestamp()
);
create unique index on registrations (class_id, user_id) where status <> 'cancelled';
create index on registrations (class_id, id);
create index on registrations (user_id, class_id, id);

create table credit_packs (
  trainer_id bigint not null references users,
  credits integer not null,
  price_minor integer not null check (price_minor > 0),
  currency text not null,
  primary key (trainer_id, credits)
);

create table wallets (
  id bigint generated always as identity primary key,
  user_id bigint not null references users,
  trainer_id bigint not null references users,
  balance integer not null default 0 constraint wallets_never_negative check (balance >= 0),
  unique (user_id, trainer_id)
);
create index on wallets (trainer_id);

-- The unique columns let a payment credit once, and a registration refund once.
create table credit_txns (
  id bigint generated always as identity primary key,
  wallet_id bigint not null references wallets,
  delta integer not null,
  reason text not null check (reason in ('purchase', 'registration', 'refund')),
  payment_ref text unique,
  registration_id bigint references registrations,
  created_at timestamptz(3) not null default clock_timestamp(),
  unique (registration_id, reason),
  check (case when reason = 'registration' then delta < 0 else delta > 0 end)
);
create index on credit_txns (wallet_id, id);

-- The only writer of a balance.
create function apply_credit_txn() returns trigger language plpgsql as $$
begin
  update wallets set balance = balance + new.delta where id = new.wallet_id;
  return null;
end $$;
create trigger apply_to_balance after insert on credit_txns
  for each row execute function apply_credit_txn();

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise 'the credit ledger is append-only';
end $$;
create trigger append_only before update or delete or truncate on credit_txns
  for each statement execute function refuse_ledger_change();

-- A pack bought by card. `check_at` is null once the processor has nothing more to say.
create table purchases (
  id bigint generated always as identity primary key,
  user_id bigint not null references users,
  trainer_id bigint not null references users,
  credits integer not null,
  price_minor integer not null,
  currency text not null,
  payment_id text not null unique,
  checkout_url text,
  status text not null default 'pending' check (status in ('pending', 'paid', 'failed')),
  check_at timestamptz(3) default now(),
  created_at timestamptz(3) not null default now()
);
create index on purchases (check_at) where check_at is not null;
create index on purchases (user_id, trainer_id, id);
