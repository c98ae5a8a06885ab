export const alerts = `
update alert_rules set rules = rules || jsonb_build_object(
  'heatGuard', false,
  'enabled', (rules -> 'enabled') || '{"poolTrouble": true, "rebooting": true}');

alter table machines add applied_at timestamptz, add applying_pools jsonb, add unconfirmed_pools jsonb;
-- An apply that is under way holds the pools that its machine had before.
update machines set unconfirmed_pools = replaced_pools
from commands where machine_id = machines.id and replaced_pools is not null;
alter table commands drop replaced_pools;

alter table alerts
  add needs_notice boolean not null default false,
  add notified_at timestamptz,
  add notified_params jsonb not null default '{}',
  add earlier_details jsonb not null default '[]';
update alerts set notified_at = created_at, notified_params = params where cleared_at is null;
update alerts set needs_notice = true, notified_at = null
where id in (select unnest(held) from alert_groups);
drop table alert_groups;
drop index alerts_machine_id_idx;
create index on alerts (machine_id, type, seq);
create index on alerts (type, user_id, seq) where needs_notice;

create table alert_states (
  machine_id uuid primary key references machines on delete cascade,
  memory jsonb not null,
  hot_since timestamptz,
  rebooted_at timestamptz
);
create index on alert_states (hot_since) where hot_since is not null;
insert into alert_states (machine_id, memory)
select machine_id, watch::jsonb - '{open, coolSince, fineSince}'::text[]
from latest_reports where watch is not null;
alter table latest_reports drop watch;

create table machine_pools (
  machine_id uuid primary key references machines on delete cascade,
  seen jsonb not null
);
insert into machine_pools
select machine_id, jsonb_build_object('slots', '[]'::jsonb, 'foreign', jsonb_build_array(params))
from alerts where type = 'poolChanged' and cleared_at is null;

create table learned_accounts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  url text not null,
  account text not null,
  was_seen boolean not null default false,
  unique (user_id, url, account)
);

create table notice_groups (
  user_id uuid not null references users on delete cascade,
  topic text not null,
  sent_at timestamptz,
  count integer not null,
  subjects jsonb not null,
  primary key (user_id, topic)
);
create index on notice_groups (topic) where count > 0;

create table notice_mails (
  user_id uuid primary key references users on delete cascade,
  sent_at timestamptz,
  waiting jsonb
);
create index on notice_mails (sent_at) where waiting is not null;

create table site_outages (
  agent_id uuid primary key references agents on delete cascade,
  told text,
  told_at timestamptz
);

create table reminders (
  user_id uuid primary key references users on delete cascade,
  sent_at timestamptz not null
);
`;
