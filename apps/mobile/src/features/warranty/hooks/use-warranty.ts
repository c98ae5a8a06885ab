import { serialSchema, warrantyApi, type WarrantyRecord } from '@rigdeck/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { queryKeys } from '@/lib/query-keys';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { isOutage, lookUpWarranty } from '../services/look-up';

interface WarrantyLookup {
  form: Form<{ serial: string }>;
  /** Null until the serial in the field has been asked for. */
  result: UseQueryResult<WarrantyRecord> | null;
  /** The server or its warranty data cannot be reached, and nothing was kept. */
  unavailable: boolean;
}

/** A valid serial that the screen was opened with is looked up at once. */
export function useWarranty(given = ''): WarrantyLookup {
  const [asked, setAsked] = useState(serialSchema.safeParse(given).data);
  const result = useQuery({
    queryKey: queryKeys.warranty(asked ?? ''),
    queryFn: asked ? () => lookUpWarranty(asked) : skipToken,
    staleTime: 0,
  });
  const form = useForm({
    schema: warrantyApi.lookUp.params,
    initial: { serial: given },
    onSubmit: async ({ serial }) => {
      Keyboard.dismiss();
      if (serial === asked) await result.refetch();
      else setAsked(serial);
    },
  });
  const inField = serialSchema.safeParse(form.values.serial).data;
  const shown = asked && asked === inField ? result : null;
  return { form, result: shown, unavailable: isOutage(shown?.error) };
}
