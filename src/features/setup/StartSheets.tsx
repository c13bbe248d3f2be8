import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeDistanceM } from '../../lib/geo/geodesy';
import type { Fix } from '../../lib/watch/fix';
import type { Circle } from '../../lib/watch/types';
import { AccessSheet } from '../readiness/AccessSheet';
import { ReadinessSheet } from '../readiness/ReadinessSheet';
import { useMissingAccess } from '../readiness/useReadiness';
import { BoatOutsideSheet } from './BoatOutsideSheet';
import type { StartFlow } from './useStartFlow';

interface Props {
  readonly flow: StartFlow;
  readonly circle: Circle | undefined;
  readonly fix: Fix | null;
}

/** The sheet for the current blocker of `flow`. The access sheet closes itself once access is complete. */
export function StartSheets({ flow, circle, fix }: Props): ReactElement | null {
  const { t } = useTranslator();
  const missingAccess = useMissingAccess();

  switch (flow.blocker) {
    case 'access':
      return missingAccess && <AccessSheet missingAccess={missingAccess} onClose={flow.cancelStart} />;
    case 'boatOutside':
      if (!circle || !fix) return null;
      return (
        <BoatOutsideSheet
          distanceM={computeDistanceM(circle.centre, fix)}
          confirmLabel={t('setup.startAnyway')}
          onConfirm={flow.confirmBoatOutside}
          onClose={flow.cancelStart}
        />
      );
    case 'readiness':
      return <ReadinessSheet onStart={flow.confirmReadiness} onClose={flow.cancelStart} />;
    case null:
      return null;
  }
}
