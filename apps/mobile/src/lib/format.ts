import {
  DAY,
  HOUR,
  type Locale,
  type Localized,
  MINUTE,
  type PowerSum,
  SECOND,
  totalWatts,
} from '@rigdeck/contract';

export const DASH = '–';

/** A figure and its unit, apart for layout and unbreakable as `text`. Unknown is a dash with no unit. */
export interface Quantity {
  value: string;
  unit: string;
  text: string;
}

type Amount = number | null | undefined;
/** An ISO time, or milliseconds since 1970. */
type Moment = string | number | null | undefined;

interface Doubts {
  isEstimate?: boolean;
  isIncomplete?: boolean;
}

export interface Formats {
  number(amount: Amount, maxDecimals?: number): string;
  hashrate(ths: Amount): Quantity;
  power(watts: Amount): Quantity;
  /** With "≈" when it uses rated watts, and "at least" when it lacks some machines. */
  powerSum(sum: PowerSum): Quantity;
  energy(kwh: Amount, doubts: Doubts): Quantity;
  efficiency(joulesPerTh: Amount, doubts: Doubts): Quantity;
  temperature(celsius: Amount): Quantity;
  percent(outOf100: Amount): Quantity;
  duration(ms: Amount): string;
  ago(moment: Moment, nowMs: number): string;
  clock(moment: Moment): string;
  date(moment: Moment): string;
  dateTime(moment: Moment): string;
  /** A day with no time zone, such as 2026-03-01. */
  calendarDay(day: string | null | undefined): string;
}

/** Largest first. A unit serves from `from` upwards. */
type Scale = readonly { from: number; per: number; unit: string }[];

const hashrateScale: Scale = [
  { from: 1e6, per: 1e6, unit: 'EH/s' },
  { from: 1e4, per: 1e3, unit: 'PH/s' },
  { from: 0.1, per: 1, unit: 'TH/s' },
  { from: 1e-3, per: 1e-3, unit: 'GH/s' },
  { from: 1e-6, per: 1e-6, unit: 'MH/s' },
  { from: Number.MIN_VALUE, per: 1e-9, unit: 'kH/s' },
  { from: -Infinity, per: 1, unit: 'TH/s' },
];
const powerScale: Scale = [
  { from: 1e6, per: 1e6, unit: 'MW' },
  { from: 1e4, per: 1e3, unit: 'kW' },
  { from: -Infinity, per: 1, unit: 'W' },
];
const energyScale: Scale = [
  { from: 1e5, per: 1e3, unit: 'MWh' },
  { from: -Infinity, per: 1, unit: 'kWh' },
];
const efficiencyScale: Scale = [
  { from: 1e9, per: 1e9, unit: 'J/kH' },
  { from: 1e6, per: 1e6, unit: 'J/MH' },
  { from: 1e4, per: 1e3, unit: 'J/GH' },
  { from: -Infinity, per: 1, unit: 'J/TH' },
];
const durationUnits = [
  { ms: DAY, unit: 'd' },
  { ms: HOUR, unit: 'h' },
  { ms: MINUTE, unit: 'min' },
  { ms: SECOND, unit: 's' },
];

// Hermes has no Intl.RelativeTimeFormat.
const pastWording: Localized<{ now: string; ago: (span: string) => string }> = {
  en: { now: 'just now', ago: (span) => `${span} ago` },
  'pt-BR': { now: 'agora mesmo', ago: (span) => `há ${span}` },
};

const atLeast: Localized = { en: 'at least', 'pt-BR': 'pelo menos' };

/** The largest unit that fits, then the next one unless it is zero. */
function durationParts(ms: number): string[] {
  const first = durationUnits.findIndex((unit) => ms >= unit.ms);
  const [major, minor] = durationUnits.slice(first);
  if (first < 0 || !major) return ['0 s'];
  const parts = [`${Math.floor(ms / major.ms)} ${major.unit}`];
  const rest = ms % major.ms;
  if (minor && rest >= minor.ms) parts.push(`${Math.floor(rest / minor.ms)} ${minor.unit}`);
  return parts;
}

function formatsFor(locale: Locale): Formats {
  const numberFormats: Intl.NumberFormat[] = [];
  const number = (amount: Amount, maxDecimals = 0): string => {
    if (amount == null) return DASH;
    numberFormats[maxDecimals] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits: maxDecimals,
    });
    return numberFormats[maxDecimals].format(amount);
  };
  const quantity = (amount: Amount, unit: string, maxDecimals = 0): Quantity => {
    const value = number(amount, maxDecimals);
    if (amount == null) return { value, unit: '', text: value };
    return { value, unit, text: unit === '%' ? `${value}%` : `${value}\u00a0${unit}` };
  };
  const scaled = (
    amount: Amount,
    scale: Scale,
    finest: (unit: string) => number = () => 2,
  ): Quantity => {
    const step = amount == null ? undefined : scale.find(({ from }) => amount >= from);
    if (amount == null || !step) return quantity(null, '');
    const shown = amount / step.per;
    const decimals = shown < 100 ? 2 : shown < 1000 ? 1 : 0;
    return quantity(shown, step.unit, Math.min(decimals, finest(step.unit)));
  };
  const doubted = (exact: Quantity, { isEstimate, isIncomplete }: Doubts): Quantity => {
    if (exact.value === DASH) return exact;
    const marks = (isIncomplete ? `${atLeast[locale]} ` : '') + (isEstimate ? '≈\u00a0' : '');
    return { ...exact, value: marks + exact.value, text: marks + exact.text };
  };
  const power = (watts: Amount): Quantity =>
    scaled(watts, powerScale, (unit) => (unit === 'W' ? 1 : 2));
  const moments = (options: Intl.DateTimeFormatOptions): ((moment: Moment) => string) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (moment) => {
      formatter ??= new Intl.DateTimeFormat(locale, options);
      return moment == null ? DASH : formatter.format(new Date(moment));
    };
  };
  const clock = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  const day = { day: 'numeric', month: 'short' } as const;

  return {
    number,
    hashrate: (ths) => scaled(ths, hashrateScale),
    power,
    powerSum: (sum) =>
      doubted(power(totalWatts(sum)), {
        isEstimate: sum.estimatedPowerW > 0,
        isIncomplete: sum.unknownPowerCount > 0,
      }),
    energy: (kwh, doubts) => doubted(scaled(kwh, energyScale), doubts),
    efficiency: (joulesPerTh, doubts) =>
      doubted(
        scaled(joulesPerTh, efficiencyScale, () => 1),
        doubts,
      ),
    temperature: (celsius) => quantity(celsius, '°C', 1),
    percent: (outOf100) => quantity(outOf100, '%'),
    duration: (ms) => (ms == null ? DASH : durationParts(ms).join(' ')),
    ago: (moment, nowMs) => {
      if (moment == null) return DASH;
      const age = nowMs - new Date(moment).getTime();
      const { now, ago } = pastWording[locale];
      return age < 5 * SECOND ? now : ago(durationParts(age).slice(0, 1).join());
    },
    clock: moments(clock),
    date: moments({ ...day, year: 'numeric' }),
    dateTime: moments({ ...day, ...clock }),
    calendarDay: moments({ ...day, year: 'numeric', timeZone: 'UTC' }),
  };
}

export const formats: Localized<Formats> = { en: formatsFor('en'), 'pt-BR': formatsFor('pt-BR') };
