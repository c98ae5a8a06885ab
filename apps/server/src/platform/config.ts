import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { RemedyError } from '@rigdeck/cli-kit';
import ipaddr from 'ipaddr.js';
import { geoFileIn } from './geo';

export interface Config {
  dataDir: string;
  host: string;
  port: number;
  publicUrl: URL;
  databaseUrl: URL | null;
  masterKeyFile: string;
  ownCertificate: { certFile: string; keyFile: string } | null;
  smtpUrl: URL | null;
  smtpCaFile: string | null;
  mailFrom: string;
  geoFolder: string | null;
  trustedProxies: string[];
  registration: 'open' | 'closed';
  pushWebhookUrl: URL | null;
  /** Loopback or private addresses and ranges that destinations may use. */
  privateDestinations: string[];
  destinationCaFile: string | null;
  heartbeatUrl: URL | null;
  crashReportDsn: URL | null;
}

type Environment = Record<string, string | undefined>;

/** Whether traffic to this host name stays on this computer. */
export function isThisHost(hostname: string): boolean {
  const bare = hostname.replace(/^\[|\]$/g, '');
  return (
    bare === 'localhost' || (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback')
  );
}

// The value is left out of the message, since a URL may hold a password.
function invalid(name: string, en: string, pt: string): RemedyError {
  return new RemedyError(`${name} must be ${en}.`, `${name} deve ser ${pt}.`);
}

function urlSetting(env: Environment, name: string, schemes: string[]): URL | null {
  const value = env[name];
  if (!value) return null;
  const url = URL.parse(value);
  if (url && schemes.includes(url.protocol.slice(0, -1))) return url;
  const starts = schemes.map((scheme) => `${scheme}://`);
  throw invalid(
    name,
    `a URL that starts with ${starts.join(' or ')}`,
    `uma URL que comece com ${starts.join(' ou ')}`,
  );
}

function portSetting(env: Environment): number {
  const port = Number(env.RIGDECK_PORT || 8443);
  if (Number.isInteger(port) && port >= 1 && port <= 65535) return port;
  throw invalid('RIGDECK_PORT', 'a number from 1 to 65535', 'um número de 1 a 65535');
}

function publicUrlSetting(env: Environment, port: number): URL {
  const url = urlSetting(env, 'RIGDECK_PUBLIC_URL', ['https']);
  if (!url || url.href === `${url.origin}/`) return url ?? new URL(`https://localhost:${port}`);
  throw invalid('RIGDECK_PUBLIC_URL', 'an address with no path', 'um endereço sem caminho');
}

function certificateSetting(env: Environment): Config['ownCertificate'] {
  const { RIGDECK_TLS_CERT: certFile, RIGDECK_TLS_KEY: keyFile } = env;
  if (certFile && keyFile) return { certFile, keyFile };
  if (!certFile && !keyFile) return null;
  throw invalid(
    'RIGDECK_TLS_CERT',
    'set together with RIGDECK_TLS_KEY',
    'definido junto com RIGDECK_TLS_KEY',
  );
}

function addressesSetting(env: Environment, name: string): string[] {
  const entries = env[name]?.split(/[\s,]+/).filter(Boolean) ?? [];
  if (entries.every((entry) => ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry))) return entries;
  throw invalid(
    name,
    'addresses or CIDR ranges with commas between them',
    'uma lista de endereços ou faixas CIDR separados por vírgula',
  );
}

function registrationSetting(env: Environment): Config['registration'] {
  const value = env.RIGDECK_REGISTRATION?.toLowerCase() || 'open';
  if (value === 'open' || value === 'closed') return value;
  throw invalid('RIGDECK_REGISTRATION', 'open or closed', 'open ou closed');
}

function webhookSetting(env: Environment, name: string): URL | null {
  const url = urlSetting(env, name, ['https', 'http']);
  if (url?.protocol !== 'http:' || isThisHost(url.hostname)) return url;
  throw invalid(
    name,
    'an https:// URL, unless it is on this computer',
    'uma URL https://, a menos que fique neste computador',
  );
}

function caSetting(env: Environment, name: string): string | null {
  const file = env[name];
  if (!file || existsSync(file)) return file || null;
  throw invalid(name, 'the path of a PEM file', 'o caminho de um arquivo PEM');
}

function geoSetting({ RIGDECK_GEO_DIR: folder }: Environment): string | null {
  if (!folder) return null;
  const files = [geoFileIn(folder, 'ipv4'), geoFileIn(folder, 'ipv6')];
  if (files.every(existsSync)) return folder;
  throw invalid(
    'RIGDECK_GEO_DIR',
    'a folder with dbip-city-ipv4.mmdb and dbip-city-ipv6.mmdb',
    'uma pasta com dbip-city-ipv4.mmdb e dbip-city-ipv6.mmdb',
  );
}

export function readConfig(env: Environment): Config {
  const dataDir = resolve(env.RIGDECK_DATA_DIR || join(homedir(), '.rigdeck'));
  const port = portSetting(env);
  const publicUrl = publicUrlSetting(env, port);
  return {
    dataDir,
    host: env.RIGDECK_HOST || '127.0.0.1',
    port,
    publicUrl,
    databaseUrl: urlSetting(env, 'RIGDECK_DATABASE_URL', ['postgres', 'postgresql']),
    masterKeyFile: resolve(env.RIGDECK_MASTER_KEY_FILE || join(dataDir, 'master.key')),
    ownCertificate: certificateSetting(env),
    smtpUrl: urlSetting(env, 'RIGDECK_SMTP_URL', ['smtp', 'smtps']),
    smtpCaFile: caSetting(env, 'RIGDECK_SMTP_CA'),
    mailFrom: env.RIGDECK_MAIL_FROM || `Rigdeck <rigdeck@${publicUrl.hostname}>`,
    geoFolder: geoSetting(env),
    trustedProxies: addressesSetting(env, 'RIGDECK_TRUSTED_PROXIES'),
    registration: registrationSetting(env),
    pushWebhookUrl: webhookSetting(env, 'RIGDECK_PUSH_WEBHOOK_URL'),
    privateDestinations: addressesSetting(env, 'RIGDECK_PRIVATE_DESTINATIONS'),
    destinationCaFile: caSetting(env, 'RIGDECK_DESTINATION_CA'),
    heartbeatUrl: webhookSetting(env, 'RIGDECK_HEARTBEAT_URL'),
    crashReportDsn: urlSetting(env, 'EXPO_PUBLIC_SENTRY_DSN', ['https']),
  };
}
