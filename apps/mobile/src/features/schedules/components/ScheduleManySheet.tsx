import { errorCatalog } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { MachineNames } from '@/features/commands/components/MachineNames';
import { progressStrings } from '@/features/commands/progress-strings';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { Banner, Button, Sheet } from '@/shared/components';
import { useFleet } from '@/stores/fleet';
import { wordConflict } from '../rules/wording';
import { addToMachines, type AddedToMany } from '../services/schedules';
import { scheduleStrings } from '../strings';
import { RuleSheet } from './RuleSheet';

function Skipped({ skipped }: Pick<AddedToMany, 'skipped'>): ReactElement[] {
  const { t, locale } = useStrings(scheduleStrings);
  const machines = useFleet((fleet) => fleet.machines);
  const namesByReason = new Map<string, string[]>();
  for (const { machineId, error, conflict } of skipped) {
    const reason = conflict ? wordConflict(conflict, locale) : errorCatalog[error][locale];
    const names = namesByReason.get(reason) ?? [];
    names.push(machines.get(machineId)?.name ?? progressStrings[locale]('unknownMachine'));
    namesByReason.set(reason, names);
  }
  return [...namesByReason].map(([reason, names]) => (
    <MachineNames
      key={reason}
      tone="warning"
      title={t('skipped', { count: names.length })}
      names={names}
      reason={reason}
    />
  ));
}

interface ScheduleManySheetProps {
  machineIds: string[];
  onClose: () => void;
}

export function ScheduleManySheet({ machineIds, onClose }: ScheduleManySheetProps): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const [outcome, setOutcome] = useState<AddedToMany | null>(null);
  if (!outcome) {
    return (
      <RuleSheet
        title={t('addToMany', { count: machineIds.length })}
        onSave={(rule) => addToMachines(machineIds, rule).then(setOutcome)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Banner
        tone={outcome.added > 0 ? 'good' : 'danger'}
        message={t('added', { count: outcome.added })}
      />
      <Skipped skipped={outcome.skipped} />
      <Button label={commonStrings[locale]('continue')} onPress={onClose} />
    </Sheet>
  );
}
