import {
  displayNameOf,
  scheduleActionNames,
  scheduleActionSchema,
  type Machine,
} from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MachineNames } from '@/features/commands/components/MachineNames';
import { useWaveSettings } from '@/features/commands/hooks/use-wave-settings';
import { waveSpanMs } from '@/features/commands/rules/forecast';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { space } from '@/lib/theme';
import { Banner, Button, DeleteButton, OnOffRow, Sheet } from '@/shared/components';
import { useLargeText } from '@/shared/hooks/use-large-text';
import type { Form } from '@/shared/hooks/use-form';
import { useOnline } from '@/stores/connectivity';
import { useMachines } from '@/stores/fleet';
import { useSaveRules, type RulesOutcome } from '../hooks/use-rule-changes';
import { useRuleForm, type RuleValues } from '../hooks/use-rule-form';
import { putsToSleep, type RulePair } from '../rules/entries';
import { wordPair, wordRefusal } from '../rules/wording';
import { scheduleStrings } from '../strings';
import { ChoiceField } from './ChoiceField';
import { DaysField } from './DaysField';
import { Labelled } from './Labelled';
import { TimeField } from './TimeField';
import { TimeZoneField } from './TimeZoneField';

function ActionFields({ form }: { form: Form<RuleValues> }): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const { action, time, wakesAgain, wakeTime } = form.values;
  const actions = scheduleActionSchema.options.map((value) => ({
    value,
    label: scheduleActionNames[value][locale],
  }));
  const isLarge = useLargeText();
  const timeField = (name: 'time' | 'wakeTime'): ReactElement => (
    <View style={styles.time}>
      <Labelled label={t(name)} error={form.errors[name]}>
        <TimeField
          label={t(name)}
          value={form.values[name]}
          onChange={(next) => form.set(name, next)}
        />
      </Labelled>
    </View>
  );
  return (
    <>
      <View style={styles.pair}>
        <View style={isLarge ? styles.whole : styles.wide}>
          <Labelled label={t('action')}>
            <ChoiceField
              label={t('action')}
              value={action}
              choices={actions}
              onChange={(next) => form.set('action', next)}
            />
          </Labelled>
        </View>
        {timeField('time')}
      </View>
      {(action === 'powerOff' || action === 'powerOn') && (
        <Banner tone="accent" message={t(`${action}Hint`)} />
      )}
      {putsToSleep(form.values) && (
        <View style={styles.pair}>
          <View style={[styles.wide, styles.low]}>
            <OnOffRow
              title={t('wakesAgain')}
              subtitle={wakesAgain ? t(wakeTime < time ? 'nextDay' : 'sameDay') : undefined}
              value={wakesAgain}
              onChange={(next) => form.set('wakesAgain', next)}
            />
          </View>
          {wakesAgain && timeField('wakeTime')}
        </View>
      )}
    </>
  );
}

function WakeSpanNote({ machines }: { machines: Machine[] }): ReactElement | null {
  const { t, format } = useStrings(scheduleStrings);
  const waves = useWaveSettings();
  const spanMs = waves && waveSpanMs(machines, waves);
  if (!spanMs) return null;
  return (
    <Banner
      tone="info"
      icon="stats-chart"
      message={t('wakeTakes', { count: machines.length, span: format.duration(spanMs) })}
    />
  );
}

interface RuleSheetProps {
  machineIds: string[];
  /** Null for a new rule. */
  saved: RulePair | null;
  onChanged: (outcome: RulesOutcome) => void;
  onClose: () => void;
}

export function RuleSheet({ machineIds, saved, onChanged, onClose }: RuleSheetProps): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const online = useOnline();
  const machines = useMachines(machineIds);
  const save = useSaveRules(machineIds, saved);
  const form = useRuleForm(saved, (pair) => save(pair).then(onChanged));
  const { days, timezone, enabled, wakesAgain } = form.values;
  const count = machineIds.length;
  return (
    <Sheet
      title={t(saved ? 'editTitle' : 'addTitle', { count })}
      dirty={form.dirty}
      onClose={onClose}
    >
      <ActionFields form={form} />
      {(wakesAgain || !putsToSleep(form.values)) && <WakeSpanNote machines={machines} />}
      <DaysField days={days} error={form.errors.days} onChange={(next) => form.set('days', next)} />
      <TimeZoneField
        value={timezone}
        error={form.errors.timezone}
        onChange={(next) => form.set('timezone', next)}
      />
      <OnOffRow
        title={t('enabled')}
        value={enabled}
        onChange={(next) => form.set('enabled', next)}
      />
      {saved && count > 1 && (
        <MachineNames
          tone="neutral"
          title={t('machineCount', { count })}
          names={machines.map(displayNameOf)}
        />
      )}
      <Banner message={form.formError && wordRefusal(form.failure, locale)} />
      <Button
        label={commonStrings[locale]('save')}
        busy={form.busy}
        disabled={!online}
        onPress={form.submit}
      />
      {saved && (
        <DeleteButton
          label={t('remove')}
          question={t('removeTitle', { count })}
          message={wordPair(saved, locale)}
          onDelete={() => save(null).then(onChanged)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  wide: { flexGrow: 1, flexBasis: 165 },
  whole: { width: '100%' },
  time: { flexGrow: 1, flexBasis: 130 },
  low: { justifyContent: 'flex-end' },
});
