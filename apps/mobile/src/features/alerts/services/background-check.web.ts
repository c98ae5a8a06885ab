import type { BackgroundCheck } from './notifier-types';

export const backgroundCheck: BackgroundCheck = {
  isPossible: async () => false,
  setRunning: async () => {},
};
