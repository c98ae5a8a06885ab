import { historyApi, ratedPowerApi } from '@rigdeck/contract';
import { saveRatedPower } from '../machines/rated-power';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { fleetHistory } from './history/fleet-history';
import { machineHistory } from './history/machine-history';

export function serveTelemetry(api: Api, ctx: Context): void {
  api.serve(historyApi.machine, ({ caller, params, query }) =>
    machineHistory(ctx, caller.userId, params.id, query.range),
  );
  api.serve(historyApi.fleet, ({ caller: { userId }, query: { agentId, range } }) =>
    fleetHistory(ctx, { userId, agentId }, range),
  );
  api.serve(ratedPowerApi.save, ({ caller, body }) => saveRatedPower(ctx.db, caller.userId, body));
}
