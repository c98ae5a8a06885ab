import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { machineApi } from '@rigdeck/contract';
import { minersCsv } from '@rigdeck/simulator';
import { afterAll, expect, test } from 'vitest';
import { onPostgres, until } from '../../apps/server/src/testing';
import { carryOut } from './main-job';
import { builtPrograms, cleanUp, launch, newHost, register, scratchFolder } from './programs';
import { startAntminer } from './real-site';

afterAll(cleanUp);

const PRINT_CHILD_PID =
  "--import=data:text/javascript,process.send&&console.error('child',process.pid)";

test.skipIf(onPostgres)(
  'serve with miners runs an agent, which lives as long as the server',
  async () => {
    const host = await newHost();
    const miner = await startAntminer();
    const file = join(await scratchFolder(), 'miners.csv');
    await writeFile(file, minersCsv([miner]));
    const server = launch(builtPrograms.rigdeck, ['serve', '--miners', file], {
      ...host.env,
      NODE_OPTIONS: PRINT_CHILD_PID,
    });
    const [, claimCode, serial] = await server.printed(
      /Open https[^]*Claim code: (\S+)\n +(\w+)[^]*█/,
    );
    const owner = await register(host, await host.client());
    const machine = await owner.call(machineApi.bind, { body: { serial, claimCode } });
    await until(async () => (await owner.call(machineApi.read, { params: machine })).latest);

    process.kill(Number((await server.printed(/child (\d+)/))[1]), 'SIGKILL');
    await server.printed(/relay has stopped[^]*belongs to an account/);
    const hibernate = { type: 'setMode', payload: { mode: 'hibernating' } };
    expect((await carryOut(owner, machine.id, hibernate)).state).toBe('done');

    // This waits for the output to close, and the agent shares it.
    await server.stop('SIGKILL');
    const mistyped = await host.run('serve', '--miner', '127.0.0.300');
    expect(mistyped).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/127\.0\.0\.300[^]*did not start/),
    });
  },
  240_000,
);
