import { parsePoolUrl, type PoolSlot } from '@rigdeck/contract';
import { MinerError, type Controls, type WriteContext, type WriteOutcome } from '../driver';
import { poolsOnceStarted } from '../parsing/pools';
import { fieldsOf, flagOf, isVersionAtLeast, type Fields } from '../parsing/values';
import { getJson, judgeStatus, type HttpClient } from '../transport/http';
import { fillSlots, followUp, outcomeOf } from '../transport/write';
import { readSummary, slotsIn } from './summary';

const SLOTS = 3;

function settingOf({ url, worker, password }: PoolSlot): Fields {
  const address = parsePoolUrl(url);
  // It takes a host and a port, so it would use an encrypted pool in the clear.
  if (!address || address.encrypted) throw new MinerError('pool_field_rejected');
  return { url: `${address.host}:${address.port}`, user: worker, pass: password };
}

export function vnishControls(web: HttpClient, version: unknown): Controls {
  const post = (path: string, startBy?: AbortSignal, json?: unknown): Promise<WriteOutcome> =>
    outcomeOf(web({ method: 'POST', path: `/api/v1${path}`, json, startBy }), judgeStatus);
  const readStatus = async (): Promise<Fields> => fieldsOf(await getJson(web, '/api/v1/status'));
  const readLight = async (): Promise<boolean> => flagOf((await readStatus()).find_miner);

  async function writeLight(
    on: boolean,
    { attempt, startBy }: WriteContext,
  ): Promise<WriteOutcome> {
    // Either page may toggle whatever its body says, and a first request may yet arrive.
    if (attempt > 0) return 'silent';
    if ((await readLight()) === on) return 'accepted';
    return isVersionAtLeast(version, '1.3.3')
      ? post('/locate-miner', startBy, { is_enabled: on })
      : post('/find-miner', startBy);
  }

  /** The status says what saved settings wait for, also when the reply to saving them was lost. */
  async function bringIntoUse(saved: WriteOutcome, attempt: number): Promise<WriteOutcome> {
    const status = await readStatus();
    // A save may be repeated, but a reboot never is.
    if (flagOf(status.reboot_required) && attempt === 0) await post('/system/reboot');
    else if (flagOf(status.restart_required)) await post('/mining/restart');
    return saved;
  }

  async function writePools(
    wanted: PoolSlot[],
    { attempt, startBy }: WriteContext,
  ): Promise<WriteOutcome> {
    const pools = fillSlots(wanted, SLOTS).map(settingOf);
    const saved = await post('/settings', startBy, { miner: { pools } });
    return followUp(bringIntoUse(saved, attempt));
  }

  return {
    mode: {
      write: (mode, { startBy }) =>
        post(mode === 'running' ? '/mining/start' : '/mining/stop', startBy),
      isSleepPending: async () => (await readStatus()).miner_state === 'shutting-down',
      wakesByReboot: false,
    },
    light: { write: writeLight, read: readLight },
    restart: { write: ({ startBy }) => post('/system/reboot', startBy), keepsSleep: false },
    pools: {
      slots: SLOTS,
      write: writePools,
      // Those that it mines with, since its settings show new pools before they take effect.
      read: async () => poolsOnceStarted(slotsIn(await readSummary(web))),
      needsReboot: false,
      keepsSleep: false,
    },
  };
}
