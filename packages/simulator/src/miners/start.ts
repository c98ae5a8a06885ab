import { randomBytes } from 'node:crypto';
import { antminer, antminer17 } from './antminer';
import { avalonA, avalonNano, avalonQ } from './avalon';
import { bitaxe, nerdqaxe } from './axeos';
import { braiins } from './braiins';
import { luxos } from './luxos';
import { Machine } from './machine';
import { serve, type Gate, type Protocols } from './servers';
import type {
  MinerState,
  SimulatedFamily,
  SimulatedMiner,
  SimulatedMinerOptions,
} from './simulated-miner';
import { vnish } from './vnish';
import { whatsminerV2 } from './whatsminer-v2';
import { whatsminerV3 } from './whatsminer-v3';

const DEFAULT_REBOOT_MS = 500;
const DEFAULT_UPTIME_MS = 6 * 3_600_000;

interface Model extends Pick<MinerState, 'powerW' | 'boardTempC' | 'chipTempC' | 'password'> {
  speak(machine: Machine): Protocols;
  ths: number;
  serialLength?: number;
}

// prettier-ignore
const models: Record<SimulatedFamily, Model> = {
  antminer: { speak: antminer, ths: 200, powerW: 3500, boardTempC: 62, chipTempC: 74, password: 'root', serialLength: 17 },
  'antminer-17': { speak: antminer17, ths: 53, powerW: 2100, boardTempC: 60, chipTempC: 76, password: 'root' },
  'whatsminer-v2': { speak: whatsminerV2, ths: 126, powerW: 3280, boardTempC: 68, chipTempC: 92, password: 'admin', serialLength: 33 },
  'whatsminer-v3': { speak: whatsminerV3, ths: 181, powerW: 3350, boardTempC: 64, chipTempC: 88, password: 'super', serialLength: 33 },
  'avalon-a': { speak: avalonA, ths: 83, powerW: 3420, boardTempC: 60, chipTempC: 76, password: 'root' },
  'avalon-q': { speak: avalonQ, ths: 90, powerW: 1670, boardTempC: 58, chipTempC: 74, password: 'admin' },
  'avalon-nano': { speak: avalonNano, ths: 6.4, powerW: 135, boardTempC: 58, chipTempC: 95, password: 'admin' },
  bitaxe: { speak: bitaxe, ths: 1.2, powerW: 19, boardTempC: 58, chipTempC: 60, password: '' },
  nerdqaxe: { speak: nerdqaxe, ths: 4.9, powerW: 78, boardTempC: 56, chipTempC: 60, password: '' },
  luxos: { speak: luxos, ths: 120, powerW: 2760, boardTempC: 58, chipTempC: 58, password: '', serialLength: 17 },
  braiins: { speak: braiins, ths: 234, powerW: 3510, boardTempC: 52, chipTempC: 67, password: '', serialLength: 17 },
  vnish: { speak: vnish, ths: 104, powerW: 3070, boardTempC: 55, chipTempC: 70, password: 'admin' },
};

function healthyState({ ths, serialLength, ...model }: Model): MinerState {
  const random = randomBytes(20).toString('hex').toUpperCase();
  return {
    serial: serialLength ? `SIM${random}`.slice(0, serialLength) : null,
    mac: `02${random.slice(-10).replace(/../g, ':$&')}`,
    mode: 'running',
    hashrateThs: ths,
    expectedHashrateThs: ths,
    powerW: model.powerW,
    boardTempC: model.boardTempC,
    chipTempC: model.chipTempC,
    errorCodes: [],
    lowPower: false,
    notStarted: false,
    settings: {},
    light: false,
    pools: [
      { url: 'stratum+tcp://pool.example.com:3333', worker: 'owner.rig', password: 'x' },
      { url: 'stratum+tcp://backup.example.com:3333', worker: 'owner.rig', password: 'x' },
    ],
    activeSlot: 0,
    bootedAt: Date.now() - DEFAULT_UPTIME_MS,
    password: model.password,
  };
}

function faultGate(machine: Machine, port: keyof SimulatedMiner['ports']): Gate {
  const { faults, writes } = machine;
  return (answer, send) => {
    if (faults.dead) return;
    if (machine.rebooting || faults.downPort === port) return send(undefined);
    const writesBefore = writes.length;
    const answered = answer();
    const reply = faults.silentWrites && writes.length > writesBefore ? undefined : answered;
    if (faults.replyDelayMs) setTimeout(send, faults.replyDelayMs, reply).unref();
    else send(reply);
  };
}

/** A healthy, running miner on loopback with its family's factory login, unless told otherwise. */
export async function startSimulatedMiner(options: SimulatedMinerOptions): Promise<SimulatedMiner> {
  const model = models[options.family];
  const machine = new Machine(
    { ...healthyState(model), ...options.state },
    { ...options.faults },
    options.rebootMs ?? DEFAULT_REBOOT_MS,
  );
  const served = await serve(model.speak(machine), {
    ...options,
    gateOf: (port) => faultGate(machine, port),
  });
  const { state, faults, writes } = machine;
  return { ...served, state, faults, writes, powerCycle: () => machine.boot() };
}
