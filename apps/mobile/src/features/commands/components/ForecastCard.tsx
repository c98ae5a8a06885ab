import { goesInWaves, SECOND, setsMode, type Order } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Figure, FigureCard } from '@/shared/components';
import { batchStrings } from '../batch-strings';
import { useWaveSettings } from '../hooks/use-wave-settings';
import { changesLoad, waveSpanMs, type Forecast } from '../rules/forecast';

interface ForecastCardProps {
  order: Order;
  forecast: Forecast;
  selectedCount: number;
}

export function ForecastCard({ order, forecast, selectedCount }: ForecastCardProps): ReactElement {
  const { t, format } = useStrings(batchStrings);
  const waves = useWaveSettings();
  const { changing, load } = forecast;
  const wakes = setsMode(order, 'running');
  const loadLabel = wakes ? 'loadAdded' : order.type === 'setMode' ? 'loadShed' : 'loadPaused';
  const spanMs = waves && goesInWaves(order) ? waveSpanMs(changing, waves) : 0;
  const notes = [
    load.powerW !== null && order.type === 'setMode' && t(wakes ? 'loadAsSeen' : 'loadAtMost'),
    changesLoad(order) &&
      load.unknownPowerCount > 0 &&
      t('loadUnknown', { count: load.unknownPowerCount }),
    waves &&
      spanMs > 0 &&
      t(waves.perAgent ? 'sitesWavePlan' : 'wavePlan', {
        size: waves.size,
        interval: format.duration(waves.intervalS * SECOND),
      }),
  ].filter(Boolean);

  return (
    <FigureCard style={styles.card}>
      <View style={styles.figures}>
        <Figure
          value={t('countOf', { part: changing.length, total: selectedCount })}
          label={t('willChange', { count: changing.length })}
        />
        {changesLoad(order) && changing.length > 0 && (
          <Figure {...format.powerSum(load)} label={t(loadLabel)} />
        )}
        {spanMs > 0 && <Figure value={format.duration(spanMs)} label={t('takes')} />}
      </View>
      {notes.length > 0 && (
        <AppText variant="caption" muted>
          {notes.join(' ')}
        </AppText>
      )}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.md },
});
