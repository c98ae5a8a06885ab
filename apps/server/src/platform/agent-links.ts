import { EventEmitter } from 'node:events';
import type { AgentFrameOf, MachineReading, ServerFrame } from '@rigdeck/contract';
import { z } from 'zod';

/** For an `error` frame. */
export const describeBreach = (error: z.ZodError): string => z.prettifyError(error).slice(0, 500);

/** An agent that is connected to this process and has said hello. */
export interface AgentLink {
  readonly agentId: string;
  /** Null while it belongs to nobody. */
  userId: string | null;
  /** Machine ids by serial, of the machines bound through it. It may speak for no others. */
  machineIds: Map<string, string>;
  send(frame: ServerFrame): void;
  /** The agent reconnects by itself. */
  close(): void;
}

interface LinkEvents {
  /** After its first `bound` frame. */
  opened: [link: AgentLink];
  /** After a `boundChange` frame. */
  rebound: [link: AgentLink];
  closed: [link: AgentLink];
  reports: [link: AgentLink, frame: AgentFrameOf<'reports'>];
  notes: [link: AgentLink, frame: AgentFrameOf<'notes'>];
  ack: [link: AgentLink, frame: AgentFrameOf<'ack'>];
  result: [link: AgentLink, frame: AgentFrameOf<'result'>];
  /** Reports that came over these links are now their machines' latest. Most have no audience. */
  readingsStored: [userId: string, read: () => MachineReading[]];
}

/** Where features meet the agents' sockets. Frames are emitted in the order of their arrival. */
export class AgentLinks extends EventEmitter<LinkEvents> {
  readonly byAgentId = new Map<string, AgentLink>();
}
