import { useNavigation } from '@react-navigation/native';
import type { Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { AppText, Banner, ConfirmSheet } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { unbindMachine } from '../services/upkeep';
import { upkeepStrings } from '../upkeep-strings';

interface UnbindSheetProps {
  machine: Machine;
  onClose: () => void;
}

const leftAs = { running: 'leftRunning', hibernating: 'leftHibernating' } as const;

/** Goes back to the tabs once the machine is gone. */
export function UnbindSheet({ machine, onClose }: UnbindSheetProps): ReactElement {
  const { t } = useStrings(upkeepStrings);
  const navigation = useNavigation();
  const online = useOnline();
  const { id, name, status, mode } = machine;

  const unbind = async (): Promise<void> => {
    await unbindMachine(id);
    showToast(t('unbound', { name }));
    navigation.navigate('Tabs', undefined, { pop: true });
  };

  return (
    <ConfirmSheet
      title={t('unbindTitle', { name })}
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
