import { MINUTE } from '@rigdeck/contract';
import { MinerError, type Miner, type MinerAddress } from '../driver';
import { askNames, type Firmware } from '../firmware';
import { selfDescriptionIn } from '../parsing/cgminer-reply';
import { cgminerSlots, poolReading, type RawSlot } from '../parsing/pools';
import { toIdentity, toReading, turning } from '../parsing/reading';
import {
  dig,
  fieldsOf,
  firstRow,
  flagOf,
  numberOf,
  rowsOf,
  sumOf,
  terahashes,
  textOf,
  type Fields,
} from '../parsing/values';
import { cgminerClient } from '../transport/cgminer';
import { orNothing, unlessAbsent, unlessForeign } from '../transport/connection';
import { getJson, httpClient } from '../transport/http';
import { withTokenLogin } from '../transport/token-login';
import { watchOnly } from '../watch-only';

const CHIP_LIMIT_C = 100;
/** Not started, and paused. */
const ASLEEP_STATUSES = [1, 3];
const FAULT_STAYS_CURRENT_MS = 5 * MINUTE;

const isBraiins = (reply: Fields): boolean => /\bbos(er|miner)/i.test(selfDescriptionIn(reply));

async function hasBraiinsRest(address: MinerAddress): Promise<boolean> {
  return dig(await getJson(httpClient(address), '/api/v1/version/'), 'major') !== undefined;
}

/** The firmware's list is a history, weeks long on a healthy machine. */
function currentFaults(reply: unknown): unknown[] {
  const ageMs = (entry: Fields): number => Date.now() - Date.parse(textOf(entry.timestamp));
  return rowsOf(dig(reply, 'errors'))
    .filter((entry) => Math.abs(ageMs(entry)) < FAULT_STAYS_CURRENT_MS)
    .flatMap((entry) => rowsOf(entry.error_codes).map(({ code }) => code));
}

/** The pools of every group. Those that are switched off come last. */
function slotsIn(groups: unknown): RawSlot[] {
  return rowsOf(groups)
    .flatMap((group) => rowsOf(group.pools))
    .sort((a, b) => Number(a.enabled === false) - Number(b.enabled === false))
    .map(({ url, user, active }) => ({ url, worker: user, isActive: flagOf(active) }));
}

function braiinsRest(address: MinerAddress): Miner {
  const { username = 'root', password = '' } = address;
  const login = { path: '/api/v1/auth/login', json: { username, password }, tokenPrefix: '' };
  const web = withTokenLogin(httpClient(address), login);
  const get = (path: string): Promise<unknown> => getJson(web, `/api/v1${path}`);

  async function readDetails(): Promise<Fields> {
    const details = fieldsOf(await get('/miner/details'));
    if (!('status' in details)) throw new MinerError('unknown_firmware');
    return details;
  }

  return watchOnly('braiins', {
    async identify() {
      const details = await readDetails();
      return toIdentity({
        model: dig(details, 'miner_identity', 'miner_model'),
        serial: details.serial_number,
        mac: details.mac_address,
      });
    },
    async read() {
      const details = await readDetails();
      const asleep = ASLEEP_STATUSES.includes(numberOf(details.status) ?? 0);
      const paths = [
        '/miner/stats',
        '/miner/hw/hashboards',
        '/cooling/state',
        '/pools/',
        '/miner/errors',
      ];
      const [stats, hardware, cooling, groups, errors] = await Promise.all(
        paths.map((path) => (asleep ? orNothing(get(path)) : get(path))),
      );
      const rate = (...path: string[]): number | null =>
        terahashes(dig(stats, 'miner_stats', ...path, 'gigahash_per_second'));
      const boards = rowsOf(dig(hardware, 'hashboards'));
      return toReading({
        asleep,
        hashrateThs: rate('real_hashrate', 'last_5s'),
        expectedHashrateThs: rate('nominal_hashrate'),
        tempsC: boards.map((board) => dig(board, 'board_temp', 'degree_c')),
        chipTempsC: boards.map((board) =>
          dig(board, 'highest_chip_temp', 'temperature', 'degree_c'),
        ),
        chipLimitC: CHIP_LIMIT_C,
        fanRpm: turning(rowsOf(dig(cooling, 'fans')).map((fan) => fan.rpm)),
        powerW: dig(stats, 'power_stats', 'approximated_consumption', 'watt'),
        uptimeS: details.system_uptime_s,
        errorCodes: currentFaults(errors),
        ...poolReading(slotsIn(groups)),
        sharesRejected: dig(stats, 'pool_stats', 'rejected_shares'),
        sharesAccepted: dig(stats, 'pool_stats', 'accepted_shares'),
      });
    },
  });
}

/** Before the REST API. Port 4028 tells no serial, no MAC and no mode. */
function braiinsCgminer(address: MinerAddress): Miner {
  const cgminer = cgminerClient(address);
  const ask = (command: string): Promise<Fields> => cgminer({ command });
  return watchOnly('braiins', {
    identify: async () =>
      toIdentity({ model: firstRow((await ask('devdetails')).DEVDETAILS).Model }),
    async read() {
      const [reply, devs, temps, fans, pools] = await Promise.all([
        ask('summary'),
        ask('devs'),
        ask('temps'),
        ask('fans'),
        ask('pools'),
      ]);
      if (!isBraiins(reply)) throw new MinerError('unknown_firmware');
      const summary = firstRow(reply.SUMMARY);
      const nominalMhs = sumOf(rowsOf(devs.DEVS).map((board) => board['Nominal MHS']));
      return toReading({
        ...poolReading(cgminerSlots(pools)),
        asleep: false,
        hashrateThs: terahashes(summary['MHS 5s'], 'MH'),
        expectedHashrateThs: terahashes(nominalMhs, 'MH'),
        tempsC: rowsOf(temps.TEMPS).map((board) => board.Board),
        chipTempsC: rowsOf(temps.TEMPS).map((board) => board.Chip),
        chipLimitC: CHIP_LIMIT_C,
        fanRpm: turning(rowsOf(fans.FANS).map((fan) => fan.RPM)),
        uptimeS: summary.Elapsed,
      });
    },
  });
}

export const braiinsFirmware: Firmware = {
  async cgminer(probe) {
    if (!(await askNames(probe)).some(isBraiins)) return undefined;
    const hasRest = await hasBraiinsRest(probe.address).catch(unlessAbsent);
    return hasRest ? braiinsRest(probe.address) : braiinsCgminer(probe.address);
  },
  http: async ({ address }) =>
    (await hasBraiinsRest(address).catch(unlessForeign)) ? braiinsRest(address) : undefined,
};
