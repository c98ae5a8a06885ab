import { expect, it } from 'vitest';
import type { HttpClient } from './http';
import { withTokenLogin } from './token-login';

function lockedPages(password: string) {
  const pages = { logins: 0, token: 'first' };
  const client: HttpClient = async ({ path, json, authorization }) => {
    const reply = { challenge: '', body: JSON.stringify({ token: pages.token }) };
    if (path !== '/unlock') {
      return { ...reply, status: authorization === `Bearer ${pages.token}` ? 200 : 401 };
    }
    pages.logins += 1;
    return { ...reply, status: json === 'admin' ? 200 : 403 };
  };
  const web = withTokenLogin(client, { path: '/unlock', json: password, tokenPrefix: 'Bearer ' });
  return { pages, get: async () => (await web({ path: '/summary' })).status };
}

it('logs in once for many requests, and again when the token has lapsed', async () => {
  const { pages, get } = lockedPages('admin');
  expect([...(await Promise.all([get(), get()])), await get()]).toEqual([200, 200, 200]);
  pages.token = 'second';
  expect([await get(), pages.logins]).toEqual([200, 2]);
});

it('names a wrong password', async () => {
  await expect(lockedPages('wrong').get()).rejects.toThrow('wrong_password');
});
