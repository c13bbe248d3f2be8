import { useEffect, useState, type ReactElement } from 'react';

import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/TranslatorContext';
import type { WatchState } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { LinkButton } from '../../ui/LinkButton';
import { getAvailableUndo } from './getAvailableUndo';

const VISIBLE_DURATION_MS = 12_000;

/** Appears briefly after each change of the circle. The menu offers the same undo for as long as it is possible. */
export function UndoBanner({ onUndo }: { readonly onUndo: () => void }): ReactElement | null {
  const translator = useTranslator();
  const undo = useWatch(getAvailableUndo);
  const text = useWatch((watch) => describeChange(watch, translator));
  const [expiredUndo, setExpiredUndo] = useState(undo);

  useEffect(() => {
    const timeout = setTimeout(() => setExpiredUndo(undo), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [undo]);

  if (text === null || undo === null || undo === expiredUndo) return null;
  return (
    <Banner tone="neutral" text={text}>
      <LinkButton label={translator.t('watch.undo')} icon="undo" onPress={onUndo} />
    </Banner>
  );
}

function describeChange({ circle, anchoring: { undo, chainM } }: WatchState, translator: Translator): string | null {
  const { t, formatLength } = translator;
  if (!undo) return null;
  const { lat, lon } = undo.circle.centre;
  if (lat !== circle.centre.lat || lon !== circle.centre.lon) return t('watch.circleChanged');
  const radius = formatLength(circle.radiusM);
  return chainM === null || chainM === undo.chainM
    ? t('watch.radiusChanged', { radius })
    : t('watch.chainAdded', { radius, chain: formatLength(chainM) });
}
