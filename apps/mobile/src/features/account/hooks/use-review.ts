import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { navigationRef } from '@/lib/navigation-ref';
import { finishReview } from '../services/account';
import { useAccountDetails } from './use-account-queries';

/** Opens the review at each start until it is done. Back leaves it, so it never delays a hibernate. */
export function useReviewPrompt(): void {
  const due = useAccountDetails().data?.reviewDue;
  useEffect(() => {
    if (due && navigationRef.isReady()) navigationRef.navigate('Review');
  }, [due]);
}

export function useFinishReview(): UseMutationResult<void, Error, void> {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: finishReview,
    onSuccess: () => navigation.dispatch(StackActions.popTo('Tabs')),
  });
}
