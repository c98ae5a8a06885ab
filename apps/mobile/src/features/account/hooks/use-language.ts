import type { Locale } from '@rigdeck/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/stores/connectivity';
import { chooseLanguage, sendChosenLanguage } from '../services/language';

export function useChooseLanguage(): (locale: Locale) => void {
  return useMutation({ mutationFn: chooseLanguage }).mutate;
}

/** Sends a choice that was made offline. Signing in alone never changes the language of mail. */
export function useLanguageSync(): void {
  const online = useOnline();
  useEffect(() => {
    if (online) void sendChosenLanguage();
  }, [online]);
}
