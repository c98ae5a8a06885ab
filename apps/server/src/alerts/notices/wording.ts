import type { Locale, Localized } from '@rigdeck/contract';
import type { NoticeWords } from '../../delivery/notice';
import { topics, type GroupedNotice, type NoticeSubject } from './topics';

const NAMED_IN_PUSH = 3;

const machines: Localized = { en: 'machines', 'pt-BR': 'máquinas' };
const sites: Localized = { en: 'sites', 'pt-BR': 'locais' };

const andMore = (count: number, locale: Locale): string =>
  locale === 'en'
    ? `and ${count.toLocaleString(locale)} more`
    : `e mais ${count.toLocaleString(locale)}`;

const byName = (subjects: NoticeSubject[], locale: Locale): NoticeSubject[] =>
  subjects.toSorted((a, b) => a.name.localeCompare(b.name, locale, { numeric: true }));

function titleOf({ topic, count, subjects: [first] }: GroupedNotice, locale: Locale): string {
  const several = `${count.toLocaleString(locale)} ${(first?.machineId ? machines : sites)[locale]}`;
  return `${topics[topic].title[locale]}: ${count === 1 && first ? first.name : several}`;
}

export function wordNotice(notice: GroupedNotice, locale: Locale): NoticeWords {
  const { count, subjects } = notice;
  const title = titleOf(notice, locale);
  if (count === 1 && subjects[0]) return { title, body: subjects[0].message[locale] };
  const named = byName(subjects, locale).slice(0, NAMED_IN_PUSH);
  return {
    title,
    body: named.map(({ name }) => name).join(', ') + (count > named.length ? '…' : ''),
  };
}

export function wordMail(
  notices: GroupedNotice[],
  appUrl: string,
  locale: Locale,
): { subject: string; text: string } {
  const sections = notices.map((notice) => {
    const lines = byName(notice.subjects, locale).map(
      ({ name, message }) => `${name}: ${message[locale]}`,
    );
    if (notice.count > lines.length)
      lines.push(`… ${andMore(notice.count - lines.length, locale)}`);
    return [titleOf(notice, locale), ...lines].join('\n');
  });
  const gravest = notices.find(({ topic }) => topics[topic].severity === 'critical') ?? notices[0];
  const others = notices.length > 1 ? `, ${andMore(notices.length - 1, locale)}` : '';
  return {
    subject: `Rigdeck · ${gravest ? titleOf(gravest, locale) : ''}${others}`,
    text: [...sections, appUrl].join('\n\n'),
  };
}

/** Each count is of those that nobody has acknowledged. */
export function wordReminder(alerts: number, downSites: number, locale: Locale): NoticeWords {
  const sentence = (count: number, one: Localized, many: Localized): string[] =>
    count === 0 ? [] : [`${count.toLocaleString(locale)} ${(count === 1 ? one : many)[locale]}.`];
  const body = [
    ...sentence(
      alerts,
      { en: 'critical alert is not acknowledged', 'pt-BR': 'alerta crítico continua ativo' },
      { en: 'critical alerts are not acknowledged', 'pt-BR': 'alertas críticos continuam ativos' },
    ),
    ...sentence(
      downSites,
      { en: 'site is still down', 'pt-BR': 'local continua fora do ar' },
      { en: 'sites are still down', 'pt-BR': 'locais continuam fora do ar' },
    ),
  ];
  const title: Localized = { en: 'Still needs attention', 'pt-BR': 'Ainda precisa de atenção' };
  return { title: title[locale], body: body.join(' ') };
}
