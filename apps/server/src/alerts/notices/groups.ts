// The first notice of a topic goes at once. What follows it waits a little, and becomes one.
import { inEachLocale, MINUTE, SECOND, type NoticeData } from '@rigdeck/contract';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { sendNotice } from '../../delivery/send-notice';
import type { Context } from '../../platform/context';
import { jsonb, type Db, type Tables } from '../../platform/db/database';
import { groupBy } from '../../platform/group-by';
import { hasPassed } from '../conditions';
import { addToMail } from './mail';
import {
  allTopics,
  isMailed,
  topics,
  type GroupedNotice,
  type NoticeSubject,
  type NoticeTopic,
} from './topics';
import { wordNotice } from './wording';

/** Leaves time to deliver a critical notice within 30 s. */
const CRITICAL_WINDOW_MS = 25 * SECOND;
const WARNING_WINDOW_MS = 5 * MINUTE;
const SUBJECTS_KEPT = 20;

const criticalTopics = allTopics.filter((topic) => topics[topic].severity === 'critical');

export interface NoticeEntry {
  userId: string;
  topic: NoticeTopic;
  subject: NoticeSubject;
}

/** Whether an account may be told of a topic now. Left-join its row of `notice_groups`. */
export function isGroupDue(topic: Expression<NoticeTopic>, now: Date): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'notice_groups'>();
  const sentAt = eb.ref('notice_groups.sent_at');
  return eb.or([
    hasPassed(WARNING_WINDOW_MS, sentAt, now),
    eb(topic, 'in', criticalTopics).and(hasPassed(CRITICAL_WINDOW_MS, sentAt, now)),
  ]);
}

export async function addToGroups(trx: Db, entries: NoticeEntry[]): Promise<void> {
  const groups = groupBy(entries, ({ userId, topic }) => `${userId} ${topic}`);
  // In one order, so that two servers do not wait for each other.
  for (const key of [...groups.keys()].sort()) {
    const own = groups.get(key) ?? [];
    const { userId, topic } = own[0] as NoticeEntry;
    const waiting = await trx
      .insertInto('notice_groups')
      .values({ user_id: userId, topic, count: 0, subjects: jsonb([]) })
      .onConflict((conflict) => conflict.columns(['user_id', 'topic']).doUpdateSet({ topic }))
      .returning(['count', 'subjects'])
      .executeTakeFirstOrThrow();
    // A machine that is already named counts once, with its newest message.
    const all = [...waiting.subjects, ...own.map(({ subject }) => subject)];
    const subjects = [
      ...new Map(all.map((each) => [each.machineId ?? each.agentId, each])).values(),
    ];
    await trx
      .updateTable('notice_groups')
      .set({
        count: waiting.count + subjects.length - waiting.subjects.length,
        subjects: jsonb(subjects.slice(0, SUBJECTS_KEPT)),
      })
      .where('user_id', '=', userId)
      .where('topic', '=', topic)
      .execute();
  }
}

function dataOf({ topic, count, subjects: [first] }: GroupedNotice): NoticeData {
  if (count > 1 || !first) return { type: topic, count };
  const { machineId, agentId } = first;
  return { type: topic, count, ...(machineId ? { machineId } : { agentId }) };
}

export async function sendDueGroups(ctx: Context, ofTopics: NoticeTopic[]): Promise<void> {
  const sendOne = async (trx: Db): Promise<boolean> => {
    const now = ctx.clock.now();
    const group = await trx
      .selectFrom('notice_groups')
      .select(['user_id', 'topic', 'count', 'subjects'])
      .where((eb) => eb('count', '>', eb.lit(0)).and(isGroupDue(eb.ref('topic'), now)))
      .where('topic', 'in', ofTopics)
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!group) return false;
    const { user_id: userId, ...notice } = group;
    await trx
      .updateTable('notice_groups')
      .set({ sent_at: now, count: 0, subjects: jsonb([]) })
      .where('user_id', '=', userId)
      .where('topic', '=', notice.topic)
      .execute();
    await sendNotice(ctx, trx, userId, {
      severity: topics[notice.topic].severity,
      words: inEachLocale((locale) => wordNotice(notice, locale)),
      data: dataOf(notice),
    });
    if (isMailed(notice.topic)) await addToMail(trx, userId, notice);
    return true;
  };
  while (await ctx.db.transaction().execute(sendOne));
}
