import type { ComponentProps } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeDistanceM } from '../../lib/geo/geodesy';
import { isOutsideCircle } from '../../lib/watch/boundary';
import type { Circle } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import { useServices } from '../../store/ServicesContext';
import type { BoatOutsideSheet } from '../setup/BoatOutsideSheet';
import { useScopedState } from './useScopedState';

interface CircleConfirmation {
  /** Calls `applyChange` at once, or after a confirmation if the boat would lie outside `circle`. */
  readonly requestChange: (circle: Circle, applyChange: () => void) => void;
  /** For `BoatOutsideSheet`. Null unless a confirmation is pending. */
  readonly sheetProps: ComponentProps<typeof BoatOutsideSheet> | null;
}

export function useCircleConfirmation(): CircleConfirmation {
  const { t } = useTranslator();
  const { watch } = useServices();
  // A pending change is based on the armed circle, so it must not overwrite a reset made on the Alarm screen meanwhile.
  const armedCircle = useWatch((state) => state.circle);
  const [pending, setPending] = useScopedState<{ distanceM: number; onConfirm: () => void }>(armedCircle);

  return {
    requestChange(circle, applyChange) {
      const fix = watch.getState()?.fix;
      if (!fix) return;
      if (!isOutsideCircle(circle, fix)) return applyChange();
      setPending({ distanceM: computeDistanceM(circle.centre, fix), onConfirm: applyChange });
    },
    sheetProps: pending && { ...pending, confirmLabel: t('edit.applyAnyway'), onClose: () => setPending(null) },
  };
}
