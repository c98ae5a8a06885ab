import { SECOND } from '@rigdeck/contract';
import { endTimedHolds } from '../commands/holds/timed-holds';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { fireDueRules, resumeRulesFrom } from './firing';
import { serveSchedules } from './routes';

export function installSchedules(api: Api, ctx: Context): void {
  serveSchedules(api, ctx);

  ctx.jobs.afterClockSetBack('rule times', () => resumeRulesFrom(ctx.db, ctx.clock.now()));
  ctx.jobs.every(SECOND, 'rules and timed holds', async () => {
    if (!ctx.clock.isSteady()) return;
    const now = ctx.clock.now();
    // In this order, since a rule that fell due during a hold decides the mode after it.
    await fireDueRules(ctx, now);
    await endTimedHolds(ctx, now);
  });
}
