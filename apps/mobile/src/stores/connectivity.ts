import { create } from 'zustand';

interface Connectivity {
  networkUp: boolean;
  /** False from a request that got no answer until the next one that does. */
  serverAnswers: boolean;
  /** While false, changes come only by polling. */
  socketUp: boolean;
}

export const useConnectivity = create<Connectivity>(() => ({
  networkUp: true,
  serverAnswers: true,
  socketUp: false,
}));

export const isOnline = (state: Connectivity): boolean => state.networkUp && state.serverAnswers;

/** Controls that change something are disabled while this is false. */
export const useOnline = (): boolean => useConnectivity(isOnline);
