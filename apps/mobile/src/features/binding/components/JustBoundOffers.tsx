import { StackActions, useNavigation } from '@react-navigation/native';
import type { Machine } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Banner } from '@/shared/components';
import { useJustBound } from '../hooks/use-open-bound';
import { useAgents } from '../hooks/use-agents';
import { bindingStrings } from '../strings';
import { RenameSheet } from './RenameSheet';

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

function NameOffer({ machine }: { machine: Machine }): ReactElement {
  const { t } = useStrings(bindingStrings);
  const [naming, setNaming] = useState(false);
  return (
    <>
      <Banner
        tone="info"
        icon="pencil"
        message={machine.name === machine.serial ? t('unnamed') : null}
        action={{ label: t('giveName'), onPress: () => setNaming(true) }}
      />
      {naming && <RenameSheet machine={machine} onClose={() => setNaming(false)} />}
    </>
  );
}

/** For the machine that was just bound: a name, and the way to its agent's other machines. */
export function JustBoundOffers({ machine }: { machine: Machine }): ReactElement | null {
  const justBound = useJustBound(({ machineId }) => machineId === machine.id);
  if (!justBound) return null;
  return (
    <>
      <NameOffer machine={machine} />
      <OfferCount agentId={machine.agentId} />
    </>
  );
}
