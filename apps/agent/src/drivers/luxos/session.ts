import { setTimeout as sleep } from 'node:timers/promises';
import { KeyedQueue } from '../../platform/keyed-queue';
import { MinerError, type WriteOutcome } from '../driver';
import { statusLineOf } from '../parsing/cgminer-reply';
import { firstRow, numberOf, textOf, type Fields } from '../parsing/values';
import type { CgminerClient } from '../transport/cgminer';
import { orNothing } from '../transport/connection';
import { outcomeOf } from '../transport/write';

const SESSION_TAKEN = 402;
const LOGON_TRIES = 40;
const LOGON_PAUSE_MS = 500;

type SessionWrite = (
  command: string,
  values: string[],
  startBy: AbortSignal,
) => Promise<WriteOutcome>;

export function judge(reply: Fields): WriteOutcome {
  const { STATUS } = statusLineOf(reply);
  if (STATUS === 'E') throw new MinerError('refused');
  return STATUS === 'S' ? 'accepted' : 'silent';
}

/** LuxOS has one session for all its clients. Each write waits for it, and then gives it back. */
export function sessionWriter(cgminer: CgminerClient): SessionWrite {
  const ownWrites = new KeyedQueue();

  async function logOn(startBy: AbortSignal): Promise<string> {
    for (let tries = 1; ; tries++) {
      const reply = await cgminer({ command: 'logon' }, { startBy });
      const id = textOf(firstRow(reply.SESSION).SessionID);
      if (id) return id;
      if (numberOf(statusLineOf(reply).Code) !== SESSION_TAKEN) throw new MinerError('refused');
      if (tries === LOGON_TRIES) throw new MinerError('not_ready');
      await sleep(LOGON_PAUSE_MS);
    }
  }

  return (command, values, startBy) =>
    ownWrites.run('session', async () => {
      const id = await logOn(startBy);
      try {
        const parameter = [id, ...values].join(',');
        return await outcomeOf(cgminer({ command, parameter }, { startBy }), judge);
      } finally {
        await orNothing(cgminer({ command: 'logoff', parameter: id }));
      }
    });
}
