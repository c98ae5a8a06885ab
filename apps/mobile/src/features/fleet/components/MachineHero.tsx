import { standingOf, type Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PowerButton } from '@/features/commands/components/PowerButton';
import { useMaxTempC } from '@/features/alerts/hooks/use-alert-rules';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Banner, MinerDrawing, StandingPill } from '@/shared/components';
import { useServerNow } from '@/shared/hooks/use-server-now';
import { detailStrings } from '../detail-strings';
import { useFleetSites } from '../hooks/use-sites';
import { faultsOf, warningsOf } from '../rules/faults';
import { clockOrDate, currentReport } from '../rules/figures';
import { SiteBanner } from './SiteBanner';

export function MachineHero({ machine }: { machine: Machine }): ReactElement {
  const { t, locale, format } = useStrings(detailStrings);
  const now = useServerNow();
  const maxTempC = useMaxTempC();
  const report = currentReport(machine);
  const standing = standingOf(machine);
  const { lastSeenAt } = machine;
  const age = format.ago(lastSeenAt, now);
  const silence = lastSeenAt
    ? t('silent', { when: clockOrDate(lastSeenAt, now, format), age })
    : t('neverReported');
  const site = useFleetSites().find(({ id }) => id === machine.agentId);
  const advice = site?.silence ? '' : ` ${t('checkMachine')}`;
  return (
    <>
      <View style={styles.hero}>
        <StandingPill standing={standing} />
        {report && (
          <AppText variant="caption" muted tabular centered>
            {t('reported', { age })}
          </AppText>
        )}
        <View style={styles.stage}>
          <View style={styles.counterweight} />
          <MinerDrawing standing={standing} size={164} />
          <PowerButton machine={machine} />
        </View>
      </View>
      <Banner message={faultsOf(machine, maxTempC, locale).join('\n')} />
      <Banner tone="warning" message={warningsOf(machine, locale).join('\n')} />
      {site && <SiteBanner site={site} />}
      <Banner tone="neutral" message={report ? null : silence + advice} />
      <Banner tone="info" message={report?.starting ? t('startingUp') : null} />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs },
  stage: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  // Centres the drawing, and gives way to a label in large text.
  counterweight: { width: 72, flexShrink: 1 },
});
