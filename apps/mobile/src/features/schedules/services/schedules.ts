import {
  errorCatalog,
  scheduleApi,
  scheduleSchema,
  type EndpointReply,
  type NextSwitch,
  type RuleChange,
  type Schedule,
} from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { ApiError } from '@/lib/api-error';
import { currentLocale } from '@/lib/i18n';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';
import { entriesOf, rebaseChange, type RulePair, type ScheduleEntry } from '../rules/entries';

export type RulesOutcome = EndpointReply<typeof scheduleApi.replace>;

async function fetchRulesOf(machineId: string): Promise<Schedule[]> {
  return (await callApi(scheduleApi.list, { params: { id: machineId } })).items;
}

/** Of one machine, or with none given, of the whole account. */
export async function fetchEntries(machineId?: string): Promise<ScheduleEntry[]> {
  if (!machineId) return entriesOf((await callApi(scheduleApi.listGroups)).items);
  const rules = await fetchRulesOf(machineId);
  return entriesOf(rules.map((rule) => ({ rule, machineIds: [machineId] })));
}

/**
 * One machine's rule has an id, so it is found again after another phone has edited it, and both
 * edits are kept. For a group's rule the server answers `rule_changed`.
 */
async function againstCurrentRule(change: RuleChange): Promise<RuleChange> {
  const stored = scheduleSchema.safeParse(change.from).data;
  const current =
    stored && (await fetchRulesOf(stored.machineId)).find(({ id }) => id === stored.id);
  return current ? rebaseChange(change, current) : change;
}

/** A null `from` adds, and a null `to` deletes. Throws when no machine took the change. */
export async function changeRules(
  machineIds: string[],
  from: RulePair | null,
  to: RulePair | null,
): Promise<RulesOutcome> {
  const changeOf = (part: keyof RulePair): Promise<RuleChange> =>
    againstCurrentRule({ from: from?.[part] ?? null, to: to?.[part] ?? null });
  const [first, wake] = await Promise.all([changeOf('rule'), changeOf('wake')]);
  const body = { machineIds, ...first, pair: wake.from || wake.to ? wake : undefined };
  const outcome = await callApi(scheduleApi.replace, { body });
  await queryCache.invalidateQueries({ queryKey: queryKeys.allSchedules });
  const [refused] = outcome.skipped;
  if (outcome.changed > 0 || !refused) return outcome;
  const { status, ...messages } = errorCatalog[refused.error];
  throw new ApiError(status, {
    code: refused.error,
    message: messages[currentLocale()],
    conflict: refused.conflict,
  });
}

export async function fetchNextSwitch(machineId: string): Promise<NextSwitch | null> {
  return (await callApi(scheduleApi.nextSwitch, { params: { id: machineId } })).next;
}
