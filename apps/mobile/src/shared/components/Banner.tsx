import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/lib/theme';
import { useLargeText } from '../hooks/use-large-text';
import { AppText } from './AppText';
import { Button, RoundButton } from './Button';
import { Icon, type IconName } from './Icon';

const toneIcons: Record<Tone, IconName> = {
  accent: 'information-circle',
  info: 'information-circle',
  neutral: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  /** With no message there is no banner. */
  message: string | null | undefined;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** A cross at its end. The label is read out. */
  dismissal?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'danger',
  icon = toneIcons[tone],
  action,
  dismissal,
}: BannerProps): ReactElement | null {
  const isLarge = useLargeText();
  if (!message) return null;
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
      <View style={isLarge ? styles.stacked : styles.beside}>
        <AppText
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          color={text}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Button variant="plain" style={isLarge ? styles.below : styles.action} {...action} />
        )}
      </View>
      {dismissal && (
        <View style={styles.dismissal}>
          <RoundButton variant="plain" icon="close" {...dismissal} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.cell,
  },
  beside: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { flex: 1 },
  below: { alignSelf: 'flex-end', marginBottom: space.sm },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md },
  dismissal: { marginLeft: -space.md, marginRight: -space.sm },
  action: { maxWidth: '40%' },
});
