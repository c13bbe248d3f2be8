import { I18n } from 'i18n-js';

import { getCompassPoint } from '../lib/geo/compass';
import { normaliseBearing } from '../lib/geo/geodesy';
import { convertFromMetres, type Units } from '../lib/units';
import { roundUpCountdownMs, splitDuration } from './duration';
import { LANGUAGES, type Language, type Messages } from './languages';
import type { ResolvedLocale } from './resolveLocale';

type LeafPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string } ? Key : `${Key}.${LeafPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = LeafPaths<Messages>;

const DATE_FORMATS = {
  time: { hour: '2-digit', minute: '2-digit' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const NO_BREAK_SPACE = '\u00a0';
const MPS_PER_KNOT = 1852 / 3600;

/** Turns values into text for one language and one unit system. */
export interface Translator {
  readonly language: Language;
  readonly units: Units;
  readonly lengthUnit: string;
  t(key: MessageKey, values?: Readonly<Record<string, string | number>>): string;
  /** At most one decimal. */
  formatNumber(value: number): string;
  formatPercent(valuePct: number): string;
  /** A whole number of the user's units, without the unit. */
  formatLengthValue(lengthM: number): string;
  formatLength(lengthM: number): string;
  /** With up to one decimal, for values that the user typed. */
  formatExactLength(lengthM: number): string;
  formatBearing(bearingDeg: number): string;
  formatDirection(bearingDeg: number): string;
  /** In knots with one decimal, whatever the length units: "0.8 kn". */
  formatSpeed(speedMps: number): string;
  /** Elapsed or fixed time, rounded down: "40 s", "12 min", "7 h 41 min", "3 h", "1 d 14 h". */
  formatDuration(durationMs: number): string;
  /** Remaining time, rounded up, with seconds in the last 5 minutes: "30 min", "1 min 40 s". */
  formatCountdown(remainingMs: number): string;
  /** `timeZone` is an IANA name. Without it, the phone's time zone applies. */
  formatDate(timeMs: number, format: keyof typeof DATE_FORMATS, timeZone?: string): string;
}

export function createTranslator({ language, formatTag, hourCycle }: ResolvedLocale, units: Units): Translator {
  const { messages, pluralizer } = LANGUAGES[language];
  const i18n = new I18n({ [language]: messages }, { locale: language });
  i18n.pluralization.register(language, (_i18n, count) => [pluralizer(count)]);
  const t: Translator['t'] = (key, values) => i18n.t(key, values);

  // Units are appended as text: on iOS the unit style of `Intl.NumberFormat` can convert metres to miles.
  const appendUnit = (value: string | number, unit: string): string => `${value}${NO_BREAK_SPACE}${unit}`;
  const numberFormat = new Intl.NumberFormat(formatTag, { maximumFractionDigits: 1 });
  const speedFormat = new Intl.NumberFormat(formatTag, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(formatTag, { style: 'percent' });
  const dateFormats: Record<string, Intl.DateTimeFormat> = {};
  const lengthUnit = t(`units.${units}`);
  const formatLengthValue = (lengthM: number): string =>
    numberFormat.format(Math.round(convertFromMetres(lengthM, units)));
  const formatTimeSpan = (durationMs: number, resolution: 'seconds' | 'minutes'): string =>
    splitDuration(durationMs, resolution)
      .map(({ count, unit }) => appendUnit(count, t(`units.${unit}`)))
      .join(' ');

  return {
    language,
    units,
    lengthUnit,
    t,
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (valuePct) => percentFormat.format(valuePct / 100),
    formatLengthValue,
    formatLength: (lengthM) => appendUnit(formatLengthValue(lengthM), lengthUnit),
    formatExactLength: (lengthM) => appendUnit(numberFormat.format(convertFromMetres(lengthM, units)), lengthUnit),
    formatBearing: (bearingDeg) => `${String(normaliseBearing(Math.round(bearingDeg))).padStart(3, '0')}°`,
    formatDirection: (bearingDeg) => t(`compass.${getCompassPoint(bearingDeg)}`),
    formatSpeed: (speedMps) => appendUnit(speedFormat.format(speedMps / MPS_PER_KNOT), t('units.knots')),
    formatDuration: (durationMs) => formatTimeSpan(durationMs, 'minutes'),
    formatCountdown: (remainingMs) => formatTimeSpan(roundUpCountdownMs(remainingMs), 'seconds'),
    formatDate(timeMs, format, timeZone) {
      const key = `${format} ${timeZone}`;
      dateFormats[key] ??= new Intl.DateTimeFormat(formatTag, { ...DATE_FORMATS[format], hourCycle, timeZone });
      return dateFormats[key].format(timeMs);
    },
  };
}
