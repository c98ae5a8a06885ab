// The one way in which alerts are raised, reworded, repeated and cleared.
import { randomUUID } from 'node:crypto';
import { severityOf, type AlertCause } from '@rigdeck/contract';
import { isEqual, uniq } from 'es-toolkit';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { publish } from '../platform/events';
import { findSomeUnwanted } from './conditions';
import type { TroubleChange } from './rules/check-report';
import { detailsSeen, nextStep, paramsToShow } from './rules/worsening';
import { findWanted, lockOpenAlerts, saveAlerts, type AlertKey, type AlertRow } from './store';

export type AlertChange = TroubleChange & AlertKey;

const keyOf = ({ machine_id, type }: AlertKey): string => `${machine_id} ${type}`;
const byKey = <Row extends AlertKey>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [keyOf(row), row]));

/** Applies the changes in their order. One of a type that its machine does not get is ignored. */
export async function changeAlerts(ctx: Context, trx: Db, changes: AlertChange[]): Promise<void> {
  if (changes.length === 0) return;
  const now = ctx.clock.now();
  const machineIds = changes.map((change) => change.machine_id);
  const open = byKey(await lockOpenAlerts(trx, machineIds, uniq(changes.map(({ type }) => type))));
  const wanted = byKey(
    await findWanted(
      trx,
      changes.filter(({ params }) => params),
    ),
  );
  const [changed, added] = [new Set<AlertRow>(), new Set<AlertRow>()];

  function update(alert: AlertRow, columns: Partial<AlertRow>): void {
    if (!added.has(Object.assign(alert, columns))) changed.add(alert);
  }
  function close(alert: AlertRow): void {
    // Critical trouble is told even if it is over by then.
    const needs_notice = alert.needs_notice && severityOf[alert.type] === 'critical';
    update(alert, { cleared_at: now, needs_notice });
    open.delete(keyOf(alert));
  }

  for (const change of changes) {
    const { type, params, hasReturned } = change;
    const alert = open.get(keyOf(change));
    const origin = wanted.get(keyOf(change));
    if (alert && !params) close(alert);
    if (!params || !origin) continue;

    const step = alert ? nextStep(alert, params, hasReturned) : 'raise';
    if (alert && step !== 'raise') {
      if (step === 'repeat') update(alert, { needs_notice: true, notified_params: params });
      const shown = paramsToShow(type, alert.params, params);
      if (!isEqual(shown, alert.params)) {
        update(alert, { params: shown, earlier_details: detailsSeen(alert) });
      }
      continue;
    }
    if (alert) close(alert);
    const raised: AlertRow = {
      ...origin,
      id: randomUUID(),
      params,
      created_at: now,
      acknowledged: false,
      cleared_at: null,
      needs_notice: true,
      notified_params: params,
      earlier_details: [],
    };
    added.add(raised);
    open.set(keyOf(raised), raised);
  }

  await saveAlerts(trx, [...changed], [...added]);
  if ([...changed, ...added].some((alert) => alert.needs_notice))
    await publish(trx, 'notice_due', '');
}

export function raiseAlerts(
  ctx: Context,
  trx: Db,
  alerts: { machineId: string; cause: AlertCause }[],
): Promise<void> {
  const changes = alerts.map(({ machineId, cause }) => ({ machine_id: machineId, ...cause }));
  return changeAlerts(ctx, trx, changes);
}

export function clearAlerts(ctx: Context, trx: Db, alerts: AlertKey[]): Promise<void> {
  const changes = alerts.map(({ machine_id, type }) => ({ machine_id, type, params: null }));
  return changeAlerts(ctx, trx, changes);
}

/** Ends the alerts of a type that was switched off, and those of machines now in repair. */
export async function clearUnwantedAlerts(ctx: Context): Promise<void> {
  for (;;) {
    const some = await findSomeUnwanted(ctx.db);
    if (some.length === 0) return;
    await ctx.db.transaction().execute((trx) => clearAlerts(ctx, trx, some));
  }
}
