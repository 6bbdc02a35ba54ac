create table horses (
  id bigint generated always as identity primary key,
  owner_id bigint not null references users,
  name text not null,
  status text not null default 'active'
    check (status in ('active', 'retired', 'sold', 'deceased')),
  photo_key uuid references media,
  photo_focus_x real not null default 0.5,
  photo_focus_y real not null default 0.5
);
create index on horses (owner_id);
create index on horses (photo_key) where photo_key is not null;
create constraint trigger release_photo after delete or update of photo_key on horses
  deferrable initially deferred for each row
  when (old.photo_key is not null) execute function release_media('photo_key');
