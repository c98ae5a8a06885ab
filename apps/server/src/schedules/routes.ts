import { scheduleApi, type Locale, type Localized } from '@rigdeck/contract';
import { requireOwnMachine } from '../machines/owned';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { ApiError, notFound } from '../platform/http/api-error';
import { editRule, replaceRules } from './edit';
import { readNextSwitch } from './next-switch';
import { hasCalendar } from './runs';
import { readRuleGroups, readRules } from './view';

const ZONE_ADVICE: Localized = {
  en: 'Use a full time zone name, such as America/Los_Angeles.',
  'pt-BR': 'Use o nome completo do fuso horário, como America/Sao_Paulo.',
};

function requireKnownZones(locale: Locale, byField: Record<string, string | undefined>): void {
  for (const [field, timezone] of Object.entries(byField)) {
    if (!timezone || hasCalendar(timezone)) continue;
    throw new ApiError('bad_request', { fields: { [field]: ZONE_ADVICE[locale] } });
  }
}

export function serveSchedules(api: Api, ctx: Context): void {
  api.serve(scheduleApi.list, async ({ caller, params }) => {
    await requireOwnMachine(ctx.db, caller.userId, params.id);
    return { items: await readRules(ctx.db, caller.userId, [params.id]), next: null };
  });

  api.serve(scheduleApi.listGroups, async ({ caller }) => ({
    items: await readRuleGroups(ctx.db, caller.userId),
    next: null,
  }));

  api.serve(scheduleApi.nextSwitch, async ({ caller, params }) => ({
    next: await readNextSwitch(ctx, caller.userId, params.id),
  }));

  api.serve(scheduleApi.save, ({ caller, params, body, locale }) => {
    requireKnownZones(locale, { timezone: body.timezone });
    return editRule(ctx, caller, params, () => ({
      id: params.scheduleId,
      machineId: params.id,
      ...body,
    }));
  });

  api.serve(scheduleApi.change, ({ caller, params, body, locale }) => {
    requireKnownZones(locale, { timezone: body.timezone });
    return editRule(ctx, caller, params, (old) => {
      if (!old) throw notFound();
      return { ...old, ...body };
    });
  });

  api.serve(scheduleApi.remove, ({ caller, params }) =>
    editRule(ctx, caller, params, (old): undefined => {
      if (!old) throw notFound();
    }),
  );

  api.serve(scheduleApi.addToMany, async ({ caller, body: { machineIds, rule }, locale }) => {
    requireKnownZones(locale, { 'rule.timezone': rule.timezone });
    const { changed, skipped } = await replaceRules(ctx, caller, machineIds, [
      { from: null, to: rule },
    ]);
    return { added: changed, skipped };
  });

  api.serve(scheduleApi.replace, ({ caller, body: { machineIds, pair, ...change }, locale }) => {
    requireKnownZones(locale, {
      'to.timezone': change.to?.timezone,
      'pair.to.timezone': pair?.to?.timezone,
    });
    return replaceRules(ctx, caller, machineIds, pair ? [change, pair] : [change]);
  });
}
