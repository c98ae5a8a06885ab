import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Button, ConfirmSheet, Consequences } from '@/shared/components';
import { verifyStrings } from '../verify-strings';

export function NotMeButton({ onConfirm }: { onConfirm: () => Promise<void> }): ReactElement {
  const { t } = useStrings(verifyStrings);
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" label={t('notMe')} onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmSheet
          danger
          title={t('notMeTitle')}
          confirmLabel={t('notMeConfirm')}
          onConfirm={onConfirm}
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
