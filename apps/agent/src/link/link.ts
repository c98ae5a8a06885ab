import { randomUUID } from 'node:crypto';
import {
  type AgentFrameOf,
  CLAIM_CODE_LENGTH,
  type DriverNotes,
  type ListedMachine,
  MINUTE,
  type OwnTrouble,
  type RememberedMachine,
  SECOND,
  type ServerFrame,
} from '@rigdeck/contract';
import manifest from '../../package.json' with { type: 'json' };
import { coalesced, type Cancel, type Clock } from '../platform/clock';
import { randomCode } from '../platform/random-code';
import type { CommandFrame } from '../switching/command-runner';
import { Connection, type ServerAccess } from './connection';
import { helloFrames } from './frames';
import type { LinkProblem } from './link-problems';
import { Outbox } from './outbox';

const CLAIM_CODE_LIFE_MS = 30 * MINUTE;
const GATHER_CHANGES_MS = 2 * SECOND;

export type LinkState = 'connecting' | 'connected' | LinkProblem;

export interface LinkOptions {
  access: ServerAccess;
  clock: Clock;
  /** What was bound when the agent last ran. It holds until the server says otherwise. */
  bound: Iterable<string>;
  listMachines(): ListedMachine[];
  notesOf(serial: string): DriverNotes;
  onRemembered(machines: RememberedMachine[]): void;
  trouble(): OwnTrouble | undefined;
  /** Another process with this agent's secret has had the link since this one last did. */
  onHandover(): void;
  onBound(serials: ReadonlySet<string>): void;
  onCommand(frame: CommandFrame): void;
  /** The state, the claim code or what the server knows of the list may have changed. */
  onChange(): void;
  log(message: string): void;
}

/** The conversation with the server: who the agent is, what it lists, and what is bound. */
export class Link {
  state: LinkState = 'connecting';
  /** Only while the agent belongs to nobody. */
  claimCode?: string;
  readonly outbox: Outbox;
  readonly helloChanged: () => void;
  private readonly connection: Connection;
  private bound: Set<string>;
  private readonly processId = randomUUID();
  private handovers?: number;
  /** Bound machines whose notes this connection has carried. */
  private notesSent = new Set<string>();
  private remembered: RememberedMachine[] = [];
  private lastHello?: string;
  private cancelRenewal?: Cancel;

  constructor(private readonly options: LinkOptions) {
    const { access, clock } = options;
    this.bound = new Set(options.bound);
    this.outbox = new Outbox(clock);
    this.outbox.setBound(this.bound);
    this.helloChanged = coalesced(clock, GATHER_CHANGES_MS, () => this.sayHello());
    this.connection = new Connection(access, clock, {
      opened: () => this.sayHello(),
      received: (frame) => this.receive(frame),
      closed: (problem) => {
        this.lastHello = undefined;
        this.notesSent.clear();
        this.remembered = [];
        this.outbox.disconnect();
        this.state = problem;
        options.onChange();
      },
    });
    this.setClaimed(this.bound.size > 0);
  }

  start(): void {
    this.connection.start();
  }

  stop(): Promise<void> {
    return this.connection.stop();
  }

  send(frame: AgentFrameOf<'ack' | 'result'>): void {
    if (frame.type === 'ack') this.connection.send(JSON.stringify(frame));
    else this.outbox.result(frame);
  }

  sendNotes(serial: string): void {
    const notes = this.options.notesOf(serial);
    if (Object.keys(notes).length === 0) return;
    this.connection.send(JSON.stringify({ type: 'notes', serial, notes }));
  }

  private sayHello(): void {
    if (!this.connection.isOpen) return;
    const frames = helloFrames(this.options.listMachines(), {
      claimCode: this.claimCode,
      version: manifest.version,
      processId: this.processId,
      trouble: this.options.trouble(),
    });
    const hello = frames.join();
    if (hello === this.lastHello) return;
    this.lastHello = hello;
    for (const frame of frames) this.connection.send(frame);
  }

  private receive(frame: ServerFrame): void {
    switch (frame.type) {
      case 'welcome':
        if (frame.handovers !== this.handovers) this.options.onHandover();
        this.handovers = frame.handovers;
        return;
      case 'remembered':
        return void this.remembered.push(...frame.machines);
      case 'bound':
        this.bound = new Set(frame.serials);
        return this.applyBinding(frame.claimed);
      case 'boundChange':
        // One that is added while bound was unbound meanwhile, and starts afresh for its new owner.
        for (const serial of [...frame.removed, ...frame.added]) {
          this.bound.delete(serial);
          this.notesSent.delete(serial);
        }
        this.outbox.setBound(this.bound);
        this.options.onBound(this.bound);
        for (const serial of frame.added) this.bound.add(serial);
        return this.applyBinding(frame.claimed);
      case 'stored':
        return this.outbox.stored(frame.seq);
      case 'busy':
        return this.outbox.notStored(frame.seq);
      case 'error':
        this.outbox.refused();
        return this.options.log(`The server refused something: ${JSON.stringify(frame.message)}`);
      default:
        // Even before `bound`, a result must find its way back.
        this.outbox.connect(this.connection);
        return this.options.onCommand(frame);
    }
  }

  private applyBinding(claimed: boolean): void {
    this.state = 'connected';
    if (this.remembered.length > 0) this.options.onRemembered(this.remembered.splice(0));
    this.outbox.setBound(this.bound);
    this.outbox.connect(this.connection);
    this.options.onBound(this.bound);
    for (const serial of this.bound) if (!this.notesSent.has(serial)) this.sendNotes(serial);
    this.notesSent = new Set(this.bound);
    const wasReleased = !claimed && !this.claimCode;
    this.setClaimed(claimed);
    // A new code is shown with the answer to its hello, when the server knows it.
    if (!wasReleased) this.options.onChange();
  }

  private setClaimed(claimed: boolean): void {
    if (!claimed) return this.claimCode ? undefined : this.renewCode();
    this.cancelRenewal?.();
    this.claimCode = undefined;
  }

  private renewCode(): void {
    this.claimCode = randomCode(CLAIM_CODE_LENGTH);
    this.cancelRenewal = this.options.clock.after(CLAIM_CODE_LIFE_MS, () => this.renewCode());
    this.sayHello();
  }
}
