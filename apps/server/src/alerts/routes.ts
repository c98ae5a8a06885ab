import { alertApi, trustedPoolApi } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { acknowledgeOne, acknowledgeSelection } from './acknowledge';
import { listLearnedAccounts, markAccountsSeen } from './pool-guard/seen-pools';
import { trustPools } from './pool-guard/trust-pools';
import { readAlertRules, saveAlertRules } from './settings';
import { listAlerts } from './view';

export function serveAlerts(api: Api, ctx: Context): void {
  const { db } = ctx;
  api.serve(alertApi.list, ({ caller, query, locale }) =>
    listAlerts(db, caller.userId, locale, query),
  );
  api.serve(alertApi.acknowledge, ({ caller, params }) =>
    acknowledgeOne(ctx, caller.userId, params.id),
  );
  api.serve(alertApi.acknowledgeAll, ({ caller, body }) =>
    acknowledgeSelection(ctx, caller.userId, body),
  );

  api.serve(alertApi.readRules, async ({ caller: { userId } }) => ({
    userId,
    ...(await readAlertRules(db, userId)),
  }));
  api.serve(alertApi.saveRules, async ({ caller, body, request }) => {
    const { userId } = caller;
    const { enabled } = await readAlertRules(db, userId);
    if (enabled.poolChanged && body.enabled?.poolChanged === false) {
      await api.authenticate(request, 'stepUp');
    }
    return { userId, ...(await saveAlertRules(ctx, caller, body)) };
  });

  api.serve(trustedPoolApi.trust, ({ caller, body }) => trustPools(ctx, caller, body.machines));
  api.serve(trustedPoolApi.listLearned, ({ caller }) => listLearnedAccounts(db, caller.userId));
  api.serve(trustedPoolApi.markLearnedSeen, ({ caller, body }) =>
    markAccountsSeen(db, caller.userId, body.ids),
  );
}
