import type { Miner, MinerAddress } from './driver';
import type { Fields } from './parsing/values';

/** The address being recognised. Each question to port 4028 is sent once, whoever asks it. */
export interface Probe {
  address: MinerAddress;
  /** Empty when the miner hung up on the question. */
  ask(request: Fields | string): Promise<Fields>;
}

/** Undefined when what answers is another firmware. It only reads. */
type Recogniser = (probe: Probe) => Promise<Miner | undefined>;

/** How a firmware recognises itself, on each port that it can be known by. */
export type Firmware = Partial<Record<keyof MinerAddress['ports'], Recogniser>>;

/** The two replies in which firmware that descends from cgminer names itself. */
export async function askNames({ ask }: Probe): Promise<[version: Fields, stats: Fields]> {
  return [await ask({ command: 'version' }), await ask({ command: 'stats', new_api: true })];
}
