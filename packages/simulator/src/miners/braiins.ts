import { invalidCommand, parseCommand, poolsReply } from './cgminer';
import { loginToken } from './login-token';
import type { Machine } from './machine';
import { notFound, parseRequest, type Protocols, type WebReply } from './servers';

const MODEL = 'Antminer S21 Pro';
const [NOT_STARTED, NORMAL, PAUSED] = [1, 2, 3];

interface PoolGroup {
  name: string;
  pools: { url: string; user: string; password?: string }[];
}

const realHashrate = (gigahash_per_second: number): object => ({
  real_hashrate: { last_5s: { gigahash_per_second } },
});
const degrees = (degree_c: number): object | null => (degree_c ? { degree_c } : null);

function readPage(machine: Machine, path: string): unknown {
  const { state } = machine;
  switch (path) {
    case '/miner/details':
      return {
        miner_identity: { miner_model: MODEL },
        serial_number: state.serial,
        mac_address: state.mac.toLowerCase(),
        status: state.notStarted ? NOT_STARTED : machine.asleep ? PAUSED : NORMAL,
        system_uptime_s: machine.uptimeS,
      };
    case '/miner/stats':
      return {
        miner_stats: {
          ...realHashrate(machine.hashrateGhs),
          nominal_hashrate: { gigahash_per_second: machine.expectedGhs },
        },
        pool_stats: {
          accepted_shares: machine.shares.accepted,
          rejected_shares: machine.shares.rejected,
        },
        power_stats: { approximated_consumption: { watt: machine.powerW } },
      };
    case '/miner/hw/hashboards':
      return {
        hashboards: machine.boards.map(({ index, dead, hashrateGhs, tempC, chipTempC }) => ({
          id: `${index + 1}`,
          enabled: true,
          board_temp: degrees(tempC),
          highest_chip_temp: { temperature: degrees(chipTempC) },
          stats: dead ? null : realHashrate(hashrateGhs),
        })),
      };
    case '/cooling/state':
      return { fans: machine.fans(4, 5900).map((rpm, position) => ({ position, rpm })) };
    case '/pools/': {
      const pools = machine.poolStatuses.map(({ url, worker, active }) => ({
        url,
        user: worker,
        active,
        enabled: true,
      }));
      return [{ name: state.settings.groupName, pools }];
    }
    case '/miner/errors':
      return {
        errors: [
          { timestamp: new Date(), error_codes: state.errorCodes.map((code) => ({ code })) },
        ],
      };
    case '/actions/locate':
      return state.light;
    default:
      return undefined;
  }
}

/** Pause, resume and start answer whether it was already so: `false` is success. */
function put(machine: Machine, path: string, body: string): WebReply {
  const { state, asleep } = machine;
  const { notStarted } = state;
  switch (path) {
    case '/actions/pause':
    case '/actions/resume': {
      if (notStarted) return { status: 500 };
      const pauses = path === '/actions/pause';
      machine.switchTo(pauses ? 'hibernating' : 'running');
      return { body: `${asleep === pauses}` };
    }
    case '/actions/start':
      machine.write('wake', () => (state.notStarted = false));
      return { body: `${!notStarted}` };
    case '/actions/locate':
      machine.setLight(body === 'true');
      return { body };
    case '/actions/reboot':
      machine.reboot();
      return { status: 204 };
    case '/pools/batch': {
      const groups: PoolGroup[] = JSON.parse(body);
      const pools = groups.flatMap((group) => group.pools);
      machine.write('pools', () => {
        state.pools = pools.map(({ url, user, password = '' }) => ({
          url,
          worker: user,
          password,
        }));
        state.settings.groupName = groups[0]?.name;
      });
      return { body: groups };
    }
    default:
      return notFound;
  }
}

/** Braiins OS 26.04. Every page but the version wants the token, with no "Bearer" before it. */
export function braiins(machine: Machine): Protocols {
  const token = loginToken(machine);
  machine.defaultSettings({ groupName: 'Farm' });
  const named = (lists: object): object => ({
    ...lists,
    STATUS: [{ STATUS: 'S', Description: 'BOSer 0.1.0' }],
  });

  return {
    http({ route, authorization, body }) {
      const [method, path = ''] = route.split(' /api/v1');
      if (path === '/version/') return { body: { major: 1, minor: 3, patch: 0 } };
      if (path === '/auth/login') {
        const { username, password } = parseRequest<Record<string, string>>(body);
        const isOwner = username === 'root' && password === machine.state.password;
        return isOwner ? { body: { token: token(), timeout_s: 3600 } } : { status: 401 };
      }
      if (path && authorization !== token()) return { status: 401 };
      if (method === 'PUT') return put(machine, path, body);
      const page = readPage(machine, path);
      return page === undefined ? notFound : { body: JSON.stringify(page) };
    },
    cgminer(text) {
      const { command } = parseCommand(text);
      if (command === 'version') return named({ VERSION: [{ BOSer: '0.1.0' }] });
      if (command === 'pools') return poolsReply(machine);
      if (command !== 'summary') return invalidCommand();
      return named({
        SUMMARY: [{ Elapsed: machine.uptimeS, 'MHS 5s': machine.hashrateGhs * 1000 }],
      });
    },
  };
}
