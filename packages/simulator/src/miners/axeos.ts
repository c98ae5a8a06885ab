import { parsePoolUrl, type PoolSlot } from '@rigdeck/contract';
import type { Machine } from './machine';
import { notFound, parseRequest, type Protocols, type WebReply } from './servers';

type Fields = Record<string, unknown>;

const PREFIXES = ['stratum', 'fallbackStratum'];
const GREETING_MS = 30_000;

function poolFields(pools: PoolSlot[], tls: (on: boolean) => unknown): Fields {
  const slots = PREFIXES.map((prefix, slot) => {
    const { url = '', worker = '' } = pools[slot] ?? {};
    const { host = '', port = 0, encrypted = false } = parsePoolUrl(url) ?? {};
    return {
      [`${prefix}URL`]: host,
      [`${prefix}Port`]: port,
      [`${prefix}User`]: worker,
      [`${prefix}TLS`]: tls(encrypted),
    };
  });
  return Object.assign({}, ...slots);
}

/** A PATCH merges: what it leaves out stays. */
function patchedPools(pools: PoolSlot[], patch: Fields): PoolSlot[] {
  const fields = { ...poolFields(pools, Boolean), ...patch };
  return PREFIXES.map((prefix, slot) => {
    const [host, port, user, password, tls] = ['URL', 'Port', 'User', 'Password', 'TLS'].map(
      (name) => fields[prefix + name],
    );
    return {
      url: host ? `stratum+${tls ? 'ssl' : 'tcp'}://${host}:${port}` : '',
      worker: `${user}`,
      password: `${password ?? pools[slot]?.password ?? ''}`,
    };
  });
}

function axeosProtocols(
  machine: Machine,
  ownFields: () => Fields,
  actions: Record<string, () => WebReply>,
): Protocols {
  const { state } = machine;
  const info = (): Fields => ({
    ASICModel: 'BM1370',
    macAddr: state.mac,
    hashRate: machine.hashrateGhs,
    power: machine.powerW,
    temp: machine.boards[0]?.chipTempC || -1,
    vrTemp: machine.boards[0]?.tempC,
    fanrpm: machine.fans(1, 3800)[0],
    uptimeSeconds: machine.uptimeS,
    sharesAccepted: machine.shares.accepted,
    sharesRejected: machine.shares.rejected,
    ...state.settings,
    ...ownFields(),
  });
  const routes: typeof actions = {
    'GET /api/system/info': () => ({ body: info() }),
    'POST /api/system/restart'() {
      machine.reboot();
      return { body: 'System will restart shortly.' };
    },
    ...actions,
  };
  return {
    http({ route, body }) {
      if (route !== 'PATCH /api/system') return routes[route]?.() ?? notFound;
      if (state.settings.otp) return { status: 401 };
      const patch = parseRequest<Fields>(body);
      machine.setPools(patchedPools(state.pools, patch));
      for (const name in patch) if (name in state.settings) state.settings[name] = patch[name];
      return {};
    },
  };
}

/** A Gamma on v2.14, the first that can pause. */
export function bitaxe(machine: Machine): Protocols {
  const { state } = machine;
  machine.defaultSettings({
    useFallbackStratum: 0,
    stratumProtocol: 'SV1',
    fallbackStratumProtocol: 'SV1',
  });
  let greeting: NodeJS.Timeout | undefined;
  const ownFields = (): Fields => ({
    version: 'v2.14.0',
    boardVersion: '601',
    expectedHashrate: machine.expectedGhs,
    overheat_mode: Number(state.errorCodes.includes('overheat')),
    power_fault: state.errorCodes.find((code) => code !== 'overheat'),
    temp2: -1,
    fan2rpm: 0,
    miningPaused: machine.asleep,
    isUsingFallbackStratum: state.settings.useFallbackStratum || state.activeSlot,
    ...poolFields(machine.pools, Number),
  });
  return axeosProtocols(machine, ownFields, {
    'POST /api/system/pause'() {
      machine.switchTo('hibernating');
      return { body: { message: 'Mining paused' } };
    },
    'POST /api/system/resume'() {
      machine.switchTo('running');
      return { body: { message: 'Mining resumed' } };
    },
    'POST /api/system/identify'() {
      const on = !state.light;
      machine.setLight(on);
      clearTimeout(greeting);
      greeting = setTimeout(() => (state.light = false), GREETING_MS).unref();
      return { body: { message: `The device ${on ? 'says' : 'no longer says'} "Hi!"` } };
    },
  });
}

export function nerdqaxe(machine: Machine): Protocols {
  machine.defaultSettings({
    otp: false,
    overheat_temp: 70,
    stratumProtocol: 0,
    fallbackStratumProtocol: 0,
  });
  const cores = { asicCount: 4, smallCoreCount: 2040 };
  const ownFields = (): Fields => ({
    version: 'v1.1.0',
    deviceModel: 'NerdQAxe++',
    ...cores,
    frequency: (machine.expectedGhs * 1000) / (cores.asicCount * cores.smallCoreCount),
    fanrpm2: machine.fans(2, 1600)[1],
    shutdown: machine.asleep,
    stratum: { usingFallback: machine.state.activeSlot > 0 },
    ...poolFields(machine.pools, Boolean),
  });
  return axeosProtocols(machine, ownFields, {
    'GET /api/v2/dashboard': () => ({
      body: { system: { boardError: Number(machine.state.errorCodes.includes('overheat')) } },
    }),
    'POST /api/system/shutdown'() {
      machine.switchTo('hibernating');
      return { body: 'System will shut down shortly.' };
    },
  });
}
