import { randomUUID } from 'node:crypto';
import { accountApi, destinationApi, limits, MINUTE } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { newUser, startTestServer, until } from '../testing';
import { newCertificate } from '../testing/certificates';
import { startListener } from './testing/listener';
import { notify } from './testing/notices';

const trusted = await newCertificate();
const server = await startTestServer({
  env: { RIGDECK_PRIVATE_DESTINATIONS: '127.0.0.1', RIGDECK_DESTINATION_CA: trusted.caFile },
});
server.clock.freeze();

const usual = { format: 'json', minSeverity: 'warning' };

async function addDestination(user, body) {
  const params = { id: randomUUID() };
  const save = (change) => user.call(destinationApi.save, { params, body: change });
  await save({ ...usual, ...body });
  return {
    save,
    test: () => user.call(destinationApi.test, { params }),
    remove: () => user.call(destinationApi.remove, { params }),
    read: async () =>
      (await user.call(destinationApi.list)).items.find(({ id }) => id === params.id),
  };
}

const titles = (listener) => listener.accepted().map(({ title }) => title);

test('a notice is posted with its token, and neither URL nor token is ever shown again', async () => {
  const [user, listener] = [await newUser(server), await startListener(trusted)];
  await user.call(accountApi.setLocale, { body: { locale: 'pt-BR' } });
  const destination = await addDestination(user, {
    url: `${listener.url}/marker-path`,
    token: 'marker-token',
  });
  await notify(server, user, 'Galpão');
  await server.advance(0);

  expect(listener.requests).toMatchObject([
    { path: '/marker-path', headers: { authorization: 'Bearer marker-token' } },
  ]);
  const now = server.clock.now().toISOString();
  expect(listener.accepted()).toEqual([
    {
      id: expect.any(String),
      createdAt: now,
      severity: 'critical',
      title: 'Galpão',
      body: 'Máquina quente',
      data: { type: 'overTemp', count: 2 },
      link: `${server.url}/app/alerts?show=active`,
    },
  ]);
  const shown = await destination.read();
  expect(shown).toMatchObject({ host: listener.host, lastDeliveredAt: now, lastFailure: null });

  const rows = await server.ctx.db.selectFrom('destinations').selectAll().execute();
  await destination.remove();
  const mail = await server.mailTo(user.email);
  expect(mail.map(({ subject }) => subject)).toEqual([
    'Um destino de alertas foi removido',
    'Um destino de alertas foi salvo',
  ]);
  const activity = await user.call(accountApi.listActivity);
  expect(JSON.stringify([shown, rows, mail, activity, server.logs])).not.toContain('marker-');
});

test('an edit keeps what it leaves out, but a token never follows to another URL', async () => {
  const [user, listener] = [await newUser(server), await startListener()];
  const destination = await addDestination(user, { url: `${listener.url}/a`, token: 'secret' });
  await destination.save({ minSeverity: 'critical' });
  await notify(server, user, 'mild', 'warning');
  await notify(server, user, 'grave');
  await server.advance(0);
  expect(titles(listener)).toEqual(['grave']);
  await destination.save({ url: `${listener.url}/b` });
  await destination.test();
  expect(listener.requests.map(({ path, headers }) => [path, headers.authorization])).toEqual([
    ['/a', 'Bearer secret'],
    ['/b', undefined],
  ]);
});

test('notices wait out an outage and a restart, and arrive once each, in order', async () => {
  const [user, listener] = [await newUser(server), await startListener()];
  const destination = await addDestination(user, { url: listener.url });
  listener.status = 503;
  for (const title of ['down', 'back', 'down again']) {
    await notify(server, user, title);
    await server.advance(30 * MINUTE);
  }
  expect((await destination.read()).lastFailure).toMatchObject({ reason: 'refused', status: 503 });
  await server.restart();
  listener.status = 200;
  await server.advance(MINUTE);
  expect(titles(listener)).toEqual(['down', 'back', 'down again']);
  expect((await destination.read()).lastFailure).toBeNull();
});

test('a notice that is rejected again and again makes way for the next', async () => {
  const [user, listener] = [await newUser(server), await startListener()];
  await addDestination(user, { url: listener.url });
  listener.status = 400;
  await notify(server, user, 'rejected');
  for (let round = 0; round < 5; round += 1) await server.advance(MINUTE);
  listener.status = 200;
  await notify(server, user, 'next');
  await server.advance(0);
  expect(titles(listener)).toEqual(['next']);
});

test('a destination that never answers delays no other, and gets nothing once removed', async () => {
  const [user, hung, alive] = [await newUser(server), await startListener(), await startListener()];
  hung.status = null;
  const destination = await addDestination(user, { url: hung.url });
  await addDestination(user, { url: alive.url });
  await notify(server, user, 'first');
  await until(() => hung.requests.length);
  await notify(server, user, 'second');
  await until(() => titles(alive).includes('second'));
  // Its first attempt has not ended yet.
  expect((await destination.read()).lastFailure).toBeNull();
  await destination.remove();
  hung.stop();
  await server.advance(0);
  await server.advance(MINUTE);
  const waiting = server.ctx.db
    .selectFrom('outbox')
    .select('id')
    .where('user_id', '=', user.userId);
  expect(await waiting.execute()).toEqual([]);
});

test('a test names why it failed, follows no redirect and shows no reply', async () => {
  const user = await newUser(server);
  const failureAt = async ({ url }) =>
    (await (await addDestination(user, { url })).test()).lastFailure;
  const [moved, gone] = [await startListener(), await startListener()];
  const foreign = await startListener(await newCertificate());
  moved.status = 307;
  gone.stop();
  expect(await failureAt(gone)).toMatchObject({ reason: 'unreachable' });
  expect(await failureAt(moved)).toEqual({
    reason: 'refused',
    status: 307,
    at: expect.any(String),
  });
  expect(await failureAt(foreign)).toMatchObject({ reason: 'certificate' });
  expect([moved.requests.length, foreign.requests.length]).toEqual([1, 0]);
});

test('a private address that the host does not list is refused when saved, and again when used', async ({
  onTestFinished,
}) => {
  const [user, listener] = [await newUser(server), await startListener()];
  const url = listener.url.replace('127.0.0.1', 'localhost');
  const destination = await addDestination(user, { url });
  const listed = server.config.privateDestinations.splice(0);
  onTestFinished(() => void server.config.privateDestinations.push(...listed));
  expect((await destination.test()).lastFailure).toMatchObject({ reason: 'not_allowed' });
  await expect(addDestination(user, { url })).rejects.toThrow(/400.*RIGDECK_PRIVATE_DESTINATIONS/);
  expect(listener.requests).toEqual([]);
});

test.each([
  [{ url: 'localhost/rigs' }, 'url', 'starts with https://'],
  [{ url: 'http://plain.invalid/rigs' }, 'url', 'Use https://'],
  [{ url: 'https://localhost/', format: 'ntfy' }, 'url', 'your topic'],
  [{ url: 'https://localhost/', token: 'Bearer é' }, 'token', 'the token alone'],
  [{}, 'url', 'Fill this in'],
])('%j is refused beside its field', async (given, field, message) => {
  const user = await newUser(server);
  const input = { params: { id: randomUUID() }, body: { ...usual, ...given } };
  expect((await user.attempt(destinationApi.save, input)).error.fields[field]).toContain(message);
});

test('at the limit one more destination is refused, and editing still works', async () => {
  const [user, { url }] = [await newUser(server), await startListener()];
  const first = await addDestination(user, { url });
  for (let count = 1; count < limits.destinationsPerAccount; count += 1)
    await addDestination(user, { url });
  await expect(addDestination(user, { url })).rejects.toThrow('too_many_destinations');
  expect(await first.save({ minSeverity: 'critical' })).toMatchObject({ minSeverity: 'critical' });
});
