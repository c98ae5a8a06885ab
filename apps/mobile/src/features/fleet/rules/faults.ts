import {
  type AlertKind,
  alertTitles,
  describeFault,
  type Locale,
  type Machine,
  worstHeat,
} from '@rigdeck/contract';
import { formats } from '@/lib/format';
import { faultStrings } from '../fault-strings';
import { percentOfExpected } from './figures';

/** Why a machine is faulty, heat first. `maxTempC` is null while the account's limit is unknown. */
export function faultsOf(machine: Machine, maxTempC: number | null, locale: Locale): string[] {
  const { latest, status, model } = machine;
  if (status !== 'faulty' || !latest) return [];
  const t = faultStrings[locale];
  const { temperature } = formats[locale];
  const faults = [...new Set(latest.errorCodes)].map((code) => describeFault(code, model, locale));
  const heat = worstHeat(latest, maxTempC ?? Infinity);
  if (heat && heat.tempC >= heat.limitC) {
    const figures = { temp: temperature(heat.tempC).text, limit: temperature(heat.limitC).text };
    return [t(`${heat.sensor}Heat`, figures), ...faults];
  }
  return faults.length > 0 ? faults : [t('heat')];
}

/** Its open alerts, but for those that its status or the mark of a foreign pool already tell. */
function warningKindsOf({ status, openAlerts }: Machine): AlertKind[] {
  if (!openAlerts || status === 'offline') return [];
  const told: AlertKind[] = ['offline', 'poolChanged'];
  if (status === 'faulty') told.push('overTemp', 'hardwareFault');
  return openAlerts.filter((kind) => !told.includes(kind));
}

export const hasWarning = (machine: Machine): boolean =>
  !!machine.foreignPool || warningKindsOf(machine).length > 0;

export function warningsOf(machine: Machine, locale: Locale): string[] {
  const percent = percentOfExpected(machine.latest);
  return warningKindsOf(machine).map((kind) => {
    const title = alertTitles[kind][locale];
    if (kind !== 'lowHashrate' || percent === null) return title;
    return faultStrings[locale]('ofExpected', {
      title,
      percent: formats[locale].percent(percent).text,
    });
  });
}
