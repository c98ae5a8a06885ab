import { FROZEN_FIRMWARE_CODE, MINUTE, REPORT_INTERVAL_MS, serialPattern } from '@rigdeck/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { recognise } from '../drivers/recognise';
import { answering } from '../drivers/testing/miners';
import { ownHost, scratchDataFolder, someFigures, startMiner } from '../testing/fixtures';
import { ManualClock } from '../testing/manual-clock';
import { Fleet } from './fleet';
import { AddressList, entriesOf } from './address-list';
import { Roster } from './roster';

const ZERO_MAC = '00:00:00:00:00:00';

const at = ({ host, ports }, details = {}) =>
  entriesOf(host, {
    httpPort: ports.http,
    cgminerPort: ports.cgminer,
    whatsminerPort: ports.whatsminer,
    ...details,
  });

/** A fleet that has polled once, with everything that it found bound. */
async function watching(entries, { folder, hangsOn = '' } = {}) {
  const clock = new ManualClock();
  folder ??= await scratchDataFolder();
  const roster = await Roster.open(folder);
  onTestFinished(roster.save);
  const reports = [];
  const asked = [];
  const fleet = new Fleet({
    clock,
    roster,
    async recognise(address) {
      asked.push(address.host);
      if (address.host === hangsOn) await new Promise(() => {});
      return clock.watch(await clock.watch(recognise)(address));
    },
    onReport: (serial, figures) => reports.push({ serial, at: clock.monotonicMs(), ...figures }),
    onListChange: () => {},
    log: () => {},
  });
  fleet.watch(new AddressList().add(entries));
  await clock.advance(1000);
  const ids = () => fleet.list().map(({ serial }) => serial);
  fleet.setBound(new Set(ids()));
  const nextRound = async (ms = REPORT_INTERVAL_MS) => {
    reports.length = 0;
    await clock.advance(ms);
    return reports;
  };
  return { fleet, roster, folder, asked, ids, nextRound };
}

test('reports at once after binding and then every 15 s, while a dead miner hangs', async () => {
  const miner = await startMiner({ family: 'antminer' });
  const { fleet, nextRound } = await watching(
    [...entriesOf('127.0.0.9'), ...at(miner, { name: 'Garage' })],
    { hangsOn: '127.0.0.9' },
  );
  expect((await nextRound(45_000)).map((report) => report.at)).toEqual([
    1100, 15_000, 30_000, 45_000,
  ]);
  expect(fleet.list()).toMatchObject([
    {
      serial: miner.state.serial,
      name: 'Garage',
      poolSlots: 3,
      capabilities: ['setMode', 'locate', 'restart', 'setPools'],
    },
  ]);
  fleet.setBound(new Set());
  expect(await nextRound()).toEqual([]);
  expect(fleet.target(miner.state.serial)).toBeUndefined();
});

test.each([
  ['no serial', { family: 'bitaxe' }],
  ['a serial of 33 characters', { family: 'whatsminer-v3' }],
  ['a placeholder', { family: 'antminer', state: { serial: '00000000000000000' } }],
])('a miner with %s is known by its MAC', async (_, options) => {
  const miner = await startMiner({
    ...options,
    state: { ...options.state, mac: '02:ab:cd:00:11:22' },
  });
  expect((await watching(at(miner))).ids()).toEqual(['02ABCD001122']);
});

test('an id does not change when a serial appears', async () => {
  const miner = await startMiner({ family: 'antminer', state: { serial: null } });
  const { ids, nextRound } = await watching(at(miner));
  const [id] = ids();
  miner.state.serial = 'NOWITHASONE123';
  expect((await nextRound()).at(-1).serial).toBe(id);
  expect(ids()).toEqual([id]);
});

test('two miners with an all-zero MAC stay two machines, watched only, across a restart', async () => {
  const start = (powerW) => startMiner({ family: 'bitaxe', state: { mac: ZERO_MAC, powerW } });
  const entries = [...at(await start(11)), ...at(await start(22))];
  const wattsById = async ({ nextRound }) =>
    Object.fromEntries(
      (await nextRound()).map(({ serial, powerW }) => [serial, Math.round(powerW)]),
    );
  const first = await watching(entries);
  const watchOnly = {
    serial: expect.stringMatching(serialPattern),
    capabilities: [],
    limitation: 'no_identity',
  };
  expect(first.fleet.list()).toMatchObject([watchOnly, watchOnly]);
  expect(first.fleet.target(first.ids()[0]).isSameMachine({ serial: null, mac: ZERO_MAC })).toBe(
    false,
  );
  const before = await wattsById(first);
  expect(Object.values(before).sort()).toEqual([11, 22]);
  await first.roster.save();
  expect(await wattsById(await watching(entries, first))).toEqual(before);
});

test('two miners that share a serial stay two machines', async () => {
  const start = () => startMiner({ family: 'antminer', state: { serial: 'CLONEDSERIAL01' } });
  const { ids } = await watching([...at(await start()), ...at(await start())]);
  expect(new Set(ids()).size).toBe(2);
});

test("two miners that swap addresses are never reported under each other's serial", async () => {
  const a = await startMiner({
    family: 'antminer',
    state: { serial: 'MINERAAAA1', hashrateThs: 50 },
  });
  const b = await startMiner({
    family: 'antminer',
    state: { serial: 'MINERBBBB2', hashrateThs: 200 },
  });
  const { fleet, nextRound } = await watching([...at(a), ...at(b)]);
  await nextRound();
  const stateOfA = { ...a.state };
  Object.assign(a.state, b.state);
  Object.assign(b.state, stateOfA);
  const seen = (await nextRound()).map(
    ({ serial, hashrateThs }) => `${serial} ${hashrateThs > 100}`,
  );
  expect(new Set(seen)).toEqual(new Set(['MINERAAAA1 false', 'MINERBBBB2 true']));
  expect((await fleet.target('MINERAAAA1').miner.identify()).serial).toBe('MINERAAAA1');
});

test.runIf(process.platform === 'linux')(
  'a miner that moves within a range keeps its id',
  async () => {
    const miner = await startMiner({ family: 'bitaxe', host: '127.0.5.2' });
    const { fleet, ids, asked, nextRound } = await watching(at({ ...miner, host: '127.0.5.2-4' }));
    const [id] = ids();
    await miner.stop();
    expect(await nextRound()).toEqual([]);
    await startMiner({
      family: 'bitaxe',
      host: '127.0.5.4',
      ports: { http: miner.ports.http },
      state: miner.state,
    });
    expect((await nextRound(MINUTE)).at(-1).serial).toBe(id);
    expect(fleet.rows()).toMatchObject([{ address: `127.0.5.4:${miner.ports.http}` }]);
    expect(new Set(asked)).toEqual(new Set(['127.0.5.2', '127.0.5.3', '127.0.5.4']));
  },
);

test('a bound miner that is down stays listed, gets no report, and is noticed on its return', async () => {
  const miner = await startMiner({ family: 'bitaxe', host: ownHost() });
  const first = await watching(at(miner));
  await first.roster.save();
  await miner.stop();
  const { fleet, nextRound } = await watching(at(miner), first);
  expect(await nextRound(20 * MINUTE)).toEqual([]);
  expect(fleet.list()).toEqual(first.fleet.list());
  expect(fleet.rows()).toMatchObject([{ problem: 'unreachable' }]);
  await startMiner({ ...miner, family: 'bitaxe' });
  expect(await nextRound()).toHaveLength(1);
});

test('a bound miner whose address has left the list is not said to give no answer', async () => {
  const { fleet } = await watching(at(await startMiner({ family: 'bitaxe' })));
  fleet.watch(new AddressList());
  expect(fleet.rows()).toMatchObject([{ machine: { bound: true }, problem: 'no_address' }]);
});

test('a miner that hides its model in its sleep keeps it', async () => {
  const replies = {
    'tcp status': { Msg: { mineroff: 'false' } },
    'tcp get_miner_info': { Msg: { mac: '02:00:00:00:00:01' } },
    'tcp devdetails': { DEVDETAILS: [{ Model: 'M30S' }] },
  };
  const { fleet, nextRound } = await watching(at(await answering(replies)));
  Object.assign(replies, { 'tcp status': { Msg: { mineroff: 'true' } }, 'tcp devdetails': {} });
  expect((await nextRound()).at(-1).mode).toBe('hibernating');
  expect(fleet.list()).toMatchObject([{ model: 'M30S' }]);
});

test('recognises a miner again after a firmware change', async () => {
  const miner = await startMiner({ family: 'bitaxe', host: ownHost() });
  const { fleet, ids, nextRound } = await watching(at(miner));
  const [id] = ids();
  await nextRound();
  await miner.stop();
  const state = { mac: miner.state.mac, bootedAt: Date.now() };
  await startMiner({ ...miner, family: 'nerdqaxe', state });
  await nextRound(2 * REPORT_INTERVAL_MS);
  expect(fleet.list()).toMatchObject([
    { serial: id, capabilities: ['setMode', 'restart', 'setPools'] },
  ]);
});

test('a miner whose password changes is not taken for a new machine', async () => {
  const miner = await startMiner({ family: 'antminer' });
  const { fleet, ids, nextRound } = await watching(at(miner));
  miner.state.password = 'changed';
  await nextRound(20 * MINUTE);
  expect(ids()).toEqual([miner.state.serial]);
  expect(fleet.rows()).toMatchObject([{ problem: 'wrong_password' }]);
  fleet.watch(new AddressList().add(at(miner, { password: 'changed' })));
  expect(await nextRound(1000)).toMatchObject([{ serial: miner.state.serial }]);
});

test('a miner that was bound while locked keeps its id once the password is right', async () => {
  const miner = await startMiner({ family: 'antminer', state: { password: 'changed' } });
  const { fleet, ids, nextRound } = await watching(at(miner));
  const [id] = ids();
  expect(fleet.list()).toMatchObject([{ capabilities: [], limitation: 'wrong_password' }]);
  fleet.watch(new AddressList().add(at(miner, { password: 'changed' })));
  await nextRound();
  expect(fleet.list()).toMatchObject([
    { serial: id, capabilities: expect.arrayContaining(['setMode']) },
  ]);
});

test('a miner listed under two addresses is one machine', async () => {
  const miner = await startMiner({ family: 'bitaxe' });
  const twin = await startMiner({ family: 'bitaxe', state: miner.state });
  const { fleet, nextRound } = await watching([...at(miner), ...at(twin)]);
  await nextRound();
  expect(await nextRound()).toHaveLength(1);
  expect(fleet.rows().map(({ problem }) => problem)).toEqual([undefined, 'duplicate']);
});

test('calls firmware frozen after five minutes of one hashrate with no share', async () => {
  const miner = await startMiner({ family: 'bitaxe', faults: { frozen: true } });
  const { nextRound } = await watching(at(miner));
  expect((await nextRound(4.9 * MINUTE)).flatMap(({ errorCodes }) => errorCodes)).toEqual([]);
  expect((await nextRound()).at(-1).errorCodes).toEqual([FROZEN_FIRMWARE_CODE]);
  miner.state.mode = 'hibernating';
  expect((await nextRound(6 * MINUTE)).flatMap(({ errorCodes }) => errorCodes)).toEqual([]);
});

test('a frozen miner with a full list of faults still gives a valid report', async () => {
  const miner = await startMiner({ family: 'antminer' });
  const { fleet, nextRound } = await watching(at(miner));
  const reports = await nextRound(0);
  const errorCodes = Array.from({ length: 64 }, (_, code) => `${code}`);
  const reading = { ...someFigures, errorCodes, sharesAccepted: 1 };
  for (const beganAt of [MINUTE, 7 * MINUTE]) fleet.report(miner.state.serial, reading, beganAt);
  expect(reports.at(-1).errorCodes).toEqual([FROZEN_FIRMWARE_CODE, ...errorCodes.slice(0, 63)]);
});

test('a poll begun before a write is not reported after the confirming report', async () => {
  const miner = await startMiner({ family: 'antminer' });
  const { fleet, nextRound } = await watching(at(miner));
  const reports = await nextRound(0);
  const reading = { ...someFigures, sharesAccepted: 1 };
  fleet.report(miner.state.serial, { ...reading, mode: 'hibernating' }, 900);
  fleet.report(miner.state.serial, reading, 800);
  expect(reports.map(({ mode }) => mode)).toEqual(['hibernating']);
});

test('a miner whose web server dies is watched for as long as its uptime shows that it is the same', async () => {
  const miner = await startMiner({ family: 'antminer' });
  const { fleet, ids, nextRound } = await watching(at(miner));
  const roundOfUptime = () => {
    miner.state.bootedAt -= REPORT_INTERVAL_MS;
    return nextRound();
  };
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
  await nextRound();
  miner.faults.downPort = 'http';
  await roundOfUptime();
  expect(await roundOfUptime()).toMatchObject([{ serial: miner.state.serial, mode: 'running' }]);
  expect(fleet.list()).toMatchObject([{ capabilities: [], limitation: 'web_server_down' }]);

  miner.state.bootedAt = Date.now();
  expect(await nextRound(11 * MINUTE)).toEqual([]);
  expect([ids(), fleet.rows()]).toMatchObject([
    [miner.state.serial],
    [{ problem: 'web_server_down' }],
  ]);
});

test('a miner that was bound while its web server was down keeps its id once that is back', async () => {
  const miner = await startMiner({ family: 'antminer', faults: { downPort: 'http' } });
  const { fleet, ids, nextRound } = await watching(at(miner));
  const [serial] = ids();
  miner.faults.downPort = undefined;
  await nextRound(2 * REPORT_INTERVAL_MS);
  expect(fleet.list()).toMatchObject([
    { serial, capabilities: expect.arrayContaining(['setMode']) },
  ]);
});
