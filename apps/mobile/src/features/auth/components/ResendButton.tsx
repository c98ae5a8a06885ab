import { SECOND } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { failedWith } from '@/lib/api-error';
import { useStrings } from '@/lib/i18n';
import { sizes, space } from '@/lib/theme';
import { AppText, Button, RequestFailure } from '@/shared/components';
import type { VerificationView } from '../hooks/use-verification';
import { verifyStrings } from '../verify-strings';

export function ResendButton({
  view: { step, resend, resendInMs },
}: {
  view: VerificationView;
}): ReactElement {
  const { t, format } = useStrings(verifyStrings);
  return (
    <View style={styles.resend}>
      {!failedWith(resend.error, 'rate_limited') && <RequestFailure error={resend.error} />}
      {resendInMs > 0 ? (
        <AppText muted centered tabular>
          {t('resendIn', { wait: format.duration(Math.ceil(resendInMs / SECOND) * SECOND) })}
        </AppText>
      ) : (
        <Button
          variant={step === 'codeExpired' ? 'primary' : 'plain'}
          label={t('resend')}
          busy={resend.isPending}
          onPress={resend.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  resend: { minHeight: sizes.target, justifyContent: 'center', gap: space.sm },
});
