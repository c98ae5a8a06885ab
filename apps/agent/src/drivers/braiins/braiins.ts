import { MINUTE } from '@rigdeck/contract';
import { leastFansOf } from '../antminer/models';
import { MinerError, type Miner, type MinerAddress } from '../driver';
import { askNames, type Firmware } from '../firmware';
import { selfDescriptionIn } from '../parsing/cgminer-reply';
import { fittedFans, type RawBoard } from '../parsing/hardware';
import { cgminerSlots, poolReading } from '../parsing/pools';
import { toIdentity, toReading } from '../parsing/reading';
import {
  dig,
  fieldsOf,
  firstRow,
  numberOf,
  rowsOf,
  sumOf,
  terahashes,
  textOf,
  type Fields,
} from '../parsing/values';
import { askPort, untilWebIsBack } from '../port-down';
import { cgminerClient } from '../transport/cgminer';
import { orNothing, unlessForeign } from '../transport/connection';
import { getJson, httpClient } from '../transport/http';
import { tokenLoginClient } from '../transport/token-login';
import { watchOnly } from '../watch-only';
import { braiinsControls, slotsIn } from './controls';

const CHIP_LIMIT_C = 100;
const PAUSED = 3;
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

const modelOf = (details: Fields): string => textOf(dig(details, 'miner_identity', 'miner_model'));

const rateIn = (stats: unknown, ...path: string[]): number | null =>
  terahashes(dig(stats, ...path, 'gigahash_per_second'));

/** Without those that the owner switched off. One that cannot be reached has no figures. */
function boardsIn(hardware: unknown): RawBoard[] {
  return rowsOf(dig(hardware, 'hashboards'))
    .filter(({ enabled }) => enabled !== false)
    .map((board, position) => ({
      number: numberOf(board.id) ?? position + 1,
      hashrateThs: board.stats === null ? 0 : rateIn(board.stats, 'real_hashrate', 'last_5s'),
      tempC: dig(board, 'board_temp', 'degree_c'),
      chipTempC: dig(board, 'highest_chip_temp', 'temperature', 'degree_c'),
    }));
}

function braiinsRest(address: MinerAddress): Miner {
  const { username = 'root', password = '' } = address;
  const login = { path: '/api/v1/auth/login', json: { username, password }, tokenPrefix: '' };
  const web = tokenLoginClient(address, login);
  const get = (path: string): Promise<unknown> => getJson(web, `/api/v1${path}`);

  async function readDetails(): Promise<Fields> {
    const details = fieldsOf(await get('/miner/details'));
    if (!('status' in details)) throw new MinerError('unknown_firmware');
    return details;
  }

  return {
    firmware: 'braiins',
    controls: braiinsControls(web, readDetails),
    async identify() {
      const details = await readDetails();
      return toIdentity({
        model: modelOf(details),
        serial: details.serial_number,
        mac: details.mac_address,
      });
    },
    async read() {
      const details = await readDetails();
      const asleep = numberOf(details.status) === PAUSED;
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
      const totals = dig(stats, 'miner_stats');
      const headers = rowsOf(dig(cooling, 'fans')).map((fan) => fan.rpm);
      return toReading({
        asleep,
        hashrateThs: rateIn(totals, 'real_hashrate', 'last_5s'),
        expectedHashrateThs: rateIn(totals, 'nominal_hashrate'),
        boards: boardsIn(hardware),
        chipLimitC: CHIP_LIMIT_C,
        fanRpm: fittedFans(headers, leastFansOf(modelOf(details))),
        powerW: dig(stats, 'power_stats', 'approximated_consumption', 'watt'),
        uptimeS: details.system_uptime_s,
        errorCodes: currentFaults(errors),
        ...poolReading(slotsIn(groups)),
        sharesRejected: dig(stats, 'pool_stats', 'rejected_shares'),
        sharesAccepted: dig(stats, 'pool_stats', 'accepted_shares'),
      });
    },
  };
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
        boards: rowsOf(temps.TEMPS).map(({ ID, Board, Chip }, position) => ({
          number: numberOf(ID) ?? position + 1,
          hashrateThs: terahashes(rowsOf(devs.DEVS).find((dev) => dev.ID === ID)?.['MHS 5s'], 'MH'),
          tempC: Board,
          chipTempC: Chip,
        })),
        chipLimitC: CHIP_LIMIT_C,
        fanRpm: fittedFans(rowsOf(fans.FANS).map((fan) => fan.RPM)),
        uptimeS: summary.Elapsed,
      });
    },
  });
}

export const braiinsFirmware: Firmware = {
  async cgminer(probe) {
    if (!(await askNames(probe)).some(isBraiins)) return undefined;
    const askWeb = (): Promise<boolean> => hasBraiinsRest(probe.address);
    const { isDown, reply: hasRest } = await askPort(askWeb);
    if (hasRest) return braiinsRest(probe.address);
    const reader = braiinsCgminer(probe.address);
    return isDown ? untilWebIsBack(reader, askWeb) : reader;
  },
  http: async ({ address }) =>
    (await hasBraiinsRest(address).catch(unlessForeign)) ? braiinsRest(address) : undefined,
};
