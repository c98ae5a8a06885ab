import { z } from 'zod';

export const localeSchema = z.enum(['en', 'pt-BR']);
export type Locale = z.infer<typeof localeSchema>;

/** One value for each language, so that the compiler notices a missing translation. */
export type Localized<T = string> = Record<Locale, T>;

export function inEachLocale<T>(word: (locale: Locale) => T): Localized<T> {
  return { en: word('en'), 'pt-BR': word('pt-BR') };
}

/** The language we speak to someone with this language tag or Accept-Language header. */
export function localeOf(languageTag: string | null | undefined): Locale {
  return /^pt\b|^pt_/i.test(languageTag ?? '') ? 'pt-BR' : 'en';
}
