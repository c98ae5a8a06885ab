import {
  scheduleActionNames,
  scheduleActionSchema,
  scheduleRuleSchema,
  type ScheduleRule,
} from '@rigdeck/contract';
import { getCalendars } from 'expo-localization';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { space } from '@/lib/theme';
import { Banner, Button, OnOffRow, Sheet, TextField } from '@/shared/components';
import { useForm } from '@/shared/hooks/use-form';
import { useOnline } from '@/stores/connectivity';
import { scheduleStrings } from '../strings';
import { wordRefusal } from '../rules/wording';
import { ChoiceField } from './ChoiceField';
import { DaysField } from './DaysField';
import { Labelled } from './Labelled';
import { TimeField } from './TimeField';

const newRule = (): ScheduleRule => ({
  action: 'hibernate',
  days: [],
  time: '18:00',
  timezone: getCalendars()[0].timeZone ?? '',
  enabled: true,
});

interface RuleSheetProps {
  title: string;
  /** Left out for a new rule. */
  rule?: ScheduleRule;
  onSave: (rule: ScheduleRule) => Promise<unknown>;
  onClose: () => void;
  /** Goes under Save. */
  children?: ReactNode;
}

export function RuleSheet({
  title,
  rule,
  onSave,
  onClose,
  children,
}: RuleSheetProps): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const online = useOnline();
  const [initial] = useState(rule ?? newRule);
  const form = useForm({ schema: scheduleRuleSchema, initial, onSubmit: onSave });
  const { action, days, time, enabled } = form.values;
  const actions = scheduleActionSchema.options.map((value) => ({
    value,
    label: scheduleActionNames[value][locale],
  }));
  return (
    <Sheet title={title} dirty={form.dirty} onClose={onClose}>
      <View style={styles.pair}>
        <View style={styles.half}>
          <Labelled label={t('action')}>
            <ChoiceField
              label={t('action')}
              value={action}
              choices={actions}
              onChange={(next) => form.set('action', next)}
            />
          </Labelled>
        </View>
        <View style={styles.half}>
          <Labelled label={t('time')} error={form.errors.time}>
            <TimeField label={t('time')} value={time} onChange={(next) => form.set('time', next)} />
          </Labelled>
        </View>
      </View>
      {(action === 'powerOff' || action === 'powerOn') && (
        <Banner tone="accent" message={t(`${action}Hint`)} />
      )}
      <DaysField days={days} error={form.errors.days} onChange={(next) => form.set('days', next)} />
      <TextField kind="verbatim" label={t('timezone')} {...form.field('timezone')} />
      <OnOffRow
        title={t('enabled')}
        value={enabled}
        onChange={(next) => form.set('enabled', next)}
      />
      <Banner message={form.formError && wordRefusal(form.failure, locale)} />
      <Button
        label={commonStrings[locale]('save')}
        busy={form.busy}
        disabled={!online}
        onPress={form.submit}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 165 },
});
