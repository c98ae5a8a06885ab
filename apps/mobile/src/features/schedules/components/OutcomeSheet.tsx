import { displayNameOf, errorCatalog } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { MachineNames } from '@/features/commands/components/MachineNames';
import { progressStrings } from '@/features/commands/progress-strings';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { Banner, Button, Sheet } from '@/shared/components';
import { useFleet } from '@/stores/fleet';
import type { RulesOutcome } from '../hooks/use-rule-changes';
import { wordConflict } from '../rules/wording';
import { scheduleStrings } from '../strings';

interface OutcomeSheetProps {
  outcome: RulesOutcome;
  headline: 'added' | 'changed';
  onClose: () => void;
}

/** Says how many machines took a change of rules, and names those that did not. */
export function OutcomeSheet({ outcome, headline, onClose }: OutcomeSheetProps): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const machines = useFleet((fleet) => fleet.machines);
  const namesByReason = new Map<string, string[]>();
  for (const { machineId, error, conflict } of outcome.skipped) {
    const reason = conflict ? wordConflict(conflict, locale) : errorCatalog[error][locale];
    const names = namesByReason.get(reason) ?? [];
    const machine = machines.get(machineId);
    names.push(machine ? displayNameOf(machine) : progressStrings[locale]('unknownMachine'));
    namesByReason.set(reason, names);
  }
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Banner tone="good" message={t(headline, { count: outcome.changed })} />
      {[...namesByReason].map(([reason, names]) => (
        <MachineNames
          key={reason}
          tone="warning"
          title={t('skipped', { count: names.length })}
          names={names}
          reason={reason}
        />
      ))}
      <Button label={commonStrings[locale]('continue')} onPress={onClose} />
    </Sheet>
  );
}
