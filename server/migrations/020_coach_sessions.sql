-- Of a question to the coach: `{fitness, weekdays, time}`, as far as given.
alter table ai_messages add column wishes json;

-- An event that a plan added, and the session as it was `proposed`. While the
-- two agree, nobody has moved it or written on it, and a new plan may replace it.
create table coach_sessions (
  event_id bigint primary key references horse_events on delete cascade,
  message_id bigint references ai_messages on delete set null,
  proposed json not null
);
create index on coach_sessions (message_id) where message_id is not null;

insert into coach_sessions (event_id, message_id, proposed)
select distinct on (e.id) e.id, m.id, proposed
from ai_messages m
join ai_threads t on t.id = m.thread_id
cross join json_array_elements(m.advice -> 'proposedEvents') proposed
join horse_events e on e.horse_id = t.horse_id and e.created_by = 'coachAi'
  and e.start_at = (proposed ->> 'startAt')::timestamptz and e.title = proposed ->> 'title'
where m.saved
order by e.id, m.id desc;
