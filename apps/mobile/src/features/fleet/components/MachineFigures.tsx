import { headlineTempC, SECOND, type Report } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';
import { AppText, Figure, FigureCard } from '@/shared/components';
import { detailStrings } from '../detail-strings';
import { joulesPerTerahash, percentOfExpected } from '../rules/figures';

const PERCENT_PER_SEGMENT = 5;
const segments = Array.from({ length: 100 / PERCENT_PER_SEGMENT }, (_, index) => index);

/** With no current report, every figure is a dash. */
export function MachineFigures({ report }: { report: Report | null }): ReactElement {
  const { t, format } = useStrings(detailStrings);
  const percent = percentOfExpected(report);
  const filled = Math.round((percent ?? 0) / PERCENT_PER_SEGMENT);
  const efficiency = joulesPerTerahash(report);
  const expected = format.hashrate(report?.expectedHashrateThs).text;
  const figures = {
    temperature: format.temperature(report && headlineTempC(report)),
    power: format.power(report?.powerW),
    efficiency: { value: format.number(efficiency, 1), unit: efficiency === null ? '' : 'J/TH' },
    uptime: { value: format.duration(report?.uptimeS && report.uptimeS * SECOND) },
  };
  return (
    <View style={styles.grid}>
      <FigureCard style={styles.wide}>
        <Figure {...format.hashrate(report?.hashrateThs)} label={t('hashrate')} />
        {percent !== null && (
          <View aria-hidden style={styles.bar}>
            {segments.map((index) => (
              <View key={index} style={[styles.segment, index < filled && styles.filled]} />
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
      </FigureCard>
      {(['temperature', 'power', 'efficiency', 'uptime'] as const).map((name) => (
        <FigureCard key={name} style={styles.half}>
          <Figure {...figures[name]} label={t(name)} />
        </FigureCard>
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
  filled: { backgroundColor: colors.accent },
});
