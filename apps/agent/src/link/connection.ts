import {
  COPIED_AGENT_CLOSE_CODE,
  limits,
  SECOND,
  type ServerFrame,
  serverFrameSchema,
} from '@rigdeck/contract';
import WebSocket from 'ws';
import { every, type Cancel, type Clock } from '../platform/clock';
import { linkProblemOf, type LinkProblem } from './link-problems';
import type { Wire } from './outbox';

const PING_EVERY_MS = 15 * SECOND;
const FIRST_RETRY_MS = SECOND;
const SLOWEST_RETRY_MS = 30 * SECOND;
/** A connection that ends sooner counts as one more failure. */
const STEADY_AFTER_MS = 10 * SECOND;

export interface ServerAccess {
  url: URL;
  /** When given, the only authority that is trusted. */
  ca?: string;
  secret: string;
}

export interface ConnectionEvents {
  opened(): void;
  received(frame: ServerFrame): void;
  closed(problem: LinkProblem): void;
}

/** One verified socket to the server, opened again whenever it fails or falls silent. */
export class Connection implements Wire {
  private socket?: WebSocket;
  private failures = 0;
  private cancelRetry?: Cancel;
  private isStopped = false;

  constructor(
    private readonly access: ServerAccess,
    private readonly clock: Clock,
    private readonly events: ConnectionEvents,
  ) {}

  get isOpen(): boolean {
    return this.socket?.readyState === WebSocket.OPEN;
  }

  send(text: string): void {
    if (this.isOpen) this.socket?.send(text);
  }

  unsentBytes(): number {
    return this.socket?.bufferedAmount ?? 0;
  }

  start(): void {
    if (this.isStopped) return;
    const { url, ca, secret } = this.access;
    const socket = new WebSocket(url, {
      ca,
      minVersion: 'TLSv1.2',
      // Stated, so that NODE_TLS_REJECT_UNAUTHORIZED cannot turn it off.
      rejectUnauthorized: true,
      headers: { authorization: `Bearer ${secret}` },
      handshakeTimeout: PING_EVERY_MS,
      maxPayload: limits.messageBytes,
      perMessageDeflate: false,
    });
    this.socket = socket;
    let problem: LinkProblem = 'unreachable';
    let openedAt = Infinity;
    let wasHeard = true;
    let stopPinging: Cancel | undefined;
    socket.on('open', () => {
      openedAt = this.clock.monotonicMs();
      stopPinging = every(this.clock, PING_EVERY_MS, () => {
        if (wasHeard) socket.ping();
        else socket.terminate();
        wasHeard = false;
      });
      this.events.opened();
    });
    socket.on('pong', () => (wasHeard = true));
    socket.on('message', (data: Buffer) => {
      wasHeard = true;
      const frame = parseFrame(data.toString());
      if (frame) this.events.received(frame);
    });
    socket.on('error', (error) => (problem = linkProblemOf(error)));
    socket.on('close', (code) => {
      stopPinging?.();
      if (this.isStopped) return;
      if (this.clock.monotonicMs() - openedAt > STEADY_AFTER_MS) this.failures = 0;
      const longestMs = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, SLOWEST_RETRY_MS);
      this.cancelRetry = this.clock.after(longestMs * (0.25 + 0.75 * Math.random()), () =>
        this.start(),
      );
      this.events.closed(code === COPIED_AGENT_CLOSE_CODE ? 'copied' : problem);
    });
  }

  /** Lets what was sent leave first, but does not wait long for a dead peer. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelRetry?.();
    const { socket } = this;
    if (!socket || socket.readyState === WebSocket.CLOSED) return;
    const closed = new Promise((resolve) => socket.once('close', resolve));
    this.clock.after(SECOND, () => socket.terminate());
    socket.close(1001);
    await closed;
  }
}

/** A frame that this version does not know is skipped, so that servers can add some. */
function parseFrame(text: string): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
