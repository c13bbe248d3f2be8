import { z } from 'zod/v3';

import { latLonSchema } from '../../geo/geodesy';
import { MINUTE_MS } from '../../time';
import { updateGroup } from '../draft';
import type { InterruptionKind, PauseReason, WatchDraft } from '../types';
import { disarmWatch, rearmWatch } from './arming';
import { restartSwingIfMoved } from './swing';

export const MAX_PAUSE_MS = 30 * MINUTE_MS;

export const pauseSchema = z.object({
  reason: z.enum(['pause', 'weighAnchor', 'reanchor']),
  untilMs: z.number(),
  /** Where the boat lay when the pause began. */
  boatPosition: latLonSchema,
});

const CHANGE_KINDS: Readonly<Record<PauseReason, InterruptionKind>> = {
  pause: 'paused',
  weighAnchor: 'weighingStarted',
  reanchor: 'reanchoringStarted',
};

export function startPause(draft: WatchDraft, reason: PauseReason): void {
  if (draft.pause?.reason === reason) return;
  const boatPosition = draft.pause?.boatPosition ?? { lat: draft.fix.lat, lon: draft.fix.lon };
  updateGroup(draft, 'anchoring', { pendingDrop: null });
  disarmWatch(draft, CHANGE_KINDS[reason]);
  draft.pause = { reason, untilMs: draft.nowMs + MAX_PAUSE_MS, boatPosition };
}

export function endPause(draft: WatchDraft, timeMs: number): void {
  const { pause } = draft;
  if (!pause) return;
  draft.pause = null;
  restartSwingIfMoved(draft, pause.boatPosition);
  rearmWatch(draft, timeMs);
}

export function expirePause(draft: WatchDraft, timeMs: number): void {
  if (draft.pause && timeMs >= draft.pause.untilMs) endPause(draft, draft.pause.untilMs);
}
