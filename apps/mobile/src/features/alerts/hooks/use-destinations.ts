import {
  destinationInputSchema,
  type Destination,
  type DestinationInput,
  type Severity,
} from '@rigdeck/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { queryKeys } from '@/lib/query-keys';
import { useForm, type Form } from '@/shared/hooks/use-form';
import {
  fetchDestinations,
  removeDestination,
  saveDestination,
  testDestination,
} from '../services/destinations';

export function useDestinations(): UseQueryResult<Destination[]> {
  return useQuery({ queryKey: queryKeys.destinations, queryFn: fetchDestinations, staleTime: 0 });
}

const blank: Required<DestinationInput> = {
  url: '',
  token: '',
  format: 'ntfy',
  minSeverity: 'warning',
};

export function useNewDestinationForm(onAdded: (id: string) => void): Form<typeof blank> {
  const [id] = useState(randomUUID);
  return useForm({
    schema: destinationInputSchema,
    initial: blank,
    onSubmit: (input) => saveDestination(id, input).then(() => onAdded(id)),
  });
}

interface DestinationActions {
  test: UseMutationResult<void, Error, void>;
  setSeverity: UseMutationResult<void, Error, Severity>;
  remove: () => Promise<void>;
}

export function useDestinationActions(id: string): DestinationActions {
  const test = useMutation({ mutationFn: () => testDestination(id) });
  const setSeverity = useMutation({
    mutationFn: (minSeverity: Severity) => saveDestination(id, { minSeverity }),
  });
  return { test, setSeverity, remove: () => removeDestination(id) };
}
