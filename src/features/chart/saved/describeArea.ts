import type { Translator } from '../../../i18n/translator';
import { RADIANS_PER_DEGREE } from '../../../lib/geo/geodesy';
import { BYTES_PER_MEGABYTE } from '../../../lib/savedCharts/packs';
import type { GeoBounds } from '../../../lib/savedCharts/savedChart';

const NAUTICAL_MILES_PER_DEGREE = 60;

export function formatMegabyteValue({ formatNumber }: Translator, sizeBytes: number): string {
  return formatNumber(Math.ceil(sizeBytes / BYTES_PER_MEGABYTE));
}

export function formatSize(translator: Translator, sizeBytes: number): string {
  return `${formatMegabyteValue(translator, sizeBytes)}\u00a0${translator.t('savedCharts.megabytes')}`;
}

export function formatExtent({ t, formatNumber }: Translator, { west, south, east, north }: GeoBounds): string {
  const formatDegrees = (angleDeg: number): string => {
    const miles = angleDeg * NAUTICAL_MILES_PER_DEGREE;
    return formatNumber(miles < 10 ? miles : Math.round(miles));
  };
  const widthDeg = (east - west) * Math.cos(((north + south) / 2) * RADIANS_PER_DEGREE);
  return t('savedCharts.extent', { width: formatDegrees(widthDeg), height: formatDegrees(north - south) });
}
