import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { connect, type ConnectionOptions } from 'node:tls';
import { DAY } from '@rigdeck/contract';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../testing';
import { newCertificate } from '../testing/certificates';

const server = await startTestServer();

async function handshake(options: ConnectionOptions = {}, { config, ca } = server) {
  const socket = connect({ host: '127.0.0.1', port: config.port, ca, ...options });
  await once(socket, 'secureConnect');
  const seen = { protocol: socket.getProtocol(), certificate: socket.getPeerX509Certificate()! };
  socket.destroy();
  return seen;
}

async function withDateAhead(spanMs, work) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + spanMs });
  return work().finally(vi.useRealTimers);
}

test('TLS 1.2 and 1.3 are served, with HSTS', async () => {
  expect((await handshake()).protocol).toBe('TLSv1.3');
  expect((await handshake({ maxVersion: 'TLSv1.2' })).protocol).toBe('TLSv1.2');
  const { headers } = await server.anonymous.fetch('/health');
  expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
});

test('plain HTTP gets no answer', async () => {
  await expect(fetch(`http://127.0.0.1:${server.config.port}/health`)).rejects.toThrow();
});

// An alert shows that it was the server that refused, and not this client.
test('TLS 1.1 is refused', async () => {
  const old = { minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'ALL:@SECLEVEL=0' } as const;
  await expect(handshake(old)).rejects.toThrow(/alert protocol version/);
});

test('every TLS 1.2 suite that is not AEAD, such as the CBC ones, is refused', async () => {
  const ciphers = 'ALL:!AESGCM:!CHACHA20:@SECLEVEL=0';
  await expect(handshake({ maxVersion: 'TLSv1.2', ciphers })).rejects.toThrow(
    /alert handshake failure/,
  );
});

test('the certificate is short-lived, and renews itself under the same CA', async () => {
  const { certificate } = await handshake();
  expect(Date.parse(certificate.validTo) - Date.now()).toBeLessThanOrEqual(30 * DAY);
  await withDateAhead(DAY * 0.6, () => server.advance(0));
  expect((await handshake()).certificate.fingerprint256).not.toBe(certificate.fingerprint256);
});

test.each([40, -4000])(
  'a first start with the date %i days off serves a valid certificate once it is right',
  async (days) => {
    const misdated = await withDateAhead(days * DAY, startTestServer);
    await expect(handshake({}, misdated)).rejects.toThrow(/not yet valid|expired/);
    await misdated.advance(0);
    expect((await handshake({}, misdated)).protocol).toBe('TLSv1.3');
  },
);

test("the host's own files are reloaded, and a half-made change keeps the old pair", async () => {
  const [first, second] = [await newCertificate(), await newCertificate()];
  const env = {
    RIGDECK_TLS_CERT: join(first.folder, 'cert.pem'),
    RIGDECK_TLS_KEY: join(first.folder, 'key.pem'),
  };
  await writeFile(env.RIGDECK_TLS_CERT, first.cert);
  await writeFile(env.RIGDECK_TLS_KEY, first.key);
  const own = await startTestServer({ env });
  const ca = [await readFile(first.caFile), await readFile(second.caFile)];
  const served = async () => (await handshake({ ca }, own)).certificate.fingerprint256;

  const complaints = vi.spyOn(console, 'error').mockImplementation(() => {});
  await writeFile(env.RIGDECK_TLS_CERT, second.cert);
  await own.advance(0);
  expect(await served()).toBe(new X509Certificate(first.cert).fingerprint256);
  expect(own.logs.join()).toContain('RIGDECK_TLS_KEY');

  await writeFile(env.RIGDECK_TLS_KEY, second.key);
  await own.advance(0);
  complaints.mockRestore();
  expect(await served()).toBe(new X509Certificate(second.cert).fingerprint256);
  const ciphers = 'ECDHE-ECDSA-AES128-SHA256';
  await expect(handshake({ ca, maxVersion: 'TLSv1.2', ciphers }, own)).rejects.toThrow(/alert/);
});
