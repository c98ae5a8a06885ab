import { alertRulesSchema, alertTypeSchema, type AlertRules, type Locale } from '@rigdeck/contract';
import { useStrings } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { saveRules } from '../services/alerts';
import { alertStrings } from '../strings';

type Threshold = Exclude<keyof AlertRules, 'enabled' | 'heatGuard'>;
type RulesDraft = Record<Threshold, string> & Omit<AlertRules, Threshold>;

/** Either decimal mark. Three digits after one may be a thousands group, so that is no number. */
function typedNumber(text: string): number {
  return /^\d+([.,]\d{0,2})?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

function draftOf(rules: AlertRules, locale: Locale): RulesDraft {
  const typed = (value: number): string =>
    value.toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 2 });
  return {
    maxTempC: typed(rules.maxTempC),
    minHashratePct: typed(rules.minHashratePct),
    offlineMinutes: typed(rules.offlineMinutes),
    heatGuard: rules.heatGuard,
    enabled: rules.enabled,
  };
}

function rulesOf({
  maxTempC,
  minHashratePct,
  offlineMinutes,
  ...switches
}: RulesDraft): AlertRules {
  return {
    maxTempC: typedNumber(maxTempC),
    minHashratePct: typedNumber(minHashratePct),
    offlineMinutes: typedNumber(offlineMinutes),
    ...switches,
  };
}

export function useRulesForm(rules: AlertRules): Form<RulesDraft> {
  const { t, locale } = useStrings(alertStrings);
  const initial = draftOf(rules, locale);
  const form = useForm({
    schema: alertRulesSchema,
    initial,
    toInput: rulesOf,
    onSubmit: (edited) => saveRules(edited).then(() => showToast(t('saved'))),
  });
  // By meaning: once 82,5 is saved, it is no change from 82.5.
  const meaning = (draft: RulesDraft): string => {
    const { enabled, ...thresholds } = rulesOf(draft);
    return JSON.stringify([thresholds, alertTypeSchema.options.map((type) => enabled[type])]);
  };
  return { ...form, dirty: meaning(form.values) !== meaning(initial) };
}
