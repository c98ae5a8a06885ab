import {
  alertApi,
  alertTypeSchema,
  type AlertRules,
  type AlertRulesChange,
} from '@rigdeck/contract';
import { useStrings } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { saveRules } from '../services/alerts';
import { settingsStrings } from '../settings-strings';

const thresholds = ['maxTempC', 'minHashratePct', 'offlineMinutes'] as const;
type Threshold = (typeof thresholds)[number];
type RulesDraft = Record<Threshold, string> & Omit<AlertRules, Threshold>;

/** What the user has touched. The rest follows the server, where another phone may change it. */
type Edits = Partial<Omit<RulesDraft, 'enabled'>> & Pick<AlertRulesChange, 'enabled'>;

const untouched: Record<keyof Edits, undefined> = {
  maxTempC: undefined,
  minHashratePct: undefined,
  offlineMinutes: undefined,
  heatGuard: undefined,
  enabled: undefined,
};

/** Either decimal mark. Three digits after one may be a thousands group, so that is no number. */
function typedNumber(text: string): number {
  return /^\d+([.,]\d{0,2})?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

/** By meaning: 82,5 is no change from 82.5. */
function changeOf(edits: Edits, rules: AlertRules): AlertRulesChange {
  const change: AlertRulesChange = {};
  for (const name of thresholds) {
    const typed = edits[name];
    if (typed !== undefined && typedNumber(typed) !== rules[name])
      change[name] = typedNumber(typed);
  }
  if (edits.heatGuard === !rules.heatGuard) change.heatGuard = edits.heatGuard;
  for (const type of alertTypeSchema.options) {
    const on = edits.enabled?.[type];
    if (on === !rules.enabled[type]) change.enabled = { ...change.enabled, [type]: on };
  }
  return change;
}

interface RulesForm
  extends
    Pick<Form<RulesDraft>, 'errors' | 'formError' | 'busy' | 'dirty' | 'field' | 'submit'>,
    Pick<AlertRules, 'heatGuard' | 'enabled'> {
  setHeatGuard: (on: boolean) => void;
  setEnabled: (type: keyof AlertRules['enabled'], on: boolean) => void;
}

export function useRulesForm(rules: AlertRules): RulesForm {
  const { t, locale } = useStrings(settingsStrings);
  const form: Form<Edits> = useForm({
    schema: alertApi.saveRules.body,
    initial: untouched as Edits,
    toInput: (edits) => changeOf(edits, rules),
    onSubmit: (change) => saveRules(change).then(() => showToast(t('saved'))),
    resetsOnSuccess: true,
  });
  const edits = form.values;
  const textOf = (name: Threshold): string =>
    edits[name] ??
    rules[name].toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 2 });
  return {
    ...form,
    heatGuard: edits.heatGuard ?? rules.heatGuard,
    enabled: { ...rules.enabled, ...edits.enabled },
    dirty: Object.keys(changeOf(edits, rules)).length > 0,
    field: (name) => ({
      value: textOf(name),
      error: form.errors[name],
      onChangeText: (text) => form.set(name, text),
    }),
    setHeatGuard: (on) => form.set('heatGuard', on),
    setEnabled: (type, on) => form.set('enabled', { ...edits.enabled, [type]: on }),
  };
}
