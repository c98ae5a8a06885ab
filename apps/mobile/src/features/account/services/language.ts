import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountApi, coalesce, type Locale } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { chooseLocale, currentLocale } from '@/lib/i18n';
import { queryCache } from '@/lib/query-cache';

const UNSENT_ITEM = 'rigdeck.language-unsent';

export const forgetUnsentLanguage = (): Promise<void> => AsyncStorage.removeItem(UNSENT_ITEM);

/** Tells the server of a choice that it has not heard yet. After a failure, the choice waits. */
export const sendChosenLanguage = coalesce(async () => {
  const locale = currentLocale();
  if ((await AsyncStorage.getItem(UNSENT_ITEM)) !== locale) return;
  const isSent = await callApi(accountApi.setLocale, { body: { locale } }).then(
    () => true,
    () => false,
  );
  if (isSent && locale === currentLocale()) await forgetUnsentLanguage();
});

/** Sets the language of this device and of the account's mail. Other devices keep theirs. */
export async function chooseLanguage(locale: Locale): Promise<void> {
  await chooseLocale(locale);
  await AsyncStorage.setItem(UNSENT_ITEM, locale);
  // Some of what is cached was worded by the server. This also registers the push token anew.
  await Promise.all([sendChosenLanguage(), queryCache.invalidateQueries()]);
}
