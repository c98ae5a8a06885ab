import { Circle, DashPathEffect, Line as Rule, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { Area, CartesianChart, Line } from 'victory-native';
import { colors } from '@/lib/theme';
import { unbrokenRuns, type Series } from '../rules/series';

export interface TraceProps {
  series: Series;
  color: string;
}

const UNIT: [number, number] = [0, 1];
const DOT_RADIUS = 3;

/** One measure's line, with its gaps open and its limit dashed. */
export function Trace({ series: { spots, limitY }, color }: TraceProps): ReactElement {
  const alone = unbrokenRuns(spots).flatMap((run) => (run.length === 1 ? run : []));
  return (
    <CartesianChart
      data={spots}
      xKey="x"
      yKeys={['y']}
      domain={{ x: UNIT, y: UNIT }}
      domainPadding={{ left: DOT_RADIUS, right: DOT_RADIUS }}
      yAxis={[{ lineWidth: 0 }]}
    >
      {({ points, xScale, yScale, chartBounds: { left, right, bottom } }) => (
        <>
          <Area points={points.y} y0={bottom} color={color} opacity={0.12} />
          <Line points={points.y} color={color} strokeWidth={2} strokeJoin="round" />
          {alone.map(({ x, y }) => (
            <Circle key={x} cx={xScale(x)} cy={yScale(y)} r={DOT_RADIUS} color={color} />
          ))}
          {limitY !== null && (
            <Rule
              p1={vec(left, yScale(limitY))}
              p2={vec(right, yScale(limitY))}
              color={colors.danger}
              strokeWidth={1.5}
            >
              <DashPathEffect intervals={[5, 5]} />
            </Rule>
          )}
        </>
      )}
    </CartesianChart>
  );
}
