import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeDistanceM } from '../../lib/geo/geodesy';
import { countProblems, findAccessGap, getReadinessChecks } from '../../lib/readiness';
import type { Fix } from '../../lib/watch/fix';
import type { WatchSetup } from '../../lib/watch/types';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../../store/hooks';
import { useToast } from '../../ui/Toast';
import { useRunAction } from '../../ui/useRunAction';

/** What stands between Start and a running watch. Each has its own sheet. */
export type StartObstacle = 'access' | 'boatOutside' | 'readiness';

export interface StartFlow {
  readonly obstacle: StartObstacle | null;
  readonly isBusy: boolean;
  readonly requestStart: () => void;
  readonly confirmBoatOutside: () => void;
  readonly confirmReadiness: () => void;
  readonly cancelStart: () => void;
}

export function useStartFlow(setup: WatchSetup | null, fix: Fix | null): StartFlow {
  const { t } = useTranslator();
  const { watch, phoneStatus } = useServices();
  const { isVolumeOverridden } = useSettings();
  const showToast = useToast();
  const runAction = useRunAction();
  const [obstacle, setObstacle] = useState<StartObstacle | null>(null);
  const [isBusy, setBusy] = useState(false);

  async function findObstacle(confirmed: readonly StartObstacle[]): Promise<StartObstacle | null> {
    const status = await phoneStatus.refreshStatus();
    if (status.access && findAccessGap(status.access)) return 'access';
    const isOutside = setup && fix && computeDistanceM(setup.circle.centre, fix) > setup.circle.radiusM;
    if (isOutside && !confirmed.includes('boatOutside')) return 'boatOutside';
    const hasProblem = countProblems(getReadinessChecks(status, isVolumeOverridden)) > 0;
    return hasProblem && !confirmed.includes('readiness') ? 'readiness' : null;
  }

  async function attemptStart(confirmed: readonly StartObstacle[]): Promise<void> {
    const nextObstacle = await findObstacle(confirmed);
    setObstacle(nextObstacle);
    if (nextObstacle) return;
    const result = setup ? await watch.startWatch(setup) : 'noFix';
    if (result === 'noAccess') setObstacle('access');
    if (result === 'noFix') showToast(t('setup.noFix'));
  }

  function proceedPast(confirmed: readonly StartObstacle[]): void {
    setObstacle(null);
    setBusy(true);
    runAction(
      attemptStart(confirmed).finally(() => setBusy(false)),
      'setup.startFailed',
    );
  }

  return {
    obstacle,
    isBusy,
    requestStart: () => proceedPast([]),
    confirmBoatOutside: () => proceedPast(['boatOutside']),
    confirmReadiness: () => proceedPast(['boatOutside', 'readiness']),
    cancelStart: () => setObstacle(null),
  };
}
