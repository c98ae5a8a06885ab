import { MinerError } from '../driver';
import type { Identity, Miner, MinerAddress, Reading, WriteContext, WriteOutcome } from '../driver';
import { statusLineOf } from '../parsing/cgminer-reply';
import { cgminerSlots, poolReading, poolsOnceStarted } from '../parsing/pools';
import { toIdentity, toReading, type RawReading } from '../parsing/reading';
import {
  divided,
  fieldsOf,
  firstRow,
  flagOf,
  numberOf,
  rowsOf,
  terahashes,
  textOf,
  type Fields,
} from '../parsing/values';
import { cgminerClient } from '../transport/cgminer';
import { GarbledReply, orNothing } from '../transport/connection';
import { emptySlot, fillSlots } from '../transport/write';
import { watchOnly } from '../watch-only';
import {
  BLINK,
  CHIP_LIMIT_C,
  errorCodesIn,
  inSlots,
  isBlinking,
  notingAccess,
  SLOTS,
} from './common';
import { v2Writer } from './v2-writer';

const MISSING_COMMAND = 24;
/** With hundreds of faults, the firmware cuts its list short. */
const UNREADABLE_FAULTS = 'fault_list_unreadable';

export const summaryIn = (reply: Fields): Fields =>
  reply.SUMMARY ? firstRow(reply.SUMMARY) : fieldsOf(reply.Msg);
export const offFlagIn = (reply: Fields): unknown =>
  fieldsOf(reply.Msg).mineroff ?? fieldsOf(reply.Msg).btmineroff;

function rateOf(value: unknown): number | null {
  const rate = numberOf(value);
  // Newer firmware puts TH/s in the fields that are named for MH/s.
  return divided(rate, rate !== null && rate < 1000 ? 1 : 1e6);
}

export function firmwareVersionIn(status: Fields): string {
  const { FirmwareVersion, 'Firmware Version': older } = fieldsOf(status.Msg);
  return textOf(FirmwareVersion ?? older);
}

export async function whatsminerV2(address: MinerAddress): Promise<Miner> {
  const cgminer = cgminerClient(address);
  const writer = v2Writer(address);
  const wantsOldKey = new Set<string>();

  async function ask(name: string): Promise<Fields> {
    if (!wantsOldKey.has(name)) {
      const reply = await cgminer({ cmd: name });
      if (numberOf(statusLineOf(reply).Code) !== MISSING_COMMAND) return reply;
      wantsOldKey.add(name);
    }
    return cgminer({ command: name });
  }
  const message = async (name: string): Promise<Fields> => fieldsOf((await ask(name)).Msg);

  const [firstStatus, firstInfo] = await Promise.all([ask('status'), message('get_miner_info')]);

  async function identify(): Promise<Identity> {
    // The mining process answers `devdetails`. A machine that sleeps must be known without it.
    const [info, details] = await Promise.all([
      message('get_miner_info'),
      orNothing(ask('devdetails')),
    ]);
    return toIdentity({
      model: firstRow(details?.DEVDETAILS).Model ?? (await message('get_version')).miner_type,
      serial: info.minersn,
      mac: info.mac ?? summaryIn(await ask('summary')).MAC,
    });
  }

  async function readFaults(summary: Fields): Promise<unknown[]> {
    if ('Error Code Count' in summary) {
      return Object.keys(summary)
        .filter((key) => /^Error Code \d+$/.test(key))
        .map((key) => summary[key]);
    }
    try {
      return errorCodesIn((await message('get_error_code')).error_code);
    } catch (error) {
      if (error instanceof GarbledReply) return [UNREADABLE_FAULTS];
      throw error;
    }
  }

  async function readBoards(): Promise<Fields[]> {
    return rowsOf((await ask('devs')).DEVS ?? (await ask('edevs')).DEVS);
  }

  async function readMining(): Promise<Omit<RawReading, 'asleep'>> {
    const [reply, boards, pools] = await Promise.all([ask('summary'), readBoards(), ask('pools')]);
    const summary = summaryIn(reply);
    return {
      ...poolReading(cgminerSlots(pools)),
      hashrateThs: rateOf(summary['HS RT'] ?? summary['MHS 5m'] ?? summary['MHS 1m']),
      expectedHashrateThs: terahashes(summary['Factory GHS']),
      boards: inSlots(
        boards.map((board, position) => ({
          number: numberOf(board.Slot) ?? position,
          hashrateThs: rateOf(board['HS RT'] ?? board['MHS 1m'] ?? board['MHS av']),
          tempC: board.Temperature,
          chipTempC: board['Chip Temp Max'],
        })),
      ),
      hottestChipC: summary['Chip Temp Max'],
      fanRpm: [summary['Fan Speed In'], summary['Fan Speed Out']],
      powerW: summary.Power,
      uptimeS: summary.Elapsed,
      starting: boards.some((board) => numberOf(board['Upfreq Complete']) === 0),
      errorCodes: await readFaults(summary),
    };
  }

  async function read(): Promise<Reading> {
    const status = await ask('status');
    // An update may have brought other controls, or the newer API.
    if (firmwareVersionIn(status) !== firmwareVersionIn(firstStatus)) {
      throw new MinerError('unknown_firmware');
    }
    const asleep = flagOf(offFlagIn(status));
    if (offFlagIn(status) !== undefined) await writer.keepTokenFresh();
    const mining = await (asleep ? orNothing(readMining()) : readMining());
    if (offFlagIn(status) === undefined && mining?.expectedHashrateThs === null) {
      throw new MinerError('unknown_firmware');
    }
    // With no summary, the mining process is down.
    const hashrateThs = asleep ? 0 : (mining?.hashrateThs ?? 0);
    return toReading({ ...mining, asleep, hashrateThs, chipLimitC: CHIP_LIMIT_C });
  }

  const write = (command: Fields, { startBy }: WriteContext): Promise<WriteOutcome> =>
    notingAccess(miner, writer.write(command, startBy));

  const miner: Miner = {
    firmware: 'whatsminer-v2',
    identify,
    read,
    controls: {
      mode: {
        write: (mode, context) =>
          write(
            mode === 'running' ? { cmd: 'power_on' } : { cmd: 'power_off', respbefore: 'true' },
            context,
          ),
        wakesByReboot: false,
      },
      light: {
        write: (on, context) =>
          write({ cmd: 'set_led', ...(on ? BLINK : { param: 'auto' }) }, context),
        read: async () => isBlinking((await message('get_miner_info')).ledstat),
      },
      restart: { write: (context) => write({ cmd: 'reboot' }, context), keepsSleep: false },
      pools: {
        slots: SLOTS,
        async write(pools, context) {
          const fields = fillSlots(pools, SLOTS, emptySlot).flatMap((pool, slot) => [
            [`pool${slot + 1}`, pool.url],
            [`worker${slot + 1}`, pool.worker],
            [`passwd${slot + 1}`, pool.password],
          ]);
          return write({ cmd: 'update_pools', ...Object.fromEntries(fields) }, context);
        },
        read: async () => poolsOnceStarted(cgminerSlots(await ask('pools'))),
        // Its manual asks for none, but MicroBT's own client reboots.
        needsReboot: true,
        keepsSleep: false,
      },
    },
  };
  // Firmware without `status` is older than the API that writes.
  if (offFlagIn(firstStatus) === undefined) return watchOnly(miner.firmware, { identify, read });
  // Its MAC would vanish with the mining process, and an unknown machine is not woken.
  if (!firstInfo.mac) delete miner.controls.mode;
  if (!firstInfo.ledstat) delete miner.controls.light;
  return miner;
}
