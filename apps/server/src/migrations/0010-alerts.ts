export const alerts = `
update alert_rules set rules = rules || jsonb_build_object(
  'heatGuard', false,
  'enabled', (rules -> 'enabled') || '{"poolTrouble": true, "rebooting": true}');

alter table machines add applying_pools jsonb, add unconfirmed_pools jsonb;
-- An apply that is under way holds the pools that its machine had before.
update machines set unconfirmed_pools = replaced_pools
from commands where machine_id = machines.id and replaced_pools is not null;
alter table commands drop replaced_pools;
`;
