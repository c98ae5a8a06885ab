import type { Report } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMaxTempC } from '@/features/alerts/hooks/use-alert-rules';
import { useStrings } from '@/lib/i18n';
import { colors, radius, space, tones } from '@/lib/theme';
import { AppText, Card } from '@/shared/components';
import { detailStrings } from '../detail-strings';
import { faultStrings } from '../fault-strings';
import { boardsOf, isDeadBoard, isStoppedFan, looseChipTemps } from '../rules/sensors';

interface Part {
  name: string;
  /** The first is its main one. */
  figures: string[];
  trouble: string | false;
}

interface PartGroupProps {
  title: string;
  limits?: string;
  parts: Part[];
}

function PartGroup({ title, limits, parts }: PartGroupProps): ReactElement | null {
  if (parts.length === 0) return null;
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        {limits ? (
          <AppText variant="caption" muted>
            {limits}
          </AppText>
        ) : null}
      </View>
      <View style={styles.cells}>
        {parts.map(({ name, figures, trouble }, place) => (
          <View
            key={place}
            accessible
            style={[styles.cell, parts.length === 4 && styles.half, !!trouble && styles.troubled]}
          >
            <AppText variant="caption" color={trouble ? colors.danger : colors.muted}>
              {name}
            </AppText>
            {figures.map((figure, index) => (
              <AppText
                key={index}
                variant={index === 0 ? 'strong' : 'caption'}
                tabular
                color={trouble ? colors.danger : colors.ink}
              >
                {figure}
              </AppText>
            ))}
            {trouble ? (
              <AppText variant="label" color={colors.danger} centered>
                {trouble}
              </AppText>
            ) : null}
          </View>
        ))}
      </View>
    </View>
  );
}

export function SensorsCard({ report }: { report: Report }): ReactElement | null {
  const { t, locale, format } = useStrings(detailStrings);
  const fault = faultStrings[locale];
  const maxTempC = useMaxTempC();
  const chipLimitC = report.chipLimitC ?? maxTempC;
  const degrees = (tempC: number | null): string => format.temperature(tempC).text;
  const limit = (limitC: number | null, wording: 'limit' | 'chipLimit' = 'limit'): string[] =>
    limitC === null ? [] : [t(wording, { limit: degrees(limitC) })];
  const heat = (tempC: number | null, limitC: number | null): string | false =>
    (tempC ?? -Infinity) >= (limitC ?? Infinity) && fault('heat');

  const listed = boardsOf(report);
  const hasHashrates = listed.some(({ hashrateThs }) => hashrateThs !== null);
  const hasTemps = listed.some(({ tempC }) => tempC !== null);
  const hasChips = listed.some(({ chipTempC }) => chipTempC !== null);
  const boards = listed.map((board) => ({
    name: t('board', { number: board.number }),
    figures: [
      ...(hasHashrates ? [format.hashrate(board.hashrateThs).text] : []),
      ...(hasTemps ? [degrees(board.tempC)] : []),
      ...(hasChips ? [t('chipAt', { temp: degrees(board.chipTempC) })] : []),
    ],
    trouble: isDeadBoard(board, report)
      ? fault('deadBoard')
      : heat(board.tempC, maxTempC) || heat(board.chipTempC, chipLimitC),
  }));
  const chips = looseChipTemps(report).map((tempC, index) => ({
    name: t('chip', { number: index + 1 }),
    figures: [degrees(tempC)],
    trouble: heat(tempC, chipLimitC),
  }));
  const fans = report.fanRpm.map((rpm, index) => ({
    name: t('fan', { number: index + 1 }),
    figures: [`${format.number(rpm)} RPM`],
    trouble: isStoppedFan(rpm, report) && fault('stoppedFan'),
  }));
  if (boards.length + chips.length + fans.length === 0) return null;
  const boardLimits = [
    ...limit(hasTemps ? maxTempC : null),
    ...limit(hasChips ? chipLimitC : null, 'chipLimit'),
  ];
  return (
    <Card style={styles.card}>
      <PartGroup title={t('boards')} limits={boardLimits.join(' · ')} parts={boards} />
      <PartGroup title={t('chips')} limits={limit(chipLimitC).join()} parts={chips} />
      <PartGroup title={t('fans')} parts={fans} />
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
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.field,
  },
  half: { minWidth: '45%' },
  troubled: { backgroundColor: tones.danger.fill },
});
