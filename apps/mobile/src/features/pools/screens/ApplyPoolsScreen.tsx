import { displayNameOf, type Machine, type PoolProfile } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { BatchSheet } from '@/features/commands/components/BatchSheet';
import { CommandStatus } from '@/features/commands/components/CommandStatus';
import { useCommands } from '@/features/commands/hooks/use-commands';
import { reasonStrings } from '@/features/commands/reason-strings';
import { obstacleTo, orderToApply } from '@/features/commands/rules/orders';
import { isPending } from '@/features/commands/rules/progress';
import { useStrings } from '@/lib/i18n';
import type { RouteProps } from '@/lib/routes';
import { AppText, ScrollPage, TopBar } from '@/shared/components';
import { useFleet } from '@/stores/fleet';
import { stopSelecting } from '@/stores/selection';
import { PoolProfileList } from '../components/PoolProfileList';
import { poolStrings } from '../strings';

function ForOneMachine({ machine }: { machine: Machine }): ReactElement {
  const { t, locale } = useStrings(poolStrings);
  const { commands, sending, send } = useCommands(machine.id);
  const applying = commands.some((command) => command.type === 'setPools' && isPending(command));
  return (
    <ScrollPage
      header={<TopBar title={t('title')} />}
      footer={<CommandStatus machine={machine} only="setPools" />}
    >
      <AppText muted>{t('forMachine', { name: displayNameOf(machine) })}</AppText>
      <PoolProfileList
        machineIds={[machine.id]}
        standingOf={({ pools }) => {
          const obstacle = obstacleTo(machine, 'setPools', pools);
          return {
            obstacle: obstacle ? reasonStrings[locale](obstacle) : undefined,
            disabled: sending || applying,
          };
        }}
        onApply={(profile) => send(orderToApply(profile))}
      />
    </ScrollPage>
  );
}

function ForManyMachines({ route, navigation }: RouteProps<'ApplyPools'>): ReactElement {
  const { machineIds } = route.params;
  const { t } = useStrings(poolStrings);
  const [chosen, setChosen] = useState<PoolProfile | null>(null);
  return (
    <ScrollPage header={<TopBar title={t('title')} />}>
      <AppText muted>{t('forMachines', { count: machineIds.length })}</AppText>
      <PoolProfileList machineIds={machineIds} onApply={setChosen} />
      {chosen && (
        <BatchSheet
          order={orderToApply(chosen)}
          machineIds={machineIds}
          profile={chosen}
          onClose={() => setChosen(null)}
          onStarted={(batchId) => {
            stopSelecting();
            navigation.replace('BatchProgress', { batchId });
          }}
        />
      )}
    </ScrollPage>
  );
}

export function ApplyPoolsScreen(props: RouteProps<'ApplyPools'>): ReactElement {
  const [firstId = '', secondId] = props.route.params.machineIds;
  const machine = useFleet(({ machines }) => (secondId ? undefined : machines.get(firstId)));
  return machine ? <ForOneMachine machine={machine} /> : <ForManyMachines {...props} />;
}
