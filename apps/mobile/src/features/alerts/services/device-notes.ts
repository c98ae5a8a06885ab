import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MachineAlert } from '@rigdeck/contract';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { useSession } from '@/stores/session';

/** What this device remembers about alerts between runs, until the user signs out. */
export interface DeviceNotes {
  lastCheckAt: string;
  closedAppWarningSeen: true;
  /** The newest alerts of each list, for reading offline. */
  active: MachineAlert[];
  all: MachineAlert[];
}

const PREFIX = 'rigdeck.alerts.';

export async function readDeviceNote<Name extends keyof DeviceNotes>(
  name: Name,
): Promise<DeviceNotes[Name] | null> {
  return JSON.parse((await AsyncStorage.getItem(PREFIX + name)) ?? 'null');
}

export async function writeDeviceNote<Name extends keyof DeviceNotes>(
  name: Name,
  value: DeviceNotes[Name],
): Promise<void> {
  if (!useSession.getState().account) return;
  queryCache.setQueryData(queryKeys.deviceNote(name), value);
  // On a full disk the older note stays.
  await AsyncStorage.setItem(PREFIX + name, JSON.stringify(value)).catch(() => {});
}

export async function forgetDeviceNotes(): Promise<void> {
  const items = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(items.filter((item) => item.startsWith(PREFIX)));
}
