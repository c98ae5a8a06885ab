import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { authApi, historyApi, machineApi, warrantyApi } from '@rigdeck/contract';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { onPostgres, until } from '../../apps/server/src/testing';
import { ApiClient } from '../../apps/server/src/testing/client';
import { freePort } from '../../apps/server/src/testing/free-port';
import { builtPrograms, cleanUp, launch, runToEnd } from './programs';

afterAll(cleanUp);

test.skipIf(onPostgres)(
  'the demo serves a lively fleet beside a server that has its port, and leaves nothing behind',
  async () => {
    const port = String(await freePort());
    const other = createServer().listen(Number(port), '127.0.0.1');
    onTestFinished(() => void other.close());
    const demo = launch(builtPrograms.rigdeck, ['demo'], { RIGDECK_PORT: port });
    const [, url, email, password, dataDir] = await demo.printed(
      /Open (https:\/\/127.0.0.1:\d+)[^]*Email: (\S+)\s+Password: (\S+)[^]*DATA_DIR=(\S+)/,
    );
    const ca = await readFile(join(dataDir, 'tls', 'ca.pem'), 'utf8');
    const anonymous = new ApiClient(url, ca);
    const { challengeId } = await anonymous.call(authApi.login, {
      body: { email, password, deviceLabel: 'Test' },
    });
    const readCode = () =>
      runToEnd(builtPrograms.rigdeck, ['mail', email, '--code'], { RIGDECK_DATA_DIR: dataDir });
    const code = await until(async () => (await readCode()).stdout.trim());
    const { accessToken } = await anonymous.call(authApi.verifyCode, {
      body: { challengeId, code },
    });
    const owner = anonymous.with({ authorization: `Bearer ${accessToken}` });

    const { items, totals } = await owner.call(machineApi.list);
    expect(totals).toMatchObject({ online: 10, faulty: 1, hibernating: 1, activeAlertCount: 1 });
    expect(new Set(items.map(({ model }) => model)).size).toBeGreaterThan(6);
    expect((await owner.call(historyApi.fleet)).points.length).toBeGreaterThan(280);
    expect((await owner.call(warrantyApi.lookUp, { params: items[0] })).status).toBe('active');
    expect(await demo.stop('SIGINT')).toBe(0);
    expect(existsSync(dataDir)).toBe(false);
  },
  240_000,
);
