import type { Schedule } from '@rigdeck/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Banner, IconTile, OnOff, Tappable, type IconName } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { saveSchedule } from '../services/schedules';
import { scheduleStrings } from '../strings';
import { wordDays, wordRefusal, wordRule } from '../rules/wording';

const actionIcons: Record<Schedule['action'], IconName> = {
  powerOn: 'flash',
  powerOff: 'power',
  hibernate: 'moon',
  wake: 'sunny',
};

export function ScheduleRow({
  schedule,
  onEdit,
}: {
  schedule: Schedule;
  onEdit: () => void;
}): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const online = useOnline();
  const saving = useMutation({ mutationFn: saveSchedule });
  const { action, days, timezone, enabled } = schedule;
  const edit = (): void => {
    saving.reset();
    onEdit();
  };
  return (
    <View style={styles.rule}>
      <View style={styles.line}>
        <Tappable onPress={edit} style={[styles.line, styles.rest]}>
          <IconTile name={actionIcons[action]} tone={enabled ? 'accent' : 'neutral'} />
          <View style={styles.rest}>
            <AppText variant="heading" muted={!enabled}>
              {wordRule(schedule, locale, 'rule')}
            </AppText>
            <AppText variant="caption" muted>
              {`${wordDays(days, locale)}\n${timezone}`}
            </AppText>
          </View>
        </Tappable>
        <OnOff
          label={t('enabledLabel', { rule: wordRule(schedule, locale) })}
          value={saving.isPending ? saving.variables.enabled : enabled}
          disabled={!online || saving.isPending}
          onChange={(next) => saving.mutate({ ...schedule, enabled: next })}
        />
      </View>
      <Banner message={saving.error && wordRefusal(saving.error, locale)} />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { gap: space.sm, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rest: { flex: 1 },
});
