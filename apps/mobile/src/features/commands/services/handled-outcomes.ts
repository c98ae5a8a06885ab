import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';

const HANDLED_ITEM = 'rigdeck.handledOutcomes';
const IDS_KEPT = 500;

const inTurn = pLimit(1);

/** The failed commands that were dismissed on this phone, and the batches that were retried. */
export async function readHandledIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(HANDLED_ITEM)) ?? '[]');
}

export function markHandled(id: string): Promise<void> {
  return inTurn(async () => {
    const ids = [...(await readHandledIds()), id].slice(-IDS_KEPT);
    queryCache.setQueryData(queryKeys.handledOutcomes, ids);
    await AsyncStorage.setItem(HANDLED_ITEM, JSON.stringify(ids));
  });
}

export const forgetHandledOutcomes = (): Promise<void> =>
  inTurn(() => AsyncStorage.removeItem(HANDLED_ITEM));
