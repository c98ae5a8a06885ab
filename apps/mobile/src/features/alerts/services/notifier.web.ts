import { showToast } from '@/lib/toast';
import type { Notifier } from './notifier-types';

export const notifier: Notifier = {
  readPermission: async () => 'browser',
  askPermission: async () => {},
  readDeviceToken: async () => null,
  present: async ({ title, body }) => showToast(`${title}\n${body}`, { failed: true }),
  watchTaps: () => () => {},
  withdrawAll: async () => {},
};
