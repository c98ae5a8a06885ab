import type { PoolProfile } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, space } from '@/lib/theme';
import { AppText, Button, Card, Pill, RoundButton } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useCanSwitch } from '@/stores/fleet';
import { poolStrings } from '../strings';

/** How a profile stands with the machines that a screen is about. */
export interface ProfileStanding {
  /** Shown where the profile is active. */
  badge?: string;
  /** Why it cannot be applied. */
  obstacle?: string;
  disabled?: boolean;
}

interface PoolProfileCardProps extends ProfileStanding {
  profile: PoolProfile;
  onApply: () => void;
  onEdit: () => void;
}

export function PoolProfileCard({
  profile,
  badge,
  obstacle,
  disabled,
  onApply,
  onEdit,
}: PoolProfileCardProps): ReactElement {
  const { t } = useStrings(poolStrings);
  const online = useOnline();
  const canSwitch = useCanSwitch();
  return (
    <Card role="group" aria-label={profile.label} style={styles.card}>
      <View style={styles.line}>
        <AppText variant="section" style={styles.rest}>
          {profile.label}
        </AppText>
        {badge ? <Pill tone="good" label={badge} /> : null}
      </View>
      {profile.pools.map(({ url, worker }, index) => (
        <View key={index} style={styles.line}>
          <View style={[styles.priority, index === 0 && styles.main]}>
            <AppText variant="label">{index + 1}</AppText>
          </View>
          <View style={styles.rest}>
            {/* Apart, so that a line breaks before the port and never inside it. */}
            <View style={styles.address}>
              <AppText style={styles.host}>{url.replace(/^.*\/\/|:\d+$/g, '')}</AppText>
              <AppText>{url.slice(url.lastIndexOf(':'))}</AppText>
            </View>
            <AppText variant="caption" muted>
              {`${url.split('://')[0]} · ${worker}`}
            </AppText>
          </View>
        </View>
      ))}
      {obstacle ? (
        <AppText variant="label" muted>
          {obstacle}
        </AppText>
      ) : null}
      <View style={styles.line}>
        <Button
          compact
          label={t('apply')}
          disabled={!canSwitch || disabled || Boolean(obstacle)}
          onPress={onApply}
          style={styles.rest}
        />
        <RoundButton
          icon="create-outline"
          label={t('editNamed', { label: profile.label })}
          disabled={!online}
          onPress={onEdit}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  rest: { flex: 1 },
  address: { flexDirection: 'row', flexWrap: 'wrap' },
  host: { flexShrink: 1 },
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
