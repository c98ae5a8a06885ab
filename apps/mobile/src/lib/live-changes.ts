import type { LiveChanges } from '@rigdeck/contract';

interface Channel<Payload> {
  /** Returns the way to stop, so it can be the body of an effect. */
  subscribe(listener: (payload: Payload) => void): () => void;
  emit(payload: Payload): void;
}

function createChannel<Payload>(): Channel<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (payload) => listeners.forEach((listener) => listener(payload)),
  };
}

export const liveChanges = createChannel<LiveChanges>();

/** Changes may have been missed: fetch again. */
export const liveResync = createChannel<void>();

/** A machine has changed, and no live frame will tell of it: read the fleet again. */
export const fleetOutdated = createChannel<void>();
