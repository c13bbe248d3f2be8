import { computeDistanceM } from '../../geo/geodesy';
import { updateGroup } from '../draft';
import { isJump, MIN_JUMP_M, type Fix } from '../fix';
import type { WatchDraft, WatchState } from '../types';
import { raiseBlindAlarm, UNUSABLE_FIX_TIMEOUT_MS } from './blind';

/** The previous fix alone is no reference, because it can be a cached position far from the boat. */
const REFERENCE_POSITION_COUNT = 3;

function isPartOfJump({ intake: { jump, acceptedPositions }, away, fix: boatFix }: WatchState, fix: Fix): boolean {
  const previousFix = away?.fix ?? boatFix;
  const distanceM = Math.min(...[previousFix, ...acceptedPositions].map((position) => computeDistanceM(position, fix)));
  if (distanceM <= MIN_JUMP_M) return false;
  return isJump(previousFix, fix) || (jump !== null && computeDistanceM(jump.position, fix) <= MIN_JUMP_M);
}

/** A jump ends when as many fixes were accepted as rejected, so that isolated cached fixes cannot restart its timeout. */
function acceptFix(draft: WatchDraft, { lat, lon }: Fix, jump: WatchState['intake']['jump']): void {
  updateGroup(draft, 'intake', {
    acceptedPositions: [...draft.intake.acceptedPositions, { lat, lon }].slice(-REFERENCE_POSITION_COUNT),
    jump: jump && jump.excessFixCount > 1 ? { ...jump, excessFixCount: jump.excessFixCount - 1 } : null,
  });
}

/** Returns false for a jump and for the fixes that stay near it. After 2 minutes the blind alarm sounds, and they count. */
export function acceptFixUnlessJump(draft: WatchDraft, fix: Fix): boolean {
  const { jump } = draft.intake;
  if (!isPartOfJump(draft, fix)) {
    acceptFix(draft, fix, jump);
    return true;
  }

  const sinceMs = jump?.sinceMs ?? fix.timeMs;
  if (fix.timeMs - sinceMs >= UNUSABLE_FIX_TIMEOUT_MS) {
    raiseBlindAlarm(draft, 'jump', fix.timeMs);
    acceptFix(draft, fix, null);
    return true;
  }
  const excessFixCount = (jump?.excessFixCount ?? 0) + 1;
  updateGroup(draft, 'intake', { jump: { sinceMs, position: { lat: fix.lat, lon: fix.lon }, excessFixCount } });
  return false;
}
