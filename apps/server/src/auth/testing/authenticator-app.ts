import { execFileSync } from 'node:child_process';
import { authenticatorApi, SECOND } from '@rigdeck/contract';
import { findProgram } from '../../../../../scripts/programs.js';
import type { ApiClient } from '../../testing/client';
import type { StandIn } from '../../testing/stand-in';

const oathtool = findProgram('oathtool');
export const lacksOathtool = !oathtool && !process.env.CI;

/** oathtool as the owner's app. Each call moves the server's clock on to the next code. */
export function authenticatorApp(server: StandIn, key: string) {
  return (offsetS = 0) => {
    server.clock.jump(30 * SECOND);
    const nowS = Math.floor(server.clock.now().getTime() / SECOND) + offsetS;
    return execFileSync(oathtool!, ['--totp', '--base32', `--now=@${nowS}`, key])
      .toString()
      .trim();
  };
}

export async function startEnrolment(server: StandIn, client: ApiClient) {
  const { uri } = await client.call(authenticatorApi.start);
  const key = new URL(uri).searchParams.get('secret')!;
  return { uri, key, nextCode: authenticatorApp(server, key) };
}

export async function enrol(server: StandIn, client: ApiClient) {
  const app = await startEnrolment(server, client);
  const body = { code: app.nextCode() };
  return {
    ...app,
    firstCode: body.code,
    ...(await client.call(authenticatorApi.confirm, { body })),
  };
}
