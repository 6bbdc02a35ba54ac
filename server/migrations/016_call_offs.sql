-- How each registration stood when its class was called off.
alter table registrations
  add seated_at_call_off boolean not null default false,
  add refunded_by_call_off boolean not null default false;

-- For earlier call-offs, only the sum of all that came back is known.
update registrations set refunded_by_call_off = true
where class_id in (select id from classes where cancelled);

-- Hiding a trainer now calls off the future classes; do so for those already hidden.
with lessons as (
  update classes set cancelled = true, seats_taken = 0
  where not cancelled and start_at > now() and trainer_id in (select id from users where hidden)
  returning id
), seats as (
  update registrations r set status = 'cancelled', seated_at_call_off = status <> 'cancelled',
    refunded_by_call_off = not exists (
      select from credit_txns where registration_id = r.id and reason = 'refund')
  where class_id in (select id from lessons) returning id
)
insert into credit_txns (wallet_id, delta, reason, registration_id)
select wallet_id, -delta, 'refund', registration_id from credit_txns
where registration_id in (select id from seats) and reason = 'registration'
on conflict do nothing;

-- The card paid another sum than was asked. Any other failure is watched for a week.
alter table purchases add mispaid boolean not null default false;
update purchases set mispaid = true
where status = 'failed' and check_at is null and created_at > now() - interval '7 days';
