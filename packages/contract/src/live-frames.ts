import { z } from 'zod';
import type { MachineAlert } from './alerts';
import type { Command } from './commands';
import { localeSchema } from './locale';
import type { Machine, Totals } from './machines';
import type { PushNotice } from './notices';
import { SECOND } from './time';

/** The server sends some frame at least this often, so silence means a dead socket. */
export const LIVE_HEARTBEAT_MS = 10 * SECOND;

export const liveCloseCodes = {
  /** The token is bad or the session has ended: refresh once, then sign in. */
  unauthorized: 4401,
  /** The session needs its mailed code. Any request returns the challenge. */
  verificationRequired: 4403,
  /** The phone read too slowly: reconnect and resync. */
  tooSlow: 4408,
} as const;

/** The app's first and only frame. The socket then lives as long as its session. */
export const liveAuthSchema = z.object({
  type: z.literal('auth'),
  accessToken: z.string(),
  /** The language of this socket's alerts and pushes. Left out, it is that of the account's mail. */
  locale: localeSchema.optional(),
});

/** The part of a machine that a report, or the lack of one, changes. */
export type MachineReading = Pick<Machine, 'id' | 'status' | 'mode' | 'lastSeenAt' | 'latest'>;

export interface LiveChanges {
  readings?: MachineReading[];
  /** Newly bound, or changed in another way than by a report. */
  machines?: Machine[];
  removedMachineIds?: string[];
  /** Read these from `GET /agents` again. */
  changedAgentIds?: string[];
  totals?: Totals;
  commands?: Command[];
  /** Raised, acknowledged or cleared. */
  alerts?: MachineAlert[];
  pushes?: PushNotice[];
}

export type LiveFrame = { serverTime: string } & (
  | ({ type: 'changes' } & LiveChanges)
  // Sent after `auth`, and whenever changes may have been missed: fetch everything again.
  | { type: 'resync' }
  | { type: 'heartbeat' }
);
