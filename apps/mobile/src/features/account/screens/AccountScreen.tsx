import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WaveSettingsRow } from '@/features/commands/components/WaveSettingsRow';
import { progressStrings } from '@/features/commands/progress-strings';
import { scheduleStrings } from '@/features/schedules/strings';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { Button, GroupRow, RowGroup, ScrollPage, TabTitle } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { authenticatorStrings } from '../authenticator-strings';
import { DeletionSheet } from '../components/DeletionSheet';
import { IdentityCard } from '../components/IdentityCard';
import { LanguageChoice } from '../components/LanguageChoice';
import { PasswordChangeSheet } from '../components/PasswordChangeSheet';
import { SignOutSheet } from '../components/SignOutSheet';
import { useAccountDetails } from '../hooks/use-account-queries';
import { useAuthenticatorStatus } from '../hooks/use-authenticator';
import { reviewStrings } from '../review-strings';
import { accountStrings } from '../strings';
import { tokenStrings } from '../token-strings';

export function AccountScreen(): ReactElement {
  const { t, locale } = useStrings(accountStrings);
  const { navigate } = useNavigation();
  const online = useOnline();
  const reviewDue = useAccountDetails().data?.reviewDue;
  const authenticator = useAuthenticatorStatus().data;
  const [sheet, setSheet] = useState<'password' | 'signOut' | 'deletion' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <ScrollPage header={<TabTitle title={t('title')} subtitle={t('subtitle')} />}>
      <IdentityCard />
      <RowGroup title={t('security')}>
        {reviewDue && (
          <GroupRow
            danger
            icon="warning-outline"
            title={reviewStrings[locale]('title')}
            onPress={() => navigate('Review')}
          />
        )}
        <GroupRow
          icon="phone-portrait-outline"
          title={t('sessions')}
          onPress={() => navigate('Sessions')}
        />
        <GroupRow
          icon="key-outline"
          title={t('changePassword')}
          disabled={!online}
          onPress={() => setSheet('password')}
        />
        <GroupRow
          icon="shield-checkmark-outline"
          title={authenticatorStrings[locale]('title')}
          value={
            authenticator && authenticatorStrings[locale](authenticator.enrolledAt ? 'on' : 'off')
          }
          onPress={() => navigate('Authenticator')}
        />
        <GroupRow
          icon="code-slash-outline"
          title={tokenStrings[locale]('title')}
          onPress={() => navigate('ApiTokens')}
        />
        <GroupRow icon="time-outline" title={t('activity')} onPress={() => navigate('Activity')} />
      </RowGroup>
      <LanguageChoice />
      <RowGroup title={t('fleet')}>
        <GroupRow
          icon="notifications-outline"
          title={t('alertSettings')}
          onPress={() => navigate('AlertSettings')}
        />
        <GroupRow
          icon="calendar-outline"
          title={scheduleStrings[locale]('title')}
          onPress={() => navigate('AllSchedules')}
        />
        <GroupRow
          icon="albums-outline"
          title={progressStrings[locale]('batches')}
          onPress={() => navigate('Batches')}
        />
        <WaveSettingsRow />
        <GroupRow
          icon="ribbon-outline"
          title={t('warranty')}
          onPress={() => navigate('Warranty')}
        />
        <GroupRow
          icon="swap-horizontal-outline"
          title={t('replaceRelay')}
          onPress={() => navigate('ReplaceAgent')}
        />
      </RowGroup>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('signOut')}
        onPress={() => setSheet('signOut')}
      />
      <View style={styles.apart}>
        <RowGroup>
          <GroupRow
            danger
            icon="trash-outline"
            title={t('deleteData')}
            disabled={!online}
            onPress={() => setSheet('deletion')}
          />
        </RowGroup>
      </View>
      {sheet === 'password' && <PasswordChangeSheet onClose={close} />}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
      {sheet === 'deletion' && <DeletionSheet onClose={close} />}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: space.xl } });
