-- A post's counted comments by these authors, found from whichever side is
-- smaller: one lookup costs about as much as reading four comments. `between`
-- keeps it on the index by author, where `=` may read the whole thread. As a
-- strict function, it costs a reader with no blocks nothing, not even a plan.
create or replace function count_comments_by(authors bigint[], post bigint, total integer)
returns integer language plpgsql stable strict as $$
begin
  if total < cardinality(authors) * 4 then
    return (select count(*) from comments
      where post_id = post and counted and author_id in (select unnest(authors)));
  end if;
  return (select sum((select count(*) from comments where author_id = author and post_id between post and post and counted))
    from unnest(authors) author);
end $$;
