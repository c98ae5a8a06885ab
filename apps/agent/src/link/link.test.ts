import { MINUTE, SECOND } from '@rigdeck/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eventually } from '../testing/fixtures';
import { makeCertificate, startFrameServer } from '../testing/frame-server';
import { ManualClock } from '../testing/manual-clock';
import { Link } from './link';
import { agentSocketUrl } from './server-address';

async function linked(access = {}, options = {}) {
  const server = await startFrameServer();
  const clock = new ManualClock();
  const machines = [];
  const link = new Link({
    access: { url: agentSocketUrl(server.url), ca: server.ca, secret: 'the-secret', ...access },
    clock,
    bound: [],
    listMachines: () => machines,
    notesOf: () => ({}),
    trouble: () => undefined,
    onBound: () => {},
    onCommand: () => {},
    onChange: () => {},
    log: () => {},
    ...options,
  });
  onTestFinished(server.stop);
  link.start();
  await eventually(() => expect(link.state).not.toBe('connecting'));
  const hello = (number) =>
    eventually(() => server.of('hello')[number - 1] ?? expect.unreachable());
  return { server, clock, link, machines, hello };
}

test.each(['http://localhost:8443', 'ws://localhost', 'localhost:8443', ''])(
  'refuses "%s"',
  (url) => {
    expect(() => agentSocketUrl(url)).toThrow(/https:\/\//);
  },
);

test.each(['https://localhost:8443', 'https://localhost:8443/app/', 'wss://localhost:8443/agent'])(
  'finds the socket from %s',
  (url) => expect(agentSocketUrl(url).href).toBe('wss://localhost:8443/agent'),
);

test('sends nothing to a server under another CA, whatever the environment says', async () => {
  vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
  onTestFinished(() => void vi.unstubAllEnvs());
  for (const ca of [(await makeCertificate()).cert, undefined]) {
    const { server, link } = await linked({ ca });
    expect(link.state).toBe('untrusted_certificate');
    expect(server.authorizations).toEqual([]);
  }
});

test('has a claim code only while it belongs to nobody, and a new one after release', async () => {
  const { server, link, hello } = await linked();
  const { claimCode } = await hello(1);
  expect(server.authorizations).toEqual(['Bearer the-secret']);
  expect(link.claimCode).toBe(claimCode);
  server.send({ type: 'boundChange', added: ['SERIAL0001'], removed: [], claimed: true });
  await eventually(() => expect(link.claimCode).toBeUndefined());
  server.send({ type: 'boundChange', added: [], removed: ['SERIAL0001'], claimed: false });
  expect((await hello(2)).claimCode).toBe(link.claimCode);
  expect(link.claimCode).not.toBe(claimCode);
});

test('a machine that is bound anew starts afresh', async () => {
  const boundCounts = [];
  const { server, hello } = await linked(
    {},
    { onBound: (serials) => boundCounts.push(serials.size) },
  );
  await hello(1);
  const added = { type: 'boundChange', added: ['SERIAL0001'], removed: [], claimed: true };
  server.send(added);
  server.send(added);
  await eventually(() => expect(boundCounts.slice(-3)).toEqual([1, 0, 1]));
});

test('renews the code every 30 minutes', async () => {
  const { clock, link, hello } = await linked();
  const first = link.claimCode;
  clock.stall(30 * MINUTE);
  await clock.advance(0);
  expect((await hello(2)).claimCode).toBe(link.claimCode);
  expect(link.claimCode).not.toBe(first);
});

test('tells many changes of the list in one hello', async () => {
  const { clock, link, machines, hello } = await linked();
  for (const serial of ['SERIAL0001', 'SERIAL0002']) {
    machines.push({ serial, model: 'Antminer S21', capabilities: [] });
    link.helloChanged();
  }
  await clock.advance(2 * SECOND);
  expect((await hello(2)).machines).toHaveLength(2);
});

test('skips frames that it cannot read', async () => {
  const { server, link } = await linked();
  for (const client of server.clients)
    for (const text of ['{', 'null', '{"type":"new"}']) client.send(text);
  server.send({ type: 'bound', serials: [], claimed: true });
  await eventually(() => expect(link.claimCode).toBeUndefined());
});

test('notices a silent link and connects again', async () => {
  const { server, clock, link, hello } = await linked();
  for (const client of server.clients) client.pause();
  await clock.advance(30 * SECOND);
  await eventually(() => expect(link.state).toBe('unreachable'));
  await clock.advance(SECOND);
  await hello(2);
  await eventually(() => expect(link.state).toBe('connected'));
});
