create table pedigree_entries (
  id bigint generated always as identity primary key,
  name text not null,
  sex text not null check (sex in ('mare', 'stallion', 'gelding')),
  source text not null check (source in ('base', 'user'))
);
