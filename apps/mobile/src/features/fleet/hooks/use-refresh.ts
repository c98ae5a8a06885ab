import { useState } from 'react';
import { liveResync } from '@/lib/live-changes';
import { readFleet } from '../services/read-fleet';

export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    liveResync.emit();
    void readFleet().then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
