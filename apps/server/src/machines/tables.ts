import type {
  DriverNotes,
  HoldReason,
  ListedMachine,
  Machine,
  Marks,
  Mode,
  OwnTrouble,
  ReportedPool,
} from '@rigdeck/contract';
import type { Generated } from 'kysely';
import type { Actor } from '../activity/activity';

export type Abilities = Pick<
  Machine,
  'capabilities' | 'whileHibernating' | 'poolSlots' | 'limitation'
>;

/** Columns of `machines` that only commands/ uses, and so declares. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface SwitchingColumns {}

declare module '../platform/db/database' {
  interface Tables {
    /** The running servers, each with its latest heartbeat. */
    servers: { id: string; seen_at: Date };
    agents: {
      id: Generated<string>;
      secret_hash: string;
      user_id: string | null;
      claim_hash: string | null;
      /** When it was claimed or, while it has no owner, when it first showed its code. */
      since: Date;
      /** The machines in its latest hello. */
      hello_machines: ListedMachine[];
      /** Of all that is stored from that hello. */
      hello_hash: string;
      /** Empty while it has no owner. */
      name: Generated<string>;
      version: string | null;
      /** The server that holds its link. Null while it has none. */
      server_id: string | null;
      /** Without a link, when it was last heard. With one, when that opened. */
      last_contact_at: Date | null;
      trouble: OwnTrouble | null;
      /** The agent that its remaining machines move to, once that one finds them. */
      replaced_by: string | null;
      /** The process that last had its link. Empty if the hello named none. */
      process_id: Generated<string>;
      /** The last few that had it, oldest first. */
      process_ids: Generated<string[]>;
      /** How often the link has passed to another process. */
      handovers: Generated<number>;
      /** Set while two processes are using its secret. */
      copy_seen_at: Date | null;
    };
    /** Bound machines only. One that is pending or failed is a row in `claims`. */
    machines: SwitchingColumns & {
      id: Generated<string>;
      user_id: string;
      agent_id: string;
      serial: string;
      name: string;
      model: string;
      firmware: string | null;
      address: string | null;
      /** These two are kept for the agent that replaces its present one. */
      marks: Marks | null;
      driver_notes: DriverNotes | null;
      abilities: Abilities;
      bound_at: Date;
      active_pool_profile_id: string | null;
      /** The pools of its last done apply, or those that its owner accepted since. */
      applied_pools: ReportedPool[] | null;
      /** When its last apply was done. */
      applied_at: Date | null;
      /** The pools of an apply under way, and of later applies that ended in an unknown state. */
      applying_pools: ReportedPool[] | null;
      unconfirmed_pools: ReportedPool[] | null;
      locate_until: Date | null;
      /** The mode that the latest setMode was allowed to start on, and when. */
      commanded_mode: Mode | null;
      commanded_mode_at: Date | null;
      /** When a wake, restart or pool change last started or ended. */
      disturbed_at: Date | null;
      /** The strongest of its holds. Only commands/ writes these. */
      hold_reason: HoldReason | null;
      hold_until: Date | null;
    };
    claims: {
      /** The machine gets this id. */
      id: Generated<string>;
      user_id: string;
      serial: string;
      claim_hash: string | null;
      agent_id: string | null;
      agent_name: string | null;
      deadline: Date;
      error: Machine['bindError'];
      caller: Actor;
    };
  }
}
