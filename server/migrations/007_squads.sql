create table squads (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  owner_id uuid not null references users on delete cascade,
  invite_code text not null unique,
  chat_id uuid not null references chats on delete cascade,
  created_at timestamptz not null
);
create index on squads (owner_id);
create index on squads (chat_id);

create table squad_members (
  squad_id uuid not null references squads on delete cascade,
  user_id uuid not null references users on delete cascade,
  state text not null check (state in ('invited', 'in', 'ready', 'late')),
  -- From then on, ready and late read as in.
  state_until timestamptz,
  -- Set only while the invitation is open.
  invited_by uuid references users on delete cascade,
  joined_at timestamptz not null,
  primary key (squad_id, user_id)
);
create index on squad_members (user_id);
create index on squad_members (invited_by) where invited_by is not null;

-- An invitation to a match or to another squad. Accepting it gives it a chat.
create table squad_nights (
  id uuid primary key default gen_random_uuid(),
  squad_id uuid not null references squads on delete cascade,
  from_id uuid references users on delete set null,
  to_user_id uuid references users on delete set null,
  to_squad_id uuid references squads on delete cascade,
  chat_id uuid references chats on delete cascade,
  created_at timestamptz not null
);
create unique index on squad_nights (squad_id, from_id, coalesce(to_user_id, to_squad_id)) where chat_id is null;
create index on squad_nights (squad_id);
create index on squad_nights (from_id);
create index on squad_nights (to_user_id);
create index on squad_nights (to_squad_id);
create index on squad_nights (chat_id);
