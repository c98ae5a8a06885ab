import { RESEND_COOLDOWN_S, SECOND } from '@rigdeck/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { sizes } from '@/lib/theme';
import { AppText, Banner, Button, RequestFailure } from '@/shared/components';
import { useSecondsUntil } from '@/shared/hooks/use-seconds-until';
import type { PendingChallenge } from '@/stores/session';
import { mailAnotherCode } from '../services/challenge';
import { authStrings } from '../strings';

function AfterCooldown({ children }: { children: ReactElement }): ReactElement {
  const { t, format } = useStrings(authStrings);
  const [until] = useState(() => Date.now() + RESEND_COOLDOWN_S * SECOND);
  const secondsLeft = useSecondsUntil(until);
  if (secondsLeft === 0) return children;
  return (
    <View style={styles.waiting}>
      <AppText muted centered tabular>
        {t('resendIn', { wait: format.duration(secondsLeft * SECOND) })}
      </AppText>
    </View>
  );
}

export function ResendButton({ pending }: { pending: PendingChallenge }): ReactElement {
  const { t } = useStrings(authStrings);
  const [timesSent, setTimesSent] = useState(0);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: mailAnotherCode,
    onSuccess: () => setTimesSent((times) => times + 1),
  });
  return (
    <View>
      {isSuccess && <Banner tone="good" message={t('resent')} />}
      <RequestFailure error={error} />
      <AfterCooldown key={timesSent}>
        <Button
          variant="plain"
          label={t('resend')}
          busy={isPending}
          onPress={() => mutate(pending)}
        />
      </AfterCooldown>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { minHeight: sizes.target, justifyContent: 'center' },
});
