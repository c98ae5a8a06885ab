import {
  scheduleApi,
  SECOND,
  type Locale,
  type Localized,
  type ScheduleRule,
} from '@rigdeck/contract';
import { lockFleets } from '../machines/fleet-lock';
import { requireOwnMachine } from '../machines/owned';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { ApiError, notFound } from '../platform/http/api-error';
import { fireDueRules } from './firing';
import { addToMany, readRules, saveRule } from './rules';
import { hasCalendar } from './runs';

const ZONE_ADVICE: Localized = {
  en: 'Use a full time zone name, such as America/Los_Angeles.',
  'pt-BR': 'Use o nome completo do fuso horário, como America/Sao_Paulo.',
};

function withKnownZone(rule: ScheduleRule, locale: Locale, field: string): ScheduleRule {
  if (hasCalendar(rule.timezone)) return rule;
  throw new ApiError('bad_request', { fields: { [field]: ZONE_ADVICE[locale] } });
}

export function installSchedules(api: Api, ctx: Context): void {
  api.serve(scheduleApi.list, async ({ caller, params }) => {
    await requireOwnMachine(ctx.db, caller.userId, params.id);
    return { items: await readRules(ctx.db, caller.userId, [params.id]), next: null };
  });

  api.serve(scheduleApi.save, ({ caller, params, body, locale }) =>
    saveRule(ctx, caller.userId, {
      id: params.scheduleId,
      machineId: params.id,
      ...withKnownZone(body, locale, 'timezone'),
    }),
  );

  api.serve(scheduleApi.remove, ({ caller, params }) =>
    ctx.db.transaction().execute(async (trx) => {
      await lockFleets(trx, caller.userId);
      await trx
        .deleteFrom('schedules')
        .where('id', '=', params.scheduleId)
        .where('machine_id', '=', params.id)
        .where('user_id', '=', caller.userId)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
    }),
  );

  api.serve(scheduleApi.addToMany, ({ caller, body, locale }) =>
    addToMany(
      ctx,
      caller.userId,
      body.machineIds,
      withKnownZone(body.rule, locale, 'rule.timezone'),
    ),
  );

  ctx.jobs.every(SECOND, 'schedules', () => fireDueRules(ctx));
}
