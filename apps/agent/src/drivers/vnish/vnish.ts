import { ANTMINER_CHIP_LIMIT_C, modelIn, parseStats } from '../antminer/stats';
import { MinerError, type Miner, type MinerAddress } from '../driver';
import { askNames, type Firmware } from '../firmware';
import { selfDescriptionIn } from '../parsing/cgminer-reply';
import { cgminerSlots, poolReading, type RawSlot } from '../parsing/pools';
import { toIdentity, toReading } from '../parsing/reading';
import { dig, fieldsOf, numbered, rowsOf, sumOf, terahashes, textOf } from '../parsing/values';
import type { Fields } from '../parsing/values';
import { cgminerClient } from '../transport/cgminer';
import { orNothing, unlessAbsent, unlessForeign } from '../transport/connection';
import { getJson, httpClient } from '../transport/http';
import { withTokenLogin } from '../transport/token-login';
import { watchOnly } from '../watch-only';

const ASLEEP = /^(stopped|shutting-down)$/;
const STARTING = /^(initializing|starting|auto-tuning|restarting)$/;

const isVnish = (reply: Fields): boolean => /vnish/i.test(selfDescriptionIn(reply));

/** Has `fw_name` when the REST API is there. It needs no login. */
async function vnishInfo(address: MinerAddress): Promise<Fields> {
  return fieldsOf(await getJson(httpClient(address), '/api/v1/info'));
}

function faultsOf(miner: Fields): string[] {
  const { miner_state, failure_code } = fieldsOf(miner.miner_status);
  const stateOf = (chain: Fields): string => textOf(dig(chain, 'status', 'state'));
  return [
    ...(miner_state === 'failure' ? [textOf(failure_code) || 'failure'] : []),
    ...rowsOf(miner.chains)
      .filter((chain) => /^(failure|disconnected)$/.test(stateOf(chain)))
      .map((chain) => `chain${textOf(chain.id)}:${stateOf(chain)}`),
    ...rowsOf(dig(miner, 'cooling', 'fans'))
      .filter((fan) => fan.status === 'lost')
      .map((fan) => `fan${textOf(fan.id)}:lost`),
  ];
}

/** Without the firmware's own fee pools, which it marks with another type. */
function slotsIn(miner: Fields): RawSlot[] {
  return rowsOf(miner.pools)
    .filter((pool) => pool.pool_type === 'UserPool')
    .map(({ url, user, status, accepted, rejected }) => ({
      url,
      worker: user,
      isActive: status === 'active' || status === 'rejecting',
      accepted,
      rejected,
    }));
}

function vnishRest(address: MinerAddress, { hr_measure: unit }: Fields): Miner {
  const cgminer = cgminerClient(address);
  const json = { pw: address.password ?? 'admin' };
  const login = { path: '/api/v1/unlock', json, tokenPrefix: 'Bearer ' };
  const web = withTokenLogin(httpClient(address), login);
  return watchOnly('vnish', {
    async identify() {
      const { fw_name, miner: model, serial, system } = await vnishInfo(address);
      if (!fw_name) throw new MinerError('unknown_firmware');
      return toIdentity({ model, serial, mac: dig(system, 'network_status', 'mac') });
    },
    async read() {
      const [summary, stats] = await Promise.all([
        getJson(web, '/api/v1/summary'),
        orNothing(cgminer({ command: 'stats' })),
      ]);
      const miner = fieldsOf(dig(summary, 'miner'));
      const state = textOf(dig(miner, 'miner_status', 'miner_state'));
      if (!state) throw new MinerError('unknown_firmware');
      const chains = rowsOf(miner.chains);
      return toReading({
        asleep: ASLEEP.test(state),
        starting: STARTING.test(state),
        hashrateThs: terahashes(miner.hr_realtime, unit),
        expectedHashrateThs: terahashes(miner.hr_nominal, unit),
        tempsC: chains.map((chain) => dig(chain, 'pcb_temp', 'max')),
        chipTempsC: chains.map((chain) => dig(chain, 'chip_temp', 'max')),
        chipLimitC: ANTMINER_CHIP_LIMIT_C,
        fanRpm: rowsOf(dig(miner, 'cooling', 'fans')).map((fan) => fan.rpm),
        powerW: miner.power_consumption,
        uptimeS: parseStats(stats)?.reading.uptimeS,
        errorCodes: faultsOf(miner),
        ...poolReading(slotsIn(miner)),
      });
    },
  });
}

/** Builds for the S9 and S17 have no REST API, and read like the Antminer beneath them. */
function vnishCgminer(address: MinerAddress): Miner {
  const cgminer = cgminerClient(address);
  const askStats = (): Promise<Fields> => cgminer({ command: 'stats' });
  return watchOnly('vnish', {
    identify: async () => toIdentity({ model: modelIn(await askStats()).split('(', 1)[0] }),
    async read() {
      const [reply, pools] = await Promise.all([askStats(), cgminer({ command: 'pools' })]);
      const stats = parseStats(reply);
      if (!stats || !isVnish(reply)) throw new MinerError('unknown_firmware');
      return toReading({
        ...stats.reading,
        ...poolReading(cgminerSlots(pools, { listsFeePools: true })),
        asleep: ASLEEP.test(textOf(stats.fields.state)),
        chipLimitC: ANTMINER_CHIP_LIMIT_C,
        powerW: sumOf(numbered(stats.fields, 'chain_consumption')),
      });
    },
  });
}

export const vnishFirmware: Firmware = {
  async cgminer(probe) {
    if (!(await askNames(probe)).some(isVnish)) return undefined;
    const info = await vnishInfo(probe.address).catch(unlessAbsent);
    return info?.fw_name ? vnishRest(probe.address, info) : vnishCgminer(probe.address);
  },
  async http({ address }) {
    const info = await vnishInfo(address).catch(unlessForeign);
    return info?.fw_name ? vnishRest(address, info) : undefined;
  },
};
