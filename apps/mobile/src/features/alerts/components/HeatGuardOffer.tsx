import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Button, ConfirmSheet } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useTurnOnHeatGuard } from '../hooks/use-alert-rules';
import { settingsStrings } from '../settings-strings';

export function HeatGuardOffer(): ReactElement | null {
  const { t } = useStrings(settingsStrings);
  const online = useOnline();
  const turnOn = useTurnOnHeatGuard();
  const [asking, setAsking] = useState(false);
  if (!turnOn) return null;
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="shield-checkmark-outline"
        label={t('heatGuardOffer')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('heatGuard')}
          message={t('heatGuardHint')}
          confirmLabel={t('heatGuardOffer')}
          onConfirm={turnOn}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
