import { randomBytes, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { createSecureContext, type SecureContextOptions, type Server } from 'node:tls';
import { RemedyError, writeSecretFile } from '@rigdeck/cli-kit';
import { DAY, HOUR, SECOND } from '@rigdeck/contract';
import { generate } from 'selfsigned';
import type { Config } from './config';
import type { Jobs } from './jobs';

/** Fixed, since a CA that was made under a wrong date could never be put right. */
const CA_VALIDITY = { notBeforeDate: new Date('2025-01-01'), notAfterDate: new Date('2049-12-31') };
const LEAF_LIFETIME_MS = 30 * DAY;

const policy = {
  minVersion: 'TLSv1.2',
  honorCipherOrder: true,
  ciphers: [
    'TLS_AES_256_GCM_SHA384:TLS_AES_128_GCM_SHA256:TLS_CHACHA20_POLY1305_SHA256',
    'ECDHE-ECDSA-AES256-GCM-SHA384:ECDHE-ECDSA-AES128-GCM-SHA256:ECDHE-ECDSA-CHACHA20-POLY1305',
    'ECDHE-RSA-AES256-GCM-SHA384:ECDHE-RSA-AES128-GCM-SHA256:ECDHE-RSA-CHACHA20-POLY1305',
  ].join(':'),
} satisfies SecureContextOptions;

interface KeyPair {
  cert: string;
  key: string;
}

export const caFileOf = (config: Config): string => join(config.dataDir, 'tls', 'ca.pem');

export async function caFingerprint(config: Config): Promise<string> {
  return new X509Certificate(await readFile(caFileOf(config))).fingerprint256;
}

async function issue(
  commonName: string,
  options: Parameters<typeof generate>[1],
): Promise<KeyPair> {
  const pems = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    ...options,
  });
  return { cert: pems.cert, key: pems.private };
}

const caKeyFileOf = (config: Config): string => join(config.dataDir, 'tls', 'ca-key.pem');

export async function readCa(config: Config): Promise<KeyPair | null> {
  if (!existsSync(caFileOf(config))) return null;
  const cert = await readFile(caFileOf(config), 'utf8');
  return { cert, key: await readFile(caKeyFileOf(config), 'utf8') };
}

export async function writeCa(config: Config, ca: KeyPair): Promise<void> {
  await writeSecretFile(caKeyFileOf(config), ca.key);
  await writeFile(caFileOf(config), ca.cert, { flush: true });
}

async function createCa(config: Config): Promise<KeyPair> {
  const ca = await issue(`Rigdeck CA ${randomBytes(4).toString('hex')}`, {
    ...CA_VALIDITY,
    extensions: [
      { name: 'basicConstraints', cA: true, pathLenConstraint: 0, critical: true },
      { name: 'keyUsage', keyCertSign: true, cRLSign: true, critical: true },
    ],
  });
  await writeCa(config, ca);
  return ca;
}

async function issueLeaf(config: Config): Promise<KeyPair> {
  const publicHost = config.publicUrl.hostname.replace(/^\[|\]$/g, '');
  const names = [...new Set([publicHost, 'localhost', '127.0.0.1'])];
  return issue('Rigdeck server', {
    // Clients judge it by their own clocks, so it has a day's slack.
    notBeforeDate: new Date(Date.now() - DAY),
    notAfterDate: new Date(Date.now() + LEAF_LIFETIME_MS),
    ca: (await readCa(config)) ?? (await createCa(config)),
    extensions: [
      { name: 'basicConstraints', cA: false, critical: true },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: names.map((name) =>
          isIP(name) ? { type: 7, ip: name } : { type: 2, value: name },
        ),
      },
    ],
  });
}

async function readOwnPair(certFile: string, keyFile: string): Promise<KeyPair> {
  try {
    const pair = { cert: await readFile(certFile, 'utf8'), key: await readFile(keyFile, 'utf8') };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    const cause = (error as Error).message;
    throw new RemedyError(
      `RIGDECK_TLS_CERT and RIGDECK_TLS_KEY must be a PEM certificate and its key (${cause}).`,
      `RIGDECK_TLS_CERT e RIGDECK_TLS_KEY devem ser um certificado PEM e sua chave (${cause}).`,
    );
  }
}

/** The host's own files as they are now, or a fresh certificate from the private CA. */
export async function loadTls(config: Config): Promise<SecureContextOptions> {
  const own = config.ownCertificate;
  const pair = await (own ? readOwnPair(own.certFile, own.keyFile) : issueLeaf(config));
  return { ...policy, ...pair };
}

/** Rereads the host's own files, or renews ours: as time passes, and when the date is set either way. */
export function keepCertificateCurrent(config: Config, jobs: Jobs, server: Server): void {
  let loadedAt = Date.now();
  jobs.every(10 * SECOND, 'certificate', async () => {
    const now = Date.now();
    if (!config.ownCertificate && Math.abs(now - loadedAt) < 12 * HOUR) return;
    server.setSecureContext(await loadTls(config));
    loadedAt = now;
  });
}
