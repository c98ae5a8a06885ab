export const machines = `
create table agents (
  id uuid primary key default gen_random_uuid(),
  secret_hash text not null unique,
  user_id uuid references users on delete cascade,
  claim_hash text,
  since timestamptz not null,
  listing jsonb not null,
  listing_hash text not null
);
create index on agents (user_id);
create index on agents (claim_hash) where claim_hash is not null;

create table machines (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  agent_id uuid not null references agents on delete cascade,
  serial text not null unique,
  name text not null,
  model text not null,
  abilities jsonb not null,
  bound_at timestamptz not null,
  active_pool_profile_id uuid,
  applied_pools jsonb,
  locate_until timestamptz,
  commanded_mode text,
  commanded_mode_at timestamptz,
  disturbed_at timestamptz
);
create index on machines (user_id, id);
create index on machines (agent_id);

create table claims (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  serial text not null,
  claim_hash text,
  agent_id uuid references agents on delete set null,
  deadline timestamptz not null,
  error text,
  caller jsonb not null,
  unique (user_id, serial)
);
`;
