import { useState, type ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeDistanceM } from '../../lib/geo/geodesy';
import { isOutsideCircle } from '../../lib/watch/boundary';
import type { Circle } from '../../lib/watch/types';
import { useServices } from '../../store/ServicesContext';
import { BoatOutsideSheet } from '../setup/BoatOutsideSheet';

interface CircleChange {
  /** Calls `applyChange` at once, or after a confirmation if the boat would lie outside `circle`. */
  readonly requestChange: (circle: Circle, applyChange: () => void) => void;
  readonly confirmationSheet: ReactElement | null;
}

export function useCircleChange(): CircleChange {
  const { t } = useTranslator();
  const { stores } = useServices();
  const [pending, setPending] = useState<{ distanceM: number; onConfirm: () => void } | null>(null);

  return {
    requestChange(circle, applyChange) {
      const { watch } = stores.watch.getState();
      if (!watch) return;
      if (!isOutsideCircle(circle, watch.fix)) return applyChange();
      setPending({ distanceM: computeDistanceM(circle.centre, watch.fix), onConfirm: applyChange });
    },
    confirmationSheet: pending && (
      <BoatOutsideSheet {...pending} confirmLabel={t('edit.applyAnyway')} onClose={() => setPending(null)} />
    ),
  };
}
