import { alertTitles, alertTypeSchema, type AlertRules } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { space } from '@/lib/theme';
import {
  AppText,
  Banner,
  Button,
  Card,
  LeaveGuard,
  OfflineNotice,
  OnOffRow,
  RowGroup,
  ScrollPage,
  TextField,
  TopBar,
} from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useRulesForm } from '../hooks/use-rules-form';
import { settingsStrings } from '../settings-strings';
import { alertStrings } from '../strings';
import { alertIcons } from './alert-icons';
import { DeliveryWays } from './DeliveryWays';
import { DestinationList } from './DestinationList';
import { NotificationsOffBanner } from './NotificationsOffBanner';

const thresholds = [
  { name: 'maxTempC', unit: '°C', kind: 'decimal' },
  { name: 'minHashratePct', unit: '%', kind: 'decimal' },
  { name: 'offlineMinutes', unit: 'min', kind: 'integer' },
] as const;

export function RulesForm({ rules }: { rules: AlertRules }): ReactElement {
  const { t, locale } = useStrings(settingsStrings);
  const { t: common } = useStrings(commonStrings);
  const online = useOnline();
  const form = useRulesForm(rules);
  const refused = Object.keys(form.errors).length > 0;

  const footer = (
    <>
      <Banner message={form.formError ?? (refused ? t('checkThresholds') : null)} />
      <Button
        label={common('save')}
        busy={form.busy}
        disabled={!online || !form.dirty}
        onPress={form.submit}
      />
    </>
  );

  return (
    <ScrollPage header={<TopBar title={alertStrings[locale]('settings')} />} footer={footer}>
      <OfflineNotice />
      <DestinationList />
      <Card style={styles.thresholds}>
        {thresholds.map(({ name, unit, kind }) => (
          <TextField
            key={name}
            label={t(name)}
            hint={t(`${name}Hint`)}
            kind={kind}
            returnKeyType="done"
            trailing={
              <AppText muted style={styles.unit}>
                {unit}
              </AppText>
            }
            {...form.field(name)}
          />
        ))}
      </Card>
      <RowGroup>
        <OnOffRow
          icon="shield-checkmark-outline"
          title={t('heatGuard')}
          subtitle={t('heatGuardHint')}
          value={form.heatGuard}
          disabled={!online}
          onChange={form.setHeatGuard}
        />
      </RowGroup>
      <RowGroup title={t('types')}>
        {alertTypeSchema.options.map((type) => (
          <OnOffRow
            key={type}
            icon={alertIcons[type]}
            title={alertTitles[type][locale]}
            subtitle={t(type)}
            value={form.enabled[type]}
            disabled={!online}
            onChange={(on) => form.setEnabled(type, on)}
          />
        ))}
      </RowGroup>
      <NotificationsOffBanner />
      <DeliveryWays />
      <LeaveGuard dirty={form.dirty} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  thresholds: { gap: space.lg },
  unit: { paddingRight: space.md },
});
