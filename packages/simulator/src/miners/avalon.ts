import { invalidCommand, numbered, parseCommand, poolsReply, reply } from './cgminer';
import type { Machine } from './machine';
import type { Protocols } from './servers';

const BUILD = '25021401_56abae7';
const STRIP_BLINKING = /^2-/;

type Option = (value: string) => object | undefined;

interface Model {
  name: string;
  /** The A-series takes pools through `ascset`, and the others through a command of their own. */
  isHomeModel: boolean;
  ownPairs(): Record<string, unknown>;
  options: Record<string, Option>;
}

const setOk = (): object => reply('S', 119, 'ASC 0 set OK');
const setInfo = (info: string): object => reply('I', 118, `ASC 0 set info: ${info}`);
const setFailed = (why: string): object => reply('E', 120, `ASC 0 set failed: ${why}`);

/** Error codes are `NAME:BITS`, as in `ECMM:4`, `PS:2048` or `ECHU0:128`. */
function faultBits({ state }: Machine, name: string): number {
  return Number(state.errorCodes.find((code) => code.startsWith(`${name}:`))?.split(':')[1] ?? 0);
}

function workStatusOf({ asleep, state, faults }: Machine): string {
  if (faults.booting) return 'Init';
  if (state.errorCodes.includes('in_fault')) return 'Fault';
  return asleep || state.notStarted ? 'Idle' : 'Work';
}

function statsReply(machine: Machine, model: Model): object {
  const pairs = {
    Ver: `${model.name}-${BUILD}`,
    SYSTEMSTATU: `Work: In ${workStatusOf(machine)}, Hash Board: 3 `,
    PS: [faultBits(machine, 'PS'), 1214, 1316, 242, 0, 1320, machine.powerW].join(' '),
    GHSspd: machine.hashrateGhs,
    GHSmm: machine.expectedGhs,
    TMax: machine.boards[0]?.chipTempC,
    ECMM: faultBits(machine, 'ECMM'),
    ECHU: [0, 1, 2].map((board) => faultBits(machine, `ECHU${board}`)).join(' '),
    FanErr: faultBits(machine, 'FanErr'),
    ...model.ownPairs(),
  };
  const text = Object.entries(pairs)
    .map(([key, value]) => `${key}[${value}]`)
    .join(' ');
  const entry = model.name === 'Q' ? { 'MM ID0:Summary': `'STATS':{${text}}` } : { 'MM ID0': text };
  return reply('S', 70, 'CGMiner stats', { STATS: [{ Elapsed: machine.uptimeS, ...entry }] });
}

function avalonProtocols(machine: Machine, model: Model): Protocols {
  const { state } = machine;

  function setPool(fields: string): object {
    const [user, login, slot, url, worker, password] = fields.split(',');
    if (user !== (model.isHomeModel ? 'admin' : 'root')) return reply('E', 132, 'username err');
    if (login !== state.password) return reply('E', 132, 'userpass err');
    if (!/^[012]$/.test(`${slot}`) || !url || !worker || !password) return setFailed('bad pool');
    const saved = [...(machine.savedPools ?? state.pools)];
    saved[Number(slot)] = { url, worker, password };
    machine.savePools(saved);
    const echo = `pool ${slot} success set to ${url}, worker is ${worker}, password is ${password}`;
    return model.isHomeModel ? reply('S', 133, echo) : setInfo(echo);
  }

  const options: Model['options'] = {
    reboot() {
      machine.reboot();
      return undefined;
    },
    ...(!model.isHomeModel && { setpool: setPool }),
    ...model.options,
  };

  return {
    oneAtATime: true,
    cgminer(text) {
      const { command, parameter = '' } = parseCommand(text);
      if (command === 'estats' || command === 'stats') return statsReply(machine, model);
      if (command === 'pools') return poolsReply(machine);
      if (command === 'setpool' && model.isHomeModel) return setPool(parameter);
      if (command === 'version') {
        const MAC = state.mac.replaceAll(':', '').toLowerCase();
        const VERSION = [{ PROD: `Avalon ${model.name}`, MODEL: model.name, MAC }];
        return reply('S', 22, 'CGMiner versions', { VERSION });
      }
      if (command !== 'ascset') return invalidCommand();
      const [, name = '', ...value] = parameter.split(',');
      const option = options[name];
      return option ? option(value.join(',')) : setFailed('Unknown option');
    },
  };
}

/** An A1246, which only a reboot wakes. */
export function avalonA(machine: Machine): Protocols {
  return avalonProtocols(machine, {
    name: '1246-83',
    isHomeModel: false,
    ownPairs: () => ({
      ...numbered('Fan', machine.fans(4, 5300)),
      MGHS: machine.boards.map(({ hashrateGhs }) => hashrateGhs.toFixed(2)).join(' '),
      MTmax: machine.boards.map(({ chipTempC }) => chipTempC).join(' '),
      // The same code after power-on as after a requested sleep.
      SoftOFF: workStatusOf(machine) === 'Idle' ? 6 : 0,
      Led: Number(machine.state.light),
    }),
    options: {
      hashpower(level) {
        if (level === '0') machine.switchTo('hibernating');
        return setOk();
      },
      led(value) {
        if (!/^1-[01]$/.test(value)) return setFailed('bad value');
        machine.setLight(value === '1-1');
        return setOk();
      },
    },
  });
}

/** It switches at the time that the command names, or at once if that has passed. */
export function avalonQ(machine: Machine): Protocols {
  const { state } = machine;
  const timed =
    (name: 'softon' | 'softoff'): Option =>
    (value) => {
      const at = Number(/^1:(\d+)$/.exec(value)?.[1]);
      if (!at) return setInfo(`${name} time err`);
      const mode = name === 'softon' ? 'running' : 'hibernating';
      machine.write(name === 'softon' ? 'wake' : 'sleep', () =>
        setTimeout(() => (state.mode = mode), at * 1000 - Date.now()).unref(),
      );
      return setInfo(`success ${name}:${at}`);
    };
  return avalonProtocols(machine, {
    name: 'Q',
    isHomeModel: true,
    ownPairs: () => ({
      ...numbered('Fan', machine.fans(4, 2100)),
      HBOTemp: machine.boards[0]?.tempC,
      SoftOFF: machine.asleep ? 4 : 0,
    }),
    options: { softon: timed('softon'), softoff: timed('softoff') },
  });
}

/** It has no sleep, and its light is a strip that the owner may have set to a colour. */
export function avalonNano(machine: Machine): Protocols {
  const strip = { blinking: '2-100-100-255-0-0', resting: '1-60-50-255-160-40' };
  return avalonProtocols(machine, {
    name: 'Nano3s',
    isHomeModel: true,
    ownPairs: () => ({
      ...numbered('Fan', machine.fans(1, 1700)),
      ITemp: -273,
      LEDUser: machine.state.light ? strip.blinking : strip.resting,
    }),
    options: {
      ledset(value) {
        machine.write('light', () => {
          machine.state.light = STRIP_BLINKING.test(value);
          strip[machine.state.light ? 'blinking' : 'resting'] = value;
        });
        return setOk();
      },
    },
  });
}
