import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { hasCurrentFix } from '../../lib/watch/selectors';
import { useWatch } from '../../store/hooks';
import { PositionButton } from '../position/PositionButton';

/** The boat's position for a radio call. A stale one states its age. */
export function WatchPosition({ color }: { readonly color?: string }): ReactElement | null {
  const { t, formatDuration } = useTranslator();
  const props = useWatch((watch) => ({
    position: watch.fix,
    label: hasCurrentFix(watch)
      ? undefined
      : t('gps.stale', { age: formatDuration(watch.nowMs - watch.intake.receivedAtMs) }),
  }));
  return props && <PositionButton {...props} color={color} />;
}
