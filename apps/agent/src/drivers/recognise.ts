import { MinerError, type Miner, type MinerAddress } from './driver';
import type { Firmware, Probe } from './firmware';
import type { Fields } from './parsing/values';
import { firmwares } from './registry';
import { queuedCgminerClient } from './transport/cgminer';
import { GarbledReply, NoReply, ReplyTimeout } from './transport/connection';

/** Asks each firmware about one port. Undefined when the port answered and none of them fits. */
async function recogniseOn(
  port: keyof Firmware,
  address: MinerAddress,
): Promise<Miner | undefined> {
  const cgminer = queuedCgminerClient(address);
  const replies = new Map<string, Fields | undefined>();

  const ask: Probe['ask'] = async (request) => {
    const key = JSON.stringify(request);
    if (!replies.has(key)) replies.set(key, await cgminer(request).catch(replyAfterFailure));
    return replies.get(key) ?? {};
  };

  for (const firmware of firmwares) {
    const miner = await firmware[port]?.({ address, ask });
    if (miner) return miner;
  }
  const hungUpOnAll = replies.size > 0 && ![...replies.values()].some(Boolean);
  if (hungUpOnAll) throw new NoReply();
  return undefined;
}

/** Some firmware hangs up on a command that it lacks, so only a timeout ends the questions. */
function replyAfterFailure(error: unknown): Fields | undefined {
  if (!(error instanceof NoReply) || error instanceof ReplyTimeout) throw error;
  return error instanceof GarbledReply ? {} : undefined;
}

/**
 * Finds out which firmware answers at an address. It only reads.
 * Throws `unreachable`, `wrong_password` or `unknown_firmware`.
 */
export async function recognise(address: MinerAddress): Promise<Miner> {
  const failures: MinerError[] = [];
  async function tryPort(port: keyof Firmware): Promise<Miner | undefined> {
    try {
      return await recogniseOn(port, address);
    } catch (error) {
      if (!(error instanceof MinerError)) throw error;
      if (!(error instanceof GarbledReply)) failures.push(error);
      return undefined;
    }
  }

  const named = await tryPort('cgminer');
  if (named) return named;
  // Side by side, so that a dead address costs two timeouts and not three.
  const miner = (await Promise.all([tryPort('whatsminer'), tryPort('http')])).find(Boolean);
  if (miner) return miner;

  const failed = (code: MinerError['code']): MinerError[] =>
    failures.filter((failure) => failure.code === code);
  if (failed('wrong_password').length) throw new MinerError('wrong_password');
  // A port that fell silent or is still starting may yet turn out to be a miner's.
  const undecided =
    failures.some((failure) => failure instanceof NoReply) || failed('not_ready').length;
  const noPortAnswered = failed('unreachable').length === 3;
  throw new MinerError(undecided || noPortAnswered ? 'unreachable' : 'unknown_firmware');
}
