import { expect, test } from '@jest/globals';
import {
  addressPoolName,
  beginsWithAddress,
  completedUrl,
  draftOf,
  draftOfReported,
  inputOf,
  poolTemplates,
  urlProblem,
} from './pool-draft';

const url = 'stratum+tcp://pool.example.com:3333';

test('a saved password is kept only while its URL stays', () => {
  const draft = draftOf({ url, worker: 'me', hasPassword: true });
  const changes = [{ url: ` ${url}\n` }, { url: `${url}4` }, { password: 'new' }];
  expect(changes.map((change) => inputOf({ ...draft, ...change }).password)).toEqual([
    undefined,
    '',
    'new',
  ]);
});

test('only a bare host and port is offered a scheme', () => {
  const typed = [' pool.example.com:3333 ', 'pool.example.com', 'http://pool:80', url];
  expect(typed.map(completedUrl)).toEqual([url, null, null, null]);
});

test('every template is a valid URL', () => {
  expect(poolTemplates.filter((template) => urlProblem(template.url, 'en'))).toEqual([]);
});

test('a pool that pays to an address is known on any port, and so is a worker that has one', () => {
  expect(['stratum+tcp://Solo.ckpool.org:443', url, ''].map(addressPoolName)).toEqual([
    'Solo CKPool',
    undefined,
    undefined,
  ]);
  const workers = [
    `bc1${'q'.repeat(39)}.{serial}`,
    `1${'A'.repeat(33)}`,
    'account.rig',
    'bc1qshort',
  ];
  expect(workers.map(beginsWithAddress)).toEqual([true, true, false, false]);
});

test('a reported URL becomes one that the form takes', () => {
  for (const reported of ['pool.example.com:3333', `${url}/#xnsub`]) {
    expect(draftOfReported({ url: reported, worker: 'me' }).url).toBe(url);
  }
});
