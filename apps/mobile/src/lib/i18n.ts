import AsyncStorage from '@react-native-async-storage/async-storage';
import { localeOf, localeSchema, type Locale, type Localized } from '@rigdeck/contract';
import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import { create } from 'zustand';
import { formats, type Formats } from './format';

const LANGUAGE_ITEM = 'rigdeck.language';

type Phrase = string | { zero?: string; one: string; other: string };
type PhraseValues = Record<string, string | number>;
export type Translate<Key extends string> = (key: Key, values?: PhraseValues) => string;

const useLanguage = create<{ locale: Locale }>(() => ({
  locale: localeOf(getLocales()[0].languageTag),
}));

export const useLocale = (): Locale => useLanguage((state) => state.locale);
export const currentLocale = (): Locale => useLanguage.getState().locale;
/** Returns the way to stop. */
export const onLocaleChange = (listener: () => void): (() => void) =>
  useLanguage.subscribe(listener);

export async function chooseLocale(locale: Locale): Promise<void> {
  useLanguage.setState({ locale });
  await AsyncStorage.setItem(LANGUAGE_ITEM, locale);
}

export async function restoreLocale(): Promise<void> {
  const saved = localeSchema.safeParse(await AsyncStorage.getItem(LANGUAGE_ITEM));
  if (saved.success) useLanguage.setState({ locale: saved.data });
}

/**
 * A feature's texts. `%{name}` is a placeholder, and `{ one, other }` is chosen by `count`.
 * Each language has its own `t`, so that React Compiler sees a change of language.
 */
export function defineStrings<Key extends string>(phrases: {
  en: Record<Key, Phrase>;
  'pt-BR': Record<NoInfer<Key>, Phrase>;
}): Localized<Translate<Key>> {
  const translator = (locale: Locale): Translate<Key> => {
    const i18n = new I18n(phrases, { locale });
    // One pass, so that a machine named "%{count}" stays text. Numbers follow the language.
    i18n.interpolate = (_, phrase, values) =>
      phrase.replace(/%\{(\w+)\}/g, (_match, name: string) =>
        typeof values[name] === 'number' ? formats[locale].number(values[name], 2) : values[name],
      );
    return (key, values) => i18n.t(key, values);
  };
  return { en: translator('en'), 'pt-BR': translator('pt-BR') };
}

export function useStrings<Key extends string>(
  strings: Localized<Translate<Key>>,
): { t: Translate<Key>; locale: Locale; format: Formats } {
  const locale = useLocale();
  return { t: strings[locale], locale, format: formats[locale] };
}
