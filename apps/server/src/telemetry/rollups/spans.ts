// Gives each report the time that it stands for, in whole seconds: until its machine's next
// report or, if the machine went offline first, for one report interval.
import { OFFLINE_AFTER_MS, REPORT_INTERVAL_MS, SECOND } from '@rigdeck/contract';
import type { Context } from '../../platform/context';
import { eachStoredReading, type Scope, type StoredReading } from '../reading-blocks';

const OFFLINE_AFTER_S = OFFLINE_AFTER_MS / SECOND;
const INTERVAL_S = REPORT_INTERVAL_MS / SECOND;
/** A report that is sent twice is recognised among this many before it. */
const REMEMBERED_REPORTS = 8;

export interface Period {
  fromMs: number;
  toMs: number;
}

export const secondOf = (ms: number): number => Math.floor(ms / SECOND);

/** Hands over each reading with the seconds of the period that it stands for. */
export async function eachSpan(
  { db, clock }: Context,
  scope: Scope,
  { fromMs, toMs }: Period,
  take: (reading: StoredReading, fromS: number, toS: number) => void,
): Promise<void> {
  const nowS = secondOf(clock.now().getTime());
  function close(reading: StoredReading, nextS: number): void {
    const atS = secondOf(reading.atMs);
    const endS = nextS - atS <= OFFLINE_AFTER_S ? nextS : atS + INTERVAL_S;
    const fromS = Math.max(atS, secondOf(fromMs));
    const toS = Math.min(endS, secondOf(toMs));
    if (fromS < toS) take(reading, fromS, toS);
  }

  const machines = new Map<string, { last: StoredReading; agentTimes: number[] }>();
  const around = { fromMs: fromMs - OFFLINE_AFTER_MS, toMs: toMs + OFFLINE_AFTER_MS };
  await eachStoredReading(db, scope, around, (reading) => {
    const machine = machines.get(reading.machineKey);
    if (!machine) {
      machines.set(reading.machineKey, { last: reading, agentTimes: [reading.agentMs] });
    } else if (!machine.agentTimes.includes(reading.agentMs)) {
      close(machine.last, secondOf(reading.atMs));
      machine.last = reading;
      if (machine.agentTimes.push(reading.agentMs) > REMEMBERED_REPORTS) machine.agentTimes.shift();
    }
  });
  // The last report of a machine that is still online stands until now.
  for (const { last } of machines.values()) close(last, nowS + 1);
}
