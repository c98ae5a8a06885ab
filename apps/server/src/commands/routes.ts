import { commandApi, HOUR, SECOND } from '@rigdeck/contract';
import { requireOwnMachine } from '../machines/owned';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { notFound } from '../platform/http/api-error';
import { listBatches, readBatch, sendBatch, stopBatch } from './batches/send';
import { cancelCommand } from './cancel';
import { resendWhenReachable } from './agents/resend';
import { inCommandTransaction } from './store/transaction';
import { AnswerInbox } from './agents/inbox';
import { sendCommand } from './send';
import { dropOldCommands, sendDueWaves, sweepLapsed } from './send-waves';
import { readCommands, readHistory } from './view';
import { readWaveSettings, saveWaveSettings } from './store/waves';

export function installCommands(api: Api, ctx: Context): void {
  const { db, jobs } = ctx;

  api.serve(commandApi.send, ({ caller, params, body }) =>
    sendCommand(ctx, caller, params.id, body),
  );

  api.serve(commandApi.list, async ({ caller, params, query }) => {
    await requireOwnMachine(db, caller.userId, params.id);
    return readHistory(db, params.id, query.after);
  });

  api.serve(commandApi.read, async ({ caller, params }) => {
    const [command] = await readCommands(db, caller.userId, [params.commandId]);
    if (command?.machineId !== params.id) throw notFound();
    return command;
  });

  api.serve(commandApi.cancel, ({ caller, params }) =>
    cancelCommand(ctx, caller.userId, params.id, params.commandId),
  );

  api.serve(commandApi.sendBatch, ({ caller, body }) => sendBatch(ctx, caller, body));
  api.serve(commandApi.listBatches, ({ caller, query }) =>
    listBatches(db, caller.userId, query.after),
  );
  api.serve(commandApi.readBatch, ({ caller, params }) => readBatch(db, caller.userId, params.id));
  api.serve(commandApi.stopBatch, ({ caller, params }) => stopBatch(ctx, caller.userId, params.id));

  api.serve(commandApi.readWaves, ({ caller }) => readWaveSettings(db, caller.userId));
  api.serve(commandApi.saveWaves, async ({ caller: { userId }, body }) => {
    const settings = { ...(await readWaveSettings(db, userId)), ...body };
    await inCommandTransaction(ctx, [userId], (tx) => saveWaveSettings(tx, userId, settings));
    return settings;
  });

  const inbox = new AnswerInbox(ctx);
  // A result that waited out a database outage counts before its command's deadline does.
  jobs.every(SECOND, 'lapsed commands', async () => (await inbox.flush()) && sweepLapsed(ctx));
  resendWhenReachable(ctx);
  jobs.every(SECOND / 4, 'waves', () => sendDueWaves(ctx));
  jobs.retention(HOUR, 'old commands', () => dropOldCommands(ctx));
}
