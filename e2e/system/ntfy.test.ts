import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountApi, destinationApi, machineApi, MINUTE } from '@rigdeck/contract';
import { startSimulatedMiner } from '@rigdeck/simulator';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { notify } from '../../apps/server/src/delivery/testing/notices';
import { caFileOf } from '../../apps/server/src/platform/tls';
import { newUser, startTestServer, until } from '../../apps/server/src/testing';
import { freePort } from '../../apps/server/src/testing/free-port';
import { findProgram } from '../../scripts/programs.js';
import { cleanUp, launch, launchAgent, scratchFolder } from './programs';

afterAll(cleanUp);

const program = findProgram('ntfy');
const host = `127.0.0.1:${await freePort()}`;

/** The real ntfy, with a subscriber to one topic. Its own empty settings forward to nobody. */
async function startNtfy() {
  const settings = join(await scratchFolder(), 'server.yml');
  await writeFile(settings, '{}');
  const ntfy = launch(program, ['serve', '--config', settings, '--listen-http', host]);
  await until(() => fetch(`http://${host}/v1/health`).catch(() => false));
  const messages = [];
  const socket = new WebSocket(`ws://${host}/rigs/ws?since=all`).on('message', (data) => {
    const message = JSON.parse(String(data));
    if (message.event === 'message') messages.push({ ...message, arrivedAt: Date.now() });
  });
  await once(socket, 'open');
  return { messages, stop: ntfy.stop };
}

test.skipIf(!program && !process.env.CI)(
  'an overheating miner rings an ntfy subscriber, and a notice outlasts an outage of ntfy',
  { timeout: 180_000 },
  async ({ annotate }) => {
    const server = await startTestServer({ env: { RIGDECK_PRIVATE_DESTINATIONS: '127.0.0.1' } });
    const [owner, ntfy] = [await newUser(server), await startNtfy()];
    await owner.call(accountApi.setLocale, { body: { locale: 'pt-BR' } });
    await owner.call(destinationApi.save, {
      params: { id: randomUUID() },
      body: { url: `http://${host}/rigs`, format: 'ntfy', minSeverity: 'critical' },
    });
    const miner = await startSimulatedMiner({ family: 'antminer' });
    onTestFinished(() => miner.stop());
    const { serial, claimCode } = await launchAgent(
      { url: server.url, caFile: caFileOf(server.config) },
      [miner],
    );
    const params = await owner.call(machineApi.bind, { body: { serial, claimCode } });
    const latestReport = async () => (await owner.call(machineApi.read, { params })).latest;
    await until(latestReport);
    await owner.call(machineApi.rename, { params, body: { name: 'Galpão nº 1 🔥' } });

    miner.state.boardTempC = 90.5;
    const rung = await until(() => ntfy.messages[0], 60_000);
    expect(rung).toMatchObject({
      title: 'Muito quente: Galpão nº 1 🔥',
      message: expect.stringContaining('°C. O limite é'),
      priority: 5,
      click: `${server.url}/app/machines/${params.id}`,
    });
    await annotate(
      `${rung.arrivedAt - Date.parse((await latestReport()).ts)} ms from report to subscriber`,
    );

    await ntfy.stop();
    await notify(server, owner, 'Durante a queda');
    await until(async () => (await owner.call(destinationApi.list)).items[0].lastFailure);
    server.clock.freeze();
    await server.advance(5 * MINUTE);
    const restarted = await startNtfy();
    await server.advance(MINUTE);
    expect(await until(() => restarted.messages[0])).toMatchObject({
      title: 'Durante a queda',
      message: 'Máquina quente\nIsso foi há 6 min.',
    });
  },
);
