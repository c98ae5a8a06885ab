import { foldText } from '@rigdeck/contract';

export const dateOrders = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof dateOrders)[number];

/** What a written date means under each order, as YYYY-MM-DD. Null where it is no date. */
export type DateReadings = Record<DateOrder, string | null>;

const monthNames = [
  'january february march april may june july august september october november december',
  'janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro',
].map((names) => names.split(' '));

function monthOf(word: string): number {
  const places = monthNames.map((names) => names.findIndex((name) => name.startsWith(word)));
  return word.length >= 3 ? Math.max(...places) + 1 : 0;
}

function calendarDate(year: string, month: string | number, day: string): string | null {
  if (!/^(\d\d|20\d\d)$/.test(year) || !/^\d\d?$/.test(day)) return null;
  const date = new Date(Date.UTC(2000 + Number(year.slice(-2)), Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() === Number(month) - 1 && date.getUTCDate() === Number(day);
  return exists ? date.toISOString().slice(0, 10) : null;
}

const inAnyOrder = (date: string | null): DateReadings => ({ dmy: date, mdy: date, ymd: date });

/** Reads a date as spreadsheets write it in English and Portuguese. A time after it is ignored. */
export function readWrittenDate(written: string): DateReadings {
  const parts = foldText(written)
    .replace(/[t\s,]+\d\d?:\d\d.*$/, '')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/\bde\b|(?<=\d)(st|nd|rd|th|o)\b/g, '')
    .match(/[a-z]+|\d+/g);
  if (parts?.length !== 3) return inAnyOrder(null);
  const [first, second, third] = parts as [string, string, string];
  if (monthOf(first)) return inAnyOrder(calendarDate(third, monthOf(first), second));
  if (/^\d{4}$/.test(first))
    return inAnyOrder(calendarDate(first, monthOf(second) || second, third));
  if (monthOf(second)) return inAnyOrder(calendarDate(third, monthOf(second), first));
  return {
    dmy: calendarDate(third, second, first),
    mdy: calendarDate(third, first, second),
    ymd: calendarDate(first, second, third),
  };
}
