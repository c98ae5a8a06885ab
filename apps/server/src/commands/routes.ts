import { commandApi } from '@rigdeck/contract';
import { requireOwnMachine } from '../machines/owned';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { notFound } from '../platform/http/api-error';
import { restoreBatch, sendBatch } from './batches/send';
import { stopBatch } from './batches/stop';
import { listBatches, readBatch } from './batches/view';
import { cancelCommand } from './cancel';
import { sendCommand } from './send';
import { readCommands, readHistory } from './view';
import { readWaveSettings, saveWaveSettings } from './waves';

export function serveCommands(api: Api, ctx: Context): void {
  const { db } = ctx;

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

  api.serve(commandApi.sendBatch, ({ caller, body, locale }) =>
    sendBatch(ctx, caller, body, locale),
  );
  api.serve(commandApi.restoreBatch, ({ caller, params, body }) =>
    restoreBatch(ctx, caller, params.id, body.id),
  );
  api.serve(commandApi.listBatches, ({ caller, query }) =>
    listBatches(db, caller.userId, query.after),
  );
  api.serve(commandApi.readBatch, ({ caller, params }) => readBatch(db, caller.userId, params.id));
  api.serve(commandApi.stopBatch, ({ caller, params }) => stopBatch(ctx, caller.userId, params.id));

  api.serve(commandApi.readWaves, ({ caller }) => readWaveSettings(db, caller.userId));
  api.serve(commandApi.saveWaves, ({ caller, body }) => saveWaveSettings(ctx, caller.userId, body));
}
