-- Beside her done visits, a seller keeps what she had planned, and any tick
-- that reaches the server after the handover.
alter table horse_records
  -- `done_at` is then the planned time.
  add planned boolean not null default false,
  -- Names such a late tick, so that it can be taken back.
  add mark_id text,
  add check (past_owner_id is not null or not planned and mark_id is null);
