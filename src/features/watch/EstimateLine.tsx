import type { ReactElement } from 'react';

import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import { computeBearingDeg, computeDistanceM } from '../../lib/geo/geodesy';
import { MIN_OFFER_OFFSET_M } from '../../lib/watch/rules/swing';
import type { WatchState } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { Text } from '../../ui/Text';

/** Absent during a drag alarm, when an earlier estimate says nothing about where the anchor is. */
export function EstimateLine(): ReactElement | null {
  const translator = useTranslator();
  const text = useWatch((watch) => (watch.alarms.drag ? null : formatEstimate(watch, translator)));
  if (text === null) return null;
  return (
    <Text variant="caption" isSecondary isCentred>
      {text}
    </Text>
  );
}

function formatEstimate(
  { swing: { estimate }, circle }: WatchState,
  { t, formatDirection, formatLength }: Translator,
): string {
  if (!estimate) return t('watch.noEstimate');
  const offsetM = computeDistanceM(circle.centre, estimate.position);
  if (offsetM <= MIN_OFFER_OFFSET_M) return t('watch.estimateAgrees');
  const direction = formatDirection(computeBearingDeg(circle.centre, estimate.position));
  return t('watch.estimateDiffers', { distance: formatLength(offsetM), direction });
}
