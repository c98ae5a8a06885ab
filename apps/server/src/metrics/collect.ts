import { totalsOf, type CountedMachine, type Machine } from '@rigdeck/contract';
import { readAlertRules } from '../alerts/settings';
import { countActiveAlerts } from '../alerts/view';
import { readMachines } from '../fleet/view';
import type { Context } from '../platform/context';
import { inChunks } from '../platform/db/in-chunks';
import { groupBy } from '../platform/group-by';
import { fleetGauges, machineGauges, siteGauges, type Gauge, type GroupTotals } from './gauges';
import { formatLabels, type Family } from './text-format';

const READ_AT_ONCE = 400;
const STATUSES = ['online', 'offline', 'faulty', 'hibernating'] as const;

type Counted = CountedMachine & Pick<Machine, 'agentId'>;

/** Only what the totals need, so that a large fleet's reports are never all in memory. */
function countedPart({ agentId, status, mode, ratedPowerW, latest }: Machine): Counted {
  if (!latest) return { agentId, status, mode, ratedPowerW, latest };
  const { hashrateThs, powerW, tempsC, chipTempsC, chipLimitC } = latest;
  const figures = { mode, hashrateThs, powerW, tempsC, chipTempsC, chipLimitC };
  return { agentId, status, mode, ratedPowerW, latest: figures };
}

async function collectMachines(
  ctx: Context,
  userId: string,
  siteNames: Map<string | null, string>,
): Promise<{ families: Family[]; counted: Counted[] }> {
  const counted: Counted[] = [];
  const labels: string[] = [];
  const infoLabels: string[] = [];
  const columns = machineGauges.map((gauge) => ({ ...gauge, labels, values: [] as number[] }));
  const chunks = inChunks(READ_AT_ONCE, (after, limit) =>
    readMachines(ctx, userId, { after, limit }),
  );
  for await (const machines of chunks) {
    for (const machine of machines) {
      const { id, serial, name, model, agentId } = machine;
      const site = { site: siteNames.get(agentId) ?? '', site_id: agentId ?? '' };
      counted.push(countedPart(machine));
      labels.push(formatLabels({ serial }));
      infoLabels.push(formatLabels({ serial, id, name, model, ...site }));
      for (const { values, read } of columns) values.push(Number(read(machine) ?? NaN));
    }
  }
  const info = {
    name: 'info',
    help: 'Its name, model and site.',
    labels: infoLabels,
    values: infoLabels.map(() => 1),
  };
  return { families: [info, ...columns], counted };
}

function groupFamilies<Totals extends GroupTotals>(
  gauges: Gauge<Totals>[],
  groups: { labels: Record<string, string>; totals: Totals }[],
): Family[] {
  const byStatus = {
    name: 'machines',
    help: 'Machines by status.',
    labels: groups.flatMap(({ labels }) =>
      STATUSES.map((status) => formatLabels({ ...labels, status })),
    ),
    values: groups.flatMap(({ totals }) => STATUSES.map((status) => totals[status])),
  };
  const others = gauges.map(({ name, help, read }) => ({
    name,
    help,
    labels: groups.map(({ labels }) => formatLabels(labels)),
    values: groups.map(({ totals }) => Number(read(totals) ?? NaN)),
  }));
  return [byStatus, ...others];
}

export async function collectMetrics(ctx: Context, userId: string): Promise<Family[]> {
  const { maxTempC } = await readAlertRules(ctx.db, userId);
  const activeAlertCount = await countActiveAlerts(ctx.db, userId);
  const agents = await ctx.db
    .selectFrom('agents')
    .select(['id', 'name', 'server_id'])
    .where('user_id', '=', userId)
    .execute();
  const siteNames = new Map(agents.map(({ id, name }) => [id, name]));
  const { families: machine, counted } = await collectMachines(ctx, userId, siteNames);

  const byAgent = groupBy(counted, ({ agentId }) => agentId);
  const sites = agents.map(({ id, name, server_id }) => ({
    labels: { site: name, site_id: id },
    totals: { ...totalsOf(byAgent.get(id) ?? [], maxTempC), connected: server_id !== null },
  }));
  const totals = { ...totalsOf(counted, maxTempC), activeAlertCount };
  const scopes = {
    fleet: groupFamilies(fleetGauges, [{ labels: {}, totals }]),
    site: groupFamilies(siteGauges, sites),
    machine,
  };
  return Object.entries(scopes).flatMap(([scope, families]) =>
    families.map((family) => ({ ...family, name: `rigdeck_${scope}_${family.name}` })),
  );
}
