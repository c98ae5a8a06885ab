import { displayNameOf, type Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { ConfirmSheet } from '@/shared/components';
import { useCanSwitch } from '@/stores/fleet';
import { useCommands } from '../hooks/use-commands';
import { obstacleTo, plainOrders } from '../rules/orders';
import { commandStrings } from '../strings';

export function RestartSheet({
  machine,
  onClose,
}: {
  machine: Machine;
  onClose: () => void;
}): ReactElement {
  const { t } = useStrings(commandStrings);
  const canSwitch = useCanSwitch();
  const { send, sending } = useCommands(machine.id);
  return (
    <ConfirmSheet
      title={t('restartTitle', { name: displayNameOf(machine) })}
      message={t('restartMessage')}
      confirmLabel={t('restart')}
      disabled={!canSwitch || sending || obstacleTo(machine, 'restart') !== null}
      onConfirm={() => send(plainOrders.restart)}
      onClose={onClose}
    />
  );
}
