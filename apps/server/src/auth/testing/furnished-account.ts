import { randomUUID } from 'node:crypto';
import {
  alertApi,
  commandApi,
  defaultAlertRules,
  noticeApi,
  type Order,
  poolApi,
  scheduleApi,
  type ScheduleRule,
  tokenApi,
} from '@rigdeck/contract';
import { addIdleDestination } from '../../delivery/testing/notices';
import { jsonb } from '../../platform/db/database';
import { UNKNOWN_PLACE } from '../../platform/geo';
import { newFleet, newUser, until } from '../../testing';
import type { ApiClient } from '../../testing/client';
import type { StandIn } from '../../testing/stand-in';

export const HIBERNATE = { type: 'setMode', payload: { mode: 'hibernating' } } as const;
export const LOCATE = { type: 'locate', payload: { on: true } } as const;
export const PROFILE = {
  label: 'Main pool',
  pools: [{ url: 'stratum+ssl://pool.example.com:3333', worker: 'owner.1', password: 'x' }],
};
export const NIGHTLY: ScheduleRule = {
  action: 'hibernate',
  days: [0, 1, 2, 3, 4, 5, 6],
  time: '22:00',
  timezone: 'UTC',
  enabled: true,
};

export const order = (client: ApiClient, machineId: string, asked: Order) =>
  client.call(commandApi.send, { params: { id: machineId }, body: { id: randomUUID(), ...asked } });

/** An account with one of everything. Its agent acks nothing, so its commands stay pending. */
export async function furnishedAccount(server: StandIn) {
  const user = await newUser(server);
  const { agent, agentId, machine } = await newFleet(server, user);
  const [profileId, scheduleId, batchId, pushToken] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  agent.policy = 'ignore';
  await user.call(noticeApi.savePushToken, { body: { token: pushToken, platform: 'ios' } });
  await user.call(alertApi.saveRules, { body: defaultAlertRules });
  await user.call(commandApi.saveWaves, { body: { size: 5, intervalS: 10 } });
  await user.call(poolApi.save, { params: { id: profileId }, body: PROFILE });
  await user.call(scheduleApi.save, { params: { id: machine.id, scheduleId }, body: NIGHTLY });
  agent.set(machine.serial, { tempsC: [90] });
  await agent.report();
  const alert = await until(async () => (await user.call(alertApi.list)).items[0]);
  const command = await order(user, machine.id, LOCATE);
  await user.call(commandApi.sendBatch, {
    body: { id: batchId, machineIds: [machine.id], ...HIBERNATE },
  });
  const { id: tokenId } = await user.call(tokenApi.create, {
    body: { label: 'Grafana', scope: 'watch' },
  });
  await server.ctx.db
    .updateTable('api_tokens')
    .set({ blocked_in: jsonb([{ region: 'DE', place: UNKNOWN_PLACE }]) })
    .where('id', '=', tokenId)
    .execute();
  const ids = {
    tokenId,
    userId: user.userId,
    sessionId: user.sessionId,
    machineId: machine.id,
    alertId: alert.id,
    commandId: command.id,
    destinationId: await addIdleDestination(server, user),
    agentId,
    profileId,
    scheduleId,
    batchId,
  };
  return { user, agent, machine, pushToken, ids };
}
