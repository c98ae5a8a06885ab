export const history = `
create table rated_powers (
  user_id uuid not null references users on delete cascade,
  model text not null,
  watts integer not null,
  primary key (user_id, model)
);

alter table latest_reports add key_figures text;
alter table latest_reports alter key_figures set statistics 0;
update latest_reports set key_figures = (
  select json_build_array(cells->0, cells->4,
    (select max(value::float8) from json_array_elements_text(cells->2)),
    (select max(value::float8) from json_array_elements_text(coalesce(cells->>7, '[]')::json)),
    cells->8, json_array_length(cells->6))
  from cast(report as json) as cells)
where report is not null;

-- The key holds every figure, so that a machine's month is read from adjacent index pages.
alter table machine_rollups
  add chip_temp real,
  add covered_s smallint not null default 300,
  add hashing_s smallint not null default 0,
  add idle_s smallint not null default 0,
  add asleep_s smallint not null default 0,
  add unmetered_s smallint not null default 0,
  add unmetered_hashing_s smallint not null default 0,
  drop constraint machine_rollups_pkey;

create temporary table chips_only as select machine_id from latest_reports
where key_figures::json->>2 is null and key_figures::json->>3 is not null;
update machine_rollups set chip_temp = temp, temp = null where machine_id in (table chips_only);

alter table machine_rollups add primary key (machine_id, ts) include (hashrate, temp, power,
  chip_temp, covered_s, hashing_s, idle_s, asleep_s, unmetered_s, unmetered_hashing_s);

alter table fleet_rollups
  add scope_id uuid,
  add covered_s integer not null default 300,
  add hashing_s integer not null default 0,
  add idle_s integer not null default 0,
  add asleep_s integer not null default 0,
  add unseen_s integer not null default 0,
  add unmetered_s integer not null default 0,
  add unmetered_hashing jsonb,
  drop constraint fleet_rollups_pkey;
alter table fleet_rollups alter scope_id type uuid using user_id;
alter table fleet_rollups add primary key (user_id, scope_id, ts);

-- Each site's past, out of its machines'.
insert into fleet_rollups (user_id, scope_id, ts, hashrate, temp, power)
select user_id, agent_id, ts, sum(hashrate::float8), avg(coalesce(temp, chip_temp)), sum(power::float8)
from machine_rollups join machines on id = machine_id group by user_id, agent_id, ts;

alter table unrolled_buckets add taken_at timestamptz;

create temporary table old_blocks as
select start, user_id, agent_id, string_agg(record, '') as readings from (
  select start, user_id, agent_id,
    (row_number() over (partition by start, agent_id) - 1) / 84 as part,
    uuid_send(id) || int2send((extract(epoch from ts - start) * 1000)::int2) || float8send(raw_readings.agent_ms)
      || float4send(coalesce(hashrate, 'NaN'))
      || float4send(coalesce(case when chips_only.machine_id is null then temp end, 'NaN'))
      || float4send(coalesce(case when chips_only.machine_id is not null then temp end, 'NaN'))
      || float4send('NaN') || float4send(coalesce(power, 'NaN'))
      || boolsend(coalesce(hashrate = 0 and latest_reports.mode = 'hibernating', false)) as record
  from raw_readings
    join machines on id = raw_readings.machine_id
    left join latest_reports on latest_reports.machine_id = id
    left join chips_only on chips_only.machine_id = id,
    date_bin('15 s', ts, 'epoch') as start
) as records group by start, user_id, agent_id, part;

drop table raw_readings;
create table raw_readings (
  ts timestamptz not null,
  id uuid not null,
  user_id uuid not null,
  agent_id uuid not null,
  readings bytea not null
) partition by range (ts);
-- Compressing a block would cost more than writing it.
alter table raw_readings alter readings set storage plain;
create index on raw_readings (user_id, ts, id, agent_id);

do $$ declare bucket timestamptz; begin
  for bucket in select distinct date_bin('5 min', start, 'epoch') from old_blocks loop
    execute format(
      'create table %I partition of raw_readings for values from (%L) to (%L) with (autovacuum_enabled = false)',
      'raw_readings_' || extract(epoch from bucket)::int8, bucket, bucket + '5 min');
  end loop;
end $$;
insert into raw_readings select start, gen_random_uuid(), user_id, agent_id, readings from old_blocks;
drop table old_blocks, chips_only;
`;
