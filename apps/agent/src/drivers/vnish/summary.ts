import { ANTMINER_CHIP_LIMIT_C } from '../antminer/stats';
import { MinerError } from '../driver';
import { poolReading, type RawSlot } from '../parsing/pools';
import type { RawReading } from '../parsing/reading';
import {
  dig,
  fieldsOf,
  numberOf,
  rowsOf,
  terahashes,
  textOf,
  type Fields,
} from '../parsing/values';
import { getJson, type HttpClient } from '../transport/http';

const STARTING = /^(initializing|starting|auto-tuning|restarting)$/;

const chainStateOf = (chain: Fields): string => textOf(dig(chain, 'status', 'state'));

export async function readSummary(web: HttpClient): Promise<Fields> {
  const summary = fieldsOf(dig(await getJson(web, '/api/v1/summary'), 'miner'));
  if (!dig(summary, 'miner_status', 'miner_state')) throw new MinerError('unknown_firmware');
  return summary;
}

/** An immersed machine needs no fans, so a lost one is no fault. */
function fansOf(summary: Fields): Fields[] {
  const isImmersed = dig(summary, 'cooling', 'settings', 'mode', 'name') === 'immersion';
  return isImmersed ? [] : rowsOf(dig(summary, 'cooling', 'fans'));
}

function faultsOf(summary: Fields): string[] {
  const { miner_state, failure_code } = fieldsOf(summary.miner_status);
  return [
    ...(miner_state === 'failure' ? [textOf(failure_code) || 'failure'] : []),
    ...rowsOf(summary.chains)
      .filter((chain) => /^(failure|disconnected)$/.test(chainStateOf(chain)))
      .map((chain) => `chain${textOf(chain.id)}:${chainStateOf(chain)}`),
    // Its ids count from 0, and the app's fans from 1.
    ...fansOf(summary).flatMap(({ status }, index) =>
      status === 'lost' ? `fan${index + 1}:lost` : [],
    ),
  ];
}

/** Without the firmware's own fee pools, which it marks with another type. */
export function slotsIn(summary: Fields): RawSlot[] {
  return rowsOf(summary.pools)
    .filter((pool) => pool.pool_type === 'UserPool')
    .map(({ url, user, status, accepted, rejected }) => ({
      url,
      worker: user,
      isActive: status === 'active' || status === 'rejecting',
      accepted,
      rejected,
    }));
}

export function figuresOf(summary: Fields, unit: unknown): RawReading {
  const state = textOf(dig(summary, 'miner_status', 'miner_state'));
  const asleep = state === 'stopped';
  return {
    ...poolReading(slotsIn(summary)),
    asleep,
    starting: STARTING.test(state),
    hashrateThs: asleep ? 0 : terahashes(summary.hr_realtime, unit),
    expectedHashrateThs: terahashes(summary.hr_nominal, unit),
    boards: rowsOf(summary.chains)
      .filter((chain) => chainStateOf(chain) !== 'disabled')
      .map((chain, position) => ({
        number: numberOf(chain.id) ?? position + 1,
        hashrateThs: terahashes(chain.hashrate_rt, unit),
        tempC: dig(chain, 'pcb_temp', 'max'),
        chipTempC: dig(chain, 'chip_temp', 'max'),
      })),
    chipLimitC: ANTMINER_CHIP_LIMIT_C,
    fanRpm: fansOf(summary).map((fan) => fan.rpm),
    powerW: summary.power_consumption,
    errorCodes: faultsOf(summary),
  };
}
