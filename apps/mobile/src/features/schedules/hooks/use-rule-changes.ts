import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { failedWith } from '@/lib/api-error';
import { showErrorToast } from '@/lib/toast';
import type { RulePair, ScheduleEntry } from '../rules/entries';
import { changeRules, type RulesOutcome } from '../services/schedules';

export type { RulesOutcome };

/** Replaces `saved` on these machines. A null `saved` adds, and saving null deletes. */
export function useSaveRules(
  machineIds: string[],
  saved: RulePair | null,
): (next: RulePair | null) => Promise<RulesOutcome> {
  return (next) => changeRules(machineIds, saved, next);
}

export function useEnableRules(
  entry: ScheduleEntry,
  onChanged: (outcome: RulesOutcome) => void,
): UseMutationResult<RulesOutcome, Error, boolean> {
  const { machineIds, rule, wake } = entry;
  return useMutation({
    mutationFn: (enabled) =>
      changeRules(machineIds, entry, {
        rule: { ...rule, enabled },
        wake: wake && { ...wake, enabled },
      }),
    onSuccess: (outcome) => onChanged(outcome),
    // Its row has left the list, and cannot show this.
    onError: (error) => failedWith(error, 'rule_changed') && showErrorToast(error),
  });
}
