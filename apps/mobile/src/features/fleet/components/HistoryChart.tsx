import { DAY, type ReadingHistory } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStrings } from '@/lib/i18n';
import { colors, space, tones } from '@/lib/theme';
import { AppText } from '@/shared/components';
import { detailStrings } from '../detail-strings';
import { historyStrings } from '../history-strings';
import { readingAt, seriesOf, spanOf, wordPoint, wordRange, type ChartLine } from '../rules/series';
import { SkiaTrace } from './SkiaTrace';

interface PanelProps extends ChartLine {
  history: ReadingHistory;
  /** Where the finger is, from 0 to 1. */
  fingerX: number | null;
}

function Panel({ history, measure, limitC = null, fingerX }: PanelProps): ReactElement | null {
  const { t, locale, format } = useStrings(historyStrings);
  const series = seriesOf(history, measure, limitC);
  if (!series) return null;
  const color =
    measure === 'hashrateThs' || measure === 'powerW' ? colors.chartLine : tones.info.text;
  const range = wordRange(series, measure, locale);
  const limit =
    limitC === null
      ? ''
      : detailStrings[locale]('limit', { limit: format.temperature(limitC).text });
  const summary = `${t(measure)}: ${range}. ${limit}`.trim();
  return (
    <View accessible role="img" aria-label={summary} style={styles.panel}>
      <View style={styles.ends}>
        <AppText variant="label">{t(measure)}</AppText>
        <AppText variant={fingerX === null ? 'caption' : 'label'} muted={fingerX === null} tabular>
          {fingerX === null ? range : wordPoint(readingAt(history, fingerX).point, measure, locale)}
        </AppText>
      </View>
      {limit ? <AppText variant="caption" color={colors.danger}>{`- - ${limit}`}</AppText> : null}
      <View style={styles.plot}>
        <SkiaTrace series={series} color={color} />
        {fingerX !== null && <View style={[styles.cursor, { left: `${fingerX * 100}%` }]} />}
      </View>
    </View>
  );
}

interface HistoryChartProps {
  history: ReadingHistory;
  lines: readonly ChartLine[];
}

export function HistoryChart({ history, lines }: HistoryChartProps): ReactElement {
  const { t, format } = useStrings(historyStrings);
  const [width, setWidth] = useState(1);
  const [fingerX, setFingerX] = useState<number | null>(null);
  const follow = ({ x }: { x: number }): void => setFingerX(Math.min(1, Math.max(0, x / width)));
  // Only a sideways drag is taken, so the page still scrolls under a finger on the chart.
  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onBegin(follow)
    .onUpdate(follow)
    .onFinalize(() => setFingerX(null));
  const { fromMs, toMs } = spanOf(history);
  return (
    <GestureDetector gesture={scrub} touchAction="pan-y">
      <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <AppText variant="caption" muted={fingerX === null}>
          {fingerX === null ? t('chartHint') : format.dateTime(readingAt(history, fingerX).atMs)}
        </AppText>
        {lines.map((line) => (
          <Panel key={line.measure} history={history} fingerX={fingerX} {...line} />
        ))}
        <View style={styles.ends}>
          {[fromMs, (fromMs + toMs) / 2, toMs].map((moment) => (
            <AppText key={moment} variant="caption" muted tabular>
              {toMs - fromMs > 2 * DAY ? format.date(moment) : format.clock(moment)}
            </AppText>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  panel: { gap: space.xs },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  plot: { height: 96, borderBottomWidth: 1, borderColor: colors.outline, pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.ink },
});
