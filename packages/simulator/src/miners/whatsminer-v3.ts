import { createDecipheriv, createHash } from 'node:crypto';
import { unixTime } from './cgminer';
import type { Machine } from './machine';
import { parseRequest, type Protocols } from './servers';
import { newSalt, whatsminerV2 } from './whatsminer-v2';

interface Request {
  cmd: string;
  param: unknown;
  ts: number;
  token: string;
  account: string;
}

type Answer = [code: number, msg: unknown];

const FAILED: Answer = [-1, 'failed'];
const OK: Answer = [0, 'ok'];

function status(machine: Machine, part: unknown): Answer {
  if (machine.asleep) return FAILED;
  if (part === 'edevs') {
    const edevs = machine.liveBoards.map(({ index, hashrateGhs, chipTempC }, id) => ({
      id,
      slot: index,
      'hash-average': hashrateGhs / 1000,
      'chip-temp-max': chipTempC,
    }));
    return [0, { edevs }];
  }
  if (part === 'pools') {
    const pools = machine.poolStatuses.map(({ url, worker, active, ...shares }) => ({
      url,
      account: worker + machine.state.settings['btrom-worker-suffix'],
      'stratum-active': active,
      ...shares,
    }));
    return [0, { pools }];
  }
  if (part !== 'summary') return FAILED;
  const [inlet, outlet] = machine.fans(2, 5200);
  const summary = {
    elapsed: machine.uptimeS,
    'hash-realtime': machine.hashrateGhs / 1000,
    'factory-hash': machine.state.expectedHashrateThs,
    'board-temperature': machine.liveBoards.map(({ tempC }) => tempC),
    'fan-speed-in': inlet,
    'fan-speed-out': outlet,
    'power-realtime': machine.powerW,
    'up-freq-finish': 1,
  };
  return [0, { summary }];
}

function setPools(machine: Machine, sealed: unknown, key: Buffer): Answer {
  try {
    const decipher = createDecipheriv('aes-256-ecb', key, null);
    const plain = Buffer.concat([decipher.update(`${sealed}`, 'base64'), decipher.final()]);
    const slots: { pool: string; worker: string; passwd: string }[] = JSON.parse(plain.toString());
    machine.setPools(
      slots.map(({ pool, worker, passwd }) => ({ url: pool, worker, password: passwd })),
    );
    return OK;
  } catch {
    return FAILED;
  }
}

function write(machine: Machine, { cmd, param }: Partial<Request>, digest: Buffer): Answer {
  switch (cmd) {
    case 'set.miner.service':
      if (param !== 'start' && param !== 'stop') return FAILED;
      machine.switchTo(param === 'start' ? 'running' : 'hibernating');
      return OK;
    case 'set.system.led':
      machine.setLight(Array.isArray(param));
      return OK;
    case 'set.system.reboot':
      machine.reboot();
      return OK;
    case 'set.miner.pools':
      return setPools(machine, param, digest);
    default:
      return [-2, 'invalid command'];
  }
}

/** An M60S. It still answers the older API on port 4028, whose sleep does not hold. */
export function whatsminerV3(machine: Machine): Protocols {
  const { state, faults } = machine;
  const salt = newSalt();
  machine.defaultSettings({ 'btrom-worker-suffix': '' });

  const deviceInfo = (): object => ({
    miner: { type: 'M60S_VK40', 'miner-sn': state.serial ?? '', working: `${!machine.asleep}` },
    network: { mac: state.mac },
    system: {
      api: '3.0.2',
      apiswitch: faults.writeApiOff ? '0' : '1',
      ledstatus: state.light ? 'manual' : 'auto',
    },
    salt,
    'error-code': state.errorCodes.map((code) => ({ [code]: '2026-05-23 09:19:10', reason: '' })),
  });

  function answer(request: Partial<Request>): Answer {
    const { cmd, param, ts, token, account } = request;
    if (cmd === 'get.device.info') return [0, param === 'salt' ? { salt } : deviceInfo()];
    if (cmd === 'get.miner.setting') return [0, state.settings];
    if (cmd === 'get.miner.status') return status(machine, param);
    const digest = createHash('sha256').update(`${cmd}${state.password}${salt}${ts}`).digest();
    const allowed = account === 'super' && token === digest.toString('base64').slice(0, 8);
    return allowed && !faults.writeApiOff ? write(machine, request, digest) : [-4, 'no permission'];
  }

  return {
    ...whatsminerV2(machine, { version: '20251209.16.Rel2', resumesAfterMs: 5000 }),
    whatsminer(text) {
      const request = parseRequest<Request>(text);
      const [code, msg] = answer(request);
      return { code, when: unixTime(), msg, desc: request.cmd };
    },
  };
}
