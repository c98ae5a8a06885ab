import { expect } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';
import { queryCache } from '@/lib/query-cache';

/** Waits for the requests under way, and for the timers by which caches and lists then draw. */
export async function settle() {
  await waitFor(() => expect(queryCache.isFetching()).toBe(0));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}
