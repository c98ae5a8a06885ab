import type { Locale } from '@rigdeck/contract';
import { adStrings } from '../strings';

export interface Ad {
  headline: string;
  body: string;
}

/** A source of ads. It is told the reader's language, and nothing else about them. */
export interface AdSlot {
  /** Rejects when it has no ad to show. */
  load(locale: Locale): Promise<Ad>;
}

export const houseAdSlot: AdSlot = {
  load: async (locale) => ({
    headline: adStrings[locale]('houseHeadline'),
    body: adStrings[locale]('houseBody'),
  }),
};
