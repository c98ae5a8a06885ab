import { createPrivateKey, X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import { DAY } from '@rigdeck/contract';
import { generate } from 'selfsigned';
import type { DataFolder } from '../platform/data-folder';

const FILE = 'page.pem';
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

function isUsable(pem: string, names: string[]): boolean {
  try {
    const certificate = new X509Certificate(pem);
    return (
      certificate.checkPrivateKey(createPrivateKey(pem)) &&
      names.every((name) =>
        isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name),
      ) &&
      Date.parse(certificate.validFrom) < Date.now() &&
      Date.parse(certificate.validTo) > Date.now() + RENEW_WITHIN_MS
    );
  } catch {
    return false;
  }
}

/** The page's own certificate and key in one PEM text. Kept, so that a browser asks only once. */
export async function pageCertificate(folder: DataFolder, names: string[]): Promise<string> {
  const stored = await folder.read(FILE);
  if (stored && isUsable(stored, names)) return stored;
  const renewed = await makePem(names);
  // The page works without the file.
  await folder.replace(FILE, renewed).catch(() => {});
  return renewed;
}
