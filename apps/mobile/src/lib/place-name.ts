import type { Locale, Localized, Place } from '@rigdeck/contract';
import shippedNames from '../../assets/country-names.json';
import { defineStrings } from './i18n';

const countryNames: Localized<Record<string, string>> = shippedNames;

const placeStrings = defineStrings({
  en: { local: 'Local network', unknown: 'Unknown location' },
  'pt-BR': { local: 'Rede local', unknown: 'Local desconhecido' },
});

export const countryName = (code: string, locale: Locale): string =>
  countryNames[locale][code] ?? code;

export function placeName({ kind, city, country }: Place, locale: Locale): string {
  if (kind === 'local') return placeStrings[locale]('local');
  if (!country) return placeStrings[locale]('unknown');
  return [city, countryName(country, locale)].filter(Boolean).join(', ');
}
