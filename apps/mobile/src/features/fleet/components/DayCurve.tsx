import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '@/lib/theme';
import { unbrokenRuns, type Spot } from '../rules/series';

const HEIGHT = 44;
const STROKE = 2.5;

/** In SVG, so that the dashboard never waits for Skia. The words above it give its range. */
export function DayCurve({ spots }: { spots: readonly Spot[] }): ReactElement {
  const [width, setWidth] = useState(0);
  const xOf = (x: number): number => STROKE + x * (width - 2 * STROKE);
  return (
    <View aria-hidden style={styles.plot} onLayout={(e) => setWidth(e.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id="under-curve" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.5} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {unbrokenRuns(spots).map((run) => {
          // The closing step of no length makes a lone reading a dot.
          const line = `M${run.map(({ x, y }) => `${xOf(x)} ${(1 - y) * HEIGHT}`).join('L')}h0`;
          const start = xOf(run[0]?.x ?? 0);
          return (
            <G key={line}>
              <Path d={`${line}V${HEIGHT}H${start}z`} fill="url(#under-curve)" />
              <Path
                d={line}
                fill="none"
                stroke={colors.chartLine}
                strokeWidth={STROKE}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
