import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const colors = {
  page: '#FAF6E9',
  card: '#FFFFFF',
  field: '#F7F4EC',
  track: '#EFECE1',
  hairline: '#EFE8D6',
  outline: '#C4BFB0',
  ink: '#1C1C1E',
  muted: '#66656A',
  accent: '#FFD500',
  accentSoft: '#FFF6D6',
  accentGlow: 'rgba(255, 213, 0, 0.12)',
  chartLine: '#9C7800',
  danger: '#B73221',
  scrim: 'rgba(20, 15, 5, 0.4)',
} as const;

export const gradients = {
  page: ['#FDFBF5', '#F5EFE0'],
  figure: ['#FFF2B2', '#FFFDF8'],
} as const;

/** Text on its fill. */
export const tones = {
  accent: { text: colors.ink, fill: colors.accentSoft },
  good: { text: '#276A27', fill: '#DCEEDC' },
  warning: { text: '#855409', fill: '#FBE6C2' },
  danger: { text: colors.danger, fill: '#FAD9D2' },
  info: { text: '#2A538A', fill: '#DCE6F5' },
  neutral: { text: colors.muted, fill: colors.track },
} as const;
export type Tone = keyof typeof tones;

/** The materials of the drawn miner. */
export const artColors = {
  lid: '#F6F5F1',
  front: '#E2E0DA',
  side: '#C9C7C0',
  groove: '#ADABA4',
  housing: '#2B2B2F',
  well: '#131315',
  blade: '#5A5A61',
  shadow: 'rgba(140, 122, 75, 0.18)',
  running: '#34C759',
  hibernating: '#6FA0E6',
  faulty: '#F0503C',
  offline: '#8E8E93',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24 } as const;
export const radius = { tile: 14, cell: 18, card: 24, sheet: 28, pill: 999 } as const;
export const sizes = { target: 44, control: 54, column: 560 } as const;

export const shadows = {
  card: '0 6px 18px rgba(140, 122, 75, 0.09)',
  accent: '0 3px 10px rgba(217, 160, 0, 0.28)',
} as const;

export const pressedLook: ViewStyle = { opacity: 0.78, transform: [{ scale: 0.98 }] };
export const disabledLook: ViewStyle = { opacity: 0.45 };
/** Keeps a phone-wide column in a wide browser window. */
export const columnLook: ViewStyle = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

export const fonts = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  black: 'Inter_900Black',
  code: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

export const typography = {
  hero: { fontFamily: fonts.black, fontSize: 56, lineHeight: 62, letterSpacing: -1.4 },
  title: { fontFamily: fonts.black, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  figure: { fontFamily: fonts.black, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  section: { fontFamily: fonts.black, fontSize: 18, lineHeight: 24, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
