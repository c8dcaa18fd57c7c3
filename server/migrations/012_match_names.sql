-- The names that the two knew each other by. Past matches show these, so that a later name stays hidden.
alter table matches add name_a text not null default '', add name_b text not null default '';
update matches set
  name_a = coalesce((select name from profiles where user_id = user_a), ''),
  name_b = coalesce((select name from profiles where user_id = user_b), '');
