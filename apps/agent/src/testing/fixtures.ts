import { randomInt } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSimulatedMiner, type SimulatedMinerOptions } from '@rigdeck/simulator';
import { onTestFinished, vi } from 'vitest';
import type { Reading } from '../drivers/driver';
import { DataFolder } from '../platform/data-folder';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'rigdeck-agent-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

export async function scratchDataFolder() {
  const folder = await DataFolder.open(scratchFolder());
  onTestFinished(() => folder.release());
  return folder;
}

export async function startMiner(options: SimulatedMinerOptions) {
  const miner = await startSimulatedMiner({ rebootMs: 0, ...options });
  onTestFinished(miner.stop);
  return miner;
}

/**
 * For a miner that a test stops. Its ports are then free, and on the usual address another test's
 * server could get them. Only Linux has more loopback addresses than one.
 */
export const ownHost = () =>
  process.platform === 'linux'
    ? `127.${randomInt(1, 255)}.${randomInt(256)}.${randomInt(1, 255)}`
    : '127.0.0.1';

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 45_000, interval: 25 });

export const someFigures: Reading = {
  hashrateThs: 198.4,
  expectedHashrateThs: 200,
  tempsC: [61, 62, 60],
  fanRpm: [4200, 4260],
  powerW: 3500,
  uptimeS: 600,
  mode: 'running',
  errorCodes: [],
};
