-- Sample rows as version 1.0.0 stored them. Each id is the MD5 of a name.
create function pg_temp.id(name text) returns uuid language sql return md5(name)::uuid;
create function pg_temp.at(clock text) returns timestamptz language sql return ('2027-01-06 ' || clock || 'Z')::timestamptz;
create temporary view names as select unnest('{Ana,Bea,Cat,Dee,Eve,Moderator}'::text[]) as name;

insert into users (id, birth_date, timezone, created_at)
  select pg_temp.id(name), '1996-05-17', 'Europe/Lisbon', pg_temp.at('10:00') from names;
insert into identities select 'email', lower(name) || '@example.com', pg_temp.id(name) from names;
insert into profiles (user_id, name, bio, photo_keys, intents, gender, see_genders, city)
  select pg_temp.id(name), name, 'A sample', array[md5(name)], '{friends}', 'woman', '{}', 'Lisbon' from names;
update users set suspended_at = pg_temp.at('15:00'), suspended_by = 'moderator' where id = pg_temp.id('Eve');
insert into blocks values (pg_temp.id('Ana'), pg_temp.id('Dee'), pg_temp.at('19:30'));

insert into chats (id, kind, title, created_at, last_sent_at) values
  (pg_temp.id('match chat'), 'match', null, pg_temp.at('11:00'), pg_temp.at('18:00')),
  (pg_temp.id('squad chat'), 'squad', 'Owls', pg_temp.at('12:00'), pg_temp.at('19:00')),
  (pg_temp.id('night chat'), 'night', 'Owls + 1', pg_temp.at('17:00'), 'epoch');
insert into chat_members (chat_id, user_id, joined_at)
  select id, pg_temp.id(name), created_at from chats, unnest(case kind
    when 'match' then '{Ana,Bea}' when 'squad' then '{Ana,Cat,Dee}' else '{Ana,Bea,Cat,Dee}'::text[] end) name;
insert into messages (chat_id, sender_id, client_id, type, body, sent_at)
  select pg_temp.id(chat), pg_temp.id(sender), gen_random_uuid(), 'text', body, pg_temp.at(clock) from (values
    ('match chat', 'Ana', 'Olá!', '13:00'), ('match chat', 'Bea', 'Ten?', '18:00'),
    ('squad chat', 'Cat', 'Who is out?', '14:00'), ('squad chat', 'Dee', 'Me', '19:00')
  ) sent (chat, sender, body, clock);
insert into matches (user_a, user_b, chat_id, created_at)
  select least(a, b), greatest(a, b), pg_temp.id('match chat'), pg_temp.at('11:00')
  from pg_temp.id('Ana') a, pg_temp.id('Bea') b;

insert into squads values (pg_temp.id('squad'), 'Owls', pg_temp.id('Cat'), 'ABC234', pg_temp.id('squad chat'), pg_temp.at('12:00'));
insert into squad_members (squad_id, user_id, state, joined_at)
  select pg_temp.id('squad'), pg_temp.id(name), 'in', pg_temp.at('12:0' || place)
  from unnest('{Cat,Ana,Dee}'::text[]) with ordinality seat (name, place);
insert into squad_nights (squad_id, from_id, to_user_id, chat_id, created_at)
  values (pg_temp.id('squad'), pg_temp.id('Ana'), pg_temp.id('Bea'), pg_temp.id('night chat'), pg_temp.at('16:00'));

insert into plans (id, host_id, title, category, place_name, lat, lon, x, y, z, cube, timezone, starts_at, capacity, created_at)
  select pg_temp.id(title), pg_temp.id(host), title, category, 'The square', 38.7139, -9.1394, 4908.05, -789.6, 3984.63,
    92922191, 'Europe/Lisbon', pg_temp.at(clock), 4, pg_temp.at('12:00')
  from (values ('Drinks', 'Bea', 'drinks', '23:00'), ('Stroll', 'Dee', 'walk', '22:00')) made (title, host, category, clock);
insert into plan_members select id, host_id, created_at from plans;
insert into plan_members values (pg_temp.id('Drinks'), pg_temp.id('Ana'), pg_temp.at('13:00'));

insert into reports (reporter_id, accused_id, target_type, target_id, reason, note, evidence, state, created_at)
  select pg_temp.id(reporter), pg_temp.id(accused), 'profile', pg_temp.id(accused), reason, note,
    json_build_object('name', accused), state, pg_temp.at(clock)
  from (values
    ('Bea', 'Dee', 'spam', 'Ordinary', 'open', '11:00'), ('Bea', 'Eve', 'spam', 'Suspended', 'open', '12:00'),
    ('Dee', 'Bea', 'underage', 'Minor', 'open', '13:00'), ('Cat', 'Eve', 'spam', 'Decided', 'actioned', '10:30')
  ) filed (reporter, accused, reason, note, state, clock);
insert into decisions (member_id, moderator_id, action, target_type, reason, decided_at)
  values (pg_temp.id('Eve'), pg_temp.id('Moderator'), 'suspend', 'profile', 'spam', pg_temp.at('15:00'));
