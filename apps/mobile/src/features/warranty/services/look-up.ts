import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE, warrantyApi, warrantyStatusOn, type WarrantyRecord } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { failedWith } from '@/lib/api-error';
import { serverNow } from '@/stores/fleet';

const RECORDS_ITEM = 'rigdeck.warranties';
const RECORDS_KEPT = 100;

export const isOutage = (error: unknown): boolean =>
  failedWith(error, 'network') || failedWith(error, 'unavailable');

/** By the date where the reader is, which the server does not know. */
function asOfToday(record: WarrantyRecord): WarrantyRecord {
  const now = serverNow();
  const today = new Date(now - new Date(now).getTimezoneOffset() * MINUTE)
    .toISOString()
    .slice(0, 10);
  return { ...record, status: warrantyStatusOn(today, record.warrantyEnd) };
}

/** The server's answer or, while there is none, the last one that this phone got. */
export async function lookUpWarranty(serial: string): Promise<WarrantyRecord> {
  const kept: WarrantyRecord[] = JSON.parse((await AsyncStorage.getItem(RECORDS_ITEM)) ?? '[]');
  try {
    const record = await callApi(warrantyApi.lookUp, { params: { serial } });
    const others = kept.filter((other) => other.serial !== serial).slice(0, RECORDS_KEPT - 1);
    await AsyncStorage.setItem(RECORDS_ITEM, JSON.stringify([record, ...others]));
    return asOfToday(record);
  } catch (error) {
    const earlier = kept.find((record) => record.serial === serial);
    if (earlier && isOutage(error)) return asOfToday({ ...earlier, stale: true });
    throw error;
  }
}

export const forgetWarranties = (): Promise<void> => AsyncStorage.removeItem(RECORDS_ITEM);
