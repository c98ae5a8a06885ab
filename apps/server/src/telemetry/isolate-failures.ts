import { partition, uniq } from 'es-toolkit';
import { DatabaseUnavailable } from '../platform/db/database';
import type { Delivery } from './record';

/** Enough to find several bad reports, and few enough that an agent with hundreds delays no other. */
const SPLITS_PER_AGENT = 40;

/**
 * Commits the reports, in ever smaller parts while a part fails, and gives those that cannot be
 * committed. It throws when the database is down.
 */
export async function commitAllButFailing(
  deliveries: Delivery[],
  commit: (some: Delivery[]) => Promise<void>,
): Promise<{ failing: Delivery[]; error?: unknown }> {
  const splits = new Map<string, number>();
  let error: unknown;

  async function succeeds(some: Delivery[]): Promise<boolean> {
    try {
      await commit(some);
      return true;
    } catch (thrown) {
      if (thrown instanceof DatabaseUnavailable) throw thrown;
      error = thrown;
      return false;
    }
  }

  /** Agents are parted first, and then one agent's reports. */
  function halvesOf(some: Delivery[]): Delivery[][] | null {
    const agentIds = uniq(some.map(({ agentId }) => agentId));
    if (agentIds.length > 1) {
      const firstHalf = new Set(agentIds.slice(0, agentIds.length / 2));
      return partition(some, ({ agentId }) => firstHalf.has(agentId));
    }
    const [agentId = ''] = agentIds;
    const used = splits.get(agentId) ?? 0;
    if (some.length === 1 || used === SPLITS_PER_AGENT) return null;
    splits.set(agentId, used + 1);
    return [some.slice(0, some.length / 2), some.slice(some.length / 2)];
  }

  async function failingOf(some: Delivery[]): Promise<Delivery[]> {
    if (await succeeds(some)) return [];
    const halves = halvesOf(some);
    // Once more, since a passing cause, such as a machine unbound meanwhile, fails a commit too.
    if (!halves) return (await succeeds(some)) ? [] : some;
    const failing: Delivery[] = [];
    for (const half of halves) failing.push(...(await failingOf(half)));
    return failing;
  }

  const failing = await failingOf(deliveries);
  return { failing, error };
}
