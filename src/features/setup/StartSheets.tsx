import type { ReactElement } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeDistanceM } from '../../lib/geo/geodesy';
import type { Fix } from '../../lib/watch/fix';
import type { Circle } from '../../lib/watch/types';
import { AccessSheet } from '../readiness/AccessSheet';
import { ReadinessSheet } from '../readiness/ReadinessSheet';
import { useAccessGap } from '../readiness/useReadiness';
import { BoatOutsideSheet } from './BoatOutsideSheet';
import type { StartFlow } from './useStartFlow';

interface Props {
  readonly flow: StartFlow;
  readonly circle: Circle | undefined;
  readonly fix: Fix | null;
}

/** The sheet for the current obstacle of `flow`. The access sheet closes itself once access is complete. */
export function StartSheets({ flow, circle, fix }: Props): ReactElement | null {
  const { t } = useTranslator();
  const gap = useAccessGap();

  switch (flow.obstacle) {
    case 'access':
      return gap && <AccessSheet gap={gap} onClose={flow.cancelStart} />;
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
