import { readFile } from 'node:fs/promises';
import { rootCertificates } from 'node:tls';
import { type DeliveryFailure, type NoticeData, SECOND, tabOfNotice } from '@rigdeck/contract';
import { accountLocale } from '../activity/account-locale';
import type { Context } from '../platform/context';
import { resolveAllowed } from './address-guard';
import { destinationFormats } from './destination-formats';
import { unsealSecrets, type DestinationRow } from './destination-rows';
import { RequestRefused, sendRequest } from './http-request';
import type { DatedNotice } from './notice';

const tabPaths = { Fleet: '/app/', Alerts: '/app/alerts?show=active' };

function linkTo(data: NoticeData, publicUrl: URL): string {
  const path = data.machineId ? `/app/machines/${data.machineId}` : tabPaths[tabOfNotice(data)];
  return new URL(path, publicUrl).href;
}

function failureOf(error: NodeJS.ErrnoException): DeliveryFailure {
  if (error instanceof RequestRefused) return { reason: 'refused', status: error.status };
  if (error.code === 'ABORT_ERR') return { reason: 'timeout' };
  return {
    reason: /CERT|SIGNATURE|SSL|EPROTO/.test(error.code ?? '') ? 'certificate' : 'unreachable',
  };
}

async function post(
  { config, db, keys, clock }: Context,
  row: DestinationRow,
  { words, ...notice }: DatedNotice,
): Promise<DeliveryFailure | null> {
  const secrets = unsealSecrets(keys, row);
  const url = new URL(secrets.url);
  const addresses = await resolveAllowed(url, config.privateDestinations);
  if (typeof addresses === 'string') return { reason: addresses };

  const locale = await accountLocale(db, row.user_id);
  const outgoing = { ...notice, ...words[locale], link: linkTo(notice.data, config.publicUrl) };
  const { headers, body } = destinationFormats[row.format](outgoing, locale, clock.now());
  if (secrets.token) headers.authorization = `Bearer ${secrets.token}`;
  const caFile = config.destinationCaFile;
  const ca = caFile ? [...rootCertificates, await readFile(caFile, 'utf8')] : undefined;
  // Node gives each address 250 ms by default, which is too little for another continent.
  const eachAddress = { autoSelectFamily: true, autoSelectFamilyAttemptTimeout: 2 * SECOND };
  return sendRequest(
    url,
    // Only the addresses that were judged: a second look-up could give others.
    {
      method: 'POST',
      headers,
      ca,
      ...eachAddress,
      lookup: (_host, _options, found) => found(null, addresses),
    },
    body,
  ).then(() => null, failureOf);
}

/** Tries once, and gives the destination with the outcome noted on it. */
export async function postToDestination(
  ctx: Context,
  row: DestinationRow,
  notice: DatedNotice,
): Promise<DestinationRow> {
  const failure = await post(ctx, row, notice);
  const now = ctx.clock.now();
  const outcome = failure
    ? { last_failure: { ...failure, at: now.toISOString() } }
    : { last_failure: null, delivered_at: now };
  await ctx.db.updateTable('destinations').set(outcome).where('id', '=', row.id).execute();
  return { ...row, ...outcome };
}
