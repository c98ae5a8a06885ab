import {
  MINUTE,
  type DestinationFormat,
  type Locale,
  type PushNotice,
  type Severity,
} from '@rigdeck/contract';

interface OutgoingNotice extends PushNotice {
  /** Opens what it is about in the web app. */
  link: string;
}

interface Post {
  headers: Record<string, string>;
  body: string;
}

type Format = (notice: OutgoingNotice, locale: Locale, now: Date) => Post;

const ntfyPriorities: Record<Severity, string> = { critical: '5', warning: '3' };
/** ntfy takes a body of 4,096 bytes or more for an attachment, and a character has up to four. */
const NTFY_CHARACTERS = 1000;
const LATE_FROM_MINUTES = 2;

/** ntfy dates a message by its arrival, so one that had to wait would pass for news. */
function lateness({ createdAt }: OutgoingNotice, locale: Locale, now: Date): string {
  const minutes = Math.floor((now.getTime() - Date.parse(createdAt)) / MINUTE);
  if (minutes < LATE_FROM_MINUTES) return '';
  return { en: `\nThis was ${minutes} min ago.`, 'pt-BR': `\nIsso foi há ${minutes} min.` }[locale];
}

export const destinationFormats: Record<DestinationFormat, Format> = {
  json: (notice) => ({
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(notice),
  }),
  ntfy: (notice, locale, now) => ({
    headers: {
      'content-type': 'text/plain; charset=utf-8',
      // RFC 2047, since a header cannot carry accents or emoji.
      'x-title': `=?UTF-8?B?${Buffer.from(notice.title).toString('base64')}?=`,
      'x-priority': ntfyPriorities[notice.severity],
      'x-click': notice.link,
    },
    body: [...notice.body].slice(0, NTFY_CHARACTERS).join('') + lateness(notice, locale, now),
  }),
};
