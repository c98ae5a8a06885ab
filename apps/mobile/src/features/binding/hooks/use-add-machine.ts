import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { groupInFours, machineApi, type ClaimLabel, type Machine } from '@rigdeck/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { awaitBinding, refreshRelays, requestBinding } from '../services/bind';
import { useOpenBound } from './use-open-bound';

type BindStage =
  | { step: 1 }
  /** `scanned`: the code came from a relay's page, so that relay is set up already. */
  | { step: 2; scanned?: boolean }
  | { step: 3; claim: Machine };

export interface AddMachineFlow {
  stage: BindStage;
  form: Form<Required<ClaimLabel>>;
  takeLabel: (label: ClaimLabel) => void;
  showSetup: () => void;
  stepBack: () => void;
}

export function useAddMachine(ownsRelay: boolean): AddMachineFlow {
  const navigation = useNavigation();
  const openBound = useOpenBound();
  const [stage, setStage] = useState<BindStage>({ step: 1 });
  const [triedSerial, setTriedSerial] = useState<string>();
  const showSetup = (): void => setStage({ step: 2 });
  const stepBack = (): void => setStage({ step: stage.step === 3 ? 2 : 1 });

  const follow = (claim: Machine): void => {
    if (claim.bindState === 'bound') return openBound(claim);
    if (claim.agentId) refreshRelays();
    setStage({ step: 3, claim });
  };

  // The serial alone is enough for a relay that is ours, and it tells of another owner before
  // anyone sets a relay up. The server counts these tries, so each serial gets one.
  const trySerial = async ({ serial }: ClaimLabel): Promise<void> => {
    const machine = serial === triedSerial ? null : await requestBinding({ serial });
    if (machine?.bindState === 'bound') return openBound(machine);
    setTriedSerial(serial);
    showSetup();
  };

  const claim = (label: ClaimLabel): Promise<void> =>
    requestBinding(label).then(follow, (error: unknown) => {
      if (stage.step === 3) showSetup();
      throw error;
    });

  const form = useForm({
    schema: machineApi.bind.body,
    initial: { serial: '', claimCode: '' },
    toInput: ({ serial, claimCode }) =>
      stage.step === 1 || (ownsRelay && !claimCode.trim()) ? { serial } : { serial, claimCode },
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

  // The phone's own Back goes one step back, and keeps what was typed.
  usePreventRemove(stage.step > 1, ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') return navigation.dispatch(action);
    stepBack();
  });

  const takeLabel = ({ serial, claimCode }: ClaimLabel): void => {
    form.set('serial', serial);
    if (!claimCode) return;
    form.set('claimCode', groupInFours(claimCode));
    setStage({ step: 2, scanned: true });
  };

  return { stage, form, takeLabel, showSetup, stepBack };
}
