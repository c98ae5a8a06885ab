import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupInFours, reportSchema } from '@rigdeck/contract';
import { minersCsv } from '@rigdeck/simulator';
import { expect, onTestFinished, test } from 'vitest';
import { spawnAgent } from '../testing/agent-process';
import { eventually, ownHost, scratchFolder, startMiner } from '../testing/fixtures';
import { startFrameServer } from '../testing/frame-server';
import { readPage } from '../testing/read-page';

async function setUp(serverOptions = {}) {
  const folder = scratchFolder();
  const [ca, file, dataDir] = ['ca.pem', 'miners.csv', 'data'].map((name) => join(folder, name));
  const server = await startFrameServer(serverOptions);
  onTestFinished(server.stop);
  const miner = await startMiner({ family: 'antminer' });
  writeFileSync(ca, server.ca);
  writeFileSync(file, minersCsv([miner]));
  const args = ['--server', server.url, '--ca', ca, '--miners', file, '--data-dir', dataDir];
  return {
    server,
    miner,
    file,
    dataDir,
    start: () => spawnAgent(['run', ...args, '--page-port', '0']),
  };
}

test('run shows its code and miners, follows the file, and keeps the last good list', async () => {
  const { server, miner, file, dataDir, start } = await setUp();
  const agent = start();
  await eventually(() => expect(agent.output).toMatch(new RegExp(`${miner.state.serial}.*█`, 's')));
  expect(agent.output).toContain(`Claim code: ${groupInFours(server.of('hello')[0].claimCode)}\n`);
  expect(statSync(join(dataDir, 'secret')).mode & 0o777).toBe(0o600);
  expect(Buffer.from(readFileSync(join(dataDir, 'secret'), 'utf8'), 'base64url')).toHaveLength(32);

  writeFileSync(file, minersCsv([miner, await startMiner({ family: 'bitaxe' })]));
  await eventually(() => expect(server.of('hello').at(-1).machines).toHaveLength(2));
  writeFileSync(file, 'host\n127.0.0.300\n');
  await eventually(() => expect(agent.output).toMatch(/row 2: .*last good list/));
  await eventually(async () => {
    const { body } = await readPage(/https:\S+/.exec(agent.output)[0], dataDir);
    expect(body).toMatch(/was not applied.*Answering: 2/s);
  });
});

test('one relay a folder; a kill leaves it free; SIGTERM lets a command end', async () => {
  const { server, miner, start } = await setUp({ bindAll: true });
  const first = start();
  await eventually(() => expect(server.of('reports')).not.toEqual([]));
  const second = start();
  expect(await second.exited).toBe(1);
  expect(second.output).toMatch(/^rigdeck-agent: Another relay is running/);
  first.child.kill('SIGKILL');
  await first.exited;
  await eventually(() => expect(server.clients.size).toBe(0));

  server.frames.length = 0;
  const third = start();
  await eventually(() => expect(server.of('reports')).not.toEqual([]));
  expect(new Set(server.authorizations).size).toBe(1);
  const id = randomUUID();
  server.send({ type: 'command', id, serial: miner.state.serial, commandType: 'setMode' });
  await eventually(() => expect(server.of('ack')).toHaveLength(1));
  server.send({ type: 'proceed', id, payload: { mode: 'hibernating' } });
  await eventually(() => expect(miner.writes).toHaveLength(1));
  third.child.kill('SIGTERM');
  expect(await third.exited).toBe(0);
  await eventually(() => expect(server.of('result')).toMatchObject([{ id, ok: true }]));
  const earlier = server.frames.slice(0, server.frames.indexOf(server.of('result')[0]));
  const reports = earlier.flatMap((frame) => (frame.type === 'reports' ? frame.reports : []));
  expect(reports.map(({ mode }) => mode)).toContain('hibernating');
});

test('probe prints a report, and names the cause when it cannot', async () => {
  const { host, ports, state, stop } = await startMiner({
    family: 'antminer',
    host: ownHost(),
    state: { password: 'own' },
  });
  const others = ['--cgminer-port', `${ports.cgminer}`, '--whatsminer-port', `${ports.whatsminer}`];
  const args = ['probe', `${host}:${ports.http}`, '--password', 'own', ...others];
  const probe = spawnAgent(args);
  expect(await probe.exited).toBe(0);
  const printed = JSON.parse(probe.output);
  expect(reportSchema.parse(printed).serial).toBe(state.serial);
  expect(printed).toMatchObject({
    firmware: 'antminer',
    model: expect.stringContaining('Antminer'),
  });
  expect(printed.capabilities).toContain('setMode');

  await stop();
  const failed = spawnAgent(args, { LC_ALL: 'pt_BR.UTF-8' });
  expect(await failed.exited).toBe(1);
  expect(failed.output).toMatch(/^rigdeck-agent: .*Sem resposta\. Confira[^\n]*\n$/);
});

test('run has no default range', async () => {
  const agent = spawnAgent([
    'run',
    '--server',
    'https://127.0.0.1:1',
    '--data-dir',
    scratchFolder(),
  ]);
  expect(await agent.exited).toBe(1);
  expect(agent.output).toMatch(/No miner is listed/);
});

test('a secret that was cut short is named, and is left as it is', async () => {
  const { dataDir, start } = await setUp();
  mkdirSync(dataDir);
  writeFileSync(join(dataDir, 'secret'), 'only-the-first-half');
  const agent = start();
  expect(await agent.exited).toBe(1);
  expect(agent.output).toMatch(/^rigdeck-agent: \S+secret is damaged.*Replace a relay/);
  expect(readFileSync(join(dataDir, 'secret'), 'utf8')).toBe('only-the-first-half');
});
