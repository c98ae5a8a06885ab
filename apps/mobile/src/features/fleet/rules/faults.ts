import { describeFault, worstHeat, type Locale, type Machine } from '@rigdeck/contract';
import { formats } from '@/lib/format';
import { faultStrings } from '../fault-strings';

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
