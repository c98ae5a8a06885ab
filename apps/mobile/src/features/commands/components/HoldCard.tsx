import type { Machine } from '@rigdeck/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStrings } from '@/lib/i18n';
import { GroupRow, RowGroup } from '@/shared/components';
import { useCanSwitch } from '@/stores/fleet';
import { holdStrings } from '../hold-strings';
import { obstacleTo } from '../rules/orders';
import { EndHoldSheet, KeepAsleepSheet, RepairSheet } from './HoldSheets';

/** The ways to hold a machine and to let it go. `children` are rows to show first. */
export function HoldCard({
  machine,
  children,
}: {
  machine: Machine;
  children: ReactNode;
}): ReactElement {
  const { t } = useStrings(holdStrings);
  const disabled = !useCanSwitch();
  const [open, setOpen] = useState<'keepAsleep' | 'repair' | 'end' | null>(null);
  const sheet = { machine, onClose: () => setOpen(null) };
  const reason = machine.hold?.reason;
  const switchable = obstacleTo(machine, 'setMode') === null;
  return (
    <>
      <RowGroup>
        {switchable && children}
        {switchable && (!reason || Boolean(machine.hold?.until)) && (
          <GroupRow
            icon="lock-closed-outline"
            title={t(reason ? 'extend' : 'keepAsleep')}
            subtitle={t('keepAsleepHint')}
            disabled={disabled}
            onPress={() => setOpen('keepAsleep')}
          />
        )}
        {reason && (
          <GroupRow
            icon="lock-open-outline"
            title={t(reason === 'repair' ? 'endRepair' : 'endHold')}
            disabled={disabled}
            onPress={() => setOpen('end')}
          />
        )}
        {reason !== 'repair' && (
          <GroupRow
            icon="build-outline"
            title={t('repair')}
            subtitle={t('repairHint')}
            disabled={disabled}
            onPress={() => setOpen('repair')}
          />
        )}
      </RowGroup>
      {open === 'keepAsleep' && <KeepAsleepSheet {...sheet} />}
      {open === 'repair' && <RepairSheet {...sheet} />}
      {open === 'end' && <EndHoldSheet {...sheet} />}
    </>
  );
}
