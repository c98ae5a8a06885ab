import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import {
  AGENT_PROTOCOL,
  CLAIM_CODE_LENGTH,
  commandTypeSchema,
  CROCKFORD_ALPHABET,
  limits,
  proceedPayloadSchemas,
  REPORT_INTERVAL_MS,
  type AgentFrame,
  type AgentFrameOf,
  type ListedMachine,
  type Report,
  type ServerFrame,
} from '@rigdeck/contract';
import { WebSocket } from 'ws';

type FrameOf<T extends ServerFrame['type']> = Extract<ServerFrame, { type: T }>;

/** `obey` carries a command out, `ignore` never acks, `hang` gives no result, `fail` refuses. */
export type CommandPolicy = 'obey' | 'ignore' | 'hang' | 'fail';

export interface FakeAgentOptions {
  /** The server's https address. */
  url: string;
  ca: string;
  machines: (Pick<ListedMachine, 'serial'> & Partial<ListedMachine>)[];
  /** More fields for its hello. */
  hello?: Partial<AgentFrameOf<'hello'>>;
  /** False leaves all reporting to calls of `report`. */
  reportsByItself?: boolean;
  now?: () => Date;
  onFrame?: (frame: ServerFrame) => void;
}

export const randomSerial = (): string => randomBytes(8).toString('hex').toUpperCase();

const randomClaimCode = (): string =>
  Array.from({ length: CLAIM_CODE_LENGTH }, () => CROCKFORD_ALPHABET[randomInt(32)]).join('');

const healthy = {
  hashrateThs: 100,
  expectedHashrateThs: 100,
  tempsC: [60, 62, 61],
  fanRpm: [4800, 4900],
  powerW: 3250,
  uptimeS: 3600,
  mode: 'running',
  errorCodes: [],
} satisfies Partial<Report>;

/** An agent with no miners behind it. It speaks the real frames and does as it is told. */
export class FakeAgent {
  readonly secret = randomBytes(32).toString('base64url');
  claimCode = randomClaimCode();
  claimed = false;
  policy: CommandPolicy = 'obey';
  readonly bound = new Set<string>();
  /** Every frame from the server, oldest first. */
  readonly received: ServerFrame[] = [];

  private readonly readings = new Map<string, Partial<Report>>();
  private readonly offered = new Map<string, FrameOf<'command'>>();
  private readonly awaitingStored = new Map<number, (stored: boolean) => void>();
  private socket?: WebSocket;
  private onBound?: () => void;
  private seq = 0;

  constructor(readonly options: FakeAgentOptions) {}

  /** Resolves once the server has answered the hello. */
  async connect(): Promise<this> {
    const { url, ca, reportsByItself = true } = this.options;
    const headers = { authorization: `Bearer ${this.secret}` };
    const socket = (this.socket = new WebSocket(new URL('/agent', url), { ca, headers }));
    await once(socket, 'open');
    const timer = setInterval(() => reportsByItself && void this.report(), REPORT_INTERVAL_MS);
    socket.on('message', (data) => this.handle(JSON.parse(data.toString()) as ServerFrame));
    socket.on('error', () => socket.terminate());
    this.sayHello();
    await new Promise<void>((resolve, reject) => {
      this.onBound = resolve;
      socket.once('close', (code, reason) => {
        clearInterval(timer);
        if (this.socket === socket) this.awaitingStored.forEach((settle) => settle(false));
        reject(new Error(`closed with ${code} ${reason.toString()}`));
      });
    });
    return this;
  }

  async disconnect(): Promise<void> {
    if (!this.socket || this.socket.readyState === WebSocket.CLOSED) return;
    this.socket.terminate();
    await once(this.socket, 'close');
  }

  sayHello(): void {
    const machines = this.options.machines.map((machine) => ({
      model: 'Antminer S19',
      capabilities: commandTypeSchema.options,
      ...machine,
    }));
    this.send({
      type: 'hello',
      protocol: AGENT_PROTOCOL,
      claimCode: this.claimCode,
      machines,
      ...this.options.hello,
    });
  }

  send(frame: AgentFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }

  framesOf<T extends ServerFrame['type']>(type: T): FrameOf<T>[] {
    return this.received.filter((frame): frame is FrameOf<T> => frame.type === type);
  }

  /** Changes what a machine reports from now on. */
  set(serial: string, reading: Partial<Report>): void {
    this.readings.set(serial, { ...this.readings.get(serial), ...reading });
  }

  modeOf(serial: string): Report['mode'] {
    return this.readings.get(serial)?.mode ?? healthy.mode;
  }

  readingOf(serial: string): Report {
    const reading = { ...healthy, ...this.readings.get(serial) };
    const asleep = reading.mode === 'hibernating' && { hashrateThs: 0, powerW: 20 };
    return { ...reading, ...asleep, serial, ts: this.now() };
  }

  /** Reports these machines, by default all bound ones. Resolves with whether all were stored. */
  async report(serials: string[] = [...this.bound]): Promise<boolean> {
    const frames: Promise<boolean>[] = [];
    for (let from = 0; from < serials.length; from += limits.reportsPerFrame) {
      const some = serials.slice(from, from + limits.reportsPerFrame);
      frames.push(this.sendReports(some.map((serial) => this.readingOf(serial))));
    }
    return (await Promise.all(frames)).every(Boolean);
  }

  sendReports(
    reports: unknown[],
    extra?: { backfill?: boolean; sentAt?: string },
  ): Promise<boolean> {
    if (this.socket?.readyState !== WebSocket.OPEN) return Promise.resolve(false);
    const seq = ++this.seq;
    this.send({ type: 'reports', seq, reports, sentAt: this.now(), ...extra });
    return new Promise((resolve) => this.awaitingStored.set(seq, resolve));
  }

  private now(): string {
    return (this.options.now?.() ?? new Date()).toISOString();
  }

  private handle(frame: ServerFrame): void {
    this.received.push(frame);
    this.options.onFrame?.(frame);
    switch (frame.type) {
      case 'bound':
        this.onBound?.();
        return this.rebind(frame.serials, [...this.bound], frame.claimed);
      case 'boundChange':
        return this.rebind(frame.added, frame.removed, frame.claimed);
      case 'stored':
      case 'busy':
        this.awaitingStored.get(frame.seq)?.(frame.type === 'stored');
        return void this.awaitingStored.delete(frame.seq);
      case 'command':
        this.offered.set(frame.id, frame);
        return this.policy === 'ignore' ? undefined : this.send({ type: 'ack', id: frame.id });
      case 'proceed':
        return this.carryOut(frame);
    }
  }

  private rebind(added: string[], removed: string[], claimed: boolean): void {
    removed.forEach((serial) => this.bound.delete(serial));
    added.forEach((serial) => this.bound.add(serial));
    if (this.claimed && !claimed) {
      this.claimCode = randomClaimCode();
      this.sayHello();
    }
    this.claimed = claimed;
    if (this.options.reportsByItself !== false) void this.report(added);
  }

  private carryOut({ id, payload }: FrameOf<'proceed'>): void {
    const command = this.offered.get(id);
    if (!command || this.policy === 'hang') return;
    if (this.policy === 'fail')
      return this.send({ type: 'result', id, ok: false, error: 'refused' });
    const { serial, commandType } = command;
    if (commandType === 'setMode') this.set(serial, proceedPayloadSchemas.setMode.parse(payload));
    if (commandType === 'restart') this.set(serial, { uptimeS: 0 });
    if (commandType === 'setPools') {
      const pools = proceedPayloadSchemas.setPools
        .parse(payload)
        .pools.map(({ url, worker }) => ({ url, worker }));
      this.set(serial, { pool: pools[0], pools });
    }
    void this.report([serial]);
    this.send({ type: 'result', id, ok: true });
  }
}
