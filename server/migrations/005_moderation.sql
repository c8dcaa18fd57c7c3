-- Every decision about a member. Once that member is erased, a row no longer says whom it was about.
create table decisions (
  id bigint generated always as identity primary key,
  member_id uuid references users on delete set null,
  moderator_id uuid references users on delete set null,
  action text not null check (action in ('dismiss', 'remove', 'suspend', 'reinstate', 'auto_suspend', 'auto_lift')),
  target_type text,
  reason text,
  decided_at timestamptz not null
);
create index on decisions (member_id, id);
create index on decisions (moderator_id);

create index on reports (created_at) where state = 'open';
create index on users (suspended_at) where suspended_at is not null;
create index on users (deleted_at) where deleted_at is not null;

-- A provider sign-in that has begun. Only the app that began it holds the secret behind the hash.
create table provider_attempts (
  attempt_hash text primary key,
  state text not null,
  nonce text not null,
  code_verifier text not null,
  return_url text not null,
  expires_at timestamptz not null
);
