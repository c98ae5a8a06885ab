import { displayNameOf } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { reasonStrings } from '@/features/commands/reason-strings';
import { obstacleTo } from '@/features/commands/rules/orders';
import { useStrings } from '@/lib/i18n';
import type { RouteProps } from '@/lib/routes';
import {
  Banner,
  Button,
  EmptyState,
  GroupRow,
  OfflineNotice,
  QueryView,
  RowGroup,
  ScrollPage,
  TopBar,
} from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useFleet } from '@/stores/fleet';
import { startSelecting } from '@/stores/selection';
import { OutcomeSheet } from '../components/OutcomeSheet';
import { RuleSheet } from '../components/RuleSheet';
import { ScheduleRow } from '../components/ScheduleRow';
import type { RulesOutcome } from '../hooks/use-rule-changes';
import { useSchedules } from '../hooks/use-schedules';
import type { RulePair } from '../rules/entries';
import { wordPair } from '../rules/wording';
import { scheduleStrings } from '../strings';

/** One machine's rules, or those of all machines with identical ones shown together. */
export function SchedulesScreen({
  route,
  navigation,
}: RouteProps<'Schedules' | 'AllSchedules'>): ReactElement {
  const machineId = route.params?.machineId;
  const { t, locale } = useStrings(scheduleStrings);
  const online = useOnline();
  const machine = useFleet(({ machines }) => (machineId ? machines.get(machineId) : undefined));
  const machineCount = useFleet(({ machines }) => machines.size);
  const query = useSchedules(machineId);
  const [editing, setEditing] = useState<{ machineIds: string[]; saved: RulePair | null } | null>(
    null,
  );
  const [partlyChanged, setPartlyChanged] = useState<RulesOutcome | null>(null);
  const obstacle = machine && obstacleTo(machine, 'setMode');

  const onChanged = (outcome: RulesOutcome): void => {
    if (outcome.skipped.length > 0) setPartlyChanged(outcome);
  };
  const onEdited = (outcome: RulesOutcome): void => {
    setEditing(null);
    onChanged(outcome);
  };
  const add = (): void => {
    if (machineId) return setEditing({ machineIds: [machineId], saved: null });
    startSelecting();
    navigation.navigate('Tabs', { screen: 'Fleet' }, { pop: true });
  };
  return (
    <ScrollPage
      header={
        <TopBar
          title={t('title')}
          subject={machineId ? machine && displayNameOf(machine) : t('allMachines')}
        />
      }
      footer={
        <Button
          icon="add"
          label={t(machineId ? 'add' : 'selectMachines')}
          disabled={!online || Boolean(obstacle) || (!machineId && machineCount === 0)}
          onPress={add}
        />
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice />
      <Banner tone="warning" message={obstacle && reasonStrings[locale](obstacle)} />
      <QueryView query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState icon="calendar-outline" title={t('empty')} message={t('emptyMessage')} />
          ) : (
            <RowGroup>
              {entries.map((entry, index) => (
                <ScheduleRow
                  key={`${index} ${wordPair(entry, locale)}`}
                  entry={entry}
                  namesMachines={!machineId}
                  onChanged={onChanged}
                  onEdit={() => setEditing({ machineIds: entry.machineIds, saved: entry })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {!machineId && <Banner tone="neutral" message={t('howToAdd')} />}
      {machineId && machineCount > 1 && (
        <RowGroup>
          <GroupRow
            icon="calendar-outline"
            title={t('allRules')}
            subtitle={t('allRulesHint')}
            onPress={() => navigation.navigate('AllSchedules')}
          />
        </RowGroup>
      )}
      {editing && <RuleSheet {...editing} onChanged={onEdited} onClose={() => setEditing(null)} />}
      {partlyChanged && (
        <OutcomeSheet
          outcome={partlyChanged}
          headline="changed"
          onClose={() => setPartlyChanged(null)}
        />
      )}
    </ScrollPage>
  );
}
