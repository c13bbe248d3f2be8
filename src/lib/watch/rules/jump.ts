import { computeDistanceM } from '../../geo/geodesy';
import { updateGroup } from '../draft';
import type { Fix } from '../fix';
import type { WatchDraft } from '../types';
import { raiseBlindAlarm, UNUSABLE_FIX_TIMEOUT_MS } from './blind';

const MIN_JUMP_M = 100;
const MAX_BOAT_SPEED_MPS = 10;

export function isJump(previousFix: Fix, fix: Fix): boolean {
  const distanceM = computeDistanceM(previousFix, fix);
  const impliedSpeedMps = distanceM / Math.max(0, (fix.timeMs - previousFix.timeMs) / 1000);
  const isSpeedSupported = fix.speedMps !== null && fix.speedMps >= impliedSpeedMps / 2;
  return distanceM > MIN_JUMP_M && impliedSpeedMps > MAX_BOAT_SPEED_MPS && !isSpeedSupported;
}

/** Returns false for a jump and for the fixes that stay near it. After 2 minutes the blind alarm sounds, and they count. */
export function screenJump(draft: WatchDraft, fix: Fix): boolean {
  const { jump } = draft.intake;
  const previousFix = draft.away?.fix ?? draft.fix;
  const staysNearJump =
    jump !== null && computeDistanceM(jump.position, fix) <= Math.min(MIN_JUMP_M, computeDistanceM(previousFix, fix));
  if (!staysNearJump && !isJump(previousFix, fix)) {
    updateGroup(draft, 'intake', { jump: null });
    return true;
  }

  const sinceMs = jump?.sinceMs ?? fix.timeMs;
  const hasTimedOut = fix.timeMs - sinceMs >= UNUSABLE_FIX_TIMEOUT_MS;
  updateGroup(draft, 'intake', { jump: hasTimedOut ? null : { sinceMs, position: { lat: fix.lat, lon: fix.lon } } });
  if (hasTimedOut) raiseBlindAlarm(draft, 'jump', fix.timeMs);
  return hasTimedOut;
}
