-- A row outlives its owner until a job has erased the file. The key is the file's name.
create table videos (
  key text primary key,
  user_id uuid references users on delete set null,
  duration_s integer not null,
  created_at timestamptz not null
);
create index on videos (user_id);
