import { goesInWaves, SECOND, type Order } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DASH } from '@/lib/format';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Figure, FigureCard } from '@/shared/components';
import { batchStrings } from '../batch-strings';
import { useWaveSettings } from '../hooks/use-batches';
import { waveSpanMs, type Forecast } from '../rules/forecast';

export function ForecastCard({
  order,
  forecast,
}: {
  order: Order;
  forecast: Forecast;
}): ReactElement {
  const { t, format } = useStrings(batchStrings);
  const waves = useWaveSettings().data;
  const { ready, alreadyThere, load } = forecast;
  const inWaves = goesInWaves(order);
  const switchesMode = order.type === 'setMode';

  const unknown = load.known === 0 && (load.affected > 0 || ready.length === 0);
  const kilowatts = Math.abs(load.watts) / 1000;
  const sign = switchesMode && kilowatts > 0 ? (load.watts < 0 ? '−' : '+') : '';
  const spanMs = inWaves ? waves && waveSpanMs(ready.length, waves) : 0;
  const notes = [
    alreadyThere > 0 && t('alreadyThere', { count: alreadyThere }),
    load.known === 0 && load.affected > 0 && t('loadUnknown'),
    load.known > 0 &&
      load.known < load.affected &&
      t('loadPartial', { known: load.known, count: load.affected }),
    load.known > 0 && switchesMode && t(inWaves ? 'loadAsSeen' : 'loadAtMost'),
    waves &&
      Boolean(spanMs) &&
      t('wavePlan', { size: waves.size, interval: format.duration(waves.intervalS * SECOND) }),
  ].filter(Boolean);

  return (
    <FigureCard style={styles.card}>
      <View style={styles.figures}>
        {order.type !== 'locate' && (
          <Figure
            value={unknown ? DASH : sign + format.number(kilowatts, kilowatts < 1 ? 3 : 1)}
            unit={unknown ? undefined : 'kW'}
            label={t(switchesMode ? 'loadChange' : 'loadPaused')}
          />
        )}
        <Figure
          value={spanMs === 0 ? t('atOnce') : format.duration(spanMs)}
          label={t(spanMs === 0 ? 'starts' : 'takes')}
        />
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
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2 * space.xl,
    rowGap: space.md,
  },
});
