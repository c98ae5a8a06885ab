import type { MachineAlert } from '@rigdeck/contract';
import { stateOf } from './feed';

/** One alert, or a fold of several. `alerts` is newest first. */
export interface AlertListRow {
  key: string;
  alerts: [MachineAlert, ...MachineAlert[]];
  /** Listed under its open fold. */
  nested?: boolean;
}

function foldKeyOf(alert: MachineAlert): string {
  const state = stateOf(alert);
  // Past alerts fold by day, so that last week's outage is not counted into today's.
  const day = state === 'active' ? '' : new Date(alert.createdAt).toDateString();
  return [alert.type, alert.agentId, state, day].join(' ');
}

/** Alerts of one type, site and state become one row, where the newest of them stood. */
export function foldAlerts(
  newestFirst: readonly MachineAlert[],
  openKeys: ReadonlySet<string>,
): AlertListRow[] {
  const folds = new Map<string, AlertListRow['alerts']>();
  for (const alert of newestFirst) {
    const key = foldKeyOf(alert);
    if (!folds.get(key)?.push(alert)) folds.set(key, [alert]);
  }
  return [...folds].flatMap(([key, alerts]): AlertListRow[] => {
    if (alerts.length === 1) return [{ key: alerts[0].id, alerts }];
    const shown = openKeys.has(key) ? alerts : [];
    return [
      { key, alerts },
      ...shown.map((alert): AlertListRow => ({ key: alert.id, alerts: [alert], nested: true })),
    ];
  });
}
