import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Button, ConfirmSheet, Consequences } from '@/shared/components';
import type { PendingChallenge } from '@/stores/session';
import { disownChallenge } from '../services/challenge';
import { authStrings } from '../strings';

export function NotMeButton({ pending }: { pending: PendingChallenge }): ReactElement {
  const { t } = useStrings(authStrings);
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" label={t('notMe')} onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmSheet
          danger
          title={t('notMeTitle')}
          confirmLabel={t('notMeConfirm')}
          onConfirm={() => disownChallenge(pending)}
          onClose={() => setConfirming(false)}
        >
          <Consequences
            lines={[
              { icon: 'log-out-outline', tone: 'danger', text: t('notMeSessions') },
              { icon: 'key-outline', tone: 'danger', text: t('notMePassword') },
              { icon: 'flash-outline', tone: 'good', text: t('notMeMachines') },
            ]}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
