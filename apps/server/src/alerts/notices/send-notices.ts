import { alertTypeSchema } from '@rigdeck/contract';
import { without } from 'es-toolkit';
import type { Context } from '../../platform/context';
import { groupDueAlerts } from './alert-notices';
import { sendDueGroups } from './groups';
import { sendDueMails } from './mail';
import { allTopics } from './topics';

export async function sendDueNotices(ctx: Context): Promise<void> {
  await groupDueAlerts(ctx, without(alertTypeSchema.options, 'offline'));
  await sendDueGroups(ctx, without(allTopics, 'offline'));
  await sendDueMails(ctx);
}

/** Offline alerts are raised a few hundred at a time. Told after the last, they make one notice. */
export async function sendOfflineNotices(ctx: Context): Promise<void> {
  await groupDueAlerts(ctx, ['offline']);
  await sendDueGroups(ctx, ['offline']);
}
