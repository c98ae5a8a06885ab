import { groupInFours, machineApi, type ClaimLabel, type Machine } from '@rigdeck/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { refreshAgents } from '../services/agents';
import { awaitBinding, requestBinding, type BindRequest } from '../services/bind';
import { useOpenBound } from './use-open-bound';

/** What step 2 opens with: setting an agent up, typing its code, or checking a scanned one. */
export type ConnectLead = 'setup' | 'code' | 'scanned';

type BindStage = { step: 1 } | { step: 2; lead: ConnectLead } | { step: 3; claim: Machine };

export interface AddMachineFlow {
  stage: BindStage;
  form: Form<Required<ClaimLabel> & { agentName: string }>;
  takeLabel: (label: ClaimLabel) => void;
  connect: (lead: ConnectLead) => void;
  /** Undefined on the first step. */
  stepBack: (() => void) | undefined;
}

export function useAddMachine(ownsAgent: boolean): AddMachineFlow {
  const openBound = useOpenBound();
  const [stage, setStage] = useState<BindStage>({ step: 1 });
  const [triedSerial, setTriedSerial] = useState<string>();
  const connect = (lead: ConnectLead): void => setStage({ step: 2, lead });
  const stepBack = (): void => (stage.step === 3 ? connect('code') : setStage({ step: 1 }));

  const follow = (claim: Machine): void => {
    if (claim.bindState === 'bound') return openBound(claim);
    if (claim.agentId) refreshAgents();
    setStage({ step: 3, claim });
  };

  // The serial alone is enough for an agent that is ours, and it tells of another owner before
  // anyone sets an agent up. The server counts these tries, so each serial gets one.
  const trySerial = async ({ serial }: ClaimLabel): Promise<void> => {
    const machine = serial === triedSerial ? null : await requestBinding({ serial });
    if (machine?.bindState === 'bound') return openBound(machine);
    setTriedSerial(serial);
    connect('code');
  };

  const claim = (request: BindRequest): Promise<void> =>
    requestBinding(request).then(follow, (error: unknown) => {
      if (stage.step === 3) connect('code');
      throw error;
    });

  const form = useForm({
    schema: machineApi.bind.body,
    initial: { serial: '', claimCode: '', agentName: '' },
    toInput: ({ serial, claimCode, agentName }) =>
      stage.step === 1 || (ownsAgent && !claimCode.trim())
        ? { serial }
        : { serial, claimCode, agentName: agentName.trim() || undefined },
    fieldOfError: { already_bound: 'serial' },
    onSubmit: stage.step === 1 ? trySerial : claim,
  });

  const pending = stage.step === 3 && stage.claim.bindState === 'pending' ? stage.claim : null;
  const onDecided = useEffectEvent(follow);
  useEffect(() => {
    if (!pending) return;
    const waiting = new AbortController();
    void awaitBinding(pending, waiting.signal).then(
      (decided) => waiting.signal.aborted || onDecided(decided),
    );
    return () => waiting.abort();
  }, [pending]);

  const takeLabel = ({ serial, claimCode }: ClaimLabel): void => {
    form.set('serial', serial);
    if (!claimCode) return;
    form.set('claimCode', groupInFours(claimCode));
    connect('scanned');
  };

  return { stage, form, takeLabel, connect, stepBack: stage.step > 1 ? stepBack : undefined };
}
