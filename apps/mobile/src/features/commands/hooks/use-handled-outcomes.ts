import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/query-keys';
import { showErrorToast } from '@/lib/toast';
import { markHandled, readHandledIds } from '../services/handled-outcomes';

interface HandledOutcomes {
  /** Also true until the list is read, so that nothing dismissed flashes up. */
  isHandled: (id: string) => boolean;
  markHandled: (id: string) => void;
}

export function useHandledOutcomes(): HandledOutcomes {
  const { data: ids = [], isPending } = useQuery({
    queryKey: queryKeys.handledOutcomes,
    queryFn: readHandledIds,
  });
  return {
    isHandled: (id) => isPending || ids.includes(id),
    markHandled: (id) => void markHandled(id).catch(showErrorToast),
  };
}
