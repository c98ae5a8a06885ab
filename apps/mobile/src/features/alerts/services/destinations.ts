import { destinationApi, type Destination, type DestinationChange } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { queryCache } from '@/lib/query-cache';
import { queryKeys } from '@/lib/query-keys';

const refresh = (): Promise<void> =>
  queryCache.invalidateQueries({ queryKey: queryKeys.destinations });

export async function fetchDestinations(): Promise<Destination[]> {
  return (await callApi(destinationApi.list)).items;
}

export const saveDestination = (id: string, body: DestinationChange): Promise<void> =>
  callApi(destinationApi.save, { params: { id }, body }).then(refresh);

export const removeDestination = (id: string): Promise<void> =>
  callApi(destinationApi.remove, { params: { id } }).then(refresh);

export const testDestination = (id: string): Promise<void> =>
  callApi(destinationApi.test, { params: { id } }).then(refresh);
