import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocale } from '@/lib/i18n';
import { useOnline } from '@/stores/connectivity';
import { saveLanguage } from '../services/account';

/** Mail and pushes follow the app's language: after sign-in, a switch, or a time offline. */
export function useLanguageSync(): void {
  const locale = useLocale();
  const online = useOnline();
  // The scope sends quick switches in order.
  const { mutate } = useMutation({ mutationFn: saveLanguage, scope: { id: 'language' } });
  useEffect(() => {
    if (online) mutate(locale);
  }, [locale, online, mutate]);
}
