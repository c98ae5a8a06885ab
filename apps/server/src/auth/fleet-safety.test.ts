import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import {
  noticeApi,
  authApi,
  commandApi,
  liveCloseCodes,
  machineApi,
  MINUTE,
  poolApi,
  scheduleApi,
  type Command,
  type Tokens,
} from '@rigdeck/contract';
import { afterAll, describe, expect, test } from 'vitest';
import {
  newFleet,
  newUser,
  onPostgres,
  startSecondServer,
  startTestServer,
  until,
} from '../testing';
import type { ApiClient } from '../testing/client';
import { BEHIND_PROXY, BERLIN, callsTo, outcome, RIO, times } from './testing/accounts';
import { HIBERNATE, LOCATE, NIGHTLY, order, PROFILE } from './testing/furnished-account';
import { openPhone } from '../testing/phone';

const pushes: string[] = [];
const webhook = createServer(async (request, response) => {
  pushes.push(await text(request));
  response.end();
});
await once(webhook.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void webhook.close());
const RIGDECK_PUSH_WEBHOOK_URL = `http://127.0.0.1:${(webhook.address() as AddressInfo).port}`;
const server = await startTestServer({ env: { ...BEHIND_PROXY, RIGDECK_PUSH_WEBHOOK_URL } });
const home = callsTo(server);

async function operator(machines = 1) {
  const user = await newUser(server);
  const fleet = await newFleet(server, user, machines);
  await fleet.agent.report();
  const overheat = () => {
    fleet.agent.set(fleet.machine.serial, { tempsC: [90] });
    return fleet.agent.report();
  };
  return { user, ...fleet, overheat };
}

async function registerForPushes(client: ApiClient) {
  const token = randomUUID();
  await client.call(noticeApi.savePushToken, { body: { token, platform: 'android' } });
  return () => pushes.some((push) => push.includes(token));
}

const readCommand = (client: ApiClient, { id, machineId }: Command) =>
  client.call(commandApi.read, { params: { id: machineId, commandId: id } });

test('during the lock a signed-in phone refreshes, gets an alert and hibernates the machine', async () => {
  const { user, machine, overheat } = await operator();
  await home.guessWrong(user.email, 5);
  await Promise.all(times(10, () => home.login(user.email, { password: 'a guess' })));
  expect(await outcome(home.login(user.email, { deviceKey: user.deviceKey }))).toBe(
    'account_locked',
  );

  const { body: tokens } = await home.refresh(user);
  const phone = await openPhone(server, tokens.accessToken);
  await overheat();
  await until(() => phone.text().includes('overTemp'));
  const command = await order(home.as(tokens), machine.id, HIBERNATE);
  await until(async () => (await readCommand(home.as(tokens), command)).state === 'done');
});

test('"Not me" closes the sockets, and leaves miners, alert mail and schedules going', async () => {
  const { user, agent, machine, overheat } = await operator();
  const time = new Date(+server.clock.now() + 3 * MINUTE).toISOString().slice(11, 16);
  const params = { id: machine.id, scheduleId: randomUUID() };
  await user.call(scheduleApi.save, { params, body: { ...NIGHTLY, time } });
  const phone = await openPhone(server, await user.accessToken());

  await home.notMe(await home.challenge(user.email));
  expect(await phone.closed).toBe(liveCloseCodes.unauthorized);
  await overheat();
  await until(async () => JSON.stringify(await server.mailTo(user.email)).includes('Too hot'));
  expect(agent.framesOf('command')).toEqual([]);

  server.clock.jump(3 * MINUTE);
  await agent.report();
  await server.advance(0);
  await until(() => agent.readingOf(machine.serial).mode === 'hibernating');
});

test('a token carried to a new country sees and switches nothing until verified, but gets pushes', async () => {
  const { user, agent, machine, overheat } = await operator();
  const [rio, berlin] = [callsTo(server, RIO), callsTo(server, BERLIN)];
  const tokens = await rio.addPhone(user.email);
  const wasPushed = await registerForPushes(rio.as(tokens));
  const atHome = await openPhone(server, tokens.accessToken, { 'x-forwarded-for': RIO });

  const abroad = await openPhone(server, tokens.accessToken, { 'x-forwarded-for': BERLIN });
  expect([await abroad.closed, abroad.frames]).toEqual([liveCloseCodes.verificationRequired, []]);
  expect(await atHome.closed).toBe(liveCloseCodes.verificationRequired);
  await expect(order(berlin.as(tokens), machine.id, HIBERNATE)).rejects.toThrow(
    'verification_required',
  );
  await overheat();
  await until(wasPushed);
  expect(agent.framesOf('command')).toEqual([]);

  const { challenge } = (await berlin.as(tokens).attempt(machineApi.list)).error!;
  const { body: verified } = await berlin.verify(challenge!, await berlin.codeFor(user.email));
  await order(berlin.as(verified), machine.id, HIBERNATE);
  await until(() => agent.readingOf(machine.serial).mode === 'hibernating');
});

describe('revocation', () => {
  async function endFrom(owner: ApiClient, tokens: Tokens) {
    const { items } = await home.as(tokens).call(authApi.listSessions);
    const params = { id: items.find(({ current }) => current)!.id };
    await owner.call(authApi.endSession, { params });
  }

  /** A second phone asks for pools and a hibernation while the agent is away. */
  async function pendingFromSecondPhone() {
    const { user, agent, machines } = await operator(2);
    const profileId = randomUUID();
    await user.call(poolApi.save, { params: { id: profileId }, body: PROFILE });
    const tokens = await home.addPhone(user.email);
    await agent.disconnect();
    await until(
      () =>
        ![...server.ctx.agents.byAgentId.values()].some((link) =>
          link.machineIds.has(machines[0]!.serial),
        ),
    );
    const setPools = await order(home.as(tokens), machines[0]!.id, {
      type: 'setPools',
      payload: { profileId },
    });
    const hibernate = await order(home.as(tokens), machines[1]!.id, HIBERNATE);
    const reconnect = async () => {
      await agent.connect();
      await agent.report();
      await until(async () => (await readCommand(user, hibernate)).state === 'done');
    };
    return { user, agent, tokens, setPools, reconnect };
  }

  test('keeps a queued setPools from the agent, and lets a hibernate through', async () => {
    const { user, agent, tokens, setPools, reconnect } = await pendingFromSecondPhone();
    await endFrom(user, tokens);
    await reconnect();
    expect(await readCommand(user, setPools)).toMatchObject({
      state: 'failed',
      error: 'cancelled',
    });
    expect(JSON.stringify(agent.received)).not.toMatch(/setPools|pool\.example/);
  });

  test('by signing oneself out cancels nothing', async () => {
    const { user, tokens, setPools, reconnect } = await pendingFromSecondPhone();
    await home.as(tokens).call(authApi.logout);
    await reconnect();
    await until(async () => (await readCommand(user, setPools)).state === 'done');
  });

  test('leaves none of the commands that race it', async () => {
    const { user, agent, machines } = await operator(12);
    agent.policy = 'ignore';
    const tokens = await home.addPhone(user.email);
    const first = await order(home.as(tokens), machines[0]!.id, LOCATE);
    const ending = endFrom(user, tokens);
    const racing = machines.slice(1).map(({ id }) =>
      order(home.as(tokens), id, LOCATE).catch((error) => {
        expect(error.message).toContain('invalid_token');
        return [];
      }),
    );
    await ending;
    for (const command of [first, ...(await Promise.all(racing)).flat()]) {
      expect((await readCommand(user, command)).error).toBe('cancelled');
    }
  });

  // Last, since the second server takes some of the mail into its own spool.
  test('fails the next request, stops pushes and closes the socket on every server', async () => {
    const { user, overheat } = await operator();
    const tokens = await home.addPhone(user.email);
    const [ownerWasPushed, revokedWasPushed] = [
      await registerForPushes(user),
      await registerForPushes(home.as(tokens)),
    ];
    const other = onPostgres ? await startSecondServer(server) : server;
    const phones = [
      await openPhone(server, tokens.accessToken),
      await openPhone(other, tokens.accessToken),
    ];

    // The heartbeat would close them too, but only the event does it within a second.
    const told: string[] = [];
    other.ctx.events.on('sessions', (userId) => told.push(userId));

    await endFrom(user, tokens);
    await until(() => told.includes(user.userId));
    expect(await outcome(callsTo(other).read(tokens))).toBe('invalid_token');
    for (const { closed } of phones) expect(await closed).toBe(liveCloseCodes.unauthorized);
    if (other !== server) await other.stop();
    await overheat();
    await until(ownerWasPushed);
    await server.advance(MINUTE);
    expect(revokedWasPushed()).toBe(false);
  });
});
