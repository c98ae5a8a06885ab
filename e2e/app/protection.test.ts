import { randomUUID } from 'node:crypto';
import { machineApi, poolApi } from '@rigdeck/contract';
import { callsTo, otherThan, outcome } from '../../apps/server/src/auth/testing/accounts';
import {
  authenticatorApp,
  enrol,
  lacksOathtool,
} from '../../apps/server/src/auth/testing/authenticator-app';
import {
  accountTab,
  BERLIN,
  EMAIL,
  fill,
  fillReset,
  NEW_PASSWORD,
  press,
  register,
  sees,
  sendCode,
  signIn,
} from './account-steps';
import { expect, PASSWORD, test } from './harness';

test('an authenticator is set up, is needed on a new device, and is removed', async ({
  page,
  browser,
  server,
}) => {
  test.skip(lacksOathtool);
  await register(page, server);
  await accountTab(page).click();
  await page.getByRole('button', { name: /^Authenticator app/ }).click();
  await press(page, 'Set up');
  const key = await page.getByText(/^([A-Z2-7]{4}\s?){8}$/).innerText();
  const nextCode = authenticatorApp(server, key.replace(/\s/g, ''));
  await fill(page, 'Authenticator code', nextCode());
  await press(page, 'Turn on');
  const recoveryCodes = (await page.getByText(/^\w{4}-\w{4}-/).innerText()).split('\n');
  expect(recoveryCodes).toHaveLength(10);
  await press(page, 'I have saved them');
  await sees(page, 'The authenticator is on');

  const tablet = await browser.newPage();
  await tablet.goto(`${server.url}/app/`);
  await signIn(tablet, PASSWORD);
  await sendCode(tablet, server);
  const code = nextCode();
  await fill(tablet, 'Authenticator code', otherThan(code));
  await press(tablet, 'Verify');
  await sees(tablet, 'That code is wrong');
  await fill(tablet, 'Authenticator code', code);
  await press(tablet, 'Verify');
  await expect(accountTab(tablet)).toBeVisible();
  await tablet.close();

  await press(page, 'Remove authenticator');
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Use a recovery code');
  await fill(page, 'Recovery code', recoveryCodes[0]!);
  await press(page, 'Remove');
  await sees(page, 'Authenticator removed');
  await sees(page, 'Do not rely on email alone');
});

test('a reset asks for the authenticator, and the next sign-in shows what was changed', async ({
  page,
  server,
}) => {
  test.skip(lacksOathtool);
  const calls = callsTo(server);
  const earlier = calls.as(await calls.signUp(EMAIL));
  const { nextCode } = await enrol(server, earlier);
  await earlier.call(poolApi.save, {
    params: { id: randomUUID() },
    body: {
      label: 'Not mine',
      pools: [{ url: 'stratum+tcp://pool.example.com:3333', worker: 'other' }],
    },
  });

  await page.goto('/app/forgot-password');
  await fillReset(page, server);
  await press(page, 'Save password');
  await fill(page, 'Authenticator code', nextCode());
  await press(page, 'Save password');
  await sees(page, 'Your password is changed.');
  await signIn(page, NEW_PASSWORD);
  await sendCode(page, server);
  await fill(page, 'Authenticator code', nextCode());
  await press(page, 'Verify');

  await sees(page, 'Pool profile saved');
  await sees(page, 'Not mine');
  await press(page, 'I have checked these');
  await accountTab(page).click();
  await sees(page, /^Since /);
  await expect(page.getByText('Review your account')).toBeHidden();
});

test('a token is made, shown once, approved in a new country and revoked', async ({
  page,
  server,
  owner,
}) => {
  await page.goto('/app/account/tokens');
  await sees(page, 'No tokens yet');
  await press(page, 'New token');
  await fill(page, 'Name', '<b>Tariff</b>');
  await page.getByRole('radio', { name: 'Watch and switch' }).click();
  await press(page, 'Create token');
  const token = await page.getByText(/^rigdeck_/).innerText();
  await press(page, 'Done');
  await expect(page.getByText(token)).toBeHidden();
  expect((await server.mailTo(owner.email))[0]!.text).toContain('run and hibernate');

  const script = server.anonymous.with({ authorization: `Bearer ${token}`, ...BERLIN });
  const read = () => outcome(script.attempt(machineApi.list));
  expect(await read()).toBe('token_blocked');
  await page.reload();
  await sees(page, 'Refused in a new location: Berlin, Germany');
  await press(page, 'Approve');
  await sees(page, 'Approve this location?');
  await press(page, 'Approve');
  await sees(page, 'Location approved');
  expect(await read()).toBe(200);

  await press(page, 'Revoke <b>Tariff</b>');
  await press(page, 'Revoke');
  await sees(page, 'No tokens yet');
  expect(await read()).toBe('invalid_token');
});
