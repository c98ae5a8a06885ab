import type { AlertSelection } from '@rigdeck/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '@/lib/toast';
import { acknowledgeAlerts } from '../services/alerts';

export function useAcknowledge(): UseMutationResult<
  void,
  Error,
  Pick<AlertSelection, 'upTo' | 'ids'>
> {
  return useMutation({ mutationFn: acknowledgeAlerts, onError: (error) => showErrorToast(error) });
}
