export const protection = `
alter table users add review_due boolean not null default false;
update users set review_due = password_disabled;

alter table devices add known boolean not null default true, add established_at timestamptz;
-- The device that registered is the one whose first session began with the account.
update devices set established_at = (
  select case when first_seen < users.created_at + interval '5 seconds' then first_seen
    else first_seen + interval '7 days' end
  from users, least(devices.signed_in_at,
    (select min(created_at) from sessions where device_id = devices.id)) as first_seen
  where users.id = devices.user_id);
alter table devices alter established_at set not null;

alter table sessions add last_password_change jsonb;

-- A challenge now outlives its session, since its "Not me" button must go on working.
alter table challenges
  drop constraint challenges_session_id_fkey,
  drop constraint challenges_session_id_key,
  add ended boolean not null default false,
  add granted_session_id uuid,
  add device_established_at timestamptz;
create unique index on challenges (session_id) where not ended;

alter table reset_codes add used boolean not null default false;
alter table not_me_links add authenticator_id uuid;

create table authenticators (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users on delete cascade,
  sealed_secret text not null,
  enrolled_at timestamptz,
  used_steps jsonb not null default '[]',
  recovery_hashes jsonb not null default '[]',
  wrong_reset_times jsonb not null default '[]'
);

create table api_tokens (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  label text not null,
  scope text not null,
  token_hash text not null unique,
  approved_regions jsonb not null default '[]',
  blocked_in jsonb not null default '[]',
  created_at timestamptz not null,
  last_used_at timestamptz,
  last_used_from jsonb
);
create index on api_tokens (user_id);
`;
