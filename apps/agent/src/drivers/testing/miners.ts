import { MINUTE } from '@rigdeck/contract';
import {
  serveReplies,
  type Replies,
  type SimulatedFamily,
  type SimulatedMinerOptions,
} from '@rigdeck/simulator';
import { onTestFinished } from 'vitest';
import { startMiner } from '../../testing/fixtures';
import type { MinerAddress, Reading, WriteContext } from '../driver';
import { FaultDetector } from '../fault-detector';
import { recognise } from '../recognise';

export const families: SimulatedFamily[] = [
  'antminer',
  'antminer-17',
  'whatsminer-v2',
  'whatsminer-v3',
  'avalon-a',
  'avalon-q',
  'avalon-nano',
  'bitaxe',
  'nerdqaxe',
  'luxos',
  'braiins',
  'vnish',
];

export async function simulated(options: SimulatedMinerOptions, login: Partial<MinerAddress> = {}) {
  const machine = await startMiner({ rebootMs: 50, ...options });
  const address = { host: machine.host, ports: machine.ports, ...login };
  return { machine, address, miner: await recognise(address) };
}

/** The replies can be changed while they are served. */
export async function answering(replies: Replies) {
  const served = await serveReplies(replies);
  onTestFinished(served.stop);
  return served;
}

export function writeContext(overrides: Partial<WriteContext> = {}): WriteContext {
  const notes = new Map<string, string>();
  return {
    notes: { get: (key) => notes.get(key), set: async (key, value) => void notes.set(key, value) },
    attempt: 0,
    startBy: new AbortController().signal,
    ...overrides,
  };
}

/** The fault codes of a machine that has read like this for two minutes. */
export function lastingFaults(reading: Reading): string[] {
  const detector = new FaultDetector();
  detector.withFaults(reading, 0);
  return detector.withFaults(reading, 2 * MINUTE).errorCodes;
}
