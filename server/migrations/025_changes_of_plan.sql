alter table classes add description text not null default '';

-- Set when the class's time or place changes after the booking.
alter table registrations add refund_until timestamptz(3);

-- An undone sale is a second purchase row, of the opposite amount, so purchases
-- still add up to what was sold.
alter table credit_txns
  add undoes_id bigint unique references credit_txns,
  drop constraint credit_txns_check,
  add constraint credit_txns_sign check (
    case when reason = 'registration' or undoes_id is not null then delta < 0 else delta > 0 end);

create function refuse_taking_back() returns trigger language plpgsql as $$
begin
  if not exists (
    select from credit_txns where id = new.undoes_id and reason = 'purchase' and payment_ref is null
      and (wallet_id, reason, -delta) = (new.wallet_id, new.reason, new.delta)
  ) then
    raise 'only a whole sale in person can be undone';
  end if;
  return new;
end $$;
create trigger in_person_only before insert on credit_txns
  for each row when (new.undoes_id is not null) execute function refuse_taking_back();

-- Those who left a group, and so rejoin only by agreeing. `asked_at` is an open invitation.
create table group_leavers (
  group_id bigint not null references groups on delete cascade,
  user_id bigint not null references users,
  asked_at timestamptz(3),
  primary key (group_id, user_id)
);
create index on group_leavers (user_id);
