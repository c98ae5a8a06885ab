import type { Miner } from './driver';

/** For firmware that has never been seen asleep, so that a switch could not be confirmed. */
export function watchOnly(firmware: string, reader: Pick<Miner, 'identify' | 'read'>): Miner {
  return { firmware, controls: {}, limitation: 'watch_only_firmware', ...reader };
}
