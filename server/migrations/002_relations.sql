create table pings (
  from_id uuid not null references users on delete cascade,
  to_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  night date not null,
  primary key (from_id, to_id)
);
create index on pings (to_id);

create table chats (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('match', 'squad', 'night')),
  created_at timestamptz not null
);

create table chat_members (
  chat_id uuid not null references chats on delete cascade,
  user_id uuid not null references users on delete cascade,
  joined_at timestamptz not null,
  primary key (chat_id, user_id)
);
create index on chat_members (user_id);

create table matches (
  id uuid primary key default gen_random_uuid(),
  user_a uuid not null references users on delete cascade,
  user_b uuid not null references users on delete cascade,
  chat_id uuid not null unique references chats on delete cascade,
  created_at timestamptz not null,
  ended_at timestamptz,
  check (user_a < user_b)
);
create unique index on matches (user_a, user_b) where ended_at is null;
create index on matches (user_a);
create index on matches (user_b);

-- After an unmatch, `from_id` can't ping `to_id` until `to_id` pings first.
create table ping_bars (
  from_id uuid not null references users on delete cascade,
  to_id uuid not null references users on delete cascade,
  primary key (from_id, to_id)
);
create index on ping_bars (to_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id);

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references users on delete set null,
  accused_id uuid references users on delete set null,
  target_type text not null check (target_type in ('profile', 'message', 'plan')),
  target_id uuid not null,
  reason text not null,
  note text,
  evidence jsonb not null,
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null,
  unique (reporter_id, target_type, target_id)
);
create index on reports (accused_id);

-- Whom a member must not be shown: a block hides both ways, a reported profile only from its reporter.
create view hidden_pairs as
select blocker_id as viewer_id, blocked_id as other_id, true as blocked from blocks
union all
select blocked_id, blocker_id, true from blocks
union all
select reporter_id, target_id, false from reports where target_type = 'profile';
