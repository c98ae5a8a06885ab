import { scheduleRuleSchema, type ScheduleRule } from '@rigdeck/contract';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { putsToSleep, wakeAfter, type RulePair } from '../rules/entries';

export interface RuleValues extends ScheduleRule {
  wakesAgain: boolean;
  wakeTime: string;
}

const formSchema = scheduleRuleSchema.extend({
  wakeTime: scheduleRuleSchema.shape.time.nullable(),
});

export const phoneTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';

export function useRuleForm(
  saved: RulePair | null,
  onSave: (pair: RulePair) => Promise<unknown>,
): Form<RuleValues> {
  const [initial] = useState((): RuleValues => ({
    action: 'hibernate',
    days: [],
    time: '18:00',
    timezone: phoneTimeZone(),
    enabled: true,
    ...saved?.rule,
    wakesAgain: Boolean(saved?.wake),
    wakeTime: saved?.wake?.time ?? '21:00',
  }));
  return useForm({
    schema: formSchema,
    initial,
    toInput: (values) => ({
      ...values,
      wakeTime: values.wakesAgain && putsToSleep(values) ? values.wakeTime : null,
    }),
    onSubmit: ({ wakeTime, ...rule }) =>
      onSave({ rule, wake: wakeTime ? wakeAfter(rule, wakeTime) : null }),
  });
}
