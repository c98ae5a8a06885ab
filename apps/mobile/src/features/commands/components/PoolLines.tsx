import type { ReportedPool } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/lib/theme';
import { AppText } from '@/shared/components';

interface PoolLinesProps {
  pools: readonly ReportedPool[];
  /** Numbers them by priority. */
  ranked?: boolean;
}

/** Where earnings go: each pool's address and worker, never cut short. */
export function PoolLines({ pools, ranked = true }: PoolLinesProps): ReactElement {
  return (
    <View style={styles.lines}>
      {pools.map(({ url, worker }, index) => {
        const [, scheme, host, port] = /^(?:([\w+]+):\/\/)?(.*?)(:\d+)?$/s.exec(url) ?? [];
        return (
          <View key={index} style={styles.line}>
            {ranked && (
              <View style={[styles.priority, index === 0 && styles.main]}>
                <AppText variant="label">{index + 1}</AppText>
              </View>
            )}
            <View style={styles.words}>
              {/* Apart, so that a line breaks before the port and never inside it. */}
              <View style={styles.address}>
                <AppText style={styles.host}>{host}</AppText>
                <AppText>{port}</AppText>
              </View>
              <AppText variant="caption" muted>
                {scheme ? `${scheme} · ` : null}
                <AppText variant="label">{worker}</AppText>
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  address: { flexDirection: 'row', flexWrap: 'wrap' },
  host: { flexShrink: 1, maxWidth: '100%' },
  priority: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  main: { backgroundColor: colors.accentSoft },
});
