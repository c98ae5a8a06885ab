import { clearNoticeToasts, showNoticeToast } from '@/lib/toast';
import type { Notifier } from './notifier-types';

const tapListeners = new Set<(data: unknown) => void>();

export const notifier: Notifier = {
  readPermission: async () => 'browser',
  askPermission: async () => {},
  readDeviceToken: async () => null,
  present: async ({ id, severity, title, body, data }) =>
    showNoticeToast({
      id,
      title,
      body,
      urgent: severity === 'critical',
      onPress: () => tapListeners.forEach((onTap) => onTap(data)),
    }),
  watchTaps(onTap) {
    tapListeners.add(onTap);
    return () => void tapListeners.delete(onTap);
  },
  withdrawAll: async () => clearNoticeToasts(),
};
