import type { Translator } from '../../../i18n/translator';
import type { Place } from '../../../lib/log/places';

const SEPARATOR = ' · ';

function describeSeabed({ seabed, setup: { depthM } }: Place, { t, formatExactLength }: Translator): string | null {
  const seabedName = seabed && t(`seabed.${seabed}`);
  if (depthM === null) return seabedName;
  const depth = formatExactLength(depthM);
  return seabedName ? t('place.seabedAndDepth', { seabed: seabedName, depth }) : t('place.depth', { depth });
}

function describeHolding({ stayCount, dragCount, heldCount }: Place, { t }: Translator): string | null {
  if (dragCount > 0) return t(dragCount === 1 ? 'place.draggedOnce' : 'place.dragged', { count: dragCount });
  if (heldCount === 0) return null;
  return t(heldCount > 1 && heldCount === stayCount ? 'place.alwaysHeld' : 'place.held');
}

interface PlaceDescription {
  readonly title: string;
  /** `title` without the number of stays, for a narrow screen. */
  readonly shortTitle: string;
  readonly detail: string;
  /** `detail` without the seabed and the depth, for a narrow screen. */
  readonly shortDetail: string;
}

export function describePlace(place: Place, translator: Translator): PlaceDescription {
  const { t, formatLength } = translator;
  const { name, stayCount, setup } = place;
  const stayCountText = t(stayCount === 1 ? 'place.once' : 'place.stays', { count: stayCount });
  const chainOrRadius =
    setup.chainM === null
      ? t('place.radius', { radius: formatLength(setup.radiusM) })
      : t('place.chain', { length: formatLength(setup.chainM) });
  const shortDetail = [chainOrRadius, describeHolding(place, translator)].filter(Boolean).join(SEPARATOR);
  const shortTitle = name || t('place.unnamed');
  return {
    title: [shortTitle, stayCountText].join(SEPARATOR),
    shortTitle,
    detail: [describeSeabed(place, translator), shortDetail].filter(Boolean).join(SEPARATOR),
    shortDetail,
  };
}
