import type { HoldRequest, Order, ScheduleRule, WaveSettings } from '@rigdeck/contract';
import type { Generated } from 'kysely';
import type { Asker, CommandFacts } from './rules/command';
import type { Intent } from './rules/intent';
import type { ProgressColumns } from './rules/progress';

interface OrderColumns {
  seq: Generated<string>;
  type: Order['type'];
  payload: Order['payload'];
}

/** What a batch does to each of its machines. */
type BatchPlan =
  | {
      kind: 'request';
      includeHeld?: boolean;
      endHold?: boolean;
      isForFault?: boolean;
      sealedPools?: string;
    }
  /** `scheduleIds` is in the order of the batch's machines. */
  | { kind: 'rule'; rule: Pick<ScheduleRule, 'action' | 'time'>; scheduleIds: string[] }
  | { kind: 'holdEnd' }
  | { kind: 'restore' };

declare module '../machines/tables' {
  interface SwitchingColumns {
    intent: Intent | null;
    /** See `sleepCheckAt`. */
    sleep_check_at: Date | null;
  }
}

declare module '../platform/db/database' {
  interface Tables {
    commands: CommandFacts &
      OrderColumns &
      ProgressColumns & {
        /** See `wavePlaceAt`. */
        wave_at: Date | null;
      };
    batches: OrderColumns &
      Asker & {
        id: string;
        /** For a rule, when it fell due. */
        created_at: Date;
        total: number;
        machine_ids: string[];
        /** How many of its machines have been dealt with. */
        placed: number;
        /** Null once all of them have, or the batch was stopped. */
        plan: BatchPlan | null;
        /** By machine id, why it got no command. */
        skipped: Record<string, string>;
        /** Its commands are still being cancelled. */
        is_stopping: Generated<boolean>;
        /** Names a rule and its time, so that it fires once on any number of servers. */
        firing: string | null;
        hold: HoldRequest | null;
        is_restorable: boolean;
        restores: string | null;
        restored_by: string | null;
      };
    waves: {
      user_id: string;
      /** Null: the defaults. */
      settings: WaveSettings | null;
      /** When the next wave may go. Null while no command waits for one. */
      due_at: Date | null;
    };
    /** Machines that were asleep and reported running. Ingest leaves them here, and takes no lock. */
    seen_wakes: { machine_id: string; user_id: string; after_reboot: boolean };
  }
}
