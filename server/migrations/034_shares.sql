-- An account's link to a post, a horse or a profile. The key is kept, since sharing again gives the same address.
create table shares (
  id bigint generated always as identity primary key,
  key text not null unique,
  maker_id bigint not null references users,
  post_id bigint references posts on delete cascade,
  horse_id bigint references horses on delete cascade,
  user_id bigint references users,
  created_at timestamptz(3) not null default now(),
  check (num_nonnulls(post_id, horse_id, user_id) = 1)
);

create index shares_by_maker on shares (maker_id, id);
create unique index shares_of_post on shares (post_id, maker_id) where post_id is not null;
create unique index shares_of_horse on shares (horse_id, maker_id) where horse_id is not null;
create unique index shares_of_user on shares (user_id, maker_id) where user_id is not null;
