import type { Machine } from '@rigdeck/contract';
import { useState } from 'react';
import { machinesNeeding, wakeConsents, type WakeConsent } from '../rules/forecast';

interface HeldGroup {
  consent: WakeConsent;
  machines: Machine[];
  given: boolean;
  give: (given: boolean) => void;
}

/** A consent covers the machines that were named when it was given, and lapses if another joins them. */
export function useWakeConsents(toWake: readonly Machine[]): HeldGroup[] {
  const [named, setNamed] = useState<Partial<Record<WakeConsent, Set<string>>>>({});
  return wakeConsents.flatMap((consent) => {
    const machines = machinesNeeding(consent, toWake);
    if (machines.length === 0) return [];
    return {
      consent,
      machines,
      given: machines.every(({ id }) => named[consent]?.has(id)),
      give: (given) =>
        setNamed({ ...named, [consent]: new Set(given ? machines.map(({ id }) => id) : []) }),
    };
  });
}
