import type { Translator } from '../../../i18n/translator';
import type { Place } from '../../../lib/log/places';

const SEPARATOR = ' · ';

function describeSeabed({ seabed, setup: { depthM } }: Place, { t, formatExactLength }: Translator): string | null {
  const seabedName = seabed && t(`seabed.${seabed}`);
  if (depthM === null) return seabedName;
  const depth = formatExactLength(depthM);
  return seabedName ? t('place.seabedAndDepth', { seabed: seabedName, depth }) : t('place.depth', { depth });
}

function describeHolding({ stayCount, dragCount }: Place, { t }: Translator): string {
  if (dragCount === 0) return t(stayCount === 1 ? 'place.held' : 'place.alwaysHeld');
  return t(dragCount === 1 ? 'place.draggedOnce' : 'place.dragged', { count: dragCount });
}

export function describePlace(place: Place, translator: Translator): { title: string; detail: string } {
  const { t, formatLength } = translator;
  const { name, stayCount, setup } = place;
  const stays = t(stayCount === 1 ? 'place.once' : 'place.stays', { count: stayCount });
  const room =
    setup.chainM === null
      ? t('place.radius', { radius: formatLength(setup.radiusM) })
      : t('place.chain', { length: formatLength(setup.chainM) });
  return {
    title: [name || t('place.unnamed'), stays].join(SEPARATOR),
    detail: [describeSeabed(place, translator), room, describeHolding(place, translator)]
      .filter(Boolean)
      .join(SEPARATOR),
  };
}
