import type { PoolProfile } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PoolLines } from '@/features/commands/components/PoolLines';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Banner, Button, Card, Pill, RoundButton } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useCanSwitch } from '@/stores/fleet';
import { poolStrings } from '../strings';

/** How a profile stands with the machines that a screen is about. */
export interface ProfileStanding {
  /** Why it cannot be applied. */
  obstacle?: string;
  disabled?: boolean;
}

interface PoolProfileCardProps extends ProfileStanding {
  profile: PoolProfile;
  /** Shown where the profile is active. */
  badge?: string;
  outdatedCount: number;
  onApply: () => void;
  /** Applies it to the outdated machines. */
  onApplyChange?: () => void;
  onEdit: () => void;
}

export function PoolProfileCard({
  profile,
  badge,
  obstacle,
  disabled,
  outdatedCount,
  onApply,
  onApplyChange,
  onEdit,
}: PoolProfileCardProps): ReactElement {
  const { t } = useStrings(poolStrings);
  const online = useOnline();
  const canSwitch = useCanSwitch();
  const offersChange = outdatedCount > 0 && onApplyChange !== undefined;
  return (
    <Card role="group" aria-label={profile.label} style={styles.card}>
      <View style={styles.line}>
        <AppText variant="section" style={styles.rest}>
          {profile.label}
        </AppText>
        {badge ? <Pill tone="good" label={badge} /> : null}
      </View>
      <PoolLines pools={profile.pools} />
      {outdatedCount > 0 && (
        <Banner tone="warning" message={t('outdated', { count: outdatedCount })} />
      )}
      {offersChange && (
        <Button compact label={t('applyChange')} disabled={!canSwitch} onPress={onApplyChange} />
      )}
      {obstacle ? (
        <AppText variant="label" muted>
          {obstacle}
        </AppText>
      ) : null}
      <View style={styles.line}>
        <Button
          compact
          variant={offersChange ? 'secondary' : 'primary'}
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
});
