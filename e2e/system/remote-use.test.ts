import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer, request } from 'node:https';
import { join } from 'node:path';
import { authApi } from '@rigdeck/contract';
import { generate } from 'selfsigned';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { databaseEnv } from '../../apps/server/src/testing';
import { ApiClient } from '../../apps/server/src/testing/client';
import { freePort } from '../../apps/server/src/testing/free-port';
import { doMainJob } from './main-job';
import { cleanUp, newHost, register, scratchFolder } from './programs';
import './resolve-test-names.js';

afterAll(cleanUp);

const NAME = 'rigs.example.test';
const CLIENT_IN_BERLIN = '141.20.1.1';

/** Ends TLS under its own certificate, and verifies the server's on the way in. */
async function startProxy(port, upstream) {
  const altNames = [{ type: 2, value: NAME }];
  const pems = await generate([{ name: 'commonName', value: NAME }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
  const forward = ({ method, url, headers }) =>
    request(upstream.url + url, {
      method,
      ca: upstream.ca,
      servername: 'localhost',
      headers: { ...headers, 'x-forwarded-for': CLIENT_IN_BERLIN },
    });
  const proxy = createServer({ key: pems.private, cert: pems.cert }, (incoming, outgoing) => {
    const inner = forward(incoming).on('error', () => outgoing.destroy());
    inner.on('response', (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
    );
    incoming.pipe(inner);
  });
  proxy.on('upgrade', (incoming, outer) => {
    const onUpgrade = (reply, inner, head) => {
      const headers = Object.entries(reply.headers).map((pair) => pair.join(': '));
      outer.write(['HTTP/1.1 101 Switching Protocols', ...headers, '', ''].join('\r\n'));
      outer.write(head);
      for (const [from, to] of [
        [inner, outer],
        [outer, inner],
      ]) {
        from.on('error', () => to.destroy()).pipe(to);
      }
    };
    forward(incoming)
      .on('upgrade', onUpgrade)
      .on('error', () => outer.destroy())
      .end();
  });
  await once(proxy.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return pems.cert;
}

test('the main job works under a public name, behind a TLS proxy', async () => {
  const port = await freePort();
  const url = `https://${NAME}:${port}`;
  const host = await newHost({
    ...(await databaseEnv()),
    RIGDECK_PUBLIC_URL: url,
    RIGDECK_TRUSTED_PROXIES: '127.0.0.1',
  });
  expect((await host.serve()).output()).toContain(`${url}/app/`);
  const ca = await startProxy(port, { url: host.url, ca: await readFile(host.caFile) });
  const caFile = join(await scratchFolder(), 'proxy.pem');
  await writeFile(caFile, ca);

  const owner = await register(host, new ApiClient(url, ca));
  const [session] = (await owner.call(authApi.listSessions)).items;
  expect(session).toMatchObject({ ipCity: 'Berlin', ipCountry: 'DE' });
  const env = { NODE_OPTIONS: `--import ${new URL('resolve-test-names.js', import.meta.url)}` };
  await doMainJob(owner, { url, caFile }, { env });
});
