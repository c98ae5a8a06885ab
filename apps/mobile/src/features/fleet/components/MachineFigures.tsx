import { SECOND, worstHeat, type Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMaxTempC } from '@/features/alerts/hooks/use-alert-rules';
import { useStrings } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';
import { AppText, Card, Figure, FigureCard } from '@/shared/components';
import { detailStrings } from '../detail-strings';
import { useAssumedMaxTempC } from '../hooks/use-temp-limit';
import { drawOf, percentOfExpected } from '../rules/figures';
import { wordEfficiency } from '../rules/row-wording';

const PERCENT_PER_SEGMENT = 5;
const segments = Array.from({ length: 100 / PERCENT_PER_SEGMENT }, (_, index) => index);

/** An offline machine's last figures are grey, under their date. */
export function MachineFigures({ machine }: { machine: Machine }): ReactElement {
  const { t, locale, format } = useStrings(detailStrings);
  const report = machine.latest;
  const isOld = machine.status === 'offline';
  const [Surface, color] = isOld ? [Card, colors.muted] : [FigureCard, colors.ink];
  const isLimitKnown = useMaxTempC() !== null;
  const maxTempC = useAssumedMaxTempC();
  const heat = report && worstHeat(report, maxTempC);
  const percent = percentOfExpected(report);
  const filled = Math.round((percent ?? 0) / PERCENT_PER_SEGMENT);
  const expected = format.hashrate(report?.expectedHashrateThs).text;
  const figures = {
    temperature: {
      ...format.temperature(heat?.tempC),
      label:
        heat && isLimitKnown
          ? t(`${heat.sensor}OfLimit`, { limit: format.temperature(heat.limitC).text })
          : t('temperature'),
    },
    power: format.powerSum(drawOf(machine, report)),
    efficiency: wordEfficiency(machine, report, locale),
    uptime: { value: format.duration(report?.uptimeS && report.uptimeS * SECOND) },
  };
  return (
    <View style={styles.grid}>
      {isOld && report && (
        <AppText role="heading" variant="strong" muted style={styles.wide}>
          {t('lastFigures', { when: format.dateTime(report.ts) })}
        </AppText>
      )}
      <Surface style={styles.wide}>
        <Figure {...format.hashrate(report?.hashrateThs)} label={t('hashrate')} color={color} />
        {percent !== null && (
          <View aria-hidden style={styles.bar}>
            {segments.map((index) => (
              <View
                key={index}
                style={[
                  styles.segment,
                  index < filled && (isOld ? styles.wasFilled : styles.filled),
                ]}
              />
            ))}
          </View>
        )}
        {report?.mode === 'running' && report.hashrateThs !== null && (
          <AppText variant="label" tabular>
            {percent === null
              ? t('noExpected')
              : t('ofExpected', { percent: format.percent(percent).text, expected })}
          </AppText>
        )}
      </Surface>
      {(['temperature', 'power', 'efficiency', 'uptime'] as const).map((name) => (
        <Surface key={name} style={styles.half}>
          <Figure label={t(name)} color={color} {...figures[name]} />
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  wide: { width: '100%', gap: space.sm },
  half: { flexGrow: 1, flexBasis: '45%' },
  bar: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 14, borderRadius: 4, backgroundColor: colors.track },
  wasFilled: { backgroundColor: colors.outline },
  filled: { backgroundColor: colors.accent },
});
