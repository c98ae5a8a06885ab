import { limits, type ListedMachine } from '@rigdeck/contract';
import { chunk } from 'es-toolkit';
import type { Selectable } from 'kysely';
import { givenRows } from '../platform/db/bulk';
import type { Db, Tables } from '../platform/db/database';
import { publishToOwners } from '../platform/events';

const MACHINES_PER_STATEMENT = 500;

/** The columns of a machine that follow its agent's hello. */
export const describedColumns = ['model', 'firmware', 'address', 'marks', 'abilities'] as const;
type Description = Pick<
  Selectable<Tables['machines']>,
  'serial' | (typeof describedColumns)[number]
>;

export function toDescription(listed: ListedMachine): Description {
  return {
    serial: listed.serial,
    model: listed.model,
    firmware: listed.firmware ?? null,
    address: listed.address ?? null,
    marks: listed.marks ?? null,
    abilities: {
      capabilities: listed.capabilities,
      whileHibernating: listed.whileHibernating ?? [],
      poolSlots: listed.poolSlots ?? limits.poolsPerProfile,
      limitation: listed.limitation ?? null,
    },
  };
}

export function toListedMachine({ abilities, ...row }: Description): ListedMachine {
  return {
    serial: row.serial,
    model: row.model,
    firmware: row.firmware ?? undefined,
    address: row.address ?? undefined,
    marks: row.marks ?? undefined,
    ...abilities,
    limitation: abilities.limitation ?? undefined,
  };
}

/** Brings an agent's bound machines up to what it now lists. */
export async function updateDescriptions(
  db: Db,
  agentId: string,
  listed: ListedMachine[],
): Promise<void> {
  for (const some of chunk(listed, MACHINES_PER_STATEMENT)) {
    const changed = await db
      .updateTable('machines')
      .from(givenRows('machines', ['serial', ...describedColumns], some.map(toDescription)))
      .set(({ ref }) =>
        Object.fromEntries(describedColumns.map((name) => [name, ref(`given.${name}`)])),
      )
      .where('machines.agent_id', '=', agentId)
      .whereRef('machines.serial', '=', 'given.serial')
      .where((eb) =>
        eb.or(
          describedColumns.map((name) =>
            eb(`machines.${name}`, 'is distinct from', eb.ref(`given.${name}`)),
          ),
        ),
      )
      .returning(['machines.id', 'machines.user_id'])
      .execute();
    await publishToOwners(db, 'machines', changed);
  }
}
