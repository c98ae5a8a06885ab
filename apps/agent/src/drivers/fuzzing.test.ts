import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { reportSchema } from '@rigdeck/contract';
import type { Replies } from '@rigdeck/simulator';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { reportIn } from './avalon/report';
import type { MinerAddress } from './driver';
import { parseCgminerReply } from './parsing/cgminer-reply';
import { recognise } from './recognise';
import { answering, writeContext } from './testing/miners';
import { handWritten } from './testing/replies';
import { cgminerClient } from './transport/cgminer';
import { GarbledReply, orNothing } from './transport/connection';
import { httpClient } from './transport/http';
import { askV3 } from './whatsminer/v3-client';

const SEED = 4028;
const pool = { url: 'stratum+tcp://pool.example.com:3333', worker: 'owner', password: 'x' };

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom<unknown>(-1, 1e308, '1e999', 'NaN', '\0\ud800', 'x'.repeat(5000), [[]], {
    toString: 1,
  }),
);

/** The same reply, with any part of it swapped for something else or repeated far too often. */
function withWrongTypes(value: unknown): fc.Arbitrary<unknown> {
  let kept: fc.Arbitrary<unknown> = fc.constant(value);
  if (Array.isArray(value)) {
    const items = fc.tuple(...value.map(withWrongTypes));
    kept = fc.oneof(
      items,
      items.map((list) => Array(100).fill(list).flat()),
    );
  } else if (typeof value === 'object' && value) {
    const fields = Object.entries(value).map(([key, inner]) => [key, withWrongTypes(inner)]);
    kept = fc.record(Object.fromEntries(fields));
  }
  return fc.oneof({ arbitrary: kept, weight: 6 }, { arbitrary: oddValue, weight: 1 });
}

function damaged(reply: unknown): fc.Arbitrary<string> {
  const whole = JSON.stringify(reply);
  return fc.oneof(
    { arbitrary: withWrongTypes(reply).map((value) => JSON.stringify(value)), weight: 8 },
    { arbitrary: fc.nat(whole.length).map((length) => whole.slice(0, length)), weight: 1 },
    { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
  );
}

// `orNothing` lets through any error that is not a MinerError.
it.each<[string, Replies]>(Object.entries(handWritten))(
  'gives a valid report or a MinerError for damaged replies of %s',
  async (_, replies) => {
    const served = { ...replies };
    const address = await answering(served);
    const sound = await recognise(address);
    const damage = Object.entries(replies).map(([key, reply]) => [key, damaged(reply)]);
    let readings = 0;
    await fc.assert(
      fc.asyncProperty(fc.record(Object.fromEntries(damage)), async (changed) => {
        Object.assign(served, changed);
        await orNothing(recognise(address));
        await orNothing(sound.identify());
        const { pools } = sound.controls;
        if (pools) await orNothing(pools.write([pool], writeContext()).then(pools.read));
        const reading = await orNothing(sound.read());
        if (!reading) return;
        readings += 1;
        reportSchema.parse({ ...reading, serial: 'FUZZED01', ts: new Date().toJSON() });
      }),
      { seed: SEED, numRuns: 40 },
    );
    expect(readings).toBeGreaterThan(0);
  },
);

// A parser that went back over its input would need minutes for these, and time the test out.
it.each(['\\"', '[', '} ', ', ', '"error_code":[', 'a[', 'aa', 'POOL=0|', ',a'])(
  'gets through half a megabyte of %j',
  (piece) => {
    const huge = piece.repeat(500_000 / piece.length);
    expect(parseCgminerReply(`{"a":"${huge}`)).toBeUndefined();
    expect(parseCgminerReply(`{${huge}`)).toBeUndefined();
    expect(reportIn(parseCgminerReply(`STATUS=S|STATS=0,MM ID0=${huge}`) ?? {})).toBeUndefined();
  },
);

async function endless(pour: (socket: Socket) => void): Promise<MinerAddress> {
  const server = createServer((socket) => {
    socket.on('error', () => socket.destroy()).resume();
    socket.write('HTTP/1.1 200 OK\r\n\r\n');
    const timer = setInterval(pour, 2, socket);
    socket.on('close', () => clearInterval(timer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;
  return { host: '127.0.0.1', ports: { http: port, cgminer: port, whatsminer: port } };
}

const everyTransport = (address: MinerAddress, timeoutMs: number) => [
  () => httpClient(address)({ path: '/', timeoutMs }),
  () => cgminerClient(address)('stats', { timeoutMs }),
  () => askV3(address, {}, { timeoutMs }),
];

it('hangs up on a flood', async () => {
  const address = await endless((socket) => socket.write('x'.repeat(200_000)));
  for (const ask of everyTransport(address, 30_000))
    await expect(ask()).rejects.toThrow(GarbledReply);
  await expect(recognise(address)).rejects.toThrow('unknown_firmware');
});

it('hangs up on a trickle', async () => {
  const address = await endless((socket) => socket.write('x'));
  await Promise.all(
    everyTransport(address, 1000).map((ask) => expect(ask()).rejects.toThrow('unreachable')),
  );
});
