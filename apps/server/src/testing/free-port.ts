import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

/**
 * A TCP port that stays this process's own, also while nothing listens on it. It lies below the range
 * that the kernel hands out, and holding the UDP port of the same number keeps other tests off it.
 */
export async function freePort(): Promise<number> {
  const port = randomInt(10_000, 32_000);
  const reservation = createSocket('udp4').unref();
  const probe = createServer();
  try {
    await once(reservation.bind(port, '127.0.0.1'), 'listening');
    await once(probe.listen(port, '127.0.0.1'), 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch {
    reservation.close();
    return freePort();
  }
}
