import { alertApi, machineApi, noticeApi, SECOND, type Report } from '@rigdeck/contract';
import { readFrame } from '../../telemetry/arrival';
import { KnownMachines } from '../../telemetry/known-machines';
import { Partitions } from '../../telemetry/partitions';
import { recordReports } from '../../telemetry/record';
import { newFleet, newUser, startTestServer, until } from '../../testing';
import type { StandIn, StandInOptions } from '../../testing/stand-in';
import { sendDueNotices } from '../notices/send-notices';

export type WatchedFleet = Awaited<ReturnType<typeof newWatchedFleet>>;

/** A new account with one site, whose machines have not reported yet. */
export async function newWatchedFleet(
  server: StandIn,
  machines: Parameters<typeof newFleet>[2] = 1,
) {
  const user = await newUser(server);
  const fleet = await newFleet(server, user, machines);
  const { agent } = fleet;
  const set = (reading: Partial<Report>) =>
    fleet.machines.forEach(({ serial }) => agent.set(serial, reading));
  const isLinked = async () => (await user.call(machineApi.listAgents)).items[0]!.connected;
  return {
    ...fleet,
    user,
    set,
    alerts: async () => (await user.call(alertApi.list)).items,
    activeCount: async () => (await user.call(machineApi.list)).totals!.activeAlertCount,
    read: () => user.call(machineApi.read, { params: fleet.machine }),
    /** Oldest first. */
    async notices() {
      await server.advance(0);
      return (await user.call(noticeApi.listPushes)).items.reverse();
    },
    acknowledge: (only = {}) =>
      user.call(alertApi.acknowledgeAll, {
        body: { upTo: server.clock.now().toISOString(), ...only },
      }),
    /** Over the agent's socket, every 30 s. */
    async reports(reading: Partial<Report> = {}, spanMs = 1) {
      set(reading);
      for (let spent = 0; spent < spanMs; spent += 30 * SECOND) {
        server.clock.jump(30 * SECOND);
        await agent.report();
      }
    },
    async setLink(wanted: boolean) {
      await (wanted ? agent.connect() : agent.disconnect());
      await until(async () => (await isLinked()) === wanted);
    },
  };
}

/** For tests that play hours: a server whose jobs are stopped, and whose reports skip the socket. */
export async function startSteppedServer(options?: StandInOptions) {
  const server = await startTestServer(options);
  const { ctx, clock } = server;
  clock.freeze();
  await server.advance(0);
  const partitions = Partitions.ofRawReadings();
  const known = new KnownMachines(ctx);
  await ctx.jobs.stop();
  return {
    server,
    /** What a restart does to the rules. */
    loseMemoryOf: ({ machines }: WatchedFleet) => known.forget(machines.map(({ id }) => id)),
    /** Moves the clock, stores a report of each machine, and sends what is due. */
    async step(spanMs: number, fleets: WatchedFleet[], silentIds = new Set<string>()) {
      clock.jump(spanMs);
      const now = clock.now();
      const deliveries = fleets.flatMap(({ agent, agentId, machines }) => {
        const heard = machines.filter(({ id }) => !silentIds.has(id));
        const reports = heard.map(({ serial }) => agent.readingOf(serial));
        const { arrivals } = readFrame(
          { type: 'reports', seq: 0, reports, sentAt: now.toISOString() },
          +now,
          0,
        );
        return arrivals.map((arrival, at) => ({ ...arrival, agentId, machineId: heard[at]!.id }));
      });
      await partitions.ensure(ctx.db, [+now]);
      await recordReports(ctx, known, deliveries);
      await sendDueNotices(ctx);
    },
  };
}
