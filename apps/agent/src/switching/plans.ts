import {
  proceedPayloadSchemas,
  SECOND,
  type CommandError,
  type CommandType,
  type Mode,
} from '@rigdeck/contract';
import { sleep, type Clock } from '../platform/clock';
import type { Lights } from './lights';
import { failureCodeOf, type Operation } from './operation';
import { restart, setMode, setPools } from './procedures';

const CONTACT_TRIES = 3;
const CONTACT_PAUSE_MS = 2 * SECOND;

interface Plan {
  perform(operation: Operation): Promise<void>;
  mode?: Mode;
}

/** Undefined when the payload does not fit the type. */
export function planOf(type: CommandType, payload: unknown, lights: Lights): Plan | undefined {
  switch (type) {
    case 'setMode': {
      const { data } = proceedPayloadSchemas.setMode.safeParse(payload);
      return data && { mode: data.mode, perform: (operation) => setMode(operation, data.mode) };
    }
    case 'locate': {
      const { data } = proceedPayloadSchemas.locate.safeParse(payload);
      return data && { perform: (operation) => lights.locate(operation, data.on) };
    }
    case 'setPools': {
      const { data } = proceedPayloadSchemas.setPools.safeParse(payload);
      return data && { perform: (operation) => setPools(operation, data.pools) };
    }
    case 'restart':
      return { perform: (operation) => lights.putOutAfter(operation, restart) };
  }
}

/** Resolves with the error, if there is one. */
export async function carryOut(
  plan: Plan,
  operation: Operation,
  clock: Clock,
): Promise<CommandError | undefined> {
  for (let tries = 1; ; tries += 1) {
    try {
      await plan.perform(operation);
      return undefined;
    } catch (error) {
      const code = failureCodeOf(error);
      if (operation.hasWritten) return code === 'not_applied' ? code : 'unconfirmed';
      if (code !== 'unreachable' || tries === CONTACT_TRIES) return code ?? 'not_started';
      await sleep(clock, CONTACT_PAUSE_MS);
    }
  }
}
