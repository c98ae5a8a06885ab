import { expect, test } from 'vitest';
import { noPoolsSeen, seePools } from './pools';

const nothingChosen = { applied_pools: null, applying_pools: null, unconfirmed_pools: null };
const [own, spare, thief] = ['own', 'spare', 'thief'].map((worker) => ({
  url: 'a.example:1',
  worker,
}));

const foreignAfter = (reports, chosen = nothingChosen) =>
  reports
    .reduce((seen, report) => seePools(chosen, seen, report), noPoolsSeen)
    .foreign.map(({ worker }) => worker);

test.each([
  ['stratum+tcp://main.example:3333', 'owner.rig', false],
  ['MAIN.example:3333#xnsub', 'owner.rig.10x0x0x5', false],
  ['stratum+tcp://backup.example:3333', 'wallet', false],
  ['stratum+tcp://backup.example:3333', 'wallet.s19', false],
  ['stratum+tcp://backup.example:3333', 'wallet2', true],
  ['stratum+tcp://backup.example:3333', 'owner.rig', true],
  ['stratum+tcp://main.example:3333', 'thief.rig', true],
  ['stratum+tcp://main.example:3333', 'DevFee', true],
  ['stratum+tcp://main.example.evil.example:3333', 'owner.rig', true],
])('mining to %s as %s is foreign: %s', (url, worker, isForeign) => {
  const applied_pools = [
    { url: 'stratum+tcp://main.example:3333', worker: 'owner.rig' },
    { url: 'stratum+tcp://backup.example:3333', worker: 'wallet' },
  ];
  expect(foreignAfter([{ pool: { url, worker } }], { ...nothingChosen, applied_pools })).toEqual(
    isForeign ? [worker] : [],
  );
});

test.each([
  ['slots that are first reported later', [{ pool: own }, { pool: own, pools: [own, spare] }], []],
  [
    'first reports with no pools',
    [
      { pool: null, pools: [] },
      { pool: own, pools: [own] },
    ],
    [],
  ],
  [
    'a theft before the slots are known',
    [{ pool: own }, { pool: thief, pools: [thief] }],
    ['thief'],
  ],
  [
    'a theft before a pool was in use',
    [{ pools: [own] }, { pool: thief, pools: [thief] }],
    ['thief'],
  ],
  ['a foreign pool, then no reading', [{ pool: own }, { pool: thief }, {}, {}], ['thief']],
  [
    'slots put back while no pool is in use',
    [{ pool: own, pools: [own] }, { pool: thief, pools: [thief] }, { pools: [own] }],
    [],
  ],
])('after %s', (_, reports, foreign) => {
  expect(foreignAfter(reports)).toEqual(foreign);
});
