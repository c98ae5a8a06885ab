import { LIVE_HEARTBEAT_MS, liveCloseCodes, SECOND, type LiveFrame } from '@rigdeck/contract';
import { freshAccessToken, renewAccessToken } from '@/lib/access-token';
import { currentLocale } from '@/lib/i18n';
import { serverOrigin } from '@/lib/server-address';

export const SILENCE_LIMIT_MS = 2.5 * LIVE_HEARTBEAT_MS;
const FIRST_RETRY_MS = SECOND;
const LONGEST_RETRY_MS = 30 * SECOND;

interface SocketListeners {
  onFrame(frame: LiveFrame): void;
  /** The socket closed, fell silent or could not open. Another attempt is already planned. */
  onDown(cause: 'closed' | 'silent'): void;
}

export interface LiveSocket {
  /** Drops the socket or the wait for the next attempt, and connects at once. */
  reconnect(): void;
  close(): void;
}

/** Half of the wait is random, so that phones do not all return to a restarted server at once. */
function retryDelayMs(failures: number): number {
  const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
  return (ceiling * (1 + Math.random())) / 2;
}

/** Keeps one socket to the server open until it is told to close. */
export function openLiveSocket({ onFrame, onDown }: SocketListeners): LiveSocket {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attempt = 0;
  let failures = 0;
  let refusedToken: string | undefined;

  function close(): void {
    attempt += 1;
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function retryLater(cause: 'closed' | 'silent'): void {
    close();
    timer = setTimeout(reconnect, retryDelayMs(failures++));
    onDown(cause);
  }

  function expectFrame(): void {
    clearTimeout(timer);
    timer = setTimeout(() => retryLater('silent'), SILENCE_LIMIT_MS);
  }

  function open(accessToken: string): void {
    const startedAt = Date.now();
    refusedToken = undefined;
    const opened = (socket = new WebSocket(`${serverOrigin()?.replace('https', 'wss')}/live`));
    opened.onopen = () =>
      opened.send(JSON.stringify({ type: 'auth', accessToken, locale: currentLocale() }));
    opened.onmessage = ({ data }) => {
      // A socket that is dropped right after it opens, as a slow phone's is, keeps backing off.
      if (Date.now() - startedAt >= LIVE_HEARTBEAT_MS) failures = 0;
      expectFrame();
      onFrame(JSON.parse(data));
    };
    opened.onclose = ({ code }) => {
      if (code === liveCloseCodes.unauthorized) refusedToken = accessToken;
      retryLater('closed');
    };
    expectFrame();
  }

  function reconnect(): void {
    close();
    const mine = attempt;
    (refusedToken ? renewAccessToken(refusedToken) : freshAccessToken())
      .then((accessToken) => mine === attempt && open(accessToken))
      .catch(() => mine === attempt && retryLater('closed'));
  }

  reconnect();
  return { reconnect, close };
}
