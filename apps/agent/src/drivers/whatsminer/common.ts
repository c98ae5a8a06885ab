import { MinerError, type Miner, type WriteOutcome } from '../driver';
import { boardNumbers, withDeadBoards, type RawBoard } from '../parsing/hardware';
import { isFields, itemsOf, textOf } from '../parsing/values';

export const CHIP_LIMIT_C = 110;
export const SLOTS = 3;
const LEAST_BOARDS = 3;
export const BLINK = { color: 'red', period: 200, duration: 100, start: 0 };

/** The list holds bare codes, or objects with a code as a key. */
export function errorCodesIn(list: unknown): string[] {
  return itemsOf(list)
    .flatMap((item) => (isFields(item) ? Object.keys(item) : textOf(item)))
    .filter((code) => /^\d+$/.test(code));
}

/** Its slots count from 0, and the firmware leaves out one that it cannot reach. */
export function inSlots(found: RawBoard[]): RawBoard[] {
  const lastSlot = found.reduce((last, { number }) => Math.max(last, number), 0);
  return withDeadBoards(found, boardNumbers(0, Math.max(LEAST_BOARDS, lastSlot + 1)));
}

export function isBlinking(ledState: unknown): boolean {
  if (!textOf(ledState)) throw new MinerError('not_ready');
  return ledState !== 'auto';
}

/** Only a write shows whether writes are allowed. The controls stay, so that one can try again. */
export async function notingAccess(
  miner: Miner,
  writing: Promise<WriteOutcome>,
): Promise<WriteOutcome> {
  try {
    const outcome = await writing;
    if (outcome === 'accepted') miner.limitation = undefined;
    return outcome;
  } catch (error) {
    const code = error instanceof MinerError && error.code;
    if (code === 'write_api_off' || code === 'wrong_password') miner.limitation = code;
    throw error;
  }
}
