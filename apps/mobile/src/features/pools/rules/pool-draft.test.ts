import { expect, test } from '@jest/globals';
import { completedUrl, draftOf, inputOf, poolTemplates, urlProblem } from './pool-draft';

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
