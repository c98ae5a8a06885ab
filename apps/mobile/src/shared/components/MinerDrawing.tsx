import type { Standing } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { artColors as art, colors } from '@/lib/theme';

const looks: Record<Standing, { light: string; trim: string }> = {
  online: { light: art.running, trim: colors.accent },
  hibernating: { light: art.hibernating, trim: art.hibernating },
  faulty: { light: art.faulty, trim: art.faulty },
  offline: { light: art.offline, trim: art.offline },
};

const BLADE_ANGLES = Array.from({ length: 7 }, (_, index) => (index * 360) / 7);
const SCREWS = [-21.5, 21.5].flatMap((x) => [
  { x, y: -21.5 },
  { x, y: 21.5 },
]);
const FINS = [58, 67, 76, 85, 94, 103, 112];

function Fan({ y, trim }: { y: number; trim: string }): ReactElement {
  return (
    <G transform={`translate(55 ${y})`}>
      <Rect x={-26} y={-26} width={52} height={52} rx={7} fill={art.housing} />
      <Circle r={22.5} fill={art.well} stroke={trim} strokeWidth={1.8} />
      {BLADE_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M-2-6C-6-11-5-17 0-20c4 0 8 1.5 11 3.5C5-15 3-11 4-5z"
          fill={art.blade}
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={7.5} fill={art.housing} />
      <Circle r={4.5} fill={trim} />
      {SCREWS.map((screw) => (
        <Circle key={`${screw.x},${screw.y}`} cx={screw.x} cy={screw.y} r={1.3} fill={art.groove} />
      ))}
    </G>
  );
}

/** An ASIC miner seen from its front corner. Decoration: a pill says the same in words. */
export function MinerDrawing({
  standing = 'online',
  size = 160,
}: {
  standing?: Standing;
  size?: number;
}): ReactElement {
  const { light, trim } = looks[standing];
  return (
    <Svg width={size} height={size} viewBox="0 0 170 170" aria-hidden>
      <Ellipse cx={84} cy={154} rx={72} ry={12} fill={art.shadow} transform="rotate(-7 84 154)" />
      <G opacity={standing === 'offline' ? 0.6 : 1} strokeWidth={4} strokeLinejoin="round">
        <Path d="M26 30 84 8h58L84 30z" fill={art.lid} stroke={art.lid} />
        <Path d="m84 30 58-22v128l-58 22z" fill={art.side} stroke={art.side} />
        <G transform="matrix(1 -0.38 0 1 86 30)">
          <Rect y={15} width={58} height={1.2} fill={art.groove} />
          <Rect y={25} width={58} height={20} fill={trim} />
          <Path d="m31 28-9 8.5h6L26 42l9-8.5h-6z" fill={colors.ink} />
          {FINS.map((top) => (
            <Rect key={top} x={8} y={top} width={43} height={3} rx={1.5} fill={art.groove} />
          ))}
        </G>
        <Rect x={24} y={28} width={62} height={132} rx={4} fill={art.front} />
        <Rect x={30} y={34} width={11} height={8} rx={1.5} fill={art.housing} />
        <Rect x={45} y={37} width={16} height={2.5} rx={1.25} fill={art.groove} />
        <Circle cx={76} cy={38} r={6} fill={light} opacity={0.25} />
        <Circle cx={76} cy={38} r={3} fill={light} />
        <Fan y={74} trim={trim} />
        <Fan y={129} trim={trim} />
      </G>
    </Svg>
  );
}
