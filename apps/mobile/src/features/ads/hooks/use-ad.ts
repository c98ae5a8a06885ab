import { useEffect, useState } from 'react';
import { useLocale } from '@/lib/i18n';
import { houseAdSlot, type Ad, type AdSlot } from '../services/ad-slot';

export type { AdSlot };

/** Null until one has loaded, and when loading fails. */
export function useAd(slot: AdSlot = houseAdSlot): Ad | null {
  const locale = useLocale();
  const [ad, setAd] = useState<Ad | null>(null);
  useEffect(() => {
    let wanted = true;
    void slot
      .load(locale)
      .catch(() => null)
      .then((loaded) => wanted && setAd(loaded));
    return () => {
      wanted = false;
    };
  }, [slot, locale]);
  return ad;
}
