import type { Mode } from '@rigdeck/contract';

/** Five minutes of reports. In the rows of release 0.1.0, every time but `covered_s` is zero. */
export interface Rollup {
  /** Means over `covered_s`. */
  hashrate: number | null;
  power: number | null;
  /** A machine's hottest board, or a group's average. */
  temp: number | null;
  /** The seconds for which any report stands. */
  covered_s: number;
  /** The rest are summed over the machines. */
  hashing_s: number;
  idle_s: number;
  asleep_s: number;
  /** Running, with no watts reported. */
  unmetered_s: number;
}

export interface MachineRollup extends Rollup {
  chip_temp: number | null;
  unmetered_hashing_s: number;
}

export interface GroupRollup extends Rollup {
  unseen_s: number;
  /** Seconds by model. */
  unmetered_hashing: Record<string, number> | null;
}

declare module '../platform/db/database' {
  interface Tables {
    /** One for each bound machine. All but its id is null until its first report. */
    latest_reports: {
      machine_id: string;
      /** When its last fresh report was made, by the server's clock. */
      seen_at: Date | null;
      mode: Mode | null;
      /** See `packReport`. */
      report: string | null;
      /** See `packKeyFigures`. */
      key_figures: string | null;
      /** That report's time by the agent's own clock. */
      agent_ms: number | null;
    };
    rated_powers: { user_id: string; model: string; watts: number };
    /** Blocks of one agent's readings. See `encodeReadings`. */
    raw_readings: { ts: Date; id: string; user_id: string; agent_id: string; readings: Uint8Array };
    machine_rollups: MachineRollup & { machine_id: string; ts: Date };
    /** `scope_id` is the agent of a site, or the user for the whole fleet. */
    fleet_rollups: GroupRollup & { user_id: string; scope_id: string; ts: Date };
    /** Five minutes in which an account got readings that its rollups lack. */
    unrolled_buckets: { ts: Date; user_id: string; marks: number; taken_at: Date | null };
    /** Their history is still to be erased. */
    unbound_machines: { id: string };
  }
}
