import { HOUR, MINUTE, SECOND } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { sendReminders } from './notices/reminders';
import { sendDueNotices } from './notices/send-notices';
import { clearUnwantedAlerts } from './raise';
import { serveAlerts } from './routes';
import { dropOldAlerts } from './store';

export function installAlerts(api: Api, ctx: Context): void {
  const { jobs, events } = ctx;
  serveAlerts(api, ctx);
  jobs.every(15 * SECOND, 'unwanted alerts', () => clearUnwantedAlerts(ctx));
  const notices = jobs.every(SECOND, 'notices', () => sendDueNotices(ctx));
  events.on('notice_due', () => notices.run());
  jobs.every(MINUTE, 'reminders', () => sendReminders(ctx));
  jobs.retention(HOUR, 'old alerts', () => dropOldAlerts(ctx));
}
