import { displayNameOf, type ScheduleAction } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Banner, IconTile, OnOff, Tappable, type IconName } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useMachines } from '@/stores/fleet';
import { useEnableRules, type RulesOutcome } from '../hooks/use-rule-changes';
import type { ScheduleEntry } from '../rules/entries';
import { wordTimeZone } from '../rules/time-zones';
import { wordDays, wordPair, wordRefusal, wordRule } from '../rules/wording';
import { scheduleStrings } from '../strings';

const NAMES_SHOWN = 3;

const actionIcons: Record<ScheduleAction, IconName> = {
  powerOn: 'flash',
  powerOff: 'power',
  hibernate: 'moon',
  wake: 'sunny',
};

function MachinesLine({ machineIds }: { machineIds: string[] }): ReactElement {
  const { t } = useStrings(scheduleStrings);
  const names = useMachines(machineIds.slice(0, NAMES_SHOWN)).map(displayNameOf);
  const count = machineIds.length;
  return (
    <AppText variant="label" numberOfLines={2}>
      {`${t('machineCount', { count })}: ${names.join(', ')}${count > names.length ? '…' : ''}`}
    </AppText>
  );
}

interface ScheduleRowProps {
  entry: ScheduleEntry;
  namesMachines: boolean;
  onChanged: (outcome: RulesOutcome) => void;
  onEdit: () => void;
}

export function ScheduleRow({
  entry,
  namesMachines,
  onChanged,
  onEdit,
}: ScheduleRowProps): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const online = useOnline();
  const enabling = useEnableRules(entry, onChanged);
  const { rule, wake } = entry;
  const { action, days, timezone, enabled } = rule;
  const edit = (): void => {
    enabling.reset();
    onEdit();
  };
  return (
    <View style={styles.rule}>
      <View style={styles.line}>
        <Tappable disabled={enabling.isPending} onPress={edit} style={[styles.line, styles.rest]}>
          <IconTile name={actionIcons[action]} tone={enabled ? 'accent' : 'neutral'} />
          <View style={styles.rest}>
            <AppText variant="heading" muted={!enabled}>
              {wordRule(rule, locale, 'rule')}
              {wake && `\n${wordRule(wake, locale, 'rule')}`}
            </AppText>
            <AppText variant="caption" muted>
              {`${wordDays(days, locale)}\n${wordTimeZone(timezone)}`}
            </AppText>
            {namesMachines && <MachinesLine machineIds={entry.machineIds} />}
          </View>
        </Tappable>
        <OnOff
          label={t('enabledLabel', { rule: wordPair(entry, locale) })}
          value={enabling.isPending ? enabling.variables : enabled}
          disabled={!online || enabling.isPending}
          onChange={(next) => enabling.mutate(next)}
        />
      </View>
      <Banner message={enabling.error && wordRefusal(enabling.error, locale)} />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { gap: space.sm, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rest: { flex: 1 },
});
