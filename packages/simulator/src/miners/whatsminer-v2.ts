import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import md5Crypt from 'apache-md5';
import { poolsReply, reply, unixTime } from './cgminer';
import type { Machine } from './machine';
import { parseRequest, type Protocols } from './servers';

type Request = Partial<Record<string, string>>;

interface Build {
  version: string;
  /** Set on firmware that starts mining again by itself, this long after `power_off`. */
  resumesAfterMs?: number;
}

const MAX_TOKENS = 32;
const TOKEN_LIFE_MS = 30 * 60_000;
const MINING_IS_DOWN = 'Socket connect failed: Connection refused';

export const newSalt = (): string => randomBytes(4).toString('hex');

const crypt = (text: string, salt: string): string =>
  md5Crypt(Buffer.from(text).toString('latin1'), `$1$${salt}$`).slice(-22);
const vendorReply = (STATUS: string, Code: number, Msg: unknown): object => ({
  STATUS,
  When: unixTime(),
  Code,
  Msg,
  Description: '',
});
const ok = (Msg: unknown): object => vendorReply('S', 131, Msg);
const invalid = (): object => vendorReply('E', 14, 'invalid cmd');

function miningReply(machine: Machine, command: string | undefined): object | string {
  if (!/^(summary|devs|pools|devdetails)$/.test(`${command}`)) return invalid();
  if (machine.asleep) return MINING_IS_DOWN;
  if (command === 'pools') return poolsReply(machine);
  if (command === 'devdetails') {
    return reply('S', 69, 'Device Details', {
      DEVDETAILS: [{ Driver: 'bitmicro', Model: 'M50S' }],
    });
  }
  if (command === 'devs') {
    const DEVS = machine.liveBoards.map(({ index, hashrateGhs, tempC, chipTempC }) => ({
      Slot: index,
      'MHS 1m': hashrateGhs * 1000,
      Temperature: tempC,
      'Chip Temp Max': chipTempC,
      'Upfreq Complete': 1,
    }));
    return reply('S', 9, '3 ASC(s)', { DEVS });
  }
  const [inlet, outlet] = machine.fans(2, 5400);
  const summary = {
    Elapsed: machine.uptimeS,
    'HS RT': machine.hashrateGhs * 1000,
    'Factory GHS': machine.expectedGhs,
    'Fan Speed In': inlet,
    'Fan Speed Out': outlet,
    Power: machine.powerW,
  };
  return reply('S', 11, 'Summary', { SUMMARY: [summary] });
}

function read(machine: Machine, build: Build, command: string | undefined): object | string {
  const { state } = machine;
  switch (command) {
    case 'status':
      return ok({ mineroff: `${machine.asleep}`, FirmwareVersion: build.version });
    case 'get_version':
      return ok({ api_ver: '2.0.4', fw_ver: build.version, miner_type: 'M50S' });
    case 'get_miner_info':
      return ok({
        mac: state.mac,
        minersn: state.serial ?? '',
        ledstat: state.light ? 'manual' : 'auto',
      });
    case 'get_error_code': {
      // This version of the API puts pairs in a list, which is not JSON.
      const pairs = state.errorCodes.map((code) => `${JSON.stringify(code)}:"2024-06-15 09:15:00"`);
      return JSON.stringify(ok({ error_code: [] })).replace('[]', () => `[${pairs.join(',')}]`);
    }
    default:
      return miningReply(machine, command);
  }
}

/** Undefined for a reboot, which gets no reply. */
function write(machine: Machine, build: Build, request: Request): object | undefined {
  switch (request.cmd) {
    case 'reboot':
      machine.reboot();
      return undefined;
    case 'power_off':
    case 'power_on':
      machine.switchTo(request.cmd === 'power_on' ? 'running' : 'hibernating');
      if (build.resumesAfterMs)
        setTimeout(() => (machine.state.mode = 'running'), build.resumesAfterMs).unref();
      return ok('');
    case 'set_led':
      machine.setLight(request.param !== 'auto');
      return ok('');
    case 'update_pools':
      machine.savePools(
        [1, 2, 3].map((slot) => ({
          url: request[`pool${slot}`] ?? '',
          worker: request[`worker${slot}`] ?? '',
          password: request[`passwd${slot}`] ?? '',
        })),
      );
      return ok('');
    default:
      return invalid();
  }
}

/** An M50S. Its mining process, and with it most readings, is gone while it sleeps. */
export function whatsminerV2(
  machine: Machine,
  build: Build = { version: '20230803.11.REL' },
): Protocols {
  const { state, faults } = machine;
  const salt = newSalt();
  let tokens: { sign: string; issuedAt: number }[] = [];

  function liveTokens(): typeof tokens {
    const oldest = Math.max(state.bootedAt, Date.now() - TOKEN_LIFE_MS);
    return (tokens = tokens.filter(({ issuedAt }) => issuedAt >= oldest));
  }

  function issueToken(): object {
    if (liveTokens().length >= MAX_TOKENS) return vendorReply('E', 136, 'over max connect');
    const [time, newsalt] = [`${unixTime()}`.slice(-4), newSalt()];
    tokens.push({ sign: crypt(crypt(state.password, salt) + time, newsalt), issuedAt: Date.now() });
    return vendorReply('S', 134, { time, salt, newsalt });
  }

  function sealedWrite(data: string): object | undefined {
    if (faults.writeApiOff) return vendorReply('E', 45, "can't access write cmd");
    const key = createHash('sha256').update(crypt(state.password, salt)).digest();
    const decipher = createDecipheriv('aes-256-ecb', key, null).setAutoPadding(false);
    const plain = decipher.update(data, 'base64').toString();
    const request = parseRequest<Request>(plain.replaceAll('\0', ''));
    if (!request.cmd) return vendorReply('E', 23, 'json cmd err');
    if (!liveTokens().some(({ sign }) => sign === request.token)) {
      return vendorReply('E', 135, 'check token err');
    }
    const answer = write(machine, build, request);
    const cipher = createCipheriv('aes-256-ecb', key, null);
    return (
      answer && {
        enc: Buffer.concat([cipher.update(JSON.stringify(answer)), cipher.final()]).toString(
          'base64',
        ),
      }
    );
  }

  return {
    cgminer(text) {
      const { cmd, command, enc, data = '' } = parseRequest<Request>(text);
      if (enc) return sealedWrite(data);
      return cmd === 'get_token' ? issueToken() : read(machine, build, cmd ?? command);
    },
  };
}
