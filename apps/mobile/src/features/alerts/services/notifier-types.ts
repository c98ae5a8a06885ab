import type { PushNotice } from '@rigdeck/contract';

/** `blocked`: only the phone's settings can allow them. `browser`: pushes show inside the page. */
export type NotifyPermission = 'granted' | 'askable' | 'blocked' | 'browser';

export interface Notifier {
  readPermission(): Promise<NotifyPermission>;
  askPermission(): Promise<unknown>;
  /** Null where nothing can be pushed to this device. */
  readDeviceToken(): Promise<{ token: string; platform: 'ios' | 'android' } | null>;
  present(notice: PushNotice): Promise<unknown>;
  /** Gives each tapped notification's data once, also the one that started the app. */
  watchTaps(onTap: (data: unknown) => void): () => void;
  withdrawAll(): Promise<unknown>;
}
