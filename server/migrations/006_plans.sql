create table plans (
  id uuid primary key default gen_random_uuid(),
  host_id uuid not null references users on delete cascade,
  title text not null,
  category text not null,
  place_name text not null,
  lat float8 not null,
  lon float8 not null,
  -- The pin as a point in space, in km, and the 50 km cube that holds it.
  x float8 not null,
  y float8 not null,
  z float8 not null,
  cube integer not null,
  timezone text not null,
  starts_at timestamptz not null,
  capacity integer not null,
  cancelled boolean not null default false,
  created_at timestamptz not null
);
-- A list reads each cube that its radius touches in order of start. The later columns filter within the index.
create index plans_by_cube on plans (cube, starts_at, id, x, y, z, category) where not cancelled;
create index on plans (host_id);
create index on plans (starts_at);

-- The host has a row too.
create table plan_members (
  plan_id uuid not null references plans on delete cascade,
  user_id uuid not null references users on delete cascade,
  joined_at timestamptz not null,
  primary key (plan_id, user_id)
);
create index on plan_members (user_id);
