import { expect, test } from '@jest/globals';
import { payeesOf, putBackGroups } from './foreign-pools';
import { countProfileUses } from './profile-use';

const pool = (worker, url = 'stratum+tcp://pool.example.com:3333') => ({ url, worker });
const backup = pool('me', 'stratum+tcp://backup.example.com:3333');
const profile = { id: 'main', pools: [pool('me.{serial}'), backup] };
const machine = (id, rest) => ({
  id,
  serial: id,
  activePoolProfileId: 'main',
  poolSlots: 3,
  ...rest,
});

test('a profile is active where machines report its pools, whatever was applied', () => {
  const machines = [
    machine('SAME', { pools: [pool('me.SAME', 'POOL.example.com:3333'), backup, backup] }),
    machine('BYHAND', { pools: [pool('me.BYHAND'), backup], activePoolProfileId: null }),
    machine('OLDAGENT', { latest: { pool: backup } }),
    machine('SILENT', {}),
    machine('OTHER', { pools: [pool('old.OTHER'), backup] }),
    machine('SWAPPED', { pools: [backup, pool('me.SWAPPED')] }),
    machine('SHORT', { pools: [pool('me.SHORT')] }),
    machine('REDIRECTED', {
      pools: [pool('me.REDIRECTED'), backup],
      latest: { pool: pool('thief') },
    }),
  ];
  expect(countProfileUses(machines, [profile]).get('main')).toEqual({
    activeCount: 3,
    outdatedIds: ['OTHER', 'SWAPPED', 'SHORT', 'REDIRECTED'],
  });
});

test('machines go back to their last profile, or else to the account that each one paid', () => {
  const trusting = (id, worker) =>
    machine(id, { activePoolProfileId: 'deleted', trustedPools: [pool(worker)] });
  const machines = [
    machine('A'),
    trusting('B', 'me.b'),
    trusting('C', 'me.c'),
    trusting('D', 'partner.d'),
  ];
  expect(putBackGroups(machines, [profile])).toMatchObject([
    { machineIds: ['A'], profile },
    { machineIds: ['B', 'C'], pools: [pool('me.{serial}')] },
    { machineIds: ['D'], pools: [pool('partner.d')] },
  ]);
});

test('accepting shows every account in every slot', () => {
  const machines = [
    machine('A', { pools: [pool('new.a')] }),
    machine('B', { pools: [pool('new.b'), pool('thief')] }),
  ];
  expect(payeesOf(machines)).toEqual([pool('new.…'), pool('thief')]);
});
