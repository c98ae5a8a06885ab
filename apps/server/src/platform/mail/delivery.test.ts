import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { DAY, MINUTE } from '@rigdeck/contract';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { callsTo, newEmail, outcome } from '../../auth/testing/accounts';
import { startTestServer, until } from '../../testing';
import { newCertificate } from '../../testing/certificates';
import { freePort } from '../../testing/free-port';
import { mailOutbox } from './mailer';
import { smtpOptions } from './smtp';
import { MailSpool } from './spool';

const trusted = await newCertificate();

async function startMailServer(port: number, options: SMTPServerOptions = {}) {
  const seen = { logins: [] as string[], mails: [] as { secure: boolean; raw: string }[] };
  const smtp = new SMTPServer({
    cert: trusted.cert,
    key: trusted.key,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _, done) {
      seen.logins.push(`${username} ${password}`);
      done(null, { user: username });
    },
    async onData(stream, { secure }, done) {
      seen.mails.push({ secure, raw: await text(stream) });
      done();
    },
    ...options,
  });
  // A client that refuses the certificate shows here as a broken connection.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtp.close(resolve)));
  return seen;
}

describe.each(['smtp', 'smtps'])('over %s', async (scheme) => {
  const port = await freePort();
  const secure = scheme === 'smtps';
  const query = 'ignoreTLS=true&requireTLS=false&secure=false&tls.rejectUnauthorized=false';
  const RIGDECK_SMTP_URL = `${scheme}://rigdeck:p%40ss@127.0.0.1:${port}?${query}`;
  const server = await startTestServer({
    env: { RIGDECK_SMTP_URL, RIGDECK_SMTP_CA: trusted.caFile },
  });
  const home = callsTo(server);

  test('a code arrives encrypted, once, also if the mail server was down at first', async () => {
    const email = newEmail();
    const { body: challenge } = await home.register(email);
    await server.advance(MINUTE);
    await server.advance(MINUTE);
    expect(server.logs.join()).toContain('ECONNREFUSED');

    const { logins, mails } = await startMailServer(port, { secure });
    await server.advance(MINUTE);
    await server.advance(3 * MINUTE);
    expect(logins).toEqual(['rigdeck p@ss']);
    expect(mails).toEqual([{ secure: true, raw: expect.stringContaining(`To: ${email}`) }]);
    expect(mails[0]!.raw).toContain('Content-Type: text/plain');
    const code = /^ +(\d{6})\r$/m.exec(mails[0]!.raw)![1]!;
    expect(await outcome(home.verify(challenge, code))).toBe(200);
    expect(server.logs.join()).not.toMatch(new RegExp(`\\b${code}\\b|p@ss`));
    expect(existsSync(join(server.config.dataDir, 'mail'))).toBe(false);
  });

  test.each([
    ['is under another CA', async () => ({ secure, ...(await newCertificate()) })],
    ['offers no TLS', async () => ({ disabledCommands: ['STARTTLS'] })],
  ])('nothing is sent to a server that %s, whatever the URL says', async (_, options) => {
    const seen = await startMailServer(port, await options());
    server.logs.length = 0;
    await home.register(newEmail());
    await server.advance(0);
    expect(server.logs.join()).toContain('delivery failed');
    expect(seen).toEqual({ logins: [], mails: [] });
  });
});

test('a sign-in code overtakes alert mail that the mail server is slow to take', async () => {
  const port = await freePort();
  const server = await startTestServer({ env: { RIGDECK_SMTP_URL: `smtp://127.0.0.1:${port}` } });
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const { mails } = await startMailServer(port, {
    authOptional: true,
    onRcptTo: ({ address }, _, done) =>
      address === 'slow@example.com' ? released.then(done) : done(),
  });
  const alert = { to: 'slow@example.com', subject: 'Too hot', text: '' };
  for (let count = 0; count < 30; count += 1)
    await mailOutbox.enqueue(server.ctx, server.ctx.db, alert, { userId: null });
  const email = newEmail();
  await callsTo(server).register(email);
  expect((await until(() => mails[0])).raw).toContain(`To: ${email}`);
  release();
  await until(() => mails.length === 31);
});

test('only a mail server on this computer may go without TLS', () => {
  const optionsFor = (url: string) => smtpOptions(new URL(url), null);
  const verified = { requireTLS: true, ignoreTLS: false, tls: { rejectUnauthorized: true } };
  expect(optionsFor('smtp://mail.example.com?ignoreTLS=true')).toMatchObject({
    ...verified,
    port: 587,
  });
  expect(optionsFor('smtps://localhost')).toMatchObject({ ...verified, secure: true, port: 465 });
  expect(optionsFor('smtp://[::1]:25')).toMatchObject({ host: '::1', requireTLS: false });
});

describe('the spool', () => {
  test('shows a code on standard output only when that is a terminal', async () => {
    const server = await startTestServer();
    const home = callsTo(server);
    const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
    const { isTTY } = process.stdout;
    onTestFinished(() => {
      process.stdout.isTTY = isTTY;
      printed.mockRestore();
    });
    process.stdout.isTTY = false;
    await home.signUp();
    process.stdout.isTTY = true;
    const { email } = await home.signUp();
    const code = await home.codeFor(email);
    expect(printed.mock.calls).toEqual([[`Code for ${email}: ${code}`]]);
    expect(server.logs.join()).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('keeps the newest hundred mails of an address, for a week', async () => {
    const spool = new MailSpool(trusted.folder);
    const to = newEmail();
    for (let count = 1; count <= 102; count++)
      await spool.send({ to, subject: `${count}`, text: '' });
    const subjects = (await spool.read(to)).map(({ subject }) => subject);
    expect([subjects.length, subjects[0], subjects.at(-1)]).toEqual([100, '102', '3']);

    const later = vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * DAY);
    await spool.dropOld().finally(() => later.mockRestore());
    expect(await readdir(join(trusted.folder, 'mail'))).toEqual([]);
  });
});
