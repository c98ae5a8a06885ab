import { SECOND } from '@rigdeck/contract';
import { QueryClient } from '@tanstack/react-query';

// A request is never held back for later: a switch that fires minutes after the tap is unsafe.
// A failed read says so at once, and is fetched again when the connection or the app comes back.
export const queryCache = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: 10 * SECOND,
    },
    mutations: { networkMode: 'always' },
  },
});
