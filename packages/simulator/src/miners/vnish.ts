import { flatStats } from './antminer-stats';
import { invalidCommand, parseCommand, poolsReply } from './cgminer';
import { loginToken } from './login-token';
import type { Machine } from './machine';
import { notFound, parseRequest, type Protocols, type WebReply } from './servers';

const MODEL = 'Antminer S19j Pro';
const VERSION = '1.2.7';
const SCHEME = 'stratum+tcp://';
const WRONG_LOGINS_ALLOWED = 3;
const THROTTLE_MS = 60_000;

type Settings = { miner: { pools?: { url: string; user: string; pass: string }[] } };

function statusOf({ asleep, state }: Machine): object {
  const [failure_code] = state.errorCodes;
  if (failure_code) return { miner_state: 'failure', failure_code };
  return { miner_state: asleep ? 'stopped' : 'mining' };
}

const awaitedBySettings = ({ savedPools }: Machine): object => ({
  restart_required: savedPools !== undefined,
  reboot_required: false,
});

function summaryOf(machine: Machine): object {
  const pools = machine.poolStatuses.map(({ url, worker, active, ...shares }) => ({
    url: url.replace(SCHEME, ''),
    user: worker,
    pool_type: 'UserPool',
    status: active ? 'active' : 'working',
    ...shares,
  }));
  return {
    miner_status: statusOf(machine),
    hr_realtime: machine.hashrateGhs,
    hr_nominal: machine.expectedGhs,
    power_consumption: machine.powerW,
    pools: [...pools, { url: 'DevFee', user: 'DevFee', pool_type: 'DevFee', status: 'active' }],
    cooling: {
      fan_num: 4,
      fans: machine.fans(4, 5800).map((rpm, id) => ({ id, rpm, status: 'ok' })),
    },
    chains: machine.boards.map(({ index, hashrateGhs, tempC, chipTempC }) => ({
      id: index + 1,
      hashrate_rt: hashrateGhs,
      pcb_temp: { max: tempC },
      chip_temp: { max: chipTempC },
      status: { state: hashrateGhs ? 'mining' : 'stopped' },
    })),
  };
}

/** Its light toggles, it throttles wrong logins, and saved pools wait for a restart of mining. */
export function vnish(machine: Machine): Protocols {
  const { state } = machine;
  const token = loginToken(machine);
  let wrongLoginsAt: number[] = [];

  const open: Record<string, (body: string) => WebReply> = {
    'GET /info': () => ({
      body: {
        fw_name: 'Vnish',
        fw_version: VERSION,
        miner: MODEL,
        hr_measure: 'GH/s',
        serial: state.serial,
        system: { network_status: { mac: state.mac } },
      },
    }),
    'GET /status': () => ({
      body: { ...statusOf(machine), ...awaitedBySettings(machine), find_miner: state.light },
    }),
    'POST /unlock'(body) {
      wrongLoginsAt = wrongLoginsAt.filter((at) => at > Date.now() - THROTTLE_MS);
      if (wrongLoginsAt.length >= WRONG_LOGINS_ALLOWED) return { status: 429 };
      if (parseRequest<{ pw: string }>(body).pw === state.password)
        return { body: { token: token() } };
      wrongLoginsAt.push(Date.now());
      return { status: 403 };
    },
  };

  /** Each gives the body of its reply, which is mostly empty. */
  const locked: Record<string, (body: string) => object | void> = {
    'GET /summary': () => ({ miner: summaryOf(machine) }),
    'POST /mining/stop': () => machine.switchTo('hibernating'),
    'POST /mining/start': () => machine.switchTo('running'),
    'POST /mining/restart'() {
      state.mode = 'running';
      machine.applySavedPools();
    },
    'POST /find-miner'() {
      machine.setLight(!state.light);
      return { on: state.light };
    },
    'POST /system/reboot'() {
      machine.reboot();
      return { after: 3 };
    },
    'POST /settings'(body) {
      const { pools = [] } = parseRequest<Settings>(body).miner ?? {};
      machine.savePools(
        pools.map(({ url, user, pass }) => ({
          url: url && SCHEME + url,
          worker: user,
          password: pass,
        })),
      );
      return awaitedBySettings(machine);
    },
  };

  return {
    http({ route, authorization, body }) {
      const name = route.replace(' /api/v1', ' ');
      const guarded = locked[name];
      if (!guarded) return open[name]?.(body) ?? notFound;
      return authorization === `Bearer ${token()}`
        ? { body: guarded(body) ?? '' }
        : { status: 401 };
    },
    cgminer(text) {
      const { command } = parseCommand(text);
      if (command === 'stats') return flatStats(machine, `${MODEL} (Vnish ${VERSION})`);
      return command === 'pools' ? poolsReply(machine) : invalidCommand();
    },
  };
}
