import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/lib/theme';
import { Announcement, AppText, IconTile, type IconName } from '@/shared/components';
import type { ProgressWords } from '../rules/wording';

const TILE = 38;

const endIcons: Partial<Record<Tone, IconName>> = {
  good: 'checkmark',
  danger: 'close',
  warning: 'alert',
  neutral: 'stop',
};

interface ProgressLineProps extends ProgressWords {
  title: string;
  /** Muted text at the title's end. */
  aside?: string;
  /** For long lists, where hundreds of spinners would only be noise. */
  still?: boolean;
  /** VoiceOver reads out each step. */
  announced?: boolean;
  children?: ReactNode;
}

/** How far one command has come on one machine. */
export function ProgressLine({
  title,
  aside,
  step,
  reason,
  tone,
  still,
  announced,
  children,
}: ProgressLineProps): ReactElement {
  const icon = endIcons[tone] ?? (still ? 'hourglass-outline' : null);
  const { text, fill } = tones[tone];
  return (
    <View style={styles.line}>
      {announced && <Announcement message={[title, step, reason].filter(Boolean).join('. ')} />}
      {icon ? (
        <IconTile name={icon} tone={tone} size={TILE} />
      ) : (
        <View style={[styles.spinner, { backgroundColor: fill }]}>
          <ActivityIndicator color={text} aria-hidden />
        </View>
      )}
      <View style={styles.words}>
        <View style={styles.head}>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          {aside ? (
            <AppText variant="caption" muted>
              {aside}
            </AppText>
          ) : null}
        </View>
        <AppText variant="label" color={text}>
          {step}
        </AppText>
        {reason ? (
          <AppText variant="caption" muted>
            {reason}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  spinner: {
    width: TILE,
    height: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  words: { flex: 1, gap: 2 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
