import { useState } from 'react';

interface Pull {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Spins only for the user's own pull: iOS shoves the content down whenever `refreshing` is set. */
export function usePull(reload: (() => Promise<unknown>) | undefined): Pull {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([reload?.()]).then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
