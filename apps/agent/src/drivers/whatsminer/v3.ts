import { MinerError } from '../driver';
import type { Miner, MinerAddress, Reading, WriteContext, WriteOutcome } from '../driver';
import type { RawBoard } from '../parsing/hardware';
import { poolReading, poolsOnceStarted, type RawSlot } from '../parsing/pools';
import { toIdentity, toReading, type RawReading } from '../parsing/reading';
import {
  dig,
  fieldsOf,
  flagOf,
  itemsOf,
  numberOf,
  rowsOf,
  textOf,
  type Fields,
} from '../parsing/values';
import { orNothing } from '../transport/connection';
import { emptySlot, fillSlots, outcomeOf } from '../transport/write';
import { v3Token } from './cipher';
import {
  BLINK,
  CHIP_LIMIT_C,
  errorCodesIn,
  inSlots,
  isBlinking,
  notingAccess,
  SLOTS,
} from './common';
import { askV3 } from './v3-client';

const NO_PERMISSION = -4;
const SET_POOLS = 'set.miner.pools';

/** `temperatures` has one for each board that is listed, or else one for each slot. */
function boardsIn(listed: Fields[], temperatures: unknown[]): RawBoard[] {
  if (listed.length === 0) return temperatures.map((tempC, number) => ({ number, tempC }));
  return inSlots(
    listed.map((board, position) => {
      const number = numberOf(board.slot ?? board.id) ?? position;
      return {
        number,
        hashrateThs: board['hash-realtime'] ?? board['hash-average'],
        tempC: temperatures[temperatures.length === listed.length ? position : number],
        chipTempC: board['chip-temp-max'],
      };
    }),
  );
}

/** The firmware can add a suffix to each worker. One that changes the account paid is kept in view. */
function withoutSuffix(worker: string, suffix: string): string {
  if (!suffix || !worker.endsWith(suffix)) return worker;
  const saved = worker.slice(0, -suffix.length).replace(/\.$/, '');
  return saved.split('.', 1)[0] === worker.split('.', 1)[0] ? saved : worker;
}

export function whatsminerV3(address: MinerAddress): Miner {
  const { username: account = 'super', password = 'super' } = address;
  let latestInfo: Fields | undefined;

  async function deviceInfo(): Promise<Fields> {
    const info = fieldsOf((await askV3(address, { cmd: 'get.device.info' })).msg);
    if (!info.miner) throw new MinerError('unknown_firmware');
    latestInfo = info;
    return info;
  }

  const status = async (param: string): Promise<unknown> =>
    dig(await askV3(address, { cmd: 'get.miner.status', param }), 'msg', param);

  async function readSlots(): Promise<RawSlot[]> {
    const [pools, settings] = await Promise.all([
      status('pools'),
      askV3(address, { cmd: 'get.miner.setting' }),
    ]);
    const suffix = textOf(dig(settings, 'msg', 'btrom-worker-suffix'));
    return rowsOf(pools).map((pool) => ({
      url: pool.url,
      worker: withoutSuffix(textOf(pool.account), suffix),
      isActive: flagOf(pool['stratum-active']),
      accepted: pool.accepted,
      rejected: pool.rejected,
    }));
  }

  async function readMining(): Promise<Omit<RawReading, 'asleep'>> {
    const [reply, boards, slots] = await Promise.all([
      status('summary'),
      status('edevs'),
      readSlots(),
    ]);
    const summary = fieldsOf(reply);
    return {
      hashrateThs: summary['hash-realtime'],
      expectedHashrateThs: summary['factory-hash'],
      boards: boardsIn(rowsOf(boards), itemsOf(summary['board-temperature'])),
      fanRpm: [summary['fan-speed-in'], summary['fan-speed-out']],
      powerW: summary['power-realtime'],
      uptimeS: summary.elapsed,
      starting: numberOf(summary['up-freq-finish']) === 0,
      ...poolReading(slots),
    };
  }

  async function read(): Promise<Reading> {
    const info = await deviceInfo();
    const working = dig(info, 'miner', 'working');
    const asleep = working === 'false' || working === false;
    const mining = await (asleep ? orNothing(readMining()) : readMining());
    return toReading({
      ...mining,
      asleep,
      // With no summary, the mining process is down.
      hashrateThs: asleep ? 0 : (mining?.hashrateThs ?? 0),
      chipLimitC: CHIP_LIMIT_C,
      errorCodes: errorCodesIn(info['error-code']),
    });
  }

  async function send(
    info: Fields,
    cmd: string,
    plain: unknown,
    startBy: AbortSignal,
  ): Promise<WriteOutcome> {
    const salt =
      info.salt ??
      dig(await askV3(address, { cmd: 'get.device.info', param: 'salt' }), 'msg', 'salt');
    const ts = Math.floor(Date.now() / 1000);
    const { token, seal } = v3Token(cmd, password, textOf(salt), ts);
    const param = cmd === SET_POOLS ? seal(plain) : plain;
    return outcomeOf(
      askV3(address, { cmd, ts, token, account, param }, { startBy }),
      ({ code }) => {
        if (code === 0) return 'accepted';
        if (code !== NO_PERMISSION) throw new MinerError('refused');
        const switchedOff = numberOf(dig(info, 'system', 'apiswitch')) === 0;
        throw new MinerError(switchedOff ? 'write_api_off' : 'wrong_password');
      },
    );
  }

  /** Every write follows an identify, whose reply has the salt, so that is not asked for again. */
  async function write(
    cmd: string,
    param: unknown,
    { startBy }: WriteContext,
  ): Promise<WriteOutcome> {
    return notingAccess(miner, send(latestInfo ?? (await deviceInfo()), cmd, param, startBy));
  }

  const miner: Miner = {
    firmware: 'whatsminer-v3',
    read,
    async identify() {
      const info = await deviceInfo();
      const { type: model, 'miner-sn': serial } = fieldsOf(info.miner);
      return toIdentity({ model, serial, mac: dig(info, 'network', 'mac') });
    },
    controls: {
      mode: {
        write: (mode, context) =>
          write('set.miner.service', mode === 'running' ? 'start' : 'stop', context),
        wakesByReboot: false,
      },
      light: {
        write: (on, context) => write('set.system.led', on ? [BLINK] : 'auto', context),
        read: async () => isBlinking(dig(await deviceInfo(), 'system', 'ledstatus')),
      },
      restart: {
        write: (context) => write('set.system.reboot', undefined, context),
        keepsSleep: false,
      },
      pools: {
        slots: SLOTS,
        async write(pools, context) {
          const slots = fillSlots(pools, SLOTS, emptySlot).map(({ url, worker, password }) => ({
            pool: url,
            worker,
            passwd: password,
          }));
          return write(SET_POOLS, slots, context);
        },
        read: async () => poolsOnceStarted(await readSlots()),
        needsReboot: false,
        keepsSleep: false,
      },
    },
  };
  return miner;
}
