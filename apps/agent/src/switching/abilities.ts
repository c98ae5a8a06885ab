import type { CommandType, ListedMachine } from '@rigdeck/contract';
import type { Controls } from '../drivers/driver';

export type Abilities = Required<
  Pick<ListedMachine, 'capabilities' | 'whileHibernating' | 'poolSlots'>
>;

const typesWhere = (holds: Partial<Record<CommandType, unknown>>): CommandType[] =>
  (Object.keys(holds) as CommandType[]).filter((type) => holds[type]);

export function abilitiesOf({ mode, light, restart, pools }: Controls): Abilities {
  return {
    capabilities: typesWhere({
      setMode: mode,
      locate: light,
      restart,
      setPools: pools && (!pools.needsReboot || restart),
    }),
    whileHibernating: typesWhere({
      restart: restart?.keepsSleep,
      setPools: pools?.keepsSleep && (!pools.needsReboot || restart?.keepsSleep),
    }),
    poolSlots: pools?.slots ?? 0,
  };
}
