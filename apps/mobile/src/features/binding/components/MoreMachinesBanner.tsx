import { StackActions, useNavigation } from '@react-navigation/native';
import type { Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner } from '@/shared/components';
import { useJustBound } from '../hooks/use-open-bound';
import { useAgents } from '../hooks/use-agents';
import { bindingStrings } from '../strings';

function OfferCount({ agentId }: { agentId: string | null }): ReactElement | null {
  const { t } = useStrings(bindingStrings);
  const navigation = useNavigation();
  const count = useAgents().find(({ id }) => id === agentId)?.offered.length;
  if (!count) return null;
  const addMore = (): void => navigation.dispatch(StackActions.replace('AddMachine'));
  return (
    <Banner
      tone="info"
      message={t('offeredMore', { count })}
      action={{ label: t('seeOffered'), onPress: addMore }}
    />
  );
}

/** On the screen of the machine that was just bound: the way to its agent's other machines. */
export function MoreMachinesBanner({ machine }: { machine: Machine }): ReactElement | null {
  const justBound = useJustBound(({ machineId }) => machineId === machine.id);
  return justBound ? <OfferCount agentId={machine.agentId} /> : null;
}
