import { randomBytes } from 'node:crypto';
import { flatStats } from './antminer-stats';
import { invalidCommand, parseCommand, poolsReply, reply } from './cgminer';
import type { Machine } from './machine';
import type { Protocols } from './servers';

const SESSION_IDLE_MS = 60_000;
const MODEL = 'Antminer S19k Pro';

type Commands = Record<string, (values: string[]) => object | undefined>;

const ok = (lists: object = {}): object => reply('S', 300, 'OK', lists);
const failed = (why: string, code = 400): object => reply('E', code, why);

/** It has one session for all clients, and its pools are numbered by their place in the list. */
export function luxos(machine: Machine): Protocols {
  const { state } = machine;
  let session: { id: string; usedAt: number } | undefined;

  function liveSession(): typeof session {
    const oldest = Math.max(state.bootedAt, Date.now() - SESSION_IDLE_MS);
    return session && session.usedAt >= oldest ? session : undefined;
  }

  const config = (): object => ({
    Model: MODEL,
    SerialNumber: state.serial ?? '',
    MACAddr: state.mac.toLowerCase(),
    CurtailMode: machine.asleep ? 'Sleep' : 'None',
    RedLed: state.light ? 'blink' : 'auto',
    IsTuning: false,
  });

  const open: Commands = {
    version: () => ok({ VERSION: [{ LUXminer: '2025.4.8', Type: MODEL }] }),
    config: () => ok({ CONFIG: [config()] }),
    stats: () => flatStats(machine, MODEL),
    fans: () => ok({ FANS: machine.fans(4, 3900).map((RPM, ID) => ({ ID, RPM })) }),
    power: () => ok({ POWER: [{ Watts: machine.powerW }] }),
    events: () => ok({ EVENTS: state.errorCodes.map((Code) => ({ Code })) }),
    pools: () => poolsReply(machine, (slot) => ({ GROUP: state.settings.groupPerPool ? slot : 0 })),
    addpool([url, worker, password = '', group = '0']) {
      if (!url || !worker || group !== '0') return failed('Invalid addpool details');
      machine.setPools([...state.pools, { url, worker, password }]);
      return ok();
    },
    removepool([position]) {
      if (!state.pools[Number(position)]) return failed('Invalid pool id');
      machine.setPools(state.pools.filter((_, slot) => slot !== Number(position)));
      return ok();
    },
    logon() {
      if (liveSession()) return failed('Another session is active', 402);
      session = { id: randomBytes(4).toString('hex'), usedAt: Date.now() };
      return reply('S', 316, 'Session created', { SESSION: [{ SessionID: session.id }] });
    },
  };

  const inSession: Commands = {
    logoff() {
      session = undefined;
      return ok();
    },
    curtail([action]) {
      if (action !== 'sleep' && action !== 'wakeup') return failed('Invalid action');
      if (machine.asleep === (action === 'sleep')) return failed('Miner is already in that mode');
      machine.switchTo(action === 'sleep' ? 'hibernating' : 'running');
      return ok();
    },
    ledset([colour, mode]) {
      if (colour === 'red') machine.setLight(mode === 'blink');
      return ok();
    },
    rebootdevice() {
      machine.write('reboot', () => {
        machine.boot({ mode: state.mode });
        session = undefined;
      });
      return undefined;
    },
  };

  function answer(command: string, values: string[]): object | undefined {
    const guarded = inSession[command];
    if (!guarded) return (open[command] ?? invalidCommand)(values);
    const current = liveSession();
    if (!current || current.id !== values[0]) return failed('Invalid session_id value');
    current.usedAt = Date.now();
    return guarded(values.slice(1));
  }

  return {
    cgminer(text) {
      const { command = '', parameter = '' } = parseCommand(text);
      const answered = answer(command, parameter.split(','));
      return answered && JSON.stringify(answered).replace(/cgminer [\d.]+/, 'LUXminer 2025.4.8');
    },
  };
}
