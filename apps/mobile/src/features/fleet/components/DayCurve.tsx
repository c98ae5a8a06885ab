import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '@/lib/theme';
import { unbrokenRuns, type Spot } from '../rules/series';

const STROKE = 2.5;

/** In SVG, so that the dashboard never waits for Skia. */
export function DayCurve({
  spots,
  height,
}: {
  spots: readonly Spot[];
  height: number;
}): ReactElement {
  const [width, setWidth] = useState(0);
  const xOf = (x: number): number => STROKE + x * (width - 2 * STROKE);
  return (
    <View aria-hidden style={{ height }} onLayout={(e) => setWidth(e.nativeEvent.layout.width)}>
      <Svg style={styles.drawing} width={width} height={height}>
        <Defs>
          <LinearGradient id="under-curve" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.5} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {unbrokenRuns(spots).map((run) => {
          // The closing step of no length makes a lone reading a dot.
          const line = `M${run.map(({ x, y }) => `${xOf(x)} ${(1 - y) * height}`).join('L')}h0`;
          const start = xOf(run[0]?.x ?? 0);
          return (
            <G key={line}>
              <Path d={`${line}V${height}H${start}z`} fill="url(#under-curve)" />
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

// Out of the flow, so that the drawing never keeps its box from shrinking.
const styles = StyleSheet.create({ drawing: { position: 'absolute' } });
