import { foldText, type Locale } from '@rigdeck/contract';
import { rawTimeZones, timeZonesNames } from '@vvo/tzdb';
import { countryName } from '@/lib/place-name';

interface TimeZoneChoice {
  name: string;
  /** Its country and largest cities. */
  places: string;
}

export const wordTimeZone = (name: string): string => name.replaceAll('_', ' ');

export function describeTimeZone(name: string, locale: Locale): TimeZoneChoice {
  // A group holds the zones of one country that keep the same time, and lists the cities once.
  const listed = rawTimeZones.find(({ group }) => group.includes(name));
  if (!listed?.countryCode) return { name, places: '' };
  const cities = listed.name === name ? listed.mainCities : [];
  return {
    name,
    places: [countryName(listed.countryCode, locale), ...cities].filter(Boolean).join(', '),
  };
}

export const allTimeZones = (locale: Locale): TimeZoneChoice[] =>
  [...new Set(['UTC', ...timeZonesNames])].map((name) => describeTimeZone(name, locale));

/** Takes the words in any order, with or without accents. Matches by name come first. */
export function searchTimeZones(
  zones: readonly TimeZoneChoice[],
  search: string,
): TimeZoneChoice[] {
  const words = foldText(search).split(/[\s/_]+/);
  const matches = (text: string): boolean => words.every((word) => foldText(text).includes(word));
  const byName = zones.filter(({ name }) => matches(name));
  return [
    ...new Set([...byName, ...zones.filter(({ name, places }) => matches(`${name} ${places}`))]),
  ];
}
