import type { AlertCause, AlertKind, AlertRules } from '@rigdeck/contract';
import type { Generated } from 'kysely';
import type { GroupedNotice, NoticeSubject, NoticeTopic } from './notices/topics';
import type { SeenPools } from './rules/pools';
import type { SiteDown } from './rules/sites';
import type { RuleMemory } from './rules/tracked-machine';

declare module '../platform/db/database' {
  interface Tables {
    alert_rules: { user_id: string; rules: AlertRules };
    /** An alert is open until `cleared_at`, and a machine has one open alert of a type. */
    alerts: {
      id: Generated<string>;
      seq: Generated<string>;
      machine_id: string;
      user_id: string;
      type: AlertKind;
      params: AlertCause['params'];
      created_at: Date;
      acknowledged: Generated<boolean>;
      cleared_at: Date | null;
      needs_notice: boolean;
      /** The last notice of this type about this machine, also one for an earlier alert. */
      notified_at: Date | null;
      /** What worsening is measured from. */
      notified_params: AlertCause['params'];
      /** Codes and pools that `params` has held. */
      earlier_details: string[];
    };
    /** Written only when it changes. The two times repeat `memory` for the rules of holds. */
    alert_states: {
      machine_id: string;
      memory: RuleMemory;
      /** Every report since then was at the temperature limit. */
      hot_since: Date | null;
      /** When its uptime last fell. */
      rebooted_at: Date | null;
    };
    machine_pools: { machine_id: string; seen: SeenPools };
    learned_accounts: {
      id: Generated<string>;
      user_id: string;
      url: string;
      account: string;
      was_seen: Generated<boolean>;
    };
    /** When an account was last told of a topic, and what waits to be told next. */
    notice_groups: {
      user_id: string;
      topic: NoticeTopic;
      sent_at: Date | null;
      count: number;
      subjects: NoticeSubject[];
    };
    notice_mails: { user_id: string; sent_at: Date | null; waiting: GroupedNotice[] | null };
    site_outages: { agent_id: string; told: SiteDown | null; told_at: Date | null };
    reminders: { user_id: string; sent_at: Date };
  }
}
