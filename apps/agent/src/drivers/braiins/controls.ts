import type { Controls, WriteContext, WriteOutcome } from '../driver';
import { poolsIn, type RawSlot } from '../parsing/pools';
import { firstRow, flagOf, numberOf, rowsOf, textOf, type Fields } from '../parsing/values';
import { getJson, judgeStatus, type HttpClient } from '../transport/http';
import { outcomeOf, requireSlots } from '../transport/write';

const SLOTS = 3;
const NOT_STARTED = 1;

/** The pools of every group. Those that are switched off come last. */
export function slotsIn(groups: unknown): RawSlot[] {
  return rowsOf(groups)
    .flatMap((group) => rowsOf(group.pools))
    .sort((a, b) => Number(a.enabled === false) - Number(b.enabled === false))
    .map(({ url, user, active }) => ({ url, worker: user, isActive: flagOf(active) }));
}

export function braiinsControls(web: HttpClient, readDetails: () => Promise<Fields>): Controls {
  const get = (path: string): Promise<unknown> => getJson(web, `/api/v1${path}`);
  const put = (path: string, { startBy }: WriteContext, json?: unknown): Promise<WriteOutcome> =>
    outcomeOf(web({ method: 'PUT', path: `/api/v1${path}`, json, startBy }), judgeStatus);
  const isNotStarted = async (): Promise<boolean> =>
    numberOf((await readDetails()).status) === NOT_STARTED;

  return {
    mode: {
      async write(mode, context) {
        if (mode === 'hibernating') return put('/actions/pause', context);
        return put((await isNotStarted()) ? '/actions/start' : '/actions/resume', context);
      },
      isSleepPending: isNotStarted,
      wakesByReboot: false,
    },
    light: {
      write: (on, context) => put('/actions/locate', context, on),
      read: async () => flagOf(await get('/actions/locate')),
    },
    restart: { write: (context) => put('/actions/reboot', context), keepsSleep: false },
    pools: {
      slots: SLOTS,
      // This replaces every group. The pools of one group are each other's backups, in order.
      async write(wanted, context) {
        requireSlots(wanted, SLOTS);
        const name = textOf(firstRow(await get('/pools/')).name) || 'Default';
        const pools = wanted.map(({ url, worker, password }) => ({
          url,
          user: worker,
          password,
          enabled: true,
        }));
        return put('/pools/batch', context, [{ name, pools }]);
      },
      read: async () => poolsIn(slotsIn(await get('/pools/'))),
      needsReboot: false,
      keepsSleep: false,
    },
  };
}
