import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { commandApi, machineApi } from '@rigdeck/contract';
import { FakeAgent } from '@rigdeck/simulator';
import { afterAll, expect, test } from 'vitest';
import { databaseEnv, onPostgres, until } from '../../apps/server/src/testing';
import { cleanUp, newHost, register } from './programs';

afterAll(cleanUp);

test.runIf(onPostgres)(
  'when one of two servers is killed, the other finishes its command',
  async () => {
    const database = await databaseEnv();
    const first = await newHost(database);
    const doomed = await first.serve();
    // While it is alone, since either server might spool the code.
    const { tokens } = await register(first, await first.client());
    const keyFile = join(first.env.RIGDECK_DATA_DIR, 'master.key');
    const second = await newHost({ ...database, RIGDECK_MASTER_KEY_FILE: keyFile });
    await second.serve();
    const owner = (await second.client()).with({ authorization: `Bearer ${tokens.accessToken}` });

    const serial = 'TWOSERVERS1';
    const { url, ca } = await first.client();
    const agent = await new FakeAgent({ url, ca, machines: [{ serial }] }).connect();
    const { id } = await owner.call(machineApi.bind, {
      body: { serial, claimCode: agent.claimCode },
    });
    await until(() => agent.bound.has(serial));
    agent.set(serial, { powerW: 1234 });
    expect(await agent.report()).toBe(true);
    agent.policy = 'hang';
    const params = { id, commandId: randomUUID() };
    await owner.call(commandApi.send, {
      params,
      body: { id: params.commandId, type: 'restart', payload: {} },
    });
    await until(() => agent.framesOf('proceed').length > 0);

    await doomed.stop('SIGKILL');
    expect((await owner.call(machineApi.read, { params })).latest.powerW).toBe(1234);
    Object.assign(agent.options, { url: owner.url, ca: owner.ca });
    await agent.connect();
    const asked = await until(() => agent.framesOf('ask')[0]);
    agent.send({ type: 'result', id: asked.id, ok: true });
    await until(async () => (await owner.call(commandApi.read, { params })).state === 'done');
    expect(agent.framesOf('proceed')).toHaveLength(1);
    await agent.disconnect();
  },
);
