import type { AlertView, ListPage, LiveChanges, MachineAlert } from '@rigdeck/contract';

type Pages = ListPage<MachineAlert>[];

export function stateOf(alert: MachineAlert): 'active' | 'acknowledged' | 'cleared' {
  if (alert.clearedAt) return 'cleared';
  return alert.acknowledged ? 'acknowledged' : 'active';
}

/** The server's filter again, for the changes that come after a page. */
export function inView(alerts: MachineAlert[], view: AlertView): MachineAlert[] {
  if (view === 'all') return alerts;
  return alerts.filter(
    (alert) => stateOf(alert) === 'active' && (view === 'active' || alert.severity === 'critical'),
  );
}

/** An alert that is given twice is listed once, as it was given last. */
export function newestFirst(alerts: MachineAlert[]): MachineAlert[] {
  const byId = new Map(alerts.map((alert) => [alert.id, alert]));
  return [...byId.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export const alertsOf = (pages: Pages): MachineAlert[] =>
  newestFirst(pages.flatMap(({ items }) => items));

export function withChanges(pages: Pages, { alerts = [], removedMachineIds }: LiveChanges): Pages {
  const changed = new Map(alerts.map((alert) => [alert.id, alert]));
  const removed = new Set(removedMachineIds);
  const listed = new Set(pages.flatMap(({ items }) => items.map(({ id }) => id)));
  // An alert from further down than what is loaded would hide the gap. It comes with its page.
  const last = pages.at(-1);
  const loadedBackTo = (last?.next && last.items.at(-1)?.createdAt) || '';
  const added = [...changed.values()].filter(
    ({ id, createdAt }) => !listed.has(id) && createdAt >= loadedBackTo,
  );
  return pages.map(({ items, next }, index) => ({
    next,
    items: [...(index === 0 ? added : []), ...items]
      .filter(({ machineId }) => !removed.has(machineId))
      .map((alert) => changed.get(alert.id) ?? alert),
  }));
}

export function withAcknowledged(pages: Pages, covers: (alert: MachineAlert) => boolean): Pages {
  return pages.map(({ items, next }) => ({
    next,
    items: items.map((alert) => (covers(alert) ? { ...alert, acknowledged: true } : alert)),
  }));
}
