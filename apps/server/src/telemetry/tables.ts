import type { Mode, Report } from '@rigdeck/contract';

declare module '../platform/db/database' {
  interface Tables {
    latest_reports: { machine_id: string; seen_at: Date; mode: Mode; report: Report };
  }
}
