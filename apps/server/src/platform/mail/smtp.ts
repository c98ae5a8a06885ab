import { readFileSync } from 'node:fs';
import { unescape } from 'node:querystring';
import { SECOND } from '@rigdeck/contract';
import { createTransport, type SMTPTransportOptions } from 'nodemailer';
import { isThisHost, type Config } from '../config';
import type { Mailer } from './mailer';

const TIMEOUT_MS = 20 * SECOND;

/** Only the URL's scheme, host, port and login are read: its query could switch TLS off. */
export function smtpOptions(url: URL, caFile: string | null): SMTPTransportOptions {
  const secure = url.protocol === 'smtps:';
  // A mail server on this computer seldom has a certificate for "localhost".
  const needsTls = secure || caFile !== null || !isThisHost(url.hostname);
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: needsTls,
    ignoreTLS: !needsTls,
    tls: {
      minVersion: 'TLSv1.2',
      rejectUnauthorized: true,
      ca: caFile === null ? undefined : readFileSync(caFile),
    },
    auth: url.username ? { user: unescape(url.username), pass: unescape(url.password) } : undefined,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
}

export function smtpMailer(url: URL, { smtpCaFile, mailFrom }: Config): Mailer {
  const transport = createTransport(smtpOptions(url, smtpCaFile));
  return {
    async send({ to, subject, text }) {
      const headers = { 'Auto-Submitted': 'auto-generated' };
      await transport.sendMail({ from: mailFrom, to, subject, text, headers });
    },
  };
}
