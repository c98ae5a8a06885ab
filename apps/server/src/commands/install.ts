import { HOUR, SECOND } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { AnswerInbox } from './agents/inbox';
import { resendWhenReachable } from './agents/resend';
import { placeInterruptedBatches } from './batches/place';
import { finishInterruptedStops } from './batches/stop';
import { mendCommandTimes } from './clock-set-back';
import { endOverdueCommands } from './deadlines';
import { guardAgainstHeat } from './holds/heat-guard';
import { answerWakes, checkSleepers } from './holds/put-back';
import { dropOldCommands } from './retention';
import { serveCommands } from './routes';
import { sendDueWaves } from './waves';

export function installCommands(api: Api, ctx: Context): void {
  const { jobs } = ctx;
  serveCommands(api, ctx);

  jobs.afterClockSetBack('command times', (setBackMs) => mendCommandTimes(ctx, setBackMs));
  const inbox = new AnswerInbox(ctx);
  // A result that waited out a database outage counts before its command's deadline does.
  jobs.every(
    SECOND,
    'overdue commands',
    async () => (await inbox.flush()) && endOverdueCommands(ctx),
  );
  jobs.every(15 * SECOND, 'interrupted batches', async () => {
    await finishInterruptedStops(ctx);
    await placeInterruptedBatches(ctx);
  });
  resendWhenReachable(ctx);
  jobs.every(SECOND / 4, 'waves', () => sendDueWaves(ctx));
  jobs.retention(HOUR, 'old commands', () => dropOldCommands(ctx));

  jobs.every(SECOND, 'machines that woke', () => answerWakes(ctx));
  jobs.every(2 * SECOND, 'machines to put to sleep', () => checkSleepers(ctx));
  jobs.every(2 * SECOND, 'heat guard', () => guardAgainstHeat(ctx));
}
