import { useEffect, useState, type ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { useWatch } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { LinkButton } from '../../ui/LinkButton';

const VISIBLE_DURATION_MS = 12_000;

/** Appears for a moment after each change of the circle. The menu offers the same undo for as long as it is possible. */
export function UndoBanner({ onUndo }: { readonly onUndo: () => void }): ReactElement | null {
  const { t } = useTranslator();
  const previousCircle = useWatch((watch) => watch.anchoring.undo?.circle);
  const [expiredCircle, setExpiredCircle] = useState(previousCircle);

  useEffect(() => {
    const timeout = setTimeout(() => setExpiredCircle(previousCircle), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [previousCircle]);

  if (!previousCircle || previousCircle === expiredCircle) return null;
  return (
    <Banner tone="neutral" text={t('watch.circleChanged')}>
      <LinkButton label={t('watch.undo')} icon="undo" onPress={onUndo} />
    </Banner>
  );
}
