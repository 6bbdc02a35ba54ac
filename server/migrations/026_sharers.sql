-- An ended share is remembered so that a ride still waiting on the sharer's
-- phone can be saved.
create table horse_sharers (
  horse_id bigint not null references horses on delete cascade,
  user_id bigint not null references users,
  status text not null check (status in ('invited', 'accepted', 'ended')),
  since timestamptz(3) not null default now(),
  primary key (horse_id, user_id)
);
create index on horse_sharers (user_id, status, horse_id);

alter table horse_events add added_by bigint references users on delete set null;
update horse_events e set added_by = h.owner_id from horses h where h.id = e.horse_id;
create index on horse_events (added_by);

-- The new revision makes phones fetch who made what.
update calendars set revision = revision + 1 where horse_id in (select horse_id from horse_events);
