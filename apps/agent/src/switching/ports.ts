import type { AgentFrameOf } from '@rigdeck/contract';
import type { Clock } from '../platform/clock';
import type { Identity, MachineNotes, Miner, Reading } from '../drivers/driver';
import type { Journal } from './journal';

export interface SwitchTarget {
  /** Whatever was last recognised at the machine's address. */
  miner: Miner;
  notes: MachineNotes;
  isSameMachine(identity: Identity): boolean;
}

/** All that switching knows of the world. It has no timer, socket or file of its own. */
export interface SwitchingPorts {
  clock: Clock;
  journal: Journal;
  /** May lose the frame. A result must not overtake a report given before it. */
  send(frame: AgentFrameOf<'ack' | 'result'>): void;
  /** Asked again at every step, since a machine can move. Undefined when it is nowhere. */
  find(serial: string, options?: { evenIfUnbound: boolean }): SwitchTarget | undefined;
  /** `beganAt` is when the read began, by the monotonic clock. */
  report(serial: string, reading: Reading, beganAt: number): void;
  log(message: string): void;
}
