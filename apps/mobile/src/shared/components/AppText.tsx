import { Children, createContext, use, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, typography } from '@/lib/theme';
import { Announcement } from './Announcement';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  muted?: boolean;
  centered?: boolean;
  /** Digits of one width, so that a live figure does not jitter. On by default for figures. */
  tabular?: boolean;
}

/** Past these, a long word of large type no longer fits a small phone's line. */
const growthLimits: Partial<Record<keyof typeof typography, number>> = {
  hero: 1.2,
  title: 1.5,
  section: 1.6,
};

/** How many times its size a text may grow with the phone's setting. */
export const TextGrowthLimit = createContext(2);

export function AppText({
  variant = 'body',
  muted,
  color = muted ? colors.muted : colors.ink,
  centered,
  tabular = variant === 'hero' || variant === 'figure',
  style,
  ...props
}: AppTextProps): ReactElement {
  const growthLimit = Math.min(use(TextGrowthLimit), growthLimits[variant] ?? Infinity);
  const look: TextStyle = {
    color,
    textAlign: centered ? 'center' : undefined,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
  };
  const live = props['aria-live'] && props['aria-live'] !== 'off';
  return (
    <>
      <Text
        role={variant === 'title' || variant === 'section' ? 'heading' : undefined}
        maxFontSizeMultiplier={growthLimit}
        style={[typography[variant], look, style]}
        {...props}
      />
      {live && <Announcement message={Children.toArray(props.children).join('')} />}
    </>
  );
}
