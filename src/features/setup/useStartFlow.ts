import { useState } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { computeDistanceM } from '../../lib/geo/geodesy';
import { countProblems, findMissingAccess, getReadinessChecks } from '../../lib/readiness';
import { isOutsideCircle } from '../../lib/watch/boundary';
import type { Fix } from '../../lib/watch/fix';
import type { Zone } from '../../lib/watch/zone';
import { findTouchedZone } from '../../lib/zones/zoneValidation';
import { useServices } from '../../store/ServicesContext';
import { useSettings } from '../../store/hooks';
import { useToast } from '../../ui/Toast';
import { useRunAction } from '../../ui/useRunAction';
import type { SetupForm } from './useSetupForm';

/** A condition that blocks Start. Each has its own sheet, and the user can override all but `access`. */
type StartBlocker =
  | { readonly kind: 'access' | 'readiness' }
  | { readonly kind: 'boatOutside'; readonly distanceM: number }
  | { readonly kind: 'boatInZone'; readonly zone: Zone; readonly zones: readonly Zone[] };

type BlockerKinds = readonly StartBlocker['kind'][];

interface BlockedStart {
  readonly blocker: StartBlocker;
  /** The blockers that the user has confirmed since pressing Start. */
  readonly confirmedKinds: BlockerKinds;
}

export interface StartFlow {
  readonly blocker: StartBlocker | null;
  readonly isBusy: boolean;
  readonly requestStart: () => void;
  /** Confirms `blocker`, and evaluates the other conditions again. */
  readonly continueStart: () => void;
  readonly cancelStart: () => void;
}

export function useStartFlow({ setup, zones, nextLastSetup }: SetupForm, fix: Fix | null): StartFlow {
  const { t } = useTranslator();
  const { start, phoneStatus } = useServices();
  const { boatLengthM, isVolumeOverridden } = useSettings();
  const showToast = useToast();
  const runAction = useRunAction();
  const [blockedStart, setBlockedStart] = useState<BlockedStart | null>(null);
  const [isBusy, setBusy] = useState(false);

  async function findBlocker(confirmedKinds: BlockerKinds): Promise<StartBlocker | null> {
    const status = await phoneStatus.refreshStatus();
    if (status.access && findMissingAccess(status.access)) return { kind: 'access' };
    const blockers: StartBlocker[] = [];
    if (setup && fix && isOutsideCircle(setup.circle, fix))
      blockers.push({ kind: 'boatOutside', distanceM: computeDistanceM(setup.circle.centre, fix) });
    const zone = fix && findTouchedZone(zones, fix, boatLengthM);
    if (zone) blockers.push({ kind: 'boatInZone', zone, zones });
    if (countProblems(getReadinessChecks(status, isVolumeOverridden)) > 0) blockers.push({ kind: 'readiness' });
    return blockers.find((blocker) => !confirmedKinds.includes(blocker.kind)) ?? null;
  }

  async function attemptStart(confirmedKinds: BlockerKinds): Promise<void> {
    const blocker = await findBlocker(confirmedKinds);
    if (blocker) return setBlockedStart({ blocker, confirmedKinds });
    const result = setup ? await start.startWatch(setup, nextLastSetup) : 'noFix';
    if (result === 'noAccess') showToast(t('setup.startFailed'));
    if (result === 'noFix') showToast(t('setup.noFix'));
  }

  function startWithConfirmations(confirmedKinds: BlockerKinds): void {
    setBlockedStart(null);
    setBusy(true);
    runAction(
      attemptStart(confirmedKinds).finally(() => setBusy(false)),
      'setup.startFailed',
    );
  }

  return {
    blocker: blockedStart?.blocker ?? null,
    isBusy,
    requestStart: () => startWithConfirmations([]),
    continueStart: () =>
      startWithConfirmations(blockedStart ? [...blockedStart.confirmedKinds, blockedStart.blocker.kind] : []),
    cancelStart: () => setBlockedStart(null),
  };
}
