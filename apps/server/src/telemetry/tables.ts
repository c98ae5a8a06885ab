import type { Mode } from '@rigdeck/contract';

/** What the chart keeps of a report, or of five minutes of them. */
export interface Figures {
  hashrate: number | null;
  temp: number | null;
  power: number | null;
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
      /** The JSON of the alert rules' `Watch`. */
      watch: string | null;
    };
    rated_powers: { user_id: string; model: string; watts: number };
    raw_readings: Figures & { machine_id: string; ts: Date; agent_ms: string };
    machine_rollups: Figures & { machine_id: string; ts: Date };
    fleet_rollups: Figures & { user_id: string; ts: Date };
    /** Five minutes in which an account got readings that its rollups lack. */
    unrolled_buckets: { ts: Date; user_id: string; marks: number };
    /** Their history is still to be erased. */
    unbound_machines: { id: string };
  }
}
