import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { ReadinessSheet } from '../readiness/ReadinessSheet';
import { BoatInZoneSheet } from '../zones/BoatInZoneSheet';
import { BoatOutsideSheet } from './BoatOutsideSheet';
import { PendingStartSheet } from './PendingStartSheet';
import type { StartFlow } from './useStartFlow';

/** The sheet for the current blocker of `flow`. */
export function StartSheets({ flow }: { readonly flow: StartFlow }): ReactElement | null {
  const { t } = useTranslator();
  const { blocker, continueStart, cancelStart } = flow;
  const confirmation = { confirmLabel: t('setup.startAnyway'), onConfirm: continueStart, onClose: cancelStart };

  switch (blocker?.kind) {
    case 'access':
      return <PendingStartSheet onReady={continueStart} onClose={cancelStart} />;
    case 'boatOutside':
      return <BoatOutsideSheet distanceM={blocker.distanceM} {...confirmation} />;
    case 'boatInZone':
      return <BoatInZoneSheet zone={blocker.zone} zones={blocker.zones} {...confirmation} />;
    case 'readiness':
      return <ReadinessSheet onStart={continueStart} onClose={cancelStart} />;
    case undefined:
      return null;
  }
}
