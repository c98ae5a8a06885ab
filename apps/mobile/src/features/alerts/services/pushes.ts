import AsyncStorage from '@react-native-async-storage/async-storage';
import { noticeApi, type PushNotice } from '@rigdeck/contract';
import pLimit from 'p-limit';
import { callApi } from '@/lib/api';
import { serverNow } from '@/stores/fleet';
import { useSession } from '@/stores/session';
import { notifier } from './notifier';

const LEDGER_ITEM = 'rigdeck.pushes';
/** More than the server lists at a time. */
const IDS_KEPT = 200;

/** Saved, since the background check runs in a fresh process. */
interface Ledger {
  /** When the app last showed the fleet as it was. Older pushes are no news. */
  since?: string;
  shownIds: string[];
}

/** So that the socket and the background check never both find a push new. */
const inTurn = pLimit(1);

const withLedger = <T>(work: (ledger: Ledger) => Promise<T>): Promise<T> =>
  inTurn(async () => {
    const saved = await AsyncStorage.getItem(LEDGER_ITEM);
    return work(saved ? JSON.parse(saved) : { shownIds: [] });
  });

const save = (ledger: Ledger): Promise<void> =>
  AsyncStorage.setItem(LEDGER_ITEM, JSON.stringify(ledger));

export function showPushes(notices: PushNotice[]): Promise<void> {
  return withLedger(async ({ since, shownIds }) => {
    for (const notice of notices) {
      if (shownIds.includes(notice.id) || !useSession.getState().account) continue;
      await notifier.present(notice);
      shownIds.push(notice.id);
      await save({ since, shownIds: shownIds.slice(-IDS_KEPT) });
    }
  });
}

export function noteCaughtUp(): Promise<void> {
  const since = new Date(serverNow()).toISOString();
  return withLedger((ledger) => save({ ...ledger, since }));
}

export async function showMissedPushes(): Promise<void> {
  const since = await withLedger(async (ledger) => ledger.since);
  if (!since) return;
  const { items } = await callApi(noticeApi.listPushes, { query: { since } });
  await showPushes(items.reverse());
}

/** Says whether this device has a push token. The server notes the request's language with it. */
export async function registerPushToken(): Promise<boolean> {
  const body = await notifier.readDeviceToken();
  if (body) await callApi(noticeApi.savePushToken, { body });
  return body !== null;
}

export const forgetPushes = (): Promise<unknown> =>
  inTurn(() => Promise.all([AsyncStorage.removeItem(LEDGER_ITEM), notifier.withdrawAll()]));
