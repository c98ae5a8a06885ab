const PENDING = `state in ('queued', 'sent', 'acked')`;

export const holds = `
-- Switching rewrites a machine's row, and the free space keeps each new version on its page.
alter table machines
  add intent jsonb,
  add hold_reason text,
  add hold_until timestamptz,
  add sleep_check_at timestamptz,
  set (fillfactor = 50);
create index on machines (hold_until) where hold_until is not null;
create index on machines (sleep_check_at) where sleep_check_at is not null;

update machines set intent = '{"sleep": "given"}'
where commanded_mode = 'hibernating'
  and exists (select from latest_reports where machine_id = machines.id and mode = 'hibernating')
  and not exists (
    select from commands where machine_id = machines.id
      and payload ->> 'mode' = 'running' and updated_at > commanded_mode_at);

create table seen_wakes (
  machine_id uuid not null references machines on delete cascade,
  user_id uuid not null,
  after_reboot boolean not null
);
create index on seen_wakes (machine_id);

alter table commands rename rule to scheduled_as;
alter table commands
  drop constraint one_mode_change,
  add source text not null default 'user',
  add schedule_id uuid,
  add agent_id uuid,
  add replaced_intent jsonb,
  add shed_w double precision;
update commands set source = 'schedule' where scheduled_as is not null;
update commands set schedule_id = schedules.id from schedules
  where ${PENDING} and schedules.machine_id = commands.machine_id and rule @> scheduled_as;
update commands set agent_id = machines.agent_id from machines
  where ${PENDING} and machines.id = machine_id;
create index on commands (agent_id, group_size, seq) where waiting_for = 'wave';

alter table batches
  add source text not null default 'user',
  add session_id uuid,
  add requested_by text,
  add firing text unique,
  add hold jsonb,
  add restores uuid,
  add restored_by uuid,
  add is_restorable boolean not null default false,
  add plan jsonb,
  add placed integer,
  add is_stopping boolean not null default false;
update batches set placed = total;
alter table batches alter placed set not null;
create index on batches (user_id, seq) where plan is not null;
create index on batches (user_id) where is_stopping;

create index on schedules (user_id, next_run_at);

update waves set settings = settings || '{"perAgent": false}';
`;
