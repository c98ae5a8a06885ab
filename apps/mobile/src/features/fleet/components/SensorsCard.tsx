import type { Report } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMaxTempC } from '@/features/alerts/hooks/use-alert-rules';
import { useStrings } from '@/lib/i18n';
import { colors, radius, space, tones } from '@/lib/theme';
import { AppText, Card } from '@/shared/components';
import { detailStrings } from '../detail-strings';
import { faultStrings } from '../fault-strings';

interface SensorGroupProps {
  kind: 'board' | 'chip' | 'fan';
  values: number[];
  limitC?: number | null;
}

function SensorGroup({ kind, values, limitC }: SensorGroupProps): ReactElement | null {
  const { t, locale, format } = useStrings(detailStrings);
  if (values.length === 0) return null;
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <AppText role="heading" variant="strong">
          {t(`${kind}s`)}
        </AppText>
        {limitC != null && (
          <AppText variant="caption" muted>
            {t('limit', { limit: format.temperature(limitC).text })}
          </AppText>
        )}
      </View>
      <View style={styles.cells}>
        {values.map((value, index) => {
          const hot = value >= (limitC ?? Infinity);
          return (
            <View key={index} accessible style={[styles.cell, hot && styles.hot]}>
              <AppText variant="caption" color={hot ? colors.danger : colors.muted}>
                {t(kind, { number: index + 1 })}
              </AppText>
              <AppText variant="strong" tabular color={hot ? colors.danger : colors.ink}>
                {kind === 'fan' ? `${format.number(value)} RPM` : format.temperature(value).text}
              </AppText>
              {hot && (
                <AppText variant="label" color={colors.danger} centered>
                  {faultStrings[locale]('heat')}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function SensorsCard({ report }: { report: Report }): ReactElement | null {
  const maxTempC = useMaxTempC();
  const { tempsC, fanRpm, chipTempsC = [], chipLimitC } = report;
  if (tempsC.length + chipTempsC.length + fanRpm.length === 0) return null;
  return (
    <Card style={styles.card}>
      <SensorGroup kind="board" values={tempsC} limitC={maxTempC} />
      <SensorGroup kind="chip" values={chipTempsC} limitC={chipLimitC ?? maxTempC} />
      <SensorGroup kind="fan" values={fanRpm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  group: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.field,
  },
  hot: { backgroundColor: tones.danger.fill },
});
