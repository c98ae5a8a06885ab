import { worstHeat, type Locale, type Machine, type Report } from '@rigdeck/contract';
import { formats, type Quantity } from '@/lib/format';
import { commonStrings } from '@/lib/strings';
import { fleetStrings } from '../strings';
import { currentReport, drawOf, joulesPerTerahash, percentOfExpected } from './figures';
import type { SortOrder } from './sorting';

export function wordEfficiency(machine: Machine, report: Report | null, locale: Locale): Quantity {
  const joules = joulesPerTerahash(machine, report);
  return formats[locale].efficiency(joules === Infinity ? null : joules, {
    isEstimate: report?.powerW === null,
  });
}

/** Three figures, among them the one that the list is sorted by. */
export function figuresLine(
  machine: Machine,
  { order, maxTempC }: { order: SortOrder; maxTempC: number },
  locale: Locale,
): string {
  const [t, format] = [fleetStrings[locale], formats[locale]];
  const report = currentReport(machine);
  if (!report) {
    const { lastSeenAt } = machine;
    return lastSeenAt ? t('lastSeen', { when: format.dateTime(lastSeenAt) }) : t('neverSeen');
  }
  const isAsleep = machine.mode === 'hibernating';
  const percent = order === 'hashrate' && !isAsleep ? percentOfExpected(report) : null;
  const share = percent === null ? '' : ` (${format.percent(percent).text})`;
  const heat = worstHeat(report, maxTempC);
  const temp = format.temperature(heat?.tempC);
  const draw =
    order === 'efficiency'
      ? wordEfficiency(machine, report, locale)
      : format.powerSum(drawOf(machine, report));
  return [
    // The pill of a faulty machine does not say that it has been put to sleep.
    machine.status === 'faulty' && isAsleep
      ? commonStrings[locale]('hibernating')
      : format.hashrate(report.hashrateThs).text + share,
    heat && order === 'temperature'
      ? t('ofLimit', { temp: temp.value, limit: format.temperature(heat.limitC).text })
      : temp.text,
    report.starting ? t('starting') : draw.text,
  ].join(' · ');
}
