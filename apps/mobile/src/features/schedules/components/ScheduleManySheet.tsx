import { useState, type ReactElement } from 'react';
import type { RulesOutcome } from '../hooks/use-rule-changes';
import { OutcomeSheet } from './OutcomeSheet';
import { RuleSheet } from './RuleSheet';

interface ScheduleManySheetProps {
  machineIds: string[];
  onClose: () => void;
}

export function ScheduleManySheet({ machineIds, onClose }: ScheduleManySheetProps): ReactElement {
  const [outcome, setOutcome] = useState<RulesOutcome | null>(null);
  if (outcome) return <OutcomeSheet outcome={outcome} headline="added" onClose={onClose} />;
  return (
    <RuleSheet machineIds={machineIds} saved={null} onChanged={setOutcome} onClose={onClose} />
  );
}
