-- Rides saved so far may have a stray fix in their lines.
alter table rides add lines_outdated boolean not null default true;
alter table rides alter lines_outdated set default false;
create index on rides (id) where lines_outdated;
