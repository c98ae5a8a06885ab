import { historyApi, ratedPowerApi } from '@rigdeck/contract';
import { requireOwnMachine } from '../machines/owned';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { fleetHistory, machineHistory } from './history';
import { saveRatedPower } from '../machines/rated-power';

export function serveTelemetry(api: Api, ctx: Context): void {
  api.serve(historyApi.machine, async ({ caller, params }) => {
    await requireOwnMachine(ctx.db, caller.userId, params.id);
    return machineHistory(ctx, params.id);
  });
  api.serve(historyApi.fleet, ({ caller }) => fleetHistory(ctx, caller.userId));
  api.serve(ratedPowerApi.save, ({ caller, body }) => saveRatedPower(ctx.db, caller.userId, body));
}
