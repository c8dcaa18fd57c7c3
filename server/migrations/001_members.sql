create table users (
  id uuid primary key default gen_random_uuid(),
  -- A compact stand-in for the id, used only inside the feed's read model.
  key integer generated always as identity unique,
  birth_date date,
  timezone text,
  terms_accepted_at timestamptz,
  created_at timestamptz not null,
  suspended_at timestamptz,
  suspended_by text check (suspended_by in ('reports', 'moderator')),
  deleted_at timestamptz,
  pings_used integer not null default 0,
  pings_refill_at timestamptz
);

-- The issuer is 'email' for an address proved by code, or an OpenID Connect issuer.
create table identities (
  issuer text not null,
  subject text not null,
  user_id uuid not null references users on delete cascade,
  primary key (issuer, subject)
);
create index on identities (user_id);

create table barred_identities (
  identity_hash text primary key,
  reason text not null check (reason in ('underage', 'suspended'))
);

create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table profiles (
  user_id uuid primary key references users on delete cascade,
  name text not null,
  bio text not null,
  photo_keys text[] not null,
  intents text[] not null,
  gender text not null,
  see_genders text[] not null,
  see_min_age integer,
  see_max_age integer,
  city text not null,
  city_id text
);

-- A row outlives its owner until a job has erased the files.
create table photos (
  key text primary key,
  user_id uuid references users on delete set null,
  -- Null while the photo is on the profile.
  unused_since timestamptz
);
create index on photos (user_id);
create index on photos (unused_since) where unused_since is not null;

create table entitlements (
  user_id uuid not null references users on delete cascade,
  tier text not null check (tier in ('gold', 'platinum')),
  source text not null,
  expires_at timestamptz not null,
  primary key (user_id, tier, source)
);

create table statuses (
  user_id uuid primary key references users on delete cascade,
  active boolean not null default false,
  started_at timestamptz,
  ends_at timestamptz,
  night date,
  -- A cell of the 500 m grid. No exact position is stored anywhere.
  cell bigint,
  note text,
  radius_km integer not null,
  ended_because text,
  check (active = (cell is not null))
);
create index on statuses (ends_at) where active;
create index on statuses (user_id) where active;

create table trips (
  user_id uuid primary key references users on delete cascade,
  city_id text not null,
  name text not null,
  cell bigint not null,
  from_date date not null,
  to_date date not null,
  ends_at timestamptz not null
);

create table rate_counters (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);
create index on rate_counters (resets_at);

-- Socket.IO's postgres adapter passes payloads too large for NOTIFY through this table.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);

create view accounts as
select u.*,
  (select subject from identities where user_id = u.id and issuer = 'email') as email,
  case
    when u.birth_date is null then 'age'
    when not exists (select from profiles where user_id = u.id) then 'profile'
    else 'ready'
  end as step,
  (select max(expires_at) from entitlements where user_id = u.id and tier = 'gold') as gold_until,
  (select max(expires_at) from entitlements where user_id = u.id and tier = 'platinum') as platinum_until
from users u;

-- Everyone who may be shown to others at all.
create view listed_members as
select u.id, u.key, u.birth_date, u.timezone, p.name, p.bio, p.photo_keys, p.intents, p.gender, p.see_genders,
  p.see_min_age, p.see_max_age, p.city
from users u
join profiles p on p.user_id = u.id
where u.suspended_at is null and u.deleted_at is null;

-- A trip lapses with its dates or with the paid tier, whichever is sooner.
create view trip_spans as
select t.*,
  least(t.ends_at, coalesce((select max(expires_at) from entitlements where user_id = t.user_id), 'epoch')) as lapses_at
from trips t;
