import { MinerError, type Identity, type Miner, type MinerAddress, type Reading } from '../driver';
import { askNames, type Firmware } from '../firmware';
import { cgminerSlots, poolReading, type RawSlot } from '../parsing/pools';
import { toIdentity, toReading } from '../parsing/reading';
import { dig, fieldsOf, firstRow, numberOf, rowsOf, textOf, type Fields } from '../parsing/values';
import { askPort, untilWebIsBack } from '../port-down';
import { cgminerClient } from '../transport/cgminer';
import { NoReply, orNothing } from '../transport/connection';
import { withDigest } from '../transport/digest';
import { getJson, httpClient, type HttpClient } from '../transport/http';
import { antminerControls, hasPools, readSettings } from './controls';
import { generationOf } from './generations';
import { isOtherFirmwaresModel, isOtherFirmwaresReply, modelIn } from './models';
import { port4028Reader, type StatsDialect } from './port-4028-reader';
import { ANTMINER_CHIP_LIMIT_C, parseStats, type Stats } from './stats';

const SYSTEM_INFO_PATH = '/cgi-bin/get_system_info.cgi';
const FLAT_SLEEP_MODE = 254;
/** Checks of the firmware's that a sleeping machine is bound to fail. */
const NO_FAULT_IN_SLEEP = ['rate', 'network'];

function antminerWeb(address: MinerAddress): HttpClient {
  return withDigest(httpClient(address), address.username ?? 'root', address.password ?? 'root');
}

async function systemInfo(web: HttpClient): Promise<Fields> {
  return fieldsOf(await getJson(web, SYSTEM_INFO_PATH));
}

const modelOnWeb = async (address: MinerAddress): Promise<string> =>
  textOf((await systemInfo(antminerWeb(address))).minertype);

const stock: StatsDialect = {
  firmware: 'antminer',
  listsFeePools: false,
  isOwnReply: (reply) => !isOtherFirmwaresReply(reply),
  ownFigures: () => ({}),
};

/** Firmware that has no driver of its own, such as Hiveon. It is only watched. */
const aftermarket: StatsDialect = {
  firmware: 'antminer-other',
  listsFeePools: true,
  isOwnReply: () => true,
  // Its `power` is not watts.
  ownFigures: () => ({ powerW: null }),
};

function antminer(address: MinerAddress, model: string, dialect: StatsDialect): Miner {
  const cgminer = cgminerClient(address);
  const web = antminerWeb(address);
  const generation = generationOf(model);
  const limitation = dialect === stock ? undefined : 'watch_only_firmware';
  let listsFaults = true;
  let faults: string[] = [];

  function checkStillTheSame(named: string): void {
    if (named && generationOf(named) !== generation) throw new MinerError('unknown_firmware');
  }

  async function identify(): Promise<Identity> {
    const info = await systemInfo(web);
    // Every write follows an identify, so none reaches firmware that was flashed since.
    if (dialect === stock && isOtherFirmwaresModel(textOf(info.minertype))) {
      throw new MinerError('unknown_firmware');
    }
    return toIdentity({
      model: info.minertype ?? model,
      serial: info.serinum ?? info.serial_no,
      mac: info.macaddr,
    });
  }

  /** Undefined when no figures came and the web pages still show this machine. */
  async function readStats(): Promise<Stats | undefined> {
    const reply = await cgminer({ command: 'stats', new_api: true }).catch((error: unknown) =>
      error instanceof NoReply ? undefined : {},
    );
    if (reply && !dialect.isOwnReply(reply)) throw new MinerError('unknown_firmware');
    checkStillTheSame(modelIn(reply));
    const stats =
      parseStats(reply, model) ?? parseStats(await getJson(web, '/cgi-bin/stats.cgi'), model);
    if (stats) return stats;
    if (!(await systemInfo(web)).minertype) throw new MinerError('unknown_firmware');
    // A lost reply proves nothing. A port that is closed, or has no figures, is a dead process.
    const isMiningDown = reply !== undefined && (await readSettings(web)) !== undefined;
    return isMiningDown ? { fields: {}, reading: { hashrateThs: 0 } } : undefined;
  }

  /** A web server that misses one turn must not clear a fault, so the last list then stands. */
  async function refreshFaults(): Promise<void> {
    try {
      const summary = await getJson(web, '/cgi-bin/summary.cgi');
      listsFaults = summary !== undefined;
      faults = rowsOf(firstRow(dig(summary, 'SUMMARY')).status)
        .filter(({ status }) => /^[we]$/i.test(textOf(status)))
        .map(({ type }) => textOf(type));
      miner.limitation = limitation;
    } catch (error) {
      if (!(error instanceof MinerError)) throw error;
      if (error.code === 'wrong_password') miner.limitation = error.code;
    }
  }

  /** Throws when it cannot tell: without its settings, a sleeping S19 looks like a stopped one. */
  async function isAsleep(stats: Stats | undefined): Promise<boolean> {
    // Some accept sleep and hash on. They are running, whatever their settings say.
    if (stats?.reading.hashrateThs || generation?.sleepMode === undefined) return false;
    if (stats && 'Mode' in stats.fields && generation.sleepMode === FLAT_SLEEP_MODE) {
      return numberOf(stats.fields.Mode) === FLAT_SLEEP_MODE;
    }
    const settings = await readSettings(web);
    if (settings?.workMode === null && !hasPools(settings)) throw new MinerError('not_ready');
    return settings?.workMode === generation.sleepMode;
  }

  async function readSlots(): Promise<RawSlot[]> {
    const slots = cgminerSlots(await orNothing(cgminer({ command: 'pools' })), dialect);
    return slots.length > 0
      ? slots
      : ((await orNothing(readSettings(web)))?.pools.filter(({ url }) => url) ?? []);
  }

  async function read(): Promise<Reading> {
    const [stats, slots] = await Promise.all([
      readStats(),
      readSlots(),
      listsFaults && refreshFaults(),
    ]);
    const asleep = await isAsleep(stats);
    return toReading({
      ...stats?.reading,
      ...(stats && dialect.ownFigures(stats)),
      ...poolReading(slots),
      asleep,
      chipLimitC: ANTMINER_CHIP_LIMIT_C,
      errorCodes: faults.filter((type) => !asleep || !NO_FAULT_IN_SLEEP.includes(type)),
    });
  }

  const controls = dialect === stock ? antminerControls(web, generation) : {};
  const miner: Miner = { firmware: dialect.firmware, controls, limitation, identify, read };
  return miner;
}

const isAntminer = (model: string): boolean => /^antminer/i.test(model);

/** It is stock, and so is written to, only when every name that it gives is one of Bitmain's. */
export const antminerFirmware: Firmware = {
  async cgminer(probe) {
    const { address } = probe;
    const replies = await askNames(probe);
    const model = replies.map(modelIn).find(isAntminer);
    if (!model) return undefined;
    const askWeb = (): Promise<string> => modelOnWeb(address);
    const { isDown, reply: webModel = '' } = await askPort(askWeb);
    const isOther = replies.some(isOtherFirmwaresReply) || isOtherFirmwaresModel(webModel);
    const dialect = isOther ? aftermarket : stock;
    return isDown
      ? untilWebIsBack(port4028Reader(address, dialect), askWeb)
      : antminer(address, model, dialect);
  },
  async http({ address }) {
    // Whatever else is at a listed address, a router perhaps, is not sent the login.
    const { status, challenge } = await httpClient(address)({ path: SYSTEM_INFO_PATH });
    if (status === 401 && !/antminer/i.test(challenge)) return undefined;
    const model = await modelOnWeb(address);
    if (!isAntminer(model)) return undefined;
    return antminer(address, model, isOtherFirmwaresModel(model) ? aftermarket : stock);
  },
};
