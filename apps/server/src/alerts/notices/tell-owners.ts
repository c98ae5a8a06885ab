import { displayNameOf, type FleetEvent } from '@rigdeck/contract';
import { updateRows } from '../../platform/db/bulk';
import { anyOf, type Db } from '../../platform/db/database';
import { publish, publishToOwners } from '../../platform/events';
import { lockOpenAlerts } from '../store';
import { fleetEvents, putBackParams } from './fleet-events';
import { addToGroups } from './groups';

/** The alert says what was done, and leaves the telling to that notice. */
async function rewordModeAlerts(trx: Db, machineIds: string[]): Promise<void> {
  if (machineIds.length === 0) return;
  const open = await lockOpenAlerts(trx, machineIds, ['unexpectedMode']);
  const alerts = open.map((alert) => ({ ...alert, params: putBackParams, needs_notice: false }));
  await updateRows(trx, 'alerts', 'id', ['params', 'needs_notice'], alerts);
  await publishToOwners(trx, 'alerts', alerts);
}

/** Tells of what was done to machines, if `trx` commits. It is grouped and mailed as alerts are. */
export async function tellOwners(
  trx: Db,
  events: { userId: string; machineId: string; type: FleetEvent }[],
): Promise<void> {
  if (events.length === 0) return;
  const putBack = events.filter(({ type }) => type === 'putBackToSleep');
  await rewordModeAlerts(
    trx,
    putBack.map(({ machineId }) => machineId),
  );
  const machines = await trx
    .selectFrom('machines')
    .select(['id', 'agent_id', 'name', 'serial', 'model'])
    .where('id', '=', anyOf(events.map(({ machineId }) => machineId)))
    .execute();
  const byId = new Map(machines.map((machine) => [machine.id, machine]));
  const entries = events.flatMap(({ userId, machineId, type }) => {
    const machine = byId.get(machineId);
    if (!machine) return [];
    const { message } = fleetEvents[type];
    const subject = { name: displayNameOf(machine), message, agentId: machine.agent_id, machineId };
    return { userId, topic: type, subject };
  });
  await addToGroups(trx, entries);
  await publish(trx, 'notice_due', '');
}
