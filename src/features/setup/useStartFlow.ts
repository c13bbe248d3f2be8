import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { countProblems, findMissingAccess, getReadinessChecks } from '../../lib/readiness';
import type { Fix } from '../../lib/watch/fix';
import { isOutsideCircle } from '../../lib/watch/boundary';
import type { WatchSetup } from '../../lib/watch/types';
import { useServices } from '../../store/ServicesContext';
import { useSettings, useWatchModel } from '../../store/hooks';
import { updateLastSetup } from '../../lib/lastSetup';
import { useToast } from '../../ui/Toast';
import { useRunAction } from '../../ui/useRunAction';

/** A condition that blocks Start. Each has its own sheet. */
export type StartBlocker = 'access' | 'boatOutside' | 'readiness';

export interface StartFlow {
  readonly blocker: StartBlocker | null;
  readonly isBusy: boolean;
  readonly requestStart: () => void;
  readonly confirmBoatOutside: () => void;
  readonly confirmReadiness: () => void;
  readonly cancelStart: () => void;
}

export function useStartFlow(setup: WatchSetup | null, fix: Fix | null): StartFlow {
  const { t } = useTranslator();
  const { start, phoneStatus } = useServices();
  const { isVolumeOverridden } = useSettings();
  const lastSetup = useWatchModel((model) => model.lastSetup);
  const showToast = useToast();
  const runAction = useRunAction();
  const [blocker, setBlocker] = useState<StartBlocker | null>(null);
  const [isBusy, setBusy] = useState(false);

  async function findBlocker(confirmed: readonly StartBlocker[]): Promise<StartBlocker | null> {
    const status = await phoneStatus.refreshStatus();
    if (status.access && findMissingAccess(status.access)) return 'access';
    const isOutside = setup && fix && isOutsideCircle(setup.circle, fix);
    if (isOutside && !confirmed.includes('boatOutside')) return 'boatOutside';
    const hasProblem = countProblems(getReadinessChecks(status, isVolumeOverridden)) > 0;
    return hasProblem && !confirmed.includes('readiness') ? 'readiness' : null;
  }

  async function attemptStart(confirmed: readonly StartBlocker[]): Promise<void> {
    const nextBlocker = await findBlocker(confirmed);
    setBlocker(nextBlocker);
    if (nextBlocker) return;
    const result = setup ? await start.startWatch(setup, updateLastSetup(lastSetup, setup)) : 'noFix';
    if (result === 'noAccess') setBlocker('access');
    if (result === 'noFix') showToast(t('setup.noFix'));
  }

  function startWithConfirmations(confirmed: readonly StartBlocker[]): void {
    setBlocker(null);
    setBusy(true);
    runAction(
      attemptStart(confirmed).finally(() => setBusy(false)),
      'setup.startFailed',
    );
  }

  return {
    blocker,
    isBusy,
    requestStart: () => startWithConfirmations([]),
    confirmBoatOutside: () => startWithConfirmations(['boatOutside']),
    confirmReadiness: () => startWithConfirmations(['boatOutside', 'readiness']),
    cancelStart: () => setBlocker(null),
  };
}
