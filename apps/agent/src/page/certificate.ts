import { X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import { writeSecretFile } from '@rigdeck/cli-kit';
import { DAY } from '@rigdeck/contract';
import { generate } from 'selfsigned';
import { readOrCreate } from '../platform/data-folder';

/** Apple's devices refuse a certificate that lasts over 825 days. */
const LIFE_MS = 820 * DAY;
const RENEW_WITHIN_MS = 400 * DAY;

async function makePem(names: string[]): Promise<string> {
  const altNames = names.map((name) =>
    isIP(name) ? { type: 7 as const, ip: name } : { type: 2 as const, value: name },
  );
  const made = await generate([{ name: 'commonName', value: 'Rigdeck relay' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - DAY),
    notAfterDate: new Date(Date.now() + LIFE_MS),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames },
    ],
  });
  return `${made.cert}\n${made.private}`;
}

/** The page's own certificate and key in one PEM text. Kept, so that a browser asks only once. */
export async function pageCertificate(path: string, names: string[]): Promise<string> {
  const stored = await readOrCreate(path, () => makePem(names));
  const certificate = new X509Certificate(stored);
  const coversNames = names.every((name) =>
    isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name),
  );
  if (coversNames && Date.parse(certificate.validTo) > Date.now() + RENEW_WITHIN_MS) return stored;
  const renewed = await makePem(names);
  await writeSecretFile(path, renewed);
  return renewed;
}
