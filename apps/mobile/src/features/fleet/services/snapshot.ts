import AsyncStorage from '@react-native-async-storage/async-storage';
import { powerOf, type Machine } from '@rigdeck/contract';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import type { FleetPicture } from '@/stores/fleet';
import { useSession } from '@/stores/session';
import { sortMachines } from '../rules/sorting';
import { packMachines, unpackMachines } from './snapshot-packing';

const PREFIX = 'rigdeck.snapshot.';
/** The number changes when a snapshot of the release before could be misread. */
const MANIFEST_ITEM = `${PREFIX}1`;
/** Few enough to pack between two frames. */
const MACHINES_PER_PART = 100;
// Android's store holds 6 MB in all and 2 MB an entry, and the old snapshot stays until the new
// one is whole. A browser's 5 MB also holds two.
const BUDGET_BYTES = 2_000_000;

/** Written last, and the only way to the parts: a snapshot that was cut short is never read. */
interface Manifest extends Omit<FleetPicture, 'machines'> {
  userId: string;
  parts: string[];
}

const inTurn = pLimit(1);

async function readManifest(): Promise<Manifest | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(MANIFEST_ITEM)) ?? 'null');
  } catch {
    return null;
  }
}

async function removeAllBut(kept: readonly string[]): Promise<void> {
  const items = await AsyncStorage.getAllKeys();
  const unwanted = items.filter((item) => item.startsWith(PREFIX) && !kept.includes(item));
  if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
}

/**
 * Lets touches and drawing in: a browser's storage would otherwise make a save one long task.
 * Android runs no timer in the background, so there, and on the way there, nothing waits for one.
 */
function letOthersRun(): Promise<void> {
  if (AppState.currentState === 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(goOn);
    const leaving = AppState.addEventListener('change', goOn);
    function goOn(): void {
      clearTimeout(timer);
      leaving.remove();
      resolve();
    }
  });
}

/** A fleet that does not fit keeps its totals and the machines that most need attention. */
export function saveSnapshot(userId: string, picture: FleetPicture): Promise<void> {
  const signedOut = (): boolean => useSession.getState().account?.userId !== userId;
  return inTurn(async () => {
    await removeAllBut([MANIFEST_ITEM, ...((await readManifest())?.parts ?? [])]);
    const machines = sortMachines([...picture.machines.values()], 'attention');
    const generation = randomUUID();
    const parts: string[] = [];
    let bytes = 0;
    for (let from = 0; from < machines.length; from += MACHINES_PER_PART) {
      await letOthersRun();
      const packed = packMachines(machines.slice(from, from + MACHINES_PER_PART));
      bytes += new TextEncoder().encode(packed).length;
      if (bytes > BUDGET_BYTES || signedOut()) break;
      const part = `${PREFIX}${generation}.${from}`;
      await AsyncStorage.setItem(part, packed);
      parts.push(part);
    }
    if (signedOut()) return;
    const { totals, lastUpdatedAt, clockOffsetMs } = picture;
    const manifest: Manifest = { userId, parts, totals, lastUpdatedAt, clockOffsetMs };
    await AsyncStorage.setItem(MANIFEST_ITEM, JSON.stringify(manifest));
    await removeAllBut([MANIFEST_ITEM, ...parts]);
  });
}

/** Null when this account has none, or when it is damaged. */
export function loadSnapshot(userId: string): Promise<FleetPicture | null> {
  return inTurn(async () => {
    const manifest = await readManifest();
    if (manifest?.userId !== userId) return null;
    const { parts, totals, lastUpdatedAt, clockOffsetMs } = manifest;
    const machines = new Map<string, Machine>();
    for (const [, packed] of parts.length > 0 ? await AsyncStorage.multiGet(parts) : []) {
      if (packed === null) return null;
      for (const machine of unpackMachines(packed)) machines.set(machine.id, machine);
    }
    // Release 0.1.0 saved measured watts alone, and did not count the machines that they lack.
    const completed = totals && { ...powerOf(machines.values()), ...totals };
    return { machines, totals: completed, lastUpdatedAt, clockOffsetMs };
  }).catch(() => null);
}

export const removeSnapshot = (): Promise<void> => inTurn(() => removeAllBut([]));
