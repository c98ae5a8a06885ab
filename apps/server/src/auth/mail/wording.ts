import type { Locale, Localized, Place } from '@rigdeck/contract';
import type { Notice } from '../../activity/mail-notice';
import { protectionTexts } from './protection-texts';
import { signInTexts } from './sign-in-texts';

const texts = { ...signInTexts, ...protectionTexts };

const phrases = {
  en: {
    token: 'Token',
    device: 'Device',
    location: 'Approximate location',
    local: 'Local network',
    unknown: 'Unknown location',
    notMe:
      'Not you? Open this link and press "Not me" to sign every device out and disable the password. It works for 7 days.',
  },
  'pt-BR': {
    token: 'Token',
    device: 'Aparelho',
    location: 'Local aproximado',
    local: 'Rede local',
    unknown: 'Local desconhecido',
    notMe:
      'Não foi você? Abra este link e toque em "Não fui eu" para desconectar todos os aparelhos e desativar a senha. Ele vale por 7 dias.',
  },
} satisfies Localized<object>;

const LOCATION_CREDIT = 'IP Geolocation by DB-IP: https://db-ip.com';

export type MailKind = keyof typeof texts;

export interface MailFacts {
  code?: string | null;
  tokenLabel?: string;
  deviceLabel?: string;
  place?: Place;
  notMeLink?: string;
}

function placeName({ kind, city, country }: Place, locale: Locale): string {
  if (kind !== 'located') return phrases[locale][kind];
  const countryName = country && new Intl.DisplayNames(locale, { type: 'region' }).of(country);
  return [city, countryName].filter(Boolean).join(', ');
}

export function wordMail(kind: MailKind, locale: Locale, facts: MailFacts): Notice {
  const { code, tokenLabel, deviceLabel, place, notMeLink } = facts;
  const [subject, opening] = texts[kind][locale];
  const { token, device, location, notMe } = phrases[locale];
  const details = [
    tokenLabel && `${token}: "${tokenLabel}"`,
    deviceLabel && `${device}: "${deviceLabel}"`,
    place && `${location}: ${placeName(place, locale)}`,
  ];
  const paragraphs = [
    opening,
    code && `    ${code}`,
    details.filter(Boolean).join('\n'),
    notMeLink && `${notMe}\n${notMeLink}`,
    place?.kind === 'located' && LOCATION_CREDIT,
  ];
  return { subject, text: `${paragraphs.filter(Boolean).join('\n\n')}\n`, code };
}
