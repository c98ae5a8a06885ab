import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { callsTo, outcome } from '../auth/testing/accounts';
import { startTestServer } from '../testing';

const server = await startTestServer();

test("the master key, the CA's key and the spooled mail can be read only by the host", async () => {
  const { email } = await callsTo(server).signUp();
  const { dataDir } = server.config;
  const spooled = await readdir(join(dataDir, 'mail'), { recursive: true });
  const mail = join(
    'mail',
    spooled.find((name) => name.endsWith('.json'))!,
  );
  expect(await readFile(join(dataDir, mail), 'utf8')).toContain(email);
  for (const file of ['master.key', 'tls/ca-key.pem', mail]) {
    expect((await stat(join(dataDir, file))).mode & 0o777, file).toBe(0o600);
  }
});

test('the server does not start with a missing or wrong master key, and makes no new one', async () => {
  const owner = await callsTo(server).signUp();
  const file = server.config.masterKeyFile;
  const key = await readFile(file);

  await rm(file);
  await expect(server.restart()).rejects.toThrow(/master key .* is missing/);
  expect(existsSync(file)).toBe(false);
  await writeFile(file, randomBytes(32).toString('base64'));
  await expect(server.restart()).rejects.toThrow(/is not the master key of this database/);

  await writeFile(file, key);
  await server.restart();
  expect(await outcome(callsTo(server).refresh(owner))).toBe(200);
});
