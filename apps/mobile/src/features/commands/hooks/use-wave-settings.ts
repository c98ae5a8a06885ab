import { commandApi, type WaveSettings } from '@rigdeck/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { queryKeys } from '@/lib/query-keys';
import { useForm, type Form } from '@/shared/hooks/use-form';
import { fetchWaveSettings, saveWaveSettings } from '../services/batches';

export function useWaveSettings(): WaveSettings | undefined {
  return useQuery({ queryKey: queryKeys.waveSettings, queryFn: fetchWaveSettings }).data;
}

/** Sends only what was changed here, so that another phone's change stays. */
export function useWaveForm(
  saved: WaveSettings,
  onSaved: () => void,
): Form<{ size: string; intervalS: string; perAgent: boolean }> {
  const [initial] = useState({
    ...saved,
    size: String(saved.size),
    intervalS: String(saved.intervalS),
  });
  return useForm({
    schema: commandApi.saveWaves.body,
    initial,
    toInput: ({ size, intervalS, perAgent }) => ({
      ...(size !== initial.size && { size: Number(size) }),
      ...(intervalS !== initial.intervalS && { intervalS: Number(intervalS) }),
      ...(perAgent !== initial.perAgent && { perAgent }),
    }),
    onSubmit: (changes) => saveWaveSettings(changes).then(onSaved),
  });
}
