import { SECOND, type ApiToken } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { placeName } from '@/lib/place-name';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { Banner, Card, ConfirmSheet, GroupRow, RoundButton } from '@/shared/components';
import { useServerNow } from '@/shared/hooks/use-server-now';
import { tokenStrings } from '../token-strings';

interface TokenCardProps {
  token: ApiToken;
  disabled: boolean;
  onApprove: (region: string) => Promise<void>;
  onRevoke: () => Promise<void>;
}

const scopeIcons = { watch: 'eye-outline', switch: 'power-outline' } as const;

export function TokenCard({ token, disabled, onApprove, onRevoke }: TokenCardProps): ReactElement {
  const { t, locale, format } = useStrings(tokenStrings);
  const now = useServerNow(30 * SECOND);
  const [revoking, setRevoking] = useState(false);
  const [approving, setApproving] = useState<ApiToken['blockedIn'][number] | null>(null);
  const { label, scope, lastUsedAt, lastUsedFrom, blockedIn } = token;
  const lastUse =
    lastUsedAt && lastUsedFrom
      ? t('lastUsed', { ago: format.ago(lastUsedAt, now), place: placeName(lastUsedFrom, locale) })
      : t('neverUsed');
  const summary = { icon: scopeIcons[scope], title: label, subtitle: `${t(scope)}\n${lastUse}` };
  return (
    <Card style={styles.card}>
      <GroupRow
        {...summary}
        trailing={
          <RoundButton
            icon="trash-outline"
            label={t('revokeNamed', { label })}
            disabled={disabled}
            onPress={() => setRevoking(true)}
          />
        }
      />
      {blockedIn.map((blocked) => (
        <View key={blocked.region} style={styles.blocked}>
          <Banner
            tone="warning"
            message={t('blocked', { place: placeName(blocked.place, locale) })}
            action={
              disabled ? undefined : { label: t('approve'), onPress: () => setApproving(blocked) }
            }
          />
        </View>
      ))}
      {approving && (
        <ConfirmSheet
          title={t('approveTitle')}
          message={t('approveMessage')}
          confirmLabel={t('approve')}
          onConfirm={() => onApprove(approving.region).then(() => showToast(t('approved')))}
          onClose={() => setApproving(null)}
        >
          <GroupRow
            icon="location-outline"
            title={placeName(approving.place, locale)}
            subtitle={label}
          />
        </ConfirmSheet>
      )}
      {revoking && (
        <ConfirmSheet
          danger
          title={t('revokeTitle')}
          message={t('revokeMessage')}
          confirmLabel={t('revoke')}
          onConfirm={() => onRevoke().then(() => showToast(t('revoked')))}
          onClose={() => setRevoking(false)}
        >
          <GroupRow {...summary} />
        </ConfirmSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  blocked: { marginBottom: space.md },
});
