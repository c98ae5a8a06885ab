import { accountApi, MINUTE, noticeApi } from '@rigdeck/contract';
import { expect, test } from 'vitest';
import { kyselyOver } from '../platform/db/database';
import { newUser, startTestServer, until } from '../testing';
import { openPhone } from '../testing/phone';
import { sendHeartbeat } from './heartbeat';
import { startListener } from './testing/listener';
import { notify } from './testing/notices';

const [gateway, watcher] = [await startListener(), await startListener()];
const server = await startTestServer({
  env: {
    RIGDECK_PUSH_WEBHOOK_URL: `http://rigdeck:s3cret@${gateway.host}`,
    RIGDECK_HEARTBEAT_URL: `${watcher.url}/alive`,
  },
});
server.clock.freeze();

const IN_PORTUGUESE = { 'accept-language': 'pt-BR' };
const pushedTo = (token: string) => gateway.accepted().filter((push) => push.token === token);

test('the gateway gets the platform and the channel, once, also if it was down at first', async () => {
  const user = await newUser(server);
  await user.call(noticeApi.savePushToken, { body: { token: 'phone-1', platform: 'android' } });
  gateway.status = 503;
  await notify(server, user, 'Shed', 'warning');
  await server.advance(0);
  gateway.status = 200;
  await server.advance(MINUTE);
  expect(pushedTo('phone-1')).toEqual([
    {
      token: 'phone-1',
      platform: 'android',
      channelId: 'warning',
      title: 'Shed',
      body: 'Too hot',
      data: { type: 'overTemp', count: 2 },
    },
  ]);
  expect(gateway.requests[0].headers.authorization).toBe(`Basic ${btoa('rigdeck:s3cret')}`);
  expect(server.logs.join()).not.toContain('s3cret');
});

test('a phone in Portuguese stays so while another phone and the mail are in English', async () => {
  const user = await newUser(server);
  await user.call(noticeApi.savePushToken, {
    body: { token: 'phone-2', platform: 'ios' },
    headers: IN_PORTUGUESE,
  });
  const portuguese = await openPhone(server, await user.accessToken(), {}, 'pt-BR');
  const english = await openPhone(server, await user.accessToken(), {}, 'en');
  await user.call(accountApi.setLocale, { body: { locale: 'en' } });
  await notify(server, user, 'Shed');
  await until(
    () =>
      portuguese.all('pushes').length && english.all('pushes').length && pushedTo('phone-2').length,
  );

  const checked = await user.call(noticeApi.listPushes, { headers: IN_PORTUGUESE });
  for (const pushes of [pushedTo('phone-2'), portuguese.all('pushes'), checked.items]) {
    expect(pushes).toMatchObject([{ body: 'Máquina quente' }]);
  }
  expect(english.all('pushes')).toMatchObject([{ body: 'Too hot' }]);
});

test('the heartbeat goes out, but not from a server whose database is down', async () => {
  await server.advance(MINUTE);
  const db = kyselyOver(() => Promise.reject(new Error('connection refused')));
  await expect(sendHeartbeat({ ...server.ctx, db }, new URL('/sick', watcher.url))).rejects.toThrow(
    'unavailable',
  );
  expect(new Set(watcher.requests.map(({ path }) => path))).toEqual(new Set(['/alive']));
});
