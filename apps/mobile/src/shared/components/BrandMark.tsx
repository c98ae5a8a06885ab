import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '@/lib/theme';

/** Two decks of a rack, with a bolt across them. */
export function BrandMark(): ReactElement {
  return (
    <Svg width={72} height={72} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={22} fill={colors.accent} />
      {[17, 38].map((top) => (
        <G key={top}>
          <Rect x={13} y={top} width={46} height={17} rx={6} fill={colors.ink} />
          <Circle cx={21.5} cy={top + 8.5} r={2.8} fill={colors.accent} />
        </G>
      ))}
      <Path
        d="M46 20.5 33 38.5h7.5L38 51.5l13-18h-7.5z"
        fill={colors.accent}
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
