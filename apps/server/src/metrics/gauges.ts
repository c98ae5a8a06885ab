import { highest, SECOND, type Machine, type Report, type Totals } from '@rigdeck/contract';

/** A null value gives no sample: unknown is not zero. */
export interface Gauge<Subject> {
  name: string;
  help: string;
  read(subject: Subject): number | boolean | null;
}

export type GroupTotals = Omit<Totals, 'activeAlertCount'>;

const hashesPerSecond = (terahashes: number | null): number | null =>
  terahashes === null ? null : Math.round(terahashes * 1e12);

/** An offline machine's last report is stale, so nothing is read from it. */
const whileOnline =
  (read: Gauge<Report>['read']): Gauge<Machine>['read'] =>
  ({ status, latest }) =>
    status === 'offline' || !latest ? null : read(latest);

export const machineGauges: Gauge<Machine>[] = [
  {
    name: 'up',
    help: '0 while the machine is offline.',
    read: ({ status }) => status !== 'offline',
  },
  {
    name: 'last_seen_timestamp_seconds',
    help: 'When it last reported.',
    read: ({ lastSeenAt }) => (lastSeenAt ? Date.parse(lastSeenAt) / SECOND : null),
  },
  {
    name: 'held',
    help: '1 while it is kept asleep or in repair.',
    read: ({ hold }) => hold !== null,
  },
  {
    name: 'faulty',
    help: '1 while it has a fault code or is too hot.',
    read: ({ status }) => (status === 'offline' ? null : status === 'faulty'),
  },
  {
    name: 'hibernating',
    help: '1 while it hibernates.',
    read: whileOnline(({ mode }) => mode === 'hibernating'),
  },
  {
    name: 'hashes_per_second',
    help: 'Its hashrate.',
    read: whileOnline(({ hashrateThs }) => hashesPerSecond(hashrateThs)),
  },
  {
    name: 'expected_hashes_per_second',
    help: 'The hashrate that its firmware expects.',
    read: whileOnline(({ expectedHashrateThs }) => hashesPerSecond(expectedHashrateThs)),
  },
  {
    name: 'board_temperature_celsius',
    help: 'Its hottest board.',
    read: whileOnline(({ tempsC }) => highest(tempsC)),
  },
  {
    name: 'chip_temperature_celsius',
    help: 'Its hottest chip.',
    read: whileOnline(({ chipTempsC }) => highest(chipTempsC)),
  },
  {
    name: 'power_watts',
    help: 'The power that it reports.',
    read: whileOnline(({ powerW }) => powerW),
  },
  {
    name: 'uptime_seconds',
    help: 'The uptime that it reports.',
    read: whileOnline(({ uptimeS }) => uptimeS),
  },
];

const groupGauges: Gauge<GroupTotals>[] = [
  {
    name: 'hashes_per_second',
    help: 'Total hashrate.',
    read: ({ hashrateThs }) => hashesPerSecond(hashrateThs),
  },
  {
    name: 'average_temperature_celsius',
    help: 'Average temperature of the machines.',
    read: ({ avgTempC }) => avgTempC,
  },
  { name: 'power_watts', help: 'Total measured power.', read: ({ powerW }) => powerW },
  {
    name: 'estimated_power_watts',
    help: 'Rated power of the hashing machines that report none.',
    read: ({ estimatedPowerW }) => estimatedPowerW,
  },
  {
    name: 'unknown_power_machines',
    help: 'Running machines that are in neither power figure.',
    read: ({ unknownPowerCount }) => unknownPowerCount,
  },
];

export const siteGauges: Gauge<GroupTotals & { connected: boolean }>[] = [
  ...groupGauges,
  {
    name: 'connected',
    help: '1 while its relay is connected.',
    read: ({ connected }) => connected,
  },
];

export const fleetGauges: Gauge<Totals>[] = [
  ...groupGauges,
  {
    name: 'active_alerts',
    help: 'Alerts that are neither cleared nor acknowledged.',
    read: ({ activeAlertCount }) => activeAlertCount,
  },
];
