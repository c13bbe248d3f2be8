import type { Translator } from '../../i18n/translator';

/** The texts of a bearing's tile or figure. A null `bearingDeg` is a dash without a unit. */
export function describeBearing(
  bearingDeg: number | null,
  { t, formatBearing }: Translator,
): { label: string; value: string; unit?: string } {
  const label = t('watch.bearing');
  return bearingDeg === null
    ? { label, value: '–' }
    : { label, value: formatBearing(bearingDeg), unit: t('units.true') };
}
