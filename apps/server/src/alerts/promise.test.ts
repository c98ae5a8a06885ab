// Random trouble against the promise as an owner would state it: new critical trouble is told
// within 30 s, and nothing else is. The statement shares no code with the rules.
import { MINUTE, SECOND } from '@rigdeck/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { onPostgres } from '../testing';
import { checkSilence } from './offline';
import { newWatchedFleet, startSteppedServer } from './testing/watched-fleet';

const STEP_MS = 15 * SECOND;
/** Side by side, these make three days of one machine. */
const [ACCOUNTS, NAMES, STEPS] = [16, ['Ash', 'Birch', 'Cedar'], 360];

const ownPool = { url: 'pool.example:3333', worker: 'owner.rig' };
const happening = fc.oneof(
  { weight: 150, arbitrary: fc.constant({}) },
  { weight: 5, arbitrary: fc.record({ tempC: fc.constantFrom(60, 60, 82, 84, 85, 89, 90, 104) }) },
  { weight: 3, arbitrary: fc.record({ codes: fc.subarray(['fans', 'PS:1', 'temp']) }) },
  { weight: 2, arbitrary: fc.constant({ codes: [] }) },
  { weight: 2, arbitrary: fc.record({ worker: fc.constantFrom('owner.rig', 'one.x', 'two.x') }) },
  { weight: 1, arbitrary: fc.record({ silentSteps: fc.constantFrom(2, 8, 50) }) },
  { weight: 2, arbitrary: fc.constant({ acknowledges: true }) },
  { weight: 2, arbitrary: fc.constant({ restarts: true }) },
);

/** What the owner knows of one kind of trouble on one machine, and when they are owed a notice. */
class Knowledge {
  known = null;
  owedSince = null;

  see({ degrees = 0, details = [], isTrouble, isFine, endsAfterMs }, now, gapMs) {
    const { known } = this;
    if (known && gapMs > 10 * MINUTE) known.wasGone = true;
    if (known && (!isFine || gapMs >= MINUTE)) known.fineSince = null;
    if (known && isFine) {
      known.fineSince ??= now;
      known.wasGone ||= now - known.fineSince >= MINUTE;
      if (now - known.fineSince >= endsAfterMs) this.known = null;
    }
    if (!isTrouble) return;

    const isWorse =
      known && (degrees >= known.told + 5 || details.some((each) => !known.details.includes(each)));
    const isNew = !known || (known.acknowledged && (isWorse || known.wasGone));
    if (isNew) this.known = { details: [], highest: 0 };
    if (isNew || isWorse) [this.known.told, this.owedSince] = [degrees, this.owedSince ?? now];
    this.known.highest = Math.max(this.known.highest, degrees);
    this.known.details = [...new Set([...this.known.details, ...details])];
    this.known.wasGone = false;
  }

  hear() {
    this.owedSince = null;
    if (this.known) this.known.told = this.known.highest;
  }
}

function troublesOf({ tempC, codes, worker }) {
  const isForeign = worker !== ownPool.worker;
  const endsAfterMs = 5 * MINUTE;
  return {
    overTemp: { degrees: tempC, isTrouble: tempC >= 85, isFine: tempC <= 82, endsAfterMs },
    hardwareFault: {
      details: codes,
      isTrouble: codes.length > 0,
      isFine: !codes.length,
      endsAfterMs,
    },
    poolChanged: { details: [worker], isTrouble: isForeign, isFine: !isForeign, endsAfterMs: 0 },
  };
}

// Once is enough, and PostgreSQL plays it in half the time.
test.runIf(onPostgres)(
  'new critical trouble is told within 30 s, and known trouble never again',
  { timeout: 5 * MINUTE },
  async () => {
    const { server, step, loseMemoryOf } = await startSteppedServer();
    const fleets = [];
    for (let count = 0; count < ACCOUNTS; count++) {
      fleets.push(
        await newWatchedFleet(
          server,
          NAMES.map((name) => ({ name })),
        ),
      );
      fleets.at(-1).set({ pool: ownPool });
    }
    await step(STEP_MS, fleets);
    const machines = fleets.flatMap((fleet) =>
      fleet.machines.map((machine, at) => ({
        ...machine,
        fleet,
        name: NAMES[at],
        state: { tempC: 60, codes: [], worker: ownPool.worker },
        lastStep: -1,
        silentUntil: 0,
        knowledge: {
          overTemp: new Knowledge(),
          hardwareFault: new Knowledge(),
          poolChanged: new Knowledge(),
        },
      })),
    );
    const happenings = fc.sample(happening, {
      seed: 1,
      numRuns: STEPS * machines.length,
      unbiased: true,
    });
    let told = 0;

    for (let at = 0; at < STEPS; at++) {
      const now = at * STEP_MS;
      const silent = new Set();
      for (const machine of machines) {
        const { silentSteps, acknowledges, restarts, ...change } = happenings.pop();
        Object.assign(machine.state, change);
        if (silentSteps && machine.lastStep === at - 1) machine.silentUntil = at + silentSteps;
        if (at < machine.silentUntil) silent.add(machine.id);
        if (restarts) loseMemoryOf(machine.fleet);
        if (!acknowledges) continue;
        await machine.fleet.acknowledge();
        for (const { knowledge } of machines.filter(({ fleet }) => fleet === machine.fleet)) {
          for (const { known } of Object.values(knowledge)) if (known) known.acknowledged = true;
        }
      }
      for (const machine of machines.filter(({ id }) => !silent.has(id))) {
        const { tempC, codes, worker } = machine.state;
        machine.fleet.agent.set(machine.serial, {
          tempsC: [tempC],
          errorCodes: codes,
          pool: { ...ownPool, worker },
        });
        for (const [type, trouble] of Object.entries(troublesOf(machine.state))) {
          machine.knowledge[type].see(trouble, now, (at - machine.lastStep) * STEP_MS);
        }
        machine.lastStep = at;
      }

      await step(STEP_MS, fleets, silent);
      if (at % 8 === 0) await checkSilence(server.ctx);

      const notices = await server.ctx.db.deleteFrom('pushes').returningAll().execute();
      for (const { name, fleet, knowledge } of machines) {
        for (const [type, owner] of Object.entries(knowledge)) {
          const where = `${type} of ${name} in account ${fleets.indexOf(fleet)} at step ${at}`;
          for (const notice of notices) {
            if (notice.user_id !== fleet.user.userId || notice.data.type !== type) continue;
            if (!JSON.stringify(notice).includes(name)) continue;
            expect(owner.owedSince, `told again: ${where}`).not.toBeNull();
            owner.hear();
            told += 1;
          }
          if (now - (owner.owedSince ?? now) >= 30 * SECOND) expect.fail(`not told: ${where}`);
        }
      }
    }
    expect(told).toBeGreaterThan(300);
  },
);
