import { once } from 'node:events';
import { AGENT_PROTOCOL, SECOND, type AgentFrame, type ServerFrame } from '@rigdeck/contract';
import type { FakeAgent } from '@rigdeck/simulator';
import { WebSocket } from 'ws';
import type { CommandFrame } from '../../apps/agent/src/switching/command-runner';
import type { World } from './world';

const commandFrames = ['command', 'proceed', 'drop', 'ask'];

/** A real socket to the server, behind a network that does everything wrong. */
export class Link {
  onFrame: (frame: CommandFrame) => void = () => {};
  onHandover = () => {};
  processId?: string;
  private handovers?: number;
  private socket?: WebSocket;
  /** Frames that got through. They reach the server once its clock has caught up. */
  private arrived: AgentFrame[] = [];
  private stalledUntil = 0;
  private cutUntil = 0;
  private unansweredReports = 0;

  constructor(
    private readonly world: World,
    /** The agent whose identity and machines this link takes over. */
    private readonly enrolled: FakeAgent,
  ) {}

  get awaitsServer() {
    return this.isOpen && this.unansweredReports > 0;
  }

  /** The link of a second process with the same secret. */
  copy() {
    return new Link(this.world, this.enrolled);
  }

  send(frame: AgentFrame) {
    if (this.isOpen) this.carry(() => this.arrived.push(frame));
  }

  /** Holds every frame, often past a command's expiry, and then lets them all go. */
  stall() {
    this.stalledUntil = this.now + this.world.between(20, 130) * SECOND;
  }

  /** Frames that are on their way may still turn up later, until another process has had the link. */
  cut(forMs: number) {
    this.socket?.terminate();
    this.cutUntil = Math.max(this.cutUntil, this.now + forMs);
  }

  async flush() {
    if (this.now < this.cutUntil) return;
    if (!this.isOpen) await this.connect();
    if (!this.isOpen) return;
    for (const frame of this.arrived.splice(0)) {
      if (frame.type === 'reports') this.unansweredReports += 1;
      this.socket!.send(JSON.stringify(frame));
    }
  }

  /** Resolves when each end has read what the other had sent. */
  async roundTrip() {
    if (this.isOpen) await this.untilAnswered('pong', (socket) => socket.ping());
  }

  private get now() {
    return this.world.timeline.now;
  }

  private get isOpen() {
    return this.socket?.readyState === WebSocket.OPEN;
  }

  private async connect() {
    const { url, ca, machines } = this.enrolled.options;
    const headers = { authorization: `Bearer ${this.enrolled.secret}` };
    const socket = (this.socket = new WebSocket(new URL('/agent', url), { ca, headers }));
    this.unansweredReports = 0;
    await once(socket, 'open');
    socket.on('error', () => socket.terminate());
    socket.on('message', (data) => this.receive(JSON.parse(data.toString()) as ServerFrame));
    const hello = JSON.stringify({
      type: 'hello',
      protocol: AGENT_PROTOCOL,
      machines,
      processId: this.processId,
    });
    await this.untilAnswered('bound', () => socket.send(hello));
  }

  private untilAnswered(event: 'pong' | 'bound', ask: (socket: WebSocket) => void) {
    const socket = this.socket!;
    return new Promise<void>((resolve) => {
      const end = () => resolve(void socket.off(event, end).off('close', end));
      ask(socket.on(event, end).on('close', end));
    });
  }

  private receive(frame: ServerFrame) {
    if (frame.type === 'error') throw new Error(`The server refused a frame: ${frame.message}`);
    if (frame.type === 'bound') this.socket!.emit('bound');
    if (frame.type === 'welcome' && frame.handovers !== this.handovers) {
      this.handovers = frame.handovers;
      this.arrived = [];
      this.onHandover();
    }
    if (frame.type === 'stored' || frame.type === 'busy') this.unansweredReports -= 1;
    if (commandFrames.includes(frame.type)) this.carry(() => this.onFrame(frame as CommandFrame));
  }

  private carry(deliver: () => void) {
    const { world, handovers } = this;
    if (world.strikes('frame dropped', 0.015)) return;
    const lateMs = () => world.pick([3, 12, 30, 100]) * world.between(0.5, 1) * SECOND;
    const delaysMs = [world.strikes('frame delayed', 0.05) ? lateMs() : 0];
    if (world.strikes('frame duplicated', 0.1)) delaysMs.push(world.pick([0, lateMs()]));
    for (const delayMs of delaysMs) {
      world.timeline.after(
        Math.max(delayMs, this.stalledUntil - this.now),
        () => handovers === this.handovers && deliver(),
      );
    }
  }
}
