-- Another keeper has ticked it too, so its maker's Undo leaves it.
alter table horse_records add seconded boolean not null default false;
