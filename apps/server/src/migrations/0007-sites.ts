export const sites = `
create table servers (id uuid primary key, seen_at timestamptz not null);

alter table agents rename listing to hello_machines;
alter table agents rename listing_hash to hello_hash;
alter table agents
  add name text not null default '',
  add version text,
  add server_id uuid,
  add last_contact_at timestamptz,
  add trouble text,
  add replaced_by uuid,
  add process_id text not null default '',
  add process_ids text[] not null default '{}',
  add handovers integer not null default 0,
  add copy_seen_at timestamptz;
create index on agents (copy_seen_at) where copy_seen_at is not null;
create index on agents (server_id) where server_id is not null;

update agents set name = 'Relay ' || numbered.place
from (select id, row_number() over (partition by user_id order by since, id) as place
  from agents where user_id is not null) as numbered
where numbered.id = agents.id;

update agents set last_contact_at = (select max(seen_at)
  from machines join latest_reports on machine_id = machines.id where agent_id = agents.id);

alter table machines add address text, add firmware text, add marks jsonb, add driver_notes jsonb;

update machines set address = listed.address
from agents, jsonb_to_recordset(agents.hello_machines) as listed (serial text, address text)
where machines.agent_id = agents.id and machines.serial = listed.serial;

alter table claims add agent_name text;
`;
