import { SECOND, type DeviceSession } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { placeName } from '@/lib/place-name';
import { space } from '@/lib/theme';
import { AppText, Card, IconTile, Pill, RoundButton } from '@/shared/components';
import { useServerNow } from '@/shared/hooks/use-server-now';
import { accountStrings } from '../strings';

interface SignedInDeviceProps {
  session: DeviceSession;
  /** Left out when the session cannot be ended just now. */
  onSignOut?: () => void;
}

export function SignedInDevice({ session, onSignOut }: SignedInDeviceProps): ReactElement {
  const { t, locale, format } = useStrings(accountStrings);
  const now = useServerNow(30 * SECOND);
  return (
    <Card style={styles.card}>
      <IconTile name="phone-portrait-outline" tone={session.current ? 'accent' : 'neutral'} />
      <View style={styles.words}>
        <AppText variant="strong">{session.deviceLabel}</AppText>
        <AppText variant="caption" muted>
          {placeName(session.location, locale)}
        </AppText>
        <AppText variant="caption" muted>
          {t('lastSeen', { ago: format.ago(session.current ? now : session.lastSeenAt, now) })}
        </AppText>
        {(session.current || !session.trusted) && (
          <View style={styles.mark}>
            {session.current ? (
              <Pill tone="good" label={t('thisDevice')} />
            ) : (
              <Pill tone="warning" label={t('unverified')} />
            )}
          </View>
        )}
      </View>
      <RoundButton
        icon="log-out-outline"
        label={t('signOutDevice', { device: session.deviceLabel })}
        disabled={!onSignOut}
        onPress={() => onSignOut?.()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  mark: { flexDirection: 'row', marginTop: space.xs },
});
