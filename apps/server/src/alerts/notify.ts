import {
  alertMessage,
  alertTitles,
  inEachLocale,
  SECOND,
  severityOf,
  type AlertKind,
  type Locale,
  type MachineAlert,
} from '@rigdeck/contract';
import { sql } from 'kysely';
import { mailNotice } from '../activity/mail-notice';
import { sendNotice } from '../delivery/send-notice';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { groupBy } from '../platform/group-by';
import { readAlerts } from './view';

const GROUP_WINDOW_MS = 30 * SECOND;
const NAMED_IN_PUSH = 3;
const NAMED_IN_MAIL = 20;

export interface RaisedAlert {
  id: string;
  user_id: string;
  type: AlertKind;
}

function titleOf(locale: Locale, { type, machineName }: MachineAlert, count: number): string {
  const machines = `${count.toLocaleString(locale)} ${locale === 'en' ? 'machines' : 'máquinas'}`;
  return `${alertTitles[type][locale]}: ${count === 1 ? machineName : machines}`;
}

/** One push, and for the grave ones one mail, about these alerts of one type. */
async function tell(ctx: Context, trx: Db, userId: string, ids: string[]): Promise<void> {
  const user = await trx
    .selectFrom('users')
    .select('locale')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return;
  const named = await readAlerts(trx, userId, user.locale, ids.slice(0, NAMED_IN_MAIL));
  named.sort((a, b) => a.machineName.localeCompare(b.machineName, user.locale, { numeric: true }));
  const [first] = named;
  if (!first) return;
  const { type, machineId } = first;
  const count = ids.length;
  const title = titleOf(user.locale, first, count);
  const names = named.slice(0, NAMED_IN_PUSH).map(({ machineName }) => machineName);
  await sendNotice(ctx, trx, userId, {
    severity: severityOf[type],
    words: inEachLocale((locale) => ({
      title: titleOf(locale, first, count),
      body:
        count === 1
          ? alertMessage(first, locale)
          : names.join(', ') + (count > NAMED_IN_PUSH ? '…' : ''),
    })),
    data: { type, count, ...(count === 1 && { machineId }) },
  });
  if (severityOf[type] !== 'critical' && type !== 'offline') return;
  const lines = named.map((alert) => `${alert.machineName}: ${alert.message}`);
  if (count > named.length) lines.push('…');
  const text = `${lines.join('\n')}\n\n${new URL('/app/', ctx.config.publicUrl).href}`;
  await mailNotice(ctx, trx, userId, () => ({ subject: `Rigdeck · ${title}`, text }));
}

/** The first of a type goes at once. Those within the window after it are held, and become one. */
export async function notifyOf(ctx: Context, trx: Db, alerts: RaisedAlert[]): Promise<void> {
  const now = ctx.clock.now();
  const groups = [...groupBy(alerts, ({ user_id, type }) => `${user_id} ${type}`)].sort();
  for (const [, group] of groups) {
    const { user_id, type } = group[0] as RaisedAlert;
    const { quiet_until, held } = await trx
      .insertInto('alert_groups')
      .values({ user_id, type, quiet_until: now, held: group.map(({ id }) => id) })
      .onConflict((conflict) =>
        conflict
          .columns(['user_id', 'type'])
          .doUpdateSet({ held: sql`alert_groups.held || excluded.held` }),
      )
      .returning(['quiet_until', 'held'])
      .executeTakeFirstOrThrow();
    if (quiet_until <= now) await release(ctx, trx, { user_id, type, held });
  }
}

async function release(
  ctx: Context,
  trx: Db,
  group: Omit<RaisedAlert, 'id'> & { held: string[] },
): Promise<void> {
  await trx
    .updateTable('alert_groups')
    .set({ held: [], quiet_until: after(ctx.clock.now(), GROUP_WINDOW_MS) })
    .where('user_id', '=', group.user_id)
    .where('type', '=', group.type)
    .execute();
  await tell(ctx, trx, group.user_id, [...new Set(group.held)]);
}

export async function releaseHeldGroups(ctx: Context): Promise<void> {
  for (let found = true; found;) {
    found = await ctx.db.transaction().execute(async (trx) => {
      const group = await trx
        .selectFrom('alert_groups')
        .selectAll()
        .where('quiet_until', '<=', ctx.clock.now())
        .where(sql<boolean>`held <> '{}'`)
        .limit(1)
        .forUpdate()
        .skipLocked()
        .executeTakeFirst();
      if (group) await release(ctx, trx, group);
      return group !== undefined;
    });
  }
}
