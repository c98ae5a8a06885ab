import { MINUTE } from '@rigdeck/contract';
import { MinerError, type MinerAddress, type WriteOutcome } from '../driver';
import { statusLineOf } from '../parsing/cgminer-reply';
import { parseLeniently } from '../parsing/lenient-json';
import { fieldsOf, numberOf, textOf, type Fields } from '../parsing/values';
import { cgminerClient } from '../transport/cgminer';
import { orNothing } from '../transport/connection';
import { outcomeOf } from '../transport/write';
import { v2Token, type V2Token } from './cipher';

const TOKEN_KEPT_MS = 25 * MINUTE;
const NO_PERMISSION = 45;
/** Bad JSON, bad token and bad base64: what a command sealed with the wrong key looks like. */
const NOT_UNDERSTOOD = [23, 135, 137];

interface Writer {
  write(command: Fields, startBy: AbortSignal): Promise<WriteOutcome>;
  /** A token costs a round trip and much hashing, which a whole site's hibernate should not wait for. */
  keepTokenFresh(): Promise<void>;
}

/** One for each address, however often its driver is made afresh: a miner hands out only so many. */
const tokens = new WeakMap<MinerAddress, { token?: V2Token; until: number }>();

function judge(reply: Fields, token: V2Token): WriteOutcome {
  const opened = reply.enc ? fieldsOf(parseLeniently(token.open(textOf(reply.enc)))) : reply;
  const { STATUS, Code } = statusLineOf(opened);
  const code = numberOf(Code) ?? 0;
  if (code === NO_PERMISSION) throw new MinerError('write_api_off');
  if (NOT_UNDERSTOOD.includes(code)) throw new MinerError('wrong_password');
  if (STATUS === 'E' && code) throw new MinerError('refused');
  return STATUS === 'S' ? 'accepted' : 'silent';
}

export function v2Writer(address: MinerAddress): Writer {
  const cgminer = cgminerClient(address);
  const { password = 'admin' } = address;
  const keep = (token?: V2Token): void =>
    void tokens.set(address, { token, until: performance.now() + TOKEN_KEPT_MS });
  const isStale = (): boolean => (tokens.get(address)?.until ?? 0) <= performance.now();

  async function newToken(): Promise<V2Token> {
    const { Code, Msg } = statusLineOf(await cgminer({ cmd: 'get_token' }));
    if (numberOf(Code) === NO_PERMISSION) throw new MinerError('write_api_off');
    const { salt, newsalt, time } = fieldsOf(Msg);
    if (!textOf(salt)) throw new MinerError('not_ready');
    const token = v2Token(password, textOf(salt), textOf(newsalt), textOf(time));
    keep(token);
    return token;
  }

  const write: Writer['write'] = async (command, startBy) => {
    const send = (token: V2Token): Promise<WriteOutcome> =>
      outcomeOf(cgminer({ enc: 1, data: token.seal(command) }, { startBy }), (reply) =>
        judge(reply, token),
      );
    const kept = tokens.get(address)?.token;
    if (!kept || isStale()) return send(await newToken());
    try {
      return await send(kept);
    } catch (error) {
      // A reboot voids tokens. The command was turned away unread, so it may go again.
      if (!(error instanceof MinerError) || error.code !== 'wrong_password') throw error;
      return send(await newToken());
    }
  };

  async function keepTokenFresh(): Promise<void> {
    // A miner that gave none is not asked again at every poll.
    if (isStale() && !(await orNothing(newToken()))) keep();
  }

  return { write, keepTokenFresh };
}
