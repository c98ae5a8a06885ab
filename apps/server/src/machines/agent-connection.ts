import {
  type AgentFrame,
  type AgentFrameOf,
  agentFrameSchema,
  COPIED_AGENT_CLOSE_CODE,
  limits,
  type ListedMachine,
  listedMachineSchema,
  type ServerFrame,
} from '@rigdeck/contract';
import type { RawData, WebSocket } from 'ws';
import { describeBreach, type AgentLink } from '../platform/agent-links';
import type { Context } from '../platform/context';
import { forgetIfUnclaimed } from './agents';
import { handOver } from './copied-agents';
import { findAgent, recordHello } from './hello';
import type { LinkState } from './link-state';
import { sendRemembered } from './remembered';

const MAX_UNSENT_BYTES = 8 * limits.messageBytes;
const TRY_AGAIN_LATER = 1013;

function parseFrame(data: RawData): AgentFrame | string {
  try {
    const { data: frame, error } = agentFrameSchema.safeParse(JSON.parse(data.toString()));
    return frame ?? describeBreach(error);
  } catch {
    return 'A frame is one JSON object.';
  }
}

/** One agent's socket: its hello, its list of bound machines, and the passing on of its frames. */
export class AgentConnection implements AgentLink {
  agentId = '';
  userId: string | null = null;
  machineIds = new Map<string, string>();
  readonly openedAt = Date.now();

  /** An agent that names no process is older than that frame. */
  private takesRemembered = false;
  private heardAt = performance.now();
  private listedSoFar: ListedMachine[] = [];
  private work = Promise.resolve();
  private unfinishedSteps = 0;

  constructor(
    private readonly ctx: Context,
    private readonly linkState: LinkState,
    private readonly socket: WebSocket,
    private readonly secretHash: string,
    /** Whether there is room for this agent while it belongs to nobody. */
    private readonly admitUnclaimed: () => boolean,
  ) {
    socket.on('message', (data) => this.receive(parseFrame(data)));
    for (const event of ['message', 'ping', 'pong'])
      socket.on(event, () => (this.heardAt = performance.now()));
    socket.on('close', () => this.inTurn(() => this.leave()));
  }

  send(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.close();
    else this.socket.send(JSON.stringify(frame));
  }

  close(): void {
    this.socket.terminate();
  }

  /** Tells the agent what changed in its binding. */
  refresh(): void {
    this.inTurn(async () => {
      const before = { userId: this.userId, machineIds: this.machineIds };
      const added = await this.readBinding();
      if (this.takesRemembered && added.length > 0) await sendRemembered(this.ctx, this, added);
      const removed = [...before.machineIds.keys()].filter((each) => !this.machineIds.has(each));
      if (added.length + removed.length === 0 && before.userId === this.userId) return;
      this.send({ type: 'boundChange', added, removed, claimed: this.userId !== null });
      this.ctx.agents.emit('rebound', this);
    });
  }

  /** Resolves once the steps that were under way have ended. */
  idle(): Promise<void> {
    return this.work;
  }

  private receive(frame: AgentFrame | string): void {
    if (typeof frame === 'string') this.send({ type: 'error', message: frame });
    else if (frame.type === 'hello') this.inTurn(() => this.greet(frame));
    else if (this.unfinishedSteps > 0) this.inTurn(() => this.passOn(frame));
    else this.passOn(frame);
  }

  private passOn(frame: Exclude<AgentFrame, { type: 'hello' }>): void {
    if (this.agentId) this.ctx.agents.emit(frame.type, this, frame as never);
    else this.send({ type: 'error', message: 'The first frame is hello.' });
  }

  // The socket is paused meanwhile, so frames keep their order and cannot pile up in memory.
  private inTurn(step: () => unknown): void {
    this.unfinishedSteps += 1;
    this.socket.pause();
    this.work = this.work.then(async () => {
      try {
        await step();
      } catch (err) {
        this.ctx.log.warn({ err }, 'dropped an agent link');
        this.close();
      }
      if (--this.unfinishedSteps === 0) this.socket.resume();
    });
  }

  private async greet({ machines, more, ...hello }: AgentFrameOf<'hello'>): Promise<void> {
    const checked = machines.map((machine) => listedMachineSchema.safeParse(machine));
    const firstBad = checked.findIndex(({ error }) => error);
    const error = checked[firstBad]?.error;
    if (error) {
      const message = `machines[${firstBad}] was dropped. ${describeBreach(error)}`;
      this.send({ type: 'error', message });
    }
    const listed = this.listedSoFar.concat(checked.flatMap(({ data }) => data ?? []));
    this.listedSoFar = [];
    if (listed.length > limits.machinesPerAgent) {
      const message = `An agent lists at most ${limits.machinesPerAgent} machines.`;
      return this.send({ type: 'error', message });
    }
    const known = await findAgent(this.ctx, this.secretHash);
    if (!known?.user_id && !this.admitUnclaimed()) {
      return this.socket.close(TRY_AGAIN_LATER, 'Too many unclaimed agents.');
    }
    if (more) return void (this.listedSoFar = listed);

    const isFirst = this.agentId === '';
    const { processId = '' } = hello;
    const isHandover = known && known.process_id !== processId;
    // A later hello of a link that another process has taken since.
    if (isHandover && !isFirst) return this.close();
    const handovers = isHandover
      ? await handOver(this.ctx, known.id, processId)
      : (known?.handovers ?? 0);
    if (handovers === null) {
      return this.socket.close(COPIED_AGENT_CLOSE_CODE, 'A copy of this agent is connected.');
    }
    if (isFirst && processId) this.send({ type: 'welcome', handovers });
    const agentId = await recordHello(this.ctx, this.secretHash, known, {
      ...hello,
      machines: listed,
    });
    if (agentId !== this.agentId) this.register(agentId);
    const added = await this.readBinding();
    this.takesRemembered = processId !== '';
    if (this.takesRemembered && added.length > 0) {
      const knownToIt = new Set(isFirst ? listed.map(({ serial }) => serial) : []);
      await sendRemembered(
        this.ctx,
        this,
        added.filter((serial) => !knownToIt.has(serial)),
      );
    }
    this.send({ type: 'bound', serials: [...this.machineIds.keys()], claimed: !!this.userId });
    this.ctx.agents.emit(isFirst ? 'opened' : 'rebound', this);
  }

  private register(agentId: string): void {
    const { byAgentId } = this.ctx.agents;
    byAgentId.delete(this.agentId);
    byAgentId.get(agentId)?.close();
    byAgentId.set(agentId, this);
    this.agentId = agentId;
    this.linkState.changed(agentId);
  }

  /** Gives the serials that are new to this link. One that was unbound and bound again is new. */
  private async readBinding(): Promise<string[]> {
    const before = this.machineIds;
    const rows = await this.ctx.db
      .selectFrom('agents')
      .leftJoin('machines', 'machines.agent_id', 'agents.id')
      .select(['agents.user_id', 'machines.serial', 'machines.id'])
      .where('agents.id', '=', this.agentId)
      .execute();
    this.userId = rows[0]?.user_id ?? null;
    this.machineIds = new Map(
      rows.flatMap(({ serial, id }) => (serial && id ? [[serial, id]] : [])),
    );
    return [...this.machineIds].flatMap(([serial, id]) =>
      before.get(serial) === id ? [] : serial,
    );
  }

  private async leave(): Promise<void> {
    if (!this.agentId) return;
    const { agents } = this.ctx;
    const wasReplaced = agents.byAgentId.get(this.agentId) !== this;
    if (!wasReplaced) {
      agents.byAgentId.delete(this.agentId);
      this.linkState.changed(this.agentId, performance.now() - this.heardAt);
    }
    agents.emit('closed', this);
    if (!wasReplaced && !this.userId) await forgetIfUnclaimed(this.ctx, this.agentId);
  }
}
