import { defaultWaveSettings, SECOND, type WaveSettings } from '@rigdeck/contract';
import { after } from '../../platform/clock';
import { givenRows, insertRows } from '../../platform/db/bulk';
import { anyOf, type Db } from '../../platform/db/database';
import { groupBy } from '../../platform/group-by';
import type { CommandQueue } from '../rules/queue';
import { awaitingWave, WavePlaces } from '../rules/wave-places';
import { isAwaitingWave } from './commands';

interface Wave {
  userId: string;
  places: WavePlaces;
  /** Set while commands wait for a wave. */
  dueAt: Date | null;
}

export async function readWaves(db: Db, now: Date, userIds: string[]): Promise<Wave[]> {
  const rows = await db
    .selectFrom('waves')
    .selectAll()
    .where('user_id', '=', anyOf(userIds))
    .execute();
  const byUser = new Map(rows.map((row) => [row.user_id, row]));
  const settingsOf = (userId: string): WaveSettings =>
    byUser.get(userId)?.settings ?? defaultWaveSettings;
  const cutoffs = userIds.map((user_id) => ({
    user_id,
    wave_at: after(now, -settingsOf(user_id).intervalS * SECOND),
  }));
  const taken = await db
    .selectFrom(givenRows('commands', ['user_id', 'wave_at'], cutoffs))
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('commands')
        .select(({ fn }) => [
          'agent_id',
          fn.countAll<string>().as('count'),
          fn.min('commands.wave_at').as('oldest'),
        ])
        .whereRef('commands.user_id', '=', 'given.user_id')
        .whereRef('commands.wave_at', '>', 'given.wave_at')
        .groupBy('agent_id')
        .as('taken'),
    )
    .select(['given.user_id', 'taken.agent_id', 'taken.count', 'taken.oldest'])
    .execute();
  const takenByUser = groupBy(taken, (row) => row.user_id);
  return userIds.map((userId) => {
    const places = new WavePlaces(settingsOf(userId), now);
    for (const { agent_id, count, oldest } of takenByUser.get(userId) ?? []) {
      places.take(agent_id, Number(count), oldest ?? now);
    }
    return { userId, places, dueAt: byUser.get(userId)?.due_at ?? null };
  });
}

/** The account's sets of places, as `WavePlaces.keyOf` names them, for which stored commands wait. */
export async function awaitedPlaces(db: Db, { userId, places }: Wave): Promise<(string | null)[]> {
  const waiting = db
    .selectFrom('commands')
    .select('agent_id')
    .where('user_id', '=', userId)
    .where(isAwaitingWave);
  const rows = await (places.settings.perAgent ? waiting.distinct() : waiting.limit(1)).execute();
  return rows.map((row) => places.keyOf(row.agent_id));
}

export async function setWavesDue(
  db: Db,
  waves: { user_id: string; due_at: Date | null }[],
): Promise<void> {
  if (waves.length === 0) return;
  await insertRows(db, 'waves', ['user_id', 'due_at'], waves)
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet(({ ref }) => ({ due_at: ref('excluded.due_at') })),
    )
    .execute();
}

/** Commands that have just become ready go at once where places are free and nobody else waits. */
export async function fillOpenWaves(db: Db, now: Date, queues: CommandQueue[]): Promise<void> {
  const ready = queues.filter((queue) => awaitingWave([...queue.changed]));
  if (ready.length === 0) return;
  const byUser = groupBy(ready, ({ machine }) => machine.user_id);
  const earlier: { user_id: string; due_at: Date }[] = [];
  for (const wave of await readWaves(db, now, [...byUser.keys()])) {
    const { userId, places, dueAt } = wave;
    const own = byUser.get(userId) ?? [];
    const awaited = new Set(dueAt ? await awaitedPlaces(db, wave) : []);
    places.fill(own.filter(({ machine }) => !awaited.has(places.keyOf(machine.agent_id))));
    const left = own.filter(({ pending }) => awaitingWave(pending));
    const nextAt = places.nextFreeAt(left.map(({ machine }) => machine.agent_id));
    if (nextAt && (!dueAt || nextAt < dueAt)) earlier.push({ user_id: userId, due_at: nextAt });
  }
  await setWavesDue(db, earlier);
}
