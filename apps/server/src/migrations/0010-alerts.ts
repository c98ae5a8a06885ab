export const alerts = `
update alert_rules set rules = rules || jsonb_build_object(
  'heatGuard', false,
  'enabled', (rules -> 'enabled') || '{"poolTrouble": true, "rebooting": true}');
`;
