import type { Machine } from '@rigdeck/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RenameSheet } from '@/features/binding/components/RenameSheet';
import { UnbindSheet } from '@/features/binding/components/UnbindSheet';
import { DASH } from '@/lib/format';
import { useStrings } from '@/lib/i18n';
import { GroupRow, RowGroup } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { detailStrings } from '../detail-strings';
import { currentReport } from '../rules/figures';

export function MachineFacts({ machine }: { machine: Machine }): ReactElement {
  const { t } = useStrings(detailStrings);
  const report = currentReport(machine);
  return (
    <RowGroup title={t('about')}>
      <GroupRow title={t('mode')} value={report ? t(machine.mode) : DASH} />
      <GroupRow title={t('activePool')} subtitle={report?.pool?.url ?? DASH} />
      {report?.pool?.worker ? <GroupRow title={t('worker')} subtitle={report.pool.worker} /> : null}
      <GroupRow title={t('model')} value={machine.model} />
      <GroupRow title={t('serial')} subtitle={machine.serial} />
    </RowGroup>
  );
}

export function MachineLinks({ machine }: { machine: Machine }): ReactElement {
  const { t } = useStrings(detailStrings);
  const { navigate } = useNavigation();
  const disabled = !useOnline();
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
          <GroupRow key={name} title={t(name)} icon={icon} disabled={disabled} onPress={open} />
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
