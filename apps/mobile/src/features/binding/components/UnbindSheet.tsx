import { displayNameOf, type Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { AppText, Banner, ConfirmSheet } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useUnbind } from '../hooks/use-unbind';
import { upkeepStrings } from '../upkeep-strings';

interface UnbindSheetProps {
  machine: Machine;
  onClose: () => void;
}

const leftAs = { running: 'leftRunning', hibernating: 'leftHibernating' } as const;

export function UnbindSheet({ machine, onClose }: UnbindSheetProps): ReactElement {
  const { t } = useStrings(upkeepStrings);
  const online = useOnline();
  const unbind = useUnbind(machine);
  const { status, mode } = machine;
  return (
    <ConfirmSheet
      title={t('unbindTitle', { name: displayNameOf(machine) })}
      confirmLabel={t('unbind')}
      danger
      disabled={!online}
      onConfirm={unbind}
      onClose={onClose}
    >
      <Banner tone="warning" message={t(status === 'offline' ? 'leftOffline' : leftAs[mode])} />
      <AppText muted>
        {t('unbindLosses')} {t('unbindAgain')}
      </AppText>
    </ConfirmSheet>
  );
}
