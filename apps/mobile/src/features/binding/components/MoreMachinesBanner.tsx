import { StackActions, useNavigation } from '@react-navigation/native';
import type { Machine } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner } from '@/shared/components';
import { useJustBound } from '../hooks/use-open-bound';
import { useRelays } from '../hooks/use-relays';
import { bindingStrings } from '../strings';

function OfferCount({ relayId }: { relayId: string | null }): ReactElement | null {
  const { t } = useStrings(bindingStrings);
  const navigation = useNavigation();
  const count = useRelays().find(({ id }) => id === relayId)?.offered.length;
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

/** On the screen of the machine that was just bound: the way to its relay's other machines. */
export function MoreMachinesBanner({ machine }: { machine: Machine }): ReactElement | null {
  const justBound = useJustBound(({ machineId }) => machineId === machine.id);
  return justBound ? <OfferCount relayId={machine.agentId} /> : null;
}
