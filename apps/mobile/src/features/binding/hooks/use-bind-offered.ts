import { StackActions, useNavigation } from '@react-navigation/native';
import type { Machine } from '@rigdeck/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStrings } from '@/lib/i18n';
import { showErrorToast, showToast } from '@/lib/toast';
import { bindAllOffered, requestBinding } from '../services/bind';
import { bindingStrings } from '../strings';
import { useOpenBound } from './use-open-bound';

interface OfferActions {
  addOne: UseMutationResult<Machine, unknown, string>;
  addAll: UseMutationResult<number, unknown, void>;
}

export function useBindOffered(agentId: string): OfferActions {
  const { t } = useStrings(bindingStrings);
  const navigation = useNavigation();
  const openBound = useOpenBound();
  const addOne = useMutation({
    mutationFn: (serial: string) => requestBinding({ serial }),
    onSuccess: (machine) =>
      machine.bindState === 'bound'
        ? openBound(machine)
        : showToast(t('notListedTitle'), { failed: true }),
    onError: showErrorToast,
  });
  const addAll = useMutation({
    mutationFn: () => bindAllOffered(agentId),
    onSuccess: (count) => {
      showToast(t('added', { count }));
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Fleet' }));
    },
    onError: showErrorToast,
  });

  return { addOne, addAll };
}
