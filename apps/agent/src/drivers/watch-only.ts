import type { Miner } from './driver';

/** For firmware whose writes would be a guess, or could not be confirmed. */
export function watchOnly(firmware: string, reader: Pick<Miner, 'identify' | 'read'>): Miner {
  return { firmware, controls: {}, limitation: 'watch_only_firmware', ...reader };
}
