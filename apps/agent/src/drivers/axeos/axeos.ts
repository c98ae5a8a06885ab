import { MinerError, type Miner, type MinerAddress } from '../driver';
import type { Firmware } from '../firmware';
import { poolReading } from '../parsing/pools';
import { toIdentity, toReading, type RawReading } from '../parsing/reading';
import { dig, fieldsOf, flagOf, numberOf, terahashes, textOf } from '../parsing/values';
import type { Fields } from '../parsing/values';
import { orNothing, unlessForeign } from '../transport/connection';
import { getJson, httpClient } from '../transport/http';
import { axeosControls } from './controls';
import { isNerd, readNerdFigures } from './nerd';
import { configuredPools } from './pools';

const INFO_PATH = '/api/system/info';
const CHIP_LIMIT_C = 72;

const boardNames: [RegExp, string][] = [
  [/^102/, 'Max'],
  [/^20\d/, 'Ultra'],
  [/^30\d/, 'Hex'],
  [/^40\d/, 'Supra'],
  [/^60\d/, 'Gamma'],
  [/^650/, 'GammaDuo'],
  [/^70\d/, 'SupraHex'],
  [/^801/, 'GammaTurbo'],
];

function modelOf(info: Fields): string {
  const name =
    textOf(info.deviceModel) ||
    (boardNames.find(([board]) => board.test(textOf(info.boardVersion)))?.[1] ?? '');
  return isNerd(info) || /bitaxe/i.test(name) ? name : `Bitaxe ${name}`;
}

function figuresOf(info: Fields): RawReading {
  const clockedGhs = [info.frequency, info.smallCoreCount, info.asicCount].reduce<number>(
    (product, factor) => product * (numberOf(factor) ?? 0),
    1e-3,
  );
  const onFallback = flagOf(info.isUsingFallbackStratum ?? dig(info, 'stratum', 'usingFallback'));
  const slots = configuredPools(info).map((pool, slot) => ({
    ...pool,
    isActive: slot === Number(onFallback),
  }));
  const hashrateThs = terahashes(info.hashRate);
  return {
    asleep: flagOf(info.miningPaused ?? info.shutdown),
    hashrateThs,
    expectedHashrateThs: terahashes(info.expectedHashrate ?? clockedGhs),
    boards: [{ number: 1, hashrateThs, tempC: info.vrTemp, chipTempC: [info.temp, info.temp2] }],
    chipLimitC: CHIP_LIMIT_C,
    // The second header is often unused.
    fanRpm: [info.fanrpm, numberOf(info.fan2rpm ?? info.fanrpm2) || null],
    powerW: info.power,
    uptimeS: info.uptimeSeconds,
    errorCodes: [flagOf(info.overheat_mode) && 'overheat', info.power_fault, info.hardware_fault],
    ...poolReading(slots),
    sharesAccepted: info.sharesAccepted,
    sharesRejected: info.sharesRejected,
  };
}

/** A Bitaxe or a NerdQAxe, whose firmware is a fork of it. */
async function axeos(address: MinerAddress, first: Fields): Promise<Miner> {
  const web = httpClient(address);
  const { deviceModel, asicCount } = fieldsOf(await orNothing(getJson(web, '/api/system/asic')));
  const known = { deviceModel, asicCount, ...first };

  async function readInfo(): Promise<Fields> {
    const info = fieldsOf(await getJson(web, INFO_PATH));
    // The controls were chosen by these.
    const changed = info.version !== first.version || info.otp !== first.otp;
    if (!info.ASICModel || changed) throw new MinerError('unknown_firmware');
    return { deviceModel, asicCount, ...info };
  }

  return {
    firmware: isNerd(known) ? 'nerdqaxe' : 'bitaxe',
    controls: axeosControls(web, known, readInfo),
    limitation: flagOf(first.otp) ? 'one_time_codes' : undefined,
    async identify() {
      const info = await readInfo();
      return toIdentity({ model: modelOf(info), mac: info.macAddr });
    },
    async read() {
      const info = await readInfo();
      return toReading({
        ...figuresOf(info),
        ...(isNerd(info) && (await readNerdFigures(web, info))),
      });
    },
  };
}

export const axeosFirmware: Firmware = {
  async http({ address }) {
    const info = fieldsOf(await getJson(httpClient(address), INFO_PATH).catch(unlessForeign));
    return info.ASICModel ? axeos(address, info) : undefined;
  },
};
