import type { Machine } from '@rigdeck/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RenameSheet } from '@/features/binding/components/RenameSheet';
import { UnbindSheet } from '@/features/binding/components/UnbindSheet';
import { useStrings } from '@/lib/i18n';
import { GroupRow, RowGroup } from '@/shared/components';
import { useCanSwitch } from '@/stores/fleet';
import { detailStrings } from '../detail-strings';

export function MachineLinks({ machine }: { machine: Machine }): ReactElement {
  const { t } = useStrings(detailStrings);
  const { navigate } = useNavigation();
  const disabled = !useCanSwitch();
  const [sheet, setSheet] = useState<'rename' | 'unbind' | null>(null);
  const { id: machineId, serial } = machine;
  const links = [
    ['pools', 'layers-outline', () => navigate('ApplyPools', { machineIds: [machineId] })],
    ['schedules', 'calendar-outline', () => navigate('Schedules', { machineId })],
    ['warranty', 'shield-checkmark-outline', () => navigate('Warranty', { serial })],
    ['commandHistory', 'time-outline', () => navigate('CommandHistory', { machineId })],
    ['rename', 'pencil-outline', () => setSheet('rename')],
  ] as const;
  return (
    <>
      <RowGroup>
        {links.map(([name, icon, open]) => (
          <GroupRow
            key={name}
            title={t(name)}
            icon={icon}
            // The phone keeps warranty results, so they can be read offline.
            disabled={disabled && name !== 'warranty'}
            onPress={open}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <GroupRow
          danger
          title={t('unbind')}
          icon="unlink-outline"
          disabled={disabled}
          onPress={() => setSheet('unbind')}
        />
      </RowGroup>
      {sheet === 'rename' && <RenameSheet machine={machine} onClose={() => setSheet(null)} />}
      {sheet === 'unbind' && <UnbindSheet machine={machine} onClose={() => setSheet(null)} />}
    </>
  );
}
