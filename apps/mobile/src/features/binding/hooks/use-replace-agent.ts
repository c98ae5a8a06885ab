import { StackActions, useNavigation } from '@react-navigation/native';
import { groupInFours, machineApi, type ClaimLabel } from '@rigdeck/contract';
import { useStrings } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { moveToAgent } from '../services/bind';
import { upkeepStrings } from '../upkeep-strings';

interface ReplaceAgentFlow {
  form: Form<{ claimCode: string }>;
  takeLabel: (label: ClaimLabel) => void;
}

export function useReplaceAgent(): ReplaceAgentFlow {
  const { t } = useStrings(upkeepStrings);
  const navigation = useNavigation();
  const form = useForm({
    schema: machineApi.moveToAgent.body,
    initial: { claimCode: '' },
    fieldOfError: { claim_code_unknown: 'claimCode' },
    onSubmit: async ({ claimCode }) => {
      showToast(t('moved', { count: await moveToAgent(claimCode) }));
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Fleet' }));
    },
  });
  const takeLabel = ({ claimCode }: ClaimLabel): void =>
    claimCode
      ? form.set('claimCode', groupInFours(claimCode))
      : showToast(t('noCodeInLabel'), { failed: true });

  return { form, takeLabel };
}
